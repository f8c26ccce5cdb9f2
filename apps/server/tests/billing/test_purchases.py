from datetime import UTC, datetime, timedelta

import pytest

from emberday.billing.receipts import UnavailableReceiptVerifier
from tests.support.account import NOW, Account
from tests.support.responses import get_error
from tests.support.services import replace_services


async def has_pro_access(account):
    response = await account.get(f"/friends/{account.user_id}/schedule")
    return response.json()["code"] != "pro_required"


async def test_new_account_has_no_pro_access(account):
    assert not await has_pro_access(account)


@pytest.mark.parametrize(
    ("receipt", "expected_plan", "expected_end_date"),
    [
        ("dev:monthly", "pro", "2027-02-22"),
        ("dev:yearly", "pro", "2028-01-22"),
        ("dev:lapsed", "free", "2027-01-21"),
    ],
)
async def test_purchase_returns_the_updated_profile(
    account, receipt, expected_plan, expected_end_date
):
    profile = (await account.post("/billing/purchases", {"receipt": receipt})).json()

    assert (profile["plan"], profile["proUntil"][:10]) == (expected_plan, expected_end_date)


async def test_purchase_reaches_other_devices(account):
    cursor = (await account.pull())["cursor"]

    await account.purchase_pro()

    [profile] = (await account.pull(cursor))["changes"]["profiles"]
    assert profile["plan"] == "pro"


async def test_purchase_leaves_other_accounts_free(account, other_account):
    await account.purchase_pro()

    assert not await has_pro_access(other_account)


async def test_unknown_receipt_is_refused(account):
    response = await account.post("/billing/purchases", {"receipt": "dev:forever"})

    assert get_error(response) == (422, "invalid_receipt")


async def test_production_verifier_refuses_a_dev_receipt(app, account):
    replace_services(app, receipt_verifier=UnavailableReceiptVerifier())

    response = await account.post("/billing/purchases", {"receipt": "dev:monthly"})

    assert get_error(response) == (422, "invalid_receipt")


async def test_sync_cannot_grant_pro(account):
    await account.update_profile(plan="pro", proUntil=NOW + timedelta(days=30))

    assert not await has_pro_access(account)


@pytest.mark.parametrize(
    ("now", "expected_plan"),
    [
        (datetime(2027, 8, 27, tzinfo=UTC), "pro"),
        (datetime(2027, 9, 25, 11, 59, tzinfo=UTC), "pro"),
        (datetime(2027, 9, 25, 12, 1, tzinfo=UTC), "free"),
    ],
)
async def test_pro_without_a_renewal_lasts_for_the_paid_period(client, clock, now, expected_plan):
    clock.set_now(datetime(2027, 8, 25, 12, tzinfo=UTC))
    account = await Account.sign_in(client, "alice")
    await account.purchase_pro()

    clock.set_now(now)

    assert (await account.pull_profile())["plan"] == expected_plan
    assert await has_pro_access(account) == (expected_plan == "pro")
