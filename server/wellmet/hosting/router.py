from fastapi import APIRouter, Depends

from wellmet.auth.dependencies import require_staff
from wellmet.hosting.booking_router import router as booking_router
from wellmet.hosting.dashboard_router import router as dashboard_router
from wellmet.hosting.event_router import router as event_router

router = APIRouter(prefix="/staff", tags=["hosting"], dependencies=[Depends(require_staff)])
router.include_router(dashboard_router)
router.include_router(event_router)
router.include_router(booking_router)
