{% extends "product/sign_in/code.html" %}

{% block content %}
{{ super() }}
{% for mail in list_recorded_mails(form.email | trim | lower)[:1] %}
<h2 class="section-label">{{ localize_text(en="Test inbox", es="Buzón de prueba") }}</h2>
<a class="card" href="{{ root_url }}dev/mail/{{ mail.id }}" target="_blank">
  <strong>{{ mail.subject }}</strong>
  {{ localize_text(en="In development, mail stays on this computer.", es="En desarrollo, el correo no sale de esta computadora.") }}
</a>
{% endfor %}
{% endblock %}
