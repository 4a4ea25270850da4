{# Mail clients drop SVG and external styles, so the layout uses tables and inline styles. #}
<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ heading }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #1c1c1e !important; }
        .card { background: #2c2c2e !important; color: #ffffff !important; }
        .code { background: #16304f !important; color: #5aa7ff !important; }
        .footer { color: #aeaeb4 !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; padding: 24px 16px; background: #f2f2f7">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 480px; font: 16px/24px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
      <tr>
        <td style="padding-bottom: 16px">
          <span style="display: inline-block; padding: 3px; border-radius: 8px; background: #0b3f91">
            <span style="display: inline-block; padding: 3px 14px; border: 1px solid #ffffff; border-radius: 6px; color: #ffffff; font-size: 18px; font-weight: 700">Esquina</span>
          </span>
        </td>
      </tr>
      <tr>
        <td class="card" style="padding: 24px; border-radius: 16px; background: #ffffff; color: #1c1c1c; word-break: break-word">
          <h1 style="margin: 0; font-size: 22px; line-height: 28px">{{ heading }}</h1>
          {% for paragraph in paragraphs %}
          <p style="margin: 12px 0 0; white-space: pre-line">{{ paragraph }}</p>
          {% endfor %}
          {% if code %}
          <p class="code" style="margin: 20px 0 0; padding: 16px 0; border-radius: 12px; background: #eaf2fe; color: #0761e0; font-size: 34px; font-weight: 700; letter-spacing: 8px; line-height: 42px; text-align: center">{{ code }}</p>
          {% endif %}
        </td>
      </tr>
      {% if footer %}
      <tr>
        <td class="footer" style="padding: 16px 8px 0; color: #66666c; font-size: 13px; line-height: 18px">{{ footer }}</td>
      </tr>
      {% endif %}
    </table>
  </body>
</html>
