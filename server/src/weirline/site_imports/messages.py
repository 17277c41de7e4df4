"""The user-facing text of import refusals and row errors."""

from weirline.errors import ErrorType
from weirline.localization import LocalizedText

UNREADABLE_FILE = ErrorType(
    422,
    "unreadable_file",
    "file",
    en="This file cannot be read. Save it as XLSX or “CSV UTF-8”, without a password.",
    zh="无法读取该文件，请另存为不带密码的 XLSX 或 CSV 文件。",
)
MALFORMED_CSV = ErrorType(
    422,
    "malformed_csv",
    "file",
    en="Row {row_number} has an unclosed or misplaced quotation mark.",
    zh="第 {row_number} 行的引号未闭合或位置不对。",
)
WORKBOOK_TOO_LARGE = ErrorType(
    413,
    "workbook_too_large",
    "file",
    en="This workbook holds too much. Copy the rows into the template and import that.",
    zh="该工作簿内容过多，请将数据复制到模板后再导入。",
)
UNCALCULATED_FORMULA = ErrorType(
    422,
    "uncalculated_formula",
    "file",
    en="The formula in cell {cell} has no result. Open the file in Excel or WPS and save it again.",
    zh="单元格 {cell} 的公式没有计算结果，请用 Excel 或 WPS 打开后重新保存。",
)
TOO_MANY_ROWS = ErrorType(
    413,
    "too_many_rows",
    "file",
    en="The file has more than {max_row_count:,} rows. Split it into several files.",
    zh="文件超过 {max_row_count} 行，请拆分后导入。",
)
HEADER_NOT_FOUND = ErrorType(
    422,
    "header_not_found",
    "file",
    en="No header row with a “Site name” column was found. Start from the template.",
    zh="未找到含“站点名称”列的表头，请使用模板填写。",
)
SEVERAL_SHEETS = ErrorType(
    422,
    "several_sheets",
    "file",
    en="More than one sheet lists sites. Put all rows on one sheet.",
    zh="多个工作表都含有站点，请合并到一个工作表。",
)
DUPLICATE_COLUMN = ErrorType(
    422,
    "duplicate_column",
    "file",
    en="The column “{header}” appears twice. Remove one.",
    zh="“{header}”列重复，请删除其中一列。",
)
NO_ROWS = ErrorType(
    422, "no_rows", "file", en="The file has no rows below its header.", zh="表头下方没有数据。"
)
INVALID_ROWS = ErrorType(
    422,
    "invalid_rows",
    "file",
    en="Nothing was imported. Row {row_number}, {column}: {reason}",
    zh="未导入任何内容。第 {row_number} 行“{column}”：{reason}",
)

NOT_A_NUMBER = LocalizedText(
    en="“{text}” is not a number. Enter digits only, without a unit.",
    zh="“{text}”不是数字，请只填数值，不带单位。",
)
AMBIGUOUS_NUMBER = LocalizedText(
    en="“{text}” can be read in two ways. Use a point for decimals and no thousands separator.",
    zh="“{text}”有歧义，请用小数点表示小数，不要使用千位分隔符。",
)
UNKNOWN_CHOICE = LocalizedText(en="“{text}” is not one of: {choices}.", zh="“{text}”无效，可填：{choices}。")
UNUSABLE_CELL = LocalizedText(
    en="This cell holds a date or a formula error. Format it as text and type the value again.",
    zh="该单元格是日期或公式错误，请设为文本格式后重新输入。",
)
CELL_WITHOUT_HEADER = LocalizedText(
    en="This cell has no header. Remove it, or put quotation marks around text that has a comma.",
    zh="该单元格没有对应的表头，请删除，或给含逗号的文字加上引号。",
)
CONFLICTING_VALUE = LocalizedText(
    en="Row {other_row_number} has the same name or code with a different value here.",
    zh="与第 {other_row_number} 行名称或编码相同，但此项的值不同。",
)
AMBIGUOUS_SITE = LocalizedText(
    en="Several existing sites have this name. Rename one of them first.",
    zh="已有多个同名站点，请先修改其中一个的名称。",
)
