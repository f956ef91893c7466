{% extends "layout.html" %}
{% set section = "team" %}
{% block title %}Team{% endblock %}
{% block content %}
  <header class="page-header">
    <div>
      <h1>Team</h1>
      <p class="muted">Everyone here can publish lessons and sounds, and invite others.</p>
    </div>
  </header>
  <div class="columns">
    <ul class="card rows">
      {% for account in accounts %}
        <li>
          <span class="tile avatar" aria-hidden="true">{{ account.email[0] | upper }}</span>
          <div class="grow">
            <strong>{{ account.email }}</strong>
            <p class="muted">Added {{ account.created_at | format_time }}</p>
          </div>
          {% if not account.is_active %}
            <span class="badge">Deactivated</span>
            {{ ui.render_action(url_for(".submit_reactivation", account_id=account.id), "Reactivate") }}
          {% elif account.id == current_user.id %}
            <span class="badge info">You</span>
          {% else %}
            {% if not account.password_hash %}
              <span class="badge warning">Invited</span>
              {{ ui.render_action(url_for(".list_accounts"), "Resend", email=account.email) }}
            {% endif %}
            {{ ui.render_action(
              url_for(".submit_deactivation", account_id=account.id),
              "Deactivate",
              confirmation="Deactivate " ~ account.email ~ "? They are signed out at once.",
            ) }}
          {% endif %}
        </li>
      {% endfor %}
    </ul>
    <form method="post" class="card stack">
      <h2>Invite a colleague</h2>
      <p class="muted">They get a link that works once, for three days.</p>
      {{ form.hidden_tag() }}
      {{ ui.render_field(form.email, autocomplete="off") }}
      <button class="button primary">Send the invitation</button>
    </form>
  </div>
{% endblock %}
