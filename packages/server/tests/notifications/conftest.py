import pytest

from esquina.notifications.models import NotificationKind
from tests.support.notifications import store_notifications


@pytest.fixture
def notify_rider(runtime, rider, driver):
    """Store a notification for Jordan about Marisol."""

    def store_notification(kind=NotificationKind.OFFER_RECEIVED, **columns):
        store_notifications(runtime, rider, kind, driver, **columns)

    return store_notification
