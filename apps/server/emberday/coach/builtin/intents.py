"""The intents in order of precedence. The first handler that returns a reply wins."""

from collections.abc import Callable

from emberday.coach.builtin import advice, agenda, causes, encouragement, reports, topics, weeks
from emberday.coach.builtin.add_task import answer_add_command, answer_implicit_add
from emberday.coach.builtin.clarification import expand_pronoun
from emberday.coach.builtin.complete_task import answer_completion, answer_unclear_completion
from emberday.coach.builtin.edit_task import answer_edit_command
from emberday.coach.builtin.replies import Reply, render_reply
from emberday.coach.builtin.starter_tasks import answer_wish
from emberday.coach.builtin.vocabulary import CLOSING, OPENING
from emberday.coach.builtin.words import Words, trim_request
from emberday.coach.context import CoachContext

MAX_COMMAND_CLAUSE_COUNT = 4

IntentHandler = Callable[[CoachContext, Words], Reply | None]


def _match_command(handler: IntentHandler) -> IntentHandler:
    """Try `handler` from the start of each early clause, because a reason may precede a command."""

    def handle_words(context: CoachContext, words: Words) -> Reply | None:
        previous_clause = words[:0]
        for _ in range(MAX_COMMAND_CLAUSE_COUNT):
            command = expand_pronoun(context, trim_request(words), previous_clause)
            if reply := handler(context, command):
                return reply
            previous_clause, _, words = words.partition("[,.;!?]|so")
        return None

    return handle_words


def _match_topic(pattern: str, build_reply: Callable[[CoachContext], Reply]) -> IntentHandler:
    return lambda context, words: build_reply(context) if words.contains(pattern) else None


def _match_report(pattern: str, build_report: Callable[[CoachContext], Reply]) -> IntentHandler:
    """Match a topic whose reply needs at least one task."""

    def build_reply(context: CoachContext) -> Reply:
        return build_report(context) if context.tasks else render_reply(context, "general.no_tasks")

    return _match_topic(pattern, build_reply)


def _match_template(pattern: str, key: str) -> IntentHandler:
    return _match_topic(pattern, lambda context: render_reply(context, key))


def _match_whole_message(pattern: str, key: str) -> IntentHandler:
    def handle_words(context: CoachContext, words: Words) -> Reply | None:
        is_match = words.contains(pattern) and not words.remove_prefix(f"{pattern}|{CLOSING}")
        return render_reply(context, key) if is_match else None

    return handle_words


INTENT_HANDLERS: dict[str, IntentHandler] = {
    "new_goal": _match_template(topics.NEW_GOAL, "guide.new_goal"),
    "new_routine": _match_template(topics.NEW_ROUTINE, "guide.new_routine"),
    "social": _match_template(topics.SOCIAL, "guide.social"),
    "focus_timer": _match_template(topics.FOCUS_TIMER, "guide.focus_timer"),
    "restart": _match_topic(topics.RESTART, encouragement.encourage_user),
    "add": _match_command(answer_add_command),
    "edit": _match_command(answer_edit_command),
    "sick": _match_template(topics.SICK, "care.sick"),
    "undo": _match_template(topics.UNDO, "guide.undo"),
    "complete": answer_completion,
    "motivation": _match_topic(topics.MOTIVATION, encouragement.motivate_user),
    "wish": answer_wish,
    "discouraged": _match_topic(topics.DISCOURAGED, encouragement.encourage_user),
    "pause": _match_template(topics.PAUSE, "guide.pause"),
    "settings": _match_template(topics.SETTINGS, "guide.settings"),
    "delete": _match_template(topics.DELETE, "guide.delete"),
    "implicit_add": answer_implicit_add,
    "streak": _match_report(topics.STREAK, reports.report_streaks),
    "skip": _match_template(topics.SKIP, "guide.skip"),
    "level": _match_topic(topics.LEVEL, reports.report_level),
    "goal": _match_topic(topics.GOAL, reports.report_goals),
    "agenda": agenda.answer_agenda_question,
    "history": agenda.answer_history_question,
    "remaining": _match_report(topics.REMAINING, reports.report_remaining),
    "task": advice.answer_task_statement,
    "weekday": advice.answer_weekday_question,
    "routine": advice.answer_routine_question,
    "named_goal": reports.answer_named_goal,
    "cause": _match_report(topics.CAUSE, causes.explain_misses),
    "tone": _match_template(topics.TONE, "guide.tone"),
    "upbeat": _match_template(topics.UPBEAT, "general.upbeat"),
    "refusal": _match_whole_message(topics.REFUSAL, "general.refusal"),
    "missed": _match_report(topics.MISSED, advice.advise_on_misses),
    "strongest": _match_report(topics.STRONGEST, advice.report_strongest_task),
    "progress": weeks.answer_progress_question,
    "advice": _match_report(topics.ADVICE, advice.advise_on_misses),
    "unclear_completion": answer_unclear_completion,
    "help": _match_template(topics.HELP, "general.help"),
    "thanks": _match_template(topics.THANKS, "general.thanks"),
    "agreement": _match_whole_message(topics.AGREEMENT, "general.agreement"),
    "greeting": _match_whole_message(f"{topics.GREETING}|{OPENING}", "general.greeting"),
}
# A message with one of these intents may instead answer the coach's last question.
ANSWER_INTENTS = {"task", "routine", "weekday", "agreement", "unknown"}
