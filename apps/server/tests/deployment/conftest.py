import socket

import pytest

from benchmarks.processes import HOST


@pytest.fixture(scope="session")
def unreachable_url():
    """The URL of a loopback port that this fixture reserves, and that refuses connections."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind((HOST, 0))
        yield f"http://{HOST}:{reserved_socket.getsockname()[1]}"


@pytest.fixture
def production_environment(database_environment, monkeypatch, unreachable_url):
    monkeypatch.setenv("OIDC_ISSUER", unreachable_url)
    monkeypatch.setenv("OIDC_AUDIENCES", "ios-client,android-client")
    monkeypatch.setenv("EXPO_PUSH_URL", unreachable_url)
    monkeypatch.delenv("COACH_MODEL_URL", raising=False)
