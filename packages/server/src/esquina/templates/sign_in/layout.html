{% extends "layout.html" %}

{% block head %}
<link rel="stylesheet" href="{{ root_url }}static/sign_in.css">
<script type="module" src="{{ root_url }}static/sign_in.js"></script>
{% endblock %}

{% block illustration %}
<svg class="illustration" viewBox="0 0 350 124" preserveAspectRatio="xMidYMid slice" aria-hidden="true">
  <rect class="park" x="14" y="10" width="52" height="30" rx="5" />
  <rect class="park" x="292" y="52" width="48" height="38" rx="5" />
  <path class="street" stroke-width="3" d="M0 46H350M26 46V124M128 0V124M180 0V124M286 0V124" />
  <path class="street" stroke-width="7" d="M0 98H350M76 0V124M232 0V124" />
  <path class="route" d="M76 128V108a10 10 0 0 1 10-10H232" />
  <path class="pole" d="M232 66V94" />
  <circle class="corner" cx="232" cy="98" r="7" />
  <g class="sign">
    <rect x="178" y="12" width="100" height="28" rx="6" />
    <rect class="outline" x="180.5" y="14.5" width="95" height="23" rx="4" />
    <text x="228" y="31">York Blvd</text>
    <rect x="180" y="44" width="116" height="28" rx="6" />
    <rect class="outline" x="182.5" y="46.5" width="111" height="23" rx="4" />
    <text x="238" y="63">Figueroa St</text>
  </g>
</svg>
{% endblock %}
