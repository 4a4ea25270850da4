<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{% block title required %}{% endblock %} · Esquina</title>
    <link rel="icon" href="{{ root_url }}static/logo.svg">
    <link rel="stylesheet" href="{{ root_url }}static/page.css">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header>
      <span class="brand"><img src="{{ root_url }}static/logo.svg" alt="" width="34" height="34">Esquina</span>
      {% block header_actions %}{% endblock %}
    </header>
    <main>
      {% block illustration %}{% endblock %}
      <h1>{{ self.title() }}</h1>
      {% block content required %}{% endblock %}
    </main>
    <footer>{% block footer %}{% endblock %}</footer>
  </body>
</html>
