from fastapi import APIRouter, Response
from sqlalchemy.ext.asyncio import AsyncSession

from kroplik.dependencies import AccountIdDep, DatabaseDep, SettingsDep
from kroplik.sync.cursor import parse_cursor
from kroplik.sync.pull import build_page
from kroplik.sync.schemas import SyncPage

router = APIRouter(tags=["sync"])


@router.get("/sync", response_model=SyncPage)
async def pull_changes(
    account_id: AccountIdDep, database: DatabaseDep, settings: SettingsDep, since: str | None = None
) -> Response:
    """Return the records changed after `since`, deleted ones included, oldest change first."""
    cursor = parse_cursor(since) if since else None
    async with AsyncSession(database.snapshot_engine) as session, session.begin():
        page = await build_page(session, account_id, cursor, settings.sync_page_size)
    return Response(page, media_type="application/json", headers={"Cache-Control": "no-store"})
