from datetime import timedelta

import pytest

from tests.publishing.support import build_graph_error, list_notification_kinds, reload_row
from weekvoice.brands.models import Channel, Network
from weekvoice.notifications.models import Notification
from weekvoice.publishing.channel_checks import list_unchecked_channels, set_channel_status
from weekvoice.publishing.tasks import check_channels

ONE_DAY = timedelta(days=1)


@pytest.mark.parametrize("network", Network.values)
def test_check_confirms_a_working_channel(connect_network, clock, network):
    channel = connect_network(network)[0]
    connected_at = channel.last_sync_at
    clock.shift(ONE_DAY)

    check_channels()

    assert reload_row(channel).last_sync_at >= connected_at + ONE_DAY


def test_channel_is_checked_once_a_day(harness, clock):
    harness.create_channel(Network.TIKTOK)
    clock.shift(ONE_DAY)

    check_channels()
    check_channels()

    assert harness.count_requests("/user/info/") == 1


def test_meta_code_100_expires_the_channel(harness, add_fault, clock):
    channel = harness.create_channel(Network.FB_PAGE)
    add_fault(channel.external_id, 400, build_graph_error(100))
    clock.shift(ONE_DAY)

    check_channels()

    assert reload_row(channel).status == "expired"


def test_one_expiry_notice_names_the_posts_at_risk(harness, add_fault, clock):
    post = harness.create_approved_post(Network.FB_PAGE, due_in=7 * ONE_DAY, text="Due on Friday")
    add_fault(post.channel.external_id, 400, build_graph_error(100), count=2)

    for _ in range(2):
        clock.shift(ONE_DAY)
        check_channels()

    assert Notification.objects.get().body.endswith("at risk:\nJan 15, 2027: Due on Friday")


def test_outage_leaves_the_channel_connected_and_unchecked(harness, add_fault, clock):
    channel = harness.create_channel(Network.FB_PAGE)
    add_fault(channel.external_id, 503)
    clock.shift(ONE_DAY)

    check_channels()

    assert list_unchecked_channels().get().status == "connected"


def test_retired_api_version_is_not_an_expiry(harness, settings, clock):
    channel = harness.create_channel()
    settings.LINKEDIN_API_VERSION = "202401"
    clock.shift(ONE_DAY)

    check_channels()

    assert reload_row(channel).status == "connected"


def test_lost_page_role_sets_the_error_status(harness, add_fault, clock):
    channel = harness.create_channel()
    add_fault("/organizationAcls", 200, {"elements": []})
    clock.shift(ONE_DAY)

    check_channels()

    assert reload_row(channel).status == "error"


def test_restored_page_role_clears_the_error_status(harness, clock):
    channel = harness.create_channel()
    Channel.objects.update(status="error")
    clock.shift(ONE_DAY)

    check_channels()

    assert reload_row(channel).status == "connected"


@pytest.mark.parametrize(("day_count", "expected_kinds"), [(51, []), (53, ["channel_expiring"])])
def test_warning_comes_once_7_days_before_expiry(connect_network, clock, day_count, expected_kinds):
    connect_network(Network.LINKEDIN_PROFILE)

    for duration in (day_count * ONE_DAY, ONE_DAY):
        clock.shift(duration)
        check_channels()

    assert list_notification_kinds() == expected_kinds


def test_refreshable_token_causes_no_warning(connect_network, clock):
    connect_network(Network.TIKTOK)
    clock.shift(ONE_DAY)

    check_channels()

    assert list_notification_kinds() == []


def test_refusal_of_a_replaced_token_does_not_expire_the_channel(connect_network):
    (stale_channel,) = connect_network(Network.TIKTOK)
    connect_network(Network.TIKTOK, channel=stale_channel)

    set_channel_status(stale_channel, "expired")

    assert reload_row(stale_channel).status == "connected"
