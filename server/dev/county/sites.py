"""Fictional sites around Anji, Zhejiang. Coordinates are WGS-84."""

from dev.county.definitions import SiteDefinition
from dev.county.pump_room import PUMP_ROOM
from dev.county.wastewater_station import HJ212_STATION, WASTEWATER_STATION
from dev.county.water_supply import WATER_SUPPLY
from weirline.hj212.schemas import Hj212Credentials

SITES = (
    SiteDefinition(
        "hedong",
        "河东泵房",
        PUMP_ROOM,
        30.6412,
        119.6893,
        "递铺街道河东路 18 号",
        initial_scenario="pump_fault_high_level",
    ),
    SiteDefinition("nanmen", "南门泵房", PUMP_ROOM, 30.5871, 119.5562, "孝丰镇南门路 62 号"),
    SiteDefinition("xigang", "西港泵房", PUMP_ROOM, 30.6689, 119.6247, "孝源街道西港桥北侧"),
    SiteDefinition("tangpu", "塘浦泵房", PUMP_ROOM, 30.6204, 119.6218, "递铺街道塘浦大道 205 号"),
    SiteDefinition(
        "hehua",
        "荷花村污水站",
        WASTEWATER_STATION,
        30.6937,
        119.6781,
        "递铺街道荷花村文化礼堂东侧",
        initial_scenario="low_oxygen",
    ),
    SiteDefinition(
        "zhuling",
        "竹岭污水站",
        WASTEWATER_STATION,
        30.5238,
        119.6094,
        "天荒坪镇竹岭村 3 组",
        initial_scenario="silent",
    ),
    SiteDefinition("shiqiao", "石桥污水站", WASTEWATER_STATION, 30.5562, 119.6531, "灵峰街道石桥村村口"),
    SiteDefinition(
        "chayuan", "茶园村污水站", WASTEWATER_STATION, 30.5419, 119.5473, "上墅乡茶园村溪南 27 号"
    ),
    SiteDefinition(
        "shuangxi",
        "双溪污水处理站",
        HJ212_STATION,
        30.6176,
        119.5689,
        "孝丰镇双溪路 9 号",
        hj212_credentials=Hj212Credentials(mn="330523000000000000000009", password="123456"),
    ),
    SiteDefinition(
        "huayuan", "花园小区供水站", WATER_SUPPLY, 30.6305, 119.6742, "昌硕街道花园小区 6 幢地下室"
    ),
    SiteDefinition("yunxi", "云溪苑供水站", WATER_SUPPLY, 30.5988, 119.6607, "灵峰街道云溪路 120 号"),
    SiteDefinition("qingshan", "青山加压站", WATER_SUPPLY, 30.5714, 119.7036, "昌硕街道青山村水库路 5 号"),
)
