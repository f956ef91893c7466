{% extends "document.html" %}
{% import "macros.html" as ui %}
{% block body %}
  <header class="top-bar">
    <div class="top-bar-content">
      {{ ui.render_brand() }}
      <nav aria-label="Sections">
        {% for name, label, endpoint in [
          ("topics", "Topics", "console.topics.list_topics"),
          ("sounds", "Sounds", "console.sounds.list_sounds"),
          ("team", "Team", "console.accounts.list_accounts"),
        ] %}
          <a href="{{ url_for(endpoint) }}" {% if name == section | default("topics") %}aria-current="page"{% endif %}>{{ ui.render_icon(name) }} {{ label }}</a>
        {% endfor %}
      </nav>
      {{ ui.render_action(url_for("console.auth.sign_out"), "Sign out") }}
    </div>
  </header>
  <main class="page">
    {{ ui.render_messages() }}
    {% block content %}{% endblock %}
  </main>
{% endblock %}
