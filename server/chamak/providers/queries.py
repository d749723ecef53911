from sqlalchemy import ColumnElement, and_, exists, or_

from chamak.accounts.models import Role, User
from chamak.accounts.search import build_text_match, build_user_match
from chamak.providers.models import ProviderProfile, ProviderStatus

# A profile outlives its user's switch to another role and their deletion request.
IS_CURRENT_PROVIDER = (
    exists()
    .where(
        User.id == ProviderProfile.user_id,
        User.role == Role.PROVIDER,
        User.deletion_requested_at.is_(None),
    )
    .correlate(ProviderProfile)
)
IS_ASSIGNABLE = and_(ProviderProfile.status == ProviderStatus.VERIFIED, IS_CURRENT_PROVIDER)


def build_eligibility_condition(pincode: str) -> ColumnElement[bool]:
    """Match the providers who may be assigned a booking in `pincode`."""
    return and_(IS_ASSIGNABLE, ProviderProfile.pincodes.contains([pincode]))


def build_provider_match(search: str) -> ColumnElement[bool]:
    """Match the business name, or the name or phone of the profile's joined `User`."""
    return or_(build_text_match(ProviderProfile.business_name, search), build_user_match(search))
