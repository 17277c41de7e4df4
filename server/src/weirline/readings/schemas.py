from datetime import datetime

from weirline.schemas import ApiModel


class ReadingResponse(ApiModel):
    at: datetime
    value: float
