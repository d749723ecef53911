import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from chamak.bookings.references import decode_reference, encode_reference


def test_reference_has_five_unambiguous_characters():
    assert re.fullmatch(r"BK-[0-9A-HJKMNP-TV-Z]{5}", encode_reference(1))


@given(st.integers(min_value=1, max_value=10**11))
def test_reference_decodes_to_its_number(number):
    assert decode_reference(encode_reference(number)) == number


def test_reference_grows_after_five_characters_are_exhausted():
    assert encode_reference(32**5) == "BK-100000"


@pytest.mark.parametrize("text", ["bk-100000", " BK 100000 ", "100000", "BK-IOOOOO", "bklooooo"])
def test_decode_accepts_reference_as_people_type_it(text):
    assert decode_reference(text) == 33_554_432


@pytest.mark.parametrize("text", ["", "BK-", "7Q4M", "Riya Sharma", "9876543210"])
def test_decode_returns_none_for_other_text(text):
    assert decode_reference(text) is None
