from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """Runs at the system clock's rate from any start time."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_now(self, now: datetime | None) -> None:
        """Move the clock to `now`, or back to the system time if it is None."""
        self._offset = now - datetime.now(UTC) if now else timedelta()
