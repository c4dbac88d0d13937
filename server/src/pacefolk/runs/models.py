from datetime import datetime, timedelta
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, DateTime, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.clock import get_current_time
from pacefolk.core.models import Base, IdentityMixin, LocationMixin, ModerationMixin
from pacefolk.core.schemas import Activity

PAST_AFTER = timedelta(hours=6)


class RunType(StrEnum):
    GROUP_RUN = auto()
    RACE = auto()
    EVENT = auto()


class RunStatus(StrEnum):
    SCHEDULED = auto()
    FULL = auto()
    CANCELLED = auto()
    PAST = auto()


OPEN_STATUSES = (RunStatus.SCHEDULED, RunStatus.FULL)


def compute_current_status(status: RunStatus, starts_at: datetime) -> RunStatus:
    """Return the status by the clock, whether or not the worker has stored 'past' yet."""
    is_past = get_current_time() >= starts_at + PAST_AFTER
    return RunStatus.PAST if is_past and status != RunStatus.CANCELLED else status


class RunPlanMixin(LocationMixin):
    """The columns that a series copies to its runs. lat and lng are the meeting point."""

    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    activity: Mapped[Activity]
    level: Mapped[int]
    meeting_label: Mapped[str]
    town_name: Mapped[str]
    time_zone: Mapped[str]
    pace_sec_per_km: Mapped[int | None]
    distance_m: Mapped[int | None]
    gain_m: Mapped[int | None]
    # A coarse encoded polyline of the route, for list items.
    route_outline: Mapped[str | None]
    # A serialized RouteSnapshot. It is a copy, so it outlives the library route.
    route_snapshot: Mapped[dict[str, Any] | None] = mapped_column(
        JSONB(none_as_null=True), deferred=True, deferred_raiseload=True
    )
    capacity: Mapped[int | None]


class RunSeries(IdentityMixin, RunPlanMixin, Base):
    """A weekly repetition, and the template of its next occurrence."""

    __tablename__ = "run_series"

    organiser_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    group_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("groups.id", ondelete="CASCADE"), index=True
    )
    is_members_only: Mapped[bool] = mapped_column(default=False)
    # The series_index and the wall time in time_zone of the first occurrence not yet created.
    next_index: Mapped[int]
    next_local_starts_at: Mapped[datetime] = mapped_column(DateTime(timezone=False))
    ended_at: Mapped[datetime | None]


class Run(IdentityMixin, RunPlanMixin, ModerationMixin, Base):
    """A group run, race or event."""

    __tablename__ = "runs"
    __table_args__ = (
        CheckConstraint("level BETWEEN 1 AND 5", name="level_range"),
        CheckConstraint("participant_count >= 0", name="participant_count_not_negative"),
        CheckConstraint("participant_count <= capacity", name="not_overbooked"),
        Index(None, "organiser_id", "starts_at"),
        Index(None, "group_id", "starts_at"),
        Index(None, "organisation_id", "starts_at"),
        Index(
            None, "series_id", "series_index", unique=True, postgresql_where="series_id IS NOT NULL"
        ),
        Index(None, "starts_at", postgresql_where="status IN ('scheduled', 'full')"),
    )

    type: Mapped[RunType] = mapped_column(default=RunType.GROUP_RUN)
    status: Mapped[RunStatus] = mapped_column(default=RunStatus.SCHEDULED)
    search_name: Mapped[str] = mapped_column(
        Computed("normalize_search_text(title)", persisted=True)
    )

    organiser_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    group_id: Mapped[UUID | None] = mapped_column(ForeignKey("groups.id", ondelete="SET NULL"))
    organisation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("organisations.id", ondelete="SET NULL")
    )
    # Independent of group_id, so a run whose group is deleted stays hidden.
    is_members_only: Mapped[bool] = mapped_column(default=False)
    registration_url: Mapped[str | None]
    promoted_until: Mapped[datetime | None]
    cancellation_reason: Mapped[str | None]

    series_id: Mapped[UUID | None] = mapped_column(ForeignKey("run_series.id", ondelete="SET NULL"))
    # The number of weeks since the first occurrence of the series.
    series_index: Mapped[int] = mapped_column(server_default="0")

    starts_at: Mapped[datetime]
    # The wall time of starts_at in time_zone, for date and time-of-day filters.
    local_starts_at: Mapped[datetime] = mapped_column(
        DateTime(timezone=False), Computed("timezone(time_zone, starts_at)", persisted=True)
    )
    # Numbers the 0.25° cell of the meeting point, 1440 cells a row, for the list's index.
    grid_cell: Mapped[int] = mapped_column(
        Computed(
            "floor((lat + 90) * 4)::integer * 1440 + floor((lng + 180) * 4)::integer % 1440",
            persisted=True,
        )
    )

    participant_count: Mapped[int] = mapped_column(default=0)

    @property
    def remaining_capacity(self) -> int | None:
        return None if self.capacity is None else self.capacity - self.participant_count

    @property
    def current_status(self) -> RunStatus:
        return compute_current_status(self.status, self.starts_at)

    @property
    def is_open(self) -> bool:
        return self.current_status in OPEN_STATUSES

    @property
    def has_started(self) -> bool:
        return get_current_time() >= self.starts_at


class Participation(Base):
    __tablename__ = "participations"
    __table_args__ = (Index(None, "run_id", "joined_at", "user_id"),)

    run_id: Mapped[UUID] = mapped_column(
        ForeignKey("runs.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)


class WaitlistEntry(Base):
    __tablename__ = "waitlist_entries"
    __table_args__ = (Index(None, "run_id", "created_at", "user_id"),)

    run_id: Mapped[UUID] = mapped_column(
        ForeignKey("runs.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class RunRemoval(Base):
    """A user whom a manager removed from the run, and who cannot join it again."""

    __tablename__ = "run_removals"

    run_id: Mapped[UUID] = mapped_column(
        ForeignKey("runs.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
