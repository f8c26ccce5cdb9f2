from typing import Annotated, Self

from pydantic import AfterValidator, BeforeValidator, Field, ValidationError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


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


def _check_database_url(database_url: str) -> str:
    try:
        make_url(database_url)
    except (ArgumentError, ValueError):
        # The parser's message can quote the password.
        raise ValueError("expected postgresql://user:password@host:port/database") from None
    return database_url


class DatabaseSettings(EnvironmentSettings):
    database_url: Annotated[str, AfterValidator(_check_database_url)] = Field(
        pattern=r"^postgres(ql)?(\+asyncpg)?://"
    )


def _split_commas(value: str) -> list[str]:
    return value.replace(",", " ").split()


class OidcSettings(EnvironmentSettings):
    oidc_issuer: str = Field(pattern=r"^https?://")
    oidc_audiences: Annotated[
        list[str], NoDecode, BeforeValidator(_split_commas), Field(min_length=1)
    ]
