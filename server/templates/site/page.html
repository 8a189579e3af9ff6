<!doctype html>
<html lang="{{ site.language }}" class="{{ theme_class }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="{{ site.accent_color }}">
  {%- if mode == RenderMode::Preview %}
  <meta http-equiv="Content-Security-Policy" content="{{ security_policy }}">
  {%- else if let Some(logo) = logo %}
  <link rel="icon" href="{{ logo.get_smallest_url() }}">
  {%- else %}
  <link rel="icon" type="image/svg+xml" href="{{ site_url }}/icon.svg">
  {%- endif %}
  <title>{{ content.title }}{% if content.title != site.name %} · {{ site.name }}{% endif %}</title>
  {%- if mode == RenderMode::Public %}
  <link rel="canonical" href="{{ canonical_url }}">
  <link rel="sitemap" type="application/xml" href="{{ site_url }}/sitemap.xml">
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="{{ site.name }}">
  <meta property="og:title" content="{{ content.title }}">
  <meta property="og:url" content="{{ canonical_url }}">
  {%- if let Some(description) = meta_description %}
  <meta name="description" content="{{ description }}">
  <meta property="og:description" content="{{ description }}">
  {%- endif %}
  {%- if let Some(image) = share_image %}
  <meta property="og:image" content="{{ image.url }}">
  <meta property="og:image:width" content="{{ image.width }}">
  <meta property="og:image:height" content="{{ image.height }}">
  {%- endif %}
  <meta name="twitter:card" content="summary{% if cover.is_some() %}_large_image{% endif %}">
  {%- else %}
  <meta name="robots" content="noindex">
  {%- endif %}
  <style>{{ stylesheet|safe }}</style>
</head>
<body>
  <a class="skip-link" href="#content">{{ texts.get_text("skip_to_content") }}</a>
  <header class="site-header">
    <div class="container">
      <a class="brand" href="{{ site_url }}">
        {%- if let Some(logo) = logo %}
        <img src="{{ logo.get_smallest_url() }}" alt="" width="{{ logo.width }}" height="{{ logo.height }}"{% if logo.is_wordmark() %} class="wordmark"{% endif %}>
        {%- endif %}
        <span>{{ site.name }}</span>
      </a>
      {%- if menu.len() > 1 %}
      <nav class="inline-menu" aria-label="{{ texts.get_text("menu") }}">{% include "site/menu.html" %}</nav>
      <details class="dropdown-menu">
        <summary>{{ texts.get_text("menu") }}</summary>
        <nav aria-label="{{ texts.get_text("menu") }}">{% include "site/menu.html" %}</nav>
      </details>
      {%- endif %}
    </div>
  </header>

  {%- if mode == RenderMode::NotFound %}
  <main id="content" class="error container">
    <p class="status">404</p>
    {% include "site/heading.html" %}
    <p class="actions"><a href="{{ site_url }}">{{ texts.get_text("not_found.action") }}</a></p>
  </main>
  {%- else %}
  <main id="content">
    <header class="hero{% if is_home %} home{% endif %}{% if cover.is_some() %} with-cover{% endif %}">
      {%- if let Some(cover) = cover %}
      <img src="{{ cover.url }}" alt="" width="{{ cover.width }}" height="{{ cover.height }}" fetchpriority="high">
      {%- endif %}
      <div class="hero-text">
        <div class="container">{% include "site/heading.html" %}</div>
      </div>
    </header>
    <article class="prose">{{ body_html|safe }}{{ content.trusted_html|safe }}</article>
  </main>
  {%- endif %}

  {% include "site/footer.html" %}
</body>
</html>
