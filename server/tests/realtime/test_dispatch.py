from uuid import uuid4

import pytest

from crewfox.realtime.dispatch import dispatch_frame


@pytest.mark.parametrize("frame", ["", "{", "[]", '{"type": 1}', '{"type": "unknown"}', b"\xff"])
def test_malformed_frame_gets_validation_error(owner, frame):
    assert dispatch_frame(owner.id, frame).status == 422


def test_error_carries_client_id_of_invalid_event(connect_socket, owner):
    client_id = str(uuid4())

    reply = connect_socket(owner).send_event({"type": "send", "clientId": client_id})

    assert (reply["type"], reply["clientId"]) == ("error", client_id)
