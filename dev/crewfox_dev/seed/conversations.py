from crewfox_dev.seed.context import SeedContext


def seed_conversations(context: SeedContext) -> None:
    pass
