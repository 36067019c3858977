{% extends "pages/base.html" %}
{% block title %}Event not found{% endblock %}
{% block content %}
<h1>We couldn't find that event</h1>
<p class="muted">The link may be incomplete, or the event may have been taken down. There are more in the app.</p>
<a class="button" href="wellmet://">Open Wellmet</a>
{% endblock %}
