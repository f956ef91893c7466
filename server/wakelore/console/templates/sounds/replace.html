{% extends "layout.html" %}
{% from "sounds/macros.html" import format_name, render_sound %}
{% set section = "sounds" %}
{% block title %}Replace {{ format_name(sound_id) | lower }}{% endblock %}
{% block content %}
  {{ ui.render_back_link(url_for(".list_sounds"), "Sounds") }}
  <h1>{{ self.title() }}</h1>
  <div class="columns equal">
    {{ render_sound(sound_id, sound) }}
    <form method="post" enctype="multipart/form-data" class="card stack">
      <h2>New audio</h2>
      <p class="muted">
        A 16-bit PCM WAV file, mono or stereo, 16 to 48 kHz, at least 30 seconds and at most 6 MB.
        Its end must run into its start with no click, fade or silence. It goes live as soon as it passes.
      </p>
      {{ form.hidden_tag() }}
      {{ ui.render_field(form.file) }}
      <button class="button primary">{{ ui.render_icon("upload") }} Check and publish</button>
    </form>
  </div>
{% endblock %}
