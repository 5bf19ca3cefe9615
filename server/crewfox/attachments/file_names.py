"""The rules that depend on a file's name: its display form, its type and whether it is blocked."""

import mimetypes
import re
from pathlib import PurePosixPath

from werkzeug.utils import secure_filename

from crewfox.errors import ValidationFailedError

MAX_FILE_NAME_LENGTH = 255
MAX_SUFFIX_LENGTH = 16
BLOCKED_SUFFIXES = (".exe", ".apk", ".ipa")
DEFAULT_MIME_TYPE = "application/octet-stream"

# Control characters, and the bidirectional overrides that can disguise an extension.
CONTROL_CHARACTERS = re.compile("[\x00-\x1f\x7f-\x9f\u2028-\u202e\u2066-\u2069]")
PATH_SEPARATOR = re.compile(r"[/\\]")
MIME_TYPE = re.compile(r"[a-z]{1,20}/[a-z0-9.+_-]{1,100}")


def parse_display_name(raw_name: str) -> str:
    """Return `raw_name` without directories and control characters, if its type is allowed."""
    name = PATH_SEPARATOR.split(CONTROL_CHARACTERS.sub("", raw_name))[-1].strip()
    # Windows ignores trailing dots and spaces, so it would run "setup.exe.".
    effective_name = name.rstrip(". ").lower()
    if not effective_name or len(name) > MAX_FILE_NAME_LENGTH:
        raise ValidationFailedError(
            f"name must have 1 to {MAX_FILE_NAME_LENGTH} characters.", code="file_name_invalid"
        )
    if effective_name.endswith(BLOCKED_SUFFIXES):
        raise ValidationFailedError(
            f"name must not end with {', '.join(BLOCKED_SUFFIXES)}.", code="file_type_blocked"
        )
    return name


def get_safe_suffix(name: str) -> str:
    """Return the extension of `name` in a form that is safe in a path on disk."""
    # secure_filename drops non-ASCII characters and leading dots, hence the constant stem.
    safe_name = secure_filename(f"file{PurePosixPath(name).suffix}")
    return PurePosixPath(safe_name).suffix.lower()[:MAX_SUFFIX_LENGTH]


def guess_mime_type(name: str, declared_type: str) -> str:
    """Return the type of the extension of `name`, or else the client's `declared_type`."""
    guessed_type, _encoding = mimetypes.guess_type(f"file{get_safe_suffix(name)}", strict=False)
    if guessed_type:
        return guessed_type
    return declared_type if MIME_TYPE.fullmatch(declared_type) else DEFAULT_MIME_TYPE
