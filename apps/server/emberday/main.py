"""The production entry."""

import logging

from fastapi import FastAPI

from emberday.accounts.identity import OidcVerifier
from emberday.app import create_app
from emberday.billing.receipts import UnavailableReceiptVerifier
from emberday.clock import SystemClock
from emberday.coach.settings import CoachSettings, create_coach_engine
from emberday.database import create_database_engine, create_session_factory
from emberday.services import Services
from emberday.settings import DatabaseSettings, OidcSettings


class ServerSettings(DatabaseSettings, OidcSettings, CoachSettings):
    """Every setting that an API process reads."""


def create_production_app() -> FastAPI:
    logging.basicConfig(level=logging.INFO)
    settings = ServerSettings.load_or_exit()
    return create_app(
        Services(
            session_factory=create_session_factory(create_database_engine(settings.database_url)),
            clock=SystemClock(),
            identity_verifier=OidcVerifier(settings.oidc_issuer, settings.oidc_audiences),
            receipt_verifier=UnavailableReceiptVerifier(),
            coach_engine=create_coach_engine(settings),
        )
    )
