from functools import cache
from importlib.resources import files
from zoneinfo import available_timezones

TIME_ZONES_BY_LOWERCASE_NAME = {name.lower(): name for name in available_timezones()}


def normalize_time_zone(name: str) -> str:
    time_zone = TIME_ZONES_BY_LOWERCASE_NAME.get(name.lower().replace(" ", "_"))
    if time_zone is None:
        raise ValueError("expected an IANA time zone name such as Europe/Lisbon")
    return time_zone


@cache
def get_country_names_by_time_zone() -> dict[str, str | None]:
    """Return UTC and each country's zones, without legacy aliases such as US/Eastern."""
    country_names = dict(read_tzdata_table("iso3166.tab"))
    zone_rows = read_tzdata_table("zone.tab")
    return {"UTC": None} | {name: country_names[code] for code, _, name, *_ in zone_rows}


def read_tzdata_table(file_name: str) -> list[list[str]]:
    text = files("tzdata").joinpath("zoneinfo", file_name).read_text(encoding="utf-8")
    return [line.split("\t") for line in text.splitlines() if not line.startswith("#")]
