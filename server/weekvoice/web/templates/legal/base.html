{% extends "review/base.html" %}
{% block title %}{{ title }} · Weekvoice{% endblock %}
{% block styles %}{% include "legal/legal.css" %}{% endblock %}
{% block body %}
<header>
  <strong>Weekvoice</strong>
  <div>
    {% for code, name in languages %}
    <a href="?language={{ code }}" lang="{{ code }}"{% if code == language %} aria-current="true"{% endif %}>{{ name }}</a>
    {% endfor %}
  </div>
</header>
<main>
  <h1>{{ title }}</h1>
  {% block content %}{% endblock %}
</main>
<footer>
  <nav>
    {% for name, page_title in titles.items %}
    <a href="{% url 'legal-page' name %}?language={{ language }}"{% if name == page %} aria-current="page"{% endif %}>{{ page_title }}</a>
    {% endfor %}
  </nav>
  <p class="caption">{{ operator_name }} · {% include "legal/contact.html" %}</p>
</footer>
{% endblock %}
