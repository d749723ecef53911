import struct
from io import BytesIO

import pytest
from PIL import Image

from chamak.core.storage import Storage
from chamak.uploads import streaming
from chamak.uploads.streaming import parse_range_header
from chamak.uploads.videos import is_mp4_video
from dev import scenarios
from dev.pictures import create_roof_photo
from tests.uploads.steps import send_upload


def build_box(box_type, payload=b""):
    return struct.pack(">I4s", 8 + len(payload), box_type) + payload


MP4_HEADER = build_box(b"ftyp", b"isom") + build_box(b"moov")


def send_video(user, content, purpose="content_media"):
    return send_upload(user, content, purpose, "video/mp4")


def fetch_preview_url(admin, upload_id):
    return admin.fetch_json("GET", f"/admin/content-media/{upload_id}/preview")["url"]


@pytest.fixture
def media_url(customer, create_post, video_id):
    post = create_post(type="reel", videoId=video_id)
    return customer.fetch_json("GET", f"/content/{post['id']}")["mediaUrl"]


def test_published_video_needs_no_session(client, media_url, video):
    response = client.get(media_url)

    assert (response.headers["Content-Type"], response.content) == ("video/mp4", video)


def test_range_request_returns_206(client, media_url, video):
    response = client.get(media_url, headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")
    assert response.headers["Content-Range"] == f"bytes 4-7/{len(video)}"


def test_range_after_end_returns_416(client, media_url):
    assert client.get(media_url, headers={"Range": "bytes=99999999-"}).status_code == 416


def test_video_is_read_from_storage_in_chunks(client, media_url, video, monkeypatch):
    requested_ranges = []
    read_file = Storage.read_file

    async def record_read(storage, key, start, end):
        requested_ranges.append((start, end))
        return await read_file(storage, key, start, end)

    monkeypatch.setattr(Storage, "read_file", record_read)
    monkeypatch.setattr(streaming, "CHUNK_BYTES", 1000)

    response = client.get(media_url, headers={"Range": "bytes=100-2599"})

    assert requested_ranges == [(100, 1100), (1100, 2100), (2100, 2600)]
    assert response.content == video[100:2600]


def test_thumbnail_size_is_480_pixels_wide(client, admin, create_post):
    upload_id = scenarios.upload_photo(admin, "content_media", create_roof_photo(is_dusty=False))
    create_post(thumbnailId=upload_id)

    response = client.get(f"/content-media/{upload_id}?size=thumbnail")

    assert Image.open(BytesIO(response.content)).width == 480


def test_draft_video_is_not_public(client, create_post, video_id):
    create_post(type="reel", videoId=video_id, isPublished=False)

    assert client.get(f"/content-media/{video_id}").status_code == 404


def test_preview_url_serves_unpublished_video(client, admin, video_id):
    assert client.get(fetch_preview_url(admin, video_id)).status_code == 200


def test_preview_url_expires_after_15_minutes(client, admin, video_id, set_clock):
    url = fetch_preview_url(admin, video_id)
    set_clock("2027-01-10T04:45Z")

    assert client.get(url).status_code == 404


def test_preview_signature_covers_one_upload(client, admin, video_id, video):
    url = fetch_preview_url(admin, video_id).replace(video_id, scenarios.upload_video(admin, video))

    assert client.get(url).status_code == 404


def test_id_document_has_no_preview_url(admin, provider):
    path = f"/admin/content-media/{scenarios.upload_photo(provider, 'id_document')}/preview"

    assert admin.send_request("GET", path).status_code == 404


def test_upload_refuses_html_declared_as_mp4(admin):
    assert send_video(admin, b"<html><script></script>").json()["code"] == "video_unreadable"


def test_upload_refuses_video_as_ticket_photo(customer, video):
    assert send_video(customer, video, "ticket_photo").json()["code"] == "image_unreadable"


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 201), (1, 413)])
def test_video_limit_is_50_megabytes(admin, excess_bytes, expected_status):
    payload = bytes(50 * 1024 * 1024 - len(MP4_HEADER) - 8 + excess_bytes)

    response = send_video(admin, MP4_HEADER + build_box(b"mdat", payload))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(MP4_HEADER + build_box(b"mdat", b"data"), True, id="minimal"),
        pytest.param(MP4_HEADER + b"\0\0\0\0mdatdata", True, id="box extends to end"),
        pytest.param(MP4_HEADER + struct.pack(">I4sQ", 1, b"mdat", 16), True, id="64-bit size"),
        pytest.param(MP4_HEADER + build_box(b"mdat", b"data")[:-1], False, id="truncated"),
        pytest.param(MP4_HEADER + b"\0\0\0\2mdat", False, id="size below header size"),
        pytest.param(MP4_HEADER, False, id="no media data"),
        pytest.param(MP4_HEADER.replace(b"isom", b"qt  ") + build_box(b"mdat"), False, id="mov"),
        pytest.param(b"\0", False, id="one byte"),
    ],
)
def test_is_mp4_video_checks_box_structure(content, expected):
    assert is_mp4_video(BytesIO(content), len(content)) is expected


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("bytes=0-1", range(2)),
        ("bytes=90-", range(90, 100)),
        ("bytes=90-500", range(90, 100)),
        ("bytes=-10", range(90, 100)),
        ("bytes=-500", range(100)),
        ("bytes=100-", range(0)),
        ("bytes=-0", range(0)),
        ("bytes=5-2", None),
        ("bytes=0-1,5-6", None),
        ("bytes=-", None),
        ("", None),
    ],
)
def test_parse_range_header_returns_offsets_within_100_bytes(header, expected):
    assert parse_range_header(header, 100) == expected
