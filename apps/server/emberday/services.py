from dataclasses import dataclass

from emberday.accounts.identity import IdentityVerifier
from emberday.billing.receipts import ReceiptVerifier
from emberday.clock import Clock
from emberday.coach.engine import DEADLINE_SECONDS, CoachEngine
from emberday.database import SessionFactory


@dataclass(frozen=True)
class Services:
    """Everything outside the API process. Each entry builds its own."""

    session_factory: SessionFactory
    clock: Clock
    identity_verifier: IdentityVerifier
    receipt_verifier: ReceiptVerifier
    coach_engine: CoachEngine
    coach_deadline_seconds: float = DEADLINE_SECONDS
