{% extends "layout.html" %}

{% block header_actions %}
<nav class="languages" aria-label="{{ localize_text(en='Language', es='Idioma') }}">
  <a href="?lang=en" lang="en" aria-label="English" aria-current="{{ (locale == 'en') | lower }}">EN</a>
  <a href="?lang=es" lang="es" aria-label="Español" aria-current="{{ (locale == 'es') | lower }}">ES</a>
</nav>
{% endblock %}

{% block footer %}
<nav class="pages" aria-label="{{ localize_text(en='About Esquina', es='Acerca de Esquina') }}">
  <a href="privacy?lang={{ locale }}">{{ localize_text(en="Privacy", es="Privacidad") }}</a>
  <a href="terms?lang={{ locale }}">{{ localize_text(en="Terms", es="Términos") }}</a>
  <a href="contact?lang={{ locale }}">{{ localize_text(en="Contact", es="Contacto") }}</a>
  <a href="delete-account?lang={{ locale }}">{{ localize_text(en="Delete account", es="Eliminar cuenta") }}</a>
</nav>
{% endblock %}
