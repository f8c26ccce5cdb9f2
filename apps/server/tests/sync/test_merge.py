from datetime import datetime, timedelta

from dev.operations import build_completion, build_edit, build_routine
from tests.support.account import NOW
from tests.sync.support import CREATED_AT, EARLIER, LATER


async def test_earlier_write_to_a_field_is_stale(account, task):
    await account.push(build_edit(task, LATER, title="Later"))

    [result] = await account.push(build_edit(task, EARLIER, title="Earlier"))

    assert (result["status"], result["row"]["title"]) == ("stale", "Later")


async def test_tie_goes_to_the_operation(account, task):
    [result] = await account.push(build_edit(task, CREATED_AT, title="Tied"))

    assert (result["status"], result["row"]["title"]) == ("applied", "Tied")


async def test_earlier_write_to_another_field_applies(account, task):
    await account.push(build_edit(task, LATER, title="Later"))

    [result] = await account.push(build_edit(task, EARLIER, sortOrder=4))

    assert (result["row"]["title"], result["row"]["sortOrder"]) == ("Later", 4)


async def test_create_only_operation_leaves_an_existing_row(account, task):
    [result] = await account.push(build_edit(task, LATER, title="Copy") | {"changedFields": []})

    assert (result["status"], result["row"]["title"]) == ("stale", "Stretch")


async def test_earlier_note_applies_to_a_completion_created_without_one(account, task):
    await account.push(build_completion(task, LATER))

    [result] = await account.push(build_completion(task, EARLIER, note="Felt good"))

    assert result["row"]["note"] == "Felt good"


async def test_write_from_a_clock_in_the_future_loses_to_a_later_write(account, task, clock):
    await account.push(build_edit(task, NOW + timedelta(days=365), title="Future"))
    clock.set_now(NOW + timedelta(hours=1))

    [result] = await account.push(build_edit(task, clock.get_now(), title="An hour later"))

    assert result["row"]["title"] == "An hour later"


async def test_future_completed_at_is_clamped_to_now(account, task, clock):
    [result] = await account.push(build_completion(task, NOW + timedelta(hours=5)))

    assert NOW <= datetime.fromisoformat(result["row"]["completedAt"]) <= clock.get_now()


async def test_routine_that_is_not_weekly_has_every_weekday(account):
    [result] = await account.push(build_routine(NOW, kind="daily", weekdays=[1]))

    assert result["row"]["weekdays"] == [1, 2, 3, 4, 5, 6, 7]


async def test_computed_fields_leave_the_profile_updated_at(account, task):
    expected = (await account.pull_profile())["updatedAt"]

    await account.push(build_completion(task, NOW))

    assert (await account.pull_profile())["updatedAt"] == expected


async def test_earlier_edit_applies_to_a_row_from_a_create_only_operation(account):
    routine = build_routine(LATER)
    await account.push(routine | {"changedFields": []})

    [result] = await account.push(build_edit(routine, EARLIER, name="Renamed"))

    assert result["row"]["name"] == "Renamed"
