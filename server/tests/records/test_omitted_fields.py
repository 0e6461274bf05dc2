from uuid import uuid4

import pytest

from tests.factories import build_entry, build_plot


def omit_fields(record, *names):
    return {name: value for name, value in record.items() if name not in names}


@pytest.mark.parametrize(
    ("kind", "fields"),
    [
        ("plots", {"name": "Sad", "areaHa": 2.5, "crop": "jabłoń", "archived": False}),
        ("products", {"name": "Score 250 EC", "kind": "ppp"}),
        ("contractors", {"name": "Jan Kowalski"}),
        (
            "purchases",
            {"productRef": "a", "date": "2026-03-10", "quantity": 1, "unit": "l", "pricePln": 99.9},
        ),
        ("entries", {"type": "note", "status": "done", "date": "2026-05-01T08:00:00Z"}),
    ],
)
def test_stores_a_record_with_only_its_required_fields(device, kind, fields):
    saved = device.save_record(kind, {"id": str(uuid4()), **fields})

    assert device.pull_page()[kind] == [saved]


def test_a_write_without_updated_at_replaces_the_stored_version(device):
    plot = device.save_record("plots", build_plot())

    saved = device.save_record("plots", {**omit_fields(plot, "updatedAt"), "name": "Wiśnie"})

    assert saved["name"] == "Wiśnie"


@pytest.mark.parametrize(
    ("date", "expected"), [("2026-12-31T23:30:00Z", 60), ("2027-05-13T04:15:00Z", 120)]
)
def test_an_entry_without_an_offset_is_in_polish_time(device, date, expected):
    entry = omit_fields(build_entry(date=date), "utcOffsetMinutes")

    assert device.save_record("entries", entry)["utcOffsetMinutes"] == expected
