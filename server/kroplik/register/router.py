from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated, cast

from fastapi import APIRouter, Depends, FastAPI, Path, Query, Request, Response

from kroplik.dependencies import DatabaseDep, ServicesDep, SessionDep, authenticate_request
from kroplik.register.labels import load_label
from kroplik.register.schemas import (
    RegisterEdition,
    RegisterProduct,
    RegisterSearchQuery,
    RegisterSearchResult,
)
from kroplik.register.search_cache import SearchIndexCache
from kroplik.register.service import ensure_edition, get_product


@asynccontextmanager
async def create_search_index_cache(app: FastAPI) -> AsyncIterator[None]:
    app.state.search_index_cache = SearchIndexCache()
    yield


async def get_search_index_cache(request: Request) -> SearchIndexCache:
    return cast(SearchIndexCache, request.app.state.search_index_cache)


router = APIRouter(
    tags=["register"],
    dependencies=[Depends(authenticate_request)],
    lifespan=create_search_index_cache,
)

SearchIndexCacheDep = Annotated[SearchIndexCache, Depends(get_search_index_cache)]
RegisterId = Annotated[str, Path(alias="id")]

_PDF_CONTENT = {"application/pdf": {"schema": {"type": "string", "format": "binary"}}}


@router.get("/register")
async def search_register(
    query: Annotated[RegisterSearchQuery, Query()], session: SessionDep, cache: SearchIndexCacheDep
) -> RegisterSearchResult:
    """Search the register. `crop` and `threat` must match the same use."""
    edition = await ensure_edition(session)
    index = await cache.get_index(session, edition.import_id)
    items, total_count = index.search_products(query)
    return RegisterSearchResult(
        items=items,
        total_count=total_count,
        edition=RegisterEdition(
            date=edition.edition_date, source=edition.source, product_count=edition.product_count
        ),
    )


@router.get("/register/{id}")
async def get_register_product(register_id: RegisterId, session: SessionDep) -> RegisterProduct:
    return await get_product(session, register_id)


@router.get(
    "/register/{id}/label", response_class=Response, responses={200: {"content": _PDF_CONTENT}}
)
async def get_register_label(
    register_id: RegisterId, database: DatabaseDep, services: ServicesDep
) -> Response:
    """Return the label PDF. Error codes: `label_not_found`, `label_unavailable`."""
    content = await load_label(database, services.label_source, register_id)
    return Response(
        content, media_type="application/pdf", headers={"Cache-Control": "private, max-age=3600"}
    )
