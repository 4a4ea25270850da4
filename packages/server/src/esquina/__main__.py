"""`python -m esquina`, for subprocesses: Poetry's `esquina` script can have a relative shebang."""

from esquina.cli import cli

if __name__ == "__main__":
    cli(prog_name="esquina")
