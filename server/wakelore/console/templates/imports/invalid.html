{% extends "imports/layout.html" %}
{% block action %}<a class="button primary" href="{{ topic_url }}">Upload a corrected file</a>{% endblock %}
{% block result %}
  <p class="notice error" role="alert">
    {{ ui.render_icon("alert") }} {{ page.total_item_count | format_count("error") }} to fix. Nothing was published.
  </p>
  <div class="card table-card">
    <table class="problems">
      <thead><tr><th>Row</th><th>Column</th><th>What to fix</th></tr></thead>
      <tbody>
        {% for problem in page.items %}
          <tr>
            <td class="numeric">{{ problem.row_number or "File" }}</td>
            <td><code>{{ problem.column or "" }}</code></td>
            <td>{{ problem.message }}</td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
  {{ ui.render_pagination(page) }}
{% endblock %}
