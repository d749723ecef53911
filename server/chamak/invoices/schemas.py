from datetime import date
from typing import Literal
from uuid import UUID

from chamak.core.schemas import ApiModel
from chamak.core.states import State
from chamak.invoices.tax import TaxLine


class InvoiceParty(ApiModel):
    name: str
    address: str
    state: State
    gstin: str | None


class InvoiceResponse(ApiModel):
    """A pending invoice has no number, date, supplier or tax split."""

    booking_id: UUID
    reference: str
    status: Literal["pending", "issued"]
    number: str | None
    issued_on: date | None
    supplier: InvoiceParty | None
    signatory: str | None
    # Null after the customer's account is purged.
    recipient: InvoiceParty | None
    description: str
    visit_date: date
    sac: str
    place_of_supply: State
    taxable_paise: int
    tax_lines: list[TaxLine]
    cgst_paise: int
    sgst_paise: int
    utgst_paise: int
    igst_paise: int
    gst: int
    total: int
