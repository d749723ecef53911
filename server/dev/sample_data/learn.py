"""The posts of learn.toml. The `media` of a post names its files in learn_media/."""

import tomllib
from pathlib import Path

from dev import scenarios
from dev.sample_data.accounts import SampleAccounts

POSTS_PATH = Path(__file__).with_name("learn.toml")
MEDIA_DIRECTORY = Path(__file__).with_name("learn_media")


def create_sample_content(sample: SampleAccounts) -> None:
    admin = sample.admin
    for post in tomllib.loads(POSTS_PATH.read_text(encoding="utf-8"))["posts"]:
        sample.set_clock(-post.pop("ageDays"))
        if media_name := post.pop("media", None):
            thumbnail = (MEDIA_DIRECTORY / f"{media_name}.jpg").read_bytes()
            post["thumbnailId"] = scenarios.upload_photo(admin, "content_media", thumbnail)
        if post["type"] == "reel":
            video = (MEDIA_DIRECTORY / f"{media_name}.mp4").read_bytes()
            post["videoId"] = scenarios.upload_video(admin, video)
        admin.fetch_json("POST", "/admin/content", {"isPublished": True, **post})
