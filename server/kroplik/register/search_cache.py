import asyncio
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kroplik.register.models import RegisterProductRow, RegisterUseRow
from kroplik.register.schemas import RegisterProductBase, RegisterProductSummary
from kroplik.register.search import SearchableUse, SearchIndex

_SUMMARY_COLUMNS = [getattr(RegisterProductRow, name) for name in RegisterProductBase.model_fields]


class SearchIndexCache:
    """Holds one process's search index, and rebuilds it after an import by any process."""

    def __init__(self) -> None:
        self._lock = asyncio.Lock()
        self._import_id: UUID | None = None
        self._index = SearchIndex([], [])

    async def get_index(self, session: AsyncSession, import_id: UUID) -> SearchIndex:
        async with self._lock:
            if self._import_id != import_id:
                self._index = await load_search_index(session)
                self._import_id = import_id
            return self._index


async def load_search_index(session: AsyncSession) -> SearchIndex:
    product_rows = await session.execute(select(*_SUMMARY_COLUMNS))
    use_rows = await session.execute(
        select(RegisterUseRow.register_id, RegisterUseRow.crops, RegisterUseRow.threat).order_by(
            RegisterUseRow.position
        )
    )
    products = [RegisterProductSummary(**row, matching_crops=[]) for row in product_rows.mappings()]
    # A thread keeps the event loop serving other requests during the build.
    return await asyncio.to_thread(SearchIndex, products, [SearchableUse(*row) for row in use_rows])
