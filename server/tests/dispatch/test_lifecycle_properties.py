"""Random actions by every role, checked against a separate copy of the transition table."""

from datetime import datetime, timedelta

import hypothesis
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from chamak.bookings.models import Booking
from chamak.core.clock import to_business_date
from dev import scenarios
from tests.conftest import START_TIME
from tests.dispatch.steps import book_new_site, delete_account, revoke_provider

SEED = 20270110
BOOKING_COUNT = 3
STEPS_PER_RULE = 5
ROLES = ["customer", "provider", "admin"]
STATUSES = ["requested", "assigned", "in_progress", "completed", "cancelled"]

# The roles that may take each action, and the targets of each source status.
# A repeated start or report succeeds, so that a retry is safe.
TRANSITION_TABLE = {
    "assign": (["admin"], {"requested": ["assigned"], "assigned": ["assigned"]}),
    "start": (["provider"], {"assigned": ["in_progress"], "in_progress": ["in_progress"]}),
    "report": (["provider"], {"in_progress": ["completed"], "completed": ["completed"]}),
    "decline": (["provider"], {"assigned": ["requested"]}),
    "incidents": (["provider"], {"assigned": ["assigned"], "in_progress": ["in_progress"]}),
    "revert-start": (["admin"], {"in_progress": ["assigned", "requested"]}),
    "reschedule": (["customer", "admin"], {"requested": ["requested"], "assigned": ["assigned"]}),
    "cancel": (["customer", "admin"], {"requested": ["cancelled"], "assigned": ["cancelled"]}),
    "rating": (["customer"], {"completed": ["completed"]}),
    "resolve": (["admin"], {status: [status] for status in STATUSES}),
}
ADMIN_ROUTE_ACTIONS = {"assign", "revert-start", "resolve"}

booking_indexes = st.integers(0, BOOKING_COUNT - 1)
provider_indexes = st.integers(0, 1)


class BookingLifecycle(RuleBasedStateMachine):
    """One customer's bookings, and two providers who cover them."""

    def __init__(self, admin, service, db, clock):
        super().__init__()
        self.admin, self.service, self.db, self.clock = admin, service, db, clock
        clock.fixed_now = datetime.fromisoformat(START_TIME)
        self.customer = scenarios.sign_in_user(admin.client)
        self.providers = [scenarios.create_verified_provider(admin) for _ in range(2)]
        self.unavailable_provider_ids = set()
        self.is_customer_deleted = False
        self.action_count = 0
        self.bookings = [
            book_new_site(self.customer, service, self.get_date(index + 1))
            for index in range(BOOKING_COUNT)
        ]

    def get_date(self, day_offset):
        return str(to_business_date(self.clock.get_now()) + timedelta(days=day_offset))

    def read_states(self):
        booking_ids = [booking["id"] for booking in self.bookings]
        statement = select(Booking.status, Booking.provider_id, Booking.date)
        return self.db.execute(
            statement.where(Booking.id.in_(booking_ids)).order_by("number")
        ).all()

    def get_user(self, role, index):
        if role != "provider":
            return self.admin if role == "admin" else self.customer
        provider_id = str(self.read_states()[index].provider_id)
        return next((user for user in self.providers if user.id == provider_id), self.providers[0])

    def build_report(self, user, index):
        is_available = user in self.providers and user.id not in self.unavailable_provider_ids
        before_id, after_id = (
            scenarios.upload_photo(user, "report_photo") if is_available else user.id
            for _ in range(2)
        )
        return {
            "checklist": [{"item": i, "ok": True} for i in self.bookings[index]["checklistItems"]],
            "beforePhotos": [before_id],
            "afterPhotos": [after_id],
            "notes": "Done",
        }

    def build_body(self, user, action, index, data):
        if action == "assign":
            return {"providerId": self.providers[data.draw(provider_indexes)].id}
        if action == "reschedule":
            return {"date": self.get_date(data.draw(st.integers(0, 3))), "slot": "afternoon"}
        if action == "rating":
            return {"stars": data.draw(st.integers(1, 5))}
        if action == "report":
            return self.build_report(user, index)
        return {"reason": "rain", "note": "Spoke to both"}

    def send_action(self, user, action, index, body):
        prefix = "/admin" if action in ADMIN_ROUTE_ACTIONS else ""
        path = f"{prefix}/bookings/{self.bookings[index]['id']}/{action}"
        return user.send_request("POST", path, body)

    def check_action(self, role, action, index, data):
        """A refused action changes nothing, and an accepted one follows the table."""
        self.action_count += 1
        user = self.get_user(role, index)
        before = self.read_states()
        response = self.send_action(user, action, index, self.build_body(user, action, index, data))
        after = self.read_states()
        if not response.is_success:
            assert response.is_client_error
            assert after == before
            return
        roles, targets = TRANSITION_TABLE[action]
        assert role in roles
        assert after.pop(index).status in targets.get(before.pop(index).status, [])
        assert after == before

    def check_side_effects(self, before, expected_changes):
        changes = {
            (old.status, new.status)
            for old, new in zip(before, self.read_states(), strict=True)
            if old != new
        }
        assert changes <= expected_changes

    @initialize(data=st.data())
    def advance_bookings(self, data):
        """Start each run with bookings at different stages, which random steps rarely reach."""
        for index in range(BOOKING_COUNT):
            for action in ["assign", "start", "report"][: data.draw(st.integers(0, 3))]:
                self.check_action(TRANSITION_TABLE[action][0][0], action, index, data)

    @rule(index=booking_indexes, data=st.data())
    def take_listed_actions(self, index, data):
        for _ in range(STEPS_PER_RULE):
            status = self.read_states()[index].status
            actions = [name for name, (_, targets) in TRANSITION_TABLE.items() if status in targets]
            action = data.draw(st.sampled_from(actions))
            role = data.draw(st.sampled_from(TRANSITION_TABLE[action][0]))
            self.check_action(role, action, index, data)

    @rule(index=booking_indexes, data=st.data())
    def take_arbitrary_actions(self, index, data):
        for _ in range(STEPS_PER_RULE):
            action = data.draw(st.sampled_from(list(TRANSITION_TABLE)))
            role = data.draw(st.sampled_from(TRANSITION_TABLE[action][0] + ROLES))
            self.check_action(role, action, index, data)

    @rule(hours=st.integers(1, 48))
    def advance_clock(self, hours):
        self.clock.fixed_now += timedelta(hours=hours)

    @rule(provider_index=provider_indexes, is_deletion=st.booleans())
    def remove_provider(self, provider_index, is_deletion):
        provider = self.providers[provider_index]
        if provider.id in self.unavailable_provider_ids:
            return
        before = self.read_states()
        if is_deletion:
            delete_account(provider)
        else:
            revoke_provider(self.admin, provider)
        self.unavailable_provider_ids.add(provider.id)
        self.check_side_effects(before, {("assigned", "requested")})

    # A deletion cancels most bookings, so it waits until the run has exercised them.
    @precondition(lambda self: self.action_count > 15 and not self.is_customer_deleted)
    @rule()
    def delete_customer(self):
        before = self.read_states()
        delete_account(self.customer)
        self.is_customer_deleted = True
        self.check_side_effects(before, {("requested", "cancelled"), ("assigned", "cancelled")})

    @invariant()
    def check_provider_matches_status(self):
        for status, provider_id, _ in self.read_states():
            if status != "cancelled":
                assert (provider_id is None) == (status == "requested")
            if status == "assigned":
                assert str(provider_id) not in self.unavailable_provider_ids

    def teardown(self):
        """From wherever the run ends, an admin can bring every booking to a final status."""
        for index, state in enumerate(self.read_states()):
            if state.status == "in_progress":
                self.send_action(self.admin, "revert-start", index, {"reason": "Abandoned"})
            self.send_action(self.admin, "cancel", index, {"reason": "Abandoned"})
        assert {state.status for state in self.read_states()} <= {"completed", "cancelled"}


def test_bookings_follow_transition_table_and_can_always_end(admin, service, db, adapters):
    run_state_machine_as_test(
        hypothesis.seed(SEED)(lambda: BookingLifecycle(admin, service, db, adapters.clock)),
        settings=hypothesis.settings(
            max_examples=7,
            stateful_step_count=10,
            deadline=None,
            database=None,
            suppress_health_check=list(hypothesis.HealthCheck),
        ),
    )
