"""The complete table metadata, for migrations and tests."""

from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from pacefolk.core.models import Base


def load_metadata() -> MetaData:
    """Import every feature's models.py and return the metadata that they fill."""
    for path in sorted(Path(__file__).parent.glob("*/models.py")):
        import_module(f"pacefolk.{path.parent.name}.models")
    return Base.metadata
