from fastapi import APIRouter

router = APIRouter(tags=["monthly_reports"])
