import pytest
from sqlalchemy import select, text

from esquina.auth import sign_in_codes
from esquina.auth.models import AuthorizationCode, SignInCode
from esquina.auth.tasks import delete_expired_codes
from tests.support.sign_in import EMAIL, SignInFlow, read_alert

EXPIRED_MESSAGE = "That code has expired. Send a new one."


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def submit_wrong_codes(flow, code, attempt_count):
    for _ in range(attempt_count):
        flow.verify_code(build_wrong_code(code))


@pytest.mark.parametrize("template", ["{} {}", " {}{}\n", "{}-{}", "{}\u00a0{}"])
def test_code_is_accepted_with_separators(flow, template):
    code = flow.request_code()

    assert flow.verify_code(template.format(code[:3], code[3:])).status_code == 303


def test_wrong_code_is_refused_and_kept(flow):
    wrong_code = build_wrong_code(flow.request_code())

    response = flow.verify_code(wrong_code)

    assert read_alert(response).startswith("That code isn’t right.")
    assert f'value="{wrong_code}"' in response.text


def test_incomplete_code_asks_for_six_digits(flow):
    code = flow.request_code()

    assert read_alert(flow.verify_code(code[:5])) == "Enter the 6 digits from the email."


def test_code_is_accepted_on_the_fifth_attempt(flow):
    code = flow.request_code()
    submit_wrong_codes(flow, code, 4)

    assert flow.verify_code(code).status_code == 303


def test_code_is_refused_after_five_wrong_attempts(flow):
    code = flow.request_code()
    submit_wrong_codes(flow, code, 5)

    assert read_alert(flow.verify_code(code)) == "Too many wrong tries. Send a new code."


def test_new_code_restores_the_attempts(flow):
    submit_wrong_codes(flow, flow.request_code(), 5)

    assert flow.verify_code(flow.request_code()).status_code == 303


def test_code_expires_after_ten_minutes(flow, clock):
    code = flow.request_code()
    clock.advance(minutes=10)

    assert read_alert(flow.verify_code(code)) == EXPIRED_MESSAGE


def test_code_works_once(flow):
    code = flow.request_code()
    flow.verify_code(code)
    flow.parameters["nonce"] = "second-nonce"

    assert read_alert(flow.verify_code(code)) == EXPIRED_MESSAGE


def test_code_does_not_work_for_another_address(flow):
    assert flow.verify_code(flow.request_code(), "other@example.org").status_code == 422


def test_code_does_not_work_for_another_authorization_request(flow, client):
    assert SignInFlow(client).verify_code(flow.request_code()).status_code == 422


def test_failed_resend_keeps_the_previous_code_valid(flow, runtime):
    code = flow.request_code()
    runtime.mailer.is_reachable = False
    flow.send_code(is_resend="true")

    assert flow.verify_code(code).status_code == 303


def test_sixth_code_for_one_address_is_refused(client, runtime):
    responses = [SignInFlow(client).send_code() for _ in range(6)]

    assert responses[-1].status_code == 429
    assert len(runtime.mailer.sent_mails) == 5


def test_codes_are_limited_per_ip_address(flow, monkeypatch):
    monkeypatch.setattr(sign_in_codes.IP_ADDRESS_LIMIT, "amount", 2)

    statuses = [flow.send_code(f"user{index}@example.org").status_code for index in range(3)]

    assert statuses == [200, 200, 429]


def test_database_holds_neither_code_nor_address(flow, runtime):
    code = flow.request_code()

    with runtime.begin_transaction() as session:
        row = session.execute(text("SELECT * FROM sign_in_codes")).one()
    assert {code, EMAIL}.isdisjoint(row)


def test_delete_expired_codes_removes_unfinished_sign_ins(flow, client, runtime, clock):
    flow.request_code()
    SignInFlow(client).request_authorization_code()
    clock.advance(minutes=10)

    delete_expired_codes(runtime)

    with runtime.begin_transaction() as session:
        assert session.scalars(select(SignInCode)).all() == []
        assert session.scalars(select(AuthorizationCode)).all() == []


def test_delete_expired_codes_keeps_a_valid_code(flow, runtime):
    code = flow.request_code()

    delete_expired_codes(runtime)

    assert flow.verify_code(code).status_code == 303
