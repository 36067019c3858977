{% extends "pages/base.html" %}
{% set sale_label = {
  "not_open": "Coming soon",
  "early_access": "Early access",
  "on_sale": "On sale",
  "sold_out": "Sold out",
  "closed": "Sales closed",
  "cancelled": "Cancelled",
}[sale_state] %}
{% set summary = ("Cancelled · " if sale_state == "cancelled" else "") ~ [date ~ ", " ~ start_time, event.venue_name ~ ", " ~ event.city, age_band, price] | join(" · ") %}

{% block title %}{{ event.title }}{% endblock %}

{% block head %}
<meta name="description" content="{{ summary }}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Wellmet">
<meta property="og:locale" content="en_GB">
<meta property="og:title" content="{{ event.title }}">
<meta property="og:description" content="{{ summary }}">
<meta property="og:url" content="{{ page_url }}">
<meta property="og:image" content="{{ image_url }}">
<meta name="twitter:card" content="summary_large_image">
<style>
  .cover { display: block; width: calc(100% + 48px); margin: -24px -24px 20px; aspect-ratio: 16 / 9; object-fit: cover; }
  .chips { display: flex; flex-wrap: wrap; gap: 8px; margin: 0 0 12px; padding: 0; list-style: none; }
  .chips li { padding: 3px 12px; border-radius: 15px; background: #EDF0F6; font-size: 13px; font-weight: 600; }
  .chips .on_sale { background: #DFF4EC; color: #17745F; }
  .chips .early_access { background: #FFF1C9; color: #6B4A00; }
  .chips .sold_out, .chips .cancelled { background: #FDE8EC; color: #A82846; }
  dl { margin: 0; }
  dt { font-weight: 700; }
  dd { margin: 0 0 12px; }
  .note { margin: 8px 0 0; font-size: 13px; line-height: 18px; text-align: center; }
  .paragraphs { margin: 0; white-space: pre-line; }
</style>
{% endblock %}

{% block content %}
<img class="cover" src="{{ image_url }}" alt="">
<ul class="chips">
  <li class="{{ sale_state }}">{{ sale_label }}</li>
  <li>{{ age_band }}</li>
  <li>{{ price }}</li>
</ul>
<h1>{{ event.title }}</h1>
<dl>
  <dt>{{ date }}</dt>
  <dd class="muted">{{ time_range }}</dd>
  <dt>{{ event.venue_name }}</dt>
  <dd class="muted">{{ event.venue_address }}, {{ event.city }}</dd>
</dl>
<a class="button" href="wellmet://events/{{ event.id }}">Open in Wellmet</a>
<p class="note muted">Tickets are sold in the Wellmet app.</p>
{% for heading, text in [("About this event", event.description), ("House rules", event.rules)] if text %}
<h2>{{ heading }}</h2>
<p class="paragraphs muted">{{ text }}</p>
{% endfor %}
{% endblock %}
