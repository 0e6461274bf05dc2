"""Writes an edition to the database."""

import json
from typing import Any, cast
from uuid import uuid4

from psycopg import AsyncConnection
from sqlalchemy import delete, func, inspect, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kroplik.core.database import Base
from kroplik.register.edition import Edition, EditionProduct, EditionUse
from kroplik.register.models import RegisterEditionRow, RegisterProductRow, RegisterUseRow

_IMPORT_LOCK_NAME = "register_import"
_COPY_USES_STATEMENT = """
    COPY register_uses (
        register_id, position, crops, threat, dose, max_doses, timing, bbch_range,
        max_applications, phi_days
    ) FROM STDIN
"""


async def lock_register(session: AsyncSession) -> None:
    """Wait for any other import; the lock ends with the transaction and does not block readers."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(_IMPORT_LOCK_NAME))))


async def find_edition(session: AsyncSession) -> RegisterEditionRow | None:
    return await session.scalar(select(RegisterEditionRow))


async def save_edition(session: AsyncSession, edition: Edition) -> int:
    """Make `edition` the current one, and return the number of products that it withdraws.

    The caller holds `lock_register`. A withdrawn product keeps its last known uses.
    """
    product_rows = [_build_product_row(product, edition) for product in edition.products]
    register_ids = [row["register_id"] for row in product_rows]
    withdrawn_ids = await session.scalars(
        update(RegisterProductRow)
        .where(
            RegisterProductRow.register_id.not_in(register_ids), ~RegisterProductRow.is_withdrawn
        )
        .values(is_withdrawn=True)
        .returning(RegisterProductRow.register_id)
    )
    withdrawn_count = len(withdrawn_ids.all())
    await _upsert_rows(session, RegisterProductRow, product_rows)
    await session.execute(
        delete(RegisterUseRow).where(RegisterUseRow.register_id.in_(register_ids))
    )
    await _copy_uses(session, edition)
    edition_row = {
        "id": 1,
        "edition_date": edition.date,
        "source": edition.source,
        "product_count": len(edition.products),
        "import_id": uuid4(),
    }
    await _upsert_rows(session, RegisterEditionRow, [edition_row])
    return withdrawn_count


async def _upsert_rows(
    session: AsyncSession, model: type[Base], rows: list[dict[str, Any]]
) -> None:
    statement = insert(model)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=inspect(model).primary_key,
            set_={column_name: statement.excluded[column_name] for column_name in rows[0]},
        ).execution_options(render_nulls=True),
        rows,
    )


async def _copy_uses(session: AsyncSession, edition: Edition) -> None:
    # COPY is several times faster than INSERT for the 18,000 rows, and only the driver offers it.
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(AsyncConnection, pooled_connection.driver_connection)
    async with connection.cursor() as cursor, cursor.copy(_COPY_USES_STATEMENT) as copy:
        for product in edition.products:
            register_id = product.register_id
            for position, use in enumerate(product.uses):
                await copy.write_row((register_id, position, *_list_use_values(use)))


def _build_product_row(product: EditionProduct, edition: Edition) -> dict[str, Any]:
    return {
        "register_id": product.register_id,
        "name": product.name,
        "permit_no": product.permit_no,
        "permit_expiry": product.permit_expiry,
        "sale_by_date": product.sale_by_date,
        "use_by_date": product.use_by_date,
        "product_type": product.product_type,
        "active_substances": [substance.model_dump() for substance in product.active_substances],
        "is_withdrawn": False,
        "edition_date": edition.date,
        "source": edition.source,
    }


def _list_use_values(use: EditionUse) -> tuple[object, ...]:
    return (
        use.crops,
        use.threat,
        use.dose,
        json.dumps([limit.model_dump() for limit in use.max_doses]),
        use.timing,
        use.bbch_range,
        use.max_applications,
        use.phi_days,
    )
