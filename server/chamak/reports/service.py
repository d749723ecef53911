from uuid import UUID

from sqlalchemy import select, update

from chamak.bookings.models import Booking, BookingEventType, BookingStatus
from chamak.bookings.transitions import apply_transition, check_transition, lock_booking
from chamak.context import UserContext
from chamak.core.errors import ConflictError, InvalidInputError
from chamak.invoices.issuing import create_invoice
from chamak.payments.service import create_unpaid_payment
from chamak.providers.models import ProviderProfile
from chamak.reminders.service import record_site_service
from chamak.reports.models import Rating, Report
from chamak.reports.schemas import ChecklistAnswer, RatingCreate, ReportCreate
from chamak.sites.models import Site
from chamak.uploads.models import UploadPurpose
from chamak.uploads.service import attach_uploads


def match_checklist_results(booking: Booking, answers: list[ChecklistAnswer]) -> list[bool]:
    """Order `answers`, given in either language, like the booking's checklist."""
    result_by_item = {answer.item: answer.ok for answer in answers}
    for checklist in (booking.checklist, booking.checklist_hi):
        if checklist and result_by_item.keys() == set(checklist):
            return [result_by_item[item] for item in checklist]
    raise InvalidInputError("checklist_incomplete", field="checklist")


def build_report(context: UserContext, booking: Booking, body: ReportCreate) -> Report:
    if not body.before_photos:
        raise InvalidInputError("before_photo_required", field="beforePhotos")
    if not body.after_photos:
        raise InvalidInputError("after_photo_required", field="afterPhotos")
    checklist_results = match_checklist_results(booking, body.checklist)
    if not all(checklist_results) and not body.issues:
        raise InvalidInputError("issues_required", field="issues")
    return Report(
        **body.model_dump(exclude={"checklist"}),
        booking_id=booking.id,
        checklist_results=checklist_results,
        submitted_at=context.now,
    )


async def lock_booking_site(context: UserContext, booking_id: UUID) -> Site | None:
    site_id = select(Booking.site_id).where(Booking.id == booking_id).scalar_subquery()
    statement = select(Site).where(Site.id == site_id).with_for_update(key_share=True)
    return (await context.db.scalars(statement)).first()


async def submit_report(context: UserContext, booking_id: UUID, body: ReportCreate) -> None:
    """Complete the job. A repeated report leaves the stored one unchanged."""
    # A site edit locks the site and then its bookings; the same order prevents a deadlock.
    site = await lock_booking_site(context, booking_id)
    booking = await lock_booking(context, booking_id)
    if site is None or booking.status is BookingStatus.COMPLETED:
        return
    check_transition(booking, BookingEventType.COMPLETED)
    report = build_report(context, booking, body)
    for field, photo_ids in (
        ("beforePhotos", report.before_photos),
        ("afterPhotos", report.after_photos),
    ):
        await attach_uploads(
            context,
            photo_ids,
            UploadPurpose.REPORT_PHOTO,
            field=field,
            reader_id=booking.customer_id,
        )
    context.db.add(report)
    await record_site_service(context, site, booking)
    if booking.date == site.last_serviced_at:
        site.has_issues = body.issues is not None
    await context.db.execute(
        update(ProviderProfile)
        .where(ProviderProfile.user_id == booking.provider_id)
        .values(completed_job_count=ProviderProfile.completed_job_count + 1)
    )
    await apply_transition(context, booking, BookingEventType.COMPLETED)
    create_unpaid_payment(context, booking)
    await create_invoice(context, booking)


async def rate_booking(context: UserContext, booking_id: UUID, body: RatingCreate) -> None:
    booking = await lock_booking(context, booking_id)
    check_transition(booking, BookingEventType.RATED)
    if await context.db.get(Rating, booking.id):
        raise ConflictError("already_rated")
    context.db.add(Rating(**body.model_dump(), booking_id=booking.id, created_at=context.now))
    await context.db.execute(
        update(ProviderProfile)
        .where(ProviderProfile.user_id == booking.provider_id)
        .values(
            rating_count=ProviderProfile.rating_count + 1,
            rating_sum=ProviderProfile.rating_sum + body.stars,
        )
    )
    await apply_transition(context, booking, BookingEventType.RATED)
