{% extends "layout.html" %}

{% block title %}{{ localize_text(en="This account is suspended", es="Esta cuenta está suspendida") }}{% endblock %}

{% block content %}
<p class="lead">
  {{ localize_text(
    en="You can’t use Esquina for now. If you think this is a mistake, or you want your account deleted, write to {address}.",
    es="Por ahora no puedes usar Esquina. Si crees que es un error o quieres que eliminemos tu cuenta, escribe a {address}.",
    address=operator_email,
  ) }}
</p>
<a class="button" href="mailto:{{ operator_email }}">{{ localize_text(en="Write to us", es="Escríbenos") }}</a>
{% endblock %}
