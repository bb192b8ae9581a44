<!doctype html>
<html lang="{{ language }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<meta name="robots" content="noindex, nofollow">
<meta name="color-scheme" content="light dark">
<link rel="icon" href="{{ logo_url|default:'data:,' }}">
<title>{% block title %}{% endblock %}</title>
<style nonce="{{ nonce }}">
@font-face { font-family: Jakarta; font-display: swap; src: url("{% url 'review-font' 'Regular' %}"); }
@font-face { font-family: Jakarta; font-display: swap; font-weight: 700; src: url("{% url 'review-font' 'Bold' %}"); }
{% include "review/base.css" %}{% block styles %}{% endblock %}
</style>
</head>
<body>{% spaceless %}{% block body %}{% endblock %}{% endspaceless %}</body>
</html>
