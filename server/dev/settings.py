from pathlib import Path

from pydantic import Field, PositiveInt, SecretStr

from kroplik.settings import Settings, read_settings


class DevSettings(Settings):
    """The API's settings with a default for everything."""

    database_url: str = Field(
        default="postgresql://kroplik:kroplik@localhost:5432/kroplik_dev",
        pattern=r"^postgres(ql)?://",
    )
    jwt_secret: SecretStr = SecretStr("kroplik-development-secret-not-for-production")
    # A browser test run signs in hundreds of times from one address.
    codes_per_email_per_hour: PositiveInt = 1000
    codes_per_client_per_hour: PositiveInt = 10_000
    api_port: int = Field(default=8000, ge=1, le=65535)
    register_source_directory: Path | None = None


def read_dev_settings() -> DevSettings:
    return read_settings(DevSettings)
