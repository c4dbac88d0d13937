"""Loads the demo community once, and keeps its runs ahead of the clock."""

import typer
from sqlalchemy import exists, select

from dev.demo.classifieds import load_classifieds
from dev.demo.comments import load_comments
from dev.demo.events import add_upcoming_events
from dev.demo.follows import load_follows
from dev.demo.geodata import load_geodata
from dev.demo.groups import load_groups
from dev.demo.messages import load_messages
from dev.demo.notifications import load_notifications
from dev.demo.organisations import load_organisations
from dev.demo.posts import load_posts
from dev.demo.reports import load_reports
from dev.demo.routes import load_routes
from dev.demo.runs import add_upcoming_runs
from dev.demo.towns import load_towns
from dev.demo.users import load_users
from pacefolk.core.database import open_session_factory
from pacefolk.core.settings import Settings
from pacefolk.towns.models import Town


async def load_demo_data(settings: Settings, all_towns: bool) -> None:
    async with open_session_factory(settings) as factory, factory.begin() as session:
        is_first_load = not await session.scalar(select(exists().select_from(Town)))
        if is_first_load:
            typer.echo("Importing towns...")
            await load_towns(session, all_towns)
            typer.echo("Importing paths and terrain...")
            await load_geodata(session)
            typer.echo("Loading the demo community...")
            await load_users(session)
            await load_follows(session)
            await load_routes(session)
            await load_groups(session)
            await load_organisations(session, settings)

        await add_upcoming_runs(session)
        await add_upcoming_events(session, settings)
        await load_comments(session)

        if is_first_load:
            await load_posts(session, settings)
            await load_classifieds(session, settings)
            await load_messages(session)
            await load_reports(session, settings)
            await load_notifications(session)
