from datetime import datetime


def is_pro(pro_until: datetime | None, now: datetime) -> bool:
    return pro_until is not None and pro_until > now
