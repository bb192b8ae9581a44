import csv
import io
import zipfile
from contextlib import suppress
from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from weekvoice.core.errors import ApplicationError
from weekvoice.voice import errors, linkedin_export
from weekvoice.voice.linkedin_export import read_linkedin_export
from weekvoice.voice.past_posts import PastPost

HEADER = "Date,ShareLink,ShareCommentary\n"
EXPORT = f'{HEADER}2026-11-23 08:00:00,link,"Grüße, 🚀""\n""""\n""Two"\n'
EXPECTED_POSTS = [PastPost("Grüße, 🚀\n\nTwo", date(2026, 11, 23))]


def build_archive(entries):
    content = io.BytesIO()
    with zipfile.ZipFile(content, "w", zipfile.ZIP_DEFLATED) as archive:
        for path, text in entries.items():
            archive.writestr(path, text)
    return content.getvalue()


def test_removes_quotes_around_each_line():
    assert read_linkedin_export(EXPORT.encode()) == EXPECTED_POSTS


@pytest.mark.parametrize("path", ["Shares.csv", "export/Shares_12345.csv"])
def test_reads_shares_file_from_archive(path):
    archive = build_archive({"__MACOSX/._Shares.csv": "", "Comments.csv": "", path: EXPORT})

    assert read_linkedin_export(archive) == EXPECTED_POSTS


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(f"\ufeff{EXPORT}", id="byte order mark"),
        pytest.param(f"My posts,,\n\n{EXPORT}", id="title row"),
        pytest.param(f"{EXPORT},,\n\n2026-01-01,link,\n", id="empty rows"),
        pytest.param(EXPORT + HEADER, id="repeated header"),
        pytest.param(EXPORT.replace("ShareCommentary", " share commentary "), id="header spelling"),
        pytest.param(EXPORT.replace("2026-11-23", "23.11.2026"), id="German date"),
        pytest.param(EXPORT.replace("2026-11-23", "2026. 11. 23."), id="Hungarian date"),
        pytest.param(EXPORT.replace("2026-11-23", "11/23/26"), id="American date"),
        pytest.param(EXPORT.replace("2026-11-23", "23-Nov-26"), id="month name"),
        pytest.param(EXPORT.replace("2026-11-23 08:00:00", "46349.33"), id="serial date"),
    ],
)
def test_reads_file_saved_by_spreadsheet(text):
    assert read_linkedin_export(text.encode()) == EXPECTED_POSTS


def test_leaves_ambiguous_date_unknown():
    assert read_linkedin_export(f"{HEADER}01/02/2026,,Text".encode()) == [PastPost("Text")]


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b"", errors.ExportColumnMissingError, id="empty"),
        pytest.param(b"Date,Message\n", errors.ExportColumnMissingError, id="other columns"),
        pytest.param(EXPORT.encode("utf-16"), errors.ExportEncodingError, id="UTF-16"),
        pytest.param(f"{HEADER},,One, two".encode(), errors.ExportRowError, id="unquoted comma"),
        pytest.param(
            build_archive({"Profile.csv": ""}), errors.ExportFileMissingError, id="basic archive"
        ),
        pytest.param(
            build_archive({"Shares.csv": EXPORT})[:60],
            errors.ExportArchiveError,
            id="truncated archive",
        ),
    ],
)
def test_names_cause_of_unreadable_file(content, expected_error):
    with pytest.raises(expected_error):
        read_linkedin_export(content)


def test_reports_line_number_of_truncated_field():
    with pytest.raises(errors.ExportRowError) as raised:
        read_linkedin_export(f'{HEADER},,One\n,,"Two'.encode())

    assert raised.value.details == {"line_number": 3}


def test_refuses_archive_that_expands_past_limit(monkeypatch):
    monkeypatch.setattr(linkedin_export, "MAX_CSV_BYTE_COUNT", 1000)

    with pytest.raises(errors.ExportTooLargeError):
        read_linkedin_export(build_archive({"Shares.csv": EXPORT + "\n" * 1000}))


post_lines = st.text(st.sampled_from("ab ő🚀,;\t|\"'\\#"), max_size=12)
post_texts = st.lists(post_lines, min_size=1, max_size=4).map("\n".join).map("x{}x".format)


@given(
    st.lists(post_texts, max_size=5),
    st.sampled_from(",;\t"),
    st.sampled_from(["\n", "\r\n"]),
    st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
)
def test_texts_survive_any_csv_dialect(texts, delimiter, line_terminator, quoting):
    file = io.StringIO()
    writer = csv.writer(file, delimiter=delimiter, lineterminator=line_terminator, quoting=quoting)
    writer.writerow(["Date", "ShareCommentary"])
    writer.writerows(["", text.replace('"', '""').replace("\n", '"\n"')] for text in texts)

    assert [post.text for post in read_linkedin_export(file.getvalue().encode())] == texts


@given(st.data())
def test_corrupted_archive_is_read_correctly_or_refused(data):
    archive = bytearray(build_archive({"Shares.csv": EXPORT}))
    archive[data.draw(st.integers(0, len(archive) - 1))] = data.draw(st.integers(0, 255))

    with suppress(ApplicationError):
        assert read_linkedin_export(bytes(archive)) == EXPECTED_POSTS
