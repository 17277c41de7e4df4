"""The standard's codes for the quantities that a wastewater station measures."""

from dataclasses import dataclass

from weirline.localization import LocalizedText


@dataclass(frozen=True)
class StandardCode:
    code: str
    # The code of the same quantity in the 2005 edition.
    legacy_code: str | None
    name: LocalizedText
    unit: str


STANDARD_CODES = [
    StandardCode("w00000", "B01", LocalizedText(en="Flow", zh="流量"), "L/s"),
    StandardCode("w01001", "001", LocalizedText(en="pH", zh="pH"), ""),
    StandardCode("w01018", "011", LocalizedText(en="COD", zh="化学需氧量"), "mg/L"),
    StandardCode("w21003", "060", LocalizedText(en="Ammonia nitrogen", zh="氨氮"), "mg/L"),
    StandardCode("w21011", "101", LocalizedText(en="Total phosphorus", zh="总磷"), "mg/L"),
    StandardCode("w21001", "065", LocalizedText(en="Total nitrogen", zh="总氮"), "mg/L"),
    StandardCode("w01012", "003", LocalizedText(en="Suspended solids", zh="悬浮物"), "mg/L"),
    StandardCode("w01009", None, LocalizedText(en="Dissolved oxygen", zh="溶解氧"), "mg/L"),
]
