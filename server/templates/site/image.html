<img src="{{ source.url }}" alt="{{ alt_text }}" width="{{ source.width }}" height="{{ source.height }}" loading="lazy"
  {%- if let Some(srcset) = source.build_srcset() %} srcset="{{ srcset }}" sizes="(min-width: 64rem) 64rem, 100vw"{% endif %}>
