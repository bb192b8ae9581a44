{% extends "review/base.html" %}
{% load review_page %}
{% block title %}{% translate_text code|add:"_title" %}{% endblock %}
{% block body %}
{% include "review/icons.svg" %}
<main class="notice">
  <svg aria-hidden="true"><use href="#{% if code == 'rate_limited' or code == 'service_unavailable' %}clock{% else %}link-slash{% endif %}"/></svg>
  <h1>{% translate_text code|add:"_title" %}</h1>
  <p>{% translate_text code|add:"_body" %}</p>
</main>
{% endblock %}
