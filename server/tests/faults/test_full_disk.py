"""The kernel fails the worker's writes midway. Unlike a mount, RLIMIT_FSIZE needs no privilege."""

import resource
import sys
from contextlib import contextmanager

import pytest

from crewfox.attachments.models import Attachment, StoredFile
from crewfox.attachments.upload_routes import MAX_IN_MEMORY_BYTES
from tests.support.database import count_rows

pytestmark = [
    pytest.mark.skipif(sys.platform != "linux", reason="prlimit exists only on Linux"),
    pytest.mark.usefixtures("assert_no_logged_exception"),
]

WRITABLE_BYTES = MAX_IN_MEMORY_BYTES // 2


@contextmanager
def limit_file_size(server):
    (worker_id,) = server.list_worker_ids()
    soft_limit, hard_limit = resource.prlimit(worker_id, resource.RLIMIT_FSIZE)
    resource.prlimit(worker_id, resource.RLIMIT_FSIZE, (WRITABLE_BYTES, hard_limit))
    try:
        yield
    finally:
        resource.prlimit(worker_id, resource.RLIMIT_FSIZE, (soft_limit, hard_limit))


def list_files(directory):
    return {path for path in directory.rglob("*") if path.is_file()}


@pytest.fixture(
    params=[WRITABLE_BYTES + 1, 2 * MAX_IN_MEMORY_BYTES], ids=["stored_file", "spool_file"]
)
def content(request):
    """Content whose size determines which write fails."""
    return b"a" * request.param


@pytest.fixture
def post_upload(http_client, content):
    options = {"files": {"file": ("Plan.pdf", content)}, "headers": {"Idempotency-Key": "key"}}
    return lambda: http_client.post("/uploads", **options)


def test_failed_write_gets_storage_full(server, post_upload):
    with limit_file_size(server):
        response = post_upload()

    assert (response.status_code, response.json()["code"]) == (507, "storage_full")


def test_failed_write_leaves_no_file_or_row(server, settings, post_upload):
    existing_files = list_files(settings.upload_directory)

    with limit_file_size(server):
        post_upload()

    assert list_files(settings.upload_directory) <= existing_files
    assert (count_rows(Attachment), count_rows(StoredFile)) == (0, 0)


def test_retry_succeeds_once_writes_do(server, http_client, post_upload, content):
    with limit_file_size(server):
        post_upload()

    upload = post_upload().json()

    assert http_client.get(upload["url"]).content == content
