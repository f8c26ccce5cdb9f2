"""The base model and the field types that every API schema shares."""

from datetime import UTC, date, datetime
from typing import Annotated
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticUseDefault

MAX_TITLE_LENGTH = 80


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        # Input holds user text, which must not reach logs through exceptions.
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


def limit_text(min_length: int, max_length: int) -> StringConstraints:
    """Limit text by code points and exclude U+0000. Pydantic rejects unpaired surrogates."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


# The excluded names are files in the system's zoneinfo directory that no device can resolve.
_TIMEZONES = available_timezones() - {"Factory", "localtime"}


def _check_timezone(timezone: str) -> str:
    if timezone not in _TIMEZONES:
        raise ValueError(f"{timezone!r} is not an IANA time zone")
    return timezone


def _convert_to_utc(timestamp: datetime) -> datetime:
    """PostgreSQL parses offsets only up to 15:59, and RFC 3339 allows 23:59."""
    return timestamp.astimezone(UTC)


def _replace_null_with_default(value: object) -> object:
    if value is None:
        raise PydanticUseDefault
    return value


NULL_AS_DEFAULT = BeforeValidator(_replace_null_with_default)

Title = Annotated[str, limit_text(1, MAX_TITLE_LENGTH)]
Note = Annotated[str, limit_text(0, 500)]
Timezone = Annotated[str, limit_text(1, 64), AfterValidator(_check_timezone)]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 12, 31))]
TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Weekday = Annotated[int, Field(ge=1, le=7)]
# The bounds keep time zone conversion from overflowing `datetime`.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC)),
    AfterValidator(_convert_to_utc),
]
