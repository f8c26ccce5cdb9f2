import pytest

from dev.samples.accounts import add_sample_accounts
from tests.friends.support import list_friend_names
from tests.support.account import NOW, Account


@pytest.fixture
async def sample_account(client, session_factory):
    await add_sample_accounts(session_factory, NOW)
    return await Account.sign_in(client, "maya")


async def test_sample_account_has_friends(sample_account):
    expected_names = ["Imani", "Jun", "Lea", "Oskar", "Priya", "Tomás"]
    assert await list_friend_names(sample_account) == expected_names


async def test_sample_challenges_cover_every_status_and_scope(sample_account):
    challenges = (await sample_account.get("/challenges")).json()["challenges"]

    assert [(challenge["status"], challenge["scope"]) for challenge in challenges] == [
        ("active", "all"),
        ("active", "selected"),
        ("upcoming", "all"),
        ("ended", "all"),
    ]


async def test_free_and_pro_sample_accounts_do_not_tie(sample_account):
    entries = (await sample_account.get("/leaderboards/friends")).json()["entries"]

    ranks = {entry["displayName"]: entry["rank"] for entry in entries}
    assert ranks["Maya"] < ranks["Imani"]
