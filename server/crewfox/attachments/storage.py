"""Reads and writes the upload directory."""

import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from pathlib import Path
from threading import Semaphore
from typing import IO
from uuid import uuid4

from crewfox.attachments.file_names import get_safe_suffix
from crewfox.attachments.images import create_thumbnail
from crewfox.attachments.models import StoredFile
from crewfox.config import get_settings
from crewfox.thread_pool import run_in_thread_pool

# An image at the pixel limit decodes to 400 MB.
MAX_CONCURRENT_DECODES = 2

_decode_semaphore = Semaphore(MAX_CONCURRENT_DECODES)


def get_file_path(file: StoredFile) -> Path:
    return _get_directory(file) / f"{file.id}{file.suffix}"


def get_thumbnail_path(file: StoredFile) -> Path:
    return _get_directory(file) / f"{file.id}.thumbnail.webp"


@contextmanager
def store_file(content: IO[bytes], name: str, mime_type: str) -> Iterator[StoredFile]:
    """Write `content` and its thumbnail to disk, and delete both if the block raises."""
    file = StoredFile(id=uuid4(), suffix=get_safe_suffix(name), mime_type=mime_type)
    try:
        file.size_bytes = run_in_thread_pool(_write_content, content, get_file_path(file))
        _write_thumbnail(file)
        yield file
    except BaseException:
        delete_content(file)
        raise


def delete_content(file: StoredFile) -> None:
    get_file_path(file).unlink(missing_ok=True)
    get_thumbnail_path(file).unlink(missing_ok=True)


def _get_directory(file: StoredFile) -> Path:
    # Absolute, because Flask's send_file resolves a relative path against the package.
    return get_settings().upload_directory.absolute() / file.id.hex[:2]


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
