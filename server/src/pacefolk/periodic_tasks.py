"""Every feature's periodic tasks."""

from pacefolk.accounts.tasks import PERIODIC_TASKS as ACCOUNT_TASKS
from pacefolk.media.tasks import PERIODIC_TASKS as MEDIA_TASKS
from pacefolk.notifications.tasks import PERIODIC_TASKS as NOTIFICATION_TASKS
from pacefolk.runs.tasks import PERIODIC_TASKS as RUN_TASKS

PERIODIC_TASKS = [*ACCOUNT_TASKS, *MEDIA_TASKS, *NOTIFICATION_TASKS, *RUN_TASKS]
