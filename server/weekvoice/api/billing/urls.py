from django.urls import path

from weekvoice.api.billing import views

urlpatterns = [
    path("billing", views.BillingView.as_view()),
    path("billing/webhook", views.BillingWebhookView.as_view()),
]
