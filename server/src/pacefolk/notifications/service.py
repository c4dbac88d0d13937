"""Creates notifications. Other features call create_notifications in their own transaction."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    Uuid,
    and_,
    any_,
    exists,
    func,
    insert,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.accounts.models import Account
from pacefolk.groups.models import Group
from pacefolk.mail.outbox import queue_mail
from pacefolk.notifications.kinds import ACTOR_KINDS, MAILED_KINDS
from pacefolk.notifications.models import (
    Notification,
    NotificationKind,
    NotificationOptOut,
    PushDevice,
)
from pacefolk.notifications.texts import build_text
from pacefolk.organisations.models import Organisation
from pacefolk.realtime.events import NotificationNewEvent
from pacefolk.realtime.publishing import queue_event
from pacefolk.runs.models import Run
from pacefolk.users.models import User
from pacefolk.users.visibility import is_visible_user

MAIL_LIFETIME = timedelta(days=2)


def accepts_kind(kind: NotificationKind) -> ColumnElement[bool]:
    """Test that a User is not suspended and has not turned kind off."""
    has_opted_out = exists().where(
        NotificationOptOut.user_id == User.id, NotificationOptOut.kind == kind
    )
    return and_(User.suspended_at.is_(None), ~has_opted_out)


def select_recipients(kind: NotificationKind, user_ids: set[UUID]) -> Select[UUID, bool]:
    """Select (user_id, has_push_device) for each of user_ids who accepts kind."""
    return select(User.id, exists().where(PushDevice.user_id == User.id)).where(
        User.id == any_(literal(list(user_ids), ARRAY(Uuid))), accepts_kind(kind)
    )


def get_subject_name(
    run: Run | None, group: Group | None, organisation: Organisation | None
) -> str:
    if run is not None:
        return run.title
    subject = group or organisation
    return subject.name if subject else ""


async def queue_notification_mails(
    session: AsyncSession, recipients: Select[UUID, bool], notification: Notification
) -> None:
    """Mail the text of notification to those recipients who have confirmed their address."""
    title, body = build_text(notification)
    content = f"{title}\n\n{body}\n\nOpen Pacefolk for the details."
    accounts = await session.scalars(
        select(Account).where(
            Account.id.in_(recipients.with_only_columns(User.id)),
            Account.email_confirmed_at.is_not(None),
        )
    )
    for account in accounts:
        queue_mail(session, account, subject=title, body=content, lifetime=MAIL_LIFETIME)


async def create_notifications(
    session: AsyncSession,
    kind: NotificationKind,
    recipient_ids: Iterable[UUID],
    *,
    actor_id: UUID | None = None,
    run: Run | None = None,
    group: Group | None = None,
    organisation: Organisation | None = None,
    detail: str | None = None,
) -> None:
    """Notify recipient_ids, except the actor, and queue the push messages and mail of kind.

    The subject is run, else group, else organisation. detail is a line that users read, such as
    the reason for a cancellation.
    """
    user_ids = {user_id for user_id in recipient_ids if user_id != actor_id}
    if not user_ids:
        return
    statement = select_recipients(kind, user_ids)
    named_actor_id = actor_id if kind in ACTOR_KINDS else None
    if named_actor_id is not None:
        actor = await session.get_one(User, named_actor_id)
        statement = statement.where(is_visible_user(actor, User.id))

    shared_values = {
        "kind": kind,
        "actor_id": named_actor_id,
        "run_id": run.id if run else None,
        "group_id": group.id if group and not run else None,
        "organisation_id": organisation.id if organisation and not run else None,
        "subject_name": get_subject_name(run, group, organisation),
        "run_starts_at": run.starts_at if run else None,
        "run_time_zone": run.time_zone if run else None,
        "detail": detail,
    }
    # One INSERT ... SELECT, because a large group has thousands of recipients.
    inserted_rows = await session.execute(
        insert(Notification)
        .from_select(
            ["recipient_id", "is_push_pending", "id", *shared_values],
            statement.add_columns(
                func.gen_random_uuid(),
                *(
                    literal(value, getattr(Notification, name).type)
                    for name, value in shared_values.items()
                ),
            ),
        )
        .returning(Notification.id, Notification.recipient_id)
    )
    for notification_id, recipient_id in inserted_rows:
        queue_event(session, recipient_id, NotificationNewEvent(notification_id=notification_id))
    if kind in MAILED_KINDS:
        await queue_notification_mails(session, statement, Notification(**shared_values))
    await session.flush()
