{% import "macros.html" as ui %}
{% set max_listed_count = 10 %}

{# Calls its caller with each of the first max_listed_count entries. #}
{% macro render_mismatch(entries, description, advice) -%}
  {% if entries %}
    <tr>
      <th scope="row">{{ entries | length | format_count("lesson") }} {{ description }} <p class="muted">{{ advice }}</p></th>
      <td>
        {% for entry in entries[:max_listed_count] %}<p>{{ caller(entry) }}</p>{% endfor %}
        {% if entries | length > max_listed_count %}<p class="muted">and {{ entries | length - max_listed_count }} more</p>{% endif %}
      </td>
    </tr>
  {% endif %}
{%- endmacro %}

<p class="notice warning" role="alert">
  {{ ui.render_icon("alert") }} The file does not match the topic’s other languages. A lesson needs the same id and level in each of them, or people who change their lesson language may be taught it again.
</p>
<div class="card table-card">
  <table>
    <thead><tr><th>Mismatch</th><th>Lessons</th></tr></thead>
    <tbody>
      {% for code, mismatches in mismatches_by_language.items() %}
        {% set language = LESSON_LANGUAGES[code].name %}
        {% call(pair) render_mismatch(mismatches.different_ids, "with another id in " ~ language, "Use the id that is already live.") %}
          {{ pair[0].term }}: <code>{{ pair[0].id }}</code> here, <code>{{ pair[1].id }}</code> in {{ language }}
        {% endcall %}
        {% call(pair) render_mismatch(mismatches.different_levels, "at another level in " ~ language, "Correct the level here, or change it in " ~ language ~ " next.") %}
          <code>{{ pair[0].id }}</code>: {{ pair[0].difficulty | capitalize }} here, {{ pair[1].difficulty | capitalize }} in {{ language }}
        {% endcall %}
        {% call(lesson) render_mismatch(mismatches.only_in_file, "here but not in " ~ language, "This is expected for new lessons: import them in " ~ language ~ " next, with the same ids.") %}
          <code>{{ lesson.id }}</code> {{ lesson.term }}
        {% endcall %}
        {% call(lesson) render_mismatch(mismatches.only_in_other_language, "in " ~ language ~ " but not here", "Add them to this file with the same ids, or remove them in " ~ language ~ " next.") %}
          <code>{{ lesson.id }}</code> {{ lesson.term }}
        {% endcall %}
      {% endfor %}
    </tbody>
  </table>
</div>
