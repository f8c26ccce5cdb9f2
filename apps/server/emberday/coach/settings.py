import logging

from pydantic import Field, SecretStr, ValidationInfo, field_validator

from emberday.coach.builtin.engine import BuiltInEngine
from emberday.coach.engine import CoachEngine
from emberday.settings import EnvironmentSettings

logger = logging.getLogger(__name__)


class CoachSettings(EnvironmentSettings):
    coach_model_url: str | None = Field(default=None, pattern=r"^https?://")
    coach_model_name: str = ""
    # The client requires a key even for a server that checks none.
    coach_model_api_key: SecretStr = SecretStr("unused")

    @field_validator("coach_model_name")
    @classmethod
    def require_name_with_url(cls, name: str, info: ValidationInfo) -> str:
        if info.data.get("coach_model_url") and not name:
            raise ValueError("required when COACH_MODEL_URL is set")
        return name


def create_coach_engine(settings: CoachSettings) -> CoachEngine:
    if settings.coach_model_url is None:
        logger.info("The coach runs the built-in, rule-based engine.")
        return BuiltInEngine()
    # Imported here, because the openai package takes 20 MB and a quarter of the start-up time.
    from emberday.coach.model.engine import ModelEngine

    logger.info("The coach runs the model %s.", settings.coach_model_name)
    return ModelEngine(
        settings.coach_model_url,
        settings.coach_model_name,
        settings.coach_model_api_key.get_secret_value(),
    )
