_version: 2

format.decimal_separator:
  en: '.'
  es: ','
  pt: ','
  it: ','
  fr: ','
format.month_names:
  en: Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec
  es: ene feb mar abr may jun jul ago sept oct nov dic
  pt: jan fev mar abr mai jun jul ago set out nov dez
  it: gen feb mar apr mag giu lug ago set ott nov dic
  fr: janvier février mars avril mai juin juillet août septembre octobre novembre décembre
