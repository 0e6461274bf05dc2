from fastapi import APIRouter

from kroplik.accounts.schemas import Profile
from kroplik.accounts.service import erase_account, save_profile
from kroplik.dependencies import AccountIdDep, SessionDep

router = APIRouter(tags=["accounts"])


@router.put("/profile")
async def put_profile(profile: Profile, account_id: AccountIdDep, session: SessionDep) -> Profile:
    """Store the profile and return the version that won."""
    return await save_profile(session, account_id, profile)


@router.delete("/account", status_code=204)
async def delete_account(account_id: AccountIdDep, session: SessionDep) -> None:
    """Delete the account with all its records, history, tokens and entitlement."""
    await erase_account(session, account_id)
