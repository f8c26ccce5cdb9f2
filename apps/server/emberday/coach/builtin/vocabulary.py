"""The phrases that the parsers look for, in lower case and with contractions expanded."""

import re

from emberday.habits.schemas import DisplayGroup


def split_phrases(table: str) -> list[str]:
    return [" ".join(phrase.split()) for phrase in table.split(",")]


def join_phrases(table: str) -> str:
    """Return a pattern that matches any phrase of a comma-separated `table`, longest first."""
    phrases = sorted(split_phrases(table), key=len, reverse=True)
    return f"(?:{'|'.join(map(re.escape, phrases))})"


PUNCTUATION = r"[,.;:!?–—-]"
OPENING = join_phrases("""
    hi, hello, hey, hiya, yo, there, good morning, good evening, good afternoon, coach, ok, okay,
    so, well, oh, um, also, and, actually, please, kindly, can you, could you, would you,
    will you, can we, could we, can i, could i, i would like you to, i want you to, i need you to,
    let us, go ahead and, is it possible to, would you mind, you can, maybe, just, now, yes,
    thanks, would you be able to, are you able to, i was wondering if, i wonder if, do you think,
    you could, any chance, possibly, btw, by the way, guess what, letting you know,
    to let you know, fyi, right, alright, sorry, hmm, quick one, really
""")
CLOSING = join_phrases("""
    please, thanks, thank you, cheers, for me, coach, instead, from now on, too, as well,
    starting today, starting tomorrow, to my list, to my tasks, to my habits, as a task,
    as a habit, if you can, if possible, if you could, if that is ok, going forward, lol, 🙏, 🙂, 😊
""")
WISH = join_phrases("""
    i want to, i would like to, i would love to, i need to, i have to, i should, i must, want to,
    need to, help me, help me to, i want, i would like, i need, i would rather, i would prefer to,
    i prefer to, i really want to, i really need to, i am trying to, trying to, i have decided to,
    i would like to try
""")

ADD_VERB = join_phrases("""
    add, adding, create, new task, new habit, a new task, a new habit, new reminder, set up,
    schedule, track, start tracking, include, make a task, make a new, make a habit, make me a,
    start a habit, start a new, build a habit, +, sign me up for, how about adding,
    what about adding, get into the habit of, get in the habit of, make it a habit to,
    keep track of
""")
START_VERB = join_phrases("""
    start, begin, take up, get into, i am going to start, going to start, i will start,
    i am starting
""")
# These verbs also begin titles, as in "put the bins out".
PUT_VERB = join_phrases("put, stick, pop, throw, chuck, slot")
REMIND_VERB = join_phrases("""
    remind me, set a reminder, add a reminder, create a reminder, set reminder, add reminder,
    a reminder, nudge me, ping me, notify me, set an alarm, do not let me forget, make sure i,
    alert me, reminder to
""")
# What may stand between the verb and the title.
TITLE_PREFIX = join_phrases("""
    a, an, another, new, task, habit, todo, reminder, to, for, of, about, called, named, me, in,
    start, begin, try to, remember to, get into the habit of, remind me, add, doing
""")
TITLE_SUFFIX = join_phrases("""
    task, habit, and, with a reminder, and remind me, to my routine, on my list
""")
REASON = join_phrases("because, so that, so i, since i, as i, i keep forgetting, i always forget")
# Words that make a message a remark about a schedule, not a request for a task.
SENTENCE_MARKER = join_phrases("""
    i, me, we, you, he, she, they, it, is, are, was, were, not, never, always, did, done, help,
    with, about, struggle, struggling, tips, advice, hate, love, suck, hard, tough, skip, miss,
    happy, ugh, fix, improve, stats, progress, streak, anything, show, bad, terrible, awful,
    rough, will, going to, would, should, could, needs, has, till, until, since, does
""")
RENAME_VERB = join_phrases("""
    rename, retitle, change the name of, change the title of, relabel, change name of,
    change the wording of
""")
TASK_NOUN = join_phrases("task, habit, one")
MOVE_VERB = join_phrases("move, moving, shift, reschedule, retime, bump, delay")
# These verbs also begin titles, as in "change the sheets".
EDIT_VERB = join_phrases("""
    change, update, edit, set, put, switch, push, swap, make, adjust, bring, replace
""")
# What joins a task to its new name or schedule, as in "laundry should be on Saturdays".
PREFERENCE = join_phrases("""
    should be, should go, needs to be, has to be, would be better, works better,
    would work better, is better, fits better, belongs
""")
DESTINATION_FILLER = join_phrases(
    "to, into, in, for, at, on, until, a, the, my, and, only, routine"
)
RELATIVE_TIME = join_phrases("earlier, later, an hour, half an hour, by, tomorrow")
SCHEDULE_WORD = join_phrases("reminder, time, routine, earlier, later, tomorrow")
REMOVE_VERB = join_phrases("""
    remove, delete, clear, cancel, turn off, disable, stop, get rid of, switch off, take off,
    mute, silence, drop, no more, do not
""")
REMINDER = join_phrases("""
    reminder, reminders, alarm, notification, notifications, reminding me, remind me, alarms,
    alert, alerts
""")
MARK_VERB = join_phrases("mark, tick, check off, cross off, log")
# These verbs need their ending, as in "check the walk off" and "set the walk to done".
_SPLIT_MARK_VERB = (
    "(?:check|cross)(?= .* off$)|(?:set|put|change)(?= .* (?:as|to) (?:done|complete)$)"
)
COMPLETE_VERB = f"(?:{MARK_VERB}|{_SPLIT_MARK_VERB}|complete)"

LIST_SEPARATOR = join_phrases("and, or, then, plus, as well as, &, +")
TIME_CLAUSE = join_phrases("when i, after i, before i, as soon as i, while i")
CONTRAST_SEPARATOR = (
    join_phrases("but, because, though, even though, although, except, apart from, other than")
    + "|so(?! done)"
)
DONE_MARKER = join_phrases("""
    did, done, finished, completed, ticked, checked off, crossed off, nailed, smashed, crushed,
    knocked out, wrapped up, managed, sorted, complete, back from, ✅, ✓, ✔, squeezed in,
    got through, got round to, got around to, out of the way, in the bag, taken care of, ☑,
    down as done, knocked off, enjoyed
""")
# Past forms that report a task only when its name follows.
LIGHT_PAST_VERB = join_phrases("""
    went, had, took, got, wrote, been for, i read, just read, have read, spent
""")
# Past forms that report no task: "got a journal", "the reminder went off".
NON_REPORT = join_phrases("got a, got an, got some, went off")
NEGATION = join_phrases("""
    not, no, never, neither, nor, without, forgot, forgotten, missed, skipped, failed, almost,
    nearly, barely, hardly, half of, half my, half done, partly, wish, meant to, supposed to,
    instead of, zero, stopped, started, began, halfway, decided against, used to, thought about,
    avoided, ditched, cancelled, bailed on, put off, postponed, gave up on, sick to, tired to,
    busy to, so done with, putting off, avoiding, lazy to, flaked on, blew off, abandoned
""")
# How the title of a habit to avoid begins.
AVOIDANCE = join_phrases("no, do not, never, avoid, stop, quit, limit, less, cut out, zero")
CONDITION = join_phrases("""
    if, whether, once, when, until, unless, after i, before i, later, tomorrow, next, hope, wonder,
    you think, every, usually, always, often, sometimes
""")
IMPERATIVE = join_phrases("get, getting")
# In a list of finished things, these mark an item that is not finished yet.
PRESENT_MARKER = join_phrases("""
    i am, i do, now, doing, still, left, remaining, to go, to do, time to, time for, tonight,
    this evening
""")
PLAN_MARKER = join_phrases("""
    will, going to, about to, plan to, planning to, planned to, want to, wanted to, need to,
    have to, had to, got to, hope to, should, would, could, might, may, must, later, tomorrow,
    soon, tried, try to, trying to, off to, ill, yet to, needs to, has to, to be done,
    got a reminder, help, thinking about, thinking of, heading, on my way, intend to, aiming to
""")
QUESTION_OPENING = join_phrases("""
    did i, have i, had i, do i, am i, was i, is, are, was, has, does, how, what, when, why, which,
    where, who, should i, did you, have you
""")
STRUGGLE = join_phrases("""
    help, struggle, struggling, keep missing, keep forgetting, keep skipping, always forget,
    always miss, miss, hard, difficult, trouble, hate, boring, tips, advice, improve, better,
    stick to, consistent, how, why, when, what time, how often, bored, tired of, not want to,
    anymore, usually, stopped, used to, how many, keep putting off, never, dread, chore,
    this week, lately, recently
""")
PRONOUN = join_phrases("it, that, that one")
OTHER_PERSON = join_phrases("""
    he, she, they, mum, mom, mother, dad, father, grandma, grandpa, gran, nan, sister, brother,
    wife, husband, partner, son, daughter, kids, friend, parents
""")
EVERYTHING = join_phrases("""
    everything, all, it all, them all, all my tasks, all my habits, the lot, all of it,
    all of them, all tasks, every task
""")
TODAY = join_phrases("today, tonight, this morning, this afternoon, this evening")
YESTERDAY = join_phrases("""
    yesterday, last night, yesterday morning, yesterday afternoon, yesterday evening
""")
UNSUPPORTED_RECURRENCE = join_phrases("""
    today, tonight, tomorrow, next week, every other day, every other week, every other, monthly,
    every month, once a month, twice a month, every year, every hour, twice a day, fortnightly,
    every second day, every few days, every 2 days, every two days, every 2 weeks,
    every two weeks, morning and night, morning and evening, twice daily, hourly
""")

DAY_PARTS: dict[str, DisplayGroup] = {
    "morning": "morning",
    "afternoon": "daily",
    "day": "daily",
    "evening": "night",
    "night": "night",
    "bedtime": "night",
}
DAY_PART_PHRASES: dict[str, DisplayGroup] = {
    "when i wake up": "morning",
    "first thing": "morning",
    "before bed": "night",
    "before i sleep": "night",
    "nightly": "night",
    "daily": "daily",
}
TITLE_DAY_PARTS: dict[str, DisplayGroup] = DAY_PARTS | {
    "wake": "morning",
    "get up": "morning",
    "breakfast": "morning",
    "dinner": "night",
    "to bed": "night",
    "sleep": "night",
    "lights out": "night",
}
_NUMBER_NAMES = "one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve"
NUMBERS = {name: number for number, name in enumerate(split_phrases(_NUMBER_NAMES), 1)}
COUNTS = NUMBERS | {"once": 1, "twice": 2, "thrice": 3, "a couple of": 2}
CANDIDATE_INDEXES = {"first": 0, "second": 1, "third": 2, "last": -1}
