{% load review_page %}
<article id="{{ post.id }}">
  <header{% if card.is_target and not error_text_name %} id="result"{% endif %}>
    {% with icon=post.network.label|lower %}
      <svg class="network {{ icon }}" role="img" aria-label="{{ post.network.label }}"><use href="#{{ icon }}"/></svg>
    {% endwith %}
    <div>
      <h2>{{ link.brand.name }}</h2>
      <p class="caption">{% format_instant post.scheduled_at "MMMEd" %} · {% format_instant post.scheduled_at "Hm" %} ({% format_zone_city %})</p>
    </div>
    <p class="chip {{ post.state }}">{% translate_text "state_"|add:post.state %}</p>
  </header>
  {% if post.is_changed_since_decision %}
    <p class="note changed"><svg aria-hidden="true"><use href="#pen"/></svg>{% translate_text "changed" %}</p>
  {% endif %}
  {% if post.media %}
    <div class="media"{% if post.media|length > 1 %} tabindex="0"{% endif %}>
      {% for media in post.media %}
        {% if media.kind == "video" %}
          <video src="{{ media.id|build_media_url }}" poster="{{ media.id|build_thumbnail_url }}" width="{{ media.width }}" height="{{ media.height }}" preload="none" controls playsinline></video>
        {% else %}
          <img src="{{ media.id|build_media_url }}" width="{{ media.width }}" height="{{ media.height }}" loading="lazy" alt="{% if media.alt_text %}{{ media.alt_text }}{% else %}{% translate_text 'image' number=forloop.counter %}{% endif %}">
        {% endif %}
      {% endfor %}
    </div>
  {% endif %}
  <div class="stack">
    {% if post.title %}<h3>{{ post.title }}</h3>{% endif %}
    {% if post.text %}<p class="text">{{ post.text }}</p>{% endif %}
  </div>
  <div class="stack response">
    {% for comment in post.comments %}
      <div class="comment">
        <p class="caption"><b>{{ comment.author }}</b> · {% format_instant comment.created_at "MMMd" %}, {% format_instant comment.created_at "Hm" %}</p>
        <p class="text">{{ comment.text }}</p>
      </div>
    {% endfor %}
    {% if post.is_outdated %}
      <p class="caption">{% translate_text "outdated" %}</p>
    {% elif post.can_approve and post.is_scheduled %}
      <p class="caption">{% translate_text "scheduled" %}</p>
    {% endif %}
    {% if card.is_target and error_text_name %}
      <p class="note error" id="result" role="alert">{% translate_text error_text_name limit=max_comment_length %}</p>
    {% endif %}
    <input type="hidden" name="{{ post.id }}-revision" value="{{ post.revision }}">
    {% translate_text "comment_label" as comment_label %}
    {% translate_text "name_label" as name_label %}
    <textarea name="{{ post.id }}-text" rows="1" maxlength="{{ max_comment_length }}" placeholder="{{ comment_label }}" aria-label="{{ comment_label }}"{% if card.is_target and error_text_name %} aria-invalid="true" aria-describedby="result"{% endif %}>{{ card.typed_text }}</textarea>
    <div class="sender">
      <input name="{{ post.id }}-author" value="{{ card.typed_author }}" maxlength="{{ max_name_length }}" autocomplete="name" placeholder="{{ name_label }}" aria-label="{{ name_label }}">
      <button name="comment" value="{{ post.id }}">{% translate_text "send_comment" %}</button>
    </div>
    {% if post.can_request_changes %}
      <div class="actions">
        <button name="request_changes" value="{{ post.id }}">{% translate_text "request_changes" %}</button>
        {% if post.can_approve %}
          <button class="primary" name="approve" value="{{ post.id }}"><svg aria-hidden="true"><use href="#check"/></svg>{% translate_text "approve" %}</button>
        {% endif %}
      </div>
    {% endif %}
  </div>
</article>
