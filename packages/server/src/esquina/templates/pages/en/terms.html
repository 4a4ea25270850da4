{% extends "pages/layout.html" %}

{% block title %}Terms of use{% endblock %}

{% block content %}
<p class="lead">Esquina introduces neighbors in Los Angeles County who already make the same commute. You must be 18 or older to use it.</p>
<h2>Neighbors, not a car service</h2>
<p>Drivers share a trip they were making anyway. Nobody is assigned to you, a ride happens only when you both say yes, and either of you can cancel.</p>
<h2>Splitting the gas</h2>
<p>The app estimates gas and wear and splits it among everyone in the car. You pay each other directly. Esquina moves no money and takes no cut, and a driver may not ask for more than the share shown.</p>
<h2>If you drive</h2>
<p>Have a valid license, insurance and a safe car, follow the rules of the road, and never drive impaired.</p>
<h2>Treat each other well</h2>
<p>Use your own name and photo. We don’t tolerate harassment, threats, discrimination, or sexual or hateful content. You can block or report anyone from their profile, a request, a ride or a chat, and we suspend accounts that break these terms.</p>
<h2>Use your judgment</h2>
<p>We don’t check anyone’s identity, driving record, insurance or car. You choose who you ride with, at your own risk. Esquina is free and provided as is; to the extent the law allows, we aren’t liable for what happens on a ride or for what you owe each other.</p>
{% endblock %}
