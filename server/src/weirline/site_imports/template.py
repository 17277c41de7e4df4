"""Builds the XLSX template: an empty sheet to fill in, and a sheet of instructions."""

from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Alignment, Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation
from openpyxl.worksheet.worksheet import Worksheet

from weirline.localization import Language, LocalizedText
from weirline.site_imports.cells import get_choice_label, list_choice_labels
from weirline.site_imports.columns import COLUMNS, Column
from weirline.site_imports.plan import SCHEMAS
from weirline.site_imports.sheets import MAX_ROW_COUNT

HEADER_COLORS = {"site": "DBEAFE", "device": "D1FAE5", "point": "FEF3C7"}
TEXT_FORMAT = "@"

SITES_TITLE = LocalizedText(en="Sites", zh="站点")
INSTRUCTIONS_TITLE = LocalizedText(en="Instructions", zh="填写说明")
INSTRUCTIONS = [
    LocalizedText(
        en="Write one row for each device or point. A point belongs to the device in its row, if any.",
        zh="每台设备或每个测点填一行。同一行填了设备时，测点归属该设备。",
    ),
    LocalizedText(
        en="Fill in the site's columns once. A row without them continues the site above.",
        zh="站点信息只需填一次，站点各列留空的行归属上一行的站点。",
    ),
    LocalizedText(
        en="A new site, device or point needs its columns marked *.",
        zh="新建站点、设备或测点时，带 * 的列必填。",
    ),
    LocalizedText(
        en="Coordinates are WGS-84 decimal degrees, as GPS gives them. Those of Amap and Baidu are offset.",
        zh="经纬度使用 WGS-84（GPS）十进制度数，高德、百度坐标有偏移。",
    ),
    LocalizedText(
        en="A known site name or code updates that record. Blank cells keep its values; nothing is deleted.",
        zh="站点名称或编码已存在时更新原记录，空白单元格保留原值，导入不会删除任何内容。",
    ),
    LocalizedText(en="An example of one row:", zh="一行的填写示例："),
]
EXAMPLE_ROW: list[object] = [
    *(LocalizedText(en="East River Pump Room", zh="东河泵房"), "pump_room", 30.6381, 119.6803),
    *(LocalizedText(en="18 East River Road", zh="东河路 18 号"), 7),
    *("pump1", LocalizedText(en="Lift pump 1", zh="1 号提升泵"), "pump", True, 0, 50, "Hz"),
    *("001", LocalizedText(en="Pump current", zh="水泵电流"), "A", 0.5, 12, 15),
]


def format_header(column: Column, language: Language) -> str:
    is_required = SCHEMAS[column.record_type].model_fields[column.field_name].is_required()
    return column.header.render(language) + (" *" if is_required else "")


def add_header_row(sheet: Worksheet, language: Language) -> None:
    sheet.freeze_panes = "B2"
    for number, column in enumerate(COLUMNS, start=1):
        cell = sheet.cell(1, number, format_header(column, language))
        cell.font = Font(bold=True)
        cell.fill = PatternFill("solid", fgColor=HEADER_COLORS[column.record_type])
        letter = get_column_letter(number)
        sheet.column_dimensions[letter].width = 24
        if column.choices:
            validation = DataValidation(
                type="list", formula1=f'"{",".join(list_choice_labels(column, language))}"'
            )
            validation.add(f"{letter}2:{letter}{MAX_ROW_COUNT + 1}")
            sheet.add_data_validation(validation)
        elif not column.is_number:
            # Keeps the zeros of a code such as 001.
            sheet.column_dimensions[letter].number_format = TEXT_FORMAT


def add_instructions(sheet: Worksheet, language: Language) -> None:
    sheet.column_dimensions["A"].width = sheet.column_dimensions["B"].width = 32
    for instruction in INSTRUCTIONS:
        sheet.append([instruction.render(language)])
    for column, value in zip(COLUMNS, EXAMPLE_ROW, strict=True):
        if column.choices:
            value = get_choice_label(column, value, language)
        sheet.append(
            [
                format_header(column, language),
                value.render(language) if isinstance(value, LocalizedText) else value,
            ]
        )
        sheet.cell(sheet.max_row, 1).fill = PatternFill("solid", fgColor=HEADER_COLORS[column.record_type])
        sheet.cell(sheet.max_row, 2).alignment = Alignment(horizontal="left")


def build_template(language: Language) -> bytes:
    workbook = Workbook()
    workbook.remove(workbook.worksheets[0])
    add_header_row(workbook.create_sheet(SITES_TITLE.render(language)), language)
    add_instructions(workbook.create_sheet(INSTRUCTIONS_TITLE.render(language)), language)
    content = BytesIO()
    workbook.save(content)
    return content.getvalue()
