from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from weirline.database import Base


class JobRun(Base):
    """The latest successful run of a job, by any process."""

    __tablename__ = "job_runs"

    name: Mapped[str] = mapped_column(primary_key=True)
    finished_at: Mapped[datetime]
