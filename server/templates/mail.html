<!doctype html>
<html lang="{{ content.locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ content.subject }}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F6F7F3;color:#13201A;font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
  {#- Mail apps show the first text of the body beside the subject. #}
  {%- if let Some(preheader) = content.paragraphs.first() %}
  <div style="display:none;max-height:0;overflow:hidden">{{ preheader }}</div>
  {%- endif %}
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;word-break:break-word">
    <tr>
      <td style="padding:24px 28px;border-radius:24px 24px 0 0;background:#12291F;color:#FFFFFF;font-size:22px;font-weight:800">
        <span style="display:inline-block;padding:8px 8px 7px;margin-right:8px;border-radius:10px;background:#1B6B47;vertical-align:middle"><span style="display:block;width:6px;height:14px;border:7px double #FFFFFF;border-bottom:0;border-radius:12px 12px 0 0"></span></span>
        <span style="vertical-align:middle">Headland</span>
      </td>
    </tr>
    <tr>
      <td style="padding:28px;border:1px solid #DFE4DA;border-top:0;border-radius:0 0 24px 24px;background:#FFFFFF">
        <h1 style="margin:0 0 12px;font-size:22px;line-height:28px">{{ content.heading }}</h1>
        {% for paragraph in content.paragraphs %}
        <p style="margin:0 0 16px;color:#44534B;font-size:15px;line-height:22px">{{ paragraph }}</p>
        {% endfor %}
        {% if let Some(code) = content.code %}
        <p style="margin:0 0 16px;padding:18px 0;border-radius:14px;background:#ECEFE8;font-size:34px;font-weight:800;letter-spacing:8px;text-align:center">{{ code }}</p>
        {% endif %}
        {% for item in items %}
        <a href="{{ item.url }}" style="display:block;margin:0 0 12px;padding:14px 16px;border:1px solid #DFE4DA;border-radius:14px;text-decoration:none">
          <span style="display:block;color:#13201A;font-size:15px;line-height:22px;font-weight:600">{{ item.title }}</span>
          <span style="display:block;color:#44534B;font-size:14px;line-height:20px">{{ item.detail }}</span>
        </a>
        {% endfor %}
        <a href="{{ content.link.url }}" style="display:block;padding:16px;border-radius:16px;background:#1B6B47;color:#FFFFFF;font-size:16px;font-weight:600;text-align:center;text-decoration:none">{{ content.link.label }}</a>
      </td>
    </tr>
    <tr>
      <td style="padding:16px 28px;color:#5C6B62;font-size:13px;line-height:18px;text-align:center">{{ content.footer }}</td>
    </tr>
  </table>
</body>
</html>
