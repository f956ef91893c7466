{% import "macros.html" as ui %}

{% macro format_name(sound_id) %}{{ sound_id | replace("-", " ") | capitalize }}{% endmacro %}

{% macro render_sound(sound_id, sound) %}
  <section class="card stack">
    <header class="page-header">
      {{ ui.render_tile(sound_id) }}
      <div class="grow">
        <h2>{{ format_name(sound_id) }}</h2>
        <p class="muted">
          {% if sound %}
            {{ sound.duration_seconds | round | int }} s · {{ sound.byte_size | filesizeformat }}
            · {{ sound.published_by or "Built in" }}
          {% else %}
            No audio yet
          {% endif %}
        </p>
      </div>
      {{ caller() if caller }}
    </header>
    {% if sound %}
      <audio controls loop preload="metadata" aria-label="{{ format_name(sound_id) }}" src="{{ url_for('sounds.get_sound', soundId=sound_id) }}"></audio>
    {% endif %}
  </section>
{% endmacro %}
