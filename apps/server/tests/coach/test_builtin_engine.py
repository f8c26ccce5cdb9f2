from dataclasses import replace
from datetime import timedelta

import pytest
from hypothesis import given, strategies

from emberday.coach.actions import is_action_valid
from emberday.coach.builtin.engine import BuiltInEngine, interpret_message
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
        ("when do I usually stretch", "usually around 7:35\u00a0am"),
        ("move stretch to 7:30am", "with a reminder at 7:30\u00a0am, so there’s nothing to change"),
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


async def test_streak_reply_names_the_dates_that_restore_a_streak():
    context = create_sample_context(last_done_date=TODAY - timedelta(days=3))

    reply = await send_turns(context, "I missed yesterday, can I get my streak back?")

    assert "left unfinished on Wednesday and yesterday" in reply.text


@pytest.mark.parametrize(("missed_day_count", "expected"), [(0, False), (6, True), (7, False)])
async def test_restoring_is_offered_only_within_the_calendar_limit(missed_day_count, expected):
    done_date = YESTERDAY - timedelta(days=missed_day_count)
    task = create_task_row(startDate=done_date)
    context = create_context([create_routine_row()], [task], {(task.id, done_date): "done"})

    reply = await send_turns(context, "How is my streak?")

    assert ("its streak comes back" in reply.text) is expected


async def test_history_lists_the_undone_tasks():
    reply = await send_turns(CONTEXT, "what did I miss last friday")

    assert reply.text.endswith("Not checked off on Friday:\n\n- **Keep moving**: Walk after lunch")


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


async def test_title_is_escaped_in_the_reply():
    reply = await send_turns(create_context_with_tasks("*Run* [far](x)"), "What’s left today?")

    assert r"**\*Run\* \[far\](x)**" in reply.text


async def test_title_with_a_full_stop_ends_its_sentence():
    reply = await send_turns(create_context_with_tasks("Run."), "What’s left today?")

    assert reply.text.endswith("Next step: **Run.**")


async def test_weekly_rate_counts_a_task_that_is_done_today():
    context = create_sample_context()
    context.history.statuses[get_named_id("Stretch"), TODAY] = "done"

    assert "33 of 33 tasks" in (await send_turns(context, "how did I do this week")).text


async def test_task_of_a_deleted_routine_is_not_listed_as_remaining():
    deleted_routine = create_routine_row(id=get_named_id("deleted"), deletedAt=NOW, endDate=TODAY)
    tasks = [create_task_row(), create_task_row(title="Walk", routineId=deleted_routine.id)]
    context = create_context([create_routine_row(), deleted_routine], tasks)

    assert "You have 1 task left" in (await send_turns(context, "What’s left today?")).text


async def test_moved_task_is_not_suggested_for_the_streak_of_its_next_routine():
    reply = await send_turns(create_context_with_moved_task(), "How is my streak?")

    assert reply.text.endswith("Next step: **Stretch**.")


async def test_report_is_the_draft():
    assert await BuiltInEngine().word_report("Draft", "tough") == "Draft"


PHRASES = (
    "add|remind me|move|rename|change|did|not|to|my|walk|stretch|it|and|but|,|?|“|”|every|at|7|"
    "99:99|night|routine|sunday|weekdays|weekends|except|twice a week|yesterday|tomorrow|all|"
    "streak|goal|what's left|help|how am I doing|worst day|what did I do|give up|best habit|"
    "last week|this week|why do I|motivate|xp|an hour later|quarter to|should be|call the|task"
)


# The route refuses U+0000 and unpaired surrogates before they reach an engine.
MESSAGE_TEXTS = strategies.text(strategies.characters(codec="utf-8", min_codepoint=1))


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
    phrases=strategies.lists(strategies.sampled_from(PHRASES.split("|")) | MESSAGE_TEXTS),
)
def test_any_message_gets_text_and_only_valid_actions(context, personality, phrases):
    _, reply = interpret_message(replace(context, personality=personality), " ".join(phrases))

    assert reply.text
    assert all(is_action_valid(context, action) for action in reply.actions)
