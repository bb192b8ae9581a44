"""Random sequences of edits, reviews, faults and dispatcher steps, checked against a model."""

from datetime import timedelta
from itertools import count

from django.db import transaction
from django.utils import timezone
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from tests.factories import MembershipFactory
from tests.publishing.support import reload_row
from weekvoice.brands.models import Network
from weekvoice.core.errors import ApplicationError
from weekvoice.posts.revisions import save_revision, undo_revision
from weekvoice.posts.services import PostTime, change_post_time
from weekvoice.publishing.dispatcher import claim_due_posts
from weekvoice.publishing.services import retry_post
from weekvoice.publishing.tasks import dispatch_posts
from weekvoice.reviews.services import approve_post, request_changes, submit_post, withdraw_post
from weekvoice.workspaces.models import Workspace

ROLES = st.sampled_from(["admin", "approver", "editor"])
TEXTS = (f"Revision {index}" for index in count())


def is_accepted(function, *arguments, **options):
    try:
        function(*arguments, **options)
    except ApplicationError:
        return False
    return True


class PublishingMachine(RuleBasedStateMachine):
    """`approver_roles` holds who has approved the current text since the last change request."""

    def __init__(self, harness, memberships):
        super().__init__()
        self.savepoint_id = transaction.savepoint()
        self.harness = harness
        self.memberships = memberships
        # Buffer detects no duplicates, so it cannot hide one.
        self.post = harness.create_draft(Network.SCHEDULER, text=next(TEXTS))
        self.approver_roles = set()
        self.first_remote_index = len(harness.remote_posts)

    def teardown(self):
        """Gives the post of every sequence its chance to be published."""
        try:
            self.run_dispatcher(fault=None)
            self.harness.dispatch_until_idle()
            self.check_network_has_only_the_approved_text_once()
        finally:
            transaction.savepoint_rollback(self.savepoint_id)

    @property
    def revision(self):
        return reload_row(self.post).revision

    def move_to_scheduled_time(self):
        due_at = reload_row(self.post).scheduled_at + timedelta(seconds=1)
        self.harness.clock.move_to(max(timezone.now(), due_at))

    @initialize(
        is_two_step=st.booleans(), roles=st.sampled_from([["admin", "approver"], ["admin"]])
    )
    def start_review(self, is_two_step, roles):
        Workspace.objects.update(two_step_approval=is_two_step)
        self.required_count = 2 if is_two_step else 1
        self.approve_revision(roles)

    @rule(role=ROLES)
    def edit_text(self, role):
        options = {"author": self.memberships[role].user, "base_revision": self.revision}
        if is_accepted(save_revision, self.post.id, text=next(TEXTS), **options):
            self.approver_roles.clear()

    @rule(role=ROLES)
    def undo_edit(self, role):
        options = {"author": self.memberships[role].user, "base_revision": self.revision}
        if is_accepted(undo_revision, self.post.id, **options):
            self.approver_roles.clear()

    @rule(role=ROLES)
    def submit_revision(self, role):
        is_accepted(submit_post, self.memberships[role], self.post, revision=self.revision)

    @rule(roles=st.lists(ROLES, min_size=1, max_size=3))
    def approve_revision(self, roles):
        for role in roles:
            if is_accepted(approve_post, self.memberships[role], self.post, revision=self.revision):
                self.approver_roles |= {role} - {"editor"}

    @rule(role=ROLES)
    def approve_stale_revision(self, role):
        is_accepted(approve_post, self.memberships[role], self.post, revision=self.revision - 1)

    @rule(role=ROLES)
    def reject_revision(self, role):
        options = {"revision": self.revision, "comment": "Not yet"}
        if is_accepted(request_changes, self.memberships[role], self.post, **options):
            self.approver_roles.clear()

    @rule(role=ROLES)
    def withdraw_revision(self, role):
        if is_accepted(withdraw_post, self.memberships[role], self.post, revision=self.revision):
            self.approver_roles.clear()

    @rule(role=ROLES)
    def reschedule_post(self, role):
        time = PostTime(timezone.now() + timedelta(hours=1))
        is_accepted(change_post_time, self.memberships[role], self.post.id, time)

    @rule(role=ROLES)
    def retry_publication(self, role):
        options = {"revision": self.revision, "is_confirmed_absent": False}
        is_accepted(retry_post, self.memberships[role], self.post.id, **options)

    @rule()
    def claim_without_sending(self):
        self.move_to_scheduled_time()
        claim_due_posts()

    @rule(minutes=st.sampled_from([5, 90]))
    def advance_clock(self, minutes):
        self.harness.clock.shift(timedelta(minutes=minutes))

    @rule(fault=st.sampled_from([None, "rate_limit", "outage", "late_error"]))
    def run_dispatcher(self, fault):
        self.move_to_scheduled_time()
        conditions = self.harness.conditions
        conditions.rate_limit_probability = float(fault == "rate_limit")
        conditions.outage_probability = float(fault == "outage")
        conditions.late_error_probability = float(fault == "late_error")
        dispatch_posts()

    @invariant()
    def check_network_has_only_the_approved_text_once(self):
        if remote_posts := self.harness.remote_posts[self.first_remote_index :]:
            assert [post.text for post in remote_posts] == [reload_row(self.post).text]
            assert len(self.approver_roles) >= self.required_count


def test_no_sequence_publishes_unapproved_text(harness, workspace, clock):
    clock.move_to(timezone.now(), tick=False)
    memberships = {
        role: MembershipFactory(workspace=workspace, role=role)
        for role in ("admin", "approver", "editor")
    }

    run_state_machine_as_test(
        lambda: PublishingMachine(harness, memberships),
        settings=settings(max_examples=30, stateful_step_count=10),
    )

    assert harness.remote_posts, "no sequence reached the network"
