from wellmet.core.jobs import Job
from wellmet.workflows.reconcile_payments import expire_checkouts, reconcile_payments
from wellmet.workflows.send_refunds import send_refunds

JOBS = [
    Job(reconcile_payments, interval_seconds=5),
    Job(expire_checkouts, interval_seconds=5),
    Job(send_refunds, interval_seconds=5),
]
