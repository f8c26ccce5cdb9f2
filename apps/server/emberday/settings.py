from typing import Annotated, Self

from pydantic import BeforeValidator, Field, ValidationError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    @classmethod
    def load_or_exit(cls) -> Self:
        """Read the environment, or exit with the name of each missing or invalid variable."""
        try:
            return cls()
        except ValidationError as error:
            lines = [
                f"Invalid setting {'.'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
                for detail in error.errors()
            ]
            raise SystemExit("\n".join(lines)) from None


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+asyncpg)?://")


def _split_commas(value: str) -> list[str]:
    return value.replace(",", " ").split()


class OidcSettings(EnvironmentSettings):
    oidc_issuer: str = Field(pattern=r"^https?://")
    oidc_audiences: Annotated[list[str], NoDecode, BeforeValidator(_split_commas)]
