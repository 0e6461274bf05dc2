from fastapi import APIRouter

from kroplik.dependencies import SessionDep, TokenClaimsDep
from kroplik.push.schemas import PushToken
from kroplik.push.service import save_push_token

router = APIRouter(tags=["push"])


@router.post("/push-token", status_code=204)
async def register_push_token(body: PushToken, claims: TokenClaimsDep, session: SessionDep) -> None:
    """Store the device's push token until it signs out."""
    await save_push_token(session, claims, body)
