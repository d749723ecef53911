import pytest

from chamak.core.messages import MESSAGES, Language
from chamak.core.templates import format_param, render_template
from chamak.emails.models import EmailType
from chamak.notifications.models import NotificationType

TEMPLATE_CODES = [
    *(f"notification_{name}" for name in NotificationType if name != "reminder"),
    *(f"email_{name}" for name in EmailType),
]


@pytest.mark.parametrize("language", Language)
def test_every_type_has_title_and_body(language):
    assert [code for code in TEMPLATE_CODES if "\n" not in MESSAGES[code][language]] == []


@pytest.mark.parametrize(
    ("params", "name", "language", "expected"),
    [
        ({"amount": 1234567}, "amount", Language.EN, "₹12,34,567"),
        ({"due_date": "2027-03-14"}, "due_date", Language.EN, "14 March"),
        ({"due_date": "2027-03-14"}, "due_date", Language.HI, "14 मार्च"),
        ({"service": "Wash", "service_hi": "धुलाई"}, "service", Language.HI, "धुलाई"),
        ({"service": "Wash", "service_hi": None}, "service", Language.HI, "Wash"),
    ],
)
def test_format_param(params, name, language, expected):
    assert format_param(params, name, language) == expected


def test_line_break_in_param_stays_out_of_title():
    params = {"subject": "Help\r\nBcc: other@example.com", "message": "Done"}

    title, _ = render_template("email_ticket_reply", Language.EN, params)

    assert title == "Support replied: Help Bcc: other@example.com"
