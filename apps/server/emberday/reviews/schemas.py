from datetime import date
from typing import Literal

from emberday.schemas import ApiModel
from emberday.sync.base import SyncedRow

ReviewPeriod = Literal["week", "month", "year"]


class ReviewStats(ApiModel):
    due_count: int
    done_count: int


class ReviewRow(SyncedRow):
    period: ReviewPeriod
    start_date: date
    stats: ReviewStats
    ai_summary: str | None = None
