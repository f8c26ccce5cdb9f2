from typing import Any

from sqlalchemy import bindparam, case

from emberday.accounts.schemas import ProfileRow
from emberday.capsules.schemas import TimeCapsuleRow
from emberday.coach.schemas import ChatMessageRow
from emberday.experiments.schemas import ExperimentLogRow, ExperimentRow
from emberday.focus.schemas import FocusSessionRow
from emberday.habits.schemas import CompletionRow, GoalRow, RoutineRow, SubtaskRow, TaskRow
from emberday.models.accounts import Profile
from emberday.models.coach import ChatMessage
from emberday.models.habits import Completion, Goal, Routine, Subtask, Task
from emberday.models.progress import Streak, UserAchievement
from emberday.models.tools import Experiment, ExperimentLog, FocusSession, Review, TimeCapsule
from emberday.progress.schemas import StreakRow, UserAchievementRow
from emberday.reviews.schemas import ReviewRow
from emberday.sync.base import TableName
from emberday.sync.sync_table import SyncTable

# Computed on each read from the `now` parameter, because Pro lapses without a write.
_PLAN = case((Profile.pro_until > bindparam("now"), "pro"), else_="free").label("plan")

PROFILES = SyncTable("profiles", Profile, ProfileRow, _PLAN)
ROUTINES = SyncTable("routines", Routine, RoutineRow)
GOALS = SyncTable("goals", Goal, GoalRow)
TASKS = SyncTable("tasks", Task, TaskRow)
SUBTASKS = SyncTable("subtasks", Subtask, SubtaskRow)
COMPLETIONS = SyncTable("completions", Completion, CompletionRow)
FOCUS_SESSIONS = SyncTable("focusSessions", FocusSession, FocusSessionRow)
EXPERIMENTS = SyncTable("experiments", Experiment, ExperimentRow)
EXPERIMENT_LOGS = SyncTable("experimentLogs", ExperimentLog, ExperimentLogRow)
TIME_CAPSULES = SyncTable("timeCapsules", TimeCapsule, TimeCapsuleRow)
CHAT_MESSAGES = SyncTable("chatMessages", ChatMessage, ChatMessageRow)
STREAKS = SyncTable("streaks", Streak, StreakRow)
USER_ACHIEVEMENTS = SyncTable("userAchievements", UserAchievement, UserAchievementRow)
REVIEWS = SyncTable("reviews", Review, ReviewRow)

# In write order: a table follows those that it references.
SYNC_TABLES: list[SyncTable[Any]] = [
    ROUTINES,
    GOALS,
    TASKS,
    SUBTASKS,
    COMPLETIONS,
    FOCUS_SESSIONS,
    EXPERIMENTS,
    EXPERIMENT_LOGS,
    TIME_CAPSULES,
    CHAT_MESSAGES,
    STREAKS,
    USER_ACHIEVEMENTS,
    REVIEWS,
    PROFILES,
]
TABLE_BY_NAME: dict[TableName, SyncTable[Any]] = {table.name: table for table in SYNC_TABLES}
