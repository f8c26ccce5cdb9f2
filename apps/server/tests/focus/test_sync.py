import pytest

from dev.tool_operations import build_focus_session
from tests.support.account import NOW


async def test_account_that_was_never_pro_cannot_sync_a_session(account):
    [result] = await account.push(build_focus_session(NOW, 1))

    assert result["error"]["code"] == "pro_required"


@pytest.mark.parametrize("receipt", ["dev:monthly", "dev:lapsed"])
async def test_current_or_lapsed_pro_account_syncs_a_session(account, receipt):
    await account.purchase_pro(receipt)

    await account.push(build_focus_session(NOW, 2))

    assert [row["completedCycles"] for row in await account.pull_rows("focusSessions")] == [2]


@pytest.mark.parametrize("fields", [{"workMin": 0}, {"breakMin": 61}, {"completedCycles": -1}])
async def test_out_of_range_value_is_rejected(account, fields):
    await account.purchase_pro()

    [result] = await account.push(build_focus_session(NOW, 1, **fields))

    assert result["error"]["code"] == "invalid_operation"
