{% extends "tool_layout.html" %}

{% block title %}{{ clock.now.strftime("%A, %B %d, %H:%M") }}{% endblock %}

{% block content %}
<p class="lead">The time in Los Angeles for the API and the worker. Reload the app after moving it.</p>
<form method="post">
  <label for="now">Move to</label>
  <input id="now" name="now" type="datetime-local" value="{{ clock.now.strftime('%Y-%m-%dT%H:%M') }}" required>
  <button class="button">Move the clock</button>
</form>
<form class="secondary-actions" method="post">
  <button name="advanceSeconds" value="3600">+1 hour</button>
  <button name="advanceSeconds" value="86400">+1 day</button>
  <button name="advanceSeconds" value="604800">+1 week</button>
  <button name="advanceSeconds" value="{{ -clock.offset_seconds }}">Real time</button>
</form>
{% endblock %}
