{% extends "imports/layout.html" %}
{% set tones = {"added": "success", "changed": "info", "removed": "error"} %}
{% block action %}
  {% if not is_identical %}
    {% set warning = "The file does not match the topic’s other languages. " if mismatches_by_language %}
    {% set removal = ", and remove " ~ counts.removed | format_count("lesson") if counts.removed %}
    {{ ui.render_action(
      url_for(".submit_publication", import_id=lesson_import.id),
      "Publish",
      style="primary",
      confirmation=(warning ~ "Publish" ~ removal ~ "?") if warning or removal,
      previewed_sha256=previewed_sha256,
    ) }}
  {% endif %}
{% endblock %}
{% block result %}
  {% if mismatches_by_language %}{% include "imports/language_mismatches.html" %}{% endif %}
  {% if is_identical %}
    {% call ui.render_status("check", "Nothing to publish", "success") %}
      <p class="muted">The file has the same lessons as the live version.</p>
    {% endcall %}
  {% elif not page.items %}
    {% call ui.render_status("topics", "Only the order changed") %}
      <p class="muted">Publish to teach the same lessons in the file’s order.</p>
    {% endcall %}
  {% else %}
    <dl class="statistics large">
      {% for kind in tones %}<div class="card"><dt>{{ kind | capitalize }}</dt><dd>{{ counts[kind] }}</dd></div>{% endfor %}
      <div class="card"><dt>In the file</dt><dd>{{ lesson_import.row_count }}</dd></div>
    </dl>
    <div class="card table-card">
      <table>
        <thead><tr><th>Change</th><th>Lesson</th><th>Details</th></tr></thead>
        <tbody>
          {% for change in page.items %}
            <tr>
              <td><span class="badge {{ tones[change.kind] }}">{{ change.kind | capitalize }}</span></td>
              <th scope="row">{{ change.lesson.term }} <p class="muted">{{ change.lesson.difficulty | capitalize }} · {{ change.lesson.id }}</p></th>
              <td>
                {% for column, (old, new) in change.cells.items() %}
                  <p><code>{{ column }}</code> <del>{{ old }}</del> <ins>{{ new }}</ins></p>
                {% else %}
                  {{ change.lesson.meaning }}
                {% endfor %}
                {% if change.previous_id %}
                  <p class="field-error">This term is live with the id {{ change.previous_id }}. Under a new id it is taught again to people who learned it.</p>
                {% endif %}
              </td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    {{ ui.render_pagination(page) }}
  {% endif %}
{% endblock %}
