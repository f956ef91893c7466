{% extends "scene_layout.html" %}
{% block title %}Reset your password{% endblock %}
{% block content %}
  <p class="muted">We will email you a link that works once, for an hour.</p>
  <form method="post" class="stack">
    {{ form.hidden_tag() }}
    {{ ui.render_field(form.email, autocomplete="username", autofocus=true) }}
    <button class="button primary">Send the link</button>
  </form>
  <a class="button quiet" href="{{ url_for('.sign_in') }}">Back to sign in</a>
{% endblock %}
