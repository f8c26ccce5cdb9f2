"""Schemathesis sends each route valid and invalid requests generated from the OpenAPI file."""

from uuid import uuid4

import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from benchmarks.processes import create_http_client, find_free_port, run_server
from tests.api.routes import OPENAPI_PATH
from tests.support.account import Account

CONFIG = schemathesis.Config.from_dict(
    {
        "seed": 1,
        "generation": {"max-examples": 10, "deterministic": True},
        "phases": {"coverage": {"enabled": False}},
        "suppress-health-check": ["all"],
    }
)
schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=CONFIG)


@pytest.fixture(scope="module")
async def client(engine):
    """A client of a server process, because Schemathesis blocks the test's event loop."""
    port = find_free_port()
    async with run_server(engine.url, port), create_http_client(port) as client:
        yield client


@pytest.fixture
async def pro_token(client):
    account = await Account.sign_in(client, uuid4().hex)
    await account.purchase_pro()
    return account.token


@schema.parametrize()
def test_response_is_documented_and_is_no_server_error(case, client, pro_token):
    # The stream's schema describes the data of one event, not the whole response.
    is_stream = case.path == "/coach/messages"
    case.call_and_validate(
        base_url=str(client.base_url),
        headers={"Authorization": f"Bearer {pro_token}"},
        checks=[not_a_server_error, response_schema_conformance],
        excluded_checks=[response_schema_conformance] if is_stream else [],
    )
