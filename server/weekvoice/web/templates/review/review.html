{% extends "review/base.html" %}
{% load review_page %}
{% block title %}{% translate_text "title" count=cards|length brand=link.brand.name %} · {{ link.workspace.name }}{% endblock %}
{% block styles %}:root { --accent: {{ accent_color }}; --on-accent: {{ accent_text_color }}; }
{% include "review/review.css" %}{% endblock %}
{% block body %}
{% include "review/icons.svg" %}
<header class="masthead">
  <div class="container">{% if logo_url %}<img src="{{ logo_url }}" alt="">{% endif %}{{ link.workspace.name }}</div>
</header>
<main class="container">
  <h1>{% translate_text "title" count=cards|length brand=link.brand.name %}</h1>
  {% format_instant link.expires_at "MMMMd" as expiry_date %}
  <p class="caption">{% translate_text "progress" approved=approved_count total=cards|length date=expiry_date %}</p>
  {% if has_page_error %}
    <p class="note error" role="alert">{% translate_text error_text_name limit=max_comment_length %}</p>
  {% elif not cards %}
    <p class="note">{% translate_text "empty" %}</p>
  {% elif not waiting_ids %}
    <p class="note approved" role="status"><svg aria-hidden="true"><use href="#check"/></svg>{% translate_text "done" %}</p>
  {% endif %}
  {# A response that is not a redirect marks its error, or else the answered post, as #result. #}
  <form method="post" action="#result">
    {# A disabled default button keeps Enter in a name field from pressing another post's button. #}
    <button disabled hidden></button>
    {% for card in cards %}{% include "review/post.html" with post=card.post %}{% endfor %}
    {% if waiting_ids|length > 1 %}
      <div class="actions">
        <button class="primary" name="approve_all" value="{{ waiting_ids|join:' ' }}"><svg aria-hidden="true"><use href="#check"/></svg>{% translate_text "approve_all" count=waiting_ids|length %}</button>
      </div>
    {% endif %}
  </form>
</main>
{% if not link.workspace.is_white_labelled %}<footer class="caption">{% translate_text "credit" %}</footer>{% endif %}
{% endblock %}
