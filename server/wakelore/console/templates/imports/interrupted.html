{% extends "imports/layout.html" %}
{% block result %}
  {% call ui.render_status("alert", "The check did not finish", "error") %}
    <p class="muted">Nothing was published and your file is still here. If this happens again, the background worker may be down.</p>
    {{ ui.render_action(url_for(".submit_retry", import_id=lesson_import.id), "Retry", style="primary") }}
  {% endcall %}
{% endblock %}
