from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)


def truncate_to_milliseconds(instant: datetime) -> datetime:
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)
