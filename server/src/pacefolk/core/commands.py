"""Helpers of the pacefolk command."""

from typing import NoReturn, TypeVar

import typer
from pydantic import ValidationError

from pacefolk.core.settings import DatabaseSettings

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise SystemExit(1)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read settings_class from the environment, or exit and name the invalid variables."""
    try:
        return settings_class()
    except ValidationError as error:
        exit_with_error(
            "; ".join(f"{str(issue['loc'][0]).upper()}: {issue['msg']}" for issue in error.errors())
        )
