from django.urls import path

from weekvoice.api.channel_connections import views

urlpatterns = [
    path("channel-authorizations", views.ChannelAuthorizationView.as_view()),
    path("channel-authorizations/accounts", views.AuthorizedAccountsView.as_view()),
    path("channel-connections", views.ChannelConnectionListView.as_view()),
    path("channels/<uuid:channel_id>/connection", views.ChannelConnectionView.as_view()),
    path("channels/<uuid:channel_id>/history-import", views.HistoryImportView.as_view()),
    path("channels/<uuid:channel_id>/tiktok-creator", views.TikTokCreatorView.as_view()),
]
