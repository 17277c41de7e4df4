from weirline.scheduler import Job

JOBS: list[Job] = []
