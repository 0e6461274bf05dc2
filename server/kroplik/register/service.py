"""Reads the current edition and single products."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kroplik.core.errors import ApiError
from kroplik.register.ministry_site import LABELS_PAGE_PATH
from kroplik.register.models import RegisterEditionRow, RegisterProductRow, RegisterUseRow
from kroplik.register.schemas import (
    RegisterProduct,
    RegisterProductBase,
    RegisterUse,
)
from kroplik.register.starter import read_starter_edition
from kroplik.register.store import find_edition, lock_register, save_edition

# Opened by the user's browser, never by this server.
_PUBLIC_LABELS_PAGE_URL = f"https://www.gov.pl{LABELS_PAGE_PATH}"


async def ensure_edition(session: AsyncSession) -> RegisterEditionRow:
    """Return the current edition, after loading the starter register into an empty database."""
    if edition := await find_edition(session):
        return edition
    await lock_register(session)
    # Another process may have filled the register while this one waited for the lock.
    if await find_edition(session) is None:
        await save_edition(session, read_starter_edition())
    return await ensure_edition(session)


async def get_product_row(session: AsyncSession, register_id: str) -> RegisterProductRow:
    await ensure_edition(session)
    row = await session.get(RegisterProductRow, register_id)
    if row is None:
        raise ApiError(404, "product_not_found", f"The register has no product {register_id}")
    return row


async def get_product(session: AsyncSession, register_id: str) -> RegisterProduct:
    row = await get_product_row(session, register_id)
    use_rows = await session.scalars(
        select(RegisterUseRow)
        .where(RegisterUseRow.register_id == register_id)
        .order_by(RegisterUseRow.position)
    )
    return RegisterProduct(
        **dict(RegisterProductBase.model_validate(row)),
        label_pdf_url=f"/register/{register_id}/label" if row.label_source_url else None,
        labels_page_url=_PUBLIC_LABELS_PAGE_URL,
        edition_date=row.edition_date,
        source=row.source,
        uses=[_build_use(use_row, crop) for use_row in use_rows for crop in use_row.crops],
    )


def _build_use(row: RegisterUseRow, crop: str) -> RegisterUse:
    return RegisterUse(
        crop=crop,
        threat=row.threat,
        dose=row.dose,
        max_doses=row.max_doses,
        timing=row.timing,
        bbch_range=row.bbch_range,
        max_applications=row.max_applications,
        phi_days=row.phi_days,
    )
