import pytest

from tests.factories import (
    build_contractor,
    build_entry,
    build_plot,
    build_product,
    build_product_line,
    build_purchase,
    build_treatment,
    edit_record,
)


@pytest.mark.parametrize(
    ("kind", "record"),
    [
        ("plots", build_plot(parcelIds=["141201_1.0001.1867/2"], notes='żółć; "a"\n<b>\\')),
        ("products", build_product(labelValues=[{"crop": "jabłoń", "phiDays": 14}])),
        ("purchases", build_purchase(pricePln="1234.50")),
        ("contractors", build_contractor(phone="600 100 200")),
        ("entries", build_entry(temperatureC="-0.50")),
        ("entries", build_treatment([build_product_line(dose="0.000000125", doseUnit="%")])),
        ("entries", build_entry(type="fieldwork", fieldWork={"workType": "mowing", "hours": "2"})),
        (
            "entries",
            build_entry(type="harvest", harvest={"crop": "wiśnia", "quantity": "1e3", "unit": "t"}),
        ),
    ],
)
def test_pull_returns_the_same_json_as_the_put(device, kind, record):
    saved = device.save_record(kind, record)

    assert device.pull_page()[kind] == [saved]


def test_keeps_the_order_of_product_lines_after_an_edit(device):
    lines = [build_product_line(productName=name) for name in "ABC"]
    entry = device.save_record("entries", build_treatment(lines))

    device.save_record("entries", edit_record(build_treatment(lines[::-1], id=entry["id"])))

    [pulled] = device.pull_page()["entries"]
    assert [line["productName"] for line in pulled["treatment"]["productLines"]] == ["C", "B", "A"]


def test_keeps_the_lines_of_two_treatments_apart(device):
    first = device.save_record("entries", build_treatment([build_product_line(dose="1")]))
    second = device.save_record("entries", build_treatment([build_product_line(dose="2")]))

    assert device.pull_page()["entries"] == [first, second]


def test_keeps_the_snapshot_of_a_treated_plot(device):
    plot = device.save_record("plots", build_plot())
    snapshot = {
        "plotId": plot["id"],
        "areaHa": "0.8",
        "name": "Stara nazwa",
        "crop": "grusza",
        "eppoCode": "PYUCO",
        "parcelIds": ["141201_1.0001.1867/2"],
        "aidFieldLabel": "A",
    }
    treatment = {"kind": "protection", "treatedPlots": [snapshot]}

    device.save_record("entries", build_treatment(plotIds=[plot["id"]], treatment=treatment))

    assert device.pull_page()["entries"][0]["treatment"]["treatedPlots"] == [snapshot]


def test_removes_the_old_detail_when_the_type_changes(device):
    entry = device.save_record("entries", build_treatment())

    device.save_record("entries", edit_record(entry, type="note", treatment=None))

    assert device.pull_page()["entries"][0]["treatment"] is None


@pytest.mark.parametrize(("sent", "expected"), [("2.50", "2.5"), ("100", "100"), (0.1, "0.1")])
def test_returns_decimals_as_strings_without_trailing_zeros(device, sent, expected):
    device.save_record("plots", build_plot(areaHa=sent))

    assert device.pull_page()["plots"][0]["areaHa"] == expected


def test_returns_timestamps_in_utc_with_milliseconds(device):
    device.save_record("entries", build_entry(date="2027-01-01T00:30:00.123456+01:00"))

    assert device.pull_page()["entries"][0]["date"] == "2026-12-31T23:30:00.123Z"


def test_cuts_a_purchase_timestamp_to_its_date(device):
    purchase = device.save_record("purchases", build_purchase(date="2026-03-10T23:30:00+01:00"))

    assert purchase["date"] == "2026-03-10"
