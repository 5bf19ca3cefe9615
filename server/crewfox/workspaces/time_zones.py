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
def list_selectable_time_zones() -> list[str]:
    """Return UTC and each country's zones, without legacy aliases such as US/Eastern."""
    lines = files("tzdata").joinpath("zoneinfo/zone.tab").read_text().splitlines()
    return ["UTC", *sorted(line.split("\t")[2] for line in lines if not line.startswith("#"))]
