"""Every achievement.

One unlocks when its metric first reaches `target`, so a new entry needs a data migration for the
users who are already past it.
"""

from typing import Literal, NamedTuple

AchievementMetric = Literal[
    "completions",
    "streak",
    "level",
    "friends",
    "challenges",
    "goals",
    "capsules",
    "focus",
    "experiments",
]


class Achievement(NamedTuple):
    code: str
    metric: AchievementMetric
    target: int
    title: str
    rule: str


ACHIEVEMENTS = [
    Achievement("first_task", "completions", 1, "First task", "Complete a task."),
    Achievement("tasks_50", "completions", 50, "50 tasks", "Complete 50 tasks."),
    Achievement("tasks_250", "completions", 250, "250 tasks", "Complete 250 tasks."),
    Achievement("tasks_1000", "completions", 1_000, "1,000 tasks", "Complete 1,000 tasks."),
    Achievement("tasks_5000", "completions", 5_000, "5,000 tasks", "Complete 5,000 tasks."),
    Achievement("streak_3", "streak", 3, "3-day streak", "Keep a routine for 3 days."),
    Achievement("streak_7", "streak", 7, "7-day streak", "Keep a routine for 7 days."),
    Achievement("streak_14", "streak", 14, "14-day streak", "Keep a routine for 14 days."),
    Achievement("streak_30", "streak", 30, "30-day streak", "Keep a routine for 30 days."),
    Achievement("streak_100", "streak", 100, "100-day streak", "Keep a routine for 100 days."),
    Achievement("streak_365", "streak", 365, "365-day streak", "Keep a routine for 365 days."),
    Achievement("level_5", "level", 5, "Level 5", "Reach level 5."),
    Achievement("level_10", "level", 10, "Level 10", "Reach level 10."),
    Achievement("level_20", "level", 20, "Level 20", "Reach level 20."),
    Achievement("first_friend", "friends", 1, "First friend", "Add a friend."),
    Achievement("friends_5", "friends", 5, "Good company", "Have 5 friends."),
    Achievement("first_challenge", "challenges", 1, "First challenge", "Join a challenge."),
    Achievement("first_goal", "goals", 1, "First goal", "Set a goal."),
    Achievement("first_capsule", "capsules", 1, "Dear future me", "Seal a time capsule."),
    Achievement("first_focus", "focus", 1, "In the zone", "Finish a focus cycle."),
    Achievement("first_experiment", "experiments", 1, "Scientist", "Finish an experiment."),
]
