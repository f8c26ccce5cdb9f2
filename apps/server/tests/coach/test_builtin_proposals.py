import re
from datetime import timedelta

import pytest

from tests.coach.chat import send_turns
from tests.coach.contexts import (
    TODAY,
    YESTERDAY,
    create_context,
    create_context_with_moved_task,
    create_context_with_tasks,
    create_sample_context,
)
from tests.support.account import NOW, PERSONALITIES
from tests.support.rows import get_named_id

CONTEXT = create_sample_context()


@pytest.mark.parametrize("text", ["gym mon wed fri at 6am", "gym twice a week"])
async def test_new_weekly_routine_is_named_after_its_task(text):
    [action] = (await send_turns(CONTEXT, text)).actions

    assert action.new_routine.name == "Gym"


async def test_lapse_does_not_complete_a_habit_to_avoid():
    assert (await send_turns(create_context_with_tasks("No sugar"), "ate some sugar")).actions == []


async def test_command_completes_a_habit_to_avoid():
    context = create_context_with_tasks("No sugar")

    [action] = (await send_turns(context, "mark no sugar as done")).actions

    assert (action.type, action.task_id) == ("complete_task", get_named_id("No sugar"))


async def test_advice_moves_a_reminder_to_the_usual_time():
    [action] = (await send_turns(CONTEXT, "What do I miss most?")).actions

    assert (action.title, action.reminder_time) == ("Walk after lunch", "14:20")


async def test_missing_routine_is_part_of_the_proposal():
    reply = await send_turns(create_context(), "add a task to drink water every morning")

    [action] = reply.actions
    assert (action.title, action.new_routine.kind) == ("Drink water", "morning")


async def test_last_task_to_leave_a_routine_can_be_completed():
    [action] = (await send_turns(create_context_with_moved_task(), "I stretched")).actions

    assert (action.type, action.date) == ("complete_task", TODAY)


async def test_title_over_the_limit_is_refused():
    assert "80 characters" in (await send_turns(CONTEXT, f"add {'x' * 81}")).text


async def test_two_matching_tasks_get_a_question():
    reply = await send_turns(create_context_with_tasks("Walk the dog", "Walk to work"), "I walked")

    assert reply == ("Do you mean **Walk the dog** or **Walk to work**?", [])


@pytest.mark.parametrize("answer", ["the work one", "Walk to work", "the second one"])
async def test_answer_selects_a_candidate(answer):
    context = create_context_with_tasks("Walk the dog", "Walk to work")

    [action] = (await send_turns(context, "move my walk to 8am", answer)).actions

    assert (action.title, action.reminder_time) == ("Walk to work", "08:00")


@pytest.mark.parametrize("answer", ["no", "not the dog", "I didn't walk the dog", "the dog?"])
async def test_negative_or_unsure_answer_proposes_nothing(answer):
    context = create_context_with_tasks("Walk the dog", "Walk to work")

    assert (await send_turns(context, "I walked", answer)).actions == []


@pytest.mark.parametrize(
    "texts", [("add a task", "floss"), ("remind me to floss tomorrow", "every night")]
)
async def test_answer_completes_a_new_task(texts):
    assert [action.title for action in (await send_turns(CONTEXT, *texts)).actions] == ["Floss"]


@pytest.mark.parametrize("text", ["I did it", "move it to 8"])
async def test_pronoun_refers_to_the_task_in_the_last_reply(text):
    [action] = (await send_turns(CONTEXT, "did I stretch?", text)).actions

    assert action.task_id == get_named_id("Stretch")


async def test_night_task_reported_after_midnight_counts_for_yesterday():
    context = create_sample_context(
        last_done_date=TODAY - timedelta(days=2), local_now=NOW.replace(hour=1)
    )

    [action] = (await send_turns(context, "just did my journal")).actions

    assert action.date == YESTERDAY


@pytest.mark.parametrize("personality", PERSONALITIES)
@pytest.mark.parametrize("text", ["add yoga at 9pm", "move journal to 9pm", "What do I miss most?"])
async def test_reply_leaves_the_time_to_its_proposal(personality, text):
    reply = await send_turns(create_sample_context(personality=personality), text)

    assert reply.actions[0].reminder_time
    assert not re.search(r"\d:\d\d", reply.text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("I want to sleep better", ("Put the phone away", "night")),
        ("help me get fit", ("Move for 10 minutes", "daily")),
        ("I'd like to read more", ("Read 5 pages", "night")),
        ("I want to be less stressed", ("Take 5 slow breaths", "daily")),
    ],
)
async def test_wish_gets_one_starter_task(text, expected):
    [action] = (await send_turns(create_context(), text)).actions

    assert (action.title, action.new_routine.kind) == expected


async def test_wish_about_an_existing_task_proposes_nothing():
    assert (await send_turns(CONTEXT, "I want to read more")).actions == []
