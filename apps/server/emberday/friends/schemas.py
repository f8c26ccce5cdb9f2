from datetime import datetime
from uuid import UUID

from emberday.accounts.codes import EnteredCode
from emberday.habits.schemas import RoutineKind, Weekdays
from emberday.schemas import ApiModel, TimeOfDay


class NamedUser(ApiModel):
    user_id: UUID
    display_name: str


class PublicProfile(NamedUser):
    level: int
    weekly_xp: int


class Friend(PublicProfile):
    """`currentStreak` is the highest among the friend's routines."""

    current_streak: int
    shares_schedule: bool
    added_at: datetime


class FriendList(ApiModel):
    friends: list[Friend]


class AddFriendRequest(ApiModel):
    friend_code: EnteredCode


class FriendTask(ApiModel):
    title: str
    reminder_time: TimeOfDay | None


class FriendRoutine(ApiModel):
    name: str
    kind: RoutineKind
    weekdays: Weekdays
    tasks: list[FriendTask]


class FriendSchedule(ApiModel):
    routines: list[FriendRoutine]


class BlockedUserList(ApiModel):
    blocked_users: list[NamedUser]
