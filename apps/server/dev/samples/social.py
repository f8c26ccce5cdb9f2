"""Friends, and challenges of every status and scope, for the sample accounts."""

from datetime import datetime, timedelta
from random import Random
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.operations import build_completion, build_routine, build_task
from dev.samples.writer import create_onboarded_account, push_sample_operations
from emberday.challenges.membership import accept_invite
from emberday.challenges.ownership import create_owned_challenge
from emberday.challenges.schemas import ChallengeMetric, CreateChallengeRequest
from emberday.friends.service import create_friendship
from emberday.models.accounts import Profile
from emberday.models.habits import Task
from emberday.sync.user_rows import edit_user_rows

HISTORY_DAY_COUNT = 21
WALK_TITLE = "Walk after lunch"

# The reminder time of each task, by routine name and kind.
FRIEND_ROUTINES: dict[tuple[str, str], dict[str, str | None]] = {
    ("Early start", "morning"): {"Meditate": "06:45", "Make breakfast": None, "Plan the day": None},
    ("Stay active", "daily"): {WALK_TITLE: "13:15", "Practise guitar": "18:00"},
    ("Lights out", "night"): {"Tidy the kitchen": None, "Read": "21:45", "Phone off": "22:15"},
}


class SampleFriend(NamedTuple):
    name: str
    completion_rate: float
    streak_day_count: int
    shares_schedule: bool = True


class SampleChallenge(NamedTuple):
    title: str
    goal_text: str
    metric: ChallengeMetric
    target: int
    # Relative to today.
    day_offsets: range
    friend_names: list[str]
    selected_task_title: str | None = None


SAMPLE_FRIENDS = [
    SampleFriend("tomás", 0.9, 12),
    SampleFriend("jun", 0.65, 4),
    SampleFriend("priya", 0.6, 1),
    SampleFriend("oskar", 0.4, 0, shares_schedule=False),
    SampleFriend("lea", 0.25, 0),
]
SAMPLE_CHALLENGES = [
    SampleChallenge(
        "The 200 club",
        "Finish 200 tasks each",
        "completions",
        200,
        range(-21, 10),
        ["tomás", "jun", "lea"],
    ),
    SampleChallenge(
        "Lunch walks",
        "Get outside at midday, ten times in two weeks",
        "completions",
        10,
        range(-2, 12),
        ["priya"],
        selected_task_title=WALK_TITLE,
    ),
    SampleChallenge("Fresh start", "Earn 1,000 XP in two weeks", "xp", 1_000, range(3, 17), []),
    SampleChallenge(
        "XP sprint", "Earn 500 XP in a week", "xp", 500, range(-16, -9), ["jun", "lea"]
    ),
]


async def add_social_samples(
    session: AsyncSession, free_user_id: UUID, pro_user_id: UUID, now: datetime
) -> None:
    """Add the social data of the sample accounts."""
    friend_ids = {
        sample.name: await _create_friend(session, sample, now) for sample in SAMPLE_FRIENDS
    }
    await _add_friends(session, free_user_id, [pro_user_id, *friend_ids.values()], now)
    await _add_friends(session, pro_user_id, list(friend_ids.values()), now)
    for sample in SAMPLE_CHALLENGES:
        member_ids = [free_user_id, *(friend_ids[name] for name in sample.friend_names)]
        await _create_challenge(session, sample, pro_user_id, member_ids, now)


async def _create_friend(session: AsyncSession, sample: SampleFriend, now: datetime) -> UUID:
    user_id = await create_onboarded_account(session, sample.name, now)
    if not sample.shares_schedule:
        async with edit_user_rows(session, user_id, now) as rows:
            rows.update_profile(share_schedule=False)

    random = Random(sample.name)
    created_at = now - timedelta(days=HISTORY_DAY_COUNT - 1)
    operations = []
    for (name, kind), reminder_times in FRIEND_ROUTINES.items():
        routine = build_routine(created_at, name=name, kind=kind)
        tasks = [
            build_task(routine, created_at, title=title, reminderTime=time, sortOrder=index)
            for index, (title, time) in enumerate(reminder_times.items())
        ]
        completions = [
            build_completion(task, now - timedelta(days=age))
            for task in tasks
            for age in range(HISTORY_DAY_COUNT)
            if age < sample.streak_day_count or random.random() < sample.completion_rate
        ]
        operations += [routine, *tasks, *completions]
    await push_sample_operations(session, user_id, operations, now)
    return user_id


async def _add_friends(
    session: AsyncSession, user_id: UUID, friend_ids: list[UUID], now: datetime
) -> None:
    select_code = select(Profile.friend_code).filter_by(user_id=user_id)
    friend_code = (await session.scalars(select_code)).one()
    added_at = now - timedelta(days=HISTORY_DAY_COUNT)
    for friend_id in friend_ids:
        await create_friendship(session, friend_id, friend_code, added_at)


async def _create_challenge(
    session: AsyncSession,
    sample: SampleChallenge,
    owner_id: UUID,
    member_ids: list[UUID],
    now: datetime,
) -> None:
    async def fetch_task_ids(user_id: UUID) -> list[UUID]:
        statement = select(Task.id).filter_by(user_id=user_id, title=sample.selected_task_title)
        return list(await session.scalars(statement))

    start_time = now + timedelta(days=sample.day_offsets[0])
    request = CreateChallengeRequest(
        title=sample.title,
        goal_text=sample.goal_text,
        metric=sample.metric,
        target=sample.target,
        start_date=start_time.date(),
        end_date=now.date() + timedelta(days=sample.day_offsets[-1]),
        scope="selected" if sample.selected_task_title else "all",
        task_ids=await fetch_task_ids(owner_id),
    )
    # Progress counts from the join date, so everyone joins by the start.
    joined_at = min(now, start_time)
    challenge = await create_owned_challenge(session, owner_id, request, joined_at)
    for user_id in member_ids:
        task_ids = await fetch_task_ids(user_id)
        await accept_invite(session, user_id, challenge.invite_code, task_ids, joined_at)
