from uuid import uuid4

from tests.support.moderation import run_command


def test_list_shows_an_open_report(report, runtime, driver):
    output = run_command(runtime, "reports", "list").output

    assert f"Report: {report['id']}" in output
    assert f"About: Marisol <{driver.email}>" in output


def test_list_omits_a_resolved_report(report, runtime):
    run_command(runtime, "reports", "resolve", report["id"], "Warned")

    assert run_command(runtime, "reports", "list").output == "No reports.\n"


def test_list_all_shows_the_resolution(report, runtime):
    run_command(runtime, "reports", "resolve", report["id"], "Warned")

    assert "Resolution: Warned" in run_command(runtime, "reports", "list", "--all").output


def test_resolve_fails_for_an_unknown_report(runtime):
    assert run_command(runtime, "reports", "resolve", str(uuid4()), "Warned").exit_code == 2


def test_suspend_fails_for_an_unknown_address(runtime):
    result = run_command(runtime, "accounts", "suspend", "nobody@example.org")

    assert result.exit_code == 2
    assert "no account has the email address" in result.output


def test_suspend_accepts_an_address_in_any_case(runtime, driver):
    assert run_command(runtime, "accounts", "suspend", driver.email.upper()).exit_code == 0


def test_delete_removes_the_account_after_confirmation(runtime, driver):
    run_command(runtime, "accounts", "delete", driver.email, typed_input="y\n")

    assert driver.get("/me").status_code == 401


def test_delete_keeps_the_account_without_confirmation(runtime, driver):
    run_command(runtime, "accounts", "delete", driver.email, typed_input="\n")

    assert driver.get("/me").status_code == 200
