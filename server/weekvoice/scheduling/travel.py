"""What follows from a change of a user's locations."""

from uuid import UUID

from weekvoice.brands.models import Brand
from weekvoice.locations.calendar_locations import rebuild_calendar_locations
from weekvoice.notifications.live import broadcast_changes
from weekvoice.scheduling.post_moves import update_post_times
from weekvoice.sources.models import TravelChange
from weekvoice.workspaces.models import Membership


def apply_travel(user_id: UUID) -> int:
    """Updates the posts of the brands that follow the user. Returns the count of posts moved."""
    memberships = Membership.objects.filter(user_id=user_id)
    broadcast_changes("calendar", {membership.workspace_id: () for membership in memberships})
    return update_post_times(list(Brand.objects.filter(followed_user_id=user_id)))


def apply_calendar_changes(user_id: UUID) -> None:
    """The queue rows are deleted last, so that the next run repeats an interrupted one."""
    change_ids = list(TravelChange.objects.filter(user_id=user_id).values_list("id", flat=True))
    rebuild_calendar_locations(user_id)
    apply_travel(user_id)
    TravelChange.objects.filter(id__in=change_ids).delete()
