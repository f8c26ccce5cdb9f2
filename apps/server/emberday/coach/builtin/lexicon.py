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
    nah: no, todays: today, yesterdays: yesterday, @: at, cos: because, cuz: because,
    coz: because, bc: because, tmr: tomorrow, tomoz: tomorrow, 2day: today, 2nite: tonight,
    wk: week, wknd: weekend, hr: hour, hrs: hours, abt: about, rn: now, k: ok, kk: ok,
    thanx: thanks, thnx: thanks, hw: how, wot: what, shoulda: should have, tryna: trying to,
    imma: i will, mwf: mon wed fri, workday: weekday, workdays: weekdays,
    weeknight: weekday night, weeknights: weekday nights
""")

# The words whose typos are corrected, and real words that would be mistaken for such typos.
SPELLING_TARGETS = split_phrases("""
    add, create, task, tasks, habit, habits, remind, reminder, reminders, schedule, rename, move,
    change, remove, delete, reschedule, routine, routines, every, daily, morning, mornings,
    evening, evenings, afternoon, night, nights, week, weekly, weekday, weekdays, weekend,
    weekends, times, twice, three, today, tomorrow, yesterday, monday, mondays, tuesday, tuesdays,
    wednesday, wednesdays, thursday, thursdays, friday, fridays, saturday, saturdays, sunday,
    sundays, mark, done, just, finished, complete, completed, didnt, havent, forgot, skipped,
    missed, later, how, what, whats, doing, going, left, remaining, most, streak, streaks, goal,
    goals, progress, help, advice, giving, feel, feeling, motivation, sick, pause, please, thanks,
    the, and, with, did, miss, which, level, summary, overwhelmed, unmotivated, motivate,
    exhausted, discouraged, frustrated, quitting, failure, struggling, suggestions, recommend,
    consistent, vacation, holiday, migraine, headache, everything, already, minutes, earlier
""")
REAL_WORDS = split_phrases("""
    steak, steaks, compete, competed, mourning, crate, weakly, tree, there, tanks, thank, skimped,
    gaol, dog, dig, rewind, created, changed, removed, deleted, renamed, scheduled, latter,
    fueling, remainder, evenly, forget, messed, motivated, lever, summery, fell, suggestion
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
    medication: medicine, hydrate: water, apple: fruit, banana: fruit, mam: mum, mama: mum,
    papa: dad, hike: walk, novel: read, hoover: vacuum, tablet: medicine
""")
IDIOMS = _parse_pairs("""
    to bed: sleep, in bed: sleep, worked out: gym, work out: gym, phoned: call, spoke to: call,
    spoke with: call, talked to: call, talked with: call, facetimed: call, the washing: laundry,
    off the phone with: call
""")

PREPOSITIONS = split_phrases("""
    after, before, with, at, in, on, for, from, during, around, while, by, along, round
""")
_FUNCTION_WORDS = split_phrases("""
    i, me, my, the, a, an, some, of, to, it, that, this, is, am, are, was, be, been, have, has,
    had, do, did, doing, done, go, going, went, get, got, as, off, up, out, over, back, and, or,
    both, bit, more, one, task, habit, reminder, time, session, lesson, please, yes, all, about,
    can, mean, meant, forward, finish, getting, keep, feel, like, tell, manage, mark, complete,
    lunchtime, should, start, thing, things, stuff, times, last, happen, happens, myself, sesh,
    spent, few, couple, count, name, twice
""")
_MODIFIERS = split_phrases("""
    just, already, finally, also, too, now, earlier, yet, still, again, really, so, very, quick,
    little, nice, good, great, long, short, usual, daily, early, actually, literally, definitely,
    honestly, totally, properly, successfully, quickly, even, lovely, relaxing, brisk, gentle,
    proper, solid, decent, big, small, full, super, amazing
""")
_INTERJECTIONS = split_phrases("lol, haha, yay, woo, woohoo, phew, boom, omg, tbh, btw, ugh, oops")
# Words that say nothing about which task is meant.
FILLER_WORDS = {*PREPOSITIONS, *_FUNCTION_WORDS, *_MODIFIERS, *_INTERJECTIONS}
# Words too common to identify a task alone, and harmless when its title lacks them.
GENERIC_WORDS = split_phrases("""
    make, take, eat, drink, write, practise, study, play, piece, glass, cup, chapter, min, minute,
    hour, mile, km, entry, bottle
""")
# Words that cannot identify a task alone, and that its title must have.
PERIOD_WORDS = split_phrases("day, week, month, year")
