{% extends "product/sign_in/email.html" %}

{% block content %}
{{ super() }}
<h2 class="section-label">{{ localize_text(en="Test logins", es="Cuentas de prueba") }}</h2>
<form class="cards two-columns" method="post" action="{{ root_url }}dev/authorize?{{ authorization_query }}">
  {% for login in test_logins %}
  <button class="card" name="email" value="{{ login.email }}">
    <strong>{{ login.name }}</strong> {{ login.description.render(locale) }}
  </button>
  {% endfor %}
  <button class="card">
    <strong>{{ localize_text(en="New account", es="Cuenta nueva") }}</strong>
    {{ localize_text(en="Starts empty", es="Empieza de cero") }}
  </button>
</form>
{% endblock %}
