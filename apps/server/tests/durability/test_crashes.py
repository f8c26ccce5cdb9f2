from contextlib import AsyncExitStack

import pytest

from benchmarks.processes import create_http_client, find_free_port, run_server
from dev.database import open_database
from emberday.progress.xp import BASE_XP
from tests.durability.cluster import run_cluster
from tests.durability.device import NO_RESPONSE, run_devices, wait_for_outcome


@pytest.fixture(scope="module")
async def cluster():
    async with run_cluster() as cluster, open_database(cluster.url):
        yield cluster


@pytest.fixture(scope="module")
async def client(cluster):
    """A client of one server process, which outlives every restart of PostgreSQL."""
    port = find_free_port()
    async with run_server(cluster.url, port), create_http_client(port) as client:
        yield client


@pytest.fixture(scope="module", params=["fast", "immediate"])
async def devices_after_restart(request, cluster, client):
    """Devices that kept pushing while PostgreSQL stopped, in each shutdown mode, and started."""
    async with run_devices(client) as devices, cluster.simulate_outage(request.param):
        await wait_for_outcome(devices, 503)
    return devices


async def assert_pushes_stored_once(devices):
    for device in devices:
        changes = (await device.account.pull())["changes"]
        assert {row["id"] for row in changes["completions"]} == device.acknowledged_ids
        assert changes["profiles"][0]["xp"] == BASE_XP * len(device.acknowledged_ids)


async def test_acknowledged_pushes_survive_a_killed_server(cluster):
    port = find_free_port()
    async with AsyncExitStack() as stack:
        client = await stack.enter_async_context(create_http_client(port))
        server = await stack.enter_async_context(run_server(cluster.url, port))

        async with run_devices(client) as devices:
            server.kill()
            await wait_for_outcome(devices, NO_RESPONSE)
            await stack.enter_async_context(run_server(cluster.url, port))

        await assert_pushes_stored_once(devices)


async def test_acknowledged_pushes_survive_a_database_restart(devices_after_restart):
    await assert_pushes_stored_once(devices_after_restart)


def test_push_fails_only_with_503_during_a_database_restart(devices_after_restart):
    outcomes = {outcome for device in devices_after_restart for outcome in device.outcomes}

    assert outcomes == {200, 503}


async def test_health_follows_the_database(cluster, client):
    async with cluster.simulate_outage("fast"):
        during_outage = await client.get("/health")
    after_outage = await client.get("/health")

    assert (during_outage.status_code, after_outage.status_code) == (503, 200)
