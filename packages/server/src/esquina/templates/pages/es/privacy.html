{% extends "pages/layout.html" %}

{% block title %}Política de privacidad{% endblock %}

{% block content %}
<p class="lead">Esquina guarda lo necesario para presentarte a vecinos que van por tu rumbo. No mostramos anuncios ni vendemos tus datos.</p>
<h2>Qué guardamos</h2>
<ul>
  <li>Tu correo, tu nombre, tu idioma y dónde vives, además de tu foto y tu carro si los agregas.</li>
  <li>Tus rutas, solicitudes, viajes, mensajes, bloqueos y reportes, y el último día que usaste la app.</li>
  <li>Las direcciones que eliges para tu casa y tus rutas, con su punto en el mapa redondeado a más o menos una cuadra.</li>
  <li>Un identificador al azar por cada teléfono donde entras, para que te lleguen las notificaciones.</li>
</ul>
<h2>Qué ven tus vecinos</h2>
<ul>
  <li>Tu nombre, tu foto y tu carro, el mes en que te uniste, cuántos viajes has compartido y si entraste esta semana.</li>
  <li>A qué hora sales y las zonas donde empieza y termina tu ruta, con un margen de media milla.</li>
  <li>Las esquinas, notas y mensajes que les envías. Tus placas solo se ven cuando los dos ya quedaron en un viaje.</li>
  <li>Nunca tu dirección ni tu correo.</li>
</ul>
<h2>Ubicación</h2>
<p>La ubicación de quien maneja les llega a quienes van en ese viaje desde que toca “Ya voy en camino” hasta que el viaje termina, y luego se borra. La de quien pide aventón nunca nos llega a nosotros ni a nadie del viaje.</p>
<h2>Otras empresas</h2>
<p>Google dibuja el mapa de la app, así que sabe qué parte del mapa estás viendo. Si la app falla, puede enviarse un informe a Sentry, sin ubicaciones, búsquedas ni mensajes.</p>
<h2>Tú decides</h2>
<p>En Ajustes puedes cambiar tu perfil y desactivar las notificaciones y sus correos. También puedes <a href="delete-account?lang=es">eliminar tu cuenta</a> cuando quieras. Si tienes dudas o quieres una copia de tus datos, escribe a <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
{% endblock %}
