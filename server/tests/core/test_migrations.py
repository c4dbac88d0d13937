import asyncio

from alembic import command

from pacefolk.migrations.runner import build_alembic_config


async def test_alembic_check_finds_no_difference_from_the_models(settings):
    config = build_alembic_config(settings)
    messages = []
    config.print_stdout = messages.append

    await asyncio.to_thread(command.check, config)

    assert messages == ["No new upgrade operations detected."]
