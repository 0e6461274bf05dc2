from dataclasses import replace

import pytest

from kroplik.register.ministry_site import MinistrySite
from tests.register.ministry_server import (
    LABEL_CONTENT,
    LABEL_INDEX_PATH,
    LABEL_PATH,
    Reply,
    build_page,
)


@pytest.fixture
def services(services, ministry):
    return replace(services, label_source=MinistrySite(ministry.url))


@pytest.fixture
def label_path(run_command, ministry, get_product):
    run_command("update", MINISTRY_URL=ministry.url)
    return get_product("alfa")["labelPdfUrl"]


def test_serves_the_label_as_a_pdf(device, label_path):
    response = device.get(label_path)

    assert (response.headers["content-type"], response.content) == (
        "application/pdf",
        LABEL_CONTENT,
    )


def test_downloads_a_label_once(device, label_path, ministry):
    device.get(label_path)

    assert device.get(label_path).content == LABEL_CONTENT
    assert ministry.requested_paths.count(LABEL_PATH) == 1


def test_answers_503_when_the_download_fails(device, label_path, ministry):
    ministry.replies[LABEL_PATH] = Reply(status=500)

    response = device.get(label_path)

    assert (response.status_code, response.json()["code"]) == (503, "label_unavailable")


def test_does_not_cache_a_failure(device, label_path, ministry):
    ministry.replies[LABEL_PATH] = Reply(b"<html></html>")
    device.get(label_path)
    ministry.replies[LABEL_PATH] = Reply(LABEL_CONTENT)

    assert device.get(label_path).content == LABEL_CONTENT


def test_replaces_a_cached_label_with_a_newer_one(
    device, label_path, ministry, run_command, connection
):
    device.get(label_path)
    ministry.replies[LABEL_INDEX_PATH] = build_page({"/new": "Alfa 250 EC - ET 01-10-2026"})
    ministry.replies["/new"] = Reply(b"%PDF-1.4 new")

    run_command("update", MINISTRY_URL=ministry.url)

    assert device.get(label_path).content == b"%PDF-1.4 new"
    assert connection.execute("SELECT count(*) FROM register_labels").fetchone() == (1,)


def test_an_import_by_hand_keeps_label_links(label_path, import_rows, get_product):
    import_rows()

    assert get_product("alfa")["labelPdfUrl"].endswith("/label")


def test_answers_404_for_a_product_without_a_label(device, import_rows, get_product):
    import_rows()

    response = device.get(f"/register/{get_product('alfa')['registerId']}/label")

    assert (response.status_code, response.json()["code"]) == (404, "label_not_found")
