from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from pacefolk.core.pagination import Page
from pacefolk.core.schemas import ApiModel
from pacefolk.notifications.models import NotificationKind
from pacefolk.users.schemas import UserReference


class NotificationSummary(ApiModel):
    id: UUID
    kind: NotificationKind
    title: str
    body: str
    path: Annotated[
        str | None, Field(description="The subject's deep-link path, if the viewer can open it")
    ]
    actor: UserReference | None
    is_read: bool
    created_at: datetime


class NotificationPage(Page[NotificationSummary]):
    pass


class UnreadNotificationCount(ApiModel):
    count: int


class NotificationReadInput(ApiModel):
    latest_notification_id: UUID


class NotificationPreferenceInput(ApiModel):
    is_enabled: bool


class NotificationPreferences(ApiModel):
    disabled_kinds: list[NotificationKind]


class PushDeviceInput(ApiModel):
    token: Annotated[str, Field(min_length=1, max_length=1024, pattern=r"^[!-~]+$")]
