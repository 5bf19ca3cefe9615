import errno
import logging
from http import HTTPStatus
from tempfile import SpooledTemporaryFile
from typing import IO, Any

import gevent
from flask import Blueprint, Response, request
from werkzeug.exceptions import UnsupportedMediaType
from werkzeug.formparser import FormDataParser

from crewfox.api import build_error_response, operation
from crewfox.attachments import uploads
from crewfox.attachments.schemas import AttachmentSchema, UploadCreate
from crewfox.caller import get_current_user_id
from crewfox.config import MEBIBYTE, get_settings
from crewfox.errors import ApiError
from crewfox.extensions import db

MAX_FORM_PART_COUNT = 10
MAX_IN_MEMORY_BYTES = MEBIBYTE
# A full file system, an exceeded quota, and the file size limit of the process or file system.
STORAGE_FULL_ERRNOS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG)

logger = logging.getLogger(__name__)
blueprint = Blueprint("uploads", __name__)


class StorageFullError(ApiError):
    status = HTTPStatus.INSUFFICIENT_STORAGE
    code = "storage_full"


class CooperativeTemporaryFile(SpooledTemporaryFile[bytes]):
    def write(self, chunk: Any) -> int:
        # A read from a fast client never blocks, so nothing else would yield to the event loop.
        gevent.sleep()
        return super().write(chunk)


class UploadParser(FormDataParser):
    """Spools a file part to the upload directory, because /tmp may be backed by memory."""

    def __init__(self, **options: Any) -> None:
        options["stream_factory"] = _create_spool_file
        super().__init__(**options)


def _create_spool_file(**_part_details: object) -> IO[bytes]:
    upload_directory = get_settings().upload_directory
    upload_directory.mkdir(parents=True, exist_ok=True)
    return CooperativeTemporaryFile(max_size=MAX_IN_MEMORY_BYTES, dir=str(upload_directory))


@blueprint.before_request
def prepare_upload() -> None:
    # Return the connection that authentication used: the body can take minutes to arrive.
    db.session.commit()
    request.form_data_parser_class = UploadParser
    request.max_form_parts = MAX_FORM_PART_COUNT


@blueprint.errorhandler(OSError)
def handle_os_error(error: OSError) -> Response:
    if error.errno not in STORAGE_FULL_ERRNOS:
        return build_error_response(error)
    logger.error("An upload failed because UPLOAD_DIRECTORY is full")
    return build_error_response(StorageFullError("The upload directory has no free space."))


@blueprint.post("/uploads")
@operation(status=HTTPStatus.CREATED)
def create_upload(form: UploadCreate) -> AttachmentSchema:
    """Store a file. Its handle attaches it to a message, task, page or avatar within 7 days."""
    # spectree validates `form` only for a form content type.
    if request.mimetype != "multipart/form-data":
        raise UnsupportedMediaType("Content-Type must be multipart/form-data.")
    upload = uploads.create_upload(
        form.file.stream,
        form.name or form.file.filename or "",
        user_id=get_current_user_id(),
        workspace_id=form.workspace_id,
        declared_type=form.file.mimetype,
    )
    return AttachmentSchema.from_attachment(upload)
