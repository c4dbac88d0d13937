from uuid import UUID

from fastapi import APIRouter

from pacefolk.accounts.dependencies import CurrentPrincipal, Viewer
from pacefolk.core.database import DatabaseSession
from pacefolk.core.pagination import Pagination
from pacefolk.notifications import inbox, preferences, push
from pacefolk.notifications.models import NotificationKind
from pacefolk.notifications.schemas import (
    NotificationPage,
    NotificationPreferenceInput,
    NotificationPreferences,
    NotificationReadInput,
    NotificationSummary,
    PushDeviceInput,
    UnreadNotificationCount,
)

router = APIRouter()


@router.get("/notifications", tags=["notifications"])
async def list_notifications(
    session: DatabaseSession, viewer: Viewer, page: Pagination
) -> NotificationPage:
    return await inbox.list_notifications(session, viewer, page)


@router.get("/notifications/unread-count", tags=["notifications", "unreadNotifications"])
async def count_unread_notifications(
    session: DatabaseSession, viewer: Viewer
) -> UnreadNotificationCount:
    return UnreadNotificationCount(count=await inbox.count_unread_notifications(session, viewer))


# The list is not invalidated, so new rows stay highlighted while it is open.
@router.post("/notifications/read", status_code=204, tags=["unreadNotifications"])
async def mark_notifications_read(
    session: DatabaseSession, viewer: Viewer, body: NotificationReadInput
) -> None:
    await inbox.mark_notifications_read(session, viewer, body.latest_notification_id)


@router.get("/notifications/{notification_id}", tags=["notifications"])
async def get_notification(
    session: DatabaseSession, viewer: Viewer, notification_id: UUID
) -> NotificationSummary:
    return await inbox.get_notification(session, viewer, notification_id)


@router.get("/me/notification-preferences", tags=["notificationPreferences"])
async def get_notification_preferences(
    session: DatabaseSession, viewer: Viewer
) -> NotificationPreferences:
    return await preferences.get_preferences(session, viewer)


@router.put(
    "/me/notification-preferences/{kind}", status_code=204, tags=["notificationPreferences"]
)
async def set_notification_preference(
    session: DatabaseSession,
    viewer: Viewer,
    kind: NotificationKind,
    body: NotificationPreferenceInput,
) -> None:
    await preferences.set_preference(session, viewer, kind, body.is_enabled)


@router.put("/me/push-device", status_code=204, tags=["pushDevices"])
async def register_push_device(
    session: DatabaseSession, principal: CurrentPrincipal, viewer: Viewer, body: PushDeviceInput
) -> None:
    await push.register_device(session, viewer, principal.session_id, body.token)
