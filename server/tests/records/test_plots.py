import pytest

from tests.factories import (
    EDITED_LATER_AT,
    build_plot,
    build_treatment,
    edit_record,
    mark_deleted,
)


@pytest.fixture
def plot(device):
    return device.save_record("plots", build_plot(name="plot"))


@pytest.fixture
def quarter(device, plot):
    return device.save_record("plots", build_plot(name="quarter", parentId=plot["id"]))


def get_state(plot):
    if plot["deletedAt"]:
        return "deleted"
    return "archived" if plot["archived"] else "active"


def pull_states(device, since=None):
    return {plot["name"]: get_state(plot) for plot in device.pull_page(since)["plots"]}


def test_an_entry_brings_its_deleted_plot_back_as_archived(device, plot):
    device.save_record("plots", mark_deleted(plot))
    since = device.pull_page()["nextSince"]

    device.save_record("entries", build_treatment(plotIds=[plot["id"]]))

    assert pull_states(device, since) == {"plot": "archived"}


def test_an_entry_on_a_deleted_quarter_brings_back_its_plot_too(device, plot, quarter):
    device.save_record("plots", mark_deleted(plot))

    device.save_record("entries", build_treatment(plotIds=[quarter["id"]]))

    assert pull_states(device) == {"plot": "archived", "quarter": "archived"}


def test_a_deleted_entry_does_not_bring_its_plot_back(device, plot):
    device.save_record("plots", mark_deleted(plot))

    device.save_record("entries", mark_deleted(build_treatment(plotIds=[plot["id"]])))

    assert pull_states(device) == {"plot": "deleted"}


def test_deleting_a_plot_with_entries_returns_it_archived(device, plot):
    device.save_record("entries", build_treatment(plotIds=[plot["id"]]))

    assert get_state(device.save_record("plots", mark_deleted(plot))) == "archived"


def test_deleting_a_plot_whose_quarter_has_entries_archives_it(device, plot, quarter):
    device.save_record("entries", build_treatment(plotIds=[quarter["id"]]))

    device.save_record("plots", mark_deleted(plot))

    assert pull_states(device) == {"plot": "archived", "quarter": "active"}


def test_deletes_a_plot_after_its_only_entry(device, plot):
    entry = device.save_record("entries", build_treatment(plotIds=[plot["id"]]))
    device.save_record("entries", mark_deleted(entry))

    device.save_record("plots", mark_deleted(plot, EDITED_LATER_AT))

    assert pull_states(device) == {"plot": "deleted"}


def test_deleting_a_plot_deletes_its_quarters(device, plot, quarter):
    device.save_record("plots", mark_deleted(plot))

    assert pull_states(device) == {"plot": "deleted", "quarter": "deleted"}


def test_a_new_quarter_brings_its_deleted_plot_back(device, plot):
    device.save_record("plots", mark_deleted(plot))

    device.save_record("plots", build_plot(name="quarter", parentId=plot["id"]))

    assert pull_states(device) == {"plot": "archived", "quarter": "active"}


def test_refuses_a_plot_as_its_own_parent(device):
    plot = build_plot()

    response = device.put_record("plots", {**plot, "parentId": plot["id"]})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_parent")


def test_refuses_a_cycle_of_two_plots(device, plot, quarter):
    response = device.put_record("plots", edit_record(plot, parentId=quarter["id"]))

    assert response.json()["code"] == "invalid_parent"


def test_refuses_to_make_a_plot_with_quarters_a_quarter(device, plot, quarter):
    other_plot = device.save_record("plots", build_plot())

    response = device.put_record("plots", edit_record(plot, parentId=other_plot["id"]))

    assert response.json()["code"] == "invalid_parent"
