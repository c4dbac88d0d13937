"""Which notifications a viewer can see. The list, the count and push messages build on this."""

from sqlalchemy import ColumnElement, and_, exists, or_, select

from pacefolk.core.prepared_statements import build_constant
from pacefolk.groups.models import Group, Membership
from pacefolk.groups.queries import select_admin_group_ids
from pacefolk.groups.visibility import select_visible_groups
from pacefolk.notifications.kinds import NOTICE_KINDS
from pacefolk.notifications.models import Notification, NotificationKind
from pacefolk.organisations.models import Organisation
from pacefolk.runs.models import Run, RunStatus
from pacefolk.runs.visibility import is_visible_run
from pacefolk.users.models import User
from pacefolk.users.visibility import is_visible_user


def has_matching_run(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """Test that the notification's run meets condition.

    OFFSET 0 keeps the test a primary key lookup. Without it, PostgreSQL can hash every run.
    """
    run = select(Run.id).where(Run.id == Notification.run_id, condition)
    return run.offset(build_constant(0)).exists()


def has_visible_subject(viewer: User) -> ColumnElement[bool]:
    """Test that viewer can open the notification's run, group, organisation or new follower."""
    return or_(
        has_matching_run(is_visible_run(viewer)),
        select_visible_groups(viewer).where(Group.id == Notification.group_id).exists(),
        exists().where(
            Organisation.id == Notification.organisation_id, Organisation.removed_at.is_(None)
        ),
        Notification.kind == NotificationKind.NEW_FOLLOWER,
    )


def is_outdated(viewer: User) -> ColumnElement[bool]:
    """Test for a reminder of a cancelled or moved run, or a request that viewer cannot act on."""
    is_withdrawn = ~exists().where(
        Membership.group_id == Notification.group_id, Membership.user_id == Notification.actor_id
    )
    return or_(
        and_(
            Notification.kind == NotificationKind.RUN_REMINDER,
            has_matching_run(
                or_(Run.status == RunStatus.CANCELLED, Run.starts_at != Notification.run_starts_at),
            ),
        ),
        and_(
            Notification.kind == NotificationKind.MEMBERSHIP_REQUESTED,
            or_(is_withdrawn, Notification.group_id.not_in(select_admin_group_ids(viewer.id))),
        ),
    )


def is_visible_notification(viewer: User) -> ColumnElement[bool]:
    return and_(
        Notification.recipient_id == viewer.id,
        is_visible_user(viewer, Notification.actor_id),
        or_(Notification.kind.in_(NOTICE_KINDS), has_visible_subject(viewer)),
        ~is_outdated(viewer),
    )
