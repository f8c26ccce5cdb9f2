"""Shared FastAPI dependencies. They are coroutines because FastAPI runs functions in threads."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from emberday.services import Services


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    services = await get_services(request)
    async with services.session_factory.begin() as session:
        yield session


async def get_now(request: Request) -> datetime:
    services = await get_services(request)
    return services.clock.get_now()


AppServices = Annotated[Services, Depends(get_services)]
# Function scope commits before the response is sent, and holds no connection during a stream.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
Now = Annotated[datetime, Depends(get_now)]
