import pytest

from emberday.body_limit import MAX_BODY_BYTES
from tests.support.responses import get_error


async def test_health_needs_no_token(client):
    assert (await client.get("/health")).status_code == 200


@pytest.mark.parametrize(
    ("page", "title"), [("terms", "Terms of use"), ("privacy", "Privacy policy")]
)
async def test_legal_page_needs_no_token(client, page, title):
    assert f"<h1>{title}</h1>" in (await client.get(f"/legal/{page}")).text


async def test_unknown_route_has_the_error_body(client):
    assert (await client.get("/unknown")).json() == {"code": "not_found", "message": "Not Found"}


async def test_oversized_body_is_refused(account):
    response = await account.request("POST", "/sync/push", content=b" " * (MAX_BODY_BYTES + 1))

    assert get_error(response) == (413, "request_too_large")


async def test_oversized_chunked_body_is_refused(account):
    async def generate_chunks():
        yield b" " * MAX_BODY_BYTES
        yield b" "

    response = await account.request("POST", "/sync/push", content=generate_chunks())

    assert response.status_code == 413


async def test_response_forbids_caching(account):
    assert (await account.get("/sync/pull")).headers["Cache-Control"] == "no-store"
