"""Who may call each route of the OpenAPI file. A new route joins these tests by itself."""

from uuid import uuid4

import pytest

from tests.api.routes import PRIVATE_ROUTES, PRIVATE_TEXT, call_route

PRO_ROUTES = {
    "GET /friends/{userId}/schedule",
    "POST /challenges",
    "PATCH /challenges/{id}",
    "POST /ai/insight",
    "POST /ai/review",
}


def get_error_code(response):
    return response.json()["code"] if response.is_error else None


async def fetch_account_state(account):
    return (await account.pull())["changes"], (await account.get("/challenges")).json()


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
@pytest.mark.parametrize(
    "headers", [{}, {"Authorization": "Bearer unknown"}], ids=["no token", "unknown token"]
)
async def test_route_requires_a_session(client, route, headers):
    method, path = route.split()

    response = await client.request(
        method, path.format(id=uuid4(), userId=uuid4()), headers=headers
    )

    assert (response.status_code, get_error_code(response)) == (401, "unauthorized")


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
async def test_ids_of_another_user_neither_read_nor_change_their_rows(
    account, other_account, resources, route
):
    await other_account.purchase_pro()
    expected_state = await fetch_account_state(account)

    response = await call_route(other_account, route, resources)

    assert get_error_code(response) != "invalid_request", "Add a body for this route in routes.py."
    assert PRIVATE_TEXT not in response.text
    assert await fetch_account_state(account) == expected_state


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
async def test_free_account_is_refused_on_exactly_the_pro_routes(account, resources, route):
    await account.purchase_pro("dev:lapsed")

    response = await call_route(account, route, resources)

    is_refused = (response.status_code, get_error_code(response)) == (403, "pro_required")
    assert is_refused == (route in PRO_ROUTES)
