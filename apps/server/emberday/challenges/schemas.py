from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from emberday.accounts.codes import EnteredCode
from emberday.friends.schemas import NamedUser
from emberday.schemas import NULL_AS_DEFAULT, ApiModel, CalendarDate, Note, Title

ChallengeMetric = Literal["completions", "xp"]
ChallengeScope = Literal["all", "selected"]
ChallengeStatus = Literal["upcoming", "active", "ended"]
PaceStatus = Literal["finished", "on_pace", "behind"]
ChallengeTarget = Annotated[int, Field(ge=1, le=1_000_000)]
TaskIds = Annotated[list[UUID], Field(max_length=500)]


class CreateChallengeRequest(ApiModel):
    """`taskIds` are the owner's tasks that count when `scope` is `selected`."""

    title: Title
    goal_text: Note
    metric: ChallengeMetric
    target: ChallengeTarget
    start_date: CalendarDate
    end_date: CalendarDate
    scope: Annotated[ChallengeScope, NULL_AS_DEFAULT] = "all"
    task_ids: TaskIds | None = None


class EditChallengeRequest(ApiModel):
    """An omitted field is unchanged. `metric` and `startDate` can change only while upcoming."""

    title: Title | None = None
    goal_text: Note | None = None
    metric: ChallengeMetric | None = None
    target: ChallengeTarget | None = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None


class PreviewChallengeRequest(ApiModel):
    invite_code: EnteredCode


class JoinChallengeRequest(ApiModel):
    """`taskIds` are the caller's tasks that count when the challenge's `scope` is `selected`."""

    invite_code: EnteredCode
    task_ids: TaskIds | None = None


class ChallengeTasksRequest(ApiModel):
    task_ids: TaskIds


class ChallengeSummary(ApiModel):
    id: UUID
    title: str
    goal_text: str
    metric: ChallengeMetric
    scope: ChallengeScope
    target: int
    start_date: date
    end_date: date
    status: ChallengeStatus
    owner: NamedUser | None = Field(description="Null if the owner left or is hidden.")
    member_count: int
    max_member_count: int


class ChallengePreview(ChallengeSummary):
    is_member: bool


class ChallengeMember(NamedUser):
    """`progress` can exceed the target. Equal progress shares a rank."""

    progress: int
    rank: int


class ChallengePace(ApiModel):
    status: PaceStatus
    days_left: int = Field(description="The days after today: 0 on the last day.")
    required_per_day: int = Field(description="Reaches the target by `endDate`, counting today.")


class ChallengeDetail(ChallengeSummary):
    """`members` are sorted by rank, and are the final results once `status` is `ended`."""

    invite_code: str
    ended_early_at: datetime | None
    is_owner: bool
    members: list[ChallengeMember]
    own_member: ChallengeMember
    own_task_ids: list[UUID]
    own_pace: ChallengePace | None = Field(description="Null unless `status` is `active`.")


class ChallengeList(ApiModel):
    challenges: list[ChallengeDetail]
