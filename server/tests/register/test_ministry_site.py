import asyncio

import pytest

from kroplik.register.errors import DownloadError
from kroplik.register.ministry_site import MinistrySite
from tests.register.ministry_server import (
    LABEL_CONTENT,
    LABEL_INDEX_PATH,
    LABEL_PATH,
    Reply,
    build_page,
    build_redirect,
    run_ministry_server,
)


@pytest.fixture
def other_server():
    with run_ministry_server() as server:
        server.replies[LABEL_PATH] = Reply(LABEL_CONTENT)
        yield server


def fetch_label(ministry, url=None, **limits):
    site = MinistrySite(ministry.url, **limits)
    return asyncio.run(site.fetch_label(url or ministry.url + LABEL_PATH))


def find_label_urls(ministry, titles_by_url):
    ministry.replies[LABEL_INDEX_PATH] = build_page(titles_by_url)
    return asyncio.run(MinistrySite(ministry.url).find_label_urls({"alfa": "Alfa 250 EC"}))


def test_follows_a_redirect_within_the_site(ministry):
    ministry.replies["/moved"] = build_redirect(LABEL_PATH)

    assert fetch_label(ministry, f"{ministry.url}/moved") == LABEL_CONTENT


def test_does_not_request_a_url_of_another_site(ministry, other_server):
    with pytest.raises(DownloadError, match="is outside"):
        fetch_label(ministry, other_server.url + LABEL_PATH)

    assert other_server.requested_paths == []


def test_does_not_follow_a_redirect_to_another_site(ministry, other_server):
    ministry.replies[LABEL_PATH] = build_redirect(other_server.url + LABEL_PATH)

    with pytest.raises(DownloadError, match="is outside"):
        fetch_label(ministry)

    assert other_server.requested_paths == []


@pytest.mark.parametrize(
    ("reply", "message"),
    [
        (build_redirect(LABEL_PATH), "redirects more than 5 times"),
        (Reply(status=500), "status 500"),
        (Reply(b"<html>Przerwa techniczna</html>"), "is not a PDF"),
        (Reply(LABEL_CONTENT, headers={"Content-Length": "90"}), "could not be downloaded"),
        (Reply(LABEL_CONTENT * 10), "exceeds 100 bytes"),
    ],
)
def test_refuses_a_bad_response(ministry, reply, message):
    ministry.replies[LABEL_PATH] = reply

    with pytest.raises(DownloadError, match=message):
        fetch_label(ministry, max_download_bytes=100)


def test_times_out_when_the_body_keeps_arriving_slowly(ministry):
    ministry.replies[LABEL_PATH] = Reply(LABEL_CONTENT, seconds_per_byte=0.1)

    with pytest.raises(DownloadError, match=r"took longer than 0\.3 s"):
        fetch_label(ministry, timeout_seconds=0.3)


def test_takes_the_newest_label_of_a_product(ministry):
    titles_by_url = {
        "/newest": "ALFA 250EC zast.prof - ET 01-02-2026",
        "/older": "Alfa 250 EC - ET 28-12-2025",
    }

    assert find_label_urls(ministry, titles_by_url) == {"alfa": f"{ministry.url}/newest"}


def test_ignores_other_documents_products_and_sites(ministry, other_server):
    titles_by_url = {
        "/permit": "Alfa 250 EC - zezwolenie 01-02-2026",
        "/similar": "Alfa 250 EC Plus - ET 01-02-2026",
        "/invalid-date": "Alfa 250 EC - ET 31-02-2026",
        other_server.url + LABEL_PATH: "Alfa 250 EC - ET 01-02-2026",
    }

    assert find_label_urls(ministry, titles_by_url) == {}
