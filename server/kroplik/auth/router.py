from fastapi import APIRouter, Request

from kroplik.auth.codes import CODE_LIFETIME, send_code
from kroplik.auth.schemas import CodeReceipt, CodeRequest, SignInResult, VerifyRequest
from kroplik.auth.service import sign_in
from kroplik.auth.tokens import revoke_token
from kroplik.dependencies import DatabaseDep, ServicesDep, SessionDep, SettingsDep, TokenClaimsDep

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code")
async def request_sign_in_code(
    body: CodeRequest,
    request: Request,
    database: DatabaseDep,
    settings: SettingsDep,
    services: ServicesDep,
) -> CodeReceipt:
    """Email a six-digit code. The response is the same whether or not the account exists."""
    client_address = request.client.host if request.client else "unknown"
    await send_code(database, settings, services.mailer, body, client_address)
    return CodeReceipt(expires_in_seconds=int(CODE_LIFETIME.total_seconds()))


@router.post("/verify")
async def verify_sign_in_code(
    body: VerifyRequest, database: DatabaseDep, settings: SettingsDep
) -> SignInResult:
    """Exchange a code for a bearer token."""
    return await sign_in(database, settings, body.email, body.code)


@router.post("/sign-out", status_code=204)
async def sign_out(claims: TokenClaimsDep, session: SessionDep) -> None:
    """Revoke the request's token and remove its push token."""
    await revoke_token(session, claims)
