"""Runs the cases that the app's in-memory backend also passes."""

import json
from pathlib import Path
from uuid import uuid4

import pytest

CASES = json.loads((Path(__file__).parents[3] / "test-vectors/sync.json").read_text())


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
async def test_sync(account, case):
    target = {"table": "goals", "rowId": str(uuid4())}

    results = await account.push(
        *(target | {"id": str(uuid4())} | operation for operation in case["operations"])
    )

    goals = [
        {"title": row["title"], "archived": row["archived"], "isDeleted": bool(row["deletedAt"])}
        for row in await account.pull_rows("goals")
    ]
    assert {"statuses": [result["status"] for result in results], "goals": goals} == case[
        "expected"
    ]
