"""Access to the bundled data files, whose formats are described in data/README.md."""

import csv
from pathlib import Path

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_csv_rows(path: Path) -> list[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def split_list_field(value: str) -> list[str]:
    return value.split(";") if value else []
