{% extends "pages/layout.html" %}

{% block title %}Contáctanos{% endblock %}

{% block content %}
<p class="lead">¿Tienes dudas, ideas o algo no funciona? Escribe a <strong>{{ operator_email }}</strong> en español o en inglés.</p>
<a class="button" href="mailto:{{ operator_email }}">Escríbenos</a>
<h2>En una emergencia</h2>
<p>Llama al <a href="tel:911">911</a>. Esquina no puede enviar ayuda.</p>
<h2>Un problema con un vecino</h2>
<p>Abre su perfil, la solicitud, el viaje o el chat y elige Reportar o Bloquear. El reporte nos llega directo. A esa persona no le avisamos en ningún caso.</p>
{% endblock %}
