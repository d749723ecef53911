"""The admin's lists of providers."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, TextClause, func, select

from chamak.accounts.models import User
from chamak.accounts.search import extract_digits
from chamak.bookings.models import IS_ACTIVE, Booking, BookingStatus
from chamak.context import Context
from chamak.core.errors import NotFoundError
from chamak.core.fields import PINCODE_PATTERN
from chamak.core.pagination import Page, fetch_page
from chamak.providers.models import AWAITS_REVIEW_CONDITION, ProviderProfile, ProviderStatus
from chamak.providers.queries import IS_CURRENT_PROVIDER, build_provider_match
from chamak.providers.schemas import (
    ProviderCounts,
    ProviderDetail,
    ProviderListItem,
    ProviderProfileResponse,
    ProviderQuery,
)

SELECT_PROVIDERS = select(ProviderProfile, User).join(User).where(IS_CURRENT_PROVIDER)

VIEW_CONDITIONS: dict[str, TextClause | ColumnElement[bool]] = {
    "review": AWAITS_REVIEW_CONDITION,
    "verified": ProviderProfile.status == ProviderStatus.VERIFIED,
    "rejected": ProviderProfile.status == ProviderStatus.REJECTED,
}


def build_list_item(profile: ProviderProfile, user: User) -> ProviderListItem:
    return ProviderListItem(
        **dict(ProviderProfileResponse.model_validate(profile)),
        contact_name=user.name,
        phone=user.phone,
        email=user.email,
    )


async def get_provider_counts(context: Context) -> ProviderCounts:
    counts = (func.count().filter(where).label(view) for view, where in VIEW_CONDITIONS.items())
    statement = select(*counts).select_from(ProviderProfile).where(IS_CURRENT_PROVIDER)
    return ProviderCounts.from_row((await context.db.execute(statement)).one())


async def list_providers(context: Context, query: ProviderQuery) -> Page[ProviderListItem]:
    """The `review` view lists the longest wait first. All other lists are sorted by name."""
    statement = SELECT_PROVIDERS
    if query.view:
        statement = statement.where(VIEW_CONDITIONS[query.view])
    if query.search:
        digits = extract_digits(query.search)
        statement = statement.where(
            ProviderProfile.pincodes.contains([digits])
            if digits and PINCODE_PATTERN.fullmatch(digits)
            else build_provider_match(query.search)
        )
    sort_column: SQLColumnExpression[Any] = (
        ProviderProfile.submitted_at if query.view == "review" else ProviderProfile.business_name
    )
    rows, next_cursor = await fetch_page(
        context.db, statement, query, [sort_column, ProviderProfile.user_id]
    )
    items = [build_list_item(row.ProviderProfile, row.User) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


async def get_provider_detail(context: Context, user_id: UUID) -> ProviderDetail:
    row = (await context.db.execute(SELECT_PROVIDERS.where(User.id == user_id))).first()
    if row is None:
        raise NotFoundError("provider_not_found")
    job_counts = await context.db.execute(
        select(
            func.count().filter(Booking.status == BookingStatus.ASSIGNED),
            func.count().filter(Booking.status == BookingStatus.IN_PROGRESS),
        ).where(Booking.provider_id == user_id, IS_ACTIVE)
    )
    assigned_job_count, started_job_count = job_counts.one()
    return ProviderDetail(
        **dict(build_list_item(row.ProviderProfile, row.User)),
        assigned_job_count=assigned_job_count,
        started_job_count=started_job_count,
    )
