<footer class="site-footer">
  <div class="container columns">
    <div>
      <a class="brand" href="{{ site_url }}">{{ site.name }}</a>
      {%- if let Some(description) = site.description %}
      <p>{{ description }}</p>
      {%- endif %}
    </div>
    {%- if menu.len() > 1 %}
    <nav aria-labelledby="footer-pages">
      <h2 id="footer-pages">{{ texts.get_text("pages") }}</h2>
      {% include "site/menu.html" %}
    </nav>
    {%- endif %}
    {%- if site.address.is_some() || site.phone.is_some() || site.email.is_some() %}
    <div>
      <h2>{{ texts.get_text("contact") }}</h2>
      <address>
        {%- if let Some(address) = site.address %}
        <span>{{ address }}</span>
        {%- endif %}
        {%- if let Some(phone) = site.phone %}
        {% if let Some(url) = phone_url %}<a href="{{ url }}">{{ phone }}</a>{% else %}<span>{{ phone }}</span>{% endif %}
        {%- endif %}
        {%- if let Some(email) = site.email %}
        <a href="mailto:{{ email }}">{{ email }}</a>
        {%- endif %}
      </address>
    </div>
    {%- endif %}
  </div>
  <div class="container legal">
    <span>© {{ site.name }}</span>
    {%- for item in footer_menu %}
    <a href="{{ item.url }}">{{ item.title }}</a>
    {%- endfor %}
  </div>
</footer>
