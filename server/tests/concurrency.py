import time
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

LOCK_WAIT_TIMEOUT_SECONDS = 30
POLL_INTERVAL_SECONDS = 0.01


def run_concurrently(*calls):
    """Run each zero-argument call in its own thread, and return the results in order."""
    with ThreadPoolExecutor(len(calls)) as executor:
        return [future.result() for future in [executor.submit(call) for call in calls]]


def count_lock_waiters(db):
    db.execute(text("SELECT pg_stat_clear_snapshot()"))
    return db.scalar(
        text(
            "SELECT count(*) FROM pg_stat_activity "
            "WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )
    )


def wait_for_lock_waiters(db, waiter_count):
    deadline = time.monotonic() + LOCK_WAIT_TIMEOUT_SECONDS
    while count_lock_waiters(db) < waiter_count:
        if time.monotonic() > deadline:
            raise TimeoutError(f"Fewer than {waiter_count} transactions wait for a lock")
        time.sleep(POLL_INTERVAL_SECONDS)


def run_behind_row_lock(db, model, row_id, *calls):
    """Lock a row until every call waits for it, so that the calls overlap and resume in order."""
    with ThreadPoolExecutor(len(calls)) as executor, db.begin():
        db.get_one(model, row_id, with_for_update=True)
        futures = []
        for call in calls:
            futures.append(executor.submit(call))
            wait_for_lock_waiters(db, len(futures))
    return [future.result() for future in futures]
