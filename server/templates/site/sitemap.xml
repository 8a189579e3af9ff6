<?xml version="1.0" encoding="UTF-8"?>
<urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">
  {%- for page in layout.pages %}
  <url>
    <loc>{{ layout.build_canonical_url(page.slug) }}</loc>
    <lastmod>{{ page.published_at.0.to_rfc3339() }}</lastmod>
  </url>
  {%- endfor %}
</urlset>
