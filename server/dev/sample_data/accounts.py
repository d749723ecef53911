"""The operator, the catalogue and the accounts of the test-login picker."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta

from fastapi.testclient import TestClient
from httpx2 import Client

from chamak.core.clock import INDIA_TIMEZONE, to_business_date
from dev import scenarios
from dev.fakes import AdjustableClock
from dev.pictures import create_id_card_photo
from dev.scenarios import ApiUser, Json

PRICES = {"cleaning": (500, 100), "inspection": (700, 50), "preventive": (1200, 150)}
CITY_PINCODES = ["560001", "560034", "560038", "560058", "560066", "560076"]


@dataclass(frozen=True)
class SampleAccounts:
    clock: AdjustableClock
    services: dict[str, Json]
    admin: ApiUser
    homeowner: ApiUser
    organisation: ApiUser
    provider: ApiUser
    second_provider: ApiUser

    def get_date(self, day_offset: int) -> date:
        return to_business_date(datetime.now(UTC)) + timedelta(days=day_offset)

    def set_clock(self, day_offset: int, hour: int = 10, minute: int = 0) -> None:
        """Move the business clock to a time in India, but never into the future."""
        instant = datetime.combine(self.get_date(day_offset), time(hour, minute), INDIA_TIMEZONE)
        self.clock.fixed_now = min(instant, datetime.now(UTC))


def create_services(admin: ApiUser) -> dict[str, Json]:
    services = {}
    for template in admin.fetch_json("GET", "/admin/service-templates")["items"]:
        base_price, per_kw_price = PRICES[template["kind"]]
        services[template["kind"]] = scenarios.create_service(
            admin, **template, basePrice=base_price, perKwPrice=per_kw_price
        )
    return services


def create_provider(
    client: Client, email: str, name: str, phone: str, **application: object
) -> ApiUser:
    provider = scenarios.sign_in_user(client, email, role="provider", name=name, phone=phone)
    document_id = scenarios.upload_photo(provider, "id_document", create_id_card_photo())
    scenarios.submit_application(provider, idDocumentId=document_id, **application)
    return provider


def create_unverified_providers(admin: ApiUser) -> None:
    create_provider(
        admin.client,
        "pending@example.com",
        "Imran Shaikh",
        "9900112233",
        businessName="Deccan Solar",
        pincodes=["570001", "571201"],
        experienceYears=2,
    )
    rejected = create_provider(
        admin.client,
        "rejected@example.com",
        "Vikram Rao",
        "9731045678",
        businessName="Rao Electricals",
        experienceYears=1,
    )
    note = "The ID photo is blurred. Please upload a sharper one."
    admin.fetch_json("POST", f"/admin/providers/{rejected.id}/reject", {"note": note})


def create_sample_accounts(client: TestClient, clock: AdjustableClock) -> SampleAccounts:
    clock.fixed_now = datetime.now(UTC) - timedelta(days=120)
    admin = scenarios.sign_in_user(
        client, scenarios.ADMIN_EMAIL, name="Kavya Nair", phone="9876500000"
    )
    admin.fetch_json("PUT", "/admin/business", scenarios.BUSINESS_DETAILS)
    second_provider = create_provider(
        client,
        "brightroof@example.com",
        "Anil Gowda",
        "9886054321",
        businessName="Brightroof Care",
        pincodes=CITY_PINCODES,
        experienceYears=5,
    )
    provider = create_provider(
        client,
        "provider@example.com",
        "Suresh Kumar",
        "9845012345",
        businessName="Sunline Services",
        pincodes=CITY_PINCODES,
    )
    for applicant in (provider, second_provider):
        admin.fetch_json("POST", f"/admin/providers/{applicant.id}/approve", {})
    sample = SampleAccounts(
        clock=clock,
        services=create_services(admin),
        admin=admin,
        homeowner=scenarios.sign_in_user(client, "customer@example.com"),
        organisation=scenarios.sign_in_user(
            client,
            "schools@example.com",
            name="Meera Iyer",
            phone="9741098765",
            orgName="Vidya Public Schools",
        ),
        provider=provider,
        second_provider=second_provider,
    )
    sample.set_clock(-1)
    create_unverified_providers(admin)
    return sample
