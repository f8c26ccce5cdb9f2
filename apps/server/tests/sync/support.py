from datetime import timedelta

from tests.support.account import NOW

CREATED_AT = NOW - timedelta(hours=3)
EARLIER = NOW - timedelta(hours=2)
LATER = NOW - timedelta(hours=1)
