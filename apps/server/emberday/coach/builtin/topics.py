"""The phrases that select a reply which takes no arguments."""

from emberday.coach.builtin.vocabulary import join_phrases

_ILLNESS = join_phrases("""
    sick, am ill, feel ill, feeling ill, been ill, was ill, unwell, poorly, flu, fever, covid,
    migraine, headache, have a cold, got a cold, caught a cold, bad cold, not feeling well,
    not feel well, not feeling good, not feel good, not feeling great, not well, under the weather,
    injured, injury, sprained, twisted my, hurt my, hurt myself, hurts, in pain, hospital, surgery,
    nauseous, throwing up, sore throat, food poisoning, cramps, stomach bug, ache, stomachache,
    toothache, backache, broke my leg, broke my arm, broke my ankle, broke my wrist, cough, dizzy,
    vomiting, infection, feel awful, feeling awful, feel terrible, feel rough
""")
SICK = f"(?<!not ){_ILLNESS}(?! of| and tired)"
DISCOURAGED = join_phrases("""
    give up, giving up, gave up, quit, quitting, the point, no point, pointless, hopeless, useless,
    failure, failing, unmotivated, motivation, motivate, motivated, demotivated, discouraged,
    overwhelmed, overwhelming, too much, too hard, burnt out, burned out, burnout, exhausted, tired,
    sick of, fed up, can not do this, can not keep up, not be bothered, why bother, not feel like,
    lazy, stressed, anxious, depressed, sad, feel down, feeling down, feeling low, bad day,
    rough day, rough week, i suck, no energy, pep talk, fell off, off track, stuck, frustrated,
    so done, done with this, not working, nothing works, getting nowhere, feel guilty, did nothing,
    lonely
""")
UNDO = join_phrases(
    "undo, uncheck, untick, unmark, as not done, as undone, by mistake, by accident"
)
PAUSE = join_phrases("""
    pause, resume, unpause, a break, holiday, vacation, travelling, traveling, trip, day off,
    days off, week off, time off, rest day, away, freeze
""")
SKIP = join_phrases("skip")
DELETE = join_phrases("delete, remove, get rid of")
STREAK = join_phrases("streak, streaks, in a row, flame, chain, consecutive")
GOAL = join_phrases("goal, goals, target")
WORST_DAY = join_phrases("which day, which days, what day, worst day, hardest day, weakest day")
MISSED = join_phrases("""
    miss, missing, missed, skip most, skip the most, skipping, forget, forgetting, weakest, weak,
    worst, hardest, struggle, struggling, slipping, slip, behind, neglect, neglecting, least,
    going wrong, doing wrong, needs work, bad at
""")
STRONGEST = join_phrases("""
    best habit, best task, best at, good at, strongest, most consistent, going well, most reliable
""")
REMAINING = join_phrases("""
    left, remaining, remains, outstanding, due, next, agenda, the plan, my plan, my list, my tasks,
    my habits, my routines, my schedule, still need, still have, still to do, do today, do now,
    on today, for today, have today, pending, unfinished, to do list, todo, am i done, i not done,
    what is on, what do i have, what have i got, have not i done, what else, anything i forgot,
    anything i missed, do i have to do, do i need to do
""")
HISTORY = join_phrases("""
    what did i do, what have i done, what did i complete, what have i completed, what did i finish,
    what have i finished, what did i get done
""")
LEVEL = join_phrases("level, xp, points, achievement, achievements, badge, badges")
NEW_GOAL = join_phrases("add a goal, add a new goal, create a goal, create a new goal, set a goal")
NEW_ROUTINE = r"(?:add|create|make|start|build)(?: me)? an?(?: new)?(?: \w+)? routine"
RESTART = join_phrases("start over, start again, start fresh, fresh start, back on track")
UPBEAT = join_phrases("""
    i feel great, am feeling great, i feel good, am feeling good, i feel better, am feeling better,
    am better, am proud, so proud, great day, am back, am on fire
""")
PROGRESS = join_phrases("""
    how am i, how have i, how did i, how i am, how is it going, how are things, am i doing,
    progress, stats, statistics, summary, overview, report, recap, review, my week, this week,
    on track, improving, getting better, performance, trend, consistency, completion rate, check in,
    status, numbers, getting anywhere
""")
ADVICE = join_phrases("""
    advice, tip, tips, suggest, suggestion, suggestions, recommend, improve, do better, get better,
    focus on, work on, consistent, what should i, ideas, where do i start, build a habit,
    build habits, stick to, stick with
""")
TONE = join_phrases("nicer, kinder, gentler, tougher, stricter, harsh, personality, your tone")
HELP = join_phrases("help, you do, who are you, what are you, how does this work")
THANKS = join_phrases("thanks, thank you, cheers, bye, goodbye, good night, goodnight")
AGREEMENT = join_phrases("""
    yes, ok, okay, sure, do it, go ahead, sounds good, confirm, great, cool, nice, perfect, got it,
    will do
""")
REFUSAL = join_phrases("no, no thanks, never mind, nevermind, cancel, forget it, neither, not now")
