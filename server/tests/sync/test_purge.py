from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from kroplik.core.database import run_job
from kroplik.sync.purge import purge_deleted_records
from tests.factories import (
    EDITED_LATER_AT,
    build_contractor,
    build_entry,
    build_plot,
    build_product,
    build_purchase,
    build_treatment,
    edit_record,
    mark_deleted,
)


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"sync_page_size": 2})


@pytest.fixture
def purge(settings):
    def purge_after(day_count=31):
        with time_machine.travel(datetime.now(UTC) + timedelta(days=day_count)):
            return run_job(purge_deleted_records, settings)

    return purge_after


def save_deleted(device, kind, record):
    return device.save_record(kind, mark_deleted(record))


def test_removes_deleted_records_of_every_type(device, purge):
    plot = save_deleted(device, "plots", build_plot())
    save_deleted(device, "plots", build_plot(parentId=plot["id"]))
    contractor = save_deleted(device, "contractors", build_contractor())
    save_deleted(device, "products", build_product())
    save_deleted(device, "purchases", build_purchase())
    entry = build_treatment(plotIds=[plot["id"]], contractorId=contractor["id"])
    save_deleted(device, "entries", entry)

    assert purge() == 6


def test_counts_thirty_days_from_the_upload_of_the_delete(device, purge):
    device.save_record("entries", mark_deleted(build_entry(), "2020-01-01T00:00:00Z"))

    assert purge(day_count=29) == 0


def test_keeps_records_that_are_not_deleted(device, purge):
    entry = device.save_record("entries", build_entry())
    save_deleted(device, "entries", build_entry())

    purge()

    assert device.pull_page()["entries"] == [entry]


def test_keeps_a_deleted_contractor_that_an_entry_names(device, purge):
    contractor = save_deleted(device, "contractors", build_contractor())
    device.save_record("entries", build_entry(contractorId=contractor["id"]))

    assert purge() == 0


def test_keeps_a_deleted_plot_that_a_treatment_snapshot_names(device, purge):
    plot = save_deleted(device, "plots", build_plot())
    snapshot = {"plotId": plot["id"], "areaHa": "1", "name": "Sad", "crop": "jabłoń"}
    treatment = {"kind": "protection", "treatedPlots": [snapshot]}
    device.save_record("entries", build_treatment(treatment=treatment))

    assert purge() == 0


def test_a_device_that_missed_a_purged_delete_gets_one_full_listing(device, purge):
    plots = [device.save_record("plots", build_plot()) for _ in range(4)]
    since = device.pull_all_pages()[-1]["nextSince"]
    save_deleted(device, "plots", plots.pop())
    purge()

    pages = device.pull_all_pages(since)

    flags = [(page["isFullResync"], page["isServerRestored"]) for page in pages]
    assert flags == [(True, False), (False, False)]
    assert pages[0]["plots"] + pages[1]["plots"] == plots


def test_a_device_that_saw_the_delete_needs_no_full_listing(device, purge):
    save_deleted(device, "plots", build_plot())
    since = device.pull_page()["nextSince"]

    purge()

    assert device.pull_page(since)["isFullResync"] is False


def test_a_listing_restarts_when_a_record_on_an_earlier_page_is_purged(device, purge):
    plots = [device.save_record("plots", build_plot()) for _ in range(3)]
    since = device.pull_page()["nextSince"]
    save_deleted(device, "plots", plots[0])

    purge()

    assert device.pull_page(since)["isFullResync"] is True


def test_a_purged_entry_stays_in_history(device, purge):
    entry = save_deleted(device, "entries", build_treatment())

    purge()

    [version] = device.list_versions(entry["id"])
    assert (version["reason"], version["entry"]) == ("purged", entry)


def test_the_history_of_a_purged_entry_is_removed_after_three_years(device, purge, connection):
    save_deleted(device, "entries", build_entry())
    purge()

    purge(day_count=1200)

    assert connection.execute("SELECT count(*) FROM entry_versions").fetchone() == (0,)


def test_the_history_of_an_existing_entry_is_never_removed(device, purge, connection):
    entry = device.save_record("entries", build_entry())
    device.save_record("entries", edit_record(entry, notes="Druga wersja"))

    purge(day_count=1200)

    assert connection.execute("SELECT count(*) FROM entry_versions").fetchone() == (1,)


def test_an_edit_of_a_purged_entry_is_not_counted_as_a_new_entry(device, purge):
    entry = build_entry()
    save_deleted(device, "entries", entry)
    purge()

    device.save_record("entries", edit_record(entry, updatedAt=EDITED_LATER_AT))

    assert device.pull_page()["entitlement"]["entriesUsed"] == 1


def test_removes_old_sign_in_codes(device, purge, connection):
    purge(day_count=1)

    assert connection.execute("SELECT count(*) FROM sign_in_codes").fetchone() == (0,)
