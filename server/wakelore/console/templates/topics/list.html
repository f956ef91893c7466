{% extends "layout.html" %}
{% block title %}Topics{% endblock %}
{% block content %}
  <header class="page-header">
    <div class="grow">
      <h1>Topics</h1>
      <p class="muted">Live lessons in each lesson language: Easy · Normal · Hard.</p>
    </div>
    <a class="button primary" href="{{ url_for('.create_topic') }}">{{ ui.render_icon("plus") }} New topic</a>
  </header>
  {% if topics %}
    <div class="card table-card">
      <table>
        <thead>
          <tr>
            <th>Topic</th>
            {% for language in LESSON_LANGUAGES.values() %}<th>{{ language.name }}</th>{% endfor %}
            <th>Live</th>
          </tr>
        </thead>
        <tbody>
          {% for topic in topics %}
            <tr>
              <th scope="row">
                <a class="row-link" href="{{ url_for('.show_topic', topic_id=topic.id) }}">
                  {{ ui.render_tile(topic.field) }}
                  <span>{{ topic.display_title }} <span class="muted">{{ topic.field | capitalize }}</span></span>
                </a>
              </th>
              {% for code in LESSON_LANGUAGES %}
                {% set levels = counts.get(topic.id, {}).get(code) %}
                <td class="numeric">
                  {% if levels %}
                    {{ levels.easy }} · {{ levels.normal }} · {{ levels.hard }}
                  {% else %}
                    <span class="muted">{{ "No lessons yet" if code in topic.titles else "Not offered" }}</span>
                  {% endif %}
                </td>
              {% endfor %}
              <td>
                {% if topic.latest_version %}
                  <span class="badge success">Version {{ topic.latest_version }}</span>
                {% else %}
                  <span class="badge warning">Draft</span>
                {% endif %}
              </td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% else %}
    {% call ui.render_status("topics", "No topics yet") %}
      <p class="muted">Create a topic, then import its lessons from a spreadsheet.</p>
    {% endcall %}
  {% endif %}
{% endblock %}
