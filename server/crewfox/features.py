"""The modules that make up the application.

Importing a module registers its signal receivers, socket events and jobs, so each such module that
no route imports is listed here. A test fails when one is missing.
"""

import crewfox.activity.routes
import crewfox.attachments.cleanup
import crewfox.attachments.routes
import crewfox.attachments.upload_routes
import crewfox.auth.routes
import crewfox.automations.jobs
import crewfox.automations.references
import crewfox.automations.routes
import crewfox.automations.runner
import crewfox.conversations.receivers
import crewfox.conversations.routes
import crewfox.docs.routes
import crewfox.fields.routes
import crewfox.health
import crewfox.invites.routes
import crewfox.mail.delivery
import crewfox.members.routes
import crewfox.messages.events
import crewfox.messages.routes
import crewfox.notifications.jobs
import crewfox.notifications.receivers
import crewfox.notifications.routes
import crewfox.profile.routes
import crewfox.projects.routes
import crewfox.projects.status_routes
import crewfox.realtime.routes
import crewfox.search.routes
import crewfox.tasks.cascades
import crewfox.tasks.jobs
import crewfox.tasks.routes
import crewfox.tasks.user_references
import crewfox.workspaces.routes

BLUEPRINTS = (
    crewfox.activity.routes.blueprint,
    crewfox.attachments.routes.blueprint,
    crewfox.attachments.upload_routes.blueprint,
    crewfox.auth.routes.blueprint,
    crewfox.automations.routes.blueprint,
    crewfox.conversations.routes.blueprint,
    crewfox.docs.routes.blueprint,
    crewfox.fields.routes.blueprint,
    crewfox.health.blueprint,
    crewfox.invites.routes.blueprint,
    crewfox.members.routes.blueprint,
    crewfox.messages.routes.blueprint,
    crewfox.notifications.routes.blueprint,
    crewfox.profile.routes.blueprint,
    crewfox.projects.routes.blueprint,
    crewfox.projects.status_routes.blueprint,
    crewfox.realtime.routes.blueprint,
    crewfox.search.routes.blueprint,
    crewfox.tasks.routes.blueprint,
    crewfox.workspaces.routes.blueprint,
)
