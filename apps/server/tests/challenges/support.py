"""Requests that the challenge tests share."""

# Active at `NOW`, 22 January.
CHALLENGE_FIELDS = {
    "title": "January 200",
    "goalText": "Finish 200 tasks each",
    "metric": "completions",
    "target": 200,
    "startDate": "2027-01-01",
    "endDate": "2027-01-31",
}


async def request_creation(account, **fields):
    return await account.post("/challenges", CHALLENGE_FIELDS | fields)


async def create_challenge(account, **fields):
    return (await request_creation(account, **fields)).raise_for_status().json()


async def request_join(account, challenge, **fields):
    return await account.post("/challenges/join", {"inviteCode": challenge["inviteCode"], **fields})


async def join_challenge(account, challenge, **fields):
    return (await request_join(account, challenge, **fields)).raise_for_status().json()


async def request_edit(account, challenge, **fields):
    return await account.request("PATCH", f"/challenges/{challenge['id']}", json=fields)


async def request_end(account, challenge):
    return await account.post(f"/challenges/{challenge['id']}/end")


async def fetch_challenge(account, challenge):
    return (await account.get(f"/challenges/{challenge['id']}")).raise_for_status().json()


async def fetch_progress(account, challenge):
    return (await fetch_challenge(account, challenge))["ownMember"]["progress"]
