{% extends "pages/layout.html" %}

{% block title %}Contact us{% endblock %}

{% block content %}
<p class="lead">Questions, ideas or something not working? Write to <strong>{{ operator_email }}</strong> in English or Spanish.</p>
<a class="button" href="mailto:{{ operator_email }}">Write to us</a>
<h2>In an emergency</h2>
<p>Call <a href="tel:911">911</a>. Esquina can’t send help.</p>
<h2>A problem with a neighbor</h2>
<p>Open their profile, your request, your ride or your chat and choose Report or Block. A report comes straight to us. They aren’t told about either.</p>
{% endblock %}
