"""A friend's schedule: titles and times, and nothing about what was completed."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.errors import ErrorCode, ForbiddenError, NotFoundError
from emberday.friends.queries import is_profile_visible, select_friendships
from emberday.friends.schemas import FriendRoutine, FriendSchedule, FriendTask
from emberday.models.accounts import Profile
from emberday.models.habits import Routine, Task
from emberday.sync.tables import ROUTINES, TASKS

_KIND_ORDER = ["morning", "daily", "night", "weekly"]


async def fetch_friend_schedule(
    session: AsyncSession, user_id: UUID, friend_id: UUID
) -> FriendSchedule:
    await _check_schedule_shared(session, user_id, friend_id)
    routines = await ROUTINES.fetch_rows(session, friend_id, Routine.deleted_at.is_(None))
    routines.sort(key=lambda routine: (_KIND_ORDER.index(routine.kind), routine.sort_order))
    tasks = await TASKS.fetch_rows(session, friend_id, Task.deleted_at.is_(None))
    tasks_by_routine_id = defaultdict(list)
    for task in sorted(tasks, key=lambda task: task.sort_order):
        tasks_by_routine_id[task.routine_id].append(
            FriendTask(title=task.title, reminder_time=task.reminder_time)
        )
    return FriendSchedule(
        routines=[
            FriendRoutine(
                name=routine.name,
                kind=routine.kind,
                weekdays=routine.weekdays,
                tasks=tasks_by_routine_id[routine.id],
            )
            for routine in routines
            if routine.id in tasks_by_routine_id
        ]
    )


async def _check_schedule_shared(session: AsyncSession, user_id: UUID, friend_id: UUID) -> None:
    friendships = select_friendships(user_id)
    is_shared = await session.scalar(
        select(Profile.share_schedule)
        .join(friendships, friendships.c.friend_id == Profile.user_id)
        .where(Profile.user_id == friend_id, is_profile_visible(user_id))
    )
    if is_shared is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"User {friend_id} is not a friend.")
    if not is_shared:
        raise ForbiddenError(
            ErrorCode.SCHEDULE_NOT_SHARED, f"User {friend_id} has shareSchedule turned off."
        )
