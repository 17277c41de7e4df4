"""Every change is made through one app and received through another."""

import json

from pydantic import TypeAdapter

from weirline.realtime import hub as hub_module
from weirline.realtime.schemas import RealtimeProtocol


async def publish_marker(admin, reader):
    """Return once `reader` has received every alarm, site and message event of the earlier changes."""
    await admin.fetch_json("POST", "/announcements", {"title": "Marker", "body": "Marker"})
    await reader.wait_for_event("messages", lambda event: "Marker" in json.dumps(event))


async def test_alarm_event_equals_http_response(connect_user, operator, station):
    reader = await connect_user(operator)

    await station.send_levels(6)

    assert await reader.wait_for_items("alarms") == await operator.list_items("/alarms")


async def test_alarm_changes_site_status(connect_user, operator, station):
    reader = await connect_user(operator)

    await station.send_levels(6)

    event = await reader.wait_for_event("sites", lambda event: event["items"][0]["status"] == "alarm")
    assert event["items"] == await operator.list_items("/sites")


async def test_first_report_brings_site_online(connect_user, operator, station):
    reader = await connect_user(operator)

    await station.send_levels(3)

    [activity] = await reader.wait_for_items("siteActivities")
    assert (activity["id"], activity["status"]) == (station.id, "online")


async def test_watched_site_carries_readings_and_device_states(connect_user, operator, station):
    reader = await connect_user(operator, watchedSiteIds=[station.id])

    await station.send_reports({"readings": {"level": 3}, "deviceStates": {"pump1": "running"}})

    event = await reader.wait_for_event("siteDetails", lambda event: event["items"][0]["lastReportAt"])
    [site] = event["items"]
    assert (site["points"][0]["lastValue"], site["devices"][0]["state"]) == (3, "running")


async def test_newly_watched_site_is_sent_at_once(connect_user, operator, station):
    reader = await connect_user(operator)

    await reader.send_frame(watchedSiteIds=[station.id])

    assert [site["id"] for site in await reader.wait_for_items("siteDetails")] == [station.id]


async def test_deleted_site_is_removed(connect_user, admin, operator, station):
    reader = await connect_user(operator)

    await admin.fetch_json("DELETE", f"/sites/{station.id}")

    assert await reader.wait_for_items("siteRemovals") == [{"id": station.id}]


async def test_message_is_rendered_in_subscription_language(connect_user, admin, station):
    reader = await connect_user(admin, language="zh")

    await station.send_levels(6)

    assert [message["title"] for message in await reader.wait_for_items("messages")] == ["警告：Level过高"]


async def test_message_is_sent_once(connect_user, admin, station):
    reader = await connect_user(admin)
    await station.send_levels(6)
    await reader.wait_for_items("messages")

    await publish_marker(admin, reader)

    assert [message["title"] for message in reader.events[-1]["items"]] == ["Marker"]


async def test_unassigned_user_receives_nothing_about_site(connect_user, factory, admin, station):
    reader = await connect_user(await factory.create_user(), watchedSiteIds=[station.id])
    admin_reader = await connect_user(admin, watchedSiteIds=[station.id])

    await station.send_levels(6)
    await admin_reader.wait_for_event("siteActivities")
    await publish_marker(admin, reader)

    assert [event["type"] for event in reader.events] == ["resync", "messages"]


async def test_events_stop_with_assignment(connect_user, admin, operator, station):
    reader = await connect_user(operator, watchedSiteIds=[station.id])
    await admin.fetch_json("PUT", f"/sites/{station.id}/operators", {"operatorIds": []})
    await reader.wait_for_event("resync")
    reader.events.clear()

    await station.send_levels(6)
    await publish_marker(admin, reader)

    assert station.id not in json.dumps(reader.events)


async def test_events_start_with_promotion(connect_user, factory, admin, station):
    user = await factory.create_user()
    reader = await connect_user(user)

    await admin.fetch_json("PATCH", f"/users/{user.id}", {"role": "admin"})
    await station.send_levels(6)

    assert [alarm["siteId"] for alarm in await reader.wait_for_items("alarms")] == [station.id]


async def test_oversized_flush_becomes_resync(connect_user, monkeypatch, operator, station):
    reader = await connect_user(operator)
    monkeypatch.setattr(hub_module, "MAX_RECORDS_PER_FLUSH", 0)

    await station.send_levels(6)

    await reader.wait_for_event("resync")
    assert "alarms" not in [event["type"] for event in reader.events]


async def test_events_match_documented_schema(connect_user, admin, station):
    reader = await connect_user(admin, watchedSiteIds=[station.id])
    await station.send_levels(6)
    await reader.wait_for_event("siteActivities")
    await admin.fetch_json("DELETE", f"/sites/{station.id}")
    await reader.wait_for_event("siteRemovals")

    adapter = TypeAdapter(RealtimeProtocol.model_fields["server_event"].annotation)
    event_types = {adapter.validate_python(event).type for event in reader.events}

    assert event_types >= {"alarms", "sites", "siteActivities", "siteRemovals"}
