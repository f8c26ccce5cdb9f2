from datetime import datetime

from emberday.friends.schemas import PublicProfile
from emberday.schemas import ApiModel


class LeaderboardEntry(PublicProfile):
    rank: int


class Leaderboard(ApiModel):
    """Equal XP shares a rank. `ownEntry` is present even when the caller is not in `entries`."""

    entries: list[LeaderboardEntry]
    own_entry: LeaderboardEntry
    resets_at: datetime
