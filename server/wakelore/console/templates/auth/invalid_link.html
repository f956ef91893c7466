{% extends "scene_layout.html" %}
{% block title %}This link no longer works{% endblock %}
{% block content %}
  <p class="muted">It was already used, it expired, or a newer one replaced it.</p>
  <a class="button primary" href="{{ url_for('.request_reset') }}">Get a new link</a>
{% endblock %}
