"""The values that a booking copies from its site and service."""

from typing import Any

from chamak.catalogue.models import Service, ServiceTerms
from chamak.sites.models import Site


def copy_site_fields(site: Site) -> dict[str, Any]:
    return {
        "site_name": site.name,
        "address": site.address,
        "pincode": site.pincode,
        "state": site.state,
        "billing_name": site.billing_name,
        "gstin": site.gstin,
    }


def copy_service_fields(service: Service) -> dict[str, Any]:
    return {
        "service_name": service.name,
        "service_name_hi": service.name_hi,
        "service_kind": service.kind,
        **{name: getattr(service, name) for name in ServiceTerms.__annotations__},
    }
