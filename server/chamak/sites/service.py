from uuid import UUID, uuid4

from sqlalchemy import Select, select, update

from chamak.bookings.models import IS_ACTIVE, Booking
from chamak.bookings.references import encode_reference
from chamak.bookings.snapshots import copy_site_fields
from chamak.context import UserContext
from chamak.core.errors import ConflictError, InvalidInputError, NotFoundError
from chamak.core.idempotency import compute_request_digest, find_retried_id
from chamak.core.states import State, find_pincode_state
from chamak.live.events import BOOKING_TOPICS, publish_change
from chamak.providers.models import ProviderProfile
from chamak.reminders.service import delete_site_reminders, move_site_reminders
from chamak.sites.listing import build_ownership_condition
from chamak.sites.models import Site
from chamak.sites.schemas import OptionalSiteFields, SiteCreate, SiteUpdate

MAX_NAMED_BOOKINGS = 5


def select_own_sites(context: UserContext) -> Select[Site]:
    return select(Site).where(build_ownership_condition(context.user_id))


async def get_site(context: UserContext, site_id: UUID, *, lock: bool = False) -> Site:
    statement = select_own_sites(context).where(Site.id == site_id)
    site = await context.db.scalar(statement.with_for_update(key_share=True) if lock else statement)
    if site is None:
        raise NotFoundError("site_not_found")
    return site


def resolve_state(state: State | None, pincode: str) -> State:
    resolved_state = state or find_pincode_state(pincode)
    if resolved_state is None:
        raise InvalidInputError("state_required", field="state")
    return resolved_state


def check_gps_point(lat: float | None, lng: float | None) -> None:
    if (lat is None) != (lng is None):
        raise InvalidInputError("gps_point_incomplete", field="lat")


async def create_site(context: UserContext, body: SiteCreate) -> Site:
    if retried_id := await find_retried_id(context.db, Site, context.user_id, body):
        return await get_site(context, retried_id)
    site = Site(
        **{name: value for name, value in body if name not in ("id", "state")},
        id=body.id or uuid4(),
        request_digest=compute_request_digest(context.user_id, body),
        owner_id=context.user_id,
        state=resolve_state(body.state, body.pincode),
        created_at=context.now,
    )
    check_gps_point(site.lat, site.lng)
    context.db.add(site)
    await publish_change(context, ["home", "sites"], user_ids=[context.user_id])
    return site


async def check_providers_cover_pincode(context: UserContext, site: Site) -> None:
    is_covered = ProviderProfile.pincodes.contains([site.pincode])
    uncovered_number = await context.db.scalar(
        select(Booking.number)
        .join(ProviderProfile, ProviderProfile.user_id == Booking.provider_id)
        .where(Booking.site_id == site.id, IS_ACTIVE, ~is_covered)
        .limit(1)
    )
    if uncovered_number is not None:
        reference = encode_reference(uncovered_number)
        raise ConflictError("pincode_not_covered", field="pincode", reference=reference)


async def update_site(context: UserContext, site_id: UUID, body: SiteUpdate) -> Site:
    site = await get_site(context, site_id, lock=True)
    previous_pincode = site.pincode
    if body.pincode and body.pincode != previous_pincode:
        site.state = resolve_state(body.state, body.pincode)
    for name in body.model_fields_set:
        value = getattr(body, name)
        if value is not None or name in OptionalSiteFields.model_fields:
            setattr(site, name, value)
    check_gps_point(site.lat, site.lng)
    provider_ids = await context.db.scalars(
        update(Booking)
        .where(Booking.site_id == site.id, IS_ACTIVE)
        .values(copy_site_fields(site))
        .returning(Booking.provider_id)
    )
    # The update above has locked the bookings, so this check sees a concurrent assignment.
    if site.pincode != previous_pincode:
        await check_providers_cover_pincode(context, site)
    user_ids = [context.user_id, *filter(None, provider_ids)]
    await publish_change(context, BOOKING_TOPICS, user_ids=user_ids, to_admins=True)
    if body.cleaning_interval_days:
        await move_site_reminders(context, site)
    return site


async def delete_site(context: UserContext, site_id: UUID) -> None:
    site = await get_site(context, site_id, lock=True)
    active_numbers = await context.db.scalars(
        select(Booking.number)
        .where(Booking.site_id == site.id, IS_ACTIVE)
        .order_by(Booking.date)
        .limit(MAX_NAMED_BOOKINGS)
    )
    if references := [encode_reference(number) for number in active_numbers]:
        raise ConflictError("site_has_active_bookings", references=", ".join(references))
    site.deleted_at = context.now
    await delete_site_reminders(context, site)
    await publish_change(context, BOOKING_TOPICS, user_ids=[context.user_id])
