from datetime import UTC, date, datetime, timedelta

import pytest

from tests.sources.support import list_titles, run_sync
from weekvoice.integrations.notion.client import EXPORT_ID_PROPERTY
from weekvoice.integrations.sources.calendars.google import GoogleCalendarAdapter
from weekvoice.masking.models import SensitiveTerm
from weekvoice.sources.models import SourceProvider

calendar_providers = pytest.mark.parametrize(
    "provider", ["google_calendar", "microsoft_calendar", "caldav", "ics"]
)
mail_providers = pytest.mark.parametrize("provider", ["gmail", "microsoft_mail", "imap"])
crm_providers = pytest.mark.parametrize("provider", ["hubspot", "pipedrive"])


def list_terms(source):
    return set(SensitiveTerm.objects.filter(source_id=source.id).values_list("text", flat=True))


@calendar_providers
def test_calendar_stores_masked_public_accepted_meetings(sync_new_source, provider):
    assert list_titles(sync_new_source(provider)) == [
        "Pricing review with [CLIENT], budget [AMOUNT]",
        "Strategy workshop with [CLIENT]",
        "Talk on leading small teams at the founders' club",
    ]


@calendar_providers
def test_calendar_makes_other_attendees_masking_terms(sync_new_source, provider):
    assert list_terms(sync_new_source(provider)) == {"Anna Keller", "Tobias Reinholt"}


@calendar_providers
def test_calendar_stores_private_flights_in_utc(sync_new_source, provider):
    first, second, _ = sync_new_source(provider).trip_segments.order_by("departs_at")

    assert (first.departure_airport, first.arrival_city) == ("MUC", "Frankfurt")
    assert first.departs_at == datetime(2027, 1, 20, 6, tzinfo=UTC)
    assert second.departs_at - first.arrives_at == timedelta(hours=6)


@calendar_providers
def test_calendar_stores_stay_with_inclusive_end_date(sync_new_source, provider):
    trip = sync_new_source(provider).trips.get()

    assert trip.place == "Rua das Flores 12, Lisbon, Portugal"
    assert (trip.start_date, trip.end_date) == (date(2027, 1, 20), date(2027, 1, 22))


def test_caldav_skips_the_birthday_calendar(sync_new_source):
    assert not sync_new_source("caldav").events.filter(title__contains="🎂").exists()


@pytest.mark.parametrize(
    ("data_owner", "is_expected"), [("Mara@example.com", True), ("colleague@example.com", False)]
)
def test_google_reads_a_secondary_calendar_only_for_its_data_owner(
    add_fault, data_owner, is_expected
):
    secondary = {"id": "projects@group.calendar.google.com", "dataOwner": data_owner}
    primary = {"id": "mara@example.com", "primary": True}
    add_fault("/calendarList", 200, {"items": [primary, secondary]})

    calendar_ids = GoogleCalendarAdapter("token", {}).list_calendar_ids()

    assert (secondary["id"] in calendar_ids) is is_expected


def test_google_organizer_who_is_no_attendee_is_a_masking_term(sync_new_source, add_fault):
    event = {
        "id": "1",
        "summary": "Review",
        "start": {"dateTime": "2027-01-07T10:00:00Z"},
        "organizer": {"email": "office@example.com", "displayName": "Eszter Halmos"},
    }
    add_fault("/events", 200, {"items": [event]})

    assert list_terms(sync_new_source("google_calendar")) == {"Eszter Halmos"}


def test_microsoft_event_with_null_properties_is_read(sync_new_source, add_fault):
    time = {"dateTime": "2027-01-07T10:00:00.0000000"}
    nulls = dict.fromkeys(["attendees", "isAllDay", "isCancelled", "location", "responseStatus"])
    event = {"id": "1", "subject": "Review", "start": time, "end": time, **nulls}
    add_fault("/calendarView", 200, {"value": [event]})

    assert list_titles(sync_new_source("microsoft_calendar")) == ["Review"]


def test_microsoft_message_with_null_properties_is_read(sync_new_source, add_fault):
    message = {
        "subject": "Review",
        "receivedDateTime": "2027-01-07T10:00:00Z",
        "from": {"emailAddress": None},
        "toRecipients": None,
    }
    add_fault("/inbox/messages", 200, {"value": [message]})

    assert "Review" in list_titles(sync_new_source("microsoft_mail"))


@mail_providers
def test_mail_stores_one_subject_per_recent_personal_conversation(sync_new_source, provider):
    assert list_titles(sync_new_source(provider)) == [
        "Offer for [CLIENT]: [AMOUNT]",
        "Results of the pricing test",
    ]


@mail_providers
def test_mail_makes_correspondents_masking_terms(sync_new_source, provider):
    assert list_terms(sync_new_source(provider)) == {"Anna Keller", "Eszter Halmos"}


def test_gmail_skips_message_deleted_after_listing(sync_new_source, add_fault):
    add_fault("/messages/5", 404)

    assert list_titles(sync_new_source("gmail")) == ["Results of the pricing test"]


@crm_providers
def test_crm_stores_only_recently_won_deals(sync_new_source, provider):
    assert list_titles(sync_new_source(provider)) == ["Leadership programme for [CLIENT], [AMOUNT]"]


@crm_providers
def test_crm_makes_every_company_and_contact_a_masking_term(sync_new_source, provider):
    assert list_terms(sync_new_source(provider)) >= {"Kékduna Kft.", "Eszter Halmos"}


@crm_providers
def test_crm_past_name_limit_still_reads_names_of_won_deals(
    sync_new_source, provider, account, monkeypatch
):
    monkeypatch.setattr(f"weekvoice.integrations.sources.crm.{provider}.MAX_NAME_COUNT", 1)
    account.deals[0].client_index = 2

    source = sync_new_source(provider)

    assert list_terms(source) >= {"Kékduna Kft.", "Eszter Halmos"}
    assert source.is_partial


def test_notion_stores_titles_of_recent_pages(sync_new_source):
    assert list_titles(sync_new_source("notion")) == [
        "What a one-page strategy leaves out",
        "Why every agenda should be three questions",
    ]


def test_notion_skips_partial_trashed_and_exported_pages(sync_new_source, add_fault):
    title = {"Name": {"title": [{"plain_text": "A "}, {"plain_text": "note"}]}}
    page = {"last_edited_time": "2027-01-07T10:00:00.000Z", "properties": title}
    results = [
        {"id": "partial"},
        {**page, "id": "trashed", "in_trash": True},
        {**page, "id": "exported", "properties": {**title, EXPORT_ID_PROPERTY: {}}},
        {**page, "id": "kept"},
    ]
    add_fault("/v1/search", 200, {"results": results, "next_cursor": None})

    assert list_titles(sync_new_source("notion")) == ["A note"]


def test_feed_stores_recent_items_with_their_links(sync_new_source):
    urls = sync_new_source("feed").events.order_by("url").values_list("url", flat=True)

    assert list(urls) == ["https://news.example/office-rents", "https://news.example/prices"]


def test_empty_page_with_next_page_token_is_followed(sync_new_source, add_fault):
    add_fault("/events", 200, {"nextPageToken": "0"})

    assert sync_new_source("google_calendar").events.count() == 3


@pytest.mark.parametrize("provider", SourceProvider.values)
def test_emptied_account_syncs_to_no_events(sync_new_source, provider, account):
    source = sync_new_source(provider)
    account.events = account.messages = account.deals = account.notes = account.news = []

    run_sync(source)

    assert (source.failure_reason, list_titles(source)) == ("", [])
