from typing import Annotated

from emberday.schemas import ApiModel, limit_text


class PurchaseRequest(ApiModel):
    receipt: Annotated[str, limit_text(1, 100_000)]
