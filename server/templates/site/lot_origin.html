{%- let facts = self.list_facts() %}
{%- if !facts.is_empty() %}
<dl>
  {%- for (label, value) in facts %}
  <div>
    <dt>{{ label }}</dt>
    <dd>{{ value }}</dd>
  </div>
  {%- endfor %}
</dl>
{%- endif %}
{%- for table in self.list_tables() %}
<h2>{{ table.title }}</h2>
<div class="table" tabindex="0" role="region" aria-label="{{ table.title }}">
  <table>
    <thead>
      <tr>{% for header in table.headers %}<th scope="col">{{ header }}</th>{% endfor %}</tr>
    </thead>
    <tbody>
      {%- for row in table.rows %}
      <tr>{% for cell in row %}<td>{{ cell }}</td>{% endfor %}</tr>
      {%- endfor %}
    </tbody>
  </table>
</div>
{%- endfor %}
<h2>{{ self.get_text("share") }}</h2>
<p><img src="{{ url }}/qr-code.svg" alt="{{ self.get_text("qr_code") }}" width="180" height="180"></p>
