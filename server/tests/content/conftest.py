from functools import partial

import pytest

from dev.sample_data.learn import MEDIA_DIRECTORY
from dev.scenarios import create_tip, upload_video


@pytest.fixture
def create_post(admin):
    """Create a published tip, unless `fields` say otherwise."""
    return partial(create_tip, admin)


@pytest.fixture(scope="session")
def video():
    return (MEDIA_DIRECTORY / "dust.mp4").read_bytes()


@pytest.fixture
def video_id(admin, video):
    return upload_video(admin, video)
