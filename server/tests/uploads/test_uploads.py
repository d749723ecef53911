from io import BytesIO

from PIL import ExifTags, Image

from dev.pictures import create_blank_photo, create_roof_photo
from dev.scenarios import upload_photo
from tests.responses import get_refusal
from tests.uploads.steps import send_upload

MEGABYTE = 1024 * 1024


def download_image(user, upload_id, size="full"):
    return Image.open(
        BytesIO(user.send_request("GET", f"/uploads/{upload_id}?size={size}").content)
    )


def get_download_status(user, upload_id):
    return user.send_request("GET", f"/uploads/{upload_id}").status_code


def test_sideways_photo_is_stored_upright_without_exif(provider):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    file = BytesIO()
    Image.new("RGB", (1000, 750)).save(file, "JPEG", exif=exif)

    image = download_image(provider, upload_photo(provider, "report_photo", file.getvalue()))

    assert image.size == (750, 1000)
    assert dict(image.getexif()) == {}


def test_thumbnail_is_480_pixels_wide(provider):
    upload_id = upload_photo(provider, "report_photo", create_roof_photo(is_dusty=False))

    assert download_image(provider, upload_id, "thumbnail").size == (480, 320)


def test_empty_file_returns_422(provider):
    response = send_upload(provider, b"")

    assert get_refusal(response) == (422, "file_empty")


def test_non_image_returns_422(provider):
    response = send_upload(provider, b"%PDF-1.7\n")

    assert get_refusal(response) == (422, "image_unreadable")


def test_file_of_15_megabytes_is_accepted(provider):
    content = create_blank_photo().ljust(15 * MEGABYTE, b"\0")

    assert send_upload(provider, content).status_code == 201


def test_file_over_15_megabytes_returns_413_with_limit(provider):
    response = send_upload(provider, create_blank_photo().ljust(15 * MEGABYTE + 1, b"\0"))

    assert response.status_code == 413
    assert response.json()["message"] == "This file is larger than 15 MB."


def test_customer_cannot_upload_report_photo(customer):
    assert send_upload(customer, purpose="report_photo").status_code == 403


def test_customer_cannot_read_photo_before_report(customer, provider, started_booking):
    assert get_download_status(customer, upload_photo(provider, "report_photo")) == 404


def test_report_photo_is_readable_by_its_parties(admin, customer, provider, completed_booking):
    [photo_id] = completed_booking["report"]["afterPhotos"]

    statuses = [get_download_status(user, photo_id) for user in (customer, provider, admin)]

    assert statuses == [200, 200, 200]


def test_report_photo_is_hidden_from_others(other_customer, other_provider, completed_booking):
    [photo_id] = completed_booking["report"]["afterPhotos"]

    statuses = [get_download_status(user, photo_id) for user in (other_customer, other_provider)]

    assert statuses == [404, 404]


def test_id_document_is_readable_by_owner_and_admin_only(
    admin, provider, other_provider, customer, assigned_booking
):
    document_id = provider.fetch_json("GET", "/me/provider-profile")["profile"]["idDocumentId"]
    users = (provider, admin, other_provider, customer)

    assert [get_download_status(user, document_id) for user in users] == [200, 200, 404, 404]


def test_cleanup_deletes_only_unattached_uploads(client, provider, completed_booking, set_clock):
    [attached_id] = completed_booking["report"]["afterPhotos"]
    unattached_id = upload_photo(provider, "report_photo")
    set_clock("2027-02-20T04:30Z")

    client.post("/dev/jobs/run")

    assert get_download_status(provider, unattached_id) == 404
    assert get_download_status(provider, attached_id) == 200
