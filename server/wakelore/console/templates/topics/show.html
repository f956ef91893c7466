{% extends "layout.html" %}
{% block title %}{{ topic.display_title }}{% endblock %}
{% block content %}
  {{ ui.render_back_link(url_for(".list_topics"), "Topics") }}
  <header class="page-header">
    {{ ui.render_tile(topic.field) }}
    <div class="grow">
      <h1>{{ topic.display_title }}</h1>
      <p class="muted">
        {{ topic.field | capitalize }} · {{ topic.id }}
        {% if topic.subject_lang %} · terms in {{ SUBJECT_LANGUAGES[topic.subject_lang].name }}{% endif %}
      </p>
    </div>
    <a class="button tonal" href="{{ url_for('.edit_titles', topic_id=topic.id) }}">Edit titles</a>
  </header>
  <div class="columns">
    <div class="stack">
      {% include "topics/live_lessons.html" %}
      {% if versions.items %}{% include "topics/history.html" %}{% endif %}
    </div>
    <div class="stack">
      <form method="post" enctype="multipart/form-data" class="card stack">
        <h2>Import lessons</h2>
        <p class="muted">
          A CSV or XLSX file with all of this language’s lessons, up to 5 MB and 10,000 rows.
          Start from an export or the <a href="{{ url_for('console.imports.download_template') }}">empty template</a>.
          You review the changes before anything is published.
        </p>
        {{ form.hidden_tag() }}
        {{ ui.render_field(form.explain_lang) }}
        {{ ui.render_field(form.file) }}
        <button class="button primary">{{ ui.render_icon("upload") }} Check the file</button>
      </form>
      {% if imports %}{% include "topics/recent_imports.html" %}{% endif %}
    </div>
  </div>
{% endblock %}
