from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, exists
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column, relationship

from crewfox.automations.models import Automation
from crewfox.clock import get_current_time
from crewfox.fields.models import FieldDef
from crewfox.models import Base, Timestamp, UuidPrimaryKey, build_search_column
from crewfox.revisions import Scope


class ProjectView(StrEnum):
    KANBAN = "kanban"
    TABLE = "table"
    LIST = "list"
    PEOPLE = "people"


class StatusColor(StrEnum):
    GRAY = "gray"
    BLUE = "blue"
    YELLOW = "yellow"
    GREEN = "green"
    RED = "red"
    ORANGE = "orange"
    PURPLE = "purple"
    PINK = "pink"


class Status(Base):
    __tablename__ = "statuses"

    id: Mapped[UuidPrimaryKey]
    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    color: Mapped[StatusColor]
    order: Mapped[int]


class Project(Scope):
    """The scope of its tasks, statuses and fields. Its row lock also guards its other rows."""

    __tablename__ = "projects"

    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    is_private: Mapped[bool] = mapped_column(default=False)
    default_view: Mapped[ProjectView] = mapped_column(default=ProjectView.KANBAN)
    archived: Mapped[bool] = mapped_column(default=False)
    # The foreign key is on the conversation, which is deleted with the project.
    conversation_id: Mapped[UUID] = mapped_column(default=uuid4)
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    # A revision increment updates the row, so this is also the time of the latest task change.
    updated_at: Mapped[Timestamp] = mapped_column(onupdate=get_current_time)
    search_text: Mapped[str] = build_search_column("name", "description")

    statuses: Mapped[list[Status]] = relationship(
        order_by=Status.order, cascade="all, delete-orphan", passive_deletes=True
    )
    fields: Mapped[list[FieldDef]] = relationship(
        order_by=FieldDef.order, cascade="all, delete-orphan", passive_deletes=True
    )

    @declared_attr
    @classmethod
    def has_enabled_automations(cls) -> Mapped[bool]:
        """Loaded with the project, which spares most task writes a query under its lock.

        A write that already waits for that lock when an automation is enabled does not trigger it.
        """
        automations = exists().where(Automation.project_id == cls.id, Automation.enabled)
        return column_property(automations.correlate_except(Automation))

    @property
    def completed_status(self) -> Status:
        return self.statuses[-1]

    def find_status(self, status_id: UUID | str) -> Status | None:
        return next((status for status in self.statuses if str(status.id) == str(status_id)), None)

    def find_field(self, field_id: UUID | str) -> FieldDef | None:
        return next((field for field in self.fields if str(field.id) == str(field_id)), None)


class ProjectMember(Base):
    __tablename__ = "project_members"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    added_at: Mapped[Timestamp]


class ProjectParticipant(Base):
    """A user whom the project's tasks or chat refer to, and whom its guests may therefore see."""

    __tablename__ = "project_participants"

    project_id: Mapped[UUID] = mapped_column(
        ForeignKey("projects.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
