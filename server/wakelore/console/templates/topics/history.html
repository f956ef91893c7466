{% import "macros.html" as ui %}
<section class="card">
  <h2>Version history</h2>
  <ul class="rows">
    {% for version in versions.items %}
      <li>
        <span class="tile avatar" aria-label="Version {{ version.version }}">{{ version.version }}</span>
        <div class="grow">
          <strong>{{ version.description }}</strong>
          <p class="muted">{{ version.published_at | format_time }}{% if version.published_by %} · {{ version.published_by }}{% endif %}</p>
        </div>
        {% if version.version == topic.latest_version %}
          <span class="badge success">Live</span>
        {% else %}
          <a class="button quiet" href="{{ url_for('console.versions.list_lessons', topic_id=topic.id, version=version.version, language=version.lesson_sets[0].explain_lang) }}">View</a>
          {{ ui.render_action(
            url_for("console.versions.republish_version", topic_id=topic.id, version=version.version),
            "Republish",
            confirmation="Publish the lessons of version " ~ version.version ~ " again, as a new version?",
            latest_version=topic.latest_version,
          ) }}
        {% endif %}
      </li>
    {% endfor %}
  </ul>
  {{ ui.render_pagination(versions) }}
</section>
