"""Every feature's periodic jobs."""

from wellmet.auth import jobs as auth_jobs
from wellmet.bookings import jobs as booking_jobs
from wellmet.matching import jobs as matching_jobs
from wellmet.moderation import jobs as moderation_jobs
from wellmet.notifications import jobs as notification_jobs
from wellmet.photos import jobs as photo_jobs
from wellmet.workflows import jobs as workflow_jobs

JOBS = [
    *booking_jobs.JOBS,
    *workflow_jobs.JOBS,
    *matching_jobs.JOBS,
    *notification_jobs.JOBS,
    *moderation_jobs.JOBS,
    *auth_jobs.JOBS,
    *photo_jobs.JOBS,
]
