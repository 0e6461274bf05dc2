"""Backups with pg_dump, and devices that synced after the backup was taken."""

import subprocess

import pytest

from dev.database import (
    build_sibling_url,
    create_database_if_missing,
    drop_database,
    prepare_database,
)
from tests.factories import build_entry, build_plot
from tests.programs import find_program


@pytest.fixture(scope="module")
def database_url(database_url):
    url = build_sibling_url(database_url, "restore")
    prepare_database(url, drop_existing=True)
    yield url
    drop_database(url)


@pytest.fixture
def take_backup(database_url, tmp_path):
    """Return a function that dumps the database and returns the function that restores it."""
    path = tmp_path / "kroplik.dump"

    def restore():
        drop_database(database_url)
        create_database_if_missing(database_url)
        subprocess.run([find_program("pg_restore"), "--dbname", database_url, path], check=True)

    def dump():
        command = [find_program("pg_dump"), "--format=custom", "--file", path, database_url]
        subprocess.run(command, check=True)
        return restore

    return dump


def get_flags(page):
    return {"isFullResync": page["isFullResync"], "isServerRestored": page["isServerRestored"]}


def test_a_cursor_newer_than_the_backup_is_detected_after_later_writes(device, take_backup):
    restore = take_backup()
    device.save_record("entries", build_entry())
    since = device.pull_page()["nextSince"]
    restore()

    device.save_record("plots", build_plot())

    assert get_flags(device.pull_page(since)) == {"isFullResync": True, "isServerRestored": True}


def test_a_cursor_older_than_the_backup_stays_valid(device, take_backup):
    since = device.pull_page()["nextSince"]
    plot = device.save_record("plots", build_plot())

    take_backup()()

    page = device.pull_page(since)
    assert get_flags(page) == {"isFullResync": False, "isServerRestored": False}
    assert page["plots"] == [plot]


def test_sending_the_devices_records_again_recovers_the_lost_ones(device, take_backup):
    entries = [device.save_record("entries", build_entry())]
    restore = take_backup()
    entries.append(device.save_record("entries", build_entry()))
    since = device.pull_page()["nextSince"]
    restore()
    listing = device.pull_page(since)

    for entry in entries:
        device.save_record("entries", entry)

    page = device.pull_page(listing["nextSince"])
    assert (listing["entries"], page["entries"]) == (entries[:1], entries)
    assert (page["isServerRestored"], page["entitlement"]["entriesUsed"]) == (False, 2)
