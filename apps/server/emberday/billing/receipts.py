from datetime import datetime
from typing import Protocol

from emberday.errors import ErrorCode, InvalidInputError


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str, now: datetime) -> datetime:
        """Return the end of the period that `receipt` paid for."""


class UnavailableReceiptVerifier:
    """Refuses every receipt, because no store's billing is connected."""

    async def verify_receipt(self, receipt: str, now: datetime) -> datetime:
        raise InvalidInputError(ErrorCode.INVALID_RECEIPT, "This server accepts no receipts.")
