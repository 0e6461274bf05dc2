"""The outside systems that the API calls, and their production implementations."""

from dataclasses import dataclass

from kroplik.billing.settings import BillingSettings
from kroplik.billing.verifiers import StoreVerifiers, create_store_verifiers
from kroplik.mail.mailer import Mailer, SmtpMailer
from kroplik.register.label_source import LabelSource
from kroplik.register.ministry_site import create_ministry_site
from kroplik.settings import Settings, SmtpSettings, read_settings
from kroplik.weather.provider import OpenMeteoProvider, WeatherProvider


@dataclass(frozen=True)
class Services:
    mailer: Mailer

    weather: WeatherProvider | None

    label_source: LabelSource | None

    store_verifiers: StoreVerifiers


def create_services(settings: Settings) -> Services:
    weather_url = settings.weather_api_url
    return Services(
        mailer=SmtpMailer(read_settings(SmtpSettings)),
        weather=OpenMeteoProvider(str(weather_url)) if weather_url else None,
        label_source=create_ministry_site(),
        store_verifiers=create_store_verifiers(read_settings(BillingSettings)),
    )
