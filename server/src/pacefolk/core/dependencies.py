"""Request dependencies on the state that create_app stores."""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from pacefolk.core.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
