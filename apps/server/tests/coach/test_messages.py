import asyncio
from datetime import datetime, timedelta
from uuid import uuid4

import pytest
from httpx import AsyncClient

from dev.coach import CANNED_REPLY
from dev.operations import build_completion, build_goal
from emberday.coach.reply import DROPPED_ACTION_NOTICE
from emberday.coach.schemas import CompleteTaskAction
from tests.coach.chat import fetch_remaining_count, post_message, send_message
from tests.coach.http_server import serve_app
from tests.support.account import NOW
from tests.support.services import replace_services


class StubEngine:
    """Records its context, yields text, waits for `may_finish`, and yields `actions`."""

    def __init__(self):
        self.actions = []
        self.has_started = asyncio.Event()
        self.may_finish = asyncio.Event()
        self.may_finish.set()

    async def stream_reply(self, context, text):
        self.context = context
        yield "Hello"
        self.has_started.set()
        await self.may_finish.wait()
        for action in self.actions:
            yield action


@pytest.fixture
def stub_engine(app):
    engine = StubEngine()
    replace_services(app, coach_engine=engine)
    return engine


async def test_concatenated_deltas_equal_the_stored_reply(account):
    *deltas, done = await send_message(account, "What can you do?")

    assert ({delta.name for delta in deltas}, done.name) == ({"delta"}, "done")
    assert "".join(delta.data["text"] for delta in deltas) == done.data["messages"][1]["text"]


async def test_user_message_is_stored_under_the_request_id(account):
    message_id = str(uuid4())

    await send_message(account, "Hello", message_id)

    row = (await account.pull_rows("chatMessages"))[0]
    assert (row["id"], row["role"], row["text"]) == (message_id, "user", "Hello")


async def test_each_action_has_its_own_message_in_creation_order(account):
    walk, journal = [await account.create_task(title=title) for title in ("Walk", "Journal")]

    await send_message(account, "just did my walk and the journal")

    rows = await account.pull_rows("chatMessages")
    rows_by_timestamp = {datetime.fromisoformat(row["createdAt"]): row for row in rows}
    actions = [rows_by_timestamp[timestamp]["action"] for timestamp in sorted(rows_by_timestamp)]
    task_ids = [action and action["taskId"] for action in actions]
    assert task_ids == [None, walk["rowId"], journal["rowId"]]


async def test_proposal_is_not_applied(account):
    events = await send_message(account, "add a task to drink water every morning")

    assert events[-1].data["messages"][1]["actionState"] == "proposed"
    assert await account.pull_rows("tasks") == []


async def test_repeated_id_returns_the_stored_reply(account):
    message_id = str(uuid4())
    first_events = await send_message(account, "add yoga", message_id)

    assert await send_message(account, "add yoga", message_id) == first_events[-1:]


async def test_concurrent_repeats_store_one_exchange(account):
    message_id = str(uuid4())

    streams = await asyncio.gather(
        *(send_message(account, "add yoga", message_id) for _ in range(8))
    )

    assert all(events[-1] == streams[0][-1] for events in streams)
    assert len(await account.pull_rows("chatMessages")) == 2


async def test_same_id_in_another_account_is_a_new_message(account, other_account):
    message_id = str(uuid4())
    await send_message(account, "A private message", message_id)

    events = await send_message(other_account, "Hello", message_id)

    assert events[-1].data["messages"][0]["text"] == "Hello"


async def test_id_of_a_coach_message_is_refused(account):
    reply = (await send_message(account))[-1].data["messages"][1]

    assert (await post_message(account, message_id=reply["id"])).status_code == 422


@pytest.mark.parametrize("text", [" ", "a" * 2_001, "a\x00"], ids=["blank", "long", "nul"])
async def test_invalid_text_is_refused(account, text):
    assert (await post_message(account, text)).status_code == 422


async def test_message_requires_a_token(client):
    response = await client.post("/coach/messages", json={"id": str(uuid4()), "text": "Hello"})

    assert response.status_code == 401


@pytest.mark.parametrize("mode", ["fail", "hang"])
class TestUnavailableEngine:
    @pytest.fixture(autouse=True)
    async def events(self, app, client, account, mode):
        replace_services(app, coach_deadline_seconds=0.01)
        await client.put("/dev/coach", json={"mode": mode})
        return await send_message(account)

    async def test_stream_ends_with_a_failure(self, events):
        assert events == [("failure", {"code": "coach_unavailable"})]

    async def test_message_is_refunded(self, account):
        assert await fetch_remaining_count(account) == 5

    async def test_nothing_is_stored(self, account):
        assert await account.pull_rows("chatMessages") == []


async def test_disconnect_refunds_the_message(app, account, stub_engine):
    stub_engine.may_finish.clear()
    headers = {"Authorization": f"Bearer {account.token}"}

    async with (
        serve_app(app) as url,
        AsyncClient(base_url=url, headers=headers) as client,
        client.stream("POST", "/coach/messages", json={"id": str(uuid4()), "text": "Hello"}),
    ):
        await stub_engine.has_started.wait()
        count_while_streaming = await fetch_remaining_count(account)

    assert (count_while_streaming, await fetch_remaining_count(account)) == (4, 5)


async def test_no_connection_is_held_while_the_engine_answers(engine, account, stub_engine):
    stub_engine.may_finish.clear()
    request = asyncio.create_task(send_message(account))
    await stub_engine.has_started.wait()

    # A push waits for the profile lock, so it returns after the message's first transaction.
    await account.create_task()
    connection_count = engine.pool.checkedout()
    stub_engine.may_finish.set()
    await request

    assert connection_count == 0


async def test_action_on_another_users_task_is_dropped(account, other_account, stub_engine):
    task = await other_account.create_task()
    stub_engine.actions = [CompleteTaskAction(task_id=task["rowId"], date=NOW.date())]

    reply = (await send_message(account))[-1].data["messages"][1]

    assert (reply["action"], reply["text"]) == (None, f"Hello\n\n{DROPPED_ACTION_NOTICE}")


async def test_context_has_only_the_users_active_goals(account, other_account, stub_engine):
    await other_account.push(build_goal(NOW, title="Private"))
    await account.push(build_goal(NOW, title="Active"), build_goal(NOW, archived=True))

    await send_message(account)

    assert [goal.title for goal in stub_engine.context.goals] == ["Active"]


async def test_context_has_recent_turns_in_order(account, stub_engine):
    await send_message(account, "First")

    await send_message(account, "Second")

    assert stub_engine.context.recent_turns == [("user", "First"), ("coach", "Hello")]


async def test_context_has_the_usual_time_in_the_profiles_zone(account, stub_engine):
    await account.update_profile(timezone="America/New_York")
    task = await account.create_task(NOW - timedelta(days=3))
    await account.push(*(build_completion(task, NOW - timedelta(days=age)) for age in (1, 2, 3)))

    await send_message(account)

    assert list(stub_engine.context.usual_times.values()) == ["07:00"]


async def test_context_knows_a_long_streak_without_loading_old_completions(account, stub_engine):
    await account.push_streak(400)

    await send_message(account)

    [streak] = stub_engine.context.streaks.values()
    assert (streak.current, len(stub_engine.context.history.statuses)) == (400, 19)


async def test_canned_mode_returns_the_canned_reply(client, account):
    await client.put("/dev/coach", json={"mode": "canned"})

    reply = (await send_message(account))[-1].data["messages"][1]

    assert (reply["text"], reply["action"]["title"]) == (CANNED_REPLY, "Drink water")


@pytest.mark.parametrize(("modes", "expected"), [(["limit"], 429), (["limit", "default"], 200)])
async def test_limit_mode_refuses_messages_while_it_is_set(client, account, modes, expected):
    for mode in modes:
        await client.put("/dev/coach", json={"mode": mode})

    assert (await post_message(account)).status_code == expected
