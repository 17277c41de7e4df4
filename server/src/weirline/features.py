"""The routers and jobs of all features. Importing this module also registers every table."""

from weirline.alarms.jobs import OFFLINE_ALARM_JOB
from weirline.alarms.router import router as alarms_router
from weirline.auth.jobs import AUTH_CLEANUP_JOB
from weirline.auth.router import router as auth_router
from weirline.devices.router import router as devices_router
from weirline.health.router import router as health_router
from weirline.ingestion.jobs import REJECTION_CLEANUP_JOB
from weirline.ingestion.router import router as ingestion_router
from weirline.messages.router import router as messages_router
from weirline.points.router import router as points_router
from weirline.readings.router import router as readings_router
from weirline.settings.router import router as settings_router
from weirline.sites.router import router as sites_router
from weirline.users.router import router as users_router

# Routes are matched in order: the busiest router is first, and a literal path such as
# /alarms/analysis must precede the router with /alarms/{alarm_id}.
ROUTERS = [
    ingestion_router,
    alarms_router,
    auth_router,
    devices_router,
    health_router,
    messages_router,
    points_router,
    readings_router,
    settings_router,
    sites_router,
    users_router,
]

JOBS = [
    AUTH_CLEANUP_JOB,
    OFFLINE_ALARM_JOB,
    REJECTION_CLEANUP_JOB,
]
