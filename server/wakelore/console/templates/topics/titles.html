{% extends "layout.html" %}
{% block title %}Titles of {{ topic.display_title }}{% endblock %}
{% block content %}
  {{ ui.render_back_link(url_for(".show_topic", topic_id=topic.id), topic.display_title) }}
  <h1>Titles</h1>
  <form method="post" class="card stack narrow">
    <p class="muted">Add a title to import lessons in that language. Changing a live title publishes a new version.</p>
    {{ form.hidden_tag() }}
    {% for code, field in form.get_title_fields().items() if code != topic.taught_language %}
      {{ ui.render_field(field) }}
    {% endfor %}
    <button class="button primary">Save the titles</button>
  </form>
{% endblock %}
