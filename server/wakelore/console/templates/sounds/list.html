{% extends "layout.html" %}
{% from "sounds/macros.html" import render_sound %}
{% set section = "sounds" %}
{% block title %}Sounds{% endblock %}
{% block content %}
  <header class="page-header">
    <div>
      <h1>Sleep sounds</h1>
      <p class="muted">Each one loops all night in the app.</p>
    </div>
  </header>
  <div class="columns equal">
    {% for sound_id, sound in sounds.items() %}
      {% call render_sound(sound_id, sound) %}
        <a class="button quiet" href="{{ url_for('.replace_sound', sound_id=sound_id) }}">{{ "Replace" if sound else "Upload" }}</a>
      {% endcall %}
    {% endfor %}
  </div>
{% endblock %}
