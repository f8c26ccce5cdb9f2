"""English phrases that the coach, reviews, insights and notifications share."""

WEEKDAY_NAMES = dict(
    enumerate(["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"], 1)
)
WEEKDAY_GROUPS = {"weekday": [1, 2, 3, 4, 5], "weekend": [6, 7]}


def join_items(items: list[str], conjunction: str = "and") -> str:
    *leading_items, last_item = items
    return f"{', '.join(leading_items)} {conjunction} {last_item}" if leading_items else last_item


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def format_duration(total_minutes: int) -> str:
    hours, minutes = divmod(total_minutes, 60)
    parts = [format_count(hours, "hour")] if hours else []
    if minutes or not hours:
        parts.append(format_count(minutes, "minute"))
    return " ".join(parts)


def format_weekdays(weekdays: list[int]) -> str:
    for group_name, group_weekdays in WEEKDAY_GROUPS.items():
        if sorted(weekdays) == group_weekdays:
            return f"{group_name}s"
    return join_items([f"{WEEKDAY_NAMES[weekday]}s" for weekday in sorted(weekdays)])
