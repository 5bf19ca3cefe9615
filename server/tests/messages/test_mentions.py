from crewfox.extensions import db
from crewfox.notifications.models import Notification
from crewfox.projects.models import ProjectParticipant
from tests.conversations.factories import create_message, get_project_conversation
from tests.projects.factories import create_project
from tests.support.database import count_rows


def test_mention_of_non_reader_is_stored_without_effect(workspace, owner, member):
    project = create_project(workspace, is_private=True)

    message = create_message(get_project_conversation(project), owner, f"Hi <@{member.id}>")

    assert message.text == f"Hi <@{member.id}>"
    assert count_rows(Notification) == 0
    assert not db.session.get(ProjectParticipant, {"project_id": project.id, "user_id": member.id})
