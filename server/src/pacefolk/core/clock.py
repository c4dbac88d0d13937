"""The server's only source of the current time. Queries take it as a parameter."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)
