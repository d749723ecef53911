from datetime import UTC, datetime
from uuid import uuid4

import pytest

from chamak.assistant.engines import Reply
from chamak.assistant.models import ChatMessage, ChatRole
from dev.scenarios import create_tip
from tests.concurrency import run_concurrently

QUESTION = "Can I wash the panels at noon?"
MORNING = datetime(2027, 1, 10, 4, 0, tzinfo=UTC)


def send_question(user, text=QUESTION, **fields):
    return user.send_request("POST", "/assistant", {"text": text, **fields})


def ask_question(user, text=QUESTION, **fields):
    return user.fetch_json("POST", "/assistant", {"text": text, **fields})


def list_chat(user):
    return user.fetch_json("GET", "/assistant/messages")["items"]


def set_mode(client, mode):
    client.put("/dev/assistant", json={"mode": mode})


def insert_questions(db, user, count, **fields):
    fields = {
        "user_id": user.id,
        "role": ChatRole.USER,
        "body": "Hi",
        "created_at": MORNING,
    } | fields
    db.add_all(ChatMessage(**fields) for _ in range(count))
    db.commit()


def create_diwali_tip(admin, **fields):
    body = "# Why\nFirecrackers leave ash on panels.\n- Rinse it off within a week."
    create_tip(admin, title="Ash after Diwali", body=body, **fields)


def test_answer_names_its_source(customer):
    response = ask_question(customer)

    assert response["reply"].startswith("Wash early in the morning")
    assert response["source"] == "When to wash"


def test_answer_uses_language_of_question_not_of_request(customer):
    assert ask_question(customer, "borewell ka pani chalega kya")["source"] == "कौन सा पानी"


def test_unknown_subject_is_declined_without_source(customer):
    response = ask_question(customer, "Who won the cricket match?")

    assert response["reply"].startswith("I don't have an answer to that.")
    assert response["source"] is None


def test_price_comes_from_catalogue(customer, service):
    reply = ask_question(customer, "What does a cleaning cost?")["reply"]

    assert "Panel cleaning: ₹500 + ₹100 per kW, plus 18% GST" in reply


def test_price_has_total_for_capacity_in_question(customer, service):
    assert "₹1,298 for 5.5 kW" in ask_question(customer, "What is the price for 5.5kW?")["reply"]


def test_slot_answer_has_operator_hours(customer):
    assert "7–11 in the morning" in ask_question(customer, "Which slots are there?")["reply"]


def test_published_tip_answers_question(admin, customer):
    create_diwali_tip(admin, isPublished=True)

    response = ask_question(customer, "What should I do about ash from Diwali firecrackers?")

    assert response["source"] == "Ash after Diwali"


def test_draft_tip_is_not_searched(admin, customer):
    create_diwali_tip(admin, isPublished=False)

    response = ask_question(customer, "What should I do about ash from Diwali firecrackers?")

    assert response["source"] is None


def test_safety_question_bypasses_engine(client, customer):
    set_mode(client, "failing")

    assert ask_question(customer, "The glass is cracked")["source"] == "Safety first"


def test_canned_mode_ignores_question(client, customer):
    set_mode(client, "canned")

    assert ask_question(customer, "Hello")["reply"].startswith("Wash your panels")


def test_history_lists_answer_then_question(customer):
    ask_question(customer)

    assert [message["role"] for message in list_chat(customer)] == ["assistant", "user"]


def test_history_omits_chat_of_another_user(customer, other_customer):
    ask_question(customer)

    assert list_chat(other_customer) == []


@pytest.mark.parametrize(("length", "status_code"), [(500, 200), (501, 422)])
def test_question_is_limited_to_500_characters(customer, length, status_code):
    assert send_question(customer, "क" * length).status_code == status_code


def test_retry_returns_first_answer(customer):
    question_id = str(uuid4())
    first = ask_question(customer, id=question_id)

    assert ask_question(customer, id=question_id) == first


def test_31st_question_returns_429_with_reset_time(db, customer):
    insert_questions(db, customer, 30)

    response = send_question(customer)

    assert response.status_code == 429
    assert "resets at midnight, India time" in response.json()["message"]


def test_limit_resets_at_midnight_in_india(db, customer, set_clock):
    insert_questions(db, customer, 30)
    set_clock("2027-01-10T18:30Z")

    assert ask_question(customer)["remainingQuestionCount"] == 29


def test_limit_holds_under_concurrent_questions(db, customer):
    insert_questions(db, customer, 28)

    responses = run_concurrently(*[lambda: send_question(customer)] * 5)

    assert sorted(response.status_code for response in responses) == [200, 200, 429, 429, 429]


def test_failed_question_does_not_count(client, db, customer):
    insert_questions(db, customer, 29)
    set_mode(client, "failing")
    send_question(customer)
    set_mode(client, "search")

    assert send_question(customer).status_code == 200


def test_abandoned_reservation_does_not_count(db, customer):
    insert_questions(db, customer, 30, is_pending=True)

    assert ask_question(customer)["remainingQuestionCount"] == 29


def test_engine_runs_without_database_connection(client, adapters, customer):
    class PoolInspectingEngine:
        async def answer_question(self, question):
            return Reply(str(client.app.state.runtime.engine.pool.checkedout()))

    adapters.assistant.engine = PoolInspectingEngine()

    assert ask_question(customer)["reply"] == "0"


def test_ticket_starts_with_chat_up_to_chosen_answer(admin, customer):
    answer = ask_question(customer)["messages"][0]
    ask_question(customer, "A later question")
    body = {"subject": "Noon", "message": "Please advise.", "chatMessageId": answer["id"]}

    ticket = customer.fetch_json("POST", "/tickets", body)

    messages = admin.fetch_json("GET", f"/tickets/{ticket['id']}/messages")["items"]
    assert [(message["sender"], message["body"]) for message in reversed(messages)] == [
        ("user", QUESTION),
        ("assistant", answer["body"]),
        ("user", "Please advise."),
    ]


def test_ticket_refuses_chat_of_another_user(customer, other_customer):
    answer = ask_question(customer)["messages"][0]
    body = {"subject": "Noon", "message": "Please advise.", "chatMessageId": answer["id"]}

    assert other_customer.send_request("POST", "/tickets", body).status_code == 422
