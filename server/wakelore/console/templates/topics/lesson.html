{% set kind_labels = {"choice": "Multiple choice", "order": "Put in order", "typed": "Typed answer", "gap": "Fill the gap"} %}
<article class="card lesson {{ 'code' if topic.field == 'code' }}">
  <div class="lesson-card">
    <p class="eyebrow">{{ lesson.difficulty }} · {{ lesson.id }}</p>
    <h2 class="subject" lang="{{ edition.subject_lang }}">{{ lesson.term }}</h2>
    <p><strong lang="{{ edition.explain_lang }}">{{ lesson.meaning }}</strong></p>
    {% for text in [lesson.precise_sense, lesson.note] if text %}
      <p class="muted" lang="{{ edition.explain_lang }}">{{ text }}</p>
    {% endfor %}
    <hr>
    {% for text in [lesson.example, lesson.example_sentence] if text %}
      <p class="subject" lang="{{ edition.subject_lang }}">{{ text }}</p>
    {% endfor %}
    {% if lesson.example_translation %}<p class="muted" lang="{{ edition.explain_lang }}">{{ lesson.example_translation }}</p>{% endif %}
  </div>
  <ul class="questions">
    {% for question in questions[lesson.id] %}
      <li>
        <p class="eyebrow">{{ kind_labels[question.kind] }}</p>
        <p class="prompt">{{ question.prompt }}</p>
        {% if question.hint %}<p class="muted">{{ question.hint }}</p>{% endif %}
        <p class="answers">
          {% for token in question.tokens %}<span class="badge info">{{ token }}</span>{% endfor %}
          {% for answer in question.accepted_answers %}<span class="badge success">{{ answer }}</span>{% endfor %}
          {% for option in question.options %}
            <span class="badge {{ 'success' if option == question.answer }}">{{ "✓" if option == question.answer }} {{ option }}</span>
          {% endfor %}
        </p>
      </li>
    {% endfor %}
  </ul>
</article>
