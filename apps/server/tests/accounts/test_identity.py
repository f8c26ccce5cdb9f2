import json
import time
from functools import partial
from http.server import SimpleHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from emberday.accounts.identity import Identity, OidcVerifier
from emberday.errors import UnauthorizedError, UnavailableError

PROVIDER_KEY = rsa.generate_private_key(65537, 2048)
OTHER_KEY = rsa.generate_private_key(65537, 2048)


@pytest.fixture
def issuer(tmp_path):
    """The address of a local provider that publishes `PROVIDER_KEY`."""
    handler = partial(SimpleHTTPRequestHandler, directory=tmp_path)
    with ThreadingHTTPServer(("127.0.0.1", 0), handler) as server:
        issuer = f"http://127.0.0.1:{server.server_port}"
        key = jwt.algorithms.RSAAlgorithm.to_jwk(PROVIDER_KEY.public_key(), as_dict=True)
        (tmp_path / "keys").write_text(json.dumps({"keys": [key | {"kid": "key-1"}]}))
        (tmp_path / ".well-known").mkdir()
        configuration = json.dumps({"jwks_uri": f"{issuer}/keys"})
        (tmp_path / ".well-known/openid-configuration").write_text(configuration)
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield issuer
        server.shutdown()


@pytest.fixture
def verifier(issuer):
    return OidcVerifier(issuer, ["ios-client", "android-client"])


def sign_id_token(issuer, key=PROVIDER_KEY, algorithm="RS256", key_id="key-1", **overrides):
    claims = {
        "iss": issuer,
        "sub": "1234",
        "aud": "android-client",
        "exp": time.time() + 600,
        "given_name": "Maya",
    } | overrides
    present_claims = {name: value for name, value in claims.items() if value is not None}
    signing_key = key and jwt.Key.load(key, algorithm)
    return jwt.encode(present_claims, signing_key, algorithm, headers={"kid": key_id})


async def test_valid_token_gives_the_identity(issuer, verifier):
    assert await verifier.verify_id_token(sign_id_token(issuer)) == Identity(issuer, "1234", "Maya")


async def test_issuer_with_a_trailing_slash_is_normalised(issuer, verifier):
    identity = await verifier.verify_id_token(sign_id_token(f"{issuer}/"))

    assert identity.issuer == issuer


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"exp": 1_000}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"sub": None}, id="no subject"),
        pytest.param({"aud": "other-client"}, id="other audience"),
        pytest.param({"iss": "other-issuer"}, id="other issuer"),
        pytest.param({"key": OTHER_KEY}, id="other signature"),
        pytest.param({"key_id": "key-2"}, id="unknown key"),
        pytest.param({"key": "s" * 32, "algorithm": "HS256"}, id="symmetric algorithm"),
        pytest.param({"key": None, "algorithm": "none"}, id="unsigned"),
    ],
)
async def test_invalid_token_is_unauthorized(issuer, verifier, overrides):
    with pytest.raises(UnauthorizedError):
        await verifier.verify_id_token(sign_id_token(issuer, **overrides))


async def test_dev_token_is_unauthorized(verifier):
    with pytest.raises(UnauthorizedError):
        await verifier.verify_id_token("dev:maya")


@pytest.mark.parametrize("missing_file", ["keys", ".well-known/openid-configuration"])
async def test_provider_outage_is_unavailable(issuer, verifier, tmp_path, missing_file):
    (tmp_path / missing_file).unlink()

    with pytest.raises(UnavailableError):
        await verifier.verify_id_token(sign_id_token(issuer))
