from uuid import uuid4

import pytest
from pydantic import ValidationError

from chamak.content.schemas import ContentFields
from chamak.uploads.models import Upload
from dev import scenarios
from dev.scenarios import TIP_FIELDS

VIDEO_URL = "https://example.com/dust.mp4"


def test_retried_create_stores_one_post(admin, create_post, video_id):
    fields = {"id": str(uuid4()), "type": "reel", "videoId": video_id}

    create_post(**fields)
    create_post(**fields)

    assert len(admin.fetch_json("GET", "/admin/content")["items"]) == 1


def test_admin_list_filters_drafts(admin, create_post):
    create_post()
    create_post(title="Unfinished", isPublished=False)

    items = admin.fetch_json("GET", "/admin/content?status=draft")["items"]

    assert [item["title"] for item in items] == ["Unfinished"]


def test_edit_keeps_publication_time(admin, create_post, set_clock):
    post = create_post()
    set_clock("2027-01-15T04:30Z")

    edited = admin.fetch_json("PUT", f"/admin/content/{post['id']}", TIP_FIELDS | {"title": "New"})

    assert edited["publishedAt"] == post["publishedAt"]


def test_unpublish_removes_post_from_feed(admin, customer, create_post):
    post = create_post()

    admin.fetch_json("PUT", f"/admin/content/{post['id']}", TIP_FIELDS | {"isPublished": False})

    assert customer.fetch_json("GET", "/content")["items"] == []


def test_delete_removes_post(admin, create_post):
    path = f"/admin/content/{create_post()['id']}"

    admin.fetch_json("DELETE", path)

    assert admin.send_request("GET", path).status_code == 404


def test_delete_releases_video_for_cleanup(admin, create_post, video_id, db):
    post = create_post(type="reel", videoId=video_id)

    admin.fetch_json("DELETE", f"/admin/content/{post['id']}")

    assert db.get(Upload, video_id).unattached_since is not None


def test_edit_releases_replaced_thumbnail_for_cleanup(admin, create_post, db):
    thumbnail_id = scenarios.upload_photo(admin, "content_media")
    post = create_post(thumbnailId=thumbnail_id)

    admin.fetch_json("PUT", f"/admin/content/{post['id']}", TIP_FIELDS)

    assert db.get(Upload, thumbnail_id).unattached_since is not None


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"body": " "}, "body"),
        ({"videoUrl": VIDEO_URL}, "type"),
        ({"type": "reel"}, "videoUrl"),
        ({"type": "reel", "videoUrl": "javascript:alert(1)"}, "videoUrl"),
        ({"type": "reel", "videoUrl": VIDEO_URL, "videoId": str(uuid4())}, "videoUrl"),
        ({"type": "reel", "videoId": str(uuid4())}, "videoId"),
    ],
)
def test_create_names_invalid_field(admin, fields, expected_field):
    response = admin.send_request("POST", "/admin/content", TIP_FIELDS | fields)

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_field])


def test_create_refuses_video_as_thumbnail(admin, video_id):
    response = admin.send_request("POST", "/admin/content", TIP_FIELDS | {"thumbnailId": video_id})

    assert response.json()["code"] == "content_media_invalid"


def test_create_refuses_id_document_as_thumbnail(admin, provider):
    fields = {"thumbnailId": scenarios.upload_photo(provider, "id_document")}

    assert admin.send_request("POST", "/admin/content", TIP_FIELDS | fields).status_code == 422


@pytest.mark.parametrize(
    "url",
    [
        "http://example.com/a.mp4",
        "data:text/html,<script>alert(1)</script>",
        "file:///a.mp4",
        "//example.com/a.mp4",
        "/content-media/1",
        "https://",
        "https://user:password@example.com/a.mp4",
    ],
)
def test_video_url_must_be_plain_https(url):
    with pytest.raises(ValidationError, match="video_url_invalid"):
        ContentFields(type="reel", title="Dust", video_url=url)


def test_video_url_has_markup_characters_encoded():
    fields = ContentFields(type="reel", title="Dust", video_url='https://example.com/"><b>.mp4')

    assert fields.video_url == "https://example.com/%22%3E%3Cb%3E.mp4"
