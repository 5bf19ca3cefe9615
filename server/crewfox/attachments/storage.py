"""Reads and writes the upload directory."""

import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import datetime
from io import BytesIO
from pathlib import Path
from threading import Semaphore
from typing import IO
from uuid import UUID, uuid4

from crewfox.attachments.file_names import get_safe_suffix
from crewfox.attachments.images import create_thumbnail
from crewfox.attachments.models import StoredFile
from crewfox.config import get_settings
from crewfox.thread_pool import run_in_thread_pool

# An image at the pixel limit decodes to 400 MB.
MAX_CONCURRENT_DECODES = 2
MARKER_SUFFIX = ".pending"

_decode_semaphore = Semaphore(MAX_CONCURRENT_DECODES)


def get_file_path(file: StoredFile) -> Path:
    return _get_directory(file.id) / f"{file.id}{file.suffix}"


def get_thumbnail_path(file: StoredFile) -> Path:
    return _get_directory(file.id) / f"{file.id}.thumbnail.webp"


@contextmanager
def store_file(content: IO[bytes], name: str, mime_type: str) -> Iterator[StoredFile]:
    """Write `content` and its thumbnail to disk, and delete both if the block raises.

    A marker file precedes the content, so that `delete_uncommitted_files` finds the content after
    a crash or a failed commit.
    """
    file = StoredFile(id=uuid4(), suffix=get_safe_suffix(name), mime_type=mime_type)
    try:
        _create_marker(file.id)
        file.size_bytes = run_in_thread_pool(_write_content, content, get_file_path(file))
        _write_thumbnail(file)
        yield file
    except BaseException:
        delete_content(file.id)
        delete_marker(file.id)
        raise


def delete_content(file_id: UUID) -> None:
    """Delete a file and its thumbnail."""
    for path in _get_directory(file_id).glob(f"{file_id}*"):
        path.unlink(missing_ok=True)


def list_marked_file_ids(created_before: datetime) -> list[UUID]:
    paths = get_settings().upload_directory.glob(f"*{MARKER_SUFFIX}")
    file_ids = []
    for path in paths:
        # Another process may have deleted the marker.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < created_before.timestamp():
                file_ids.append(UUID(path.stem))
    return file_ids


def delete_marker(file_id: UUID) -> None:
    _get_marker_path(file_id).unlink(missing_ok=True)


def _create_marker(file_id: UUID) -> None:
    path = _get_marker_path(file_id)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.touch()


def _get_marker_path(file_id: UUID) -> Path:
    return get_settings().upload_directory / f"{file_id}{MARKER_SUFFIX}"


def _get_directory(file_id: UUID) -> Path:
    # Absolute, because Flask's send_file resolves a relative path against the package.
    return get_settings().upload_directory.absolute() / file_id.hex[:2]


def _write_content(content: IO[bytes], path: Path) -> int:
    """Return the number of bytes written."""
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as output:
        shutil.copyfileobj(content, output)
        # The content must be as durable as the row that is committed for it.
        output.flush()
        os.fsync(output)
        return output.tell()


def _write_thumbnail(file: StoredFile) -> None:
    with _decode_semaphore:
        thumbnail = run_in_thread_pool(create_thumbnail, get_file_path(file))
    if thumbnail:
        run_in_thread_pool(_write_content, BytesIO(thumbnail.content), get_thumbnail_path(file))
        file.width, file.height = thumbnail.source_width, thumbnail.source_height
