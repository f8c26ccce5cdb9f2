from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from emberday.accounts.dependencies import CurrentCaller, ProCaller, require_pro
from emberday.challenges.membership import (
    accept_invite,
    delete_membership,
    find_invited_challenge,
    replace_selected_tasks,
)
from emberday.challenges.ownership import (
    apply_challenge_edit,
    create_owned_challenge,
    end_owned_challenge,
    lock_owned_challenge,
)
from emberday.challenges.schemas import (
    ChallengeDetail,
    ChallengeList,
    ChallengePreview,
    ChallengeTasksRequest,
    CreateChallengeRequest,
    EditChallengeRequest,
    JoinChallengeRequest,
    PreviewChallengeRequest,
)
from emberday.challenges.views import (
    fetch_challenge_detail,
    fetch_challenge_preview,
    fetch_joined_challenges,
)
from emberday.dependencies import DatabaseSession, Now

router = APIRouter(prefix="/challenges", tags=["challenges"])

ChallengeId = Annotated[UUID, Path(alias="id")]


@router.get("")
async def list_challenges(
    caller: CurrentCaller, session: DatabaseSession, now: Now
) -> ChallengeList:
    """Return the joined challenges: active, upcoming, then ended, each nearest in time first."""
    return ChallengeList(challenges=await fetch_joined_challenges(session, caller.user_id, now))


@router.post("")
async def create_challenge(
    body: CreateChallengeRequest, caller: ProCaller, session: DatabaseSession, now: Now
) -> ChallengeDetail:
    """Create and join a challenge, or fail with pro_required, invalid_date or invalid_reference."""
    challenge = await create_owned_challenge(session, caller.user_id, body, now)
    return await fetch_challenge_detail(session, caller.user_id, challenge.id, now)


@router.post("/preview")
async def preview_challenge(
    body: PreviewChallengeRequest, caller: CurrentCaller, session: DatabaseSession, now: Now
) -> ChallengePreview:
    """Describe an invite code's challenge without joining it, or fail as joining would."""
    challenge = await find_invited_challenge(session, caller.user_id, body.invite_code, now)
    return await fetch_challenge_preview(session, caller.user_id, challenge, now)


@router.post("/join")
async def join_challenge(
    body: JoinChallengeRequest, caller: CurrentCaller, session: DatabaseSession, now: Now
) -> ChallengeDetail:
    """Join once, or fail with code_not_found, challenge_full, challenge_ended or a 429."""
    challenge_id = await accept_invite(
        session, caller.user_id, body.invite_code, body.task_ids, now
    )
    return await fetch_challenge_detail(session, caller.user_id, challenge_id, now)


@router.get("/{id}")
async def get_challenge(
    challenge_id: ChallengeId, caller: CurrentCaller, session: DatabaseSession, now: Now
) -> ChallengeDetail:
    """Return a challenge with every member's progress, or not_found to a non-member."""
    return await fetch_challenge_detail(session, caller.user_id, challenge_id, now)


@router.patch("/{id}")
async def edit_challenge(
    challenge_id: ChallengeId,
    body: EditChallengeRequest,
    caller: CurrentCaller,
    session: DatabaseSession,
    now: Now,
) -> ChallengeDetail:
    """Edit as the Pro owner, or fail with invalid_date, challenge_started or challenge_ended."""
    challenge = await lock_owned_challenge(session, caller.user_id, challenge_id)
    # Ownership is checked first, because buying Pro would not let another member edit.
    await require_pro(caller)
    await apply_challenge_edit(session, challenge, body, now)
    return await fetch_challenge_detail(session, caller.user_id, challenge_id, now)


@router.post("/{id}/end")
async def end_challenge(
    challenge_id: ChallengeId, caller: CurrentCaller, session: DatabaseSession, now: Now
) -> ChallengeDetail:
    """End the challenge now as its owner, with or without Pro, and freeze the results."""
    await end_owned_challenge(session, caller.user_id, challenge_id, now)
    return await fetch_challenge_detail(session, caller.user_id, challenge_id, now)


@router.put("/{id}/tasks")
async def select_challenge_tasks(
    challenge_id: ChallengeId,
    body: ChallengeTasksRequest,
    caller: CurrentCaller,
    session: DatabaseSession,
    now: Now,
) -> ChallengeDetail:
    """Replace the caller's tasks in a `selected` challenge, and recalculate their progress."""
    await replace_selected_tasks(session, caller.user_id, challenge_id, body.task_ids, now)
    return await fetch_challenge_detail(session, caller.user_id, challenge_id, now)


@router.post("/{id}/leave", status_code=204)
async def leave_challenge(
    challenge_id: ChallengeId, caller: CurrentCaller, session: DatabaseSession
) -> None:
    """Leave the challenge, which continues without an owner if the caller owned it."""
    await delete_membership(session, caller.user_id, challenge_id)
