"""The phrases that select a reply which takes no arguments."""

from emberday.coach.builtin.vocabulary import OPENING, join_phrases

_ILLNESS = join_phrases("""
    sick, am ill, feel ill, feeling ill, been ill, was ill, unwell, poorly, flu, fever, covid,
    migraine, headache, have a cold, got a cold, caught a cold, bad cold, not feeling well,
    not feel well, not feeling good, not feel good, not feeling great, not well,
    under the weather, injured, injury, sprained, twisted my, hurt my, hurt myself, hurts,
    in pain, hospital, surgery, nauseous, throwing up, sore throat, food poisoning, cramps,
    stomach bug, ache, stomachache, toothache, backache, broke my leg, broke my arm,
    broke my ankle, broke my wrist, cough, dizzy, vomiting, infection, feel awful, feeling awful,
    feel terrible, feel rough, stinking cold, head cold, with a cold, hungover, hangover,
    a temperature, pulled a muscle, pulled my, back pain, knee pain, period pain, virus, threw up,
    coughing, concussion, bedridden, illness, recovering from, is killing me, caught a bug,
    got a bug, tummy bug, is sore, too sore, tested positive
""")
SICK = f"(?<!not ){_ILLNESS}(?! of| and tired)"
DISCOURAGED = join_phrases("""
    give up, giving up, gave up, quit, quitting, the point, no point, pointless, hopeless,
    useless, failure, unmotivated, motivation, motivated, demotivated, discouraged, overwhelmed,
    overwhelming, too much, too hard, burnt out, burned out, burnout, exhausted, tired, sick of,
    fed up, can not do this, can not keep up, not be bothered, why bother, not feel like, lazy,
    stressed, anxious, depressed, sad, feel down, feeling down, feeling low, bad day, rough day,
    rough week, i suck, no energy, fell off, off track, stuck, frustrated, so done,
    done with this, not working, nothing works, getting nowhere, feel guilty, did nothing, lonely,
    hate this, ruined, messed up, screwed up, blew it, hard time, just can not, not done anything,
    done nothing, like crap, feel rubbish, feel bad, feeling bad, terrible day, awful day,
    bad week, terrible week, drained, knackered, worn out, miserable, disappointed, ashamed,
    can not cope, not care anymore, over it, waste of time, not worth it, lost interest, in a rut,
    in a slump, no willpower, no discipline, not in the mood, a loser, not good enough,
    throw in the towel, throwing in the towel, had enough, ugh, meh, am failing,
    nothing is sticking, nothing sticks, not get out of bed
""")
MOTIVATION = join_phrases("""
    motivate, motivational, motivating, some motivation, need motivation, me motivation,
    get motivated, stay motivated, pep talk, hype me, pump me up, fire me up, cheer me, encourage,
    encouraging, encouragement, inspire, inspiring, inspiration, a push, push me, a boost, a kick,
    get me going, something nice, something positive
""")
CAUSE = join_phrases("""
    why do i, why am i, why can not i, why can i, why do not i, why i keep, why is it so hard,
    why is this so hard, holding me back, stopping me, in my way, going wrong, doing wrong,
    my problem, keep failing, always fail, keep falling off
""")
UNDO = join_phrases("""
    undo, uncheck, untick, unmark, as not done, as undone, by mistake, by accident, take it back,
    take that back, not actually do, accidentally, wrong task
""")
PAUSE = join_phrases("""
    pause, resume, unpause, a break, holiday, vacation, travelling, traveling, trip, day off,
    days off, week off, time off, rest day, away, freeze, out of town, on hold, abroad,
    weekend off, today off, tomorrow off
""")
SKIP = "(?:^|can i |how do i |if i |to |please )skip"
_DELETE_VERB = join_phrases(
    "delete, remove, get rid of, off my list, stop tracking, erase, archive"
)
DELETE = f"{_DELETE_VERB}|drop .* (?:task|habit)"
STREAK = join_phrases("streak, streaks, in a row, flame, chain, consecutive, kept it up")
GOAL = join_phrases("goal, goals, target")
WORST_DAY = join_phrases("""
    which day, which days, what day, worst day, hardest day, weakest day, what days, worst days,
    best day
""")
MISSED = join_phrases("""
    miss, missing, missed, skip most, skip the most, skipping, forget, forgetting, weakest, weak,
    worst, hardest, struggle, struggling, slipping, slip, behind, neglect, neglecting, least,
    needs work, bad at, avoid, avoiding, slacking, fail most, fail the most, lowest,
    falling short, needs attention, trouble with, do i skip, always skip, going badly, i never do
""")
STRONGEST = join_phrases("""
    best habit, best task, best at, strongest, most consistent, going well, most reliable,
    i good at, doing well at, easiest, never miss
""")
REMAINING = join_phrases("""
    left, remaining, remains, outstanding, due, next, agenda, the plan, my plan, my list,
    my tasks, my habits, my routines, my schedule, still need, still have, still to do, do today,
    do now, on today, for today, have today, pending, unfinished, to do list, todo, am i done,
    i not done, what is on, what do i have, what have i got, have not i done, what else,
    anything i forgot, anything i missed, do i have to do, do i need to do, what now, now what,
    today tasks, today list, today plan, today habits, today schedule, list everything,
    i finish everything, i do everything, i done everything, am i finished, my day, on my plate,
    still open, not done yet, anything else, up today, lined up, coming up, today look,
    tomorrow look, to go today, needs doing, i not ticked, i not finished, how much more,
    how many more tasks
""")
TOMORROW = r"^(?:and |what about |how about )?tomorrow(?: \?)?$"
HISTORY = join_phrases("""
    what did i do, what have i done, what did i complete, what have i completed,
    what did i finish, what have i finished, what did i get done, what did i miss,
    what have i missed, did i miss anything, have i missed anything, what did i skip,
    how was yesterday, how did yesterday, i do yesterday, how was today, how did today,
    how did i do today, what have i ticked, what have i logged, done so far
""")
LEVEL = join_phrases("""
    level, xp, points, achievement, achievements, badge, badges, levels, levelling, leveling, lvl,
    exp
""")
SOCIAL = join_phrases("""
    add a friend, add friends, add my friend, invite a friend, invite friends, friend code,
    leaderboard, leaderboards, join a challenge, create a challenge, start a challenge, my rank
""")
FOCUS_TIMER = join_phrases("focus timer, start a timer, start a pomodoro, start a focus session")
SETTINGS = join_phrases("""
    theme, dark mode, subscription, upgrade, export, import, my account, sign out, log out,
    time zone, timezone, settings
""")
NEW_GOAL = join_phrases("add a goal, add a new goal, create a goal, create a new goal, set a goal")
NEW_ROUTINE = r"(?:add|create|make|start|build)(?: me)? an?(?: new)?(?: \w+)? routine"
RESTART = join_phrases("start over, start again, start fresh, fresh start, back on track")
UPBEAT = join_phrases("""
    i feel great, am feeling great, i feel good, am feeling good, i feel better,
    am feeling better, am better, am proud, so proud, great day, am back, am on fire,
    feeling better now, smashing it, crushing it, killing it, on a roll
""")
PROGRESS = join_phrases("""
    how am i, how have i, how did i, how i am, how is it going, how are things, am i doing,
    progress, stats, statistics, summary, overview, report, recap, review, on track, improving,
    getting better, performance, trend, consistency, completion rate, check in, status, numbers,
    getting anywhere, past week, my month, this month, where do i stand, any good,
    how am i looking, how we doing, how are we doing, an update, update me, my score,
    success rate, percentage, been consistent, insights, analyse, analyze, feedback,
    getting worse, is this working, is it working, even working
""")
THIS_WEEK = join_phrases("this week, this weeks, my week, week so far")
LAST_WEEK = join_phrases("last week, last weeks, previous week")
ADVICE = join_phrases("""
    advice, tip, tips, suggest, suggestion, suggestions, recommend, improve, do better,
    get better, focus on, work on, consistent, what should i, ideas, where do i start,
    build a habit, build habits, stick to, stick with, where should i start, make it easier,
    make this easier, any idea, get the most
""")
TONE = join_phrases("nicer, kinder, gentler, tougher, stricter, harsh, personality, your tone")
HELP = join_phrases("""
    help, you do, who are you, what are you, how does this work, how do i add, how do i use,
    how do i mark, how do i move, how do i rename, can i ask, can i say, commands, are you a bot,
    are you an ai, are you ai, are you real, are you human
""")
THANKS = join_phrases("""
    thanks, thank you, cheers, bye, goodbye, good night, goodnight, appreciate it, appreciated,
    ta, see you, see ya
""")
GREETING = join_phrases("""
    how are you, how are you doing, what is up, sup, howdy, morning, evening, afternoon
""")
PLEASANTRY = f"{GREETING}|{THANKS}|{OPENING}"
AGREEMENT = join_phrases("""
    yes, ok, okay, sure, do it, go ahead, sounds good, confirm, great, cool, nice, perfect,
    got it, will do, alright, all right, fine, awesome, good idea, makes sense, fair enough, 👍, 👌
""")
REFUSAL = join_phrases("no, no thanks, never mind, nevermind, cancel, forget it, neither, not now")
