<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #F4F6FA; color: #1E2B4F; font: 16px/24px 'Plus Jakarta Sans', -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px">
      <tr>
        <td style="padding: 24px 28px; border-radius: 20px 20px 0 0; background: #2C3D5B">
          <div style="color: #FFFFFF; font-size: 26px; line-height: 32px; font-weight: 800">wellmet</div>
          <div style="color: #CBD4E6; font-size: 14px">Meet first. <span style="color: #FFC94D">Match after.</span></div>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 0 0 20px 20px; background: #FFFFFF">
          <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 28px">{% block heading %}{% endblock %}</h1>
          {% block content %}{% endblock %}
        </td>
      </tr>
      <tr>
        <td style="padding: 20px 28px; color: #5B6A88; font-size: 13px; line-height: 18px; text-align: center">
          Wellmet is run by {{ operator_name }}.<br>
          Need a hand? Write to <a href="mailto:{{ support_email }}" style="color: #2C3D5B">{{ support_email }}</a>.
        </td>
      </tr>
    </table>
  </body>
</html>
