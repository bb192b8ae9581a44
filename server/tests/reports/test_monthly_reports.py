from datetime import UTC, datetime, timedelta
from io import BytesIO

import pytest
from django.core.files.base import ContentFile
from django.test import TestCase
from PIL import Image
from pypdf import PdfReader

from tests.factories import BrandFactory, ChannelFactory, MembershipFactory
from tests.stats.support import connect_channel, create_stat
from weekvoice.notifications.models import Notification
from weekvoice.reports.pdf.charts import compute_ticks
from weekvoice.reports.pdf.overview import is_light_logo
from weekvoice.reports.tasks import build_due_reports

BUILD_TIME = datetime(2027, 2, 2, 7, tzinfo=UTC)


def run_monthly_task():
    with TestCase.captureOnCommitCallbacks(execute=True):
        build_due_reports()


def list_reports(client):
    return client.get("/api/v1/reports/2027-01").json()["results"]


def build_reports(client):
    with TestCase.captureOnCommitCallbacks(execute=True):
        client.post("/api/v1/reports/2027-01")
    return list_reports(client)


def build_brand_pdf(client, brand):
    report = next(item for item in build_reports(client) if item["brandId"] == str(brand.id))
    response = client.get(report["pdfUrl"], HTTP_ACCEPT="application/pdf")
    return PdfReader(BytesIO(response.content))


def build_brand_text(client, brand):
    return "\n".join(page.extract_text() for page in build_brand_pdf(client, brand).pages)


@pytest.mark.parametrize(("minute_offset", "expected"), [(-1, []), (0, ["ready", "ready"])])
def test_reports_are_built_on_the_second(client, brand, clock, minute_offset, expected):
    clock.move_to(BUILD_TIME + timedelta(minutes=minute_offset))

    run_monthly_task()

    assert [report["status"] for report in list_reports(client)] == expected


def test_reports_are_announced_once_to_everyone_but_editors(workspace, brand, clock):
    approver = MembershipFactory(workspace=workspace, role="approver").user
    MembershipFactory(workspace=workspace, role="editor")
    clock.move_to(BUILD_TIME)

    run_monthly_task()
    run_monthly_task()

    user_ids = Notification.objects.filter(kind="report_ready").values_list("user", flat=True)
    assert sorted(user_ids) == sorted([workspace.owner_id, approver.id])


def test_monthly_run_replaces_an_interim_report(client, brand, clock):
    build_reports(client)
    clock.move_to(BUILD_TIME)

    run_monthly_task()

    assert {report["builtAt"][:10] for report in list_reports(client)} == {"2027-02-02"}


def test_report_of_a_killed_worker_fails_visibly(client, brand, clock):
    client.post("/api/v1/reports/2027-01")
    clock.shift(timedelta(minutes=11))

    run_monthly_task()

    assert {(item["status"], item["pdfUrl"]) for item in list_reports(client)} == {("failed", None)}


def test_rendering_error_fails_visibly(client, workspace):
    workspace.white_label_logo.save("logo.png", ContentFile(b"not an image"))

    assert [report["status"] for report in build_reports(client)] == ["failed"]


@pytest.mark.parametrize("month", ["2027-13", "2027-1", "2027-02", "latest"])
def test_invalid_or_future_month_is_refused(client, month):
    assert client.post(f"/api/v1/reports/{month}").status_code == 400


def test_report_compares_with_the_previous_month(client, brand, channel, clock):
    create_stat(channel, age_days=20, reach=1000)
    create_stat(channel, reach=1240)
    clock.move_to(BUILD_TIME)

    assert "Reach\n1,240\n+24% · before: 1,000" in build_brand_text(client, brand)


def test_interim_report_compares_as_many_days(client, brand, channel):
    for age_days, reach in ((1, 150), (35, 100), (20, 9000)):
        create_stat(channel, age_days=age_days, reach=reach)

    assert "+50% · before: 100" in build_brand_text(client, brand)


def test_brand_report_names_neither_another_brand_nor_weekvoice(client, workspace, brand, channel):
    other_channel = ChannelFactory(brand__workspace=workspace, brand__name="Rival")
    create_stat(other_channel, text="Rival launch")
    create_stat(channel, text="Own launch")

    text = build_brand_text(client, brand)

    assert "Own launch" in text
    assert "Rival" not in text
    assert "Weekvoice" not in text


def test_hungarian_report_keeps_its_letters(client, workspace):
    brand = BrandFactory(workspace=workspace, language="hu")
    create_stat(ChannelFactory(brand=brand), text="Őszi műhely 🚀 {nb}")

    text = build_brand_text(client, brand)

    assert "Őszi műhely {nb}" in text
    assert "Követők" in text


def test_empty_month_says_so(client, brand):
    assert "No posts this month" in build_brand_text(client, brand)


def test_unavailable_figure_is_explained(client, brand):
    create_stat(connect_channel(brand, "tiktok"), reach=None)

    assert "TikTok (Reach): not provided by the network." in build_brand_text(client, brand)


def test_report_shows_the_agency_logo(client, workspace, brand):
    logo = BytesIO()
    Image.new("RGBA", (512, 128), "navy").save(logo, "PNG")
    workspace.white_label_logo.save("logo.png", ContentFile(logo.getvalue()))

    images = build_brand_pdf(client, brand).pages[0].images

    assert [image.image.size for image in images] == [(512, 128)]


@pytest.mark.parametrize(
    ("minimum", "maximum", "expected"),
    [(0, 930, [0, 500, 1000]), (3122, 3208, [3100, 3150, 3200, 3250]), (7, 7, [7, 8])],
)
def test_ticks_enclose_the_values(minimum, maximum, expected):
    assert list(compute_ticks(minimum, maximum)) == expected


@pytest.mark.parametrize(
    ("mark_color", "background_color", "expected"),
    [("white", "#00000000", True), ("navy", "#FFFFFF00", False), ("navy", "white", False)],
)
def test_only_a_light_transparent_logo_needs_the_color(mark_color, background_color, expected):
    logo = Image.new("RGBA", (10, 10), background_color)
    logo.paste(mark_color, (3, 3, 6, 6))

    assert is_light_logo(logo) == expected


def test_title_shows_a_long_brand_name_in_full(client, workspace):
    brand = BrandFactory(workspace=workspace, name="Dunakanyar Fogászati és Implantológiai Központ")

    assert brand.name in build_brand_text(client, brand).splitlines()
