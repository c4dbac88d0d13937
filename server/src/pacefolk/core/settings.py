"""Server settings, read from environment variables."""

import re
from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field, PostgresDsn, RedisDsn, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_DISTINCT_CHARACTER_COUNT = 8
PLACEHOLDER_PATTERN = re.compile(
    r"(change|replace).?(me|this)|your.?secret|placeholder|example|insecure|characters",
    re.IGNORECASE,
)


def reject_placeholder(secret_key: SecretStr) -> SecretStr:
    value = secret_key.get_secret_value()
    if PLACEHOLDER_PATTERN.search(value) or len(set(value)) < MIN_DISTINCT_CHARACTER_COUNT:
        raise ValueError("the value is a placeholder; generate one with: openssl rand -hex 32")
    return secret_key


def split_comma_separated(value: object) -> object:
    return value.replace(",", " ").split() if isinstance(value, str) else value


SecretKey = Annotated[
    SecretStr, Field(min_length=MIN_SECRET_KEY_LENGTH), AfterValidator(reject_placeholder)
]
ClientIds = Annotated[tuple[str, ...], NoDecode, BeforeValidator(split_comma_separated)]


class DatabaseSettings(BaseSettings):
    """The settings of commands that only use the database (migrations and imports)."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn
    database_pool_size: int = Field(default=10, ge=1)
    database_connect_timeout_sec: float = Field(default=3, gt=0)


class Settings(DatabaseSettings):
    """The settings of the API and the worker."""

    secret_key: SecretKey
    redis_url: RedisDsn
    redis_key_prefix: str = "pacefolk:"
    media_directory: Path = Path("media")

    database_transaction_timeout_sec: float = Field(default=10, gt=0)
    max_requests_per_minute: int = Field(default=600, ge=1)
    max_sign_ins_per_minute: int = Field(default=30, ge=1)

    google_client_ids: ClientIds = ()
    apple_client_ids: ClientIds = ()

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_start_tls: bool = True
    mail_sender: str = "Pacefolk <no-reply@localhost>"
