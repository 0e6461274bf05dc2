"""Six-digit sign-in codes and their rate limits."""

import hmac
import math
import secrets
from datetime import timedelta
from ipaddress import IPv6Address, ip_address, ip_network
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from kroplik.auth.code_email import build_code_email
from kroplik.auth.models import SignInCodeRow
from kroplik.auth.schemas import CodeRequest
from kroplik.core.clock import get_current_time
from kroplik.core.database import Database
from kroplik.core.errors import ApiError
from kroplik.mail.mailer import Mailer, MailError
from kroplik.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)


def hash_value(settings: Settings, value: str) -> str:
    """Return a keyed hash: a plain hash of six digits or an IP address is easily reversed."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, value.encode(), "sha256").hexdigest()


def hash_code(settings: Settings, code_id: UUID, code: str) -> str:
    return hash_value(settings, f"code:{code_id}:{code}")


def get_client_key(client_address: str) -> str:
    """Return the unit of the per-client limit. One IPv6 subscriber owns a whole /64."""
    try:
        address = ip_address(client_address)
    except ValueError:
        return client_address
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, 64), strict=False))
    return client_address


async def acquire_lock(session: AsyncSession, key: str) -> None:
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


async def check_rate_limit(
    session: AsyncSession, column: InstrumentedAttribute[str], value: str, limit: int
) -> None:
    # The lock keeps concurrent requests from all passing the same count.
    await acquire_lock(session, value)
    window_start = get_current_time() - RATE_LIMIT_WINDOW
    oldest_counted_time = await session.scalar(
        select(SignInCodeRow.created_at)
        .where(column == value, SignInCodeRow.created_at > window_start)
        .order_by(SignInCodeRow.created_at.desc())
        .offset(limit - 1)
        .limit(1)
    )
    if oldest_counted_time is not None:
        delay_seconds = math.ceil((oldest_counted_time - window_start).total_seconds())
        raise ApiError(
            429,
            "rate_limited",
            f"Too many codes were requested; retry in {delay_seconds} seconds",
            headers={"Retry-After": str(delay_seconds)},
        )


async def send_code(
    database: Database, settings: Settings, mailer: Mailer, request: CodeRequest, client: str
) -> None:
    code_id = uuid4()
    code = f"{secrets.randbelow(1_000_000):06d}"
    client_hash = hash_value(settings, f"client:{get_client_key(client)}")

    # Commit before sending, so that a slow SMTP server holds no database connection.
    async with database.begin_transaction() as session:
        await check_rate_limit(
            session, SignInCodeRow.email, request.email, settings.codes_per_email_per_hour
        )
        await check_rate_limit(
            session, SignInCodeRow.client_hash, client_hash, settings.codes_per_client_per_hour
        )
        session.add(
            SignInCodeRow(
                id=code_id,
                email=request.email,
                client_hash=client_hash,
                code_hash=hash_code(settings, code_id, code),
                created_at=get_current_time(),
            )
        )

    try:
        await mailer.send_email(build_code_email(request.email, code, request.language or "pl"))
    except MailError as error:
        # An unsent code does not count against the limits, unless it was already guessed at.
        async with database.begin_transaction() as session:
            await session.execute(
                delete(SignInCodeRow).where(
                    SignInCodeRow.id == code_id, SignInCodeRow.attempt_count == 0
                )
            )
        raise ApiError(503, "mail_unavailable", "The code could not be sent") from error


async def redeem_code(session: AsyncSession, settings: Settings, email: str, code: str) -> bool:
    """Count an attempt on the newest code of `email`, and mark it used if `code` matches."""
    await acquire_lock(session, email)
    row = await session.scalar(
        select(SignInCodeRow)
        .where(SignInCodeRow.email == email)
        .order_by(SignInCodeRow.created_at.desc())
        .limit(1)
    )
    if (
        row is None
        or row.is_used
        or row.attempt_count >= MAX_ATTEMPT_COUNT
        or row.created_at + CODE_LIFETIME <= get_current_time()
    ):
        return False
    row.attempt_count += 1
    row.is_used = hmac.compare_digest(row.code_hash, hash_code(settings, row.id, code))
    return row.is_used
