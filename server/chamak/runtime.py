"""The long-lived objects of one server process."""

import asyncio
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import async_sessionmaker

from chamak.adapters import Adapters
from chamak.core.database import create_database_engine
from chamak.core.rate_limits import RateLimiter
from chamak.core.settings import Settings
from chamak.core.storage import Storage


@dataclass
class Runtime:
    settings: Settings
    adapters: Adapters

    def __post_init__(self) -> None:
        self.engine = create_database_engine(self.settings)
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        self.checkout_lock = asyncio.Lock()
        self.rate_limiter = RateLimiter()
        self.storage = Storage(self.settings.storage_url)
