from flask import Blueprint, Response, request
from simple_websocket import Server
from werkzeug.exceptions import BadRequest
from wsproto.frame_protocol import CloseReason
from wsproto.utilities import RemoteProtocolError

from crewfox.api import build_error_response
from crewfox.caller import get_caller
from crewfox.config import MAX_SOCKET_FRAME_BYTES, get_settings
from crewfox.errors import ServiceUnavailableError
from crewfox.extensions import sock
from crewfox.realtime.connections import Connection, connection_registry
from crewfox.realtime.dispatch import dispatch_frame

blueprint = Blueprint("realtime", __name__)


@blueprint.before_request
def prepare_handshake() -> None:
    if not connection_registry.accepting.is_set():
        raise ServiceUnavailableError("This process is not accepting sockets. Reconnect later.")
    # Per-message compression keeps a zlib context for each socket and doubles the delivery time.
    request.environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)


@blueprint.errorhandler(RemoteProtocolError)
def handle_invalid_handshake(error: RemoteProtocolError) -> Response:
    return build_error_response(BadRequest(f"The WebSocket handshake is invalid: {error}."))


def serve_socket(websocket: Server) -> None:
    caller = get_caller()
    connection = Connection(websocket, caller, get_settings().socket_ping_interval_seconds)
    connection_registry.add_connection(connection)
    try:
        while (frame := _receive_frame(websocket)) is not None:
            if reply := dispatch_frame(caller.user_id, frame):
                connection.send_frame(reply.model_dump_json())
    finally:
        connection_registry.remove_connection(connection)
        connection.close()


def _receive_frame(websocket: Server) -> bytes | None:
    """Enforce the size limit in bytes. For a text frame, `max_message_size` counts characters."""
    frame = websocket.receive()
    payload = frame.encode() if isinstance(frame, str) else frame
    if payload and len(payload) > MAX_SOCKET_FRAME_BYTES:
        websocket.close(CloseReason.MESSAGE_TOO_BIG, "Message is too big")
        return None
    return payload


sock.route("/socket", bp=blueprint)(serve_socket)
