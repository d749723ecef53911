from uuid import UUID

from chamak.core.schemas import ApiModel


class AssignRequest(ApiModel):
    provider_id: UUID
