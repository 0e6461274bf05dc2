import json
import logging

import pytest

from kroplik.core.logs import JsonFormatter
from kroplik.settings import Settings


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"cors_origins": ["https://app.example.com"]})


@pytest.fixture
def failing_client(client):
    @client.app.get("/failure")
    async def raise_error(text: str):
        raise ValueError(text)

    return client


@pytest.mark.parametrize(
    ("origin", "expected"),
    [("https://app.example.com", "https://app.example.com"), ("https://other.example.com", None)],
)
def test_cors_allows_only_the_configured_origin(client, origin, expected):
    response = client.get("/sync", headers={"Origin": origin})

    assert response.headers.get("Access-Control-Allow-Origin") == expected


def test_reads_origins_as_a_comma_separated_list(settings, monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", "https://a.example.com/, https://b.example.com")

    parsed = Settings(database_url=settings.database_url, jwt_secret=settings.jwt_secret)

    assert parsed.cors_origins == ["https://a.example.com", "https://b.example.com"]


def test_an_unhandled_error_has_the_common_error_shape(failing_client):
    response = failing_client.get("/failure?text=x")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


def test_an_unhandled_error_is_logged_without_its_text(failing_client, caplog):
    failing_client.get("/failure?text=Poufna")

    [record] = [record for record in caplog.records if record.levelno == logging.ERROR]
    line = JsonFormatter().format(record)
    assert (json.loads(line)["errorType"], "Poufna" in line) == ("builtins.ValueError", False)


def test_replaces_a_malformed_request_id(client):
    response = client.get("/health", headers={"X-Request-Id": "not an id"})

    assert len(bytes.fromhex(response.headers["X-Request-Id"])) == 16
