<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Wakelore console</title>
    <link rel="icon" href="{{ url_for('console.static', filename='logo.svg') }}">
    {% for name in ["theme", "layout", "controls", "content"] %}
      <link rel="stylesheet" href="{{ url_for('console.static', filename='css/' ~ name ~ '.css') }}">
    {% endfor %}
    <script defer src="{{ url_for('console.static', filename='js/forms.js') }}"></script>
    {% block scripts %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
