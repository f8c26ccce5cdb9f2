from typing import Annotated

from emberday.schemas import ApiModel, limit_text


class PushTokenRequest(ApiModel):
    push_token: Annotated[str, limit_text(1, 255)] | None
