from fastapi import APIRouter

from emberday.accounts.dependencies import CurrentCaller
from emberday.accounts.schemas import ProfileRow
from emberday.billing.schemas import PurchaseRequest
from emberday.billing.service import set_pro_until
from emberday.dependencies import AppServices, DatabaseSession, Now

router = APIRouter(tags=["billing"])


@router.post("/billing/purchases")
async def record_purchase(
    body: PurchaseRequest,
    caller: CurrentCaller,
    services: AppServices,
    session: DatabaseSession,
    now: Now,
) -> ProfileRow:
    """Verify a store receipt and set `proUntil` to the end of its paid period."""
    pro_until = await services.receipt_verifier.verify_receipt(body.receipt, now)
    return await set_pro_until(session, caller.user_id, pro_until, now)
