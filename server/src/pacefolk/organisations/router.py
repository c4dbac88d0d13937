from fastapi import APIRouter

from pacefolk.organisations import event_router, profile_router

router = APIRouter()
router.include_router(profile_router.router)
router.include_router(event_router.router)
