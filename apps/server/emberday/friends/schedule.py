"""A friend's schedule: titles and times, and nothing about what was completed."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.errors import ErrorCode, ForbiddenError, NotFoundError
from emberday.friends.queries import is_profile_visible, select_friendships
from emberday.friends.schemas import FriendRoutine, FriendSchedule, FriendTask
from emberday.habits.active import list_active_tasks, list_routines_with_tasks
from emberday.habits.schemas import RoutineRow, TaskRow
from emberday.models.accounts import Profile
from emberday.sync.tables import ROUTINES, TASKS


async def fetch_friend_schedule(
    session: AsyncSession, user_id: UUID, friend_id: UUID
) -> FriendSchedule:
    await _check_schedule_shared(session, user_id, friend_id)
    tasks = await TASKS.fetch_rows(session, friend_id)
    routines = list_routines_with_tasks(await ROUTINES.fetch_rows(session, friend_id), tasks)
    return FriendSchedule(routines=[_build_friend_routine(routine, tasks) for routine in routines])


def _build_friend_routine(routine: RoutineRow, tasks: list[TaskRow]) -> FriendRoutine:
    return FriendRoutine(
        name=routine.name,
        kind=routine.kind,
        weekdays=routine.weekdays,
        tasks=[
            FriendTask(title=task.title, reminder_time=task.reminder_time)
            for task in list_active_tasks(routine, tasks)
        ],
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
