from emberday.sync.user_rows import UserRows


async def update_challenge_progress(rows: UserRows) -> None:
    """Apply the completions that a push changed to the user's running challenges."""
