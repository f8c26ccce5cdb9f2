"""Runs the cases that the app's in-memory backend also passes."""

from uuid import uuid4

import pytest

from tests.support.vectors import read_cases


@pytest.mark.parametrize("case", read_cases("sync.json"), ids=lambda case: case["name"])
async def test_merge_matches_the_vector(account, case):
    target = {"table": "goals", "rowId": str(uuid4())}

    results = await account.push(
        *(target | {"id": str(uuid4())} | operation for operation in case["operations"])
    )

    goals = [
        {"title": row["title"], "archived": row["archived"], "isDeleted": bool(row["deletedAt"])}
        for row in await account.pull_rows("goals")
    ]
    statuses = [result["status"] for result in results]
    assert {"statuses": statuses, "goals": goals} == case["expected"]
