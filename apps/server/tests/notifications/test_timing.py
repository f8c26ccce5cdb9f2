from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from emberday.notifications.timing import calculate_ttl_seconds, get_send_time

NEW_YORK = ZoneInfo("America/New_York")


def test_message_expires_when_quiet_hours_start():
    assert calculate_ttl_seconds(datetime(2027, 1, 22, 21, 45, tzinfo=NEW_YORK)) == 15 * 60


def test_quiet_hours_end_at_local_seven_after_a_clock_change():
    send_time = get_send_time(datetime(2027, 11, 6, 23, tzinfo=NEW_YORK))

    assert send_time == datetime(2027, 11, 7, 12, tzinfo=UTC)
