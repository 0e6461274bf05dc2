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
    mark_deleted,
)

PLOT, CONTRACTOR, PRODUCT = build_plot(), build_contractor(), build_product()
RECORDS = {
    "plots": PLOT,
    "contractors": CONTRACTOR,
    "products": PRODUCT,
    "purchases": build_purchase(),
    "entries": build_treatment(),
}
TREATED_PLOT = {"plotId": PLOT["id"], "areaHa": "1", "name": "Sad", "crop": "jabłoń"}


@pytest.fixture
def owner(sign_in):
    owner = sign_in("owner@example.com")
    for kind, record in RECORDS.items():
        owner.save_record(kind, record)
    return owner


def test_a_pull_holds_no_record_of_another_account(owner, device):
    page = device.pull_page()

    assert [page[kind] for kind in RECORDS] == [[]] * 5


@pytest.mark.parametrize("kind", RECORDS)
def test_a_write_with_a_foreign_id_leaves_the_foreign_record_unchanged(owner, device, kind):
    expected_page = owner.pull_page()

    device.save_record(kind, RECORDS[kind])
    device.save_record(kind, mark_deleted(RECORDS[kind]))

    assert owner.pull_page() == expected_page


def test_an_older_write_with_a_foreign_id_does_not_return_the_foreign_record(owner, device):
    own_entry = build_entry(id=RECORDS["entries"]["id"], updatedAt="2020-01-01T00:00:00Z")

    device.save_record("entries", own_entry)

    assert device.pull_page()["entries"][0]["treatment"] is None


def test_the_history_of_a_foreign_entry_is_not_found(owner, device):
    entry = owner.save_record("entries", edit_record(RECORDS["entries"], notes="Druga wersja"))

    assert device.get(f"/entries/{entry['id']}/versions").status_code == 404


@pytest.mark.parametrize(
    ("kind", "record", "field"),
    [
        ("entries", build_entry(plotIds=[PLOT["id"]]), "plotIds"),
        ("entries", build_entry(contractorId=CONTRACTOR["id"]), "contractorId"),
        (
            "entries",
            build_treatment([build_product_line(productRef=PRODUCT["id"])]),
            "treatment.productLines",
        ),
        (
            "entries",
            build_treatment(treatment={"kind": "protection", "treatedPlots": [TREATED_PLOT]}),
            "treatment.treatedPlots",
        ),
        ("plots", build_plot(parentId=PLOT["id"]), "parentId"),
        ("purchases", build_purchase(productRef=PRODUCT["id"]), "productRef"),
    ],
)
def test_only_the_owner_can_refer_to_a_record(owner, device, kind, record, field):
    refusal = device.put_record(kind, record)

    assert (refusal.status_code, refusal.json()["fields"]) == (422, {field: "unknown_reference"})
    assert owner.put_record(kind, record).status_code == 200
