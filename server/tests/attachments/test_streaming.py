"""Transfers through a real gunicorn worker."""

import subprocess
from concurrent.futures import ThreadPoolExecutor

import pytest

from crewfox.config import MAX_UPLOAD_BYTES, MEBIBYTE
from tests.support.live_server import run_live_server

MAX_MEMORY_GROWTH_BYTES = 20 * MEBIBYTE


@pytest.fixture(scope="module")
def server(app, settings):
    single_connection_settings = settings.model_copy(update={"database_pool_size": 1})
    with run_live_server(single_connection_settings, worker_count=1) as server:
        yield server


def get_worker_memory_bytes(server):
    output = subprocess.check_output(["ps", "-A", "-o", "ppid=", "-o", "rss="], text=True)
    kibibytes_by_parent_id = dict(map(int, line.split()) for line in output.splitlines())
    return kibibytes_by_parent_id[server.process.pid] * 1024


def test_100_mb_file_adds_under_20_mb_to_worker_memory(server, client):
    def transfer_file():
        files = {"file": ("Video.mov", bytes(MAX_UPLOAD_BYTES))}
        upload = server.request("POST", "/uploads", client.token, files=files).json()
        return server.request("GET", upload["url"], client.token)

    samples = [get_worker_memory_bytes(server)]
    with ThreadPoolExecutor() as executor:
        download = executor.submit(transfer_file)
        while not download.done():
            samples.append(get_worker_memory_bytes(server))

    assert len(download.result().content) == MAX_UPLOAD_BYTES
    assert max(samples) - samples[0] < MAX_MEMORY_GROWTH_BYTES


def test_running_upload_holds_no_database_connection(server, client):
    concurrent_responses = []

    def generate_body():
        yield b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
        # This exceeds the socket buffers, so the worker is reading the body when it has been sent.
        yield bytes(20 * MEBIBYTE)
        concurrent_responses.append(server.request("GET", "/me", client.token))
        yield b"\r\n--boundary--\r\n"

    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}
    upload = server.request("POST", "/uploads", client.token, headers, content=generate_body())

    assert (upload.status_code, concurrent_responses[0].status_code) == (201, 200)
