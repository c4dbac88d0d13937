"""SQL expressions for search that ignores case and accents."""

from sqlalchemy import ColumnElement, Text, func


def build_search_text(text: str) -> ColumnElement[str]:
    """Return text as normalize_search_text stores it in the search_name columns."""
    return func.normalize_search_text(text, type_=Text)
