from emberday.coach.builtin.engine import BuiltInEngine
from emberday.coach.engine import CoachEngine
from emberday.settings import EnvironmentSettings


class CoachSettings(EnvironmentSettings):
    pass


def create_coach_engine(settings: CoachSettings) -> CoachEngine:
    return BuiltInEngine()
