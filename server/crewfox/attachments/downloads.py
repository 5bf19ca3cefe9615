from collections.abc import Iterator
from pathlib import Path

import gevent
from flask import Response, send_file

from crewfox.errors import NotFoundError

SECURITY_HEADERS = {
    # An uploaded HTML or SVG file must never run as a document of this origin.
    "X-Content-Type-Options": "nosniff",
    "Content-Security-Policy": "default-src 'none'; sandbox",
    # Each use of a cached response is revalidated, which repeats the access check.
    "Cache-Control": "private, no-cache",
}


def stream_file(path: Path, name: str, mime_type: str) -> Response:
    """Return a download of `path` that supports conditional and range requests."""
    try:
        file_response = send_file(path, mime_type, as_attachment=True, download_name=name)
    except FileNotFoundError as error:
        raise NotFoundError(f"The upload directory has no content for {name!r}.") from error

    def generate_chunks() -> Iterator[bytes]:
        for chunk in file_response.iter_encoded():
            yield chunk
            # A write to a fast client never blocks, so nothing else would yield to the event loop.
            gevent.sleep()

    response = Response(generate_chunks(), file_response.status, file_response.headers)
    response.headers.update(SECURITY_HEADERS)
    response.call_on_close(file_response.close)
    return response
