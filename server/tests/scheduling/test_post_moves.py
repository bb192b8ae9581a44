from datetime import UTC, datetime, timedelta

import pytest

from tests.factories import BrandFactory, ChannelFactory, MembershipFactory, PostFactory
from tests.locations.support import add_stay, create_location, follow_user, reject_place
from tests.support import create_client, run_concurrently
from weekvoice.notifications.models import Notification
from weekvoice.scheduling.models import SpecialDay
from weekvoice.scheduling.travel import apply_travel

# The slots of `channel`.
MONDAY = datetime(2027, 1, 11, 8, tzinfo=UTC)
WEDNESDAY = MONDAY + timedelta(days=2)
NEXT_MONDAY = MONDAY + timedelta(days=7)


@pytest.fixture(autouse=True)
def traveller(brand, membership):
    return follow_user(brand, membership.user)


def create_post(channel, **fields):
    defaults = {"scheduled_at": MONDAY, "time_reason": "default_time", "status": "scheduled"}
    return PostFactory(channel=channel, **(defaults | fields))


@pytest.fixture
def post(channel):
    return create_post(channel)


def reload_post(post):
    post.refresh_from_db()
    return post


def test_travel_day_moves_post_to_the_next_slot_and_keeps_its_status(client, post):
    response = add_stay(client, "Vienna", MONDAY.date())

    assert response.json() == {"movedPostCount": 1}
    assert (reload_post(post).scheduled_at, post.status) == (WEDNESDAY, "scheduled")


def test_posts_of_one_channel_move_to_separate_slots_in_order(client, channel, post):
    later_post = create_post(channel, scheduled_at=MONDAY + timedelta(hours=1))

    add_stay(client, "Vienna", MONDAY.date())

    times = [reload_post(item).scheduled_at for item in (post, later_post)]
    assert times == [WEDNESDAY, NEXT_MONDAY]


def test_only_one_post_returns_to_a_shared_slot(client, channel, post):
    later_post = create_post(channel, scheduled_at=MONDAY + timedelta(hours=1))
    add_stay(client, "Vienna", MONDAY.date())

    reject_place(client, "Vienna", MONDAY.date())

    times = [reload_post(item).scheduled_at for item in (post, later_post)]
    assert times == [MONDAY, NEXT_MONDAY]


def test_moves_have_a_constant_query_count(brand, traveller, django_assert_max_num_queries):
    for channel in ChannelFactory.create_batch(20, brand=brand):
        create_post(channel)
    create_location(traveller, "Vienna", MONDAY.date())

    with django_assert_max_num_queries(35):
        assert apply_travel(traveller.id) == 20


def test_move_skips_a_filled_slot(client, channel, post):
    create_post(channel, scheduled_at=WEDNESDAY)

    add_stay(client, "Vienna", MONDAY.date())

    assert reload_post(post).scheduled_at == NEXT_MONDAY


@pytest.mark.parametrize(
    "fields",
    [
        {"time_reason": "manual"},
        {"time_reason": "immediate"},
        {"status": "published"},
        {"publishing_started_at": MONDAY},
    ],
)
def test_post_that_is_not_movable_keeps_its_time(client, channel, fields):
    post = create_post(channel, **fields)

    add_stay(client, "Vienna", MONDAY.date())

    assert reload_post(post).scheduled_at == MONDAY


def test_move_notifies_the_traveller_once(client, post, traveller):
    add_stay(client, "Vienna", MONDAY.date())
    apply_travel(traveller.id)

    notification = traveller.notifications.get()
    assert (notification.kind, notification.post_id) == ("post_moved", post.id)
    assert notification.title == "Post moved to Wed, Jan 13"


def test_move_in_an_expired_workspace_notifies_nobody(post, traveller):
    traveller.trial_ends_at = MONDAY - timedelta(days=30)
    traveller.save()
    create_location(traveller, "Vienna", MONDAY.date())

    assert apply_travel(traveller.id) == 1
    assert not Notification.objects.exists()


def test_many_moves_share_one_notification(client, brand):
    for channel in ChannelFactory.create_batch(4, brand=brand):
        create_post(channel)

    add_stay(client, "Vienna", MONDAY.date())

    assert Notification.objects.get().title == "4 posts moved"


def test_moves_of_several_brands_share_one_notification(client, brand, traveller):
    for item in BrandFactory.create_batch(4, workspace=brand.workspace, followed_user=traveller):
        create_post(ChannelFactory(brand=item))

    add_stay(client, "Vienna", MONDAY.date())

    assert Notification.objects.get().title == "4 posts moved"


def test_rejection_restores_the_time_and_its_reason(client, channel):
    best_time = MONDAY.replace(hour=15)
    post = create_post(channel, scheduled_at=best_time, time_reason="best_hour")
    add_stay(client, "Vienna", MONDAY.date())

    reject_place(client, "Vienna", MONDAY.date())

    assert (reload_post(post).scheduled_at, post.time_reason) == (best_time, "best_hour")


def test_post_that_moved_twice_returns_to_the_day_that_became_free(client, post):
    add_stay(client, "Vienna", MONDAY.date())
    add_stay(client, "Rome", WEDNESDAY.date())

    reject_place(client, "Vienna", MONDAY.date())

    assert reload_post(post).scheduled_at == MONDAY


def test_rejection_does_not_restore_a_time_that_has_passed(client, post, clock):
    add_stay(client, "Vienna", MONDAY.date())
    clock.move_to(MONDAY + timedelta(minutes=5))

    reject_place(client, "Vienna", MONDAY.date())

    assert reload_post(post).scheduled_at == WEDNESDAY


def test_rejection_does_not_restore_into_a_filled_slot(client, channel, post):
    add_stay(client, "Vienna", MONDAY.date())
    create_post(channel, time_reason="manual")

    reject_place(client, "Vienna", MONDAY.date())

    assert reload_post(post).scheduled_at == WEDNESDAY


def test_rejection_keeps_a_slot_that_the_user_chose_after_the_move(client, post):
    add_stay(client, "Vienna", MONDAY.date())
    client.put(f"/api/v1/posts/{post.id}/slot", {"localDate": NEXT_MONDAY.date()})

    reject_place(client, "Vienna", MONDAY.date())

    assert reload_post(post).scheduled_at == NEXT_MONDAY


@pytest.mark.parametrize("body", [{"postsOnTravelDays": True}, {"followedUserId": None}])
def test_brand_that_stops_avoiding_travel_gets_its_time_back(client, post, body):
    add_stay(client, "Vienna", MONDAY.date())

    client.patch(f"/api/v1/brands/{post.brand_id}", body)

    assert reload_post(post).scheduled_at == MONDAY


def test_moved_post_has_a_notice(client, post):
    add_stay(client, "Vienna", MONDAY.date())

    assert client.get("/api/v1/travel-notices").json()["moves"] == [
        {"postId": str(post.id), "movedFrom": "2027-01-11T08:00:00Z", "isForTravel": True}
    ]


def test_post_anyway_keeps_the_post_on_the_travel_day(client, post, traveller):
    add_stay(client, "Vienna", MONDAY.date())

    client.post(f"/api/v1/posts/{post.id}/post-anyway")
    apply_travel(traveller.id)

    assert (reload_post(post).scheduled_at, post.status) == (MONDAY, "scheduled")


def test_post_anyway_by_an_editor_needs_a_new_approval(client, post, workspace):
    add_stay(client, "Vienna", MONDAY.date())
    editor_client = create_client(MembershipFactory(workspace=workspace))

    response = editor_client.post(f"/api/v1/posts/{post.id}/post-anyway")

    assert response.json()["status"] == "draft"


def test_post_anyway_refuses_a_time_that_has_passed(client, post, clock):
    add_stay(client, "Vienna", MONDAY.date())
    clock.move_to(MONDAY + timedelta(minutes=5))

    assert client.post(f"/api/v1/posts/{post.id}/post-anyway").json()["code"] == "time_in_past"


def test_blocked_day_moves_the_post(client, post):
    client.post("/api/v1/blocked-days", {"date": MONDAY.date()})

    assert reload_post(post).scheduled_at == WEDNESDAY


def test_day_blocked_for_another_brand_moves_nothing(client, post, workspace):
    body = {"date": MONDAY.date(), "brandId": BrandFactory(workspace=workspace).id}

    assert client.post("/api/v1/blocked-days", body).json() == {"movedPostCount": 0}


def test_unblocking_restores_the_post(client, post):
    client.post("/api/v1/blocked-days", {"date": MONDAY.date()})

    client.delete(f"/api/v1/blocked-days/{SpecialDay.objects.get().id}")

    assert reload_post(post).scheduled_at == MONDAY


@pytest.mark.django_db(transaction=True)
def test_concurrent_updates_move_a_post_once(post, traveller):
    create_location(traveller, "Vienna", MONDAY.date())

    moved_counts = run_concurrently(*[lambda: apply_travel(traveller.id)] * 3)

    assert (sum(moved_counts), reload_post(post).scheduled_at) == (1, WEDNESDAY)
