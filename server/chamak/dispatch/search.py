"""Finds bookings by reference, pincode, or the name or phone number of either party."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, false, or_, select

from chamak.accounts.search import build_text_match, build_user_match, extract_digits
from chamak.bookings.listing import IS_CUSTOMER_VISIBLE, IS_PROVIDER_VISIBLE, Customer, Provider
from chamak.bookings.models import Booking
from chamak.bookings.references import decode_reference
from chamak.context import Context
from chamak.core.fields import PINCODE_PATTERN
from chamak.providers.models import ProviderProfile

MAX_INLINE_ID_COUNT = 200

CUSTOMER_IDS = select(Customer.id)
PROVIDER_IDS = select(Provider.id).join(ProviderProfile, ProviderProfile.user_id == Provider.id)


async def build_party_condition(
    context: Context,
    column: SQLColumnExpression[UUID | None],
    select_party_ids: Select[UUID],
    is_match: ColumnElement[bool],
) -> ColumnElement[bool]:
    """Match the bookings whose party in `column` satisfies `is_match`.

    Inline ids let the planner use the party's index. When more parties match, their bookings are
    common enough for a scan by date to fill a page quickly.
    """
    statement = select_party_ids.where(is_match).limit(MAX_INLINE_ID_COUNT + 1)
    party_ids = (await context.db.scalars(statement)).all()
    if len(party_ids) > MAX_INLINE_ID_COUNT:
        return is_match
    return column.in_(party_ids) if party_ids else false()


async def build_search_condition(context: Context, search: str) -> ColumnElement[bool]:
    """Return a condition for a statement that joins the customer, the provider and the profile."""
    await context.disable_generic_plans()
    digits = extract_digits(search)
    if digits and PINCODE_PATTERN.fullmatch(digits):
        return Booking.pincode == digits
    number = decode_reference(search)
    matches_customer = IS_CUSTOMER_VISIBLE & build_user_match(search, Customer)
    matches_provider = IS_PROVIDER_VISIBLE & build_user_match(search, Provider)
    matches_business = IS_PROVIDER_VISIBLE & build_text_match(ProviderProfile.business_name, search)
    # One lookup per table, because an OR across two tables could use no index of either.
    return or_(
        false() if number is None else Booking.number == number,
        await build_party_condition(context, Booking.customer_id, CUSTOMER_IDS, matches_customer),
        await build_party_condition(context, Booking.provider_id, PROVIDER_IDS, matches_provider),
        await build_party_condition(context, Booking.provider_id, PROVIDER_IDS, matches_business),
    )
