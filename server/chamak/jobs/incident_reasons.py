"""An incident event stores its reason as `code` or `code: note`, and is translated when read."""

from chamak.core.messages import Language, translate_message
from chamak.jobs.schemas import IncidentCreate

NOTE_SEPARATOR = ": "


def encode_incident_reason(body: IncidentCreate) -> str:
    return f"{body.reason}{NOTE_SEPARATOR}{body.note}" if body.note else body.reason.value


def translate_incident_reason(stored_reason: str, language: Language) -> str:
    code, separator, note = stored_reason.partition(NOTE_SEPARATOR)
    return translate_message(f"incident_{code}", language) + separator + note
