from dataclasses import dataclass
from datetime import UTC, datetime

from kroplik.core.errors import ApiError
from kroplik.core.schemas import check_year

SEPARATOR = "~"


@dataclass(frozen=True)
class Cursor:
    # The device has every change up to this time.
    position: datetime
    # The device holds no record that was deleted up to this time. It is ahead of position during
    # a full listing, and None in a plain timestamp, which the server did not issue.
    checkpoint: datetime | None = None


def format_cursor(position: datetime, checkpoint: datetime) -> str:
    return SEPARATOR.join(f"{time:%Y-%m-%dT%H:%M:%S.%fZ}" for time in (position, checkpoint))


def parse_time(text: str) -> datetime:
    time = datetime.fromisoformat(text)
    check_year(time)
    return time.astimezone(UTC) if time.tzinfo else time.replace(tzinfo=UTC)


def parse_cursor(text: str) -> Cursor:
    position, _, checkpoint = text.partition(SEPARATOR)
    try:
        return Cursor(parse_time(position), parse_time(checkpoint) if checkpoint else None)
    except ValueError as error:
        raise ApiError(
            422, "invalid_cursor", "since must be a nextSince value or an ISO 8601 timestamp"
        ) from error
