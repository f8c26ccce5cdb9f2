from dataclasses import replace
from datetime import timedelta

import pytest
from hypothesis import given, strategies

from emberday.coach.actions import is_action_valid
from emberday.coach.builtin.engine import BuiltInEngine, interpret_message
from emberday.coach.context import ChatTurn
from tests.coach.chat import collect_reply
from tests.coach.contexts import (
    TODAY,
    YESTERDAY,
    create_context,
    create_context_with_tasks,
    create_sample_context,
)
from tests.support.account import NOW, PERSONALITIES
from tests.support.rows import create_routine_row, create_task_row, get_named_id

SUGGESTED_PROMPTS = [
    "How am I doing?",
    "What’s left today?",
    "What do I miss most?",
    "How is my streak?",
    "How is my goal going?",
    "Help me with Fridays",
    "I feel like giving up",
    "Add a task to drink water every morning",
]
CONTEXT = create_sample_context()


async def send_turns(context, *texts):
    """Send `texts` as one conversation, and return the last reply."""
    for text in texts:
        reply = await collect_reply(BuiltInEngine(), context, text)
        turns = [*context.recent_turns, ChatTurn("user", text), ChatTurn("coach", reply.text)]
        context = replace(context, recent_turns=turns)
    return reply


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("How am I doing?", "114 of 116 tasks done in the last 14 days, or **98%**"),
        ("What’s left today?", "You have 8 tasks left"),
        ("What do I miss most?", "**Walk after lunch** most: done 12 of 14 times"),
        ("What do I miss most?", "The misses all fell on Fridays."),
        ("How is my streak?", "**Slow start**, at **14 days**"),
        ("How is my goal going?", "26 of 28 times"),
        ("How is my goal going?", "is 1 day away"),
        ("Help me with Fridays", "**Walk after lunch**, done 0 of 2 times on Fridays"),
        ("I feel like giving up", "completed 114 tasks"),
        ("did I stretch yesterday?", "**Stretch** is checked off yesterday."),
        ("finished my night routine", "**Wind down** and takes its streak to 15 days"),
        ("when do I usually stretch", "usually around 7:35 am"),
        ("what do I have on sunday", "- **Sunday reset**: Do the laundry and Plan the week"),
        ("what's my best habit", "done 14 of 14 times"),
        ("how is keep moving going", "**95%** of the tasks in **Keep moving**"),
        ("how was last week", "Last week you completed 57 of 58 tasks"),
        ("how did I do this week", "This week so far you completed 32 of 32 tasks"),
        ("why do I keep failing", "one task: **Walk after lunch** accounts for 2 of them"),
        ("why do I keep failing", "2 fell on Fridays"),
        ("motivate me", "today to take **Slow start** to 15 days"),
    ],
)
async def test_reply_states_the_users_figures(text, expected):
    assert expected in (await send_turns(CONTEXT, text)).text


async def test_level_reply_states_the_xp_to_the_next_level():
    reply = await send_turns(replace(CONTEXT, total_xp=1240), "how many xp until next level")

    assert "**level 4** with 1,240 XP. Level 5 is **260 XP** away" in reply.text


async def test_misses_in_every_routine_are_explained_by_the_length_of_the_list():
    context = create_sample_context(last_done_date=TODAY - timedelta(days=5))

    assert "spread over your list" in (await send_turns(context, "why do I keep failing")).text


async def test_history_lists_the_undone_tasks():
    reply = await send_turns(CONTEXT, "what did I miss last friday")

    assert reply.text.endswith("Not checked off on Friday:\n\n- **Keep moving**: Walk after lunch")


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


@pytest.mark.parametrize("text", SUGGESTED_PROMPTS)
async def test_personalities_word_a_reply_differently(text):
    contexts = [replace(CONTEXT, personality=personality) for personality in PERSONALITIES]

    assert len({(await send_turns(context, text)).text for context in contexts}) == 3


@pytest.mark.parametrize("text", SUGGESTED_PROMPTS)
def test_suggested_prompt_is_understood_on_an_empty_account(text):
    assert interpret_message(create_context(), text)[0] == interpret_message(CONTEXT, text)[0]


@pytest.mark.parametrize(
    "text", ["How am I doing?", "What do I miss most?", "Help me with Fridays"]
)
async def test_advice_admits_to_little_data(text):
    assert "enough history" in (await send_turns(create_context_with_tasks("Walk"), text)).text


@pytest.mark.parametrize("personality", PERSONALITIES)
async def test_sick_user_is_offered_a_pause(personality):
    reply = await send_turns(replace(CONTEXT, personality=personality), "I'm sick")

    assert "menu on Today to pause it" in reply.text


async def test_paused_routine_is_not_listed_as_remaining():
    routine = create_routine_row(pauseRanges=[{"startDate": TODAY}])
    context = create_context([routine], [create_task_row()])

    assert "Nothing is due today" in (await send_turns(context, "What’s left today?")).text


async def test_missing_routine_is_part_of_the_proposal():
    reply = await send_turns(create_context(), "add a task to drink water every morning")

    [action] = reply.actions
    assert (action.title, action.new_routine.kind) == ("Drink water", "morning")


async def test_title_is_escaped_in_the_reply():
    reply = await send_turns(create_context_with_tasks("*Run* [far](x)"), "What’s left today?")

    assert r"**\*Run\* \[far\](x)**" in reply.text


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


async def test_report_is_the_draft():
    assert await BuiltInEngine().word_report("Draft", "tough") == "Draft"


PHRASES = (
    "add|remind me|move|rename|change|did|not|to|my|walk|stretch|it|and|but|,|?|“|”|every|at|7|"
    "99:99|night|routine|sunday|weekdays|weekends|except|twice a week|yesterday|tomorrow|all|"
    "streak|goal|what's left|help|how am I doing|worst day|what did I do|give up|best habit|"
    "last week|this week|why do I|motivate|xp|an hour later|quarter to|should be|call the|task"
)


@given(
    context=strategies.sampled_from(
        [
            CONTEXT,
            create_context(),
            create_context_with_tasks("Walk", "🙂"),
            create_sample_context(last_done_date=TODAY - timedelta(days=30)),
        ]
    ),
    personality=strategies.sampled_from(PERSONALITIES),
    phrases=strategies.lists(strategies.sampled_from(PHRASES.split("|")) | strategies.text()),
)
def test_any_message_gets_text_and_only_valid_actions(context, personality, phrases):
    _, reply = interpret_message(replace(context, personality=personality), " ".join(phrases))

    assert reply.text
    assert all(is_action_valid(context, action) for action in reply.actions)
