from typing import Annotated, Literal

from pydantic import FilePath, field_validator
from pydantic_settings import NoDecode

from kroplik.settings import EnvironmentSettings

APP_ID = "pl.kroplik.app"
PRODUCT_ID = "kroplik_yearly"

AppleEnvironment = Literal["Production", "Sandbox"]


class BillingSettings(EnvironmentSettings):
    """A store without its file is not configured, and its purchases are answered with 503."""

    apple_root_certificate_file: FilePath | None = None
    apple_environments: Annotated[frozenset[AppleEnvironment], NoDecode] = frozenset({"Production"})
    google_service_account_file: FilePath | None = None

    @field_validator("apple_environments", mode="before")
    @classmethod
    def split_environments(cls, value: object) -> object:
        return [name.strip() for name in value.split(",")] if isinstance(value, str) else value
