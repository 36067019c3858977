<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#2C3D5B">
    <title>{% block title %}{% endblock %} · Wellmet</title>
    <style>
      @font-face { font-family: "Plus Jakarta Sans"; font-weight: 200 800; font-display: swap; src: url("/share/font") format("woff2"); }
      * { box-sizing: border-box; }
      body { margin: 0; background: #F4F6FA; color: #1E2B4F; font: 16px/24px "Plus Jakarta Sans", system-ui, sans-serif; overflow-wrap: anywhere; }
      header { display: flex; gap: 10px; align-items: center; justify-content: center; padding: 28px 16px 68px; border-radius: 0 0 35px 35px; background: #2C3D5B; color: #FFFFFF; font-size: 26px; font-weight: 800; }
      main { width: min(600px, 100% - 32px); margin: -44px auto 0; padding: 24px; overflow: hidden; border-radius: 20px; background: #FFFFFF; box-shadow: 0 4px 16px #1E2B4F14; }
      footer { padding: 24px 16px 40px; color: #5B6A88; font-size: 13px; text-align: center; }
      h1 { margin: 0 0 12px; font-size: 26px; font-weight: 800; line-height: 32px; text-wrap: balance; }
      h2 { margin: 24px 0 4px; font-size: 18px; }
      a { color: #2C3D5B; }
      .muted { color: #5B6A88; }
      .button { display: block; margin-top: 20px; padding: 15px 24px; border-radius: 27px; background: #2C3D5B; color: #FFFFFF; font-weight: 700; text-align: center; text-decoration: none; }
    </style>
    {% block head %}{% endblock %}
  </head>
  <body>
    <header>
      <svg width="42" height="28" viewBox="0 0 48 32" aria-hidden="true">
        <path d="M24 6.2A12.65 12.65 0 0 1 24 25.8A12.65 12.65 0 0 1 24 6.2Z" fill="#FFC94D"/>
        <circle cx="16" cy="16" r="12.65" fill="none" stroke="#FFFFFF" stroke-width="3"/>
        <circle cx="32" cy="16" r="12.65" fill="none" stroke="#FFFFFF" stroke-width="3"/>
      </svg>
      wellmet
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>Wellmet is run by {{ operator_name }}.<br><a href="mailto:{{ support_email }}">{{ support_email }}</a></footer>
  </body>
</html>
