import asyncio
from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy import event

from dev.operations import build_completion, build_deletion, build_edit, build_subtask
from tests.challenges.support import (
    create_challenge,
    fetch_challenge,
    fetch_progress,
    join_challenge,
    request_edit,
    request_end,
)
from tests.support.account import NOW

TOMORROW = date(2027, 1, 23)


async def complete_new_task(account, completed_at=NOW, **fields):
    completion = build_completion(await account.create_task(completed_at), completed_at, **fields)
    await account.push(completion)
    return completion


async def count_challenge_statements(engine, account, operation):
    """Push `operation`, and count the statements that read the `challenges` table."""
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", record_statement, named=True)
    await account.push(operation)
    event.remove(engine.sync_engine, "before_cursor_execute", record_statement)
    return sum("challenges." in statement for statement in statements)


async def test_repeated_unchecking_counts_one_completion(member, challenge):
    completion = await complete_new_task(member)

    for _ in range(5):
        await member.push(build_deletion(completion, NOW))
        await member.push(completion)

    assert await fetch_progress(member, challenge) == 1


async def test_unchecking_removes_progress(member, challenge):
    await member.push(build_deletion(await complete_new_task(member), NOW))

    assert await fetch_progress(member, challenge) == 0


async def test_each_challenge_counts_its_own_metric(owner, challenge):
    xp_challenge = await create_challenge(owner, metric="xp")
    task = await owner.create_task()

    await owner.push(build_subtask(task, NOW), build_completion(task, NOW))

    assert await fetch_progress(owner, challenge) == 1
    assert await fetch_progress(owner, xp_challenge) == 12


async def test_members_are_ranked_by_progress(owner, member, challenge):
    await complete_new_task(member)

    members = (await fetch_challenge(owner, challenge))["members"]

    ranks = [(row["rank"], row["displayName"], row["progress"]) for row in members]
    assert ranks == [(1, "Alice", 1), (2, "Bob", 0)]


@pytest.mark.parametrize("fields", [{"source": "import"}, {"status": "skipped"}])
async def test_completion_without_xp_does_not_count(account, challenge, fields):
    await complete_new_task(account, **fields)

    assert (await join_challenge(account, challenge))["ownMember"]["progress"] == 0


async def test_progress_counts_from_the_join_date(account, challenge):
    await complete_new_task(account, NOW - timedelta(days=1))
    await complete_new_task(account, NOW - timedelta(hours=1))

    assert (await join_challenge(account, challenge))["ownMember"]["progress"] == 1


async def test_join_date_is_in_the_member_timezone(account, challenge):
    await complete_new_task(account)
    await account.update_profile(timezone="Pacific/Auckland")

    assert (await join_challenge(account, challenge))["ownMember"]["progress"] == 0


async def test_repeated_join_keeps_the_join_date(member, challenge, clock):
    await complete_new_task(member)

    clock.set_now(NOW + timedelta(days=1))

    assert (await join_challenge(member, challenge))["ownMember"]["progress"] == 1


async def test_completion_before_the_start_date_does_not_count(owner):
    challenge = await create_challenge(owner, startDate="2027-01-23")

    await complete_new_task(owner)

    assert await fetch_progress(owner, challenge) == 0


async def test_completion_after_the_end_date_does_not_count(owner):
    challenge = await create_challenge(owner, endDate="2027-01-22")

    await complete_new_task(owner, due_date=TOMORROW)

    assert await fetch_progress(owner, challenge) == 0


async def test_start_date_counts_for_a_member_east_of_the_owner(account, owner):
    challenge = await create_challenge(owner, startDate="2027-01-23")
    await account.update_profile(timezone="Pacific/Auckland")
    await join_challenge(account, challenge)

    await complete_new_task(account, due_date=TOMORROW)

    assert await fetch_progress(account, challenge) == 1


async def test_edit_recalculates_every_member(account, owner):
    challenge = await create_challenge(owner, startDate="2027-01-25")
    await join_challenge(account, challenge)
    await complete_new_task(account)

    await request_edit(owner, challenge, startDate="2027-01-22", metric="xp")

    assert await fetch_progress(account, challenge) == 10


async def test_push_concurrent_with_an_edit_is_counted(account, owner):
    for completion_count in range(1, 6):
        challenge = await create_challenge(owner, startDate="2027-01-25")
        await join_challenge(account, challenge)
        completion = build_completion(await account.create_task(), NOW)

        await asyncio.gather(
            account.push(completion), request_edit(owner, challenge, startDate="2027-01-22")
        )

        assert await fetch_progress(account, challenge) == completion_count


async def test_progress_is_frozen_after_the_end_date(member, challenge, clock):
    completion = await complete_new_task(member)
    clock.set_now(datetime(2027, 2, 1, tzinfo=UTC))

    await member.push(build_deletion(completion, NOW))

    assert await fetch_progress(member, challenge) == 1


async def test_progress_is_frozen_after_an_early_end(owner, member, challenge):
    await complete_new_task(member)
    await request_end(owner, challenge)

    await complete_new_task(member)

    assert await fetch_progress(member, challenge) == 1


async def test_push_that_changes_no_xp_runs_no_statement(engine, member):
    note_edit = build_edit(await complete_new_task(member), NOW, note="Felt good")

    assert await count_challenge_statements(engine, member, note_edit) == 0


async def test_push_without_a_running_challenge_runs_one_statement(engine, owner, challenge):
    await request_end(owner, challenge)
    completion = build_completion(await owner.create_task(), NOW)

    assert await count_challenge_statements(engine, owner, completion) == 1
