from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from kroplik.core.schemas import Schema
from kroplik.dependencies import SessionDep

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: SessionDep) -> Health:
    """Answer 503 when the database is unreachable."""
    await session.execute(select(1))
    return Health(status="ok")
