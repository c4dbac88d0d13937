from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.clock import get_current_time
from pacefolk.core.models import Base, IdentityMixin, LocationMixin, ModerationMixin
from pacefolk.core.schemas import Activity

REJECTION_COOLDOWN = timedelta(days=7)


class MembershipStatus(StrEnum):
    PENDING = auto()
    MEMBER = auto()
    REJECTED = auto()
    BANNED = auto()


class Group(IdentityMixin, LocationMixin, ModerationMixin, Base):
    """A running group. lat and lng are the centre of its town."""

    __tablename__ = "groups"
    __table_args__ = (
        CheckConstraint("level BETWEEN 1 AND 5", name="level_range"),
        Index(None, "location", postgresql_using="gist"),
        Index(
            None,
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
    )

    name: Mapped[str]
    search_name: Mapped[str] = mapped_column(
        Computed("normalize_search_text(name)", persisted=True)
    )
    description: Mapped[str] = mapped_column(default="")
    activity: Mapped[Activity]
    level: Mapped[int]
    town_id: Mapped[int] = mapped_column(ForeignKey("towns.id"), index=True)
    town_name: Mapped[str]
    requires_approval: Mapped[bool]
    join_question: Mapped[str] = mapped_column(default="")


class Membership(IdentityMixin, Base):
    """A user's request, membership or ban. Withdrawal, leaving and removal delete the row.

    id is also the request id: a repeated request is a new row.
    """

    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("group_id", "user_id"),
        CheckConstraint("status = 'member' OR NOT is_admin", name="admin_is_member"),
        Index(None, "group_id", "status", "requested_at", "id"),
    )

    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    status: Mapped[MembershipStatus]
    is_admin: Mapped[bool] = mapped_column(default=False)
    is_muted: Mapped[bool] = mapped_column(default=False)
    answer: Mapped[str] = mapped_column(default="")
    requested_at: Mapped[datetime] = mapped_column(default=get_current_time)
    decided_at: Mapped[datetime] = mapped_column(default=get_current_time)
    decided_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )

    def set_decision(self, status: MembershipStatus, admin_id: UUID) -> None:
        self.status = status
        self.decided_at = get_current_time()
        self.decided_by_id = admin_id

    def get_cooldown_end(self, group: Group) -> datetime | None:
        """Return when a rejected user can ask again, or None if no cooldown applies now."""
        if self.status != MembershipStatus.REJECTED or not group.requires_approval:
            return None
        cooldown_end = self.decided_at + REJECTION_COOLDOWN
        return cooldown_end if get_current_time() < cooldown_end else None
