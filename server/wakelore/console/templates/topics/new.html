{% extends "layout.html" %}
{% block title %}New topic{% endblock %}
{% block content %}
  {{ ui.render_back_link(url_for(".list_topics"), "Topics") }}
  <h1>New topic</h1>
  <form method="post" class="columns equal">
    {{ form.hidden_tag() }}
    <section class="card stack">
      <h2>Subject</h2>
      {{ ui.render_field(form.topic_id, autocapitalize="none", spellcheck="false") }}
      {{ ui.render_field(form.field) }}
      {{ ui.render_field(form.subject_lang) }}
    </section>
    <section class="card stack">
      <h2>Titles</h2>
      <p class="muted">Give a title in each language that the lessons will be written in.</p>
      {% for field in form.get_title_fields().values() %}{{ ui.render_field(field) }}{% endfor %}
      <button class="button primary">Create the topic</button>
    </section>
  </form>
{% endblock %}
