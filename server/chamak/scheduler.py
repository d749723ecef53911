"""Triggers the background jobs.

Every server process runs every job, so a job claims its rows with FOR UPDATE SKIP LOCKED.
"""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from chamak.bookings.totals import merge_booking_totals
from chamak.deletion.jobs import purge_due_accounts
from chamak.emails.jobs import send_queued_emails
from chamak.invoices.jobs import issue_pending_invoices
from chamak.reminders.jobs import send_reminder_pushes
from chamak.runtime import Runtime
from chamak.uploads.jobs import delete_unattached_uploads

JOB_INTERVALS: dict[Callable[[Runtime], Awaitable[None]], timedelta] = {
    delete_unattached_uploads: timedelta(hours=6),
    send_queued_emails: timedelta(seconds=15),
    send_reminder_pushes: timedelta(minutes=1),
    issue_pending_invoices: timedelta(minutes=1),
    merge_booking_totals: timedelta(minutes=1),
    purge_due_accounts: timedelta(hours=1),
}


@asynccontextmanager
async def run_scheduler(runtime: Runtime) -> AsyncIterator[None]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    if runtime.settings.run_jobs:
        for job, interval in JOB_INTERVALS.items():
            scheduler.add_job(
                job,
                "interval",
                seconds=interval.total_seconds(),
                args=[runtime],
                next_run_time=datetime.now(UTC),
                misfire_grace_time=None,
            )
    scheduler.start()
    yield
    scheduler.shutdown()
