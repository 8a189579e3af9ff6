<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{{ heading }}</title>
  <style>
    body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: linear-gradient(#12291F, #1B6B47); color: #13201A; font: 15px/22px Inter, system-ui, sans-serif; }
    main { box-sizing: border-box; width: min(420px, 100% - 32px); padding: 28px; border-radius: 24px; background: #FFFFFF; }
    h1 { margin: 16px 0 20px; font-size: 24px; line-height: 30px; }
    h2 { margin: 24px 0 4px; font-size: 15px; }
    a { display: block; padding: 16px; border-radius: 16px; background: #1B6B47; color: #FFFFFF; font-size: 16px; font-weight: 600; text-align: center; text-decoration: none; }
    p { margin: 0; color: #44534B; }
  </style>
</head>
<body>
  <main>
    <svg width="48" height="48" viewBox="0 0 48 48" role="img" aria-label="Headland"><rect width="48" height="48" rx="13" fill="#1B6B47"/><path d="M11 37V23a13 13 0 0 1 26 0v14M18.5 37V23a5.5 5.5 0 0 1 11 0v14" fill="none" stroke="#fff" stroke-width="3.4" stroke-linecap="round"/></svg>
    <h1>{{ heading }}</h1>
    <a href="{{ app_url }}">{{ button_label }}</a>
    <h2>{{ fallback_heading }}</h2>
    <p>{{ fallback_text }}</p>
  </main>
</body>
</html>
