from pydantic import Field

from kroplik.accounts.schemas import Entitlement, Profile
from kroplik.core.schemas import Schema
from kroplik.records.schemas import Contractor, Entry, MyProduct, Plot, Purchase


class SyncPageHeader(Schema):
    profile: Profile | None
    entitlement: Entitlement
    next_since: str = Field(description="The `since` of the next request. Opaque to the app.")
    has_more: bool
    remaining_count: int = Field(description="The number of records on the following pages.")
    is_full_resync: bool = Field(
        description="This page starts a full listing that replaces the device's confirmed records."
    )
    is_server_restored: bool = Field(
        description="The database was restored to a state older than `since`. The device must "
        "send again each record that the full listing lacks or holds in an older version."
    )


class SyncPage(SyncPageHeader):
    entries: list[Entry]
    plots: list[Plot]
    products: list[MyProduct]
    purchases: list[Purchase]
    contractors: list[Contractor]
