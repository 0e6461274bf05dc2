"""A PUT takes the whole record and returns the version that won. A delete sets deletedAt."""

from uuid import UUID

from fastapi import APIRouter

from kroplik.core.errors import ApiError
from kroplik.dependencies import AccountIdDep, SessionDep
from kroplik.records.schemas import Contractor, Entry, EntryVersionList, MyProduct, Plot, Purchase
from kroplik.records.service import save_record
from kroplik.records.store import CONTRACTORS, ENTRIES, PLOTS, PRODUCTS, PURCHASES, RecordT
from kroplik.records.versions import list_versions

router = APIRouter(tags=["records"])


def check_path_id(path_id: UUID, record: RecordT) -> RecordT:
    if record.id != path_id:
        raise ApiError(
            422,
            "validation_failed",
            f"The body's id {record.id} differs from the path's id {path_id}",
            fields={"id": "id_mismatch"},
        )
    return record


@router.put("/entries/{id}")
async def put_entry(id: UUID, entry: Entry, account_id: AccountIdDep, session: SessionDep) -> Entry:
    return await save_record(session, account_id, ENTRIES, check_path_id(id, entry))


@router.put("/plots/{id}")
async def put_plot(id: UUID, plot: Plot, account_id: AccountIdDep, session: SessionDep) -> Plot:
    return await save_record(session, account_id, PLOTS, check_path_id(id, plot))


@router.put("/products/{id}")
async def put_product(
    id: UUID, product: MyProduct, account_id: AccountIdDep, session: SessionDep
) -> MyProduct:
    return await save_record(session, account_id, PRODUCTS, check_path_id(id, product))


@router.put("/purchases/{id}")
async def put_purchase(
    id: UUID, purchase: Purchase, account_id: AccountIdDep, session: SessionDep
) -> Purchase:
    return await save_record(session, account_id, PURCHASES, check_path_id(id, purchase))


@router.put("/contractors/{id}")
async def put_contractor(
    id: UUID, contractor: Contractor, account_id: AccountIdDep, session: SessionDep
) -> Contractor:
    return await save_record(session, account_id, CONTRACTORS, check_path_id(id, contractor))


@router.get("/entries/{id}/versions")
async def list_entry_versions(
    id: UUID, account_id: AccountIdDep, session: SessionDep
) -> EntryVersionList:
    """List the versions other than the current one, the last recorded first."""
    versions = await list_versions(session, account_id, id)
    if not versions and await ENTRIES.find_record(session, account_id, id) is None:
        raise ApiError(404, "not_found", f"Entry {id} does not exist")
    return EntryVersionList(items=versions)
