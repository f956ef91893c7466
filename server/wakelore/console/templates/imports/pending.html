{% extends "imports/layout.html" %}
{% block scripts %}
  <script defer src="{{ url_for('console.static', filename='vendor/socket.io.min.js') }}"></script>
  <script defer src="{{ url_for('console.static', filename='js/import-progress.js') }}"></script>
{% endblock %}
{% block result %}
  {% call ui.render_status("search", "Checking your file") %}
    <progress id="import-progress" aria-label="Rows checked" data-import-id="{{ lesson_import.id }}"></progress>
    <p id="import-status" role="status">Connecting…</p>
    <p class="muted">You can leave this page. The import stays on the topic’s page.</p>
  {% endcall %}
{% endblock %}
