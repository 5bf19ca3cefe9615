from crewfox_dev.seed.context import SeedContext


def seed_tasks(context: SeedContext) -> None:
    pass
