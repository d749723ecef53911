"""What an answer takes from the database: prices, slot hours and published tips."""

import re
from dataclasses import dataclass
from datetime import time
from decimal import Decimal

from babel.numbers import format_decimal
from sqlalchemy import func, select

from chamak.assistant.engines import Passage
from chamak.assistant.knowledge import Answer
from chamak.assistant.spelling import normalize_text
from chamak.business.service import get_slot_hours
from chamak.catalogue.pricing import GST_PERCENT, calculate_quote
from chamak.catalogue.schemas import ServiceResponse
from chamak.catalogue.service import list_active_services
from chamak.content.models import IS_PUBLISHED, Content, ContentType
from chamak.context import Context
from chamak.core.messages import Language, translate_message

MAX_TIP_COUNT = 200
MAX_SEARCHED_TIP_LENGTH = 3000
MAX_EXCERPT_LENGTH = 700
MAX_LISTED_SERVICE_COUNT = 10
CAPACITY_PATTERN = re.compile(
    r"(?<![\d.,])(\d{1,2},\d{3}|\d{1,5}(?:\.\d{1,3})?)[\s-]*(?:kw(?!h)|kilo ?watt|किलो ?व[ाॉ]ट)"
)

SELECT_TIPS = (
    select(
        Content.id,
        Content.title,
        Content.title_hi,
        func.left(Content.body, MAX_SEARCHED_TIP_LENGTH).label("body"),
        func.left(Content.body_hi, MAX_SEARCHED_TIP_LENGTH).label("body_hi"),
    )
    .where(Content.type == ContentType.TIP, IS_PUBLISHED, Content.body.is_not(None))
    .order_by(Content.published_at.desc())
    .limit(MAX_TIP_COUNT)
)


@dataclass(frozen=True)
class Facts:
    language: Language
    prices: str
    slot_hours: str
    tips: list[Answer]

    def build_passage(self, answer: Answer) -> Passage:
        text = answer.text[self.language]
        if answer in self.tips:
            text = build_excerpt(text, self.language)
        else:
            text = text.format(prices=self.prices, slot_hours=self.slot_hours)
        return Passage(answer.title[self.language], text)


def build_excerpt(article: str, language: Language) -> str:
    """Return the start of a Learn article as plain text."""
    text = re.sub(r"(?m)^- ", "• ", re.sub(r"(?m)^#+ ", "", article)).strip()
    if len(text) <= MAX_EXCERPT_LENGTH:
        return text
    start = text[:MAX_EXCERPT_LENGTH].rsplit(maxsplit=1)[0]
    return translate_message("assistant_tip_excerpt", language, start=start)


def find_capacity(question: str) -> Decimal | None:
    match = CAPACITY_PATTERN.search(normalize_text(question))
    return Decimal(match[1].replace(",", "")) if match else None


def format_amount(rupees: int) -> str:
    return format_decimal(rupees, locale="en_IN")


def describe_price(
    service: ServiceResponse, capacity_kw: Decimal | None, language: Language
) -> str:
    quote = calculate_quote(service.base_price, service.per_kw_price, capacity_kw or Decimal(0))
    return translate_message(
        "assistant_quote" if capacity_kw else "assistant_price",
        language,
        name=service.name,
        base_price=format_amount(service.base_price),
        per_kw_price=format_amount(service.per_kw_price),
        gst_percent=GST_PERCENT,
        capacity_kw=capacity_kw,
        total=format_amount(quote.total),
    )


async def describe_prices(context: Context, question: str) -> str:
    """List the catalogue, with totals when `question` names a capacity."""
    services = (await list_active_services(context))[:MAX_LISTED_SERVICE_COUNT]
    capacity_kw = find_capacity(question)
    lines = [describe_price(service, capacity_kw, context.language) for service in services]
    return "\n".join(lines) or translate_message("assistant_no_prices", context.language)


def format_hour(value: time) -> str:
    hour = value.hour % 12 or 12
    return f"{hour}:{value.minute:02}" if value.minute else str(hour)


async def describe_slot_hours(context: Context) -> str:
    hours = {name: format_hour(value) for name, value in await get_slot_hours(context)}
    return translate_message("assistant_slot_hours", context.language, **hours)


async def list_tips(context: Context) -> list[Answer]:
    return [
        Answer(
            id=str(tip.id),
            title={Language.EN: tip.title, Language.HI: tip.title_hi or tip.title},
            text={Language.EN: tip.body, Language.HI: tip.body_hi or tip.body},
            questions=[],
        )
        for tip in await context.db.execute(SELECT_TIPS)
    ]


async def load_facts(context: Context, question: str) -> Facts:
    return Facts(
        language=context.language,
        prices=await describe_prices(context, question),
        slot_hours=await describe_slot_hours(context),
        tips=await list_tips(context),
    )
