"""Passes the changes of every server process on to this process's sockets."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from typing import get_args
from uuid import UUID

import psycopg
from pydantic import ValidationError
from sqlalchemy import make_url

from chamak.core.database import CONNECT_TIMEOUT_SECONDS
from chamak.live.events import CHANNEL, Change, Topic

MIN_RECONNECT_DELAY_SECONDS = 0.1
MAX_RECONNECT_DELAY_SECONDS = 5.0

logger = logging.getLogger(__name__)


class Subscription:
    """Collects one socket's unsent topics in a set, so that a slow reader needs no queue."""

    def __init__(self) -> None:
        self.topics: set[Topic] = set()
        self.is_closed = False
        self.changed = asyncio.Event()

    def add_topics(self, topics: Iterable[Topic]) -> None:
        self.topics.update(topics)
        self.changed.set()

    def close(self) -> None:
        self.is_closed = True
        self.changed.set()

    async def take_topics(self, timeout_seconds: float) -> list[Topic]:
        """Wait for a change. Return an empty list after `timeout_seconds` without one."""
        with suppress(TimeoutError):
            async with asyncio.timeout(timeout_seconds):
                await self.changed.wait()
        self.changed.clear()
        topics, self.topics = self.topics, set()
        return sorted(topics)


class Hub:
    def __init__(self) -> None:
        self.subscriptions_by_user: defaultdict[UUID, set[Subscription]] = defaultdict(set)
        self.admin_subscriptions: set[Subscription] = set()
        self.listening = asyncio.Event()

    @contextmanager
    def subscribe_user(self, user_id: UUID, *, is_admin: bool) -> Iterator[Subscription]:
        subscription = Subscription()
        self.subscriptions_by_user[user_id].add(subscription)
        if is_admin:
            self.admin_subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self.admin_subscriptions.discard(subscription)
            self.subscriptions_by_user[user_id].remove(subscription)
            if not self.subscriptions_by_user[user_id]:
                del self.subscriptions_by_user[user_id]

    def dispatch_change(self, change: Change) -> None:
        recipients = set(self.admin_subscriptions) if change.to_admins else set()
        for user_id in self.subscriptions_by_user if change.to_everyone else change.user_ids:
            recipients.update(self.subscriptions_by_user.get(user_id, ()))
        for subscription in recipients:
            if change.closes_sockets:
                subscription.close()
            else:
                subscription.add_topics(change.topics)


async def forward_changes(hub: Hub, database_url: str) -> None:
    url = make_url(database_url).set(drivername="postgresql")
    # The connection only reads, so TCP keepalives are what detects a vanished server.
    async with await psycopg.AsyncConnection.connect(
        url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        keepalives_idle=10,
        keepalives_interval=5,
        keepalives_count=3,
    ) as connection:
        await connection.execute(f"LISTEN {CHANNEL}")
        hub.listening.set()
        # PostgreSQL replays nothing, so any change could have been missed while disconnected.
        hub.dispatch_change(Change(topics=get_args(Topic), to_everyone=True))
        async for notification in connection.notifies():
            try:
                hub.dispatch_change(Change.model_validate_json(notification.payload))
            except ValidationError:
                # During an upgrade, a newer process can publish a topic that this one lacks.
                logger.warning("Ignored an invalid payload on channel %s", CHANNEL)


async def maintain_listener(hub: Hub, database_url: str) -> None:
    delay_seconds = MIN_RECONNECT_DELAY_SECONDS
    while True:
        try:
            await forward_changes(hub, database_url)
        except psycopg.Error as error:
            logger.warning("The LISTEN connection failed and will reconnect: %s", error)
        if hub.listening.is_set():
            hub.listening.clear()
            delay_seconds = MIN_RECONNECT_DELAY_SECONDS
        await asyncio.sleep(delay_seconds)
        delay_seconds = min(delay_seconds * 2, MAX_RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_hub(database_url: str) -> AsyncIterator[Hub]:
    hub = Hub()
    listener = asyncio.create_task(maintain_listener(hub, database_url))
    try:
        yield hub
    finally:
        listener.cancel()
        await asyncio.wait([listener])
