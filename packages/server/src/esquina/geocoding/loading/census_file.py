"""Reads and validates a zipped Census TIGER/Line EDGES shapefile, one record at a time."""

import struct
import warnings
import zlib
from collections.abc import Callable, Iterator
from pathlib import Path
from typing import Any, NamedTuple
from zipfile import BadZipFile

import shapefile

from esquina.core.geometry import Point

COUNTY_FIPS_CODE = "06037"
REQUIRED_FIELD_NAMES = [
    "STATEFP",
    "COUNTYFP",
    "MTFCC",
    "FULLNAME",
    "LFROMADD",
    "LTOADD",
    "RFROMADD",
    "RTOADD",
    "ZIPL",
    "ZIPR",
    "ROADFLG",
    "TNIDF",
    "TNIDT",
]

_EXPECTED_FILE_NAME = f"tl_<year>_{COUNTY_FIPS_CODE}_edges.zip"
_CORRUPTION_WARNINGS = (
    shapefile.CorruptDbfRecord,
    shapefile.CorruptShpRecord,
    shapefile.PossiblyCorruptFileHeader,
)
_CORRUPTION_ERRORS = (
    BadZipFile,
    EOFError,
    UnicodeDecodeError,
    shapefile.ShapefileException,
    struct.error,
    zlib.error,
    *_CORRUPTION_WARNINGS,
)

ProgressCallback = Callable[[int, int], None]
"""Takes the number of records read, and the file's record count."""


class CensusFileError(Exception):
    """The file cannot be imported. The message names the cause."""


class CensusRecord(NamedTuple):
    fields: dict[str, Any]
    path: list[Point]


def read_census_records(path: Path, report_progress: ProgressCallback) -> Iterator[CensusRecord]:
    if path.suffix.lower() != ".zip":
        raise CensusFileError(f"{path.name} is not a ZIP archive; expected {_EXPECTED_FILE_NAME}")
    try:
        with warnings.catch_warnings():
            # pyshp only warns about a damaged record, and would leave out its streets.
            for category in _CORRUPTION_WARNINGS:
                warnings.simplefilter("error", category)
            with shapefile.Reader(path.absolute()) as reader:
                _validate_layer(path, reader)
                yield from _read_records(path, reader, report_progress)
    except _CORRUPTION_ERRORS as error:
        raise CensusFileError(f"{path.name} is truncated or corrupt ({error})") from error


def _validate_layer(path: Path, reader: shapefile.Reader) -> None:
    field_names = {field.name for field in reader.fields}
    if missing_names := [name for name in REQUIRED_FIELD_NAMES if name not in field_names]:
        raise CensusFileError(
            f"{path.name} is not the EDGES layer (missing fields: {', '.join(missing_names)}); "
            f"expected {_EXPECTED_FILE_NAME}"
        )


def _read_records(
    path: Path, reader: shapefile.Reader, report_progress: ProgressCallback
) -> Iterator[CensusRecord]:
    record_count = len(reader)
    read_count = 0
    for read_count, item in enumerate(reader.iterShapeRecords(REQUIRED_FIELD_NAMES), start=1):
        report_progress(read_count, record_count)
        if item.record is None or item.shape is None:
            continue
        fields = item.record.as_dict()
        fips_code = f"{fields['STATEFP']}{fields['COUNTYFP']}"
        if fips_code != COUNTY_FIPS_CODE:
            raise CensusFileError(
                f"{path.name} is for county {fips_code}; "
                f"expected {COUNTY_FIPS_CODE} (Los Angeles County)"
            )
        points = [Point(round(lat, 5), round(lng, 5)) for lng, lat, *_ in item.shape.points]
        yield CensusRecord(fields, points)
    if read_count != record_count:
        raise EOFError(f"read {read_count} of {record_count} records")
