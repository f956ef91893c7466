{% extends "document.html" %}
{% import "macros.html" as ui %}
{% block body %}
  <div class="scene-layout">
    <header class="scene">
      {{ ui.render_brand() }}
      <p>Tomorrow morning’s lessons start here.</p>
    </header>
    <main class="stack">
      <h1>{{ self.title() }}</h1>
      {{ ui.render_messages() }}
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
