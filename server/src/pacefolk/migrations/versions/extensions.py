"""Create the extensions and the search normalization function."""

from alembic import op

revision = "extensions"
down_revision = None


def upgrade() -> None:
    for extension in ("postgis", "pgrouting", "pg_trgm", "unaccent"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
    # unaccent() is only STABLE; generated columns need an IMMUTABLE function.
    op.execute(
        """
        CREATE FUNCTION normalize_search_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
        RETURN lower(public.unaccent('public.unaccent', value))
        """
    )
