from decimal import Decimal
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook, load_workbook

from chamak.core.errors import DomainError
from chamak.core.messages import Language
from chamak.site_import.parsing import parse_file
from chamak.site_import.template import build_template

HEADER = "Name,Type,Capacity (kW),Panel count,Roof type,Address,Pincode"
ROW = "Café school,institutional,5.5,10,rcc,12 Lake Road,560001"
CLEAN_TEXT = f"{HEADER}\n{ROW}\n"
WORKBOOK_ROW = ["Café school", "institutional", 5.5, 10, "rcc", "12 Lake Road", 560001]


def parse_content(content):
    return parse_file(content.encode() if isinstance(content, str) else content, Language.EN)


def parse_sites(content):
    return list(parse_content(content).sites.values())


def get_refusal(content):
    with pytest.raises(DomainError) as raised:
        parse_content(content)
    return raised.value


def build_semicolon_text(*capacities):
    rows = [
        f"Site {index};home;{value};10;rcc;Road;560001" for index, value in enumerate(capacities)
    ]
    return "\n".join([HEADER.replace(",", ";"), *rows])


def save_workbook(workbook):
    content = BytesIO()
    workbook.save(content)
    return content.getvalue()


def build_workbook(**rows_by_title):
    workbook = Workbook(write_only=True)
    for title, rows in rows_by_title.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    return save_workbook(workbook)


def build_archive(part_content, part_name="xl/sharedStrings.xml"):
    content = BytesIO()
    with ZipFile(content, "w", ZIP_DEFLATED) as archive:
        archive.writestr(part_name, part_content)
    return content.getvalue()


EQUIVALENT_FILES = {
    "column order": "Pincode,Address,Roof type,Panel count,Capacity (kW),Type,Name\n"
    "560001,12 Lake Road,rcc,10,5.5,institutional,Café school",
    "header spelling": f" NAME ,type,capacity_kw,No. of panels,RoofType,Address*,PIN code\n{ROW}",
    "hindi header": f"नाम,प्रकार,क्षमता,पैनलों की संख्या,छत,पता,पिनकोड\n{ROW}",
    "decimal comma": CLEAN_TEXT.replace(",", ";").replace("5.5", "5,5"),
    "tabs": CLEAN_TEXT.replace(",", "\t"),
    "utf-16": CLEAN_TEXT.encode("utf-16"),
    "windows-1252": CLEAN_TEXT.encode("cp1252"),
    "title": f"Our sites; 2027\n\n{CLEAN_TEXT}",
    "empty rows": f"{HEADER}\n\n,,,,,,\n{ROW}\n ,,\n",
    "repeated header": CLEAN_TEXT + HEADER,
    "total row": CLEAN_TEXT + "Total,,5.5,10,,,",
    "row of dashes": f"{HEADER}\n,,-,-,,,---\n{ROW}",
    "units row": f"{HEADER}\n,,(kW),nos,,,\n{ROW}",
    "full-width digits": CLEAN_TEXT.replace("5.5", "５．５"),
    "trailing null": CLEAN_TEXT.replace("school", "school\0"),
    "decimal pincode": CLEAN_TEXT.replace("560001", "560001.0"),
    "grouped pincode": CLEAN_TEXT.replace("560001", '"5,60,001"'),
    "unit": CLEAN_TEXT.replace("5.5", "५.५ kWp"),
    "choice labels": CLEAN_TEXT.replace("institutional", "संस्थान").replace("rcc", "Concrete"),
    "empty marker": f"{HEADER},GSTIN\n{ROW},N/A",
    "workbook": build_workbook(Sites=[HEADER.split(","), WORKBOOK_ROW]),
    "workbook with untitled column": build_workbook(
        Sites=[HEADER.split(","), [*WORKBOOK_ROW, None, "Checked"]]
    ),
    "workbook with cover sheet": build_workbook(
        Cover=[["Notes"]], Sites=[["Our sites"], [], HEADER.split(","), WORKBOOK_ROW]
    ),
}


@pytest.mark.parametrize("variant", EQUIVALENT_FILES)
def test_file_variant_gives_same_site_as_clean_file(variant):
    [clean_site] = parse_sites(CLEAN_TEXT)

    assert parse_sites(EQUIVALENT_FILES[variant]) == [clean_site]


def test_csv_with_byte_order_mark_and_crlf_keeps_hindi_name():
    text = CLEAN_TEXT.replace("Café school", "सरस्वती विद्यालय").replace("\n", "\r\n")

    assert parse_sites(text.encode("utf-8-sig"))[0].name == "सरस्वती विद्यालय"


def test_utf8_without_byte_order_mark_keeps_rupee_sign():
    text = (
        CLEAN_TEXT.replace("Café school", "₹ shop")
        + "Library,home,12,22,metal,5 Hill Road,560001\n" * 3
    )

    assert parse_sites(text)[0].name == "₹ shop"


@pytest.mark.parametrize("language", Language)
def test_filled_template_is_accepted(language):
    workbook = load_workbook(BytesIO(build_template(language)))
    workbook.active.append(WORKBOOK_ROW)

    assert parse_sites(save_workbook(workbook))[0].name == "Café school"


def test_comma_groups_thousands_in_comma_separated_file():
    assert parse_sites(CLEAN_TEXT.replace("5.5", '"1,200"'))[0].capacity_kw == 1200


def test_other_rows_decide_decimal_mark():
    assert parse_sites(build_semicolon_text("1,200", "5,5"))[0].capacity_kw == Decimal("1.2")


def test_ambiguous_number_gets_message_with_both_readings():
    [error] = parse_content(build_semicolon_text("1,200")).errors

    assert error.message.startswith("This could mean 1.2 or 1200")


def test_binary_rounding_error_does_not_raise_capacity():
    row = [*WORKBOOK_ROW[:2], 6.000000000000001, *WORKBOOK_ROW[3:]]

    assert parse_sites(build_workbook(Sites=[HEADER.split(","), row]))[0].capacity_kw == 6


def test_errors_name_row_column_and_value():
    errors = parse_content(f"Title\n{HEADER}\n\nShop,palace,0,10,rcc,,560001").errors

    assert [(error.row, error.column, error.value) for error in errors] == [
        (4, "Type", "palace"),
        (4, "Capacity (kW)", "0"),
        (4, "Address", None),
    ]


@pytest.mark.parametrize(
    ("old", "new", "expected_message"),
    [
        ("Café school", "????? ????", "Some letters were lost"),
        ("Café school", "#REF!", "The formula in this cell failed"),
        ("560001", "5.6E+05", "The spreadsheet shortened this number"),
        ("560001", "999999", "We cannot tell the state"),
        ("12 Lake Road", "12, Lake Road", "This row has more values"),
        ("rcc", "thatch", "Use one of these: Concrete"),
        (",10,", ",10.5,", "Enter a whole number"),
    ],
)
def test_unusable_value_gets_message_with_its_cause(old, new, expected_message):
    [error] = parse_content(CLEAN_TEXT.replace(old, new)).errors

    assert error.message.startswith(expected_message)


def test_site_named_total_is_imported():
    assert parse_sites(CLEAN_TEXT.replace("Café school", "Total"))[0].name == "Total"


def test_repeated_row_gives_one_site():
    assert len(parse_sites(CLEAN_TEXT + ROW.upper())) == 1


def test_repeated_site_with_other_capacity_names_first_row():
    [error] = parse_content(CLEAN_TEXT + ROW.replace("5.5", "8")).errors

    assert error.message.startswith("Row 2 has the same name and address")


def test_unknown_column_is_reported():
    assert parse_content(f"{HEADER},City\n{ROW},Pune").ignored_columns == ["City"]


def test_missing_columns_are_named():
    refusal = get_refusal("Name,Type,Capacity (MW),Panels,Roof,Address\n")

    assert refusal.params == {"columns": "Capacity (kW), Pincode"}


REFUSED_FILES = {
    "import_columns_missing": b"",
    "import_no_rows": HEADER,
    "import_column_repeated": f"{HEADER},Site name\n{ROW},Other",
    "import_quote_unbalanced": f'{HEADER}\n"{ROW}\n{ROW}',
    "import_old_workbook": b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1",
    "import_file_unreadable": EQUIVALENT_FILES["workbook"][:-100],
    "import_several_sheets": build_workbook(North=[HEADER.split(",")], South=[HEADER.split(",")]),
    "import_too_many_rows": HEADER + f"\n{ROW}" * 5001,
}


@pytest.mark.parametrize("expected_code", REFUSED_FILES)
def test_unusable_file_is_refused_with_its_cause(expected_code):
    assert get_refusal(REFUSED_FILES[expected_code]).code == expected_code


def test_file_with_5000_rows_is_accepted():
    assert parse_content(HEADER + f"\n{ROW}" * 5000).row_count == 5000


def test_workbook_that_expands_past_20_megabytes_is_refused():
    assert get_refusal(build_archive(b" " * 21_000_000)).code == "import_workbook_too_large"


def test_workbook_with_over_50000_styles_is_refused():
    content = build_archive(b"<xf/>" * 50_001, "xl/styles.xml")

    assert get_refusal(content).code == "import_workbook_too_large"


def test_workbook_with_over_600000_tags_is_refused():
    assert get_refusal(build_archive(b"<si/>" * 600_001)).code == "import_workbook_too_large"
