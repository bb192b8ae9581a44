from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.factories import BrandFactory, ChannelFactory, IdeaFactory, PostFactory


def get_page(client, offset=0):
    return client.get(f"/api/v1/ideas?offset={offset}").json()


def list_slot_dates(client, offset=0):
    return [row["suggestedSlot"][:10] for row in get_page(client, offset)["results"]]


def test_ideas_get_distinct_free_slots(client, channel, workspace):
    PostFactory(channel=channel)
    IdeaFactory.create_batch(2, workspace=workspace)

    assert list_slot_dates(client) == ["2027-01-13", "2027-01-18"]


def test_splittable_idea_takes_one_slot_per_part(client, channel, workspace):
    IdeaFactory(workspace=workspace)
    IdeaFactory(workspace=workspace, split_count=3)

    assert list_slot_dates(client) == ["2027-01-11", "2027-01-20"]


def test_chosen_slot_is_not_suggested_for_newer_idea(client, channel, workspace):
    idea = IdeaFactory(workspace=workspace)
    body = {"channelId": channel.id, "slot": "2027-01-11T08:00:00Z"}
    client.put(f"/api/v1/ideas/{idea.id}/assignment", body)
    IdeaFactory(workspace=workspace)

    assert list_slot_dates(client) == ["2027-01-13", "2027-01-11"]


def test_slots_stay_distinct_across_pages(client, channel, workspace):
    IdeaFactory.create_batch(25, workspace=workspace)

    next_offset = get_page(client)["nextOffset"]

    assert len({*list_slot_dates(client), *list_slot_dates(client, next_offset)}) == 25


def test_removed_channel_is_replaced_in_suggestion(client, channel, brand, workspace):
    removed_channel = ChannelFactory(brand=brand, is_archived=True)
    IdeaFactory(workspace=workspace, brand=brand, suggested_channel=removed_channel)

    assert get_page(client)["results"][0]["suggestedChannelId"] == str(channel.id)


def test_idea_of_chosen_brand_never_gets_channel_of_another_brand(client, channel, workspace):
    IdeaFactory(workspace=workspace, brand=BrandFactory(workspace=workspace))

    assert get_page(client)["results"][0]["suggestedChannelId"] is None


def test_list_returns_excerpt_of_long_text(client, workspace):
    IdeaFactory(workspace=workspace, text="a" * 10_000)

    assert len(client.get("/api/v1/ideas").content) < 1000


def test_dismissal_can_be_undone(client, workspace):
    url = f"/api/v1/ideas/{IdeaFactory(workspace=workspace).id}/dismissal"

    client.put(url)
    count_after_dismissal = get_page(client)["totalCount"]
    client.delete(url)

    assert (count_after_dismissal, get_page(client)["totalCount"]) == (0, 1)


def test_query_count_does_not_depend_on_idea_count(client, brand, workspace):
    def count_queries():
        channel = ChannelFactory(brand=brand)
        IdeaFactory(workspace=workspace, brand=brand, suggested_channel=channel)
        with CaptureQueriesContext(connection) as queries:
            get_page(client)
        return len(queries)

    assert len({count_queries() for _ in range(4)}) == 1


def test_brand_filter_prefers_the_assigned_brand_to_the_suggested_one(client, brand, workspace):
    other_brand = BrandFactory(workspace=workspace)
    IdeaFactory(workspace=workspace, text="Assigned", brand=brand, suggested_brand=other_brand)
    IdeaFactory(workspace=workspace, text="Suggested", suggested_brand=brand)
    IdeaFactory(workspace=workspace, text="Reassigned", brand=other_brand, suggested_brand=brand)

    page = client.get("/api/v1/ideas", {"brandId": brand.id}).json()

    assert {row["excerpt"] for row in page["results"]} == {"Assigned", "Suggested"}
