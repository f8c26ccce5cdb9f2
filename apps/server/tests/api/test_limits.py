"""Each input limit admits its boundary and refuses the next value."""

from uuid import uuid4

import pytest

from dev.operations import (
    build_completion,
    build_edit,
    build_goal,
    build_routine,
    build_subtask,
)
from dev.tool_operations import build_experiment, build_time_capsule
from tests.challenges.support import CHALLENGE_FIELDS
from tests.support.account import NOW

# One code point, two UTF-16 units and four bytes.
CHARACTER = "🔥"

SYNCED_TEXT_LIMITS = {
    "routine name": (80, lambda _, text: build_routine(NOW, name=text)),
    "goal title": (80, lambda _, text: build_goal(NOW, title=text)),
    "task title": (80, lambda task, text: build_edit(task, NOW, title=text)),
    "subtask title": (80, lambda task, text: build_subtask(task, NOW, title=text)),
    "note": (500, lambda task, text: build_completion(task, NOW, note=text)),
    "variant A": (500, lambda task, text: build_experiment(task["rowId"], NOW, variantA=text)),
    "variant B": (500, lambda task, text: build_experiment(task["rowId"], NOW, variantB=text)),
    "capsule body": (5_000, lambda _, text: build_time_capsule(NOW, body=text)),
}


def list_boundary_texts(max_length):
    """Return the longest valid text, then two invalid ones."""
    return [CHARACTER * max_length, CHARACTER * (max_length + 1), "a\x00b"]


@pytest.mark.parametrize("field", SYNCED_TEXT_LIMITS)
async def test_synced_text_is_rejected_past_its_limit(account, field):
    max_length, build = SYNCED_TEXT_LIMITS[field]
    await account.purchase_pro()
    task = await account.create_task()

    results = await account.push(*(build(task, text) for text in list_boundary_texts(max_length)))

    assert [result["status"] for result in results] == ["applied", "rejected", "rejected"]


async def test_display_name_is_rejected_past_its_limit(account):
    results = [await account.update_profile(displayName=text) for text in list_boundary_texts(40)]

    assert [result["status"] for result in results] == ["applied", "rejected", "rejected"]


@pytest.mark.parametrize(
    ("path", "body", "field", "max_length"),
    [
        ("/challenges", CHALLENGE_FIELDS, "title", 80),
        ("/challenges", CHALLENGE_FIELDS, "goalText", 500),
        ("/coach/messages", {"id": str(uuid4())}, "text", 2_000),
    ],
)
async def test_request_text_is_refused_past_its_limit(account, path, body, field, max_length):
    await account.purchase_pro()

    responses = [
        await account.post(path, body | {field: text}) for text in list_boundary_texts(max_length)
    ]

    assert [response.status_code for response in responses] == [200, 422, 422]


async def test_date_outside_2000_to_2100_is_rejected(account):
    dates = ["1999-12-31", "2000-01-01", "2100-12-31", "2101-01-01"]

    results = await account.push(*(build_goal(NOW, targetDate=date) for date in dates))

    assert [result["status"] for result in results] == [
        "rejected",
        "applied",
        "applied",
        "rejected",
    ]


async def test_pull_page_holds_5000_rows(account):
    for _ in range(10):
        await account.push(*(build_goal(NOW) for _ in range(500)))

    page = await account.pull()

    assert (sum(map(len, page["changes"].values())), page["hasMore"]) == (5_000, True)


@pytest.mark.parametrize(
    ("path", "field"),
    [
        ("/friends", "friendCode"),
        ("/challenges/preview", "inviteCode"),
        ("/challenges/join", "inviteCode"),
    ],
)
async def test_code_is_refused_after_20_failures(account, path, field):
    responses = [await account.post(path, {field: "UNUSED"}) for _ in range(21)]

    assert [response.status_code for response in responses] == [404] * 20 + [429]
