from crewfox_dev.seed.context import SeedContext


def seed_automations(context: SeedContext) -> None:
    pass
