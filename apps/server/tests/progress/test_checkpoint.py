from datetime import date, timedelta

from hypothesis import given
from hypothesis import strategies as st

from emberday.habits.schemas import PauseRange, RoutineHistoryEntry, ScheduleHistoryEntry
from emberday.progress.streak import calculate_streak, get_checkpoint_date, is_checkpoint_valid
from tests.support.rows import create_routine_row, create_task_row, get_named_id

DATES = [date(2027, 1, 1) + timedelta(days=offset) for offset in range(70)]
EDIT_KINDS = ["pause", "schedule", "end_routine", "add_task", "end_task", "move_task"]


def apply_edit(kind, edit_date, routine, tasks):
    schedule = ScheduleHistoryEntry(weekdays=routine.weekdays, end_date=edit_date)
    move = RoutineHistoryEntry(routine_id=routine.id, end_date=edit_date)
    routine_updates = {
        "pause": {"pause_ranges": [PauseRange(start_date=edit_date)]},
        "schedule": {"weekdays": [1, 4], "schedule_history": [schedule]},
        "end_routine": {"end_date": edit_date},
    }
    task_updates = {
        "end_task": {"end_date": edit_date},
        "move_task": {"routine_id": get_named_id("other"), "routine_history": [move]},
    }
    edited_tasks = [tasks[0].model_copy(update=task_updates.get(kind)), *tasks[1:]]
    if kind == "add_task":
        edited_tasks.append(create_task_row(startDate=edit_date))
    return routine.model_copy(update=routine_updates.get(kind)), edited_tasks


@given(
    random=st.randoms(use_true_random=True),
    rest_day_count=st.integers(0, 2),
    edit_kind=st.sampled_from(EDIT_KINDS),
    dates=st.tuples(*[st.sampled_from(DATES[20:])] * 3),
)
def test_walk_from_a_valid_checkpoint_equals_the_full_walk(
    random, rest_day_count, edit_kind, dates
):
    first_today, edit_date, today = dates
    routine = create_routine_row(restDaysPerWeek=rest_day_count)
    tasks = [create_task_row(startDate=DATES[0]), create_task_row(startDate=DATES[9])]
    statuses = {(task.id, day): "done" for task in tasks for day in DATES if random.random() < 0.9}
    _, checkpoint = calculate_streak(routine, tasks, statuses, first_today)
    routine, tasks = apply_edit(edit_kind, edit_date, routine, tasks)
    if not is_checkpoint_valid(checkpoint, routine, tasks, today):
        checkpoint = None

    result = calculate_streak(routine, tasks, statuses, today, checkpoint)

    assert result == calculate_streak(routine, tasks, statuses, today)


@given(edit_kind=st.sampled_from(EDIT_KINDS), today=st.sampled_from(DATES[40:]))
def test_edit_within_14_days_keeps_the_checkpoint_valid(edit_kind, today):
    routine, tasks = create_routine_row(), [create_task_row(startDate=DATES[0])]
    _, checkpoint = calculate_streak(routine, tasks, {}, today)

    routine, tasks = apply_edit(edit_kind, today - timedelta(days=14), routine, tasks)

    assert is_checkpoint_valid(checkpoint, routine, tasks, today)


@given(today=st.sampled_from(DATES))
def test_checkpoint_date_is_a_sunday(today):
    assert get_checkpoint_date(today).isoweekday() == 7
