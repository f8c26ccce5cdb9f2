"""Answers a broad wish, such as "I want to sleep better", with one small task."""

from emberday.coach.builtin.add_task import answer_add_command
from emberday.coach.builtin.matching import list_similar_tasks
from emberday.coach.builtin.replies import Reply, join_sentences, render_reply
from emberday.coach.builtin.schedules import extract_schedule
from emberday.coach.builtin.vocabulary import NEGATION, join_phrases
from emberday.coach.builtin.words import Words, parse_words
from emberday.coach.context import CoachContext

_WISH_BY_COMMAND = {
    "add “Put the phone away” every night": join_phrases("""
        sleep better, better sleep, sleep more, more sleep, improve my sleep, fix my sleep
    """),
    "add “Move for 10 minutes” every day": join_phrases("""
        exercise more, more exercise, work out more, move more, get fit, get fitter,
        get in shape, be more active, get more active
    """),
    "add “Read 5 pages” every night": join_phrases("read more, more reading, more books"),
    "add “Take 5 slow breaths” every day": join_phrases("""
        less stress, less stressed, stress less, reduce stress, reduce my stress, manage stress,
        manage my stress, relax more, be calmer, feel calmer
    """),
}


def answer_wish(context: CoachContext, words: Words) -> Reply | None:
    """Leave a wish that has a schedule, or names one of the user's tasks, to later intents."""
    command = next((key for key, wish in _WISH_BY_COMMAND.items() if words.contains(wish)), None)
    if command is None or words.contains(NEGATION):
        return None
    schedule, _ = extract_schedule(context, words)
    if schedule.is_stated or list_similar_tasks(context, words):
        return None
    proposal = answer_add_command(context, parse_words(command))
    return join_sentences(render_reply(context, "add.starter"), proposal)
