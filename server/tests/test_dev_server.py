import pytest
from sqlalchemy import update

from chamak.accounts.models import User
from dev.__main__ import refuse_real_accounts


def test_database_with_real_account_is_refused(customer, db, database_url):
    db.execute(update(User).values(google_sub="108912345678901234567"))
    db.commit()

    with pytest.raises(SystemExit, match="holds a real account"):
        refuse_real_accounts(database_url)


def test_database_with_only_test_logins_is_accepted(customer, database_url):
    refuse_real_accounts(database_url)
