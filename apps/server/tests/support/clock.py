from datetime import UTC, timedelta

# Longer than the `created_at` offsets within one coach exchange, so exchanges never interleave.
STEP = timedelta(milliseconds=20)


class SteppingClock:
    """Advances by `STEP` after each reading, so no result depends on the machine's speed."""

    def __init__(self, now):
        self.set_now(now)

    def get_now(self):
        now = self._now
        self._now += STEP
        return now

    def set_now(self, now):
        self._now = now.astimezone(UTC)
