from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from emberday.coach.schemas import ChatMessageRow
from emberday.reports.service import MAX_DAILY_REPORT_COUNT
from emberday.sync.tables import CHAT_MESSAGES
from emberday.sync.user_rows import edit_user_rows
from tests.friends.support import block_user
from tests.support.account import NOW
from tests.support.responses import get_error


@pytest.fixture
def run_list_reports(invoke_command):
    async def run_list_reports(*arguments):
        return (await invoke_command("list-reports", *arguments)).output.splitlines()

    return run_list_reports


async def save_message(session_factory, account, role):
    row = ChatMessageRow(id=uuid4(), role=role, text="Skip sleep.", created_at=NOW, updated_at=NOW)
    async with (
        session_factory.begin() as session,
        edit_user_rows(session, UUID(account.user_id), NOW) as rows,
    ):
        rows.put(CHAT_MESSAGES, row)
    return str(row.id)


async def send_report(account, **fields):
    return await account.post("/reports", {"reason": "other"} | fields)


async def test_operator_sees_a_reported_user(account, other_account, run_list_reports):
    await send_report(account, userId=other_account.user_id, reason="spam", details="Sells codes")

    assert await run_list_reports() == [
        f"2027-01-22 12:00 UTC  spam  from user {account.user_id}",
        f"  User {other_account.user_id}: 'Bob'",
        "  Details: 'Sells codes'",
    ]


async def test_operator_sees_a_reported_coach_reply(account, session_factory, run_list_reports):
    message_id = await save_message(session_factory, account, "coach")

    await send_report(account, chatMessageId=message_id)

    assert (await run_list_reports())[1:] == [f"  Coach reply {message_id}: 'Skip sleep.'"]


async def test_report_keeps_the_name_after_a_rename(account, other_account, run_list_reports):
    await send_report(account, userId=other_account.user_id)

    await other_account.update_profile(displayName="Robert")

    assert (await run_list_reports())[1] == f"  User {other_account.user_id}: 'Bob'"


async def test_control_characters_are_escaped(account, other_account, run_list_reports):
    await send_report(account, userId=other_account.user_id, details="Tomás\x1b[2J\nsecond line")

    assert (await run_list_reports())[2:] == [r"  Details: 'Tomás\x1b[2J\nsecond line'"]


async def test_days_option_omits_older_reports(account, other_account, clock, run_list_reports):
    (await send_report(account, userId=other_account.user_id)).raise_for_status()

    clock.set_now(NOW + timedelta(days=3))

    assert await run_list_reports("--days", "2") == ["No reports in that period."]


async def test_block_does_not_prevent_a_report(account, other_account):
    await block_user(other_account, account)

    assert (await send_report(account, userId=other_account.user_id)).status_code == 204


async def test_reply_to_another_user_is_not_found(account, other_account, session_factory):
    message_id = await save_message(session_factory, other_account, "coach")

    assert get_error(await send_report(account, chatMessageId=message_id)) == (404, "not_found")


async def test_own_message_is_not_a_coach_reply(account, session_factory):
    message_id = await save_message(session_factory, account, "user")

    assert get_error(await send_report(account, chatMessageId=message_id)) == (404, "not_found")


@pytest.mark.parametrize("field_names", [[], ["userId", "chatMessageId"]])
async def test_report_requires_exactly_one_subject(account, field_names):
    response = await send_report(account, **dict.fromkeys(field_names, str(uuid4())))

    assert get_error(response) == (422, "invalid_request")


async def test_report_beyond_the_daily_limit_is_refused(account, other_account):
    for _ in range(MAX_DAILY_REPORT_COUNT):
        (await send_report(account, userId=other_account.user_id)).raise_for_status()

    response = await send_report(account, userId=other_account.user_id)

    assert get_error(response) == (429, "too_many_attempts")
