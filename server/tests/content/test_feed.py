import pytest

HINDI = {"Accept-Language": "hi"}


def list_titles(user, query="", **options):
    return [
        item["title"] for item in user.fetch_json("GET", f"/content{query}", **options)["items"]
    ]


def test_feed_lists_newest_first(customer, create_post, set_clock):
    create_post(title="Older")
    set_clock("2027-01-11T04:30Z")
    create_post(title="Newer")

    assert list_titles(customer) == ["Newer", "Older"]


def test_feed_carries_bodies(customer, create_post):
    create_post()

    assert customer.fetch_json("GET", "/content")["items"][0]["body"] == "Use soft water."


def test_feed_omits_drafts(customer, create_post):
    create_post(isPublished=False)

    assert list_titles(customer) == []


def test_feed_filters_by_type(customer, create_post):
    create_post()
    create_post(type="update", title="New city")

    assert list_titles(customer, "?type=update") == ["New city"]


def test_feed_accepts_several_types(customer, create_post):
    create_post()
    create_post(type="update", title="New city")
    create_post(type="reel", title="Dust", videoUrl="https://example.com/dust.mp4")

    assert sorted(list_titles(customer, "?type=tip&type=update")) == ["New city", "Wash early"]


def test_feed_pages_posts_published_at_one_instant(customer, create_post):
    for title in "ABC":
        create_post(title=title)

    first_page = customer.fetch_json("GET", "/content?limit=2")
    second_titles = list_titles(customer, params={"cursor": first_page["nextCursor"]})

    assert sorted([item["title"] for item in first_page["items"]] + second_titles) == list("ABC")


@pytest.mark.parametrize(
    ("search", "expected"),
    [("SOFT wash", ["Wash early"]), ("सुबह", ["Wash early"]), ("wash birds", []), ("%", [])],
)
def test_search_requires_every_word(customer, create_post, search, expected):
    create_post(titleHi="सुबह धोएँ")

    assert list_titles(customer, params={"search": search}) == expected


def test_search_refuses_null_character(customer):
    assert customer.send_request("GET", "/content?search=%00").status_code == 422


def test_hindi_falls_back_to_english_per_field(customer, create_post):
    post = create_post(titleHi="सुबह धोएँ")

    content = customer.fetch_json("GET", f"/content/{post['id']}", headers=HINDI)

    assert (content["title"], content["body"]) == ("सुबह धोएँ", "Use soft water.")


def test_get_content_returns_404_for_draft(customer, create_post):
    post = create_post(isPublished=False)

    assert customer.send_request("GET", f"/content/{post['id']}").status_code == 404


def test_home_returns_latest_published_tip(customer, create_post, set_clock):
    create_post(title="Older")
    set_clock("2027-01-11T04:30Z")
    create_post(title="Newer")
    set_clock("2027-01-12T04:30Z")
    create_post(title="Draft", isPublished=False)
    create_post(title="Update", type="update")

    assert customer.fetch_json("GET", "/home")["latestTip"]["title"] == "Newer"
