"""Reads one booking with everything that the caller's role may see."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, case, func, literal_column, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from chamak.accounts.models import Role
from chamak.bookings.calendar import get_change_deadline
from chamak.bookings.listing import (
    IS_CUSTOMER_VISIBLE,
    IS_PROVIDER_VISIBLE,
    SELECT_SUMMARIES_WITH_ACCESS,
    Customer,
    Provider,
    build_summary_fields,
    is_site_access_visible,
)
from chamak.bookings.models import ACTIVE_STATUSES, Booking, BookingEvent, BookingEventType
from chamak.bookings.queries import build_role_condition
from chamak.bookings.schemas import BookingDetail, BookingEventResponse, SiteAccess
from chamak.context import USER_ID, UserContext
from chamak.core.errors import NotFoundError
from chamak.core.messages import select_translation
from chamak.jobs.incident_reasons import translate_incident_reason
from chamak.reports.models import Rating, Report
from chamak.reports.schemas import ChecklistAnswer, ReportResponse
from chamak.sites.models import Site

# In PostgreSQL, the name of a table stands for its whole row.
SELECT_EVENTS = select(
    func.json_agg(aggregate_order_by(literal_column("booking_events"), BookingEvent.id))
).where(BookingEvent.booking_id == Booking.id)

SELECT_DETAIL = (
    SELECT_SUMMARIES_WITH_ACCESS.add_columns(
        Booking.customer_id,
        Booking.base_price,
        Booking.per_kw_price,
        Booking.billed_kw,
        Booking.inclusions,
        Booking.inclusions_hi,
        Booking.scope,
        Booking.scope_hi,
        Booking.scope_accepted,
        Booking.checklist,
        Booking.checklist_hi,
        Booking.cancel_reason,
        Booking.created_at,
        Report,
        Rating,
        Site.panel_count,
        Site.deleted_at.is_not(None).label("site_deleted"),
        case((IS_CUSTOMER_VISIBLE, Customer.name)).label("customer_name"),
        case((IS_CUSTOMER_VISIBLE, Customer.phone)).label("customer_phone"),
        case((IS_PROVIDER_VISIBLE, Provider.phone)).label("provider_phone"),
        SELECT_EVENTS.label("events"),
    )
    .outerjoin(Report, Report.booking_id == Booking.id)
    .outerjoin(Rating, Rating.booking_id == Booking.id)
    .where(Booking.id == bindparam("booking_id"))
)
SELECT_DETAIL_BY_ROLE = {
    role: SELECT_DETAIL.where(build_role_condition(role, USER_ID)) for role in Role
}


def get_visible_reason(
    context: UserContext, event: BookingEvent | BookingEventResponse
) -> str | None:
    if event.type is BookingEventType.INCIDENT and event.reason:
        return translate_incident_reason(event.reason, context.language)
    # Other reasons are notes between one party and the operator.
    is_visible = context.role is Role.ADMIN or event.type is BookingEventType.CANCELLED
    return event.reason if is_visible else None


def build_events(context: UserContext, rows: list[dict[str, Any]]) -> list[BookingEventResponse]:
    events = [BookingEventResponse.model_validate(row) for row in rows]
    return [
        event.model_copy(update={"reason": get_visible_reason(context, event)})
        for event in events
        if context.role is Role.ADMIN or event.type is not BookingEventType.ESCALATION_RESOLVED
    ]


def build_report_response(report: Report, checklist_items: list[str]) -> ReportResponse:
    return ReportResponse(
        checklist=[
            ChecklistAnswer(item=item, ok=is_ok)
            for item, is_ok in zip(checklist_items, report.checklist_results, strict=True)
        ],
        before_photos=report.before_photos,
        after_photos=report.after_photos,
        notes=report.notes,
        issues=report.issues,
        submitted_at=report.submitted_at,
    )


async def get_booking_detail(context: UserContext, booking_id: UUID) -> BookingDetail:
    parameters = context.parameters | {"booking_id": booking_id}
    row = (await context.db.execute(SELECT_DETAIL_BY_ROLE[context.role], parameters)).first()
    if row is None:
        raise NotFoundError("booking_not_found")
    fields = build_summary_fields(context, row)
    language = context.language
    checklist_items = select_translation(language, row.checklist, row.checklist_hi)
    has_site_access = is_site_access_visible(context, row.status)
    has_provider_phone = context.role is not Role.CUSTOMER or row.status in ACTIVE_STATUSES
    return BookingDetail.model_validate(
        fields
        | {
            "customer_name": row.customer_name if has_site_access else None,
            "customer_phone": row.customer_phone if context.role is not Role.PROVIDER else None,
            "provider_phone": row.provider_phone if has_provider_phone else None,
            "site_access": SiteAccess.model_validate(fields) if has_site_access else None,
            "inclusions": select_translation(language, row.inclusions, row.inclusions_hi),
            "scope": select_translation(language, row.scope, row.scope_hi),
            "checklist_items": checklist_items,
            "change_deadline": get_change_deadline(row.date, context.today),
            "events": build_events(context, row.events),
            "report": row.Report and build_report_response(row.Report, checklist_items),
            "rating": row.Rating,
        }
    )
