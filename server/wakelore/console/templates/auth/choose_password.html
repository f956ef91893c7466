{% extends "scene_layout.html" %}
{% block title %}Choose a password{% endblock %}
{% block content %}
  <p class="muted">For {{ account.email }}.{% if account.password_hash %} Saving it signs you out everywhere else.{% endif %}</p>
  <form method="post" class="stack">
    {{ form.hidden_tag() }}
    <input hidden autocomplete="username" value="{{ account.email }}">
    {{ ui.render_field(form.password, autocomplete="new-password", autofocus=true) }}
    {{ ui.render_field(form.confirmation, autocomplete="new-password") }}
    <button class="button primary">Save and sign in</button>
  </form>
{% endblock %}
