"""Creates the accounts of the test logins."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from dev.farms.builder import Farm, build_identity
from dev.farms.demo import build_demo_farm, build_hobby_garden
from kroplik.accounts.changes import CHANGE_TIME_STEP
from kroplik.accounts.entitlements import set_entitlement
from kroplik.accounts.models import AccountRow, ChangeTimeRow, EntitlementRow
from kroplik.accounts.schemas import AreaUnit, Profile, UserType
from kroplik.accounts.service import create_account, find_account, save_profile
from kroplik.core.clock import get_current_time
from kroplik.core.database import Database
from kroplik.records import store
from kroplik.records.schemas import Record

SUBSCRIPTION_LENGTH = timedelta(days=365)


@dataclass(frozen=True)
class Login:
    email: str
    description: str
    build_farm: Callable[[], Farm]
    user_type: UserType = "pro"
    area_unit: AreaUnit = "ha"
    farm_name: str | None = None
    is_subscribed: bool = True


TEST_LOGINS = [
    Login(
        "pro@example.com",
        "a subscribed professional with the demo farm",
        build_demo_farm,
        farm_name="Sady Nowaków",
    ),
    Login(
        "hobby@example.com",
        "a subscribed hobby gardener",
        build_hobby_garden,
        user_type="hobby",
        area_unit="a",
    ),
    Login("trial@example.com", "a fresh trial", Farm, is_subscribed=False),
]


async def insert_farm(session: AsyncSession, account: AccountRow, farm: Farm) -> None:
    """Insert in bulk: 20,000 entries through save_record would take minutes."""
    batches: list[tuple[store.RecordStore[Any], Sequence[Record]]] = [
        (store.PLOTS, farm.plots),
        (store.CONTRACTORS, farm.contractors),
        (store.PRODUCTS, list(farm.products.values())),
        (store.PURCHASES, farm.purchases),
        (store.ENTRIES, farm.entries),
    ]
    for record_store, records in batches:
        if not records:
            continue
        times = [account.changed_at + CHANGE_TIME_STEP * (n + 1) for n in range(len(records))]
        await record_store.insert_records(session, account.id, zip(records, times, strict=True))
        change_rows = [{"account_id": account.id, "changed_at": time} for time in times]
        await store.insert_rows(session, {ChangeTimeRow: change_rows})
        account.changed_at = times[-1]
    entitlement = await session.get_one(EntitlementRow, account.id)
    entitlement.entries_used = len(farm.entries)
    await session.flush()


async def seed_login(database: Database, login: Login) -> None:
    """Create the account of `login`. An existing account is left as it is."""
    async with database.begin_transaction() as session:
        if await find_account(session, login.email):
            return
        account = await create_account(session, login.email)
        await insert_farm(session, account, login.build_farm())
        profile = Profile(
            user_type=login.user_type,
            area_unit=login.area_unit,
            farm_name=login.farm_name,
            **build_identity(),
        )
        await save_profile(session, account.id, profile)
        if login.is_subscribed:
            expires_at = get_current_time() + SUBSCRIPTION_LENGTH
            await set_entitlement(session, account.id, "active", expires_at)
