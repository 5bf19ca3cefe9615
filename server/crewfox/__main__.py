from crewfox.cli import cli

cli()
