"""The starting text, SAC and checklist of each service kind."""

import tomllib
from pathlib import Path

from chamak.catalogue.models import ServiceKind
from chamak.catalogue.schemas import ServiceTemplate


def load_templates() -> dict[ServiceKind, ServiceTemplate]:
    tables = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    return {kind: ServiceTemplate(kind=kind, **tables[kind]) for kind in ServiceKind}


SERVICE_TEMPLATES = load_templates()
