from dev.pictures import create_blank_photo


def send_photo(user, content=None):
    files = {"file": ("image.jpg", content or create_blank_photo(), "image/jpeg")}
    return user.send_request("POST", "/uploads", data={"purpose": "ticket_photo"}, files=files)


def get_error(response):
    return response.status_code, response.json()["code"]
