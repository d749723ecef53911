from chamak.cli import cli

cli()
