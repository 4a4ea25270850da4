{% extends "sign_in/layout.html" %}

{% block title %}{{ localize_text(en="Check your email", es="Revisa tu correo") }}{% endblock %}

{% block content %}
<p class="lead">
  {{ localize_text(en="We sent a 6-digit code to", es="Enviamos un código de 6 dígitos a") }}
  <strong>{{ form.email | trim | lower }}</strong>.
</p>
<form method="post" action="verify-code?{{ authorization_query }}" novalidate>
  <input type="hidden" name="email" value="{{ form.email }}">
  <label for="code">{{ localize_text(en="Code", es="Código") }}</label>
  {# No maxlength, which would cut off a code that is pasted with spaces. #}
  <input id="code" name="code" class="code" value="{{ form.code }}" required autofocus
    inputmode="numeric" autocomplete="one-time-code" enterkeyhint="go" placeholder="••••••"
    {% if error %}aria-describedby="error" aria-invalid="{{ 'true' if error.field else 'false' }}"{% endif %}>
  {% if error %}
  <p id="error" class="error" role="alert">{{ error.message }}</p>
  {% elif form.is_resend %}
  <p class="success" role="status">{{ localize_text(en="We sent you a new code.", es="Te enviamos un código nuevo.") }}</p>
  {% endif %}
  <button class="button">{{ localize_text(en="Continue", es="Continuar") }}</button>
</form>
<form class="secondary-actions" method="post" action="send-code?{{ authorization_query }}">
  <input type="hidden" name="email" value="{{ form.email }}">
  <button name="is_resend" value="true">{{ localize_text(en="Send a new code", es="Enviar otro código") }}</button>
  <button formaction="authorize?{{ authorization_query }}">{{ localize_text(en="Change email", es="Cambiar correo") }}</button>
</form>
{% endblock %}

{% block footer %}
<p>{{ localize_text(en="Don’t see it? Look in your spam folder.", es="¿No te llega? Busca en el correo no deseado.") }}</p>
{% endblock %}
