{% extends "scene_layout.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
  <form method="post" class="stack">
    {{ form.hidden_tag() }}
    {{ ui.render_field(form.email, autocomplete="username", autofocus=true) }}
    {{ ui.render_field(form.password, autocomplete="current-password") }}
    <button class="button primary">Sign in</button>
  </form>
  <a class="button quiet" href="{{ url_for('.request_reset') }}">Forgot your password?</a>
{% endblock %}
