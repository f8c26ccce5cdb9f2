"""Tables of single words: spellings, word forms, and what a word counts for in a task's name."""

from emberday.coach.builtin.vocabulary import split_phrases


def _parse_pairs(table: str) -> dict[str, str]:
    return dict(pair.split(": ") for pair in split_phrases(table))


# Keys have no apostrophe, except where the word without one has another meaning.
EXPANSIONS = _parse_pairs("""
    im: i am, ive: i have, i'll: i will, id: i would, we'll: we will, its: it is, thats: that is,
    whats: what is, hows: how is, whens: when is, lets: let us, didnt: did not, dont: do not,
    doesnt: does not, havent: have not, hasnt: has not, hadnt: had not, isnt: is not,
    arent: are not, wasnt: was not, cant: can not, cannot: can not, couldnt: could not,
    wont: will not, wouldnt: would not, shouldnt: should not, aint: am not, gonna: going to,
    wanna: want to, gotta: got to, pls: please, plz: please, thx: thanks, ty: thanks, u: you,
    r: are, ur: your, wat: what, wats: what is, ad: add, nite: night, tonite: tonight,
    tmrw: tomorrow, yday: yesterday, everyday: every day, yep: yes, yeah: yes, yup: yes, nope: no,
    nah: no, todays: today, yesterdays: yesterday, @: at
""")

# The words whose typos are corrected, and real words that would be mistaken for such typos.
SPELLING_TARGETS = split_phrases("""
    add, create, task, tasks, habit, habits, remind, reminder, reminders, schedule, rename, move,
    change, remove, delete, reschedule, routine, routines, every, daily, morning, mornings, evening,
    evenings, afternoon, night, nights, week, weekly, weekday, weekdays, weekend, weekends, times,
    twice, three, today, tomorrow, yesterday, monday, mondays, tuesday, tuesdays, wednesday,
    wednesdays, thursday, thursdays, friday, fridays, saturday, saturdays, sunday, sundays, mark,
    done, just, finished, complete, completed, didnt, havent, forgot, skipped, missed, later, how,
    what, whats, doing, going, left, remaining, most, streak, streaks, goal, goals, progress, help,
    advice, giving, feel, feeling, motivation, sick, pause, please, thanks, the, and, with, did
""")
REAL_WORDS = split_phrases("""
    steak, steaks, compete, competed, mourning, crate, weakly, tree, there, tanks, thank, skimped,
    gaol, dog, dig, rewind, created, changed, removed, deleted, renamed, scheduled, latter, fueling,
    remainder, evenly, forget
""")

BASE_FORMS = _parse_pairs("""
    ate: eat, eaten: eat, drank: drink, drunk: drink, made: make, ran: run, swam: swim,
    wrote: write, written: write, took: take, taken: take, slept: sleep, woke: wake, fed: feed,
    rode: ride, sang: sing, drew: draw, rang: ring, spoke: speak, swept: sweep, paid: pay,
    bought: buy, studied: study, tidied: tidy
""")
SYNONYMS = _parse_pairs("""
    jog: run, stroll: walk, diary: journal, book: read, workout: gym, mom: mum, mother: mum,
    father: dad, ring: call, practice: practise, bike: cycle, meds: medicine, pill: medicine,
    medication: medicine, hydrate: water, apple: fruit, banana: fruit
""")
IDIOMS = _parse_pairs("to bed: sleep, in bed: sleep, worked out: gym, work out: gym, phoned: call")

PREPOSITIONS = split_phrases("after, before, with, at, in, on, for, from, during, around, while")
# Words that say nothing about which task is meant.
FILLER_WORDS = PREPOSITIONS + split_phrases("""
    i, me, my, the, a, an, some, of, to, it, that, this, is, am, are, was, be, been, have, has, had,
    do, did, doing, done, go, going, went, get, got, as, off, up, out, over, back, and, or, just,
    already, finally, also, too, both, now, earlier, yet, still, again, really, so, very, quick,
    little, bit, nice, good, great, long, short, usual, more, one, task, habit, reminder, time,
    session, lesson, please, yes, all, about, round, can, mean, meant, daily, early, forward,
    finish, getting, keep, feel, like, tell, manage, mark, complete, by, lunchtime, should, start
""")
# Words too common to identify a task alone, and harmless when its title lacks them.
GENERIC_WORDS = split_phrases("""
    make, take, eat, drink, write, practise, study, play, piece, glass, cup, chapter, min, minute,
    hour
""")
# Words that cannot identify a task alone, and that its title must have.
PERIOD_WORDS = split_phrases("day, week, month, year")
