{% extends "pages/layout.html" %}

{% block title %}Delete your account{% endblock %}

{% block content %}
<p class="lead">In the app, open <strong>Settings</strong> and tap <strong>Delete account</strong>. It happens right away and can’t be undone.</p>
<h2>What is deleted</h2>
<p>Your email, profile, photo, car, trips, messages and the notes on your requests. Your requests and upcoming rides are cancelled, and those neighbors are told.</p>
<h2>What stays</h2>
<p>Neighbors keep the dates, areas, corners and amounts of your requests and rides together, under “Former member”. We keep safety reports, no longer linked to your account.</p>
<h2>Can’t use the app?</h2>
<p>Write to {{ operator_email }} from the address you sign in with. We’ll reply to confirm, then delete the account for you.</p>
<a class="button" href="mailto:{{ operator_email }}?subject=Delete%20my%20Esquina%20account">Ask us to delete it</a>
{% endblock %}
