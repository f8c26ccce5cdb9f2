from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import Field

from emberday.schemas import NULL_AS_DEFAULT, ApiModel, Timestamp, Timezone, limit_text
from emberday.sync.base import RowPayload, SyncedRow

MAX_DISPLAY_NAME_LENGTH = 40

CoachPersonality = Literal["supportive", "balanced", "tough"]


class ProfilePayload(RowPayload):
    display_name: Annotated[str, limit_text(1, MAX_DISPLAY_NAME_LENGTH)]
    timezone: Timezone
    coach_personality: CoachPersonality
    share_schedule: bool
    show_on_global_leaderboard: bool
    # Free text, so that a newer app can add a theme without a server release.
    theme: Annotated[str, limit_text(1, 40)]
    color_scheme: Annotated[Literal["system", "light", "dark"], NULL_AS_DEFAULT] = "system"
    notify_streak_risk: Annotated[bool, NULL_AS_DEFAULT] = True
    notify_progress: Annotated[bool, NULL_AS_DEFAULT] = True
    onboarded_at: Timestamp | None = None


class ProfileRow(ProfilePayload, SyncedRow):
    friend_code: str
    xp: int = 0
    level: int = 0
    plan: Literal["free", "pro"] = "free"
    pro_until: datetime | None = None
    completion_count: int = Field(default=0, exclude=True)
    weekly_xp: int = Field(default=0, exclude=True)
    weekly_xp_start_date: date | None = Field(default=None, exclude=True)
    achievement_progress: dict[str, int] = Field(default_factory=dict, exclude=True)
    deletion_requested_at: datetime | None = Field(default=None, exclude=True)


class SignInRequest(ApiModel):
    id_token: Annotated[str, limit_text(1, 16_384)]


class SignInResponse(ApiModel):
    token: str
    profile: ProfileRow
    deletion_cancelled: bool
    server_time: datetime
