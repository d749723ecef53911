import pytest

from chamak.core.spreadsheets import encode_csv, escape_cell


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1+1", "\r=1+1"])
def test_formula_is_escaped_as_text(text):
    assert escape_cell(text) == "'" + text


def test_negative_number_stays_number():
    assert escape_cell(-5) == -5


def test_csv_starts_with_byte_order_mark():
    assert encode_csv(["साइट"], []) == '\ufeff"साइट"\r\n'.encode()


def test_text_with_separator_stays_in_one_cell():
    content = encode_csv(["Site", "Total"], [['Roof;=1, "east"', 1298]])

    assert content.splitlines()[1] == b'"Roof;=1, ""east""",1298'
