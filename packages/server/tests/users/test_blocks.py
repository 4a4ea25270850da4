from uuid import uuid4

from tests.support.api_user import read_error


def list_blocked_names(user):
    return [item["firstName"] for item in user.list_items("/blocks")]


def test_blocks_are_listed_newest_first(driver, rider, second_rider):
    driver.put(f"/blocks/{rider.id}")
    driver.put(f"/blocks/{second_rider.id}")

    assert list_blocked_names(driver) == ["Ana", "Jordan"]


def test_repeated_block_is_listed_once(driver, rider):
    statuses = [driver.put(f"/blocks/{rider.id}").status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list_blocked_names(driver) == ["Jordan"]


def test_blocked_user_does_not_see_the_block(driver, rider):
    driver.put(f"/blocks/{rider.id}")

    assert list_blocked_names(rider) == []


def test_unblock_removes_only_the_callers_own_block(driver, rider):
    driver.put(f"/blocks/{rider.id}")
    rider.put(f"/blocks/{driver.id}")

    rider.delete(f"/blocks/{driver.id}")

    assert (list_blocked_names(rider), list_blocked_names(driver)) == ([], ["Jordan"])


def test_blocking_oneself_returns_404(rider):
    assert read_error(rider.put(f"/blocks/{rider.id}")) == (404, "not_found")


def test_blocking_an_unknown_user_returns_404(rider):
    assert read_error(rider.put(f"/blocks/{uuid4()}")) == (404, "not_found")
