from wellmet.core.jobs import Job

JOBS: list[Job] = []
