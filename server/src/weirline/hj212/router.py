from fastapi import APIRouter

router = APIRouter(tags=["hj212"])
