from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from functools import partial

import pytest
import time_machine

from kroplik.sync.schemas import SyncPage
from tests.factories import (
    build_contractor,
    build_entry,
    build_plot,
    build_product,
    build_purchase,
    edit_record,
    mark_deleted,
)


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"sync_page_size": 2})


def list_ids(pages, kind="plots"):
    return [record["id"] for page in pages for record in page[kind]]


def save_plots(device, count):
    return [device.save_record("plots", build_plot()) for _ in range(count)]


def test_a_page_matches_its_schema(device):
    device.save_record("entries", build_entry())

    page = device.pull_page()

    assert SyncPage.model_validate(page).model_dump(mode="json") == page


def test_pages_run_across_record_types_in_the_order_of_writes(device):
    device.save_record("plots", build_plot())
    device.save_record("entries", build_entry())
    device.save_record("products", build_product())
    device.save_record("purchases", build_purchase())
    device.save_record("contractors", build_contractor())

    pages = device.pull_all_pages()

    kinds = [
        [key for key, value in page.items() if isinstance(value, list) and value] for page in pages
    ]
    assert kinds == [["entries", "plots"], ["products", "purchases"], ["contractors"]]


def test_only_the_first_page_starts_a_full_listing(device):
    save_plots(device, 5)

    pages = device.pull_all_pages()

    progress = [(page["isFullResync"], page["remainingCount"]) for page in pages]
    assert progress == [(True, 3), (False, 1), (False, 0)]


def test_an_exactly_full_page_is_the_last(device):
    save_plots(device, 2)

    assert device.pull_page()["hasMore"] is False


def test_a_pull_without_changes_is_empty_and_keeps_the_cursor(device):
    save_plots(device, 1)
    since = device.pull_page()["nextSince"]

    page = device.pull_page(since)

    assert (page["plots"], page["nextSince"], page["isFullResync"]) == ([], since, False)


def test_a_late_upload_reaches_a_device_that_synced_in_between(device):
    since = device.pull_page()["nextSince"]

    plot = device.save_record("plots", build_plot(updatedAt="2020-01-01T00:00:00Z"))

    assert device.pull_page(since)["plots"] == [plot]


def test_a_delete_is_pulled(device):
    [plot] = save_plots(device, 1)
    since = device.pull_page()["nextSince"]

    deleted_plot = device.save_record("plots", mark_deleted(plot))

    assert device.pull_page(since)["plots"] == [deleted_plot]


def test_a_losing_write_puts_the_winner_in_the_next_pull(device):
    plot = build_plot()
    winner = device.save_record("plots", edit_record(plot, name="newer"))
    since = device.pull_page()["nextSince"]

    device.save_record("plots", plot)

    assert device.pull_page(since)["plots"] == [winner]


def test_a_record_edited_between_pages_is_listed_again(device):
    plots = save_plots(device, 3)
    first_page = device.pull_page()

    edited_plot = device.save_record("plots", edit_record(plots[0], name="edited"))

    assert device.pull_page(first_page["nextSince"])["plots"] == [plots[2], edited_plot]


def test_misses_nothing_when_the_servers_clock_goes_back(device):
    since = device.pull_page()["nextSince"]

    with time_machine.travel(datetime.now(UTC) - timedelta(hours=1)):
        plots = save_plots(device, 1)

    assert device.pull_page(since)["plots"] == plots


def test_a_pull_during_concurrent_writes_misses_nothing(device):
    plots = [build_plot() for _ in range(80)]
    pages = [device.pull_page()]

    with ThreadPoolExecutor(8) as executor:
        writes = [executor.submit(partial(device.save_record, "plots"), plot) for plot in plots]
        while not all(write.done() for write in writes):
            pages += device.pull_all_pages(pages[-1]["nextSince"])
    pages += device.pull_all_pages(pages[-1]["nextSince"])

    assert sorted(list_ids(pages)) == sorted(plot["id"] for plot in plots)


def test_accepts_a_plain_timestamp_as_since(device):
    save_plots(device, 1)
    since = datetime.now(UTC).isoformat()
    plots = save_plots(device, 1)

    assert device.pull_page(since)["plots"] == plots


@pytest.mark.parametrize("since", ["yesterday", "0001-01-01T00:00:00+10:00", "2026-01-01~x", "~"])
def test_refuses_a_malformed_cursor(device, since):
    response = device.get("/sync", params={"since": since})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_cursor")
