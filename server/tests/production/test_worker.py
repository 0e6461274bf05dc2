"""The jobs, sent by Celery's scheduler through Redis to a worker process."""

import json
import sys
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from celery.beat import Scheduler

from dev.processes import Process, wait_until
from kroplik.settings import WorkerSettings
from kroplik.worker import PURGE_TASK, REGISTER_UPDATE_TASK, create_celery_app
from tests.factories import build_entry, mark_deleted
from tests.programs import RedisProcess
from tests.register.factories import write_edition
from tests.register.ministry_server import run_ministry_server


@pytest.fixture(scope="module")
def environment(environment, directory):
    with RedisProcess(directory) as redis, run_ministry_server() as ministry:
        ministry.publish_edition(write_edition(directory))
        yield {**environment, "REDIS_URL": redis.url, "MINISTRY_URL": ministry.url}


@pytest.fixture(scope="module")
def celery_app(environment, directory):
    settings = WorkerSettings(
        database_url=environment["DATABASE_URL"], redis_url=environment["REDIS_URL"]
    )
    arguments = [sys.executable, "-m", "kroplik", "worker"]
    with (
        Process(arguments, directory / "worker.log", environment=environment),
        create_celery_app(settings) as app,
    ):
        yield app


@pytest.fixture
def empty_register(connection):
    statement = "TRUNCATE register_edition, register_products CASCADE"
    connection.execute(statement)
    yield
    connection.execute(statement)


def test_the_schedule_runs_the_purge_within_a_day(celery_app, device, connection):
    device.save_record("entries", mark_deleted(build_entry()))
    connection.execute("UPDATE entries SET changed_at = changed_at - interval '31 days'")
    tuesday = datetime(2027, 5, 11, 12, tzinfo=UTC)

    with time_machine.travel(tuesday) as traveller:
        scheduler = Scheduler(celery_app)
        traveller.shift(timedelta(days=1))
        scheduler.tick()

    wait_until(lambda: connection.execute("SELECT 1 FROM entry_versions").fetchone())
    assert device.pull_page()["entries"] == []


def test_the_worker_updates_the_register(celery_app, connection, empty_register):
    query = "SELECT name FROM register_products WHERE label_source_url IS NOT NULL"

    celery_app.send_task(REGISTER_UPDATE_TASK)

    wait_until(lambda: connection.execute(query).fetchone())
    assert connection.execute(query).fetchall() == [("Alfa 250 EC",)]


def test_the_worker_logs_json(celery_app, directory):
    log_path = directory / "worker.log"

    celery_app.send_task(PURGE_TASK)

    wait_until(lambda: "Purge finished" in log_path.read_text())
    lines = [line for line in log_path.read_text().splitlines() if "Purge finished" in line]
    assert json.loads(lines[0])["logger"] == "kroplik.sync.purge"


def test_the_beat_command_keeps_its_schedule_in_the_given_file(environment, tmp_path):
    arguments = [sys.executable, "-m", "kroplik", "beat", "--schedule-path", tmp_path / "schedule"]

    with Process(arguments, tmp_path / "beat.log", environment=environment) as beat:
        wait_until(lambda: list(tmp_path.glob("schedule*")))

        assert beat.child.poll() is None
