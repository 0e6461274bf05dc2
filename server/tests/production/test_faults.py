"""Failures under write load, on a PostgreSQL server that the test starts."""

import threading
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import httpx
import psycopg
import pytest

from dev.processes import is_healthy, wait_until
from kroplik.core.migrations import migrate_database
from tests.factories import build_product_line, build_treatment
from tests.programs import run_postgres

WRITER_COUNT = 8
WRITES_PER_PHASE = 40
RETRY_DELAY_SECONDS = 0.05


@pytest.fixture(scope="module")
def postgres():
    with run_postgres() as postgres:
        yield postgres


@pytest.fixture(scope="module")
def database_url(postgres):
    migrate_database(postgres.url)
    return postgres.url


class WriteLoad:
    """Writers that, like the app, repeat each PUT until it is acknowledged."""

    def __init__(self, device):
        self.device = device
        self.acknowledged_ids = []
        self.failures = []
        self._stop_event = threading.Event()

    def _put_until_acknowledged(self, entry):
        deadline = time.monotonic() + 90
        while time.monotonic() < deadline:
            try:
                status = self.device.put_record("entries", entry).status_code
            except httpx.TransportError:
                status = "no response"
            if status == 200:
                self.acknowledged_ids.append(entry["id"])
                return
            self.failures.append(status)
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"Entry {entry['id']} was not acknowledged")

    def _write_until_stopped(self):
        while not self._stop_event.is_set():
            self._put_until_acknowledged(build_treatment([build_product_line()] * 2))

    def wait_for_writes(self):
        target_count = len(self.acknowledged_ids) + WRITES_PER_PHASE
        wait_until(lambda: len(self.acknowledged_ids) >= target_count)

    @contextmanager
    def run(self):
        """Write before, during and after the body of the with statement."""
        with ThreadPoolExecutor(WRITER_COUNT) as executor:
            writers = [executor.submit(self._write_until_stopped) for _ in range(WRITER_COUNT)]
            try:
                self.wait_for_writes()
                yield
                self.wait_for_writes()
            finally:
                self._stop_event.set()
        for writer in writers:
            writer.result()


@pytest.fixture
def load(subscribed_device):
    return WriteLoad(subscribed_device)


def assert_stored_once_and_whole(load):
    pages = load.device.pull_all_pages()
    entries = [entry for page in pages for entry in page["entries"]]
    assert sorted(entry["id"] for entry in entries) == sorted(load.acknowledged_ids)
    assert {len(entry["treatment"]["productLines"]) for entry in entries} == {2}
    assert pages[-1]["entitlement"]["entriesUsed"] == len(entries)


def test_killing_the_api_loses_no_acknowledged_write(load, api):
    with load.run():
        api.kill()
        api.start()

    assert set(load.failures) == {"no response"}
    assert_stored_once_and_whole(load)


def test_a_database_crash_loses_no_acknowledged_write(load, postgres):
    with load.run():
        postgres.stop()
        wait_until(lambda: len(load.failures) >= WRITER_COUNT)
        postgres.start()

    assert set(load.failures) == {503}
    assert_stored_once_and_whole(load)


def test_health_and_listening_recover_with_the_database(api, postgres):
    def count_listeners():
        with psycopg.connect(postgres.url) as connection:
            query = "SELECT count(*) FROM pg_stat_activity WHERE query LIKE 'LISTEN%'"
            return connection.execute(query).fetchone()[0]

    postgres.stop()
    was_healthy = is_healthy(api.url)
    postgres.start()

    wait_until(lambda: count_listeners() == 2)
    assert (was_healthy, is_healthy(api.url)) == (False, True)


def test_an_smtp_outage_stops_sign_in_only(load, client, smtp, sign_in):
    with load.run():
        smtp.stop()
        refusal = client.post("/auth/code", json={"email": "second@example.com"})
        smtp.start()
        second_device = sign_in("second@example.com")

    assert (refusal.json()["code"], load.failures) == ("mail_unavailable", [])
    assert second_device.get("/sync").status_code == 200
