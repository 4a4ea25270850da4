{% extends "sign_in/layout.html" %}

{% block title %}{{ localize_text(en="What’s your email?", es="¿Cuál es tu correo?") }}{% endblock %}

{% block content %}
<p class="lead">
  {{ localize_text(
    en="We’ll send you a code to sign in or create your account. No password needed.",
    es="Te enviamos un código para entrar o crear tu cuenta. No necesitas contraseña.",
  ) }}
</p>
<form method="post" action="send-code?{{ authorization_query }}" novalidate>
  <label for="email">{{ localize_text(en="Email", es="Correo electrónico") }}</label>
  <input id="email" name="email" type="email" value="{{ form.email }}" required autofocus
    autocomplete="email" autocapitalize="none" spellcheck="false" enterkeyhint="send"
    placeholder="{{ localize_text(en='name@example.com', es='nombre@ejemplo.com') }}"
    {% if error %}aria-describedby="error" aria-invalid="{{ 'true' if error.field else 'false' }}"{% endif %}>
  {% if error %}
  <p id="error" class="error" role="alert">{{ error.message }}</p>
  {% endif %}
  <button class="button">{{ localize_text(en="Send code", es="Enviar código") }}</button>
</form>
{% endblock %}

{% block footer %}
<p>
  {{ localize_text(
    en="By continuing, you confirm that you’re 18 or older and accept the",
    es="Al continuar, confirmas que tienes 18 años o más y aceptas los",
  ) }}
  <a href="{{ root_url }}terms?lang={{ locale }}" target="_blank">{{ localize_text(en="Terms", es="Términos") }}</a>
  {{ localize_text(en="and the", es="y la") }}
  <a href="{{ root_url }}privacy?lang={{ locale }}" target="_blank">{{ localize_text(en="Privacy policy", es="Política de privacidad") }}</a>.
</p>
{% endblock %}
