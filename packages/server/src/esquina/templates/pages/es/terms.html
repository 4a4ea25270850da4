{% extends "pages/layout.html" %}

{% block title %}Términos de uso{% endblock %}

{% block content %}
<p class="lead">Esquina presenta a vecinos del condado de Los Ángeles que ya hacen el mismo recorrido. Para usarla debes tener 18 años o más.</p>
<h2>Entre vecinos, no es un taxi</h2>
<p>Quien maneja comparte un recorrido que iba a hacer de todos modos. No te asignamos a nadie: solo hay viaje si los dos dicen que sí, y cualquiera puede cancelar.</p>
<h2>La gasolina se divide</h2>
<p>La app calcula la gasolina y el desgaste y los divide entre todos los que van en el carro. Ustedes se pagan directamente. Esquina no mueve dinero ni cobra comisión, y quien maneja no puede pedir más de la parte que aparece.</p>
<h2>Si tú manejas</h2>
<p>Ten licencia vigente, seguro y un carro en buen estado, respeta las reglas de tránsito y nunca manejes bajo los efectos de alcohol o drogas.</p>
<h2>Trátense bien</h2>
<p>Usa tu propio nombre y tu propia foto. No toleramos acoso, amenazas, discriminación ni contenido sexual o de odio. Puedes bloquear o reportar a cualquiera desde su perfil, una solicitud, un viaje o un chat, y suspendemos las cuentas que no cumplen estos términos.</p>
<h2>Usa tu criterio</h2>
<p>No verificamos la identidad, el historial de manejo, el seguro ni el carro de nadie. Tú eliges con quién viajas, bajo tu propio riesgo. Esquina es gratis y se ofrece tal cual; hasta donde la ley lo permite, no respondemos por lo que pase en un viaje ni por lo que se deban entre ustedes.</p>
{% endblock %}
