"""The routers, jobs and background services of all features. Importing this also registers every table."""

from weirline.alarms import jobs as alarms_jobs
from weirline.alarms.router import router as alarms_router
from weirline.analysis.router import router as analysis_router
from weirline.announcements.router import router as announcements_router
from weirline.audit.router import router as audit_router
from weirline.auth import jobs as auth_jobs
from weirline.auth.router import router as auth_router
from weirline.commands import jobs as commands_jobs
from weirline.commands.router import router as commands_router
from weirline.commands.waiters import run_command_waiters
from weirline.devices.router import router as devices_router
from weirline.documents.router import router as documents_router
from weirline.escalation import jobs as escalation_jobs
from weirline.escalation.router import router as escalation_router
from weirline.exports.router import router as exports_router
from weirline.gateway_status.router import router as gateway_status_router
from weirline.health.router import router as health_router
from weirline.hj212.router import router as hj212_router
from weirline.hj212.server import run_hj212_server
from weirline.ingestion import jobs as ingestion_jobs
from weirline.ingestion.router import router as ingestion_router
from weirline.messages.router import router as messages_router
from weirline.monthly_reports.router import router as monthly_reports_router
from weirline.photos import jobs as photos_jobs
from weirline.photos.router import router as photos_router
from weirline.points.router import router as points_router
from weirline.readings.router import router as readings_router
from weirline.realtime.hub import run_realtime_hub
from weirline.realtime.router import router as realtime_router
from weirline.settings.router import router as settings_router
from weirline.site_events import jobs as site_events_jobs
from weirline.site_events.router import router as site_events_router
from weirline.site_imports.router import router as site_imports_router
from weirline.sites.router import router as sites_router
from weirline.tracks import jobs as tracks_jobs
from weirline.tracks.router import router as tracks_router
from weirline.trends.router import router as trends_router
from weirline.users.router import router as users_router

# Routes are matched in order: the busiest router is first, and a literal path such as
# /alarms/analysis must precede the router with /alarms/{alarm_id}.
ROUTERS = [
    ingestion_router,
    analysis_router,
    exports_router,
    alarms_router,
    announcements_router,
    audit_router,
    auth_router,
    commands_router,
    devices_router,
    documents_router,
    escalation_router,
    gateway_status_router,
    health_router,
    hj212_router,
    messages_router,
    monthly_reports_router,
    photos_router,
    points_router,
    readings_router,
    realtime_router,
    settings_router,
    site_events_router,
    site_imports_router,
    sites_router,
    tracks_router,
    trends_router,
    users_router,
]

JOBS = [
    *alarms_jobs.JOBS,
    *auth_jobs.JOBS,
    *commands_jobs.JOBS,
    *escalation_jobs.JOBS,
    *ingestion_jobs.JOBS,
    *photos_jobs.JOBS,
    *site_events_jobs.JOBS,
    *tracks_jobs.JOBS,
]

# Context managers that take the app and run for its lifespan.
BACKGROUND_SERVICES = [run_command_waiters, run_hj212_server, run_realtime_hub]
