_version: 2

risk.no_weather:
  en: No weather data.
  es: Sin datos meteorológicos.
risk.no_stage:
  en: Record a growth stage to see this risk.
  es: Registra un estado fenológico para ver este riesgo.
risk.not_susceptible:
  en: The vines are not vulnerable at this stage.
  es: La viña no es vulnerable en este estado.
risk.no_frost:
  en: No frost expected; the lowest forecast is %{t_min} °C on %{date}.
  es: No se esperan heladas; la mínima prevista es de %{t_min} °C el %{date}.
risk.frost_forecast:
  en: A low of %{t_min} °C is forecast for %{date}; damage is likely at %{damage_temperature} °C, and cold spots can be several degrees below the forecast.
  es: Se prevé una mínima de %{t_min} °C el %{date}; hay daños a %{damage_temperature} °C, y las zonas frías pueden quedar varios grados por debajo de la previsión.
risk.no_infection:
  en: No recent or forecast spell of 10 mm of rain at 10 °C or more.
  es: No hay lluvias recientes ni previstas de 10 mm con 10 °C o más.
risk.infection_forecast:
  en: "%{rain_mm} mm of rain due by %{date} could start an infection."
  es: Los %{rain_mm} mm de lluvia previstos para el %{date} podrían iniciar una infección.
risk.incubating:
  en: "%{rain_mm} mm of rain by %{date} may have started an infection."
  es: Los %{rain_mm} mm de lluvia caídos hasta el %{date} pueden haber iniciado una infección.
risk.symptoms_due:
  en: "%{rain_mm} mm of rain by %{date} may have started an infection; look for oil spots from %{symptom_date}."
  es: Los %{rain_mm} mm de lluvia caídos hasta el %{date} pueden haber iniciado una infección; busca manchas de aceite desde el %{symptom_date}.
risk.pressure_index:
  en: Recent temperatures put disease pressure at %{index} out of 100.
  es: Las temperaturas recientes sitúan la presión de la enfermedad en %{index} sobre 100.

risk.decimal_separator:
  en: "."
  es: ","
risk.month_names:
  en: Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec
  es: ene feb mar abr may jun jul ago sept oct nov dic
