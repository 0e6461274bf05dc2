"""Downloads the register's files and labels from the ministry's website."""

import asyncio
import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from datetime import date
from pathlib import Path
from urllib.parse import urljoin, urlsplit

import httpx
from bs4 import BeautifulSoup
from pydantic import HttpUrl

from kroplik.register.errors import DownloadError
from kroplik.register.ministry_files import PRODUCTS_FILE_PATTERN, USES_FILE_PATTERN
from kroplik.register.text import build_key, clean_text
from kroplik.settings import EnvironmentSettings, read_settings

# "rodkow" is the ministry's spelling.
PRODUCTS_PAGE_PATH = "/web/rolnictwo/rejestr-rodkow-ochrony-roslin"
USES_PAGE_PATH = "/web/rolnictwo/wyszukiwarka-srodkow-ochrony-roslin"
LABELS_PAGE_PATH = "/web/rolnictwo/etykiety-srodkow-ochrony-roslin"

_MAX_REDIRECT_COUNT = 5
_LABEL_INDEX_PATH = re.compile(r".*/[a-z](?:-[a-z]+)+\d*/?")
_LABEL_TITLE = re.compile(
    r"(?:Pobierz plik )?(?P<name>.+?)[\s_-]*(?:zast\.? ?(?:nie)?prof\w*\.?)?\s*[-–]\s*"
    r"ET\s*(?P<day>\d\d)[-.](?P<month>\d\d)[-.](?P<year>\d{4})"
)


class MinistrySettings(EnvironmentSettings):
    ministry_url: HttpUrl | None = None


@dataclass(frozen=True)
class _Link:
    url: str
    title: str


@dataclass(frozen=True)
class MinistrySite:
    """Requests only URLs that have the scheme, host and port of `base_url`."""

    base_url: str
    max_download_bytes: int = 25 * 1024 * 1024
    timeout_seconds: float = 30

    async def download_workbooks(self, output_directory: Path) -> None:
        products_link, edition_date = await self._find_products_link()
        uses_link = await self._find_uses_link()
        for link, file_name in (
            (products_link, f"rejestr_sor_{edition_date}.xlsx"),
            (uses_link, "Rejestr_zastosowanie.xlsx"),
        ):
            (output_directory / file_name).write_bytes(await self._download(link.url))

    async def find_label_urls(self, product_names: Mapping[str, str]) -> dict[str, str]:
        labels: list[tuple[date, str, str]] = []
        for index_url in await self._find_label_index_urls():
            labels.extend(_parse_labels(await self._list_links(index_url)))
        if not labels:
            raise DownloadError(f"No page under {LABELS_PAGE_PATH} links to a label.")
        # Sorted by date, so that the newest label of a name replaces the older ones.
        urls = {name_key: url for _, name_key, url in sorted(labels)}
        return {
            register_id: urls[build_key(name)]
            for register_id, name in product_names.items()
            if build_key(name) in urls
        }

    async def fetch_label(self, url: str) -> bytes:
        content = await self._download(url)
        if b"%PDF-" not in content[:1024]:
            raise DownloadError(f"{url} is not a PDF.")
        return content

    async def _find_products_link(self) -> tuple[_Link, str]:
        """Return the link to the newest products workbook, and its date as YYYYMMDD."""
        dated_links = [
            (link, match["date"])
            for link in await self._list_links(PRODUCTS_PAGE_PATH)
            for match in PRODUCTS_FILE_PATTERN.finditer(build_key(link.title))
            if match["date"] and "xlsx" in build_key(link.title)
        ]
        if not dated_links:
            raise DownloadError(f"{PRODUCTS_PAGE_PATH} has no link to rejestr_sor_YYYYMMDD.xlsx.")
        return max(dated_links, key=lambda dated_link: dated_link[1])

    async def _find_uses_link(self) -> _Link:
        for link in await self._list_links(USES_PAGE_PATH):
            title_key = build_key(link.title)
            if USES_FILE_PATTERN.search(title_key) and "xlsx" in title_key:
                return link
        raise DownloadError(f"{USES_PAGE_PATH} has no link to Rejestr_zastosowanie.xlsx.")

    async def _find_label_index_urls(self) -> list[str]:
        links = await self._list_links(LABELS_PAGE_PATH)
        return sorted(
            {link.url for link in links if _LABEL_INDEX_PATH.fullmatch(urlsplit(link.url).path)}
        )

    async def _list_links(self, page_path_or_url: str) -> list[_Link]:
        """Return the links of a page that stay on the site."""
        page_url = urljoin(self.base_url, page_path_or_url)
        page = BeautifulSoup(await self._download(page_url), "html.parser")
        links = []
        for anchor in page.select("a[href]"):
            title = clean_text(f"{anchor.get('aria-label', '')} {anchor.get_text(' ')}")
            if url := self._resolve_url(page_url, str(anchor["href"])):
                links.append(_Link(url, title.replace("\n", " ")))
        return links

    def _resolve_url(self, page_url: str, reference: str) -> str | None:
        """Return `reference` as an absolute URL, or None when it is invalid or leaves the site."""
        try:
            url = httpx.URL(page_url).join(reference)
        except (httpx.InvalidURL, ValueError):
            return None
        base_url = httpx.URL(self.base_url)
        return str(url) if (url.scheme, url.netloc) == (base_url.scheme, base_url.netloc) else None

    async def _download(self, url: str) -> bytes:
        try:
            # httpx limits each read; this limits the whole download, redirects included.
            async with (
                asyncio.timeout(self.timeout_seconds),
                httpx.AsyncClient(timeout=None) as client,
            ):
                return await self._follow_redirects(client, url)
        except TimeoutError as error:
            raise DownloadError(f"{url} took longer than {self.timeout_seconds} s.") from error
        except (httpx.HTTPError, httpx.InvalidURL) as error:
            raise DownloadError(f"{url} could not be downloaded: {error!r}") from error

    async def _follow_redirects(self, client: httpx.AsyncClient, url: str) -> bytes:
        current_url, location = self.base_url, url
        for _ in range(_MAX_REDIRECT_COUNT + 1):
            next_url = self._resolve_url(current_url, location)
            if next_url is None:
                raise DownloadError(f"{location} is outside {self.base_url}.")
            current_url = next_url
            async with client.stream("GET", current_url) as response:
                if not response.has_redirect_location:
                    return await self._read_body(response)
                location = response.headers["location"]
        raise DownloadError(f"{url} redirects more than {_MAX_REDIRECT_COUNT} times.")

    async def _read_body(self, response: httpx.Response) -> bytes:
        if not response.is_success:
            raise DownloadError(f"{response.url} answered with status {response.status_code}.")
        body = bytearray()
        async for chunk in response.aiter_bytes():
            body += chunk
            if len(body) > self.max_download_bytes:
                raise DownloadError(f"{response.url} exceeds {self.max_download_bytes} bytes.")
        return bytes(body)


def create_ministry_site() -> MinistrySite | None:
    """Return the site at MINISTRY_URL, or None when that variable is unset."""
    ministry_url = read_settings(MinistrySettings).ministry_url
    return MinistrySite(str(ministry_url)) if ministry_url else None


def _parse_labels(links: list[_Link]) -> Iterator[tuple[date, str, str]]:
    """Yield the date, the product name's key and the URL of each link that is a label."""
    for link in links:
        if match := _LABEL_TITLE.match(link.title):
            try:
                label_date = date(int(match["year"]), int(match["month"]), int(match["day"]))
            except ValueError:
                continue
            yield label_date, build_key(match["name"]), link.url
