from uuid import uuid4

import pytest


@pytest.fixture
def report_body(driver):
    return {
        "id": str(uuid4()),
        "userId": driver.id,
        "reason": "unsafe_driving",
        "details": "Texting on the 110",
    }


@pytest.fixture
def report(rider, report_body):
    """The rider's report about the driver."""
    rider.post("/reports", json=report_body).raise_for_status()
    return report_body
