import pytest


async def test_grant_makes_the_account_pro(account, invoke_command):
    await invoke_command("grant-pro", account.friend_code.lower())

    assert (await account.pull_profile())["plan"] == "pro"


@pytest.mark.parametrize(
    ("receipt", "expected_end_date"), [("dev:monthly", "2027-03-04"), ("dev:lapsed", "2027-02-01")]
)
async def test_grant_starts_at_the_later_of_now_and_the_paid_period(
    account, invoke_command, receipt, expected_end_date
):
    await account.purchase_pro(receipt)

    result = await invoke_command("grant-pro", account.friend_code, "--days", "10")

    assert result.output == f"{account.friend_code} is Pro until {expected_end_date}.\n"


async def test_unknown_friend_code_is_a_usage_error(account, invoke_command):
    result = await invoke_command("grant-pro", "NOSUCHCODE")

    assert result.exit_code == 2
    assert "No account has the friend code NOSUCHCODE" in result.output
