{% extends "sign_in/layout.html" %}

{% block header_actions %}
<nav class="languages" aria-label="Development tools">
  <a href="mail">Mail</a>
  <a href="time">Clock</a>
</nav>
{% endblock %}

{% block illustration %}{% endblock %}
