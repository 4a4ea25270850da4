{% extends "sign_in/layout.html" %}

{% block title %}{{ localize_text(en="Start from the app", es="Empieza desde la app") }}{% endblock %}

{% block content %}
<p class="lead">
  {{ localize_text(
    en="This sign-in link doesn’t work. Close this page, open Esquina and tap Sign in.",
    es="Este enlace no sirve para entrar. Cierra esta página, abre Esquina y toca Iniciar sesión.",
  ) }}
</p>
{% endblock %}
