<h1>{{ content.title }}</h1>
{%- if let Some(description) = content.description %}
<p class="lead">{{ description }}</p>
{%- endif %}
