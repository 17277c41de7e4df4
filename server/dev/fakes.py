from datetime import UTC, datetime, timedelta

from weirline.mail import Mail


class AdjustableClock:
    """The system time plus an offset."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_time(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def advance_time(self, duration: timedelta) -> None:
        self._offset += duration

    def set_time(self, time: datetime) -> None:
        self._offset = time - datetime.now(UTC)

    def reset_time(self) -> None:
        self._offset = timedelta()


class RecordingMailSender:
    def __init__(self) -> None:
        self.mails: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.mails.append(mail)
