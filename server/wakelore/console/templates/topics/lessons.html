{% extends "layout.html" %}
{% block title %}{{ topic.display_title }} lessons{% endblock %}
{% block content %}
  {% set route = {"topic_id": topic.id, "version": version.version} %}
  {{ ui.render_back_link(url_for("console.topics.show_topic", topic_id=topic.id), topic.display_title) }}
  <header class="page-header">
    <div class="grow">
      <h1>{{ topic.display_title }} lessons</h1>
      <p class="muted">
        Version {{ version.version }}, {{ "live" if version.version == topic.latest_version else "no longer live" }}
        · {{ page.total_item_count | format_count("lesson") }}
      </p>
    </div>
    <nav class="segments" aria-label="Lesson language">
      {% for code in version.lesson_sets | map(attribute="explain_lang") %}
        <a href="{{ url_for('.list_lessons', language=code, level=level, **route) }}" {% if code == edition.explain_lang %}aria-current="page"{% endif %}>{{ LESSON_LANGUAGES[code].name }}</a>
      {% endfor %}
    </nav>
    <a class="button quiet" href="{{ url_for('.export_lessons', language=edition.explain_lang, **route) }}">Export CSV</a>
  </header>
  <form class="filters" role="search">
    <div class="field grow">
      <label for="q">Term, meaning or id</label>
      <input id="q" name="q" type="search" value="{{ request.args.q }}">
    </div>
    <div class="field">
      <label for="level">Level</label>
      <select id="level" name="level">
        <option value="">All levels</option>
        {% for option in LEVELS %}<option value="{{ option }}" {{ "selected" if option == level }}>{{ option | capitalize }}</option>{% endfor %}
      </select>
    </div>
    <button class="button tonal">Search</button>
  </form>
  {% for lesson in page.items %}
    {% include "topics/lesson.html" %}
  {% else %}
    {% call ui.render_status("search", "No lessons match") %}
      <p class="muted">Try fewer letters or another level.</p>
    {% endcall %}
  {% endfor %}
  {{ ui.render_pagination(page) }}
{% endblock %}
