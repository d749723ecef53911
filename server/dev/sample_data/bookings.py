"""Sites, and bookings in every status."""

from dev import scenarios
from dev.pictures import create_roof_photo
from dev.sample_data.accounts import CITY_PINCODES, SampleAccounts
from dev.scenarios import ApiUser, Json

NEIGHBOURHOODS = ["Shivajinagar", "Koramangala", "Indiranagar", "Peenya", "Whitefield", "Arekere"]
SCHOOL_BUILDINGS = ["primary school", "high school", "college", "hostel"]


def upload_roof_photo(provider: ApiUser, *, is_dusty: bool) -> str:
    return scenarios.upload_photo(provider, "report_photo", create_roof_photo(is_dusty=is_dusty))


def book_visit(
    sample: SampleAccounts,
    customer: ApiUser,
    site: Json,
    kind: str,
    day_offset: int,
    provider: ApiUser | None = None,
    slot: str = "morning",
) -> Json:
    """Book a visit `day_offset` days from today, and assign it to `provider` if given."""
    booking_offset = min(day_offset - 4, -1)
    sample.set_clock(booking_offset)
    booking = scenarios.create_booking(
        customer, site, sample.services[kind], sample.get_date(day_offset), slot
    )
    if provider:
        sample.set_clock(booking_offset, hour=15)
        scenarios.assign_booking(sample.admin, booking, provider)
    return booking


def create_past_visit(
    sample: SampleAccounts,
    customer: ApiUser,
    site: Json,
    day_offset: int,
    provider: ApiUser,
    *,
    stars: int | None,
    has_issue: bool = False,
) -> None:
    booking = book_visit(sample, customer, site, "cleaning", day_offset, provider)
    sample.set_clock(day_offset, 7, 40)
    items = scenarios.start_booking(provider, booking)["checklistItems"]
    sample.set_clock(day_offset, 8, 55)
    scenarios.complete_booking(
        provider,
        booking,
        checklist=[{"item": item, "ok": not has_issue or "Cables" not in item} for item in items],
        beforePhotos=[upload_roof_photo(provider, is_dusty=True)],
        afterPhotos=[upload_roof_photo(provider, is_dusty=False)],
        issues="Loose cable clip on the east row" if has_issue else None,
    )
    if stars:
        rating = {"stars": stars, "comment": "On time and careful with the wiring."}
        customer.fetch_json("POST", f"/bookings/{booking['id']}/rating", rating)


def create_homeowner_bookings(sample: SampleAccounts) -> None:
    customer, provider = sample.homeowner, sample.provider
    home = scenarios.create_site(
        customer, lat=12.9767, lng=77.5993, accessNotes="The stairs are behind the kitchen."
    )
    shop = scenarios.create_site(
        customer,
        name="Shop roof",
        type="commercial",
        capacityKw=3,
        panelCount=6,
        address="48 Market Street, Bengaluru",
        pincode="560034",
    )
    farm = scenarios.create_site(
        customer,
        name="Farm pump",
        capacityKw=8,
        panelCount=15,
        roofType="ground",
        address="Survey 21, Madikeri Road",
        pincode="571201",
    )
    create_past_visit(sample, customer, shop, -84, provider, stars=5)
    create_past_visit(sample, customer, home, -20, provider, stars=None, has_issue=True)
    cancelled = book_visit(sample, customer, shop, "inspection", -9)
    customer.fetch_json("POST", f"/bookings/{cancelled['id']}/cancel", {"reason": "Plans changed"})
    book_visit(sample, customer, home, "inspection", 4, provider)
    book_visit(sample, customer, farm, "preventive", 12, slot="afternoon")


def create_school_sites(sample: SampleAccounts) -> list[Json]:
    return [
        scenarios.create_site(
            sample.organisation,
            name=f"{neighbourhood} {building}",
            type="institutional",
            capacityKw=20 + 14 * index,
            panelCount=36 + 26 * index,
            address=f"{7 + index} School Road, {neighbourhood}, Bengaluru",
            pincode=pincode,
            contactName="School office",
            contactPhone="9741012345",
            billingName="Vidya Education Trust",
        )
        for index, building in enumerate(SCHOOL_BUILDINGS)
        for neighbourhood, pincode in zip(NEIGHBOURHOODS, CITY_PINCODES, strict=True)
    ]


def create_organisation_bookings(sample: SampleAccounts) -> None:
    customer, provider = sample.organisation, sample.provider
    sites = create_school_sites(sample)
    for index, site in enumerate(sites[:8]):
        create_past_visit(
            sample,
            customer,
            site,
            -100 + 3 * index if index < 6 else -7 * (index - 5),
            sample.second_provider if index % 2 else provider,
            stars=4 if index % 3 == 1 else 5,
            has_issue=index == 2,
        )
    started = book_visit(sample, customer, sites[8], "cleaning", 0, provider)
    sample.set_clock(0, 7, 30)
    scenarios.start_booking(provider, started)
    book_visit(sample, customer, sites[9], "inspection", 0, provider, "afternoon")
    book_visit(sample, customer, sites[10], "cleaning", -1, sample.second_provider)
    for index, site in enumerate(sites[11:16]):
        book_visit(sample, customer, site, "cleaning", 1 + index // 2)


def create_sample_bookings(sample: SampleAccounts) -> None:
    create_homeowner_bookings(sample)
    create_organisation_bookings(sample)
