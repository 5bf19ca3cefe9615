from pydantic import MISSING

from crewfox.schemas import Name, Schema


class UserPatch(Schema):
    display_name: Name | MISSING = MISSING
