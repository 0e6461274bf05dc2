from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from tests.factories import (
    CREATED_AT,
    EDITED_AT,
    EDITED_LATER_AT,
    build_contractor,
    build_entry,
    build_plot,
    build_product,
    build_purchase,
    edit_record,
    mark_deleted,
)

FUTURE = "2099-01-01T00:00:00.000Z"


@pytest.fixture
def entry(device):
    return device.save_record("entries", build_entry(notes="original"))


@pytest.fixture
def save_edit(device, entry):
    return lambda notes, updated_at: device.save_record(
        "entries", edit_record(entry, notes=notes, updatedAt=updated_at)
    )


def list_history(device, entry):
    versions = device.list_versions(entry["id"])
    return [(version["entry"]["notes"], version["reason"]) for version in versions]


@pytest.mark.parametrize(
    ("kind", "record", "field"),
    [
        ("entries", build_entry(), "notes"),
        ("plots", build_plot(), "name"),
        ("products", build_product(), "name"),
        ("purchases", build_purchase(), "seller"),
        ("contractors", build_contractor(), "name"),
    ],
)
def test_a_losing_write_receives_the_version_that_won(device, kind, record, field):
    newer = device.save_record(kind, edit_record(record, **{field: "newer"}))

    assert device.save_record(kind, record) == newer


def test_history_holds_replaced_and_losing_versions(device, entry, save_edit):
    save_edit("web", EDITED_LATER_AT)

    save_edit("offline phone", EDITED_AT)

    assert list_history(device, entry) == [("offline phone", "conflict"), ("original", "replaced")]


def test_a_losing_version_can_be_restored(device, entry, save_edit):
    save_edit("web", EDITED_LATER_AT)
    save_edit("offline phone", EDITED_AT)
    losing_version = device.list_versions(entry["id"])[0]["entry"]

    device.save_record("entries", {**losing_version, "updatedAt": "2026-06-01T00:00:00Z"})

    assert device.pull_page()["entries"][0]["notes"] == "offline phone"


def test_replaying_all_writes_changes_nothing(device, entry, save_edit):
    edits = [("original", CREATED_AT), ("web", EDITED_LATER_AT), ("phone", EDITED_AT)]
    for edit in edits:
        save_edit(*edit)
    expected = (device.pull_page()["entries"], device.list_versions(entry["id"]))

    for edit in edits:
        save_edit(*edit)

    assert (device.pull_page()["entries"], device.list_versions(entry["id"])) == expected


def test_on_a_tie_the_later_arrival_wins_with_a_later_stamp(save_edit):
    winner = save_edit("second", CREATED_AT)

    assert (winner["notes"], winner["updatedAt"]) == ("second", "2026-05-01T08:00:00.001Z")


def test_on_a_tie_the_other_version_stays_in_history(device, entry, save_edit):
    save_edit("second", CREATED_AT)

    assert list_history(device, entry) == [("original", "replaced")]


def test_clamps_a_future_stamp_to_the_servers_time(save_edit):
    winner = save_edit("fast clock", FUTURE)

    assert datetime.fromisoformat(winner["updatedAt"]) <= datetime.now(UTC)


def test_a_future_stamp_does_not_lock_the_record(save_edit):
    save_edit("fast clock", FUTURE)

    winner = save_edit("right clock", (datetime.now(UTC) + timedelta(seconds=1)).isoformat())

    assert winner["notes"] == "right clock"


def test_repeating_a_clamped_write_changes_nothing(save_edit):
    assert save_edit("fast clock", FUTURE) == save_edit("fast clock", FUTURE)


def test_the_second_of_two_clamped_writes_in_one_millisecond_wins(save_edit):
    with time_machine.travel(datetime.now(UTC), tick=False):
        first, second = save_edit("first", FUTURE), save_edit("second", FUTURE)

    assert (second["notes"], second["updatedAt"] > first["updatedAt"]) == ("second", True)


def test_an_edit_that_loses_to_a_delete_stays_in_history(device, entry, save_edit):
    device.save_record("entries", mark_deleted(entry, EDITED_LATER_AT))

    save_edit("offline phone", EDITED_AT)

    assert ("offline phone", "conflict") in list_history(device, entry)


def test_a_later_edit_undoes_a_delete(device, entry, save_edit):
    device.save_record("entries", mark_deleted(entry))

    assert save_edit("still needed", EDITED_LATER_AT)["deletedAt"] is None


def test_accepts_a_record_that_is_deleted_in_its_first_put(device):
    assert device.save_record("entries", mark_deleted(build_entry()))["deletedAt"] == EDITED_AT


def test_an_unedited_entry_has_an_empty_history(device, entry):
    assert device.list_versions(entry["id"]) == []


def test_an_unknown_entry_has_no_history(device):
    assert device.get(f"/entries/{uuid4()}/versions").status_code == 404
