from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kroplik.accounts.changes import begin_change
from kroplik.accounts.models import AccountRow, ChangeTimeRow, EntitlementRow, ProfileRow
from kroplik.accounts.schemas import Profile
from kroplik.auth.models import SignInCodeRow
from kroplik.billing.retention import delete_account_subscriptions
from kroplik.core.clock import get_current_time
from kroplik.sync.conflicts import resolve_conflict


async def find_account(session: AsyncSession, email: str) -> AccountRow | None:
    return await session.scalar(select(AccountRow).where(AccountRow.email == email))


async def create_account(session: AsyncSession, email: str) -> AccountRow:
    now = get_current_time()
    account = AccountRow(id=uuid4(), email=email, created_at=now, changed_at=now)
    session.add(account)
    await session.flush()
    session.add(ChangeTimeRow(account_id=account.id, changed_at=now))
    session.add(EntitlementRow(account_id=account.id, status="trial", entries_used=0))
    await session.flush()
    return account


async def erase_account(session: AsyncSession, account_id: UUID) -> None:
    """Delete every row of the account. Foreign keys cascade to the tables not named here."""
    # Billing locks a subscription before its account; the same order prevents a deadlock.
    await delete_account_subscriptions(session, account_id)
    await begin_change(session, account_id)
    email = await session.scalar(
        delete(AccountRow).where(AccountRow.id == account_id).returning(AccountRow.email)
    )
    await session.execute(delete(SignInCodeRow).where(SignInCodeRow.email == email))


async def get_profile(session: AsyncSession, account_id: UUID) -> Profile | None:
    row = await session.get(ProfileRow, account_id)
    return Profile.model_validate(row) if row else None


async def save_profile(session: AsyncSession, account_id: UUID, profile: Profile) -> Profile:
    await begin_change(session, account_id)
    winner = resolve_conflict(await get_profile(session, account_id), profile).winner
    await session.merge(ProfileRow(account_id=account_id, **winner.model_dump(by_alias=False)))
    return winner
