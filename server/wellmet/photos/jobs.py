from wellmet.core.jobs import Job
from wellmet.photos.service import purge_unused_photos

JOBS = [Job(purge_unused_photos, interval_seconds=60)]
