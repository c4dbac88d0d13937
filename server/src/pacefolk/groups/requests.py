"""Asking to join a group, and the admins' decisions."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import and_, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.clock import get_current_time
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ConflictError, ForbiddenError
from pacefolk.core.pagination import Keyset, PageRequest, fetch_page
from pacefolk.groups.models import Group, Membership, MembershipStatus
from pacefolk.groups.schemas import (
    DecisionConflict,
    DecisionInput,
    DecisionResult,
    MembershipRequest,
    MembershipRequestPage,
    RequestDecision,
)
from pacefolk.groups.visibility import (
    find_membership,
    get_administered_group,
    lock_administered_group,
    lock_visible_group,
)
from pacefolk.notifications.models import Notification, NotificationKind
from pacefolk.notifications.service import create_notifications
from pacefolk.users.models import User
from pacefolk.users.schemas import UserSummary
from pacefolk.users.visibility import is_visible_user, select_visible_users

REQUEST_NOTIFICATION_INTERVAL = timedelta(days=1)

REQUEST_KEYSET = Keyset(
    (Membership.requested_at, Membership.id),
    TypeAdapter(tuple[AwareDatetime, UUID]),
    is_descending=True,
)
DECISION_EFFECTS = {
    RequestDecision.APPROVE: (MembershipStatus.MEMBER, NotificationKind.MEMBERSHIP_APPROVED),
    RequestDecision.REJECT: (MembershipStatus.REJECTED, NotificationKind.MEMBERSHIP_REJECTED),
    RequestDecision.BAN: (MembershipStatus.BANNED, NotificationKind.MEMBERSHIP_REJECTED),
}


def require_no_restriction(group: Group, membership: Membership) -> None:
    if membership.status == MembershipStatus.BANNED:
        raise ForbiddenError(
            f"user_id={membership.user_id} is banned from group_id={group.id}",
            ErrorCode.MEMBERSHIP_BANNED,
        )
    if cooldown_end := membership.get_cooldown_end(group):
        raise ConflictError(
            f"user_id={membership.user_id} is in a cooldown until {cooldown_end.isoformat()}",
            ErrorCode.MEMBERSHIP_COOLDOWN,
        )


async def notify_admins(session: AsyncSession, group: Group, requester: User) -> None:
    """Notify each admin of requester's request, at most once per REQUEST_NOTIFICATION_INTERVAL."""
    is_already_notified = exists().where(
        Notification.recipient_id == Membership.user_id,
        Notification.kind == NotificationKind.MEMBERSHIP_REQUESTED,
        Notification.group_id == group.id,
        Notification.actor_id == requester.id,
        Notification.created_at > get_current_time() - REQUEST_NOTIFICATION_INTERVAL,
    )
    admin_ids = await session.scalars(
        select(Membership.user_id).where(
            Membership.group_id == group.id, Membership.is_admin, ~is_already_notified
        )
    )
    await create_notifications(
        session,
        NotificationKind.MEMBERSHIP_REQUESTED,
        admin_ids,
        actor_id=requester.id,
        group=group,
    )


async def join_group(
    session: AsyncSession, viewer: User, group_id: UUID, answer: str
) -> MembershipStatus:
    """Add viewer as a member, or as pending if the group requires approval. Idempotent."""
    group = await lock_visible_group(session, viewer, group_id)
    if previous_membership := await find_membership(session, group, viewer.id):
        require_no_restriction(group, previous_membership)
        if previous_membership.status != MembershipStatus.REJECTED:
            return previous_membership.status
        # The new request gets a new id, so a decision sent for the old one cannot apply to it.
        await session.delete(previous_membership)
        await session.flush()

    status = MembershipStatus.PENDING if group.requires_approval else MembershipStatus.MEMBER
    session.add(Membership(group_id=group.id, user_id=viewer.id, status=status, answer=answer))
    if group.requires_approval:
        await notify_admins(session, group, viewer)
    return status


async def list_requests(
    session: AsyncSession, viewer: User, group_id: UUID, page: PageRequest
) -> MembershipRequestPage:
    """Return the pending requests, newest first."""
    group = await get_administered_group(session, viewer, group_id)
    statement = (
        select_visible_users(viewer)
        .add_columns(Membership)
        .join(Membership, Membership.user_id == User.id)
        .where(Membership.group_id == group.id, Membership.status == MembershipStatus.PENDING)
    )
    rows, next_cursor = await fetch_page(session, statement, REQUEST_KEYSET, page)
    items = [
        MembershipRequest(
            id=request.id,
            user=UserSummary.model_validate(user),
            answer=request.answer,
            requested_at=request.requested_at,
        )
        for user, request in rows
    ]
    return MembershipRequestPage(items=items, next_cursor=next_cursor)


async def apply_decision(
    session: AsyncSession,
    admin: User,
    group: Group,
    requests: Sequence[Membership],
    decision: RequestDecision,
) -> None:
    status, notification_kind = DECISION_EFFECTS[decision]
    for request in requests:
        request.set_decision(status, admin.id)
    user_ids = [request.user_id for request in requests]
    await create_notifications(session, notification_kind, user_ids, actor_id=admin.id, group=group)


async def decide_requests(
    session: AsyncSession, viewer: User, group_id: UUID, body: DecisionInput
) -> DecisionResult:
    """Decide those of request_ids that are still pending, and report each other as a conflict."""
    group = await lock_administered_group(session, viewer, group_id)
    rows = await session.execute(
        select(Membership, User.display_name)
        .outerjoin(
            User, and_(User.id == Membership.decided_by_id, is_visible_user(viewer, User.id))
        )
        .where(Membership.group_id == group.id, Membership.id.in_(body.request_ids))
    )
    rows_by_id = {membership.id: (membership, name) for membership, name in rows}

    pending_requests = []
    conflicts = []
    for request_id in dict.fromkeys(body.request_ids):
        membership, decided_by_name = rows_by_id.get(request_id, (None, None))
        if membership is not None and membership.status == MembershipStatus.PENDING:
            pending_requests.append(membership)
        else:
            conflicts.append(
                DecisionConflict(
                    request_id=request_id,
                    status=membership.status if membership else None,
                    decided_by_name=decided_by_name,
                )
            )
    await apply_decision(session, viewer, group, pending_requests, body.decision)
    return DecisionResult(decided_count=len(pending_requests), conflicts=conflicts)
