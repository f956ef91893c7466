{% extends "scene_layout.html" %}
{% block title %}{{ heading }}{% endblock %}
{% block content %}
  <p class="muted">{{ explanation }}</p>
  <a class="button primary" href="{{ url_for('console.topics.list_topics') }}">Go to the console</a>
{% endblock %}
