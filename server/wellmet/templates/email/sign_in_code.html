{% extends "email/base.html" %}
{% block heading %}Your sign-in code{% endblock %}
{% block content %}
<p style="margin: 0 0 20px">Enter this code in the app. It works once, for {{ lifetime_minutes }} minutes.</p>
<p style="margin: 0 0 20px; padding: 18px; border-radius: 14px; background: #FFF1C9; font-size: 34px; line-height: 40px; font-weight: 800; letter-spacing: 8px; text-align: center">{{ code }}</p>
<p style="margin: 0; color: #5B6A88; font-size: 14px; line-height: 20px">Didn't ask for it? You can ignore this e-mail. We'll never ask you to share this code.</p>
{% endblock %}
