from calendar import monthrange
from datetime import date, timedelta
from typing import NamedTuple

from emberday.clock import get_week_start
from emberday.reviews.schemas import ReviewPeriod


class DateRange(NamedTuple):
    start_date: date
    end_date: date

    def list_dates(self) -> list[date]:
        day_count = (self.end_date - self.start_date).days + 1
        return [self.start_date + timedelta(days=offset) for offset in range(day_count)]


def get_period_range(period: ReviewPeriod, day: date) -> DateRange:
    """Return the ISO week, month or year that contains `day`."""
    match period:
        case "week":
            monday = get_week_start(day)
            return DateRange(monday, monday + timedelta(days=6))
        case "month":
            _, day_count = monthrange(day.year, day.month)
            return DateRange(day.replace(day=1), day.replace(day=day_count))
        case "year":
            return DateRange(date(day.year, 1, 1), date(day.year, 12, 31))


def get_previous_range(period: ReviewPeriod, start_date: date) -> DateRange:
    return get_period_range(period, start_date - timedelta(days=1))


def list_chart_ranges(period: ReviewPeriod, start_date: date) -> list[DateRange]:
    if period == "year":
        return [
            get_period_range("month", start_date.replace(month=month)) for month in range(1, 13)
        ]
    return [DateRange(day, day) for day in get_period_range(period, start_date).list_dates()]
