{#- Tables and inline styles, because mail clients drop style sheets and flexbox. -#}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f5f4f2;">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 480px; color: #33312e; font: 15px/1.5 Inter, Helvetica, Arial, sans-serif;">
      <tr>
        <td style="padding: 20px 28px; border-radius: 14px 14px 0 0; background: #191919;
          color: #ffffff; font-size: 22px; font-weight: 800;">
          Crew<span style="color: #ff8547;">fox</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 0 0 14px 14px; background: #ffffff;
          word-break: break-word;">
          <h1 style="margin: 0; color: #191919; font-size: 22px; line-height: 1.25;">
            {{ content.heading }}
          </h1>
          {% for paragraph in content.paragraphs %}
          <p style="margin: 16px 0 0;">{{ paragraph }}</p>
          {% endfor %}
          {% if content.code %}
          <p style="margin: 20px 0 0; padding: 12px; border-radius: 10px; background: #f5f4f2;
            color: #191919; font-size: 30px; font-weight: 800; letter-spacing: 8px;
            text-align: center;">{{ content.code }}</p>
          {% endif %}
          {% for link in content.links %}
          <a href="{{ link.url }}" style="display: block; margin-top: 16px; padding: 13px;
            border-radius: 10px; font-weight: 700; text-align: center; text-decoration: none;
            {{ 'background: #ce4a0b; color: #ffffff;' if loop.first else 'color: #b03f09;' }}">
            {{ link.label }}
          </a>
          {% endfor %}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 28px; color: #63605c; font-size: 13px; text-align: center;">
          {{ content.footer }}
        </td>
      </tr>
    </table>
  </body>
</html>
