"""Loads the feature packages."""

from importlib import import_module
from pkgutil import walk_packages

from flask import Blueprint

# From the lowest layer to the highest.
FEATURE_PACKAGES = (
    "realtime",
    "mail",
    "auth",
    "workspaces",
    "projects",
    "attachments",
    "conversations",
    "fields",
    "activity",
    "tasks",
    "messages",
    "docs",
    "members",
    "invites",
    "profile",
    "notifications",
    "automations",
    "search",
)


def load_features() -> list[Blueprint]:
    """Import every module of `FEATURE_PACKAGES`, and return the modules' `blueprint` variables.

    The import registers a module's models, signal receivers, socket events and jobs.
    """
    blueprints: list[Blueprint] = []
    for package_name in FEATURE_PACKAGES:
        package = import_module(f"crewfox.{package_name}")
        for module_info in walk_packages(package.__path__, f"{package.__name__}."):
            blueprint = getattr(import_module(module_info.name), "blueprint", None)
            if blueprint and blueprint not in blueprints:
                blueprints.append(blueprint)
    return blueprints
