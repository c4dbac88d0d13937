from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.models import Base, LocationMixin


class Town(LocationMixin, Base):
    """A GeoNames populated place. id is its geonameid."""

    __tablename__ = "towns"
    __table_args__ = (Index(None, "location", postgresql_using="gist"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, sort_order=-1)
    name: Mapped[str]
    region: Mapped[str | None]
    country: Mapped[str]
    population: Mapped[int]
    time_zone: Mapped[str]


class TownName(Base):
    """A normalized name or alternate name of a town."""

    __tablename__ = "town_names"
    __table_args__ = (
        Index(
            None,
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
    )

    # The C collation lets the primary key serve prefix searches.
    search_name: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    town_id: Mapped[int] = mapped_column(
        ForeignKey("towns.id", ondelete="CASCADE"), primary_key=True
    )
    is_primary: Mapped[bool]
