from fastapi import APIRouter

router = APIRouter(tags=["gateway_status"])
