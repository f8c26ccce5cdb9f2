"""The routines of the sample accounts."""

from datetime import time
from typing import NamedTuple

from emberday.habits.schemas import ALL_WEEKDAYS

FRIDAY = 5


class SampleTask(NamedTuple):
    title: str
    usual_time: time
    reminder_time: str | None = None
    subtask_titles: tuple[str, ...] = ()
    has_goal: bool = False
    is_missed_on_fridays: bool = False


class SampleRoutine(NamedTuple):
    name: str
    kind: str
    weekdays: list[int]
    # Random misses are all older than this many days.
    recent_day_count: int
    tasks: list[SampleTask]


FREE_ACCOUNT_ROUTINES = [
    SampleRoutine(
        "Slow start",
        "morning",
        ALL_WEEKDAYS,
        23,
        [
            SampleTask("Drink a glass of water", time(7, 0)),
            SampleTask("Make the bed", time(7, 10)),
            SampleTask("Stretch", time(7, 35), "07:30", ("Hamstrings", "Shoulders"), has_goal=True),
        ],
    ),
    SampleRoutine(
        "Keep moving",
        "daily",
        ALL_WEEKDAYS,
        7,
        [
            SampleTask(
                "Walk after lunch", time(14, 20), "13:00", has_goal=True, is_missed_on_fridays=True
            ),
            SampleTask("Practise Spanish", time(17, 45)),
            SampleTask("Eat a piece of fruit", time(16, 0)),
        ],
    ),
    SampleRoutine(
        "Wind down",
        "night",
        ALL_WEEKDAYS,
        11,
        [SampleTask("Read 10 pages", time(21, 30), "21:30"), SampleTask("Journal", time(22, 0))],
    ),
    SampleRoutine(
        "Sunday reset",
        "weekly",
        [7],
        28,
        [SampleTask("Do the laundry", time(11, 0)), SampleTask("Plan the week", time(18, 0))],
    ),
]


PRO_ACCOUNT_ROUTINES = [
    SampleRoutine(
        "First light",
        "morning",
        ALL_WEEKDAYS,
        41,
        [
            SampleTask("Meditate", time(6, 30), "06:30"),
            SampleTask("Stretch", time(6, 45), subtask_titles=("Hips", "Calves", "Back")),
        ],
    ),
    SampleRoutine(
        "Midday break",
        "daily",
        ALL_WEEKDAYS,
        9,
        [
            SampleTask("Walk after lunch", time(13, 10), "13:00", has_goal=True),
            SampleTask("Practise piano", time(15, 30), is_missed_on_fridays=True),
        ],
    ),
    SampleRoutine(
        "Quiet evening",
        "night",
        ALL_WEEKDAYS,
        16,
        [
            SampleTask("Lay out tomorrow’s clothes", time(21, 0)),
            SampleTask("Read 10 pages", time(21, 45), "21:45"),
        ],
    ),
    SampleRoutine(
        "Running club",
        "weekly",
        [2, 6],
        35,
        [SampleTask("Run 5 km", time(18, 30), "18:00", has_goal=True)],
    ),
]
