{% set badges = {
  "queued": ("info", "Waiting"),
  "running": ("info", "Checking"),
  "interrupted": ("error", "Interrupted"),
  "invalid": ("error", "Has errors"),
  "ready": ("warning", "To review"),
  "published": ("success", "Published"),
} %}
<section class="card">
  <h2>Recent imports</h2>
  <ul class="rows">
    {% for lesson_import in imports %}
      {% set tone, label = badges[lesson_import.effective_state] %}
      <li>
        <a class="row-link grow" href="{{ url_for('console.imports.show_import', import_id=lesson_import.id) }}">
          <span>{{ lesson_import.file_name }} <span class="muted">{{ lesson_import.created_at | format_time }}</span></span>
        </a>
        <span class="badge {{ tone }}">{{ label }}</span>
      </li>
    {% endfor %}
  </ul>
</section>
