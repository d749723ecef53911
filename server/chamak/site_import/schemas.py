from chamak.core.schemas import ApiModel
from chamak.core.states import State
from chamak.sites.capacity import Capacity
from chamak.sites.models import RoofType, SiteType


class ImportedSite(ApiModel):
    name: str
    type: SiteType
    capacity_kw: Capacity
    panel_count: int
    roof_type: RoofType
    address: str
    pincode: str
    state: State


class RowError(ApiModel):
    """`column` is the file's own header, or null when the error concerns the whole row."""

    row: int
    column: str | None = None
    value: str | None = None
    message: str


class SiteImportResult(ApiModel):
    """The counts are of rows. `sites` and `errors` hold only the first entries."""

    new_count: int
    duplicate_count: int
    invalid_count: int
    sites: list[ImportedSite]
    errors: list[RowError]
    ignored_columns: list[str]
