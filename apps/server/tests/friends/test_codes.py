import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from emberday.accounts.codes import MAX_FAILURE_COUNT, normalize_code
from emberday.database import POOL_SIZE
from tests.friends.support import add_friend, enter_friend_code
from tests.support.account import NOW
from tests.support.responses import get_error

# Longer than any generated code.
UNKNOWN_CODE = "UNKNOWN"


async def enter_unknown_codes(account, attempt_count):
    attempts = (enter_friend_code(account, UNKNOWN_CODE) for _ in range(attempt_count))
    return Counter(response.status_code for response in await asyncio.gather(*attempts))


@pytest.mark.parametrize("entered_code", ["koi4qx", "KOI 4QX", "KOI-4QX", "K014QX", "KOI\u00a04QX"])
def test_normalization_accepts_common_variants(entered_code):
    assert normalize_code(entered_code) == "KOI4QX"


async def test_entered_code_is_normalized(account, other_account):
    response = await enter_friend_code(account, "-".join(other_account.friend_code.lower()))

    assert response.json()["userId"] == other_account.user_id


@pytest.mark.parametrize("entered_code", ["", "A" * 33, "AB\x00CDE"])
async def test_invalid_code_is_refused(account, entered_code):
    assert get_error(await enter_friend_code(account, entered_code)) == (422, "invalid_request")


async def test_limit_holds_for_more_concurrent_attempts_than_connections(account):
    status_counts = await enter_unknown_codes(account, MAX_FAILURE_COUNT + POOL_SIZE)

    assert status_counts == {404: MAX_FAILURE_COUNT, 429: POOL_SIZE}


async def test_correct_code_is_refused_at_the_limit(account, other_account):
    await enter_unknown_codes(account, MAX_FAILURE_COUNT)

    response = await enter_friend_code(account, other_account.friend_code)

    assert get_error(response) == (429, "too_many_attempts")


async def test_correct_code_leaves_the_failure_count_unchanged(account, other_account):
    await enter_unknown_codes(account, MAX_FAILURE_COUNT - 1)

    await add_friend(account, other_account)

    assert await enter_unknown_codes(account, 2) == {404: 1, 429: 1}


async def test_each_failure_expires_after_an_hour(account, clock):
    await enter_unknown_codes(account, 3)
    clock.set_now(NOW + timedelta(minutes=30))
    await enter_unknown_codes(account, MAX_FAILURE_COUNT - 3)

    clock.set_now(NOW + timedelta(minutes=61))

    assert await enter_unknown_codes(account, 4) == {404: 3, 429: 1}


async def test_limit_is_per_account(account, other_account):
    await enter_unknown_codes(account, MAX_FAILURE_COUNT)

    assert await enter_unknown_codes(other_account, 1) == {404: 1}


@pytest.mark.parametrize("path", ["/challenges/join", "/challenges/preview"])
async def test_invite_codes_share_the_limit(account, path):
    await enter_unknown_codes(account, MAX_FAILURE_COUNT - 1)

    errors = [get_error(await account.post(path, {"inviteCode": UNKNOWN_CODE})) for _ in range(2)]

    assert errors == [(404, "code_not_found"), (429, "too_many_attempts")]
