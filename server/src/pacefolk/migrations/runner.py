"""Runs Alembic from the installed package, without alembic.ini."""

from alembic import command
from alembic.config import Config

from pacefolk.core.settings import DatabaseSettings


def build_alembic_config(settings: DatabaseSettings) -> Config:
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "pacefolk:migrations")
    return config


def upgrade_database(settings: DatabaseSettings) -> None:
    command.upgrade(build_alembic_config(settings), "head")
