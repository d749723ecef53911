"""The `completed_booking` of 20 January 2027 makes a cleaning due on 20 April."""

import asyncio
from datetime import date, timedelta

import pytest
from sqlalchemy import select

from chamak.notifications.models import Notification
from chamak.reminders import jobs
from chamak.reminders.models import Reminder
from chamak.runtime import Runtime
from dev import scenarios

ADVANCE_TIME = "2027-04-13T09:00+05:30"
DUE_TIME = "2027-04-20T09:00+05:30"


@pytest.fixture
def run_job_at(client, set_clock):
    def run_job_at(instant):
        set_clock(instant)
        client.portal.call(jobs.send_reminder_pushes, client.app.state.runtime)

    return run_job_at


@pytest.fixture
def add_reminder(db):
    def add_reminder(customer, site, due_date=date(2027, 4, 20)):
        reminder = Reminder(
            owner_id=customer.id,
            site_id=site["id"],
            service_kind="cleaning",
            serviced_on=due_date - timedelta(days=90),
            due_date=due_date,
        )
        db.add(reminder)
        db.commit()

    return add_reminder


@pytest.fixture
def reminder(add_reminder, customer, site):
    add_reminder(customer, site)


def list_pushes(user, **params):
    entries = user.fetch_json("GET", "/notifications", params=params)["items"]
    return [entry for entry in entries if entry["type"] == "reminder"]


def list_push_ids(user):
    return [entry["pushId"] for entry in list_pushes(user)]


def list_schedule(user):
    return user.fetch_json("GET", "/reminders/schedule")["items"]


def test_two_processes_send_one_notification_on_each_day(
    settings, adapters, set_clock, customer, completed_booking
):
    async def run_two_processes():
        runtimes = [Runtime(settings, adapters), Runtime(settings, adapters)]
        await asyncio.gather(*map(jobs.send_reminder_pushes, runtimes))
        await asyncio.gather(*(runtime.engine.dispose() for runtime in runtimes))

    for instant in (ADVANCE_TIME, DUE_TIME):
        set_clock(instant)
        asyncio.run(run_two_processes())

    assert list_push_ids(customer) == ["reminder-2027-04-20-due", "reminder-2027-04-20-advance"]


@pytest.mark.parametrize("instant", ["2027-04-12T23:00+05:30", "2027-04-13T08:59+05:30"])
def test_nothing_is_sent_before_9_am_a_week_ahead(customer, reminder, run_job_at, instant):
    run_job_at(instant)

    assert list_pushes(customer) == []


def test_later_run_does_not_repeat_push(customer, reminder, run_job_at):
    run_job_at(ADVANCE_TIME)

    run_job_at("2027-04-14T09:00+05:30")

    assert list_push_ids(customer) == ["reminder-2027-04-20-advance"]


def test_only_latest_missed_push_is_sent_after_downtime(customer, reminder, run_job_at):
    run_job_at("2027-04-22T09:00+05:30")

    assert list_push_ids(customer) == ["reminder-2027-04-20-due"]


def test_push_names_its_site(customer, site, reminder, run_job_at):
    run_job_at(DUE_TIME)

    [push] = list_pushes(customer)
    assert (push["title"], push["subjectId"]) == ("Cleaning due on 20 April", site["id"])


def test_push_names_existing_booking(customer, site, service, reminder, set_clock, run_job_at):
    set_clock("2027-04-10T04:30Z")
    scenarios.create_booking(customer, site, service, "2027-04-18")

    run_job_at(ADVANCE_TIME)

    assert list_pushes(customer)[0]["body"] == "Home rooftop: Already booked for 18 April."


def test_sites_due_on_one_day_share_one_notification_across_batches(
    customer, add_reminder, run_job_at, monkeypatch
):
    monkeypatch.setattr(jobs, "BATCH_SIZE", 1)
    for _ in range(3):
        add_reminder(customer, scenarios.create_site(customer))

    run_job_at(DUE_TIME)

    assert [push["title"] for push in list_pushes(customer)] == ["3 sites due on 20 April"]


def test_job_continues_past_first_batch(
    customer, other_customer, reminder, add_reminder, run_job_at, monkeypatch
):
    monkeypatch.setattr(jobs, "BATCH_SIZE", 1)
    add_reminder(other_customer, scenarios.create_site(other_customer))

    run_job_at(DUE_TIME)

    assert (len(list_pushes(customer)), len(list_pushes(other_customer))) == (1, 1)


def test_changed_interval_moves_push(customer, site, reminder, run_job_at):
    customer.fetch_json("PATCH", f"/sites/{site['id']}", {"cleaningIntervalDays": 30})

    run_job_at("2027-02-19T09:00+05:30")

    assert list_push_ids(customer) == ["reminder-2027-02-19-due"]


def test_deleted_site_gets_no_push(customer, site, reminder, run_job_at):
    customer.fetch_json("DELETE", f"/sites/{site['id']}")

    run_job_at(DUE_TIME)

    assert list_pushes(customer) == []


def test_push_is_not_sent_while_reminders_are_off(customer, reminder, run_job_at):
    customer.fetch_json("PATCH", "/me", {"remindersEnabled": False})

    run_job_at(DUE_TIME)

    assert list_pushes(customer) == []


def test_inbox_can_exclude_reminders(customer, reminder, run_job_at):
    run_job_at(DUE_TIME)

    assert list_pushes(customer, includeReminders=False) == []


def test_schedule_has_both_pushes_at_9_am_in_india(customer, reminder):
    assert [(push["pushId"], push["fireAt"]) for push in list_schedule(customer)] == [
        ("reminder-2027-04-20-advance", "2027-04-13T09:00:00+05:30"),
        ("reminder-2027-04-20-due", "2027-04-20T09:00:00+05:30"),
    ]


def test_schedule_holds_nearest_40_pushes(customer, add_reminder):
    for index in range(21):
        due_date = date(2027, 2, 1) + timedelta(days=10 * index)
        add_reminder(customer, scenarios.create_site(customer), due_date)

    schedule = list_schedule(customer)

    assert (len(schedule), schedule[-1]["pushId"]) == (40, "reminder-2027-08-10-due")


def test_schedule_excludes_reminders_of_another_customer(other_customer, reminder):
    assert list_schedule(other_customer) == []


def test_deleted_account_gets_no_push(db, customer, reminder, run_job_at):
    customer.fetch_json("POST", "/me/deletion")

    run_job_at(DUE_TIME)

    assert db.scalars(select(Notification).filter_by(type="reminder")).all() == []
