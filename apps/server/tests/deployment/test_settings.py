import re

import pytest
from sqlalchemy import func, select
from typer.testing import CliRunner

from emberday.cli import cli
from emberday.command_database import open_configured_engine

pytestmark = pytest.mark.usefixtures("production_environment")


def list_refused_settings(command):
    result = CliRunner().invoke(cli, command)
    assert result.exit_code == 1
    return sorted(re.findall(r"Invalid setting (\w+)", result.output))


@pytest.mark.parametrize(
    ("command", "names"),
    [
        ("migrate", ["DATABASE_URL"]),
        ("worker", ["DATABASE_URL"]),
        ("serve", ["DATABASE_URL", "OIDC_AUDIENCES", "OIDC_ISSUER"]),
    ],
)
def test_every_missing_setting_is_named(monkeypatch, command, names):
    for name in names:
        monkeypatch.delenv(name)

    assert list_refused_settings(command) == names


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "sqlite:///emberday.db"),
        ("DATABASE_URL", "postgresql://localhost:port/emberday"),
        ("OIDC_ISSUER", "issuer"),
        ("OIDC_AUDIENCES", ","),
    ],
)
def test_invalid_setting_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    assert list_refused_settings("serve") == [name]


def test_unreachable_database_is_reported_by_its_setting(monkeypatch, unreachable_url):
    monkeypatch.setenv("DATABASE_URL", unreachable_url.replace("http", "postgresql"))

    assert CliRunner().invoke(cli, "migrate").output.startswith("Cannot connect to DATABASE_URL")


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+asyncpg"])
async def test_database_url_takes_libpq_parameters(monkeypatch, engine, scheme):
    parameters = {"sslmode": "prefer", "application_name": "emberday-test"}
    url = engine.url.set(drivername=scheme).update_query_dict(parameters)
    monkeypatch.setenv("DATABASE_URL", url.render_as_string(hide_password=False))

    async with open_configured_engine() as configured, configured.connect() as connection:
        application_name = await connection.scalar(select(func.current_setting("application_name")))

    assert application_name == "emberday-test"
