import typer

app = typer.Typer(help="The national register of plant protection products.")
