"""The declarative base and the column mixins that features share."""

import enum
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

from geoalchemy2 import Geography
from sqlalchemy import Computed, DateTime, Double, Enum, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from pacefolk.core.clock import get_current_time

# Columns store an enum's value as text, so a new member needs no migration.
STRING_ENUM = Enum(
    enum.Enum,
    native_enum=False,
    length=40,
    values_callable=lambda members: [member.value for member in members],
)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        datetime: DateTime(timezone=True),
        enum.Enum: STRING_ENUM,
        float: Double,
        str: Text,
    }


class IdentityMixin:
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class LocationMixin:
    """WGS 84 coordinates, with a generated geography column for distance queries."""

    lat: Mapped[float]
    lng: Mapped[float]
    location: Mapped[Any] = mapped_column(
        Geography("POINT", srid=4326, spatial_index=False),
        Computed("ST_SetSRID(ST_MakePoint(lng, lat), 4326)::geography", persisted=True),
        deferred=True,
        deferred_raiseload=True,
    )


class ModerationMixin:
    """Content that a moderator can remove. Visibility queries exclude rows with removed_at."""

    removed_at: Mapped[datetime | None]
