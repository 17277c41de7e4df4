"""A valid request for every route, and who may make it. A new route must be added here.

The order lets the rightful callers run all cases in sequence: a record is deleted after its last use.
"""

from dataclasses import dataclass, field
from typing import Literal

from tests.support.private_records import create_png

# public:  needs no credential.
# user:    any signed-in user, who gets their own data only.
# owner:   the site's operator or the record's owner. Other operators get 404.
# admin:   operators get 403.
# gateway: a gateway key, which reaches its own site only.
Access = Literal["public", "user", "owner", "admin", "gateway"]

IMPORT_FILE = b"Site name,Site type,Latitude,Longitude\nImported,pump_room,30.1,119.1\n"
LOCATION = {"name": "New site", "lat": 30, "lng": 120}


@dataclass
class RouteCase:
    access: Access
    route: str
    # Keyword arguments of httpx's `request`.
    options: dict = field(default_factory=dict)

    @property
    def name(self):
        return f"{self.route} {self.options.get('params', '')}".strip()

    async def send(self, client, ids):
        method, path = self.route.split()
        return await client.request(method, path.format(**ids), **self.options)


def define_case(access, route, **options):
    return RouteCase(access, route, options)


def list_route_cases(ids, now):
    return [
        *list_account_cases(),
        *list_alarm_cases(ids, now),
        *list_control_cases(),
        *list_field_work_cases(ids, now),
        *list_document_cases(ids),
        *list_site_cases(ids),
        *list_platform_cases(),
    ]


def list_account_cases():
    return [
        define_case("public", "GET /health"),
        define_case("public", "GET /support"),
        define_case("public", "GET /realtime"),
        define_case("public", "POST /auth/code", json={"identifier": "nobody@example.com"}),
        define_case(
            "public", "POST /auth/verify", json={"identifier": "nobody@example.com", "code": "000000"}
        ),
        define_case("user", "GET /me"),
        define_case("user", "PATCH /me", json={"language": "en"}),
        define_case("user", "GET /messages"),
        define_case("owner", "POST /messages/{message_id}/read"),
        define_case("user", "POST /messages/read-all"),
    ]


def list_alarm_cases(ids, now):
    site_filter = {"siteId": ids["site_id"]}
    month = {"month": f"{now:%Y-%m}"}
    return [
        define_case("user", "GET /alarms"),
        define_case("user", "GET /alarms", params=site_filter),
        define_case("user", "GET /alarms", params={"pointId": ids["point_id"], "view": "all"}),
        define_case("user", "GET /alarms/analysis"),
        define_case("user", "GET /alarms/export"),
        define_case("user", "GET /alarms/export", params=site_filter),
        define_case("owner", "GET /alarms/{alarm_id}"),
        define_case("owner", "GET /alarms/{alarm_id}/trend"),
        define_case("owner", "GET /alarms/{alarm_id}/mails"),
        define_case("owner", "POST /alarms/{alarm_id}/acknowledge"),
        # The bulk route counts an invisible alarm as unavailable instead of refusing the request.
        define_case("user", "POST /alarms/acknowledge", json={"alarmIds": [ids["alarm_id"]]}),
        define_case("owner", "POST /alarms/{alarm_id}/close", json={"note": "Cleared the screen"}),
        define_case("owner", "GET /points/{point_id}"),
        define_case("owner", "GET /points/{point_id}/readings"),
        define_case("owner", "GET /points/{point_id}/trend"),
        define_case("owner", "GET /points/{point_id}/trend/export"),
        define_case("user", "GET /monthly-reports", params=month),
        define_case("user", "GET /monthly-reports", params=month | {"format": "xlsx"}),
        define_case("owner", "GET /monthly-reports", params=month | site_filter),
    ]


def list_control_cases():
    return [
        define_case("owner", "GET /devices/{device_id}"),
        define_case("owner", "GET /devices/{device_id}/runtime"),
        define_case("owner", "GET /devices/{device_id}/commands"),
        define_case("owner", "GET /commands/{command_id}"),
        define_case("gateway", "GET /gateway/commands", params={"timeoutS": 0}),
        define_case("gateway", "POST /gateway/commands/{command_id}/result", json={"status": "done"}),
        define_case("gateway", "POST /gateway/reports", json={"readings": {"level": 3}}),
        define_case("owner", "POST /devices/{device_id}/commands", json={"action": "start"}),
        define_case("owner", "PUT /devices/{device_id}/lockout", json={"reason": "Impeller repair"}),
        define_case("owner", "DELETE /devices/{device_id}/lockout"),
    ]


def list_field_work_cases(ids, now):
    time = now.isoformat()
    track_point = {"lat": 30, "lng": 120, "accuracyM": 5, "at": time}
    return [
        # Repeating a client-generated ID must not return someone else's record.
        define_case("user", "POST /photos", data={"id": ids["photo_id"]}, files={"file": create_png()}),
        define_case("owner", "GET /photos/{photo_id}"),
        define_case("owner", "GET /photos/{photo_id}", params={"size": "thumbnail"}),
        define_case("owner", "GET /sites/{site_id}/events"),
        define_case("owner", "POST /sites/{site_id}/events", json={"type": "other", "note": "Visited"}),
        define_case("owner", "GET /events/{event_id}"),
        define_case("owner", "PATCH /events/{event_id}", json={"note": "Edited"}),
        define_case("owner", "DELETE /events/{event_id}"),
        define_case("user", "POST /tracks", json={"id": ids["track_id"], "startAt": time}),
        define_case("user", "GET /tracks"),
        define_case("user", "GET /tracks", params={"userId": ids["user_id"]}),
        define_case("owner", "GET /tracks/{track_id}"),
        define_case("owner", "POST /tracks/{track_id}/points", json={"points": [track_point]}),
        define_case("owner", "GET /tracks/{track_id}/points"),
        define_case("owner", "POST /tracks/{track_id}/finish", json={"endAt": time}),
    ]


def list_document_cases(ids):
    fields = {"title": "Rules", "category": "regulations"}
    return [
        define_case("user", "GET /documents"),
        define_case("user", "GET /documents", params={"siteId": ids["site_id"]}),
        define_case("owner", "GET /documents/{document_id}"),
        define_case("owner", "GET /documents/{document_id}/file"),
        define_case("admin", "POST /documents", data=fields, files={"file": ("rules.txt", b"Rules")}),
        define_case("admin", "PATCH /documents/{document_id}", json={"title": "Edited"}),
        define_case("admin", "DELETE /documents/{document_id}"),
    ]


def list_site_cases(ids):
    return [
        define_case("user", "GET /sites"),
        define_case("owner", "GET /sites/{site_id}"),
        define_case("admin", "POST /sites", json=LOCATION | {"type": "pump_room"}),
        define_case("admin", "PATCH /sites/{site_id}", json={"name": "Edited"}),
        define_case("admin", "POST /sites/{site_id}/copies", json=LOCATION | {"name": "Copy"}),
        define_case("admin", "GET /site-imports/template"),
        define_case("admin", "POST /site-imports", files={"file": ("sites.csv", IMPORT_FILE)}),
        define_case("admin", "GET /sites/{site_id}/gateway"),
        define_case("admin", "POST /sites/{site_id}/gateway-key"),
        define_case("user", "GET /hj212/codes"),
        define_case(
            "admin", "PUT /sites/{site_id}/hj212", json={"mn": "88888880000001", "password": "123456"}
        ),
        define_case("admin", "DELETE /sites/{site_id}/hj212"),
        define_case("admin", "POST /sites/{site_id}/points", json={"code": "flow", "name": "Flow"}),
        define_case("admin", "PATCH /points/{point_id}", json={"high": 9}),
        define_case("admin", "DELETE /points/{point_id}"),
        define_case(
            "admin", "POST /sites/{site_id}/devices", json={"code": "v1", "name": "V", "kind": "valve"}
        ),
        define_case("admin", "PATCH /devices/{device_id}", json={"name": "Edited"}),
        define_case("admin", "DELETE /devices/{device_id}"),
        define_case("admin", "PUT /sites/{site_id}/operators", json={"operatorIds": []}),
        define_case("admin", "PUT /users/{user_id}/sites", json={"siteIds": [ids["site_id"]]}),
        define_case("admin", "DELETE /sites/{site_id}"),
    ]


def list_platform_cases():
    return [
        define_case("user", "GET /settings"),
        define_case("admin", "PATCH /settings", json={"offlineAfterMin": 30}),
        define_case("admin", "POST /announcements", json={"title": "Notice", "body": "Text"}),
        define_case("admin", "GET /audit-entries"),
        define_case("admin", "GET /mail-deliveries"),
        define_case("admin", "POST /mail-deliveries/test"),
        define_case("admin", "GET /users"),
        define_case(
            "admin", "POST /users", json={"name": "New", "role": "admin", "email": "new@example.com"}
        ),
        define_case("admin", "GET /users/{user_id}"),
        define_case("admin", "PATCH /users/{user_id}", json={"name": "Edited"}),
        define_case("user", "POST /auth/sign-out"),
        define_case("admin", "DELETE /users/{user_id}"),
    ]
