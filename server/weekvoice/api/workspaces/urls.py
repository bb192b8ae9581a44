from django.urls import path

from weekvoice.api.workspaces import invitation_views, views

urlpatterns = [
    path("workspace", views.WorkspaceSettingsView.as_view()),
    path("workspace/logo", views.LogoView.as_view()),
    path("workspace/owner", views.OwnerView.as_view()),
    path("members", views.MemberListView.as_view()),
    path("members/<uuid:user_id>", views.MemberView.as_view()),
    path("invitations", invitation_views.InvitationListView.as_view()),
    path("invitations/<uuid:invitation_id>", invitation_views.InvitationView.as_view()),
    path("me/invitations", invitation_views.ReceivedInvitationListView.as_view()),
    path("me/invitations/<uuid:invitation_id>", invitation_views.ReceivedInvitationView.as_view()),
    path(
        "me/invitations/<uuid:invitation_id>/accept",
        invitation_views.InvitationAcceptanceView.as_view(),
    ),
]
