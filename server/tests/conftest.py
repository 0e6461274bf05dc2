import os

import psycopg
import pytest
from fastapi.testclient import TestClient

from dev.database import create_database_if_missing, drop_database
from dev.fake_mailer import FakeMailer
from dev.fake_services import create_fake_services
from kroplik.app import create_app
from kroplik.core.migrations import migrate_database
from kroplik.settings import Settings
from tests.device import sign_in_device

DEFAULT_TEST_DATABASE_URL = "postgresql://kroplik:kroplik@localhost:5432/kroplik_test"


@pytest.fixture(scope="session")
def database_url():
    """A newly created and migrated database."""
    url = os.environ.get("TEST_DATABASE_URL", DEFAULT_TEST_DATABASE_URL)
    try:
        drop_database(url)
    except psycopg.OperationalError:
        pytest.exit("PostgreSQL is unreachable: start it, or set TEST_DATABASE_URL.", returncode=1)
    create_database_if_missing(url)
    migrate_database(url)
    return url


@pytest.fixture
def connection(database_url):
    """An autocommit connection. Accounts and codes are deleted first; other tables are kept."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute("DELETE FROM accounts")
        connection.execute("DELETE FROM sign_in_codes")
        yield connection


@pytest.fixture
def settings(database_url, connection):
    return Settings(database_url=database_url, jwt_secret="test-secret-" * 4)


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def services(mailer):
    return create_fake_services(mailer)


@pytest.fixture
def client(settings, services):
    """An anonymous client. Override `settings` or `services` in a module to change the app."""
    with TestClient(create_app(settings, services)) as client:
        yield client


@pytest.fixture
def sign_in(client, mailer):
    return lambda email="grower@example.com": sign_in_device(client, mailer.find_code, email)


@pytest.fixture
def device(sign_in):
    """A device signed in to a new trial account."""
    return sign_in()


@pytest.fixture
def subscribed_device(device, connection):
    connection.execute(
        "UPDATE entitlements SET status = 'active' WHERE account_id = %s", [device.user_id]
    )
    return device
