"""The indexes of the run list and the name search."""

from sqlalchemy import Index, text

from pacefolk.runs.models import Run

# A partial index serves a prepared statement only if the statement has the predicate as SQL text.
LISTED_RUN_PREDICATE = "status IN ('scheduled', 'full') AND removed_at IS NULL"

# Every filter and visibility column. Including them makes the list's scans index-only.
FILTERED_COLUMNS = [
    "lng",
    "local_starts_at",
    "level",
    "pace_sec_per_km",
    "distance_m",
    "organiser_id",
    "group_id",
    "organisation_id",
    "is_members_only",
    "status",
    "type",
    "activity",
    "time_zone",
]

Index(
    "ix_runs_list",
    Run.grid_cell,
    Run.starts_at,
    Run.id,
    postgresql_where=text(LISTED_RUN_PREDICATE),
    postgresql_include=["lat", *FILTERED_COLUMNS],
)

# Promoted runs are few, so a band of latitude narrows them enough.
Index(
    "ix_runs_promoted",
    Run.lat,
    postgresql_where=text(f"{LISTED_RUN_PREDICATE} AND promoted_until IS NOT NULL"),
    postgresql_include=["starts_at", "id", "promoted_until", *FILTERED_COLUMNS],
)

Index(
    "ix_runs_name_search",
    Run.search_name,
    postgresql_using="gin",
    postgresql_ops={"search_name": "gin_trgm_ops"},
    postgresql_where=text(LISTED_RUN_PREDICATE),
)

# Races and events are a small part of the rows that match a common word.
Index(
    "ix_runs_event_name_search",
    Run.search_name,
    postgresql_using="gin",
    postgresql_ops={"search_name": "gin_trgm_ops"},
    postgresql_where=text(f"{LISTED_RUN_PREDICATE} AND type <> 'group_run'"),
)
