"""Requests as the app and a client's browser send them."""

from weekvoice.posts.models import Post
from weekvoice.posts.revisions import save_revision
from weekvoice.reviews.models import ReviewLink


def send_decision(client, post, action, **body):
    """Sends the revision that `post` had when it was loaded."""
    return client.post(f"/api/v1/posts/{post.id}/{action}", {"revision": post.revision} | body)


def build_batch_body(posts):
    return {"posts": [{"id": post.id, "revision": post.revision} for post in posts]}


def create_link(client, *posts):
    response = client.post("/api/v1/review-links", build_batch_body(posts))
    return ReviewLink.objects.get(id=response.json()["link"]["id"])


def send_client_decision(client, link, post, action, **body):
    body = {"postId": post.id, "revision": post.revision} | body
    return client.post(f"/api/v1/reviews/{link.token}/{action}", body)


def edit_text(post, text):
    return save_revision(post.id, author=post.created_by, base_revision=post.revision, text=text)


def get_status(post):
    return Post.objects.get(id=post.id).status
