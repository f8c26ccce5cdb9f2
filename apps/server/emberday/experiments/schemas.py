from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from emberday.habits.schemas import TaskChildPayload
from emberday.schemas import ApiModel, CalendarDate, limit_text
from emberday.sync.base import RowPayload, RowReference, SyncedRow

Variant = Literal["A", "B"]
VariantDescription = Annotated[str, limit_text(1, 500)]


class ExperimentResult(ApiModel):
    verdict: Literal["winner", "leaning", "too_close"]
    leading_variant: Variant | None
    p_value: float
    log_count: int


class ExperimentPayload(TaskChildPayload):
    variant_a: VariantDescription
    variant_b: VariantDescription
    days: int = Field(ge=6, le=30)
    status: Literal["running", "done"]


class ExperimentRow(ExperimentPayload, SyncedRow):
    insight: str | None = None
    result: ExperimentResult | None = None
    created_at: datetime


class ExperimentLogPayload(RowPayload):
    experiment_id: UUID
    date: CalendarDate
    variant: Variant
    score: int = Field(ge=1, le=5)

    def list_references(self) -> list[RowReference]:
        return [RowReference("experiments", self.experiment_id)]


class ExperimentLogRow(ExperimentLogPayload, SyncedRow):
    pass
