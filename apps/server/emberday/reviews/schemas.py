from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from emberday.habits.schemas import RoutineKind
from emberday.schemas import ApiModel, CalendarDate, Weekday
from emberday.sync.base import SyncedRow

ReviewPeriod = Literal["week", "month", "year"]


class ReviewRequest(ApiModel):
    period: ReviewPeriod
    start_date: CalendarDate = Field(
        description="A Monday, the first of a month or 1 January, and not after today."
    )


class ReviewRate(ApiModel):
    done_count: int
    due_count: int
    percent: int | None = Field(description="Null when `dueCount` is 0.")


class DateRangeRate(ReviewRate):
    start_date: date
    end_date: date


class RoutineRate(ReviewRate):
    routine_id: UUID
    name: str
    kind: RoutineKind
    best_streak: int = Field(description="The longest streak within the period.")


class TaskRate(ReviewRate):
    task_id: UUID
    title: str
    is_deleted: bool


class WeekdayRate(ReviewRate):
    weekday: Weekday


class GoalRate(ReviewRate):
    goal_id: UUID
    title: str
    target_date: date | None


class ReviewStats(ReviewRate):
    """A snapshot that holds its own names and titles.

    The best and weakest task and weekday leave out today, which is unfinished. Each pair is null
    unless the rates differ.
    """

    generated_at: datetime
    end_date: date = Field(description="The last date of the period.")
    covered_end_date: date = Field(description="The last date counted: `endDate`, or today.")
    is_running: bool = Field(description="Whether the period had not ended at `generatedAt`.")
    open_count: int = Field(description="The tasks still to do today, which `dueCount` omits.")
    previous_period: DateRangeRate
    percent_point_change: int | None = Field(description="Null when either period has no rate.")
    chart: list[DateRangeRate] = Field(
        description="Each date of a week or month, or each month of a year, future ones included."
    )
    xp: int
    perfect_day_count: int
    focus_minutes: int = Field(description="The work minutes of completed cycles.")
    routines: list[RoutineRate]
    best_task: TaskRate | None
    weakest_task: TaskRate | None
    best_weekday: WeekdayRate | None
    weakest_weekday: WeekdayRate | None
    goals: list[GoalRate]


class ReviewRow(SyncedRow):
    """`aiSummary` is null until the coach engine has worded these `stats`."""

    period: ReviewPeriod
    start_date: date
    stats: ReviewStats
    ai_summary: str | None = None
