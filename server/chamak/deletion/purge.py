"""Erases a deleted account's personal data.

A row that a booking references stays, with its personal columns overwritten.
"""

import re
from uuid import UUID

from sqlalchemy import delete, exists, func, or_, select, update

from chamak.accounts.models import User
from chamak.assistant.models import ChatMessage
from chamak.bookings.models import Booking, BookingEvent
from chamak.bookings.queries import select_has_active_booking
from chamak.context import Context
from chamak.emails.queue import delete_queued_emails
from chamak.invoices.models import Invoice
from chamak.live.events import BOOKING_TOPICS, Topic, publish_change
from chamak.notifications.service import delete_push_tokens, delete_user_notifications
from chamak.payments.models import Payment
from chamak.providers.models import ProviderProfile
from chamak.reminders.models import Reminder
from chamak.reports.models import Rating, Report
from chamak.sites.models import Site
from chamak.tickets.models import Ticket
from chamak.uploads.models import Upload, UploadPurpose
from chamak.uploads.service import delete_uploads

# Replaces required text that other users' screens still show.
REDACTED_TEXT = "—"
# A shorter part of a name is an initial, which also matches ordinary words.
MIN_NAME_PART_LENGTH = 3
# Keeps each query under PostgreSQL's limit of 65,535 parameters.
UPLOAD_BATCH_SIZE = 1000

DELETION_TOPICS: tuple[Topic, ...] = (*BOOKING_TOPICS, "deletions", "notifications", "tickets")


async def purge_sites(context: Context, user_id: UUID) -> None:
    await context.db.execute(delete(Reminder).where(Reminder.owner_id == user_id))
    has_booking = exists().where(Booking.site_id == Site.id)
    await context.db.execute(delete(Site).where(Site.owner_id == user_id, ~has_booking))
    await context.db.execute(
        update(Site)
        .where(Site.owner_id == user_id)
        .values(
            name=REDACTED_TEXT,
            address=REDACTED_TEXT,
            pincode=REDACTED_TEXT,
            lat=None,
            lng=None,
            contact_name=None,
            contact_phone=None,
            access_notes=None,
            billing_name=None,
            gstin=None,
            import_key=None,
            request_digest=None,
        )
    )


async def purge_bookings(context: Context, user_id: UUID) -> None:
    """Keep the date, service, amounts and state of the bookings that the user made."""
    booking_ids = select(Booking.id).where(Booking.customer_id == user_id)
    await context.db.execute(
        update(Booking)
        .where(Booking.customer_id == user_id)
        .values(
            site_name=REDACTED_TEXT,
            address=REDACTED_TEXT,
            pincode=REDACTED_TEXT,
            billing_name=None,
            gstin=None,
            cancel_reason=None,
            request_digest=None,
        )
    )
    for condition in (BookingEvent.booking_id.in_(booking_ids), BookingEvent.actor_id == user_id):
        await context.db.execute(update(BookingEvent).where(condition).values(reason=None))
    await context.db.execute(
        update(Invoice)
        .where(Invoice.booking_id.in_(booking_ids))
        .values(recipient_name=None, recipient_address=None, recipient_gstin=None)
    )
    await context.db.execute(
        update(Payment)
        .where(Payment.booking_id.in_(booking_ids))
        .values(transaction_reference=None)
    )
    await context.db.execute(delete(Report).where(Report.booking_id.in_(booking_ids)))
    await context.db.execute(
        update(Rating).where(Rating.booking_id.in_(booking_ids)).values(comment=None)
    )


def build_identifier_pattern(user: User, profile: ProviderProfile) -> str:
    """Match the provider's names, phone number and email as whole words."""
    name_parts = [part for part in user.name.split() if len(part) >= MIN_NAME_PART_LENGTH]
    identifiers = [profile.business_name, user.name, *name_parts, user.phone, user.email]
    return rf"(?<!\w)({'|'.join(re.escape(text) for text in identifiers if text)})(?!\w)"


async def purge_provider_profile(context: Context, user: User) -> None:
    """Keep the customers' reports and ratings, without the provider's identifiers."""
    profile = await context.db.get(ProviderProfile, user.id)
    if profile is None:
        return
    pattern = build_identifier_pattern(user, profile)
    job_ids = select(Booking.id).where(Booking.provider_id == user.id)
    for column, condition in (
        (Report.notes, Report.booking_id.in_(job_ids)),
        (Report.issues, Report.booking_id.in_(job_ids)),
        (Rating.comment, Rating.booking_id.in_(job_ids)),
        (Booking.cancel_reason, Booking.provider_id == user.id),
        (BookingEvent.reason, BookingEvent.provider_id == user.id),
    ):
        await context.db.execute(
            update(column.class_)
            .where(condition, column.is_not(None))
            .values({column: func.regexp_replace(column, pattern, REDACTED_TEXT, "gi")})
            .execution_options(synchronize_session=False)
        )
    await context.db.delete(profile)
    await context.db.flush()


async def purge_messages(context: Context, user_id: UUID) -> None:
    await context.db.execute(delete(Ticket).where(Ticket.user_id == user_id))
    await context.db.execute(delete(ChatMessage).where(ChatMessage.user_id == user_id))
    await delete_user_notifications(context, user_id)
    await delete_queued_emails(context, user_id)
    await delete_push_tokens(context, user_id)


async def purge_uploads(context: Context, user_id: UUID) -> None:
    """Keep the photos in other users' reports and tickets, and the operator's Learn media."""
    is_private = Upload.reader_id.is_(None) & (Upload.purpose != UploadPurpose.CONTENT_MEDIA)
    is_purged = or_(Upload.reader_id == user_id, (Upload.owner_id == user_id) & is_private)
    upload_ids = (await context.db.scalars(select(Upload.id).where(is_purged))).all()
    for start in range(0, len(upload_ids), UPLOAD_BATCH_SIZE):
        await delete_uploads(context, upload_ids[start : start + UPLOAD_BATCH_SIZE])


def purge_identity(user: User) -> None:
    user.google_sub = None
    user.email = ""
    user.name = ""
    user.phone = None
    user.org_name = None


async def purge_user(context: Context, user: User) -> None:
    """Purge the locked `user`. Repeating it is safe."""
    await purge_bookings(context, user.id)
    await purge_sites(context, user.id)
    await purge_provider_profile(context, user)
    await purge_messages(context, user.id)
    await purge_uploads(context, user.id)
    purge_identity(user)
    # A job in progress can still add a report, so the purge repeats until that job has ended.
    if not await context.db.scalar(select_has_active_booking(user.id)):
        user.purged_at = context.now
    await publish_change(context, DELETION_TOPICS, to_admins=True)
