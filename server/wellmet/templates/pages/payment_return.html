{% extends "pages/base.html" %}
{% block title %}{{ "Confirming your payment" if is_submitted else "Payment cancelled" }}{% endblock %}
{% block head %}
<meta name="robots" content="noindex">
<style>
  main { padding-top: 32px; text-align: center; }
  main svg { margin-bottom: 12px; }
</style>
{% endblock %}
{% block content %}
<svg width="72" height="72" viewBox="0 0 72 72" aria-hidden="true">
  <circle cx="36" cy="36" r="36" fill="{{ '#FFC94D' if is_submitted else '#F4F6FA' }}"/>
  <path d="{{ 'M23 37l9 9 17-19' if is_submitted else 'M26 26l20 20M46 26L26 46' }}" fill="none" stroke="#2C3D5B" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
</svg>
<h1>{{ self.title() }}</h1>
{% if is_submitted %}
<p class="muted">Your ticket will be in My tickets as soon as your bank confirms. We'll e-mail it to you too.</p>
{% else %}
<p class="muted">You haven't been charged. Head back to the app if you'd like to try again.</p>
{% endif %}
<a class="button" href="wellmet://">Back to Wellmet</a>
{% endblock %}
