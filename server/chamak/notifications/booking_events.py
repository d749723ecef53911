"""Who hears about each booking event, by notification and by email."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Uuid, any_, insert, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from chamak.accounts.models import Role
from chamak.bookings.models import Booking, BookingEventType
from chamak.bookings.references import encode_reference
from chamak.context import UserContext
from chamak.core.messages import Language, translate_message
from chamak.core.templates import Params
from chamak.emails.models import EmailType
from chamak.emails.queue import INSERT_USER_EMAIL, bind_email, queue_email
from chamak.live.events import BOOKING_TOPICS, Change, publish_change
from chamak.notifications.models import Notification, NotificationType
from chamak.notifications.service import INSERT_AND_NOTIFY, bind_notification, notify_admins

CUSTOMER, PROVIDER, ADMIN = Role.CUSTOMER, Role.PROVIDER, Role.ADMIN

INSERT_WITH_EMAIL_AND_NOTIFY = INSERT_AND_NOTIFY.add_cte(INSERT_USER_EMAIL.cte())


@dataclass(frozen=True)
class Audience:
    # The actor's own role is never notified.
    notified_roles: set[Role]
    customer_email: EmailType | None = None


# A customer is not notified of losing a provider, only of receiving the next one. A reassignment
# is UNASSIGNED and then ASSIGNED, so it reaches the customer as one notification.
AUDIENCES = {
    BookingEventType.REQUESTED: Audience({ADMIN}, EmailType.BOOKING_CONFIRMED),
    BookingEventType.ASSIGNED: Audience({CUSTOMER, PROVIDER}, EmailType.BOOKING_ASSIGNED),
    BookingEventType.DECLINED: Audience({ADMIN}),
    BookingEventType.UNASSIGNED: Audience({PROVIDER, ADMIN}),
    BookingEventType.STARTED: Audience({CUSTOMER}),
    BookingEventType.INCIDENT: Audience({CUSTOMER, ADMIN}),
    BookingEventType.START_REVERTED: Audience({CUSTOMER, PROVIDER}),
    BookingEventType.COMPLETED: Audience({CUSTOMER}, EmailType.BOOKING_COMPLETED),
    BookingEventType.RESCHEDULED: Audience(set(Role), EmailType.BOOKING_RESCHEDULED),
    BookingEventType.CANCELLED: Audience(set(Role), EmailType.BOOKING_CANCELLED),
    BookingEventType.RATED: Audience({PROVIDER}),
}


def build_booking_params(booking: Booking) -> Params:
    return {
        "reference": encode_reference(booking.number),
        "service": booking.service_name,
        "service_hi": booking.service_name_hi,
        "site": booking.site_name,
        "pincode": booking.pincode,
        "date": booking.date.isoformat(),
        "slot": translate_message(f"notification_slot_{booking.slot}", Language.EN),
        "slot_hi": translate_message(f"notification_slot_{booking.slot}", Language.HI),
        "amount": booking.total,
    }


async def announce_booking_event(
    context: UserContext, booking: Booking, event_type: BookingEventType
) -> None:
    """Notify, queue the email and refresh every party's screens, in one SQL statement."""
    party_ids = {CUSTOMER: booking.customer_id}
    if booking.provider_id:
        party_ids[PROVIDER] = booking.provider_id
    audience = AUDIENCES.get(event_type)
    if audience is None:
        await publish_change(
            context, BOOKING_TOPICS, user_ids=[*party_ids.values()], to_admins=True
        )
        return
    roles = audience.notified_roles - {context.role}
    params = build_booking_params(booking)
    statement = INSERT_AND_NOTIFY
    values = bind_notification(
        context,
        NotificationType(f"booking_{event_type}"),
        booking.id,
        params,
        subject_owner_id=booking.customer_id,
        user_ids=[user_id for role, user_id in party_ids.items() if role in roles],
        to_admins=ADMIN in roles,
    )
    values["change"] = Change(
        topics=[*BOOKING_TOPICS, "notifications"], user_ids=[*party_ids.values()], to_admins=True
    ).model_dump_json()
    if audience.customer_email and context.runtime.adapters.mailer:
        statement = INSERT_WITH_EMAIL_AND_NOTIFY
        values |= bind_email(
            context, booking.customer_id, audience.customer_email, booking.id, params
        )
    await context.db.execute(statement, values)


async def announce_booking_batch(context: UserContext, bookings: Sequence[Booking]) -> None:
    """Send one summary of the caller's new `bookings`."""
    if len(bookings) == 1:
        await announce_booking_event(context, bookings[0], BookingEventType.REQUESTED)
        return
    params: Params = {
        "count": len(bookings),
        "date": min(booking.date for booking in bookings).isoformat(),
        "amount": sum(booking.total for booking in bookings),
    }
    await notify_admins(context, NotificationType.BATCH_REQUESTED, None, **params)
    await queue_email(context, context.user_id, EmailType.BATCH_CONFIRMED, None, **params)
    await publish_change(context, BOOKING_TOPICS, user_ids=[context.user_id], to_admins=True)


async def announce_cancelled_jobs(context: UserContext, booking_ids: list[UUID]) -> None:
    """Notify only the providers of `booking_ids`, whose customer has deleted their account."""
    if not booking_ids:
        return
    is_listed = Booking.id == any_(literal(booking_ids, ARRAY(Uuid())))
    jobs = (await context.db.scalars(select(Booking).where(is_listed))).all()
    rows = [
        {
            "user_id": job.provider_id,
            "role": PROVIDER,
            "type": NotificationType.BOOKING_CANCELLED,
            "subject_id": job.id,
            "subject_owner_id": job.customer_id,
            "params": build_booking_params(job),
            "created_at": context.now,
        }
        for job in jobs
    ]
    await context.db.execute(insert(Notification), rows)
    provider_ids = list({job.provider_id for job in jobs if job.provider_id})
    await publish_change(context, [*BOOKING_TOPICS, "notifications"], user_ids=provider_ids)
