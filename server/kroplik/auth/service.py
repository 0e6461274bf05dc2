from kroplik.accounts.entitlements import get_entitlement
from kroplik.accounts.service import create_account, find_account, get_profile
from kroplik.auth.codes import redeem_code
from kroplik.auth.schemas import SignInResult
from kroplik.auth.tokens import issue_token
from kroplik.core.database import Database
from kroplik.core.errors import ApiError
from kroplik.settings import Settings


async def sign_in(database: Database, settings: Settings, email: str, code: str) -> SignInResult:
    """Exchange `code` for a token. The first sign-in of `email` creates its account."""
    async with database.begin_transaction() as session:
        if await redeem_code(session, settings, email, code):
            account = await find_account(session, email) or await create_account(session, email)
            return SignInResult(
                token=issue_token(session, settings, account.id),
                user_id=account.id,
                email=account.email,
                profile=await get_profile(session, account.id),
                entitlement=await get_entitlement(session, account.id),
            )
    # Raised after the commit, so that the failed attempt stays counted.
    raise ApiError(400, "invalid_code", "The code is wrong, expired, used or out of attempts")
