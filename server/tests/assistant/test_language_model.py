"""The ASSISTANT_URL engine, against a loopback server that follows the OpenAI chat format."""

import json
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread

import pytest
from pydantic import HttpUrl, SecretStr

from chamak.assistant.engines import LanguageModelEngine, create_assistant_engine

UNAVAILABLE = {"code": "assistant_unavailable", "message": "Assistant unavailable, open a ticket?"}


def build_completion(content):
    message = {"role": "assistant", "content": content}
    return {"object": "chat.completion", "choices": [{"index": 0, "message": message}]}


class ModelHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append({"path": self.path, "headers": self.headers, "body": body})
        if self.server.response is None:
            self.server.is_stopping.wait()
            return
        status_code, response_body = self.server.response
        self.send_response(status_code)
        self.end_headers()
        self.wfile.write(json.dumps(response_body).encode())


@pytest.fixture
def model(settings, adapters):
    """Answers with `model.response`, a status and a body. With None, it never answers."""
    with ThreadingHTTPServer(("127.0.0.1", 0), ModelHandler) as server:
        server.requests = []
        server.response = (200, build_completion(" Wash at dawn. "))
        server.is_stopping = Event()
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        settings.assistant_url = HttpUrl(f"http://127.0.0.1:{server.server_port}/v1")
        settings.assistant_model = "solar-1"
        settings.assistant_api_key = SecretStr("model-key")
        adapters.assistant.engine = create_assistant_engine(settings)
        yield server
        server.is_stopping.set()
        server.shutdown()


def send_question(user, text="Can I wash the panels at noon?"):
    return user.send_request("POST", "/assistant", {"text": text})


def test_reply_is_content_of_first_choice(model, customer):
    assert send_question(customer).json()["reply"] == "Wash at dawn."


def test_request_has_configured_path_model_and_key(model, customer):
    send_question(customer)

    [request] = model.requests
    assert request["path"] == "/v1/chat/completions"
    assert request["body"]["model"] == "solar-1"
    assert request["headers"]["Authorization"] == "Bearer model-key"


def test_system_prompt_has_matching_passage_and_prices(model, customer, service):
    send_question(customer)

    system_prompt = model.requests[0]["body"]["messages"][0]["content"]
    assert "When to wash:\nWash early in the morning" in system_prompt
    assert "₹500 + ₹100 per kW" in system_prompt


def test_request_has_recent_messages(model, customer):
    send_question(customer, "When do I wash?")

    send_question(customer, "And in winter?")

    assert model.requests[1]["body"]["messages"][1:] == [
        {"role": "user", "content": "When do I wash?"},
        {"role": "assistant", "content": "Wash at dawn."},
        {"role": "user", "content": "And in winter?"},
    ]


@pytest.mark.parametrize(
    "model_response",
    [
        (500, {"error": {"message": "out of memory"}}),
        (200, build_completion(" ")),
        (200, build_completion(None)),
        (200, {"choices": []}),
    ],
    ids=["status_500", "blank_content", "null_content", "no_choices"],
)
def test_unusable_response_returns_503(model, customer, model_response):
    model.response = model_response

    response = send_question(customer)

    assert (response.status_code, response.json()) == (503, UNAVAILABLE)


def test_timeout_returns_503(model, settings, adapters, customer):
    model.response = None
    adapters.assistant.engine = LanguageModelEngine(settings, timeout_seconds=0.05)

    response = send_question(customer)

    assert (response.status_code, response.json()) == (503, UNAVAILABLE)
