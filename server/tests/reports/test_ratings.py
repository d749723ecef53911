import pytest


def send_rating(user, booking, stars):
    return user.send_request("POST", f"/bookings/{booking['id']}/rating", {"stars": stars})


def test_rating_updates_average_of_provider(customer, provider, completed_booking):
    send_rating(customer, completed_booking, 4)

    profile = provider.fetch_json("GET", "/me/provider-profile")["profile"]

    assert (profile["averageRating"], profile["ratingCount"]) == (4.0, 1)


def test_second_rating_returns_409(customer, completed_booking):
    send_rating(customer, completed_booking, 4)

    assert send_rating(customer, completed_booking, 5).json()["code"] == "already_rated"


def test_rating_before_completion_returns_409(customer, started_booking):
    assert send_rating(customer, started_booking, 5).status_code == 409


@pytest.mark.parametrize("stars", [0, 6])
def test_stars_out_of_range_return_422(customer, booking, stars):
    assert send_rating(customer, booking, stars).status_code == 422
