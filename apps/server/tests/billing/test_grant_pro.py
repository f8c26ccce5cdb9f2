import asyncio

import pytest
from typer.testing import CliRunner

from emberday.cli import cli


@pytest.fixture
def grant_pro(engine, clock, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", engine.url.render_as_string(hide_password=False))
    monkeypatch.setattr("emberday.billing.commands.SystemClock", lambda: clock)

    async def invoke_command(*arguments):
        # The command starts its own event loop.
        return await asyncio.to_thread(CliRunner().invoke, cli, ["grant-pro", *arguments])

    return invoke_command


async def test_grant_makes_the_account_pro(account, grant_pro):
    await grant_pro(account.friend_code.lower())

    assert (await account.pull_profile())["plan"] == "pro"


@pytest.mark.parametrize(
    ("receipt", "expected_end_date"), [("dev:monthly", "2027-03-04"), ("dev:lapsed", "2027-02-01")]
)
async def test_grant_starts_at_the_later_of_now_and_the_paid_period(
    account, grant_pro, receipt, expected_end_date
):
    await account.purchase_pro(receipt)

    result = await grant_pro(account.friend_code, "--days", "10")

    assert result.output == f"{account.friend_code} is Pro until {expected_end_date}.\n"


async def test_unknown_friend_code_is_a_usage_error(account, grant_pro):
    result = await grant_pro("NOSUCHCODE")

    assert result.exit_code == 2
    assert "No account has the friend code NOSUCHCODE" in result.output
