"""Fixtures. Each pytest process has its own database and Redis key space."""

import asyncio
import os
from pathlib import Path

import pytest
from dotenv import load_dotenv
from httpx import ASGITransport, AsyncClient
from sqlalchemy import make_url, text

from dev.database import drop_database, ensure_database
from pacefolk.app import create_app
from pacefolk.core.settings import Settings
from pacefolk.core.tasks import TaskContext
from pacefolk.metadata import load_metadata
from pacefolk.migrations.runner import upgrade_database
from tests.factories.database import Database
from tests.factories.towns import GOTHENBURG, create_town

REPOSITORY_ROOT = Path(__file__).parents[2]
load_dotenv(REPOSITORY_ROOT / ".env")
load_dotenv(REPOSITORY_ROOT / ".env.example")


@pytest.fixture(scope="session")
async def settings(worker_id, tmp_path_factory):
    development_url = make_url(os.environ["DATABASE_URL"])
    database_name = f"{development_url.database}_test_{worker_id}"
    settings = Settings(
        database_url=development_url.set(database=database_name).render_as_string(False),
        secret_key="secret-key-of-the-server-test-suite",
        redis_key_prefix=f"{database_name}:",
        media_directory=tmp_path_factory.mktemp("media"),
    )
    await drop_database(settings)
    await ensure_database(settings)
    await asyncio.to_thread(upgrade_database, settings)
    yield settings
    await drop_database(settings)


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def database(app, settings):
    """An empty database with one town, Göteborg."""
    database = Database(app.state.session_factory, settings)
    deletions = "".join(f'DELETE FROM "{name}";' for name in load_metadata().tables)
    # The replica role skips foreign key checks, so the order of the tables does not matter.
    await database.execute(
        text(f"DO $$ BEGIN SET LOCAL session_replication_role = replica; {deletions} END $$")
    )
    await create_town(database, **GOTHENBURG)
    return database


@pytest.fixture
async def client(app, database):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
        yield client


@pytest.fixture
def task_context(database):
    return TaskContext(database.settings, database.session_factory)
