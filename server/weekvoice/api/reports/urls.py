from django.urls import path

from weekvoice.api.reports import views

urlpatterns = [
    path("reports", views.ReportListView.as_view()),
    path("reports/<str:month>", views.ReportMonthView.as_view()),
    path("report-files/<uuid:report_id>", views.ReportFileView.as_view(), name="report-file"),
]
