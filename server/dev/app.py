"""The API with stand-in services and the /dev endpoints."""

from datetime import timedelta
from ipaddress import ip_address

from fastapi import APIRouter, FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware

from dev.fake_mailer import FakeMailer
from dev.fake_services import create_fake_services
from kroplik.accounts.entitlements import set_entitlement
from kroplik.accounts.schemas import Entitlement, EntitlementStatus
from kroplik.app import create_app
from kroplik.core.clock import get_current_time
from kroplik.core.errors import ApiError
from kroplik.core.schemas import Schema
from kroplik.dependencies import AccountIdDep, SessionDep
from kroplik.settings import Settings

# Expo and the browser tests choose their own ports, and a phone's browser uses the LAN address.
DEV_ORIGIN_PATTERN = (
    r"http://(localhost|\[::1\]|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2,3})(:\d+)?"
)
EXPIRY_OFFSETS = {"active": timedelta(days=365), "expired": timedelta(days=-1)}

router = APIRouter(prefix="/dev", include_in_schema=False)


class MailboxCode(Schema):
    code: str


class EntitlementChange(Schema):
    status: EntitlementStatus


@router.get("/mailbox")
async def get_mailbox_code(email: str, request: Request) -> MailboxCode:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise ApiError(403, "forbidden", "/dev/mailbox serves loopback clients only")
    code = request.app.state.services.mailer.find_code(email.strip().lower())
    if code is None:
        raise ApiError(404, "not_found", "No code was sent to this email")
    return MailboxCode(code=code)


@router.put("/entitlement")
async def put_entitlement(
    body: EntitlementChange, account_id: AccountIdDep, session: SessionDep
) -> Entitlement:
    offset = EXPIRY_OFFSETS.get(body.status)
    expires_at = get_current_time() + offset if offset else None
    return await set_entitlement(session, account_id, body.status, expires_at)


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(settings, create_fake_services(FakeMailer()))
    app.include_router(router)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_origin_regex=DEV_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
