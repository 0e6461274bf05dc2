"""Decides between the stored and the incoming version of a record: the last updated_at wins."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Generic, TypeVar, cast

from kroplik.accounts.schemas import Profile
from kroplik.core.clock import get_current_time, truncate_to_milliseconds
from kroplik.records.schemas import Record

MAX_CLOCK_SKEW = timedelta(minutes=1)
UPDATE_TIME_STEP = timedelta(milliseconds=1)

VersionT = TypeVar("VersionT", bound=Record | Profile)


@dataclass(frozen=True)
class Resolution(Generic[VersionT]):
    winner: VersionT
    # The other version, unless its content equals the winner's.
    loser: VersionT | None = None


def get_next_update_time(stored: Record | Profile | None) -> datetime:
    """Return the current time, moved forward if needed to be later than `stored`."""
    now = truncate_to_milliseconds(get_current_time())
    return max(now, stored.updated_at + UPDATE_TIME_STEP) if stored else now


def has_equal_content(first: Record | Profile, second: Record | Profile) -> bool:
    times = {"created_at", "updated_at"}
    return first.model_dump(exclude=times) == second.model_dump(exclude=times)


def copy_with_update_time(version: VersionT, updated_at: datetime) -> VersionT:
    return cast(VersionT, version.model_copy(update={"updated_at": updated_at}))


def resolve_conflict(stored: VersionT | None, incoming: VersionT) -> Resolution[VersionT]:
    # A stamp from a fast clock would otherwise beat every edit until that time.
    is_in_future = incoming.updated_at > get_current_time() + MAX_CLOCK_SKEW
    clamped = copy_with_update_time(incoming, get_next_update_time(stored))

    if stored is None:
        return Resolution(clamped if is_in_future else incoming)
    if has_equal_content(stored, incoming):
        is_newer = incoming.updated_at > stored.updated_at and not is_in_future
        return Resolution(incoming if is_newer else stored)
    if is_in_future:
        return Resolution(clamped, loser=stored)
    if incoming.updated_at < stored.updated_at:
        return Resolution(stored, loser=incoming)
    # On a tie the later arrival wins, with a stamp that makes it newer on every device.
    updated_at = max(incoming.updated_at, stored.updated_at + UPDATE_TIME_STEP)
    return Resolution(copy_with_update_time(incoming, updated_at), loser=stored)
