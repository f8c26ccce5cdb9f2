from datetime import UTC, datetime

# The Monday before `NOW`.
THIS_WEEK_START = "2027-01-18"


def get_january_time(day, hour=12):
    return datetime(2027, 1, day, hour, tzinfo=UTC)


async def request_review(account, period="week", start_date="2027-01-11"):
    return await account.post("/ai/review", {"period": period, "startDate": start_date})


async def request_stats(account, *arguments):
    return (await request_review(account, *arguments)).raise_for_status().json()["stats"]


async def request_summary(account, *arguments):
    return (await request_review(account, *arguments)).raise_for_status().json()["aiSummary"]
