import pytest

from dev.sample_data.learn import MEDIA_DIRECTORY, upload_video

TIP_FIELDS = {"type": "tip", "title": "Wash early", "body": "Use soft water.", "isPublished": True}


@pytest.fixture
def tip_fields():
    return dict(TIP_FIELDS)


@pytest.fixture
def create_post(admin):
    """Create a published tip, unless `fields` say otherwise."""
    return lambda **fields: admin.fetch_json("POST", "/admin/content", TIP_FIELDS | fields)


@pytest.fixture(scope="session")
def video():
    return (MEDIA_DIRECTORY / "dust.mp4").read_bytes()


@pytest.fixture
def video_id(admin, video):
    return upload_video(admin, video)
