import json
import ssl
import sys

import httpx
import pytest
from websockets.sync.client import connect

from dev.processes import find_free_port, wait_until
from tests.factories import build_entry
from tests.programs import NginxProcess

BUNDLE_PATH = "_expo/static/js/web/index-0123abcd.js"
WEB_FILES = {
    "index.html": "<!doctype html><title>Kroplik</title>",
    "service-worker.js": "self.skipWaiting();",
    BUNDLE_PATH: "console.log('Kroplik');\n" * 100,
    # nginx does not decode this file, so any content will do.
    f"{BUNDLE_PATH}.br": "Brotli data" * 100,
}


@pytest.fixture(scope="module")
def environment(environment):
    return {**environment, "CODES_PER_CLIENT_PER_HOUR": 1}


@pytest.fixture(scope="module")
def nginx(directory, api):
    for name, content in WEB_FILES.items():
        path = directory / "web" / name
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(content)
    with NginxProcess(directory, api.port) as nginx:
        yield nginx


def create_tls_context(nginx):
    return ssl.create_default_context(cafile=nginx.certificate_path)


def create_client(nginx, path="", local_address="127.0.0.1"):
    transport = httpx.HTTPTransport(verify=create_tls_context(nginx), local_address=local_address)
    base_url = f"https://127.0.0.1:{nginx.https_port}{path}"
    return httpx.Client(base_url=base_url, transport=transport, timeout=30)


@pytest.fixture
def client(nginx, connection):
    with create_client(nginx, "/api") as client:
        yield client


@pytest.fixture
def browser(nginx):
    with create_client(nginx) as client:
        yield client


def test_redirects_http_to_https(nginx):
    response = httpx.get(f"http://127.0.0.1:{nginx.http_port}/fields", trust_env=False)

    assert (response.status_code, response.headers["Location"]) == (308, "https://127.0.0.1/fields")


def test_serves_the_app_for_a_deep_link(browser):
    assert browser.get("/entries/123/edit").text == WEB_FILES["index.html"]


def test_a_missing_bundle_is_not_answered_with_the_app(browser):
    assert browser.get("/_expo/static/js/web/old.js").status_code == 404


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/", "no-cache"),
        ("/service-worker.js", "no-cache"),
        (f"/{BUNDLE_PATH}", "public, max-age=31536000, immutable"),
    ],
)
def test_caches_only_files_with_a_content_hash(browser, path, expected):
    assert browser.get(path).headers["Cache-Control"] == expected


@pytest.mark.parametrize("path", ["/", f"/{BUNDLE_PATH}", "/api/health", "/api/sync"])
def test_sends_security_headers(browser, path):
    expected = {"content-security-policy", "strict-transport-security", "x-content-type-options"}

    assert expected <= set(browser.get(path).headers)


@pytest.mark.parametrize(("accepted", "expected"), [("gzip", "gzip"), ("gzip, br", "br")])
def test_sends_the_bundle_in_the_best_accepted_encoding(browser, accepted, expected):
    headers = browser.head(f"/{BUNDLE_PATH}", headers={"Accept-Encoding": accepted}).headers

    assert headers["Content-Encoding"] == expected
    assert headers["Content-Type"] == "application/javascript"


def test_compresses_a_pull(device):
    device.save_record("entries", build_entry(notes="Notatka. " * 200))

    assert device.get("/sync").headers["Content-Encoding"] == "gzip"


def test_passes_the_websocket_through(nginx, device):
    url = f"wss://127.0.0.1:{nginx.https_port}/api/live"
    with connect(url, ssl=create_tls_context(nginx), proxy=None) as websocket:
        websocket.send(json.dumps({"token": device.token}))

        assert websocket.recv(timeout=10) == "changed"


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux binds all of 127.0.0.0/8")
def test_limits_codes_by_the_real_client_address(nginx, smtp, connection):
    def request_code(local_address, claimed_address):
        with create_client(nginx, "/api", local_address) as client:
            headers = {"X-Forwarded-For": claimed_address}
            response = client.post("/auth/code", json={"email": "a@example.com"}, headers=headers)
        if response.is_success:
            smtp.take_message()
        return response.status_code

    statuses = [
        request_code("127.0.0.2", claimed_address="192.0.2.1"),
        request_code("127.0.0.2", claimed_address="192.0.2.2"),
        request_code("127.0.0.3", claimed_address="192.0.2.1"),
    ]

    assert statuses == [200, 429, 200]


def test_limits_billing_requests(client):
    responses = [client.post("/billing/purchases") for _ in range(40)]

    assert responses[0].status_code == 401
    assert (429, "rate_limited") in [(each.status_code, each.json()["code"]) for each in responses]


def test_does_not_limit_other_requests(client):
    assert {client.get("/sync").status_code for _ in range(40)} == {401}


def test_refuses_a_large_body_in_the_apis_error_shape(device):
    response = device.put_record("entries", build_entry(notes="x" * 1024 * 1024))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_shares_the_request_id_with_the_api(nginx, client):
    request_id = client.get("/health").headers["X-Request-Id"]

    wait_until(lambda: request_id in nginx.access_log_path.read_text())

    assert json.loads(nginx.access_log_path.read_text().splitlines()[-1])["path"] == "/api/health"


def test_answers_503_and_logs_no_coordinates_while_the_api_is_down(tmp_path):
    with NginxProcess(tmp_path, api_port=find_free_port()) as nginx, create_client(nginx) as client:
        response = client.get("/api/weather?lat=51.8654&lon=20.8678")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
    assert "51.8654" not in nginx.read_log() + nginx.access_log_path.read_text()
