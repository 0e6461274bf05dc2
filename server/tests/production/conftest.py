"""These tests run the production commands as real processes."""

import httpx
import pytest

from dev.processes import ApiProcess
from tests.device import sign_in_device
from tests.programs import SmtpProcess


@pytest.fixture(scope="module")
def directory(tmp_path_factory):
    return tmp_path_factory.mktemp("production")


@pytest.fixture(scope="module")
def smtp(directory):
    with SmtpProcess(directory) as smtp:
        yield smtp


@pytest.fixture(scope="module")
def environment(database_url, smtp):
    return {
        "DATABASE_URL": database_url,
        "JWT_SECRET": "production-test-secret-" * 2,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": smtp.port,
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "kod@example.com",
    }


@pytest.fixture(scope="module")
def api(directory, environment):
    with ApiProcess(directory, {**environment, "API_WORKER_COUNT": 2}) as api:
        yield api


@pytest.fixture
def client(api, connection):
    with httpx.Client(base_url=api.url, timeout=30, trust_env=False) as client:
        yield client


@pytest.fixture
def sign_in(client, smtp):
    return lambda email="grower@example.com": sign_in_device(client, smtp.take_code, email)
