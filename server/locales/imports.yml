_version: 2

import.plot_name:
  en: Plot %{number}
  es: Parcela %{number}
  pt: Parcela %{number}
  it: Appezzamento %{number}
  fr: Parcelle %{number}
