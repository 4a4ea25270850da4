{% extends "tool_layout.html" %}

{% block title %}Sent mail{% endblock %}

{% block content %}
<div class="cards">
  {% for mail in mails %}
  <a class="card" href="mail/{{ mail.id }}">
    <strong>{{ mail.subject }}</strong>
    {{ mail.recipient }} · {{ mail.sent_at.strftime("%a, %b %d, %H:%M") }}
  </a>
  {% else %}
  <p class="lead">Nothing yet. Mail from the API and the worker appears here.</p>
  {% endfor %}
</div>
{% endblock %}
