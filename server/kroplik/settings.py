"""Settings, read from environment variables of the same name in upper case."""

from typing import Annotated, Literal, TypeVar

from pydantic import (
    EmailStr,
    Field,
    HttpUrl,
    PositiveInt,
    RedisDsn,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    # Validation errors are printed at start, and the input holds secrets.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    """All that migrations and jobs need."""

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)
    database_pool_size: PositiveInt = 10


class WorkerSettings(DatabaseSettings):
    redis_url: RedisDsn


class Settings(DatabaseSettings):
    """The settings of the API."""

    jwt_secret: SecretStr = Field(min_length=32)
    cors_origins: Annotated[list[str], NoDecode] = []
    codes_per_email_per_hour: PositiveInt = 5
    codes_per_client_per_hour: PositiveInt = 30
    sync_page_size: PositiveInt = 1000
    weather_api_url: HttpUrl | None = None

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        if isinstance(value, str):
            return [origin.strip().rstrip("/") for origin in value.split(",")]
        return value


class HttpServerSettings(EnvironmentSettings):
    api_host: str = "127.0.0.1"
    api_port: int = Field(default=8000, ge=1, le=65535)
    api_worker_count: PositiveInt = 2
    # Comma-separated addresses or networks whose X-Forwarded-For header is believed.
    trusted_proxy_addresses: str = "127.0.0.1"


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailStr


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def read_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line that names each bad variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{str(problem['loc'][0]).upper() if problem['loc'] else 'Environment'}: "
            f"{problem['msg']}"
            for problem in error.errors()
        ]
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
