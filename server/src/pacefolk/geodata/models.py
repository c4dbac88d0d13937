from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import BigInteger, Computed, Index, false
from sqlalchemy.orm import Mapped, mapped_column

from pacefolk.core.models import Base


class PathEdge(Base):
    """The part of a walkable way between two junctions, in Web Mercator coordinates."""

    __tablename__ = "path_edges"
    __table_args__ = (Index(None, "line", postgresql_using="gist"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    region: Mapped[str] = mapped_column(index=True)
    # A vertex id encodes the vertex's coordinates, so regions connect without a vertex table.
    source: Mapped[int] = mapped_column(BigInteger)
    target: Mapped[int] = mapped_column(BigInteger)
    length_m: Mapped[float]
    # True in a small disconnected component, such as a courtyard. Points never snap to it.
    is_isolated: Mapped[bool] = mapped_column(server_default=false())
    line: Mapped[WKBElement] = mapped_column(Geometry("LINESTRING", srid=3857, spatial_index=False))
    # Searches filter thousands of edges by these, which is faster than reading each geometry.
    source_x: Mapped[float] = mapped_column(Computed("ST_X(ST_StartPoint(line))", persisted=True))
    source_y: Mapped[float] = mapped_column(Computed("ST_Y(ST_StartPoint(line))", persisted=True))


class ElevationBlock(Base):
    """A square of an SRTM tile. Adjacent blocks both store the samples on their common border."""

    __tablename__ = "elevation_blocks"

    # The south-west corner is (lat_index, lng_index) / BLOCKS_PER_DEGREE.
    lat_index: Mapped[int] = mapped_column(primary_key=True)
    lng_index: Mapped[int] = mapped_column(primary_key=True)
    # Metres as big-endian int16, in rows from south to north.
    samples: Mapped[bytes]
