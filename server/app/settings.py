from pathlib import Path
from typing import Literal

from pydantic import Field, NameEmail, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32


class DatabaseSettings(BaseSettings):
    """The settings that migrations and the command line need, read from the environment."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = 10
    # A request waits for the pool up to three times, and a phone abandons it after 10 seconds.
    database_pool_timeout_seconds: float = 3


class Settings(DatabaseSettings):
    """The settings of the API application."""

    secret_key: SecretStr = Field(min_length=MIN_SECRET_KEY_LENGTH)


class AdapterSettings(BaseSettings):
    """The addresses of the media directory, the job broker and the mail server."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    media_directory: Path
    redis_url: str
    mail_sender: NameEmail
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
