{% macro render_icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="{{ url_for('console.static', filename='icons.svg') }}#{{ name }}"/></svg>
{%- endmacro %}

{% macro render_tile(name) -%}
  <span class="tile tile-{{ name }}">{{ render_icon(name) }}</span>
{%- endmacro %}

{% macro render_brand() -%}
  <a class="brand" href="{{ url_for('console.topics.list_topics') }}">
    <img src="{{ url_for('console.static', filename='logo.svg') }}" alt="" width="36" height="36">
    Wakelore <span>Console</span>
  </a>
{%- endmacro %}

{% macro render_back_link(url, label) -%}
  <a class="back-link" href="{{ url }}">{{ render_icon("back") }} {{ label }}</a>
{%- endmacro %}

{% macro render_messages() -%}
  {% for category, message in get_flashed_messages(with_categories=true) %}
    <p class="notice {{ category }}" role="{{ 'alert' if category == 'error' else 'status' }}">
      {{ render_icon("alert" if category == "error" else "check") }} {{ message }}
    </p>
  {% endfor %}
{%- endmacro %}

{% macro render_field(field) -%}
  <div class="field">
    {{ field.label }}
    {{ field(aria_describedby=field.id ~ "-help", aria_invalid="true" if field.errors else "false", **kwargs) }}
    <div id="{{ field.id }}-help">
      {% for error in field.errors %}
        <p class="field-error" role="alert">{{ error }}</p>
      {% else %}
        {% if field.description %}<p class="muted">{{ field.description }}</p>{% endif %}
      {% endfor %}
    </div>
  </div>
{%- endmacro %}

{# A form that is one button. The keyword arguments become hidden fields. #}
{% macro render_action(url, label, style="quiet", confirmation=none) -%}
  <form method="post" action="{{ url }}" {% if confirmation %}data-confirmation="{{ confirmation }}"{% endif %}>
    <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
    {% for name, value in kwargs.items() %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
    <button class="button {{ style }}">{{ label }}</button>
  </form>
{%- endmacro %}

{% macro render_pagination(page) -%}
  {% if page.page_count > 1 %}
    <nav class="pagination" aria-label="Pages">
      {% if page.number > 1 %}<a class="button tonal" href="{{ page.build_url(page.number - 1) }}">Previous</a>{% endif %}
      <span class="muted">Page {{ page.number }} of {{ page.page_count }}</span>
      {% if page.number < page.page_count %}<a class="button tonal" href="{{ page.build_url(page.number + 1) }}">Next</a>{% endif %}
    </nav>
  {% endif %}
{%- endmacro %}

{% macro render_status(icon, heading, tone="") -%}
  <section class="card status {{ tone }}">
    <span class="status-icon">{{ render_icon(icon) }}</span>
    <h2>{{ heading }}</h2>
    {{ caller() }}
  </section>
{%- endmacro %}
