"""Reads the posts of LinkedIn's data export: the ZIP archive, or its `Shares.csv` alone."""

import csv
import io
import re
import zipfile
import zlib
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from itertools import islice

from weekvoice.voice.errors import (
    ExportArchiveError,
    ExportColumnMissingError,
    ExportEncodingError,
    ExportFileMissingError,
    ExportRowError,
    ExportTooLargeError,
)
from weekvoice.voice.past_posts import PastPost, normalize_line_breaks

BYTES_PER_MEGABYTE = 1024 * 1024
MAX_EXPORT_BYTE_COUNT = 50 * BYTES_PER_MEGABYTE
MAX_CSV_BYTE_COUNT = 20 * BYTES_PER_MEGABYTE
MAX_ROW_COUNT = 50_000
MAX_HEADER_LINE_NUMBER = 50
MAX_HEADER_LENGTH = 2000

ZIP_SIGNATURES = (b"PK\x03\x04", b"PK\x05\x06")
# Only these methods decompress incrementally, which the size limit relies on.
COMPRESSION_METHODS = (zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED)
SHARES_PATH_PATTERN = re.compile(r"(?:^|/)shares(?:_\w+)?\.csv$", re.IGNORECASE)
DELIMITERS = ",;\t|"
TEXT_COLUMN = "sharecommentary"
DATE_COLUMN = "date"
DATE_PATTERN = re.compile(r"\d{1,4}[-./ ] ?(?:\d\d?|[A-Za-z]{3})[-./ ] ?\d{1,4}")
# A date cell without a date format holds the number of days since the spreadsheet's epoch.
SERIAL_DATE_PATTERN = re.compile(r" *(\d{5})(?:[.,]\d+)? *")
SERIAL_DATE_EPOCH = date(1899, 12, 30)
DATE_FORMATS = (
    *("%Y-%m-%d", "%Y.%m.%d", "%Y/%m/%d", "%d.%m.%Y", "%d.%m.%y"),
    *("%d/%m/%Y", "%m/%d/%Y", "%d/%m/%y", "%m/%d/%y", "%d-%b-%Y", "%d-%b-%y", "%d%b%Y"),
)


@dataclass(frozen=True)
class Header:
    line_number: int
    delimiter: str
    column_names: list[str]


def validate_byte_count(byte_count: int, max_byte_count: int) -> None:
    if byte_count > max_byte_count:
        raise ExportTooLargeError(f"size exceeds max_byte_count={max_byte_count}")


def extract_shares_file(content: bytes) -> bytes:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            path = next(filter(SHARES_PATH_PATTERN.search, archive.namelist()), None)
            if path is None:
                raise ExportFileMissingError("the archive has no entry named Shares.csv")
            if (method := archive.getinfo(path).compress_type) not in COMPRESSION_METHODS:
                raise ExportArchiveError(f"compress_type={method} is not supported")
            with archive.open(path) as file:
                return file.read(MAX_CSV_BYTE_COUNT + 1)
    # zipfile raises RuntimeError for an encrypted entry and ValueError for a wrong offset.
    except (zipfile.BadZipFile, zlib.error, EOFError, RuntimeError, ValueError) as error:
        raise ExportArchiveError(f"the archive is unreadable: {type(error).__name__}") from error


def decode_content(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise ExportEncodingError(
            f"the byte at offset={error.start} is not UTF-8; save the file as CSV UTF-8"
        ) from error


def read_header(lines: Iterator[str]) -> Header:
    """Consumes `lines` up to the header, skipping the title rows that a spreadsheet may add."""
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE_NUMBER), 1):
        for delimiter in DELIMITERS:
            cells = line[:MAX_HEADER_LENGTH].lower().split(delimiter)
            column_names = [re.sub("[^a-z]", "", cell) for cell in cells]
            if TEXT_COLUMN in column_names:
                return Header(line_number, delimiter, column_names)
    raise ExportColumnMissingError(
        f"no column named ShareCommentary in the first {MAX_HEADER_LINE_NUMBER} lines"
    )


def read_rows(text: str) -> Iterator[dict[str, str]]:
    lines = io.StringIO(normalize_line_breaks(text))
    header = read_header(lines)
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    try:
        for row_count, cells in enumerate(reader, 1):
            if row_count > MAX_ROW_COUNT:
                raise ExportTooLargeError(f"row count exceeds max_row_count={MAX_ROW_COUNT}")
            if any(cells[len(header.column_names) :]):
                raise csv.Error(f"{len(cells)} cells for {len(header.column_names)} columns")
            yield dict(zip(header.column_names, cells, strict=False))
    except csv.Error as error:
        line_number = header.line_number + reader.line_num
        raise ExportRowError(
            f"line_number={line_number} is not valid CSV: {error}", line_number=line_number
        ) from error


def unquote_commentary(commentary: str) -> str:
    """LinkedIn quotes each line of a post a second time, inside the CSV field."""
    return commentary.replace('"\n"', "\n").replace('""', '"').strip()


def parse_date(value: str, date_format: str) -> date | None:
    if serial_match := SERIAL_DATE_PATTERN.fullmatch(value):
        return SERIAL_DATE_EPOCH + timedelta(days=int(serial_match[1]))
    match = DATE_PATTERN.search(value)
    if match is None:
        return None
    return datetime.strptime(match[0].replace(" ", ""), date_format).date()  # noqa: DTZ007


def parse_dates(values: list[str]) -> tuple[date | None, ...]:
    """Dates only order the samples, so an ambiguous column (01/02/2026) yields no dates."""
    interpretations = set()
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            interpretations.add(tuple(parse_date(value, date_format) for value in values))
    return interpretations.pop() if len(interpretations) == 1 else (None,) * len(values)


def read_linkedin_export(content: bytes) -> list[PastPost]:
    """Returns the posts that have text, in file order."""
    validate_byte_count(len(content), MAX_EXPORT_BYTE_COUNT)
    if content.startswith(ZIP_SIGNATURES):
        content = extract_shares_file(content)
    validate_byte_count(len(content), MAX_CSV_BYTE_COUNT)
    texts = []
    date_values = []
    for row in read_rows(decode_content(content)):
        text = unquote_commentary(row.get(TEXT_COLUMN, ""))
        is_repeated_header = text.lower() == TEXT_COLUMN
        if text and not is_repeated_header:
            texts.append(text)
            date_values.append(row.get(DATE_COLUMN, ""))
    return list(map(PastPost, texts, parse_dates(date_values)))
