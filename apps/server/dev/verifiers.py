"""Stand-ins for the identity provider and the app stores."""

from datetime import datetime, timedelta

from emberday.accounts.identity import Identity
from emberday.errors import ErrorCode, InvalidInputError, UnauthorizedError

_DURATION_BY_RECEIPT = {
    "dev:monthly": timedelta(days=31),
    "dev:yearly": timedelta(days=365),
    "dev:lapsed": timedelta(days=-1),
}


def create_dev_identity(name: str) -> Identity:
    return Identity(issuer="dev", subject=name, given_name=name.capitalize())


class DevIdentityVerifier:
    async def verify_id_token(self, id_token: str) -> Identity:
        prefix, _, name = id_token.partition(":")
        if prefix != "dev" or not name:
            raise UnauthorizedError(ErrorCode.UNAUTHORIZED, "idToken must be dev:<name>.")
        return create_dev_identity(name)


class DevReceiptVerifier:
    async def verify_receipt(self, receipt: str, now: datetime) -> datetime:
        if receipt not in _DURATION_BY_RECEIPT:
            raise InvalidInputError(
                ErrorCode.INVALID_RECEIPT, f"receipt must be one of {list(_DURATION_BY_RECEIPT)}."
            )
        return now + _DURATION_BY_RECEIPT[receipt]
