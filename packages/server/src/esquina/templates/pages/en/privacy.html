{% extends "pages/layout.html" %}

{% block title %}Privacy policy{% endblock %}

{% block content %}
<p class="lead">Esquina keeps what it needs to introduce neighbors with the same commute. We show no ads and sell nothing about you.</p>
<h2>What we keep</h2>
<ul>
  <li>Your email, first name, language and home, and your photo and car if you add them.</li>
  <li>Your trips, requests, rides, messages, blocks and reports, and the day you last used the app.</li>
  <li>The addresses you choose for your home and trips, with their map points rounded to about a block.</li>
  <li>A random ID for each phone you sign in on, so that notifications reach it.</li>
</ul>
<h2>What neighbors see</h2>
<ul>
  <li>Your first name, photo and car, the month you joined, how many rides you’ve shared and whether you were active this week.</li>
  <li>When you travel, and the areas where your trip starts and ends, to about half a mile.</li>
  <li>The corners, notes and messages you send them. Your license plate shows only once you’ve both agreed to a ride.</li>
  <li>Never your address or your email.</li>
</ul>
<h2>Location</h2>
<p>A driver’s location goes to their riders from Set off until the ride ends, and is then deleted. A rider’s location is never sent to us or to anyone in the ride.</p>
<h2>Other companies</h2>
<p>Google draws the map in the app, so it learns which part of the map you look at. If the app crashes, a report may go to Sentry, without locations, searches or messages.</p>
<h2>Your choices</h2>
<p>You can change your profile and turn notifications and their emails off in Settings, and <a href="delete-account?lang=en">delete your account</a> at any time. For questions or a copy of your data, write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.</p>
{% endblock %}
