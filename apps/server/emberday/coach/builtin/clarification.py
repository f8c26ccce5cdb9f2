"""Asks which task is meant, and reads the answer."""

from collections.abc import Callable

from emberday.coach.builtin.matching import (
    list_mentioned_tasks,
    list_similar_tasks,
    match_routines,
    match_tasks,
)
from emberday.coach.builtin.replies import MAX_LISTED_TASK_COUNT, Reply, render_reply
from emberday.coach.builtin.vocabulary import (
    CANDIDATE_INDEXES,
    CLOSING,
    NEGATION,
    PLAN_MARKER,
    PRONOUN,
    QUESTION_OPENING,
    REMINDER,
)
from emberday.coach.builtin.words import Words, parse_words
from emberday.coach.context import CoachContext
from emberday.habits.schemas import TaskRow
from emberday.markdown import escape_markdown, format_bold
from emberday.wording import join_items

TaskHandler = Callable[[TaskRow], Reply]


def resolve_task(context: CoachContext, words: Words, handle_task: TaskHandler) -> Reply:
    """Call `handle_task` with the task that `words` name, now or once the user has chosen one."""
    tasks = match_tasks(context, words) or _resolve_pronoun(context, words)
    if len(tasks) == 1:
        return handle_task(tasks[0])
    if not context.tasks:
        return render_reply(context, "general.no_tasks")
    candidates = (tasks or list_similar_tasks(context, words))[:MAX_LISTED_TASK_COUNT]

    def handle_answer(answer: Words) -> Reply | None:
        chosen_tasks = _choose_tasks(context, answer, candidates)
        return handle_task(chosen_tasks[0]) if len(chosen_tasks) == 1 else None

    if candidates:
        labels = [_label_candidate(context, task, candidates) for task in candidates]
        question = render_reply(context, "clarify.candidates", tasks=join_items(labels, "or"))
    else:
        question = render_reply(context, "clarify.no_match", tasks=list(context.tasks.values()))
    return question.expect_answer(handle_answer)


def expand_pronoun(context: CoachContext, command: Words, previous_clause: Words) -> Words:
    """Replace "it" after the verb of `command` with the one task in `previous_clause`."""
    verb, pronoun, remainder = command.partition("it")
    if pronoun is None or len(verb) != 1:
        return command
    tasks = list_mentioned_tasks(context, previous_clause)
    if len(tasks) != 1:
        return command
    noun = "reminder" if previous_clause.contains(REMINDER) else "task"
    return verb + parse_words(f"{tasks[0].title} {noun}") + remainder


def _resolve_pronoun(context: CoachContext, words: Words) -> list[TaskRow]:
    """Read "it" as the tasks that the coach's last message names."""
    if not context.recent_turns or not words.contains(
        f"^(?:(?:i|just|have) )*{PRONOUN}(?: as| to)?$"
    ):
        return []
    last_text = context.recent_turns[-1].text
    return [task for task in context.tasks.values() if format_bold(task.title) in last_text]


def _label_candidate(context: CoachContext, task: TaskRow, candidates: list[TaskRow]) -> str:
    if sum(candidate.title == task.title for candidate in candidates) == 1:
        return format_bold(task.title)
    return f"{format_bold(task.title)} in {escape_markdown(context.routines[task.routine_id].name)}"


def _choose_tasks(context: CoachContext, answer: Words, candidates: list[TaskRow]) -> list[TaskRow]:
    if answer.contains(rf"{NEGATION}|{PLAN_MARKER}|^{QUESTION_OPENING}|\?"):
        return []
    index = CANDIDATE_INDEXES.get(answer.remove("the|that|one").remove_suffix(CLOSING).text)
    if answer.starts_with("yes") and len(candidates) == 1:
        return candidates
    if index is not None:
        return candidates[index:][:1]
    named_tasks = match_tasks(context, answer)
    routine_ids = {routine.id for routine in match_routines(context, answer)}
    chosen = [task for task in candidates if task in named_tasks or task.routine_id in routine_ids]
    return chosen or named_tasks
