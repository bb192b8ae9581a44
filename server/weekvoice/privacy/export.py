from typing import Any

from weekvoice.accounts.models import User
from weekvoice.brands.models import Brand, Channel
from weekvoice.ideas.models import Idea
from weekvoice.posts.models import Post, PostRevision


def build_export(user: User) -> dict[str, Any]:
    return {
        "account": {"email": user.email, "name": user.name, "locale": user.locale},
        "brands": list(Brand.objects.filter(workspace__owner=user).values()),
        "channels": list(Channel.objects.filter(brand__workspace__owner=user).values()),
        "ideas": list(Idea.objects.filter(workspace__owner=user).values()),
        "posts": list(Post.objects.filter(workspace__owner=user).values()),
        "post_revisions": list(PostRevision.objects.filter(post__workspace__owner=user).values()),
    }
