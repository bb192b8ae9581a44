"""What happens to a draft whose surroundings change while the model is writing."""

import pytest

from tests.drafting.generation_support import (
    generate_week,
    list_post_values,
    list_sent_data,
)
from tests.factories import ChannelFactory, IdeaFactory, PostFactory
from tests.llm.support import COMPLETIONS_PATH, build_draft_json, build_reply
from weekvoice.drafting import job_runner
from weekvoice.drafting.drafts import write_draft

pytestmark = pytest.mark.usefixtures("standins")

SPLITTABLE_TEXT = "# Agenda\nAsk questions.\n# Notes\nWrite less.\n# Follow-up\nName an owner."


@pytest.fixture
def channel(workspace):
    return ChannelFactory(brand__workspace=workspace, brand__posting_days=[0])


@pytest.fixture
def run_after_writing(monkeypatch):
    """Calls a function once, between the checks of the first draft and its saving."""

    def register_callback(callback):
        def write_and_call(*args, **kwargs):
            monkeypatch.setattr(job_runner, "write_draft", write_draft)
            draft = write_draft(*args, **kwargs)
            callback(draft)
            return draft

        monkeypatch.setattr(job_runner, "write_draft", write_and_call)

    return register_callback


def test_draft_that_repeats_one_saved_after_its_check_is_repaired(
    client, channel, run_after_writing
):
    run_after_writing(lambda draft: PostFactory(channel__brand=channel.brand, text=draft.text))

    generate_week(client)

    assert len({post.text for post in channel.brand.posts.all()}) == 2


def test_part_of_a_split_that_repeats_another_part_is_repaired(
    client, channel, add_fault, standins
):
    idea_id = client.post("/api/v1/ideas", {"text": SPLITTABLE_TEXT}).json()["id"]
    add_fault(COMPLETIONS_PATH, 200, body=build_reply(build_draft_json()), count=2)

    client.post(f"/api/v1/ideas/{idea_id}/split")

    assert len(set(list_post_values(channel, "text"))) == 3
    assert len(list_sent_data(standins)) == 2


def test_idea_dismissed_during_generation_gives_no_draft(client, channel, run_after_writing):
    idea = IdeaFactory(workspace=channel.brand.workspace)
    run_after_writing(lambda _draft: client.put(f"/api/v1/ideas/{idea.id}/dismissal"))

    job = generate_week(client)

    assert job["failures"] == [{"reason": "idea_closed", "count": 1}]
    assert not channel.posts.exists()


def test_idea_reassigned_during_generation_skips_its_previous_brand(
    client, workspace, channel, run_after_writing
):
    idea = IdeaFactory(workspace=workspace, suggested_brand=channel.brand)
    body = {"channelId": ChannelFactory(brand__workspace=workspace).id}
    run_after_writing(lambda _draft: client.put(f"/api/v1/ideas/{idea.id}/assignment", body))

    generate_week(client, brandId=str(channel.brand_id))

    assert not channel.posts.exists()


def test_idea_accepted_during_generation_is_used_once(client, channel, run_after_writing):
    idea = IdeaFactory(workspace=channel.brand.workspace)
    body = {"slot": "2027-01-18T08:00:00Z"}
    run_after_writing(lambda _draft: client.post(f"/api/v1/ideas/{idea.id}/accept", body))

    generate_week(client)

    assert idea.posts.count() == 1


def test_idea_keeps_the_brand_of_its_first_draft_after_an_edit(client, workspace, channel):
    ChannelFactory(brand__workspace=workspace, brand__name="Studio Elf")
    idea_id = client.post("/api/v1/ideas", {"text": SPLITTABLE_TEXT}).json()["id"]
    generate_week(client, brandId=str(channel.brand_id))
    client.put(f"/api/v1/ideas/{idea_id}/text", {"text": f"{SPLITTABLE_TEXT} As at Studio Elf."})

    generate_week(client)

    posts = workspace.posts.filter(source_idea_id=idea_id)
    assert {post.brand for post in posts} == {channel.brand}
