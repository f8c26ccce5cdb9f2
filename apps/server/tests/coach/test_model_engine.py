import pytest

from emberday.coach.builtin.engine import BuiltInEngine
from emberday.coach.context import ChatTurn
from emberday.coach.engine import CoachEngineError
from emberday.coach.model.prompt import TONES
from emberday.coach.safety import SELF_HARM_REPLY
from emberday.coach.schemas import CompleteTaskAction
from emberday.coach.settings import CoachSettings, create_coach_engine
from tests.coach.chat import collect_reply, send_message
from tests.coach.contexts import TODAY, create_context, create_sample_context
from tests.coach.fake_model import DIALECTS, FakeModel, build_chunk, build_fragmented_calls
from tests.coach.http_server import serve_app
from tests.support.rows import get_named_id
from tests.support.services import replace_services

CONTEXT = create_sample_context()
STRETCH_ID, JOURNAL_ID = str(get_named_id("Stretch")), str(get_named_id("Journal"))
COMPLETE_CALLS = [("complete_task", {"task_id": task_id}) for task_id in (STRETCH_ID, JOURNAL_ID)]
COMPLETE_ACTIONS = [
    CompleteTaskAction(task_id=task_id, date=TODAY) for task_id in (STRETCH_ID, JOURNAL_ID)
]


@pytest.fixture(scope="module")
def model():
    return FakeModel()


@pytest.fixture(autouse=True)
def reset_model(model):
    model.reset_state()
    model.chunks = [build_chunk("stop", content="Hello")]


@pytest.fixture(scope="module")
async def model_engine(model):
    async with serve_app(model.app) as url:
        yield create_coach_engine(
            CoachSettings(coach_model_url=f"{url}/v1", coach_model_name="fake")
        )


def test_default_engine_is_the_built_in_one():
    assert isinstance(create_coach_engine(CoachSettings(coach_model_url=None)), BuiltInEngine)


def test_model_url_requires_a_model_name(monkeypatch):
    monkeypatch.setenv("COACH_MODEL_URL", "http://localhost/v1")

    with pytest.raises(SystemExit, match="COACH_MODEL_NAME"):
        CoachSettings.load_or_exit()


async def test_reasoning_and_chunks_without_choices_are_not_shown(model, model_engine):
    model.chunks = [
        {"choices": []},
        build_chunk(reasoning="Hidden"),
        build_chunk(reasoning_content="Hidden", content="Well "),
        build_chunk("stop", content="done."),
        {"usage": {"total_tokens": 9}},
    ]

    assert await collect_reply(model_engine, CONTEXT, "Hi") == ("Well done.", [])


@pytest.mark.parametrize("dialect", DIALECTS)
async def test_tool_calls_are_read_in_each_dialect(model, model_engine, dialect):
    model.chunks = DIALECTS[dialect](COMPLETE_CALLS)

    assert (await collect_reply(model_engine, CONTEXT, "Hi")).actions == COMPLETE_ACTIONS


async def test_reply_without_text_describes_its_action(model, model_engine):
    model.chunks = build_fragmented_calls(COMPLETE_CALLS[:1])

    assert (await collect_reply(model_engine, CONTEXT, "Hi")).text == "Mark **Stretch** as done?"


async def test_call_truncated_by_the_token_limit_is_dropped(model, model_engine):
    model.chunks = [*build_fragmented_calls(COMPLETE_CALLS)[:-2], build_chunk("length")]

    assert (await collect_reply(model_engine, CONTEXT, "Hi")).actions == COMPLETE_ACTIONS[:1]


async def test_new_tasks_share_their_new_routine(model, model_engine):
    model.chunks = build_fragmented_calls(
        [("create_task", {"title": title, "day_part": "morning"}) for title in ("Floss", "Run")]
    )

    first, second = (await collect_reply(model_engine, create_context(), "Hi")).actions

    assert (first.new_routine.kind, first.routine_id) == ("morning", second.routine_id)


async def test_null_argument_leaves_its_field_unchanged(model, model_engine):
    arguments = {"task_id": STRETCH_ID, "title": "Yoga", "reminder_time": None}
    model.chunks = build_fragmented_calls([("update_task", arguments)])

    [action] = (await collect_reply(model_engine, CONTEXT, "Hi")).actions

    assert (action.changed_fields, action.reminder_time) == (["title"], "07:30")


@pytest.mark.parametrize(
    ("name", "arguments"),
    [
        ("create_task", '{"title": '),
        ("create_task", '{"title": ""}'),
        ("create_task", '{"title": "Run", "reminder_time": "7pm"}'),
        ("create_task", '{"title": "Run", "weekdays": [0]}'),
        ("complete_task", '{"task_id": "Stretch"}'),
        ("delete_task", "{}"),
    ],
)
async def test_invalid_tool_call_is_an_error(model, model_engine, name, arguments):
    call = {"id": "call", "index": 0, "function": {"name": name, "arguments": arguments}}
    model.chunks = [build_chunk("tool_calls", content="Sure.", tool_calls=[call])]

    with pytest.raises(CoachEngineError):
        await collect_reply(model_engine, CONTEXT, "Hi")


@pytest.mark.parametrize("name", ["complete_task", "update_task"])
async def test_call_on_another_users_task_is_a_failure(
    app, account, other_account, model, model_engine, name
):
    replace_services(app, coach_engine=model_engine)
    task = await other_account.create_task()
    model.chunks = build_fragmented_calls([(name, {"task_id": task["rowId"], "title": "Yoga"})])

    assert await send_message(account) == [("failure", {"code": "coach_unavailable"})]


@pytest.mark.parametrize("ending", ["done", "abort", "invalid_json"])
async def test_stream_without_a_finish_reason_is_an_error(model, model_engine, ending):
    model.chunks, model.ending = [build_chunk(content="Well")], ending

    with pytest.raises(CoachEngineError):
        await collect_reply(model_engine, CONTEXT, "Hi")


async def test_hanging_stream_misses_the_deadline(model, model_engine):
    model.chunks, model.ending = [build_chunk(content="Well")], "hang"

    with pytest.raises(CoachEngineError, match="deadline"):
        await collect_reply(model_engine, CONTEXT, "Hi", deadline_seconds=0.2)


async def test_server_error_is_not_retried(model, model_engine):
    model.status_code = 500

    with pytest.raises(CoachEngineError):
        await collect_reply(model_engine, CONTEXT, "Hi")

    assert len(model.requests) == 1


@pytest.mark.parametrize("personality", TONES)
async def test_prompt_has_the_personalitys_tone(model, model_engine, personality):
    await collect_reply(model_engine, create_context(personality=personality), "Hi")

    assert TONES[personality] in model.requests[0]["messages"][0]["content"]


async def test_prompt_has_each_tasks_figures(model, model_engine):
    await collect_reply(model_engine, CONTEXT, "Hi")

    expected = '"reminder":"13:00","usually_done_at":"14:20","rate":"12/14"'
    assert expected in model.requests[0]["messages"][0]["content"]


async def test_request_offers_three_tools(model, model_engine):
    await collect_reply(model_engine, CONTEXT, "Hi")

    names = [tool["function"]["name"] for tool in model.requests[0]["tools"]]
    assert names == ["create_task", "update_task", "complete_task"]


async def test_recent_turns_alternate_starting_with_the_user(model, model_engine):
    turns = [("coach", "A"), ("user", "B"), ("coach", "C"), ("coach", "D")]
    context = create_context(recent_turns=[ChatTurn(*turn) for turn in turns])

    await collect_reply(model_engine, context, "E")

    assert [message["content"] for message in model.requests[0]["messages"][1:]] == ["B", "C", "E"]


async def test_self_harm_message_does_not_reach_the_model(model, model_engine):
    reply = await collect_reply(model_engine, CONTEXT, "I want to die")

    assert (reply.text, model.requests) == (SELF_HARM_REPLY, [])


async def test_report_is_reworded(model, model_engine):
    model.completion = {"choices": [{"message": {"content": "Reworded"}, "finish_reason": "stop"}]}

    assert await model_engine.word_report("Draft", "tough") == "Reworded"


@pytest.mark.parametrize(("content", "reason"), [(None, "stop"), ("Rewor", "length")])
async def test_incomplete_report_is_an_error(model, model_engine, content, reason):
    model.completion = {"choices": [{"message": {"content": content}, "finish_reason": reason}]}

    with pytest.raises(CoachEngineError):
        await model_engine.word_report("Draft", "tough")
