"""Tickets in every status, and a chat with the assistant."""

from dev import scenarios
from dev.pictures import create_roof_photo
from dev.sample_data.accounts import SampleAccounts
from dev.scenarios import ApiUser, create_ticket, send_reply


def find_booking_id(user: ApiUser, status: str) -> str:
    return str(user.fetch_json("GET", f"/bookings?status={status}")["items"][0]["id"])


def create_homeowner_tickets(sample: SampleAccounts) -> None:
    customer, admin = sample.homeowner, sample.admin
    sample.set_clock(-30)
    closed = create_ticket(
        customer,
        subject="Do I need to be at home?",
        message="I leave for work at 8. Can my father let you in?",
    )
    sample.set_clock(-30, 11, 20)
    send_reply(admin, closed, "Yes. Add him as the site's contact, and the provider will call him.")
    customer.fetch_json("POST", f"/tickets/{closed['id']}/read")
    customer.fetch_json("POST", f"/tickets/{closed['id']}/close")

    sample.set_clock(-1, 9, 15)
    photo_id = scenarios.upload_photo(customer, "ticket_photo", create_roof_photo(is_dusty=False))
    answered = create_ticket(
        customer,
        subject="Loose cable clip in my report",
        message="The report mentions a loose clip on the east row. "
        "Is it safe to keep the system on?",
        bookingId=find_booking_id(customer, "completed"),
        photoIds=[photo_id],
    )
    sample.set_clock(-1, 9, 40)
    send_reply(
        admin,
        answered,
        "Yes, the cable itself is undamaged. Suresh will refit the clip during your health check.",
    )


def create_sample_tickets(sample: SampleAccounts) -> None:
    create_homeowner_tickets(sample)
    for question in ("Can I wash the panels at noon?", "बोरवेल का पानी चलेगा?"):
        sample.homeowner.fetch_json("POST", "/assistant", {"text": question})
    sample.set_clock(-1, 16, 5)
    create_ticket(
        sample.organisation,
        subject="Please move a visit",
        message="We have exams that week and the roof stairs pass the hall. "
        "Can it move to a Saturday?",
        bookingId=find_booking_id(sample.organisation, "requested"),
    )
    sample.set_clock(0, 8, 30)
    create_ticket(
        sample.provider,
        subject="No tap on the roof",
        message="The nearest tap is on the ground floor. "
        "Could you ask the school to keep a hose ready?",
        bookingId=find_booking_id(sample.provider, "in_progress"),
    )
