import json
import subprocess
import sys

import pytest
from websockets.sync.client import connect

from dev.processes import SERVER_DIRECTORY, ApiProcess, wait_until
from tests.factories import build_entry, build_plot


@pytest.mark.parametrize(
    ("variable", "value"),
    [("JWT_SECRET", ""), ("JWT_SECRET", "too-short"), ("SMTP_HOST", ""), ("DATABASE_URL", "x")],
)
def test_refuses_to_start_with_a_bad_setting(environment, variable, value):
    variables = {name: str(value) for name, value in environment.items()} | {variable: value}

    result = subprocess.run(
        [sys.executable, "-m", "kroplik", "serve"],
        cwd=SERVER_DIRECTORY,
        env=variables,
        capture_output=True,
        text=True,
        timeout=60,
    )

    [line] = result.stderr.splitlines()
    assert (result.returncode, line.partition(":")[0]) == (1, f"Invalid settings. {variable}")


def test_has_no_dev_endpoints(device):
    assert device.get("/dev/mailbox?email=grower@example.com").status_code == 404


def test_a_write_to_one_process_reaches_a_websocket_on_another(device, directory, environment):
    with (
        ApiProcess(directory, environment) as other_api,
        connect(f"ws://127.0.0.1:{other_api.port}/live", proxy=None) as websocket,
    ):
        websocket.send(json.dumps({"token": device.token}))
        websocket.recv(timeout=10)

        device.save_record("plots", build_plot())

        assert websocket.recv(timeout=10) == "changed"


def test_logs_a_request_as_json_with_its_id(api, client):
    request_id = client.get("/health").headers["X-Request-Id"]
    wait_until(lambda: request_id in api.read_log())

    lines = [json.loads(line) for line in api.read_log().splitlines()]

    [line] = [line for line in lines if line["requestId"] == request_id]
    assert (line["method"], line["path"], line["status"]) == ("GET", "/health", 200)


def test_logs_no_token_address_coordinates_or_contents(api, device):
    device.save_record("entries", build_entry(notes="Poufna notatka"))
    device.put_record("entries", build_entry(notes="Poufna notatka", status="invalid"))
    request_id = device.get("/weather?lat=51.8654&lon=20.8678").headers["X-Request-Id"]
    wait_until(lambda: request_id in api.read_log())

    secrets = [device.token, "grower@example.com", "51.8654", "Poufna"]

    assert [secret for secret in secrets if secret in api.read_log()] == []
