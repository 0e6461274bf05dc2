import json
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, strategies
from hypothesis import settings as hypothesis_settings

from tests.factories import (
    build_contractor,
    build_entry,
    build_plot,
    build_product,
    build_product_line,
    build_purchase,
    build_treatment,
)

BAD_DECIMALS = ["NaN", "Infinity", "1e999", "1e-999999999", "1e99999999999999999999", "1,5", ""]
BAD_TIMESTAMPS = [
    "99999-01-01T00:00:00Z",
    "9999-12-31T23:59:59-12:00",
    "0001-01-01T00:00:00+12:00",
    "2026-05-01T08:00:00",
    "2200-12-31T23:30:00-12:00",
    1e300,
]


def put_text(device, path, text):
    return device.request("PUT", path, content=text, headers={"Content-Type": "application/json"})


def put_unchecked(device, kind, record):
    """Send NaN and lone surrogates too, which the HTTP client's own encoder refuses."""
    return put_text(device, f"/{kind}/{record['id']}", json.dumps(record))


@pytest.mark.parametrize(
    ("kind", "build_record", "field", "value"),
    [
        *[("plots", build_plot, "areaHa", value) for value in BAD_DECIMALS],
        *[("plots", build_plot, "areaHa", value) for value in ["0", "-1", float("nan"), True]],
        *[("entries", build_entry, "date", value) for value in BAD_TIMESTAMPS],
        ("plots", build_plot, "name", ""),
        ("plots", build_plot, "name", "x" * 61),
        ("plots", build_plot, "name", "a\x00b"),
        ("entries", build_entry, "notes", "\ud800"),
        ("entries", build_entry, "notes", "x" * 20_001),
        ("entries", build_entry, "utcOffsetMinutes", 2**40),
        ("entries", build_entry, "plotIds", [str(uuid4())] * 501),
        ("entries", build_entry, "status", "finished"),
        ("purchases", build_purchase, "date", "2026-02-30"),
        ("purchases", build_purchase, "pricePln", "-0.01"),
    ],
    ids=lambda value: ascii(getattr(value, "__name__", value))[:24],
)
def test_names_the_bad_field(device, kind, build_record, field, value):
    response = put_unchecked(device, kind, build_record(**{field: value}))

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


def test_names_a_nested_field_by_its_path(device):
    response = device.put_record("entries", build_treatment([build_product_line(dose="0")]))

    assert response.json()["fields"] == {"treatment.productLines.0.dose": "greater_than"}


@pytest.mark.parametrize("entry", [build_entry(type="harvest"), build_treatment(type="note")])
def test_refuses_a_detail_that_does_not_match_the_type(device, entry):
    assert device.put_record("entries", entry).json()["fields"] == {"body": "detail_mismatch"}


def test_refuses_a_body_id_that_differs_from_the_path(device):
    response = device.request("PUT", f"/plots/{uuid4()}", json=build_plot())

    assert response.json()["fields"] == {"id": "id_mismatch"}


@pytest.mark.parametrize(
    "text", ["", "{", "[]", "null", "[" * 100_000, "9" * 5000, b"\xff\xfe{"], ids=len
)
def test_refuses_a_body_that_is_not_a_json_object(device, text):
    response = put_text(device, f"/plots/{uuid4()}", text)

    assert response.json()["code"] in {"validation_failed", "bad_request"}


def test_refuses_a_body_above_one_mebibyte(device):
    response = device.put_record("entries", build_entry(notes="x" * 1024 * 1024))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_refuses_nul_in_a_url(device):
    assert device.get("/register?q=a%00b").status_code == 422


def test_an_unknown_path_has_the_common_error_shape(client):
    assert client.get("/unknown").json() == {"code": "not_found", "message": "Not Found"}


def list_paths(value, path=()):
    children = value.items() if isinstance(value, dict) else enumerate(value)
    for key, child in children:
        yield (*path, key)
        if isinstance(child, dict | list):
            yield from list_paths(child, (*path, key))


SAMPLES = [
    ("entries", build_treatment(temperatureC="1", reminderAt=None, deletedAt=None)),
    ("plots", build_plot(parentId=None, parcelIds=["1"])),
    ("products", build_product(labelValues=[{"crop": "jabłoń", "phiDays": 7}])),
    ("purchases", build_purchase()),
    ("contractors", build_contractor()),
]
MUTATION_TARGETS = [(kind, record, path) for kind, record in SAMPLES for path in list_paths(record)]
JSON_VALUES = strategies.recursive(
    strategies.none()
    | strategies.booleans()
    | strategies.integers()
    | strategies.floats()
    | strategies.text(strategies.characters())
    | strategies.decimals().map(str)
    | strategies.uuids().map(str)
    | strategies.datetimes().map(lambda value: f"{value.isoformat()}-11:00"),
    lambda values: strategies.lists(values) | strategies.dictionaries(strategies.text(), values),
    max_leaves=3,
)


@hypothesis_settings(
    max_examples=300,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(target=strategies.sampled_from(MUTATION_TARGETS), value=JSON_VALUES)
def test_no_value_in_any_field_causes_a_server_error(subscribed_device, target, value):
    kind, sample, (*parent_keys, last_key) = target
    record = parent = json.loads(json.dumps(sample))
    for key in parent_keys:
        parent = parent[key]
    parent[last_key] = value

    response = put_text(subscribed_device, f"/{kind}/{sample['id']}", json.dumps(record))

    assert response.status_code in {200, 422}
