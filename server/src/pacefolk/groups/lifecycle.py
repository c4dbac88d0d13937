"""Creating, editing and deleting a group."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ConflictError
from pacefolk.core.idempotency import lock_new_id
from pacefolk.groups.models import Group, Membership, MembershipStatus
from pacefolk.groups.requests import apply_decision
from pacefolk.groups.schemas import GroupFields, GroupInput, GroupUpdate, RequestDecision
from pacefolk.groups.visibility import lock_administered_group
from pacefolk.notifications.models import NotificationKind
from pacefolk.notifications.service import create_notifications
from pacefolk.runs.group_hosting import cancel_group_runs
from pacefolk.towns.service import get_town
from pacefolk.users.models import User


async def build_group_values(session: AsyncSession, body: GroupFields) -> dict[str, Any]:
    town = await get_town(session, body.town_id)
    input_values = body.model_dump(include=set(GroupFields.model_fields))
    return input_values | {"town_name": town.name, "lat": town.lat, "lng": town.lng}


async def create_group(session: AsyncSession, viewer: User, body: GroupInput) -> Group:
    group_id = await lock_new_id(session, viewer.id, body.idempotency_key)
    if existing_group := await session.get(Group, group_id):
        return existing_group

    group = Group(id=group_id, **await build_group_values(session, body))
    session.add(group)
    await session.flush()
    session.add(
        Membership(
            group_id=group.id, user_id=viewer.id, status=MembershipStatus.MEMBER, is_admin=True
        )
    )
    return group


async def update_group(
    session: AsyncSession, viewer: User, group_id: UUID, body: GroupUpdate
) -> None:
    """Replace the group's fields. Turning requires_approval off admits the pending requests."""
    group = await lock_administered_group(session, viewer, group_id)
    for name, value in (await build_group_values(session, body)).items():
        setattr(group, name, value)
    if group.requires_approval:
        return

    result = await session.scalars(
        select(Membership).where(
            Membership.group_id == group.id, Membership.status == MembershipStatus.PENDING
        )
    )
    requests = result.all()
    if requests and not body.is_admission_confirmed:
        raise ConflictError(
            f"group_id={group.id} has {len(requests)} pending requests; set isAdmissionConfirmed",
            ErrorCode.CONFIRMATION_REQUIRED,
        )
    await apply_decision(session, viewer, group, requests, RequestDecision.APPROVE)


async def delete_group(session: AsyncSession, group: Group, actor_id: UUID | None) -> None:
    """Cancel the group's future runs, notify its members and requesters, and delete it.

    The caller holds lock_group and has authorized the deletion. The runs keep is_members_only.
    """
    await cancel_group_runs(session, group, actor_id)
    recipient_ids = await session.scalars(
        select(Membership.user_id).where(
            Membership.group_id == group.id,
            Membership.status.in_([MembershipStatus.MEMBER, MembershipStatus.PENDING]),
        )
    )
    await create_notifications(
        session, NotificationKind.GROUP_DELETED, recipient_ids, actor_id=actor_id, group=group
    )
    await session.execute(delete(Group).where(Group.id == group.id))


async def delete_administered_group(session: AsyncSession, viewer: User, group_id: UUID) -> None:
    group = await lock_administered_group(session, viewer, group_id)
    await delete_group(session, group, viewer.id)
