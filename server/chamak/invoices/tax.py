"""Splits a booking's GST into tax heads."""

from typing import Literal

from chamak.catalogue.pricing import GST_PERCENT
from chamak.core.schemas import ApiModel
from chamak.core.states import State

TaxHead = Literal["CGST", "SGST", "UTGST", "IGST"]

TERRITORIES_WITHOUT_LEGISLATURE = {
    State.ANDAMAN_AND_NICOBAR,
    State.CHANDIGARH,
    State.DADRA_DAMAN_AND_DIU,
    State.LADAKH,
    State.LAKSHADWEEP,
}


class TaxLine(ApiModel):
    head: TaxHead
    rate_percent: int
    paise: int


def split_gst(gst_rupees: int, supplier_state: State, place_of_supply: State) -> list[TaxLine]:
    gst_paise = gst_rupees * 100
    if place_of_supply is not supplier_state:
        return [TaxLine(head="IGST", rate_percent=GST_PERCENT, paise=gst_paise)]
    local_head: TaxHead = "UTGST" if supplier_state in TERRITORIES_WITHOUT_LEGISLATURE else "SGST"
    heads: list[TaxHead] = ["CGST", local_head]
    return [
        TaxLine(head=head, rate_percent=GST_PERCENT // 2, paise=gst_paise // 2) for head in heads
    ]
