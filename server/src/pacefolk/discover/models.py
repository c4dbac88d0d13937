"""The index of Discover's runners."""

from sqlalchemy import Index

from pacefolk.users.models import User

# Includes every filter column, so that the list and the pins are index-only scans.
Index(
    "ix_users_discoverable",
    User.home_town_id,
    User.id,
    postgresql_where="is_discoverable",
    postgresql_include=["level", "activities"],
)
