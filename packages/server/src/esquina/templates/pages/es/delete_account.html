{% extends "pages/layout.html" %}

{% block title %}Elimina tu cuenta{% endblock %}

{% block content %}
<p class="lead">En la app, abre <strong>Ajustes</strong> y toca <strong>Eliminar cuenta</strong>. Se hace al momento y no se puede deshacer.</p>
<h2>Qué se borra</h2>
<p>Tu correo, tu perfil, tu foto, tu carro, tus rutas, tus mensajes y las notas de tus solicitudes. Tus solicitudes y tus próximos viajes se cancelan, y les avisamos a esos vecinos.</p>
<h2>Qué se queda</h2>
<p>Tus vecinos conservan las fechas, zonas, esquinas y montos de sus solicitudes y viajes contigo, donde apareces como “Exmiembro”. Nosotros guardamos los reportes de seguridad, ya sin ligarlos a tu cuenta.</p>
<h2>¿No puedes usar la app?</h2>
<p>Escribe a {{ operator_email }} desde el correo con el que entras. Te respondemos para confirmar y luego eliminamos la cuenta por ti.</p>
<a class="button" href="mailto:{{ operator_email }}?subject=Eliminar%20mi%20cuenta%20de%20Esquina">Pedir que la eliminen</a>
{% endblock %}
