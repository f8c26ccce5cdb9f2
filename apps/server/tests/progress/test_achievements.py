from dev.operations import build_completion, build_deletion, build_goal
from tests.support.account import NOW


async def test_achievement_stays_unlocked_after_unchecking(account):
    completion = build_completion(await account.create_task(), NOW)
    await account.push(completion)

    await account.push(build_deletion(completion, NOW))

    assert await account.pull_achievement_codes() == ["first_task"]


async def test_achievement_is_not_unlocked_a_second_time(account):
    completion = build_completion(await account.create_task(), NOW)
    await account.push(completion)
    await account.push(build_deletion(completion, NOW))
    cursor = (await account.pull())["cursor"]

    await account.push(completion)

    assert (await account.pull(cursor))["changes"]["userAchievements"] == []


async def test_one_push_unlocks_every_achievement_that_it_reaches(account):
    await account.push_streak(7)

    assert await account.pull_achievement_codes() == ["first_task", "streak_3", "streak_7"]


async def test_first_goal_unlocks_its_achievement(account):
    await account.push(build_goal(NOW))

    assert await account.pull_achievement_codes() == ["first_goal"]


async def test_catalogue_reports_progress_on_a_locked_achievement(account):
    await account.push_streak(7)

    achievements = (await account.get("/achievements")).json()["achievements"]

    [entry] = [entry for entry in achievements if entry["code"] == "streak_30"]
    assert (entry["progress"], entry["target"], entry["unlockedAt"]) == (7, 30, None)
