from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.clock import get_current_time
from pacefolk.core.models import Base, IdentityMixin, LocationMixin, ModerationMixin
from pacefolk.core.schemas import Activity


class MembershipStatus(StrEnum):
    PENDING = auto()
    MEMBER = auto()
    REJECTED = auto()
    BANNED = auto()


class Group(IdentityMixin, LocationMixin, ModerationMixin, Base):
    __tablename__ = "groups"
    __table_args__ = (Index(None, "location", postgresql_using="gist"),)

    name: Mapped[str]
    search_name: Mapped[str] = mapped_column(
        Computed("normalize_search_text(name)", persisted=True)
    )
    description: Mapped[str] = mapped_column(default="")
    activity: Mapped[Activity]
    level: Mapped[int]
    town_id: Mapped[int] = mapped_column(ForeignKey("towns.id"))
    town_name: Mapped[str]
    requires_approval: Mapped[bool]


class Membership(IdentityMixin, Base):
    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("group_id", "user_id"),
        CheckConstraint("status = 'member' OR NOT is_admin", name="admin_is_member"),
    )

    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    status: Mapped[MembershipStatus]
    is_admin: Mapped[bool] = mapped_column(default=False)
    is_muted: Mapped[bool] = mapped_column(default=False)
    requested_at: Mapped[datetime] = mapped_column(default=get_current_time)
