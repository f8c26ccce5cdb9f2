import pytest
from httpx import ASGITransport, AsyncClient

from emberday.main import create_production_app
from tests.support.responses import get_error


@pytest.fixture
async def production_client(production_environment, system_clock, monkeypatch, engine):
    monkeypatch.setattr("emberday.main.create_database_engine", lambda _: engine)
    transport = ASGITransport(create_production_app())
    async with AsyncClient(transport=transport, base_url="http://localhost") as client:
        yield client


async def test_dev_routes_are_absent(app, production_client):
    dev_paths = [path for path in app.openapi()["paths"] if path.startswith("/dev/")]

    responses = [await production_client.get(path) for path in dev_paths]

    assert {response.status_code for response in responses} == {404}


async def test_dev_id_token_is_refused(production_client):
    response = await production_client.post("/auth/session", json={"idToken": "dev:alice"})

    assert get_error(response) == (401, "unauthorized")


async def test_dev_receipt_is_refused(account, production_client):

    response = await production_client.post(
        "/billing/purchases",
        json={"receipt": "dev:monthly"},
        headers={"Authorization": f"Bearer {account.token}"},
    )

    assert get_error(response) == (422, "invalid_receipt")
