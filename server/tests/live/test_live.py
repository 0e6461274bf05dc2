import pytest
from starlette.websockets import WebSocketDisconnect

from dev.processes import wait_until
from tests.factories import build_plot

LISTENER_CONDITION = "datname = current_database() AND query LIKE 'LISTEN%' AND state = 'idle'"


@pytest.fixture
def websocket(client, device, connection):
    """An authenticated WebSocket that has received its first "changed"."""
    query = f"SELECT 1 FROM pg_stat_activity WHERE {LISTENER_CONDITION}"
    wait_until(lambda: connection.execute(query).fetchone())
    with client.websocket_connect("/live") as websocket:
        websocket.send_json({"token": device.token})
        assert websocket.receive_text() == "changed"
        yield websocket


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_text()
    return disconnect.value.code


def test_reports_a_write(websocket, device):
    device.save_record("plots", build_plot())

    assert websocket.receive_text() == "changed"


def test_closes_on_sign_out(websocket, device):
    device.post("/auth/sign-out")

    assert receive_close_code(websocket) == 4401


def test_closes_on_account_deletion(websocket, device):
    device.request("DELETE", "/account")

    assert receive_close_code(websocket) == 4401


def test_does_not_report_writes_of_another_account(websocket, device, sign_in):
    sign_in("neighbour@example.com").save_record("plots", build_plot())

    device.post("/auth/sign-out")

    assert receive_close_code(websocket) == 4401


def test_reports_a_possible_change_after_losing_the_listen_connection(websocket, connection):
    connection.execute(
        f"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE {LISTENER_CONDITION}"
    )

    assert websocket.receive_text() == "changed"


@pytest.mark.parametrize(
    ("message", "expected_code"), [('{"token": "wrong"}', 4401), ("hello", 1008), ("{}", 1008)]
)
def test_closes_after_a_bad_first_message(client, message, expected_code):
    with client.websocket_connect("/live") as websocket:
        websocket.send_text(message)

        assert receive_close_code(websocket) == expected_code


def test_closes_when_no_token_arrives(client, monkeypatch):
    monkeypatch.setattr("kroplik.live.router.TOKEN_TIMEOUT_SECONDS", 0.05)

    with client.websocket_connect("/live") as websocket:
        assert receive_close_code(websocket) == 1008
