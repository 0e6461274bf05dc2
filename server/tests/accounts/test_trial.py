from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest

from tests.factories import build_entry, build_plot, edit_record, mark_deleted


@pytest.fixture
def trial_entries(device):
    return [device.save_record("entries", build_entry()) for _ in range(3)]


@pytest.fixture
def activate_subscription(connection):
    def set_expiry(interval):
        connection.execute(
            "UPDATE entitlements SET status = 'active', expires_at = now() + %s::interval",
            [interval],
        )

    return set_expiry


def get_entries_used(device):
    return device.pull_page()["entitlement"]["entriesUsed"]


def put_in_parallel(device, entries):
    with ThreadPoolExecutor(len(entries)) as executor:
        responses = executor.map(partial(device.put_record, "entries"), entries)
        return sorted(response.status_code for response in responses)


def test_refuses_the_fourth_entry(device, trial_entries):
    response = device.put_record("entries", build_entry())

    assert (response.status_code, response.json()["code"]) == (402, "trial_limit_reached")
    assert (len(device.pull_page()["entries"]), get_entries_used(device)) == (3, 3)


def test_admits_three_of_twenty_parallel_inserts(device):
    statuses = put_in_parallel(device, [build_entry() for _ in range(20)])

    assert statuses == [200] * 3 + [402] * 17


def test_counts_an_entry_once_when_its_put_is_repeated(device):
    statuses = put_in_parallel(device, [build_entry()] * 4)

    assert (statuses, get_entries_used(device)) == ([200] * 4, 1)


def test_allows_edits_at_the_limit(device, trial_entries):
    edit = edit_record(trial_entries[0], notes="Poprawka")

    assert device.put_record("entries", edit).status_code == 200


def test_a_delete_is_not_refunded(device, trial_entries):
    device.save_record("entries", mark_deleted(trial_entries[0]))

    assert device.put_record("entries", build_entry()).status_code == 402


def test_other_record_types_are_not_limited(device, trial_entries):
    assert device.put_record("plots", build_plot()).status_code == 200


def test_accepts_a_refused_entry_after_subscribing(device, trial_entries, activate_subscription):
    entry = build_entry()
    refusal = device.put_record("entries", entry)

    activate_subscription("1 year")

    assert [refusal.status_code, device.put_record("entries", entry).status_code] == [402, 200]


def test_the_limit_applies_again_after_expiry(device, trial_entries, activate_subscription):
    activate_subscription("-1 minute")

    assert device.put_record("entries", build_entry()).status_code == 402


def test_an_expired_account_still_pulls_its_entries(device, trial_entries, activate_subscription):
    activate_subscription("-1 minute")

    page = device.pull_page()

    assert (page["entitlement"]["status"], len(page["entries"])) == ("expired", 3)
