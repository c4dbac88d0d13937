"""Subquery conditions that keep the planner on an index."""

from typing import Any

from sqlalchemy import ColumnElement, CompoundSelect, Select, SQLColumnExpression, any_, func


def is_in_array(
    column: SQLColumnExpression[Any], ids: Select[*tuple[Any, ...]] | CompoundSelect[Any]
) -> ColumnElement[bool]:
    """Like IN (ids), but ids runs first and its values are looked up in the index of column."""
    return column == any_(func.array(ids.scalar_subquery()))
