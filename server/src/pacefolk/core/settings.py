"""Server settings, read from environment variables."""

from pathlib import Path

from pydantic import Field, PostgresDsn, RedisDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32


class DatabaseSettings(BaseSettings):
    """The settings of commands that only use the database (migrations and imports)."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: PostgresDsn
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    """The settings of the API and the worker."""

    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)
    redis_url: RedisDsn
    redis_key_prefix: str = "pacefolk:"
    media_directory: Path = Path("media")

    smtp_host: str = "localhost"
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_start_tls: bool = True
    mail_sender: str = "Pacefolk <no-reply@localhost>"
