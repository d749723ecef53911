from dev import scenarios
from tests.concurrency import run_concurrently

CSV_CONTENT = (
    b"Name,Type,Capacity (kW),Panel count,Roof type,Address,Pincode\n"
    b"Hostel,institutional,20,36,rcc,4 Hill Road,403001\n"
    b"Library,institutional,12,22,metal,5 Hill Road,560001\n"
)


def send_file(user, content=CSV_CONTENT, **params):
    return user.send_request(
        "POST", "/sites/import", params=params, files={"file": ("a.csv", content)}
    )


def list_sites(customer):
    return customer.fetch_json("GET", "/sites")["items"]


def test_dry_run_saves_nothing(customer):
    result = send_file(customer, dryRun=True).json()

    assert (result["newCount"], list_sites(customer)) == (2, [])


def test_import_saves_sites_with_state_from_pincode(customer):
    send_file(customer)

    sites = [(site["name"], site["state"]) for site in list_sites(customer)]
    assert sites == [("Hostel", "Goa"), ("Library", "Karnataka")]


def test_import_saves_valid_rows_beside_invalid_row(customer):
    result = send_file(customer, CSV_CONTENT.replace(b"403001", b"4030")).json()

    assert (result["invalidCount"], len(list_sites(customer))) == (1, 1)


def test_second_import_adds_no_duplicates(customer):
    send_file(customer)

    result = send_file(customer).json()

    assert (result["duplicateCount"], len(list_sites(customer))) == (2, 2)


def test_concurrent_imports_add_no_duplicates(customer):
    run_concurrently(*[lambda: send_file(customer)] * 3)

    assert len(list_sites(customer)) == 2


def test_import_skips_site_that_was_added_in_editor(customer):
    scenarios.create_site(customer, name="HOSTEL", address="4  Hill road", pincode="403001")

    assert send_file(customer).json()["newCount"] == 1


def test_import_skips_imported_site_that_was_renamed(customer):
    send_file(customer)
    customer.fetch_json("PATCH", f"/sites/{list_sites(customer)[0]['id']}", {"name": "Annexe"})

    assert send_file(customer).json()["newCount"] == 0


def test_import_adds_deleted_site_again(customer):
    send_file(customer)
    customer.fetch_json("DELETE", f"/sites/{list_sites(customer)[0]['id']}")

    assert send_file(customer).json()["newCount"] == 1


def test_sites_of_other_customer_are_no_duplicates(customer, other_customer):
    send_file(other_customer)

    assert send_file(customer).json()["newCount"] == 2


def test_file_over_5_megabytes_returns_413_with_limit(customer):
    response = send_file(customer, b" " * (5 * 1024 * 1024 + 1))

    assert (response.status_code, response.json()["message"]) == (
        413,
        "This file is larger than 5 MB.",
    )


def test_unfilled_template_is_refused_as_having_no_rows(customer):
    template = customer.send_request("GET", "/sites/import/template").content

    assert send_file(customer, template).json()["code"] == "import_no_rows"
