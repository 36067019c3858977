{% extends "email/base.html" %}
{% macro detail_row(label, value, note) %}
<tr>
  <td width="64" valign="top" style="padding-top: 12px; color: #5B6A88; font-size: 13px">{{ label }}</td>
  <td style="padding-top: 12px; word-break: break-word">
    <div style="font-weight: 700">{{ value }}</div>
    <div style="color: #5B6A88; font-size: 14px; line-height: 20px">{{ note }}</div>
  </td>
</tr>
{% endmacro %}
{% block heading %}{{ content.heading }}{% endblock %}
{% block content %}
<p style="margin: 0; word-break: break-word">{{ content.introduction }}</p>
{% if content.highlight %}
<p style="margin: 20px 0 0; padding: 16px; border-radius: 14px; background: #FFF1C9; font-weight: 700; text-align: center; text-wrap: balance">{{ content.highlight }}</p>
{% endif %}
{% if event %}
<div style="margin-top: 20px; padding: 20px; border-radius: 14px; background: #F4F6FA">
  <div style="padding-bottom: 12px; border-bottom: 2px dashed #C5CEDF; font-size: 18px; font-weight: 800; word-break: break-word">{{ event.title }}</div>
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    {{ detail_row("When", event.date, event.time_range) }}
    {{ detail_row("Where", event.venue_name, event.address) }}
  </table>
</div>
<a href="{{ event.url }}" style="display: block; margin-top: 20px; padding: 15px 24px; border-radius: 27px; background: #2C3D5B; color: #FFFFFF; font-weight: 700; text-align: center; text-decoration: none">{{ content.link_label }}</a>
{% endif %}
{% if content.closing %}
<p style="margin: 20px 0 0; color: #5B6A88; font-size: 14px; line-height: 20px">{{ content.closing }}</p>
{% endif %}
{% if has_toggle %}
<p style="margin: 20px 0 0; padding-top: 16px; border-top: 1px solid #E5EAF2; color: #5B6A88; font-size: 13px; line-height: 18px">To stop these e-mails, open Account in the app and turn off “Matches and messages”.</p>
{% endif %}
{% endblock %}
