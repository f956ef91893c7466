{% extends "imports/layout.html" %}
{% block result %}
  {% call ui.render_status("check", "Published as version " ~ lesson_import.published_version, "success") %}
    <p class="muted">Phones fetch it the next time they look for newer lessons.</p>
    <a class="button primary" href="{{ url_for('console.versions.list_lessons', topic_id=lesson_import.topic_id, version=lesson_import.published_version, language=lesson_import.explain_lang) }}">Browse the lessons</a>
  {% endcall %}
{% endblock %}
