from crewfox_dev.seed.context import SeedContext


def seed_projects(context: SeedContext) -> None:
    pass
