"""The public page on privacy and deletion, which the app stores link to."""

from pathlib import Path

from jinja2 import Environment, FileSystemLoader

from chamak.business.service import find_business
from chamak.context import Context
from chamak.deletion.schedule import PURGE_DELAY

PAGE_HEADERS = {"Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'"}

environment = Environment(loader=FileSystemLoader(Path(__file__).parent), autoescape=True)
PAGE_TEMPLATE = environment.get_template("public_page.html")


async def render_privacy_page(context: Context) -> str:
    return PAGE_TEMPLATE.render(business=await find_business(context), purge_days=PURGE_DELAY.days)
