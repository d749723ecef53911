from sqlalchemy import ColumnElement, and_, exists, literal_column, select, union

from chamak.accounts.models import User
from chamak.accounts.search import build_text_match, build_user_match
from chamak.providers.models import ProviderProfile, ProviderStatus

# A profile outlives its user's switch to another role and their deletion request.
IS_CURRENT_PROVIDER = (
    exists()
    .where(
        User.id == ProviderProfile.user_id,
        # A literal, because a prepared statement cannot match a partial index by parameter.
        User.role == literal_column("'provider'"),
        User.deletion_requested_at.is_(None),
    )
    .correlate(ProviderProfile)
)
IS_ASSIGNABLE = and_(ProviderProfile.status == ProviderStatus.VERIFIED, IS_CURRENT_PROVIDER)


def build_eligibility_condition(pincode: str) -> ColumnElement[bool]:
    """Match the providers who may be assigned a booking in `pincode`."""
    return and_(IS_ASSIGNABLE, ProviderProfile.pincodes.contains([pincode]))


def build_provider_match(search: str) -> ColumnElement[bool]:
    """Match the business name, or the name or phone of the profile's user."""
    matches_business = build_text_match(ProviderProfile.business_name, search)
    # An OR across the two tables could use no index of either.
    return ProviderProfile.user_id.in_(
        union(
            select(ProviderProfile.user_id).where(matches_business).correlate(None),
            select(User.id).where(build_user_match(search)).correlate(None),
        )
    )
