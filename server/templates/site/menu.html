<ul>
  {%- for item in menu %}
  <li><a href="{{ item.url }}"{% if item.is_current %} aria-current="page"{% endif %}>
    {%- if item.is_labelled_home %}{{ texts.get_text("home") }}{% else %}{{ item.title }}{% endif -%}
  </a></li>
  {%- endfor %}
</ul>
