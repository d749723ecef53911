"""The text of a reminder push, for the inbox and for the schedule on the device."""

from chamak.core.messages import Language, translate_message
from chamak.core.templates import Params, render_template


def get_reminder_push_id(params: Params) -> str:
    return f"reminder-{params['due_date']}-{params['phase']}"


def render_reminder(params: Params, language: Language) -> tuple[str, str]:
    if params["site_count"] != 1:
        booking_state = "booked" if params["booked_date"] else "due"
        return render_template(f"reminder_sites_{booking_state}", language, params)
    kind = translate_message(f"reminder_kind_{params['kind']}", language)
    code = "reminder_site_booked" if params["booked_date"] else "reminder_site_due"
    return render_template(code, language, {**params, "kind": kind})
