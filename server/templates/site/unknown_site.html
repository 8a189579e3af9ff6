<!doctype html>
<html lang="{{ texts.locale }}" class="modern">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{{ texts.get_text("not_found.title") }}</title>
  <style>{{ stylesheet|safe }}</style>
</head>
<body>
  <main class="error container">
    <p class="status">404</p>
    <h1>{{ texts.get_text("not_found.title") }}</h1>
    <p class="lead">{{ texts.get_text("not_found.description") }}</p>
  </main>
</body>
</html>
