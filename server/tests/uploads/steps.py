from dev.pictures import create_blank_photo
from dev.scenarios import build_upload_form


def send_upload(user, content=None, purpose="ticket_photo", content_type="image/jpeg"):
    content = create_blank_photo() if content is None else content
    return user.send_request(
        "POST", "/uploads", **build_upload_form(purpose, content, content_type)
    )
