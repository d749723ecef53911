"""The price rule. All amounts are whole rupees."""

from decimal import Decimal
from math import ceil

from chamak.core.schemas import ApiModel

GST_PERCENT = 18


class Quote(ApiModel):
    base_price: int
    per_kw_price: int
    billed_kw: int
    subtotal: int
    gst: int
    total: int


def calculate_quote(base_price: int, per_kw_price: int, capacity_kw: Decimal) -> Quote:
    billed_kw = ceil(capacity_kw)
    subtotal = base_price + per_kw_price * billed_kw
    # Rounds half up; the built-in round() rounds half to even.
    gst = (subtotal * GST_PERCENT + 50) // 100
    return Quote(
        base_price=base_price,
        per_kw_price=per_kw_price,
        billed_kw=billed_kw,
        subtotal=subtotal,
        gst=gst,
        total=subtotal + gst,
    )
