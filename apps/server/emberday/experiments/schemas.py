import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from emberday.habits.schemas import TaskChildPayload
from emberday.schemas import ApiModel, CalendarDate, limit_text
from emberday.sync.base import RowPayload, RowReference, SyncedRow

Variant = Literal["A", "B"]
VariantDescription = Annotated[str, limit_text(1, 500)]
Verdict = Literal["winner", "leaning", "too_close"]
VerdictReason = Literal[
    "significant", "not_significant", "too_few_logs", "still_running", "untried_variant"
]


class InsightRequest(ApiModel):
    experiment_id: UUID


class VariantResult(ApiModel):
    description: str
    log_count: int
    mean_score: float | None = Field(description="Rounded to one decimal; null without logs.")


class DailyScore(ApiModel):
    date: dt.date
    variant: Variant
    score: int


class ExperimentResult(ApiModel):
    """A snapshot. It is out of date when `dailyScores` differs from the experiment's logs."""

    verdict: Verdict
    reason: VerdictReason
    leading_variant: Variant | None = Field(description="Null when `verdict` is `too_close`.")
    p_value: float | None = Field(description="Two-sided; null until both variants have a log.")
    mean_difference: float | None = Field(description="The distance between the two `meanScore`s.")
    task_title: str
    variant_a: VariantResult
    variant_b: VariantResult
    log_count: int
    planned_log_count: int
    daily_scores: list[DailyScore] = Field(description="The analysed logs, in date order.")
    generated_at: dt.datetime


class ExperimentPayload(TaskChildPayload):
    variant_a: VariantDescription
    variant_b: VariantDescription
    days: int = Field(ge=6, le=30)
    status: Literal["running", "done"]


class ExperimentRow(ExperimentPayload, SyncedRow):
    insight: str | None = None
    result: ExperimentResult | None = None
    created_at: dt.datetime


class ExperimentLogPayload(RowPayload):
    experiment_id: UUID
    date: CalendarDate
    variant: Variant
    score: int = Field(ge=1, le=5)

    def list_references(self) -> list[RowReference]:
        return [RowReference("experiments", self.experiment_id)]


class ExperimentLogRow(ExperimentLogPayload, SyncedRow):
    pass
