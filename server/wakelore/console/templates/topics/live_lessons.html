{% import "macros.html" as ui %}
<section class="card">
  <h2>Live lessons</h2>
  <ul class="rows">
    {% for code, language in languages.items() %}
      <li>
        <div class="grow">
          <strong>{{ language.name }}</strong>
          <p class="muted" lang="{{ code }}">{{ topic.titles[code] }}</p>
        </div>
        {% if code in counts %}
          {% set route = {"topic_id": topic.id, "version": topic.latest_version, "language": code} %}
          <dl class="statistics">
            {% for level in LEVELS %}<div><dt>{{ level | capitalize }}</dt><dd>{{ counts[code][level] }}</dd></div>{% endfor %}
          </dl>
          <a class="button tonal" href="{{ url_for('console.versions.list_lessons', **route) }}">Browse</a>
          <a class="button quiet" href="{{ url_for('console.versions.export_lessons', **route) }}">Export CSV</a>
        {% else %}
          <span class="muted">No lessons yet. Import a file to add them.</span>
        {% endif %}
      </li>
    {% endfor %}
  </ul>
</section>
