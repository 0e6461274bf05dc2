"""Label links, and the cache of label PDFs."""

import logging

from sqlalchemy import delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert

from kroplik.core.database import Database
from kroplik.core.errors import ApiError
from kroplik.register.errors import DownloadError
from kroplik.register.label_source import LabelSource
from kroplik.register.models import RegisterLabelRow, RegisterProductRow
from kroplik.register.service import get_product_row
from kroplik.register.store import lock_register

logger = logging.getLogger(__name__)


async def load_label(database: Database, source: LabelSource | None, register_id: str) -> bytes:
    """Return the product's label from the cache, or download and cache it."""
    async with database.begin_transaction() as session:
        url = (await get_product_row(session, register_id)).label_source_url
        if url is None:
            raise ApiError(404, "label_not_found", f"No label is known for product {register_id}")
        if cached_label := await session.get(RegisterLabelRow, url):
            return cached_label.content

    # No transaction is open here, so a slow download does not hold a pooled connection.
    if source is None:
        raise ApiError(503, "label_unavailable", "MINISTRY_URL is not set")
    try:
        content = await source.fetch_label(url)
    except DownloadError as error:
        logger.warning("A label download failed: %s", error)
        raise ApiError(503, "label_unavailable", "The label could not be downloaded") from error

    async with database.begin_transaction() as session:
        await session.execute(
            insert(RegisterLabelRow)
            .values(source_url=url, content=content)
            .on_conflict_do_nothing()
        )
    return content


async def update_label_links(database: Database, source: LabelSource) -> int:
    """Link each current product to its newest label, and return the number of links found.

    A product for which `source` lists no label keeps its earlier link.
    """
    async with database.begin_transaction() as session:
        rows = await session.execute(
            select(RegisterProductRow.register_id, RegisterProductRow.name).where(
                ~RegisterProductRow.is_withdrawn
            )
        )
        product_names = {row.register_id: row.name for row in rows}
    urls = await source.find_label_urls(product_names)
    if not urls:
        return 0

    async with database.begin_transaction() as session:
        await lock_register(session)
        await session.execute(
            update(RegisterProductRow),
            [{"register_id": key, "label_source_url": url} for key, url in urls.items()],
        )
        is_linked = exists().where(
            RegisterProductRow.label_source_url == RegisterLabelRow.source_url
        )
        await session.execute(delete(RegisterLabelRow).where(~is_linked))
    return len(urls)
