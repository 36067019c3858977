{% extends "pages/base.html" %}

{% block title %}{{ document.title }}{% endblock %}

{% block head %}
<style>
  p, ul { margin: 8px 0; }
  ul { padding-left: 20px; }
  li + li { margin-top: 6px; }
  nav { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 24px; }
  nav a { padding: 10px 18px; border-radius: 22px; background: #EDF0F6; font-weight: 600; text-decoration: none; }
</style>
{% endblock %}

{% block content %}
<h1>{{ document.title }}</h1>
<p class="muted">Updated {{ document.updated_on.day }} {{ document.updated_on.strftime("%B %Y") }}</p>
<p>{{ document.summary }}</p>
{% for section in document.sections %}
<h2>{{ section.heading }}</h2>
{% for paragraph in section.paragraphs %}
<p>{{ paragraph | urlize }}</p>
{% endfor %}
{% if section.items %}
<ul>
  {% for item in section.items %}
  <li>{{ item | urlize }}</li>
  {% endfor %}
</ul>
{% endif %}
{% endfor %}
<nav>
  {% for document_id, other_document in other_documents.items() %}
  <a href="/legal/{{ document_id }}">{{ other_document.title }}</a>
  {% endfor %}
</nav>
{% endblock %}
