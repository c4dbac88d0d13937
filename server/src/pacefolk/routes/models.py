from datetime import datetime
from uuid import UUID

from sqlalchemy import Computed, Double, ForeignKey, Index
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.clock import get_current_time
from pacefolk.core.models import Base, IdentityMixin, LocationMixin, ModerationMixin
from pacefolk.core.schemas import Activity
from pacefolk.media.models import Media


class Route(IdentityMixin, LocationMixin, ModerationMixin, Base):
    """A drawn or imported route. lat and lng are its start."""

    __tablename__ = "routes"
    __table_args__ = (
        Index(None, "location", postgresql_using="gist", postgresql_where="is_shared"),
        Index(None, "owner_id", "created_at", "id"),
        Index(
            None,
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    name: Mapped[str]
    search_name: Mapped[str] = mapped_column(
        Computed("normalize_search_text(name)", persisted=True)
    )
    activity: Mapped[Activity]
    is_shared: Mapped[bool]
    start_town_id: Mapped[int] = mapped_column(ForeignKey("towns.id"), index=True)
    start_town_name: Mapped[str]
    original_file_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Media.id, ondelete="SET NULL"), index=True
    )

    distance_m: Mapped[int]
    gain_m: Mapped[int | None]
    loss_m: Mapped[int | None]
    # The results of the functions in geometry.py.
    line: Mapped[str]
    outline: Mapped[str]
    profile: Mapped[list[float] | None] = mapped_column(ARRAY(Double))
    coarse_profile: Mapped[list[float] | None] = mapped_column(ARRAY(Double))


class RouteTrack(Base):
    """All points of a route, as parallel arrays. Only the GPX export reads them."""

    __tablename__ = "route_tracks"

    route_id: Mapped[UUID] = mapped_column(
        ForeignKey("routes.id", ondelete="CASCADE"), primary_key=True
    )
    lats: Mapped[list[float]] = mapped_column(ARRAY(Double))
    lngs: Mapped[list[float]] = mapped_column(ARRAY(Double))
    elevations_m: Mapped[list[float] | None] = mapped_column(ARRAY(Double))


class LibraryUnlock(Base):
    __tablename__ = "library_unlocks"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    route_id: Mapped[UUID] = mapped_column(
        ForeignKey("routes.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    unlocked_at: Mapped[datetime] = mapped_column(default=get_current_time)
