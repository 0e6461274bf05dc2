from dev.fake_label_source import FakeLabelSource
from dev.fake_mailer import FakeMailer
from dev.fake_store_verifier import create_fake_store_verifiers
from dev.fake_weather import FakeWeatherProvider
from kroplik.services import Services


def create_fake_services(mailer: FakeMailer) -> Services:
    """Return the stand-ins that the dev server and the tests hand to create_app."""
    return Services(
        mailer=mailer,
        weather=FakeWeatherProvider(),
        label_source=FakeLabelSource(),
        store_verifiers=create_fake_store_verifiers(),
    )
