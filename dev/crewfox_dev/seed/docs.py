from crewfox_dev.seed.context import SeedContext


def seed_docs(context: SeedContext) -> None:
    pass
