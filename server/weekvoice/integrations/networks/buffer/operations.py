"""The GraphQL operations of the adapter, each with the shape of its result."""

from datetime import datetime

from pydantic import Field

from weekvoice.integrations.responses import CamelCaseModel

CHANNEL_FIELDS = "id name service type isDisconnected isLocked"
POST_FIELDS = "id status text createdAt externalLink"

ACCOUNT_QUERY = "query Account { account { organizations { id } } }"
CHANNELS_QUERY = f"""
query Channels($input: ChannelsInput!) {{ channels(input: $input) {{ {CHANNEL_FIELDS} }} }}"""
POST_QUERY = f"query Post($input: PostInput!) {{ post(input: $input) {{ {POST_FIELDS} }} }}"
POSTS_QUERY = f"""
query Posts($input: PostsInput!, $first: Int, $after: String) {{
  posts(input: $input, first: $first, after: $after) {{
    edges {{ node {{ {POST_FIELDS} }} }}
    pageInfo {{ hasNextPage endCursor }}
  }}
}}"""
CREATE_POST_MUTATION = f"""
mutation CreatePost($input: CreatePostInput!) {{
  createPost(input: $input) {{
    __typename
    ... on PostActionSuccess {{ post {{ {POST_FIELDS} }} }}
  }}
}}"""


class Organization(CamelCaseModel):
    id: str


class Account(CamelCaseModel):
    organizations: list[Organization]


class AccountData(CamelCaseModel):
    account: Account


class Channel(CamelCaseModel):
    id: str
    name: str
    service: str
    type: str
    is_disconnected: bool
    is_locked: bool


class ChannelsData(CamelCaseModel):
    channels: list[Channel]


class Post(CamelCaseModel):
    id: str
    status: str
    text: str
    created_at: datetime
    external_link: str | None


class PostData(CamelCaseModel):
    post: Post


class PostEdge(CamelCaseModel):
    node: Post


class PageInfo(CamelCaseModel):
    has_next_page: bool
    end_cursor: str | None


class PostConnection(CamelCaseModel):
    edges: list[PostEdge] | None
    page_info: PageInfo


class PostsData(CamelCaseModel):
    posts: PostConnection


class PostAction(CamelCaseModel):
    type_name: str = Field(alias="__typename")
    post: Post | None = None


class CreatePostData(CamelCaseModel):
    create_post: PostAction
