{% extends "layout.html" %}
{% set topic_url = url_for("console.topics.show_topic", topic_id=lesson_import.topic_id) %}
{% block title %}{{ lesson_import.file_name }}{% endblock %}
{% block content %}
  {{ ui.render_back_link(topic_url, lesson_import.topic.display_title) }}
  <header class="page-header">
    <div class="grow">
      <h1>{{ lesson_import.file_name }}</h1>
      <p class="muted">
        Lessons in {{ LESSON_LANGUAGES[lesson_import.explain_lang].name }}
        · {{ lesson_import.created_at | format_time }} · {{ lesson_import.created_by }}
      </p>
    </div>
    {% block action %}{% endblock %}
  </header>
  {% block result %}{% endblock %}
{% endblock %}
