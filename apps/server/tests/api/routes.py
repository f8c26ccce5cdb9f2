"""The routes of the OpenAPI file, and a valid request for each."""

import json
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

from dev.operations import build_edit
from dev.tool_operations import build_daily_logs, build_experiment, build_time_capsule
from tests.challenges.support import CHALLENGE_FIELDS, create_challenge
from tests.coach.chat import send_message
from tests.support.account import NOW

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
ROUTES = [
    f"{method.upper()} {path}"
    for path, operations in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method in operations
]
PUBLIC_ROUTES = {"POST /auth/session", "GET /health", "GET /legal/terms", "GET /legal/privacy"}
PRIVATE_ROUTES = [route for route in ROUTES if route not in PUBLIC_ROUTES]

PRIVATE_TEXT = "Zanzibar"


@dataclass
class Resources:
    """One account's rows of every kind that a route can name. Each holds `PRIVATE_TEXT`."""

    user_id: str
    task: dict
    experiment_id: str
    capsule_id: str
    challenge_id: str
    message_id: str
    reply_id: str


async def create_resources(account):
    await account.purchase_pro()
    await account.update_profile(shareSchedule=True)
    created_at = NOW - timedelta(days=7)
    task = await account.create_task(created_at, title=PRIVATE_TEXT)
    experiment = build_experiment(task["rowId"], created_at, variantA=PRIVATE_TEXT, days=6)
    capsule = build_time_capsule(created_at, body=PRIVATE_TEXT)
    await account.push(experiment, *build_daily_logs(experiment, "A4 B3 A5 B2 A4 B3"), capsule)
    challenge = await create_challenge(
        account, title=PRIVATE_TEXT, scope="selected", taskIds=[task["rowId"]]
    )
    await send_message(account, PRIVATE_TEXT)
    id_by_role = {row["role"]: row["id"] for row in await account.pull_rows("chatMessages")}
    return Resources(
        user_id=account.user_id,
        task=task,
        experiment_id=experiment["rowId"],
        capsule_id=capsule["rowId"],
        challenge_id=challenge["id"],
        message_id=id_by_role["user"],
        reply_id=id_by_role["coach"],
    )


async def call_route(account, route, resources):
    """Send `route` a valid request as `account`, with the ids of `resources` wherever one fits."""
    method, path = route.split()
    path_id = resources.capsule_id if path.startswith("/time-capsules") else resources.challenge_id
    url = path.format(id=path_id, userId=resources.user_id)
    return await account.request(method, url, json=_build_bodies(resources).get(route))


def _build_bodies(resources):
    task_ids = [resources.task["rowId"]]
    return {
        "POST /sync/push": {"operations": [build_edit(resources.task, NOW, title="Renamed")]},
        "PUT /auth/session/push-token": {"pushToken": "ExponentPushToken[test]"},
        "POST /billing/purchases": {"receipt": "dev:monthly"},
        "POST /coach/messages": {"id": resources.message_id, "text": "How am I doing?"},
        "POST /friends": {"friendCode": "UNUSED"},
        "POST /challenges": CHALLENGE_FIELDS | {"scope": "selected", "taskIds": task_ids},
        "POST /challenges/preview": {"inviteCode": "UNUSED"},
        "POST /challenges/join": {"inviteCode": "UNUSED", "taskIds": task_ids},
        "PATCH /challenges/{id}": {"title": "Renamed"},
        "PUT /challenges/{id}/tasks": {"taskIds": task_ids},
        "POST /reports": {"chatMessageId": resources.reply_id, "reason": "other"},
        "POST /ai/insight": {"experimentId": resources.experiment_id},
        "POST /ai/review": {"period": "week", "startDate": "2027-01-18"},
    }
