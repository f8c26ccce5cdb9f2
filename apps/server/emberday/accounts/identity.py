"""OpenID Connect ID token verification."""

import asyncio
from dataclasses import dataclass
from functools import cached_property
from typing import Protocol

import httpx
import jwt

from emberday.errors import ErrorCode, UnauthorizedError, UnavailableError

ALGORITHMS = ["RS256", "ES256"]
CLOCK_LEEWAY_SECONDS = 60
PROVIDER_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class Identity:
    issuer: str
    subject: str
    given_name: str


class IdentityVerifier(Protocol):
    async def verify_id_token(self, id_token: str) -> Identity: ...


class OidcVerifier:
    def __init__(self, issuer: str, audiences: list[str]) -> None:
        self._issuer = issuer.removesuffix("/")
        self._audiences = audiences

    async def verify_id_token(self, id_token: str) -> Identity:
        try:
            # PyJWKClient blocks while it fetches keys.
            return await asyncio.to_thread(self._decode_id_token, id_token)
        except (httpx.HTTPError, jwt.PyJWKClientConnectionError) as error:
            raise UnavailableError(
                ErrorCode.SERVICE_UNAVAILABLE, f"The keys of {self._issuer} are unavailable."
            ) from error
        except jwt.PyJWTError as error:
            raise UnauthorizedError(
                ErrorCode.UNAUTHORIZED, f"idToken is invalid: {type(error).__name__}."
            ) from error

    @cached_property
    def _key_client(self) -> jwt.PyJWKClient:
        response = httpx.get(
            f"{self._issuer}/.well-known/openid-configuration", timeout=PROVIDER_TIMEOUT_SECONDS
        ).raise_for_status()
        return jwt.PyJWKClient(response.json()["jwks_uri"], timeout=PROVIDER_TIMEOUT_SECONDS)

    def _decode_id_token(self, id_token: str) -> Identity:
        key_id = jwt.get_unverified_header(id_token).get("kid", "")
        claims = jwt.decode(
            id_token,
            self._key_client.get_signing_key(key_id),
            algorithms=ALGORITHMS,
            audience=self._audiences,
            # Providers spell `iss` with a trailing slash (Auth0) or without a scheme (Google).
            issuer=[self._issuer, f"{self._issuer}/", self._issuer.removeprefix("https://")],
            leeway=CLOCK_LEEWAY_SECONDS,
            options={"require": ["exp", "sub"]},
        )
        return Identity(self._issuer, claims["sub"], str(claims.get("given_name") or ""))
