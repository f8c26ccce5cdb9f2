"""Proposes completions for the tasks that a message reports as done."""

from collections import defaultdict
from datetime import date, timedelta

from emberday.coach.actions import MAX_ACTION_COUNT
from emberday.coach.builtin import topics, vocabulary
from emberday.coach.builtin.clarification import resolve_task
from emberday.coach.builtin.matching import list_similar_tasks, match_routines, match_tasks
from emberday.coach.builtin.replies import (
    Reply,
    join_paragraphs,
    join_sentences,
    render_reply,
)
from emberday.coach.builtin.statements import Statement, is_past_form, parse_statements
from emberday.coach.builtin.words import Words, parse_words
from emberday.coach.context import CoachContext
from emberday.coach.schemas import CompleteTaskAction
from emberday.habits.schemas import TaskRow
from emberday.wording import format_count

# Until this hour, Today shows an unfinished night routine as last night's.
LAST_NIGHT_END_HOUR = 4


def answer_completion(context: CoachContext, words: Words) -> Reply | None:
    """Reply if a clause reports a task or a routine that the user has."""
    # In a discouraged message, "done with" means giving up.
    if words.contains("done with") and words.contains(topics.DISCOURAGED):
        return None
    statements = parse_statements(words, context.today)
    actions: list[CompleteTaskAction] = []
    unclear_statements = []
    for statement in statements:
        if not _is_completion(context, statement):
            continue
        tasks = match_tasks(context, statement.name)
        if len(tasks) != 1:
            tasks = _list_group_tasks(context, statement, statements)
        actions += [_build_action(context, task, statement.day) for task in tasks]
        if not tasks and list_similar_tasks(context, statement.name):
            unclear_statements.append(statement)
    if not actions:
        return None
    questions = [_ask_for_task(context, statement) for statement in unclear_statements[:1]]
    return join_paragraphs(_propose_completions(context, actions), *questions)


def answer_unclear_completion(context: CoachContext, words: Words) -> Reply | None:
    """Ask which task is meant by a report that matches several, or none."""
    for statement in parse_statements(words, context.today):
        marker = f"{vocabulary.DONE_MARKER}|{vocabulary.COMPLETE_VERB}"
        verbs = Words(tuple(word for word in statement.words.items if _may_be_past(word.value)))
        is_report = (
            statement.words.contains(marker)
            or list_similar_tasks(context, verbs)
            or match_tasks(context, statement.name)
        )
        if is_report and _is_completion(context, statement):
            return _ask_for_task(context, statement)
    return None


def _is_completion(context: CoachContext, statement: Statement) -> bool:
    """A habit to avoid needs an explicit word, because "had sugar" is a lapse of "No sugar"."""
    if statement.mood != "done":
        return False
    tasks = match_tasks(context, statement.name)
    is_avoidance = any(parse_words(task.title).starts_with(vocabulary.AVOIDANCE) for task in tasks)
    return not is_avoidance or statement.words.contains(f"{vocabulary.COMPLETE_VERB}|done")


def _may_be_past(word: str) -> bool:
    return word == "read" or is_past_form(word)


def _ask_for_task(context: CoachContext, statement: Statement) -> Reply:
    return resolve_task(
        context,
        statement.name,
        lambda task: _propose_completions(context, [_build_action(context, task, statement.day)]),
    )


def _list_group_tasks(
    context: CoachContext, statement: Statement, statements: list[Statement]
) -> list[TaskRow]:
    """Expand "my night routine" or "everything", without the tasks that other clauses name."""
    routines = match_routines(context, statement.name)
    if statement.name.remove_prefix("i|have|with").starts_with(f"{vocabulary.EVERYTHING}$"):
        routines = [
            routine
            for routine in context.routines.values()
            if statement.day_part in (None, routine.display_group or routine.kind)
        ]
    excluded_tasks = [
        task
        for other in statements
        if other.mood != "done"
        for task in list_similar_tasks(context, other.name)
    ]
    day = statement.day or context.today
    tasks = [
        task
        for task in context.tasks.values()
        if context.routines[task.routine_id] in routines
        and task not in excluded_tasks
        and context.is_scheduled(task, day)
    ]
    open_tasks = [task for task in tasks if (task.id, day) not in context.history.statuses]
    return open_tasks or [task for task in tasks if context.is_done(task.id, day)]


def _build_action(context: CoachContext, task: TaskRow, day: date | None) -> CompleteTaskAction:
    yesterday = context.today - timedelta(days=1)
    is_last_night = (
        context.local_now.hour < LAST_NIGHT_END_HOUR
        and context.routines[task.routine_id].kind == "night"
        and task in context.list_undone_tasks(yesterday)
    )
    default_day = yesterday if is_last_night else context.today
    return CompleteTaskAction(task_id=task.id, date=day or default_day)


def _propose_completions(context: CoachContext, actions: list[CompleteTaskAction]) -> Reply:
    tasks_by_outcome: defaultdict[tuple[str, date], list[TaskRow]] = defaultdict(list)
    proposals: list[CompleteTaskAction] = []
    for action in {(action.task_id, action.date): action for action in actions}.values():
        outcome = _get_outcome(context, action, len(proposals))
        tasks_by_outcome[outcome, action.date].append(context.tasks[action.task_id])
        if outcome == "proposal":
            proposals.append(action)
    sentences = [
        render_reply(context, f"complete.{outcome}", tasks=tasks, day=day)
        for (outcome, day), tasks in tasks_by_outcome.items()
    ]
    reply = join_sentences(*sentences, _describe_streak_gain(context, proposals))
    return reply.add_actions(*proposals)


def _get_outcome(context: CoachContext, action: CompleteTaskAction, proposal_count: int) -> str:
    """Return the name of the template for `action`."""
    if not context.is_completable(action.date):
        return "too_old"
    if context.is_done(action.task_id, action.date):
        return "already_done"
    if not context.is_scheduled(context.tasks[action.task_id], action.date):
        return "not_due"
    return "proposal" if proposal_count < MAX_ACTION_COUNT else "too_many"


def _describe_streak_gain(context: CoachContext, actions: list[CompleteTaskAction]) -> Reply | None:
    if any(action.date != context.today for action in actions):
        return None
    task_ids = {action.task_id for action in actions}
    for routine_id, streak in context.streaks.items():
        routine = context.routines[routine_id]
        undone_tasks = context.get_routine_day(routine, context.today).undone_tasks
        if undone_tasks and all(task.id in task_ids for task in undone_tasks):
            days = format_count(streak.current + 1, "day")
            return render_reply(context, "complete.streak_gain", routine=routine, days=days)
    return None
