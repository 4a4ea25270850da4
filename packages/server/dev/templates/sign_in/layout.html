{% extends "product/sign_in/layout.html" %}

{% block head %}
{{ super() }}
<link rel="stylesheet" href="{{ root_url }}dev/static/dev.css">
{% endblock %}
