from uuid import uuid4

from esquina.moderation.router import REPORT_RATE_LIMIT
from esquina.moderation.tasks import send_report_mails
from tests.support.api_user import read_error
from tests.support.moderation import run_command


def test_report_is_mailed_to_the_operator(report, runtime, driver, rider):
    send_report_mails(runtime)

    [mail] = runtime.mailer.sent_mails
    assert mail.recipient == "operator@example.org"
    for expected_text in (report["id"], report["details"], driver.email, rider.email):
        assert expected_text in mail.text_body


def test_repeated_report_is_mailed_once(report, runtime, rider):
    send_report_mails(runtime)
    rider.post("/reports", json=report).raise_for_status()
    send_report_mails(runtime)

    assert len(runtime.mailer.sent_mails) == 1


def test_report_is_mailed_after_an_smtp_outage(report, runtime):
    runtime.mailer.is_reachable = False
    send_report_mails(runtime)
    runtime.mailer.is_reachable = True
    send_report_mails(runtime)

    assert len(runtime.mailer.sent_mails) == 1


def test_report_outlives_the_reported_account(report, runtime, driver):
    driver.delete("/me")

    send_report_mails(runtime)

    assert "About: a deleted account" in runtime.mailer.sent_mails[0].text_body


def test_reported_user_is_not_notified(report, driver, list_notification_kinds):
    assert list_notification_kinds(driver) == []


def test_user_can_report_someone_who_blocked_them(report_body, driver, rider):
    driver.put(f"/blocks/{rider.id}")

    assert rider.post("/reports", json=report_body).status_code == 204


def test_report_about_an_unknown_user_returns_404(report_body, rider):
    response = rider.post("/reports", json={**report_body, "userId": str(uuid4())})

    assert read_error(response) == (404, "not_found")


def test_report_with_another_reporters_id_returns_409(report, second_rider):
    assert read_error(second_rider.post("/reports", json=report)) == (409, "id_conflict")


def test_report_past_the_daily_limit_returns_429(report_body, rider):
    for _ in range(REPORT_RATE_LIMIT.amount):
        rider.post("/reports", json={**report_body, "id": str(uuid4())})

    assert read_error(rider.post("/reports", json=report_body)) == (429, "rate_limited")


def post_request_report(user, ride_request):
    body = {"id": str(uuid4()), "reason": "harassment"}
    return user.post(f"/requests/{ride_request['id']}/reports", json=body)


def test_request_report_names_the_blocker_to_the_operator(ride_request, runtime, driver, rider):
    driver.put(f"/blocks/{rider.id}").raise_for_status()

    post_request_report(rider, ride_request)
    send_report_mails(runtime)

    assert f"About: Marisol <{driver.email}>" in runtime.mailer.sent_mails[0].text_body


def test_request_report_about_a_deleted_account_is_accepted(ride_request, driver, rider):
    driver.delete("/me").raise_for_status()

    assert post_request_report(rider, ride_request).status_code == 204


def test_report_that_is_edited_before_its_retry_is_mailed_again(report, runtime, rider):
    send_report_mails(runtime)
    rider.post("/reports", json={**report, "details": "It happened twice."}).raise_for_status()
    send_report_mails(runtime)

    assert "It happened twice." in runtime.mailer.sent_mails[1].text_body


def test_resolved_report_cannot_be_edited(report, runtime, rider):
    run_command(runtime, "reports", "resolve", report["id"], "Warned")

    response = rider.post("/reports", json={**report, "details": "It happened twice."})

    assert read_error(response) == (409, "id_conflict")
