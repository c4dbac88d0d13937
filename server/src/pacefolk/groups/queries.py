"""Membership subqueries that other features build on."""

from uuid import UUID

from sqlalchemy import Select, select

from pacefolk.groups.models import Membership, MembershipStatus


def select_member_group_ids(user_id: UUID) -> Select[UUID]:
    return select(Membership.group_id).where(
        Membership.user_id == user_id, Membership.status == MembershipStatus.MEMBER
    )


def select_admin_group_ids(user_id: UUID) -> Select[UUID]:
    return select_member_group_ids(user_id).where(Membership.is_admin)
