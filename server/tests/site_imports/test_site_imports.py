import asyncio
from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook, load_workbook

from tests.support.assertions import assert_error

ENGLISH_HEADER = (
    "Site name,Site type,Latitude,Longitude,Device code,Device name,Device kind,"
    "Point code,Point name,Unit,Low,High"
)
CHINESE_HEADER = "站点名称,站点类型,纬度,经度,设备编码,设备名称,设备类型,测点编码,测点名称,单位,下限,上限"
ROWS = "东河泵房,pump_room,30.6,119.7,p1,提升泵,pump,001,电流,A,0.5,12\n,,,,,,,002,液位,m,,5\n"
CSV = f"{ENGLISH_HEADER}\n{ROWS}"
EXPECTED_POINTS = [("001", "电流", 0.5, 12, True), ("002", "液位", None, 5, False)]


async def post_file(client, content, dry_run=False):
    content = content.encode() if isinstance(content, str) else content
    return await client.post("/site-imports", params={"dryRun": dry_run}, files={"file": ("sites", content)})


async def import_file(client, content, dry_run=False):
    response = await post_file(client, content, dry_run)
    assert response.status_code == 200, response.text
    return response.json()


async def list_points(admin):
    [site] = await admin.list_items("/sites")
    points = (await admin.get_json(f"/sites/{site['id']}"))["points"]
    return [
        (point["code"], point["name"], point["low"], point["high"], bool(point["deviceId"]))
        for point in points
    ]


def create_workbook():
    workbook = Workbook()
    for line in CSV.splitlines():
        workbook.active.append([cell or None for cell in line.split(",")])
    return workbook


def save_workbook(workbook):
    content = BytesIO()
    workbook.save(content)
    return content.getvalue()


@pytest.mark.parametrize(
    "content",
    [
        CSV.encode(),
        CSV.encode("utf-8-sig"),
        f"{CHINESE_HEADER}\n{ROWS}".replace("pump_room", "污水泵房").encode("gb18030"),
        CSV.replace(",", "\t").encode("utf-16"),
        CSV.replace(",", ";").replace(".", ",").encode(),
        ("站点清单,,\r\n\r\n" + CSV.replace("\n", "\r\n,,,\r\n")).encode(),
        CSV.replace(",12", ", １２ ").replace(",,5", ",—,5").encode(),
        save_workbook(create_workbook()),
    ],
    ids=["clean", "bom", "gb18030", "utf-16-tabs", "semicolons", "title-and-empty-rows", "typed", "xlsx"],
)
async def test_files_as_spreadsheets_save_them_give_the_same_points(admin, content):
    await import_file(admin, content)

    assert await list_points(admin) == EXPECTED_POINTS


async def test_a_number_formatted_as_000_keeps_its_zeros(admin):
    workbook = create_workbook()
    workbook.active["H2"] = 1
    workbook.active["H2"].number_format = "000"

    await import_file(admin, save_workbook(workbook))

    assert await list_points(admin) == EXPECTED_POINTS


async def test_a_merged_device_cell_applies_to_each_of_its_rows(admin):
    workbook = create_workbook()
    workbook.active.merge_cells("E2:E3")

    await import_file(admin, save_workbook(workbook))

    assert [has_device for *_, has_device in await list_points(admin)] == [True, True]


async def test_a_code_that_became_a_date_is_an_error(admin):
    workbook = create_workbook()
    workbook.active["H2"] = date(2027, 1, 1)

    [error] = (await import_file(admin, save_workbook(workbook), dry_run=True))["errors"]

    assert "date" in error["message"]


async def test_a_formula_without_a_result_is_not_read_as_blank(admin):
    workbook = create_workbook()
    workbook.active["L2"] = "=6*2"

    assert_error(await post_file(admin, save_workbook(workbook)), 422, "uncalculated_formula")


@pytest.mark.parametrize("language", ["en", "zh"])
async def test_the_template_imports_when_filled_with_its_example(admin, language):
    response = await admin.get("/site-imports/template", headers={"Accept-Language": language})
    workbook = load_workbook(BytesIO(response.content))
    sites, instructions = workbook.worksheets
    sites.append([cell.value for cell in instructions["B"] if cell.value is not None])

    summary = await import_file(admin, save_workbook(workbook))

    assert (summary["pointCounts"]["created"], summary["ignoredColumns"]) == (1, [])


async def test_a_dry_run_counts_without_writing(admin):
    summary = await import_file(admin, CSV, dry_run=True)

    assert summary["pointCounts"] == {"created": 2, "updated": 0, "unchanged": 0}
    assert await admin.list_items("/sites") == []


@pytest.mark.parametrize(
    ("row", "column"),
    [
        (",,,,,,,003,流量,,5,abc", "High"),
        (",,,,,,,003,流量,,5,5", "High"),
        (',,,,,,,003,流量,,,"1,500"', "High"),
        (",,,,,,,,流量,,,", "Point code"),
        (",,,,,,,002,流量,,,", "Point name"),
        (",,,,p2,风机,fan,,,,,", "Device kind"),
        ("西河泵房,pump_room,119.7,30.6", "Latitude"),
        ("西河泵房,,30.6,119.7", "Site type"),
        (",,,,,,,003,流量,,1,2,3", "M"),
    ],
)
async def test_an_error_names_its_row_and_column(admin, row, column):
    summary = await import_file(admin, CSV + row, dry_run=True)

    assert [(error["row"], error["column"]) for error in summary["errors"]] == [(4, column)]


async def test_one_bad_row_prevents_every_write(admin):
    assert_error(await post_file(admin, CSV + ",,,,,,,003,流量,,5,1"), 422, "invalid_rows")
    assert await admin.list_items("/sites") == []


async def test_an_unknown_column_is_reported(admin):
    summary = await import_file(admin, CSV.replace("High", "Hihg"), dry_run=True)

    assert summary["ignoredColumns"] == ["Hihg"]


async def test_concurrent_imports_of_one_file_create_it_once(admin):
    summaries = await asyncio.gather(*(import_file(admin, CSV) for _ in range(3)))

    assert sorted(summary["pointCounts"]["unchanged"] for summary in summaries) == [0, 2, 2]
    assert await list_points(admin) == EXPECTED_POINTS


async def test_a_changed_cell_updates_the_stored_point(admin):
    await import_file(admin, CSV)

    summary = await import_file(admin, "Site name,Point code,High\n东河泵房,001,15")

    assert [(change["oldValue"], change["newValue"]) for change in summary["changes"]] == [("12", "15")]
    assert (await list_points(admin))[0] == ("001", "电流", 0.5, 15, True)


async def test_the_unit_of_a_point_with_readings_cannot_change(admin, station):
    await station.send_levels(2)

    assert_error(await post_file(admin, "Site name,Point code,Unit\nRiverside,level,cm"), 422, "invalid_rows")


async def test_a_name_that_two_sites_share_is_an_error(factory, admin, station):
    await factory.create_station(admin, "Riverside")

    assert_error(await post_file(admin, "Site name,Point code,High\nRiverside,level,6"), 422, "invalid_rows")


@pytest.mark.parametrize(
    ("content", "status_code", "code"),
    [
        (b"", 422, "header_not_found"),
        (b"PK\x03\x04 truncated", 422, "unreadable_file"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(500), 422, "unreadable_file"),
        ("Site name,Point code\nMühle,a".encode("cp1252"), 422, "unsupported_encoding"),
        (ENGLISH_HEADER, 422, "no_rows"),
        (CSV.replace("Low", "上限"), 422, "duplicate_column"),
        (CSV.replace("电流", '"电流'), 422, "malformed_csv"),
        ("Site name,Point code\n" + "a,b\n" * 20_001, 413, "too_many_rows"),
    ],
    ids=[
        "empty",
        "truncated",
        "xls",
        "windows-1252",
        "header-only",
        "duplicate-column",
        "open-quote",
        "20001-rows",
    ],
)
async def test_an_unusable_file_is_refused_with_its_cause(admin, content, status_code, code):
    assert_error(await post_file(admin, content), status_code, code)


@pytest.mark.parametrize(("text", "count"), [(b" ", 60_000_000), (b"<c/>", 4_000_000), (b"<row/>", 200_000)])
async def test_a_workbook_that_expands_too_far_is_refused(admin, text, count):
    content = BytesIO(save_workbook(create_workbook()))
    with ZipFile(content, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet2.xml", text * count)

    assert_error(await post_file(admin, content.getvalue()), 413, "workbook_too_large")


@pytest.mark.parametrize("encoding", ["utf-8", "gb18030"])
@pytest.mark.parametrize("name", ["朵谷奋蹈", "鄣吴", "杭垓"])
async def test_one_chinese_name_in_an_english_file_is_decoded(admin, name, encoding):
    content = f"Site name,Site type,Latitude,Longitude\n{name},Pump room,30.6,119.7".encode(encoding)

    [site] = (await import_file(admin, content, dry_run=True))["sites"]

    assert site["name"] == name


async def list_audit_entries(admin):
    return [
        (entry["action"], entry["subjectType"], entry["subjectName"], entry["actorName"])
        for entry in await admin.list_items("/audit-entries")
    ]


async def test_imported_records_are_audited(admin):
    await import_file(admin, CSV)

    assert await list_audit_entries(admin) == [
        ("created", "point", "液位", "Admin"),
        ("created", "point", "电流", "Admin"),
        ("created", "device", "提升泵", "Admin"),
        ("created", "site", None, "Admin"),
    ]


async def test_imported_threshold_change_is_audited_with_both_values(admin, station):
    await import_file(admin, "Site name,Point code,High\nRiverside,level,6")

    [entry] = await admin.list_items("/audit-entries", limit=1)

    assert entry["changes"] == [{"field": "high", "oldValue": 5, "newValue": 6, "isSecret": False}]


async def test_dry_run_is_not_audited(admin):
    await import_file(admin, CSV, dry_run=True)

    assert await list_audit_entries(admin) == []
