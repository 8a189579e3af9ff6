_version: 2

risk.no_weather:
  en: No weather data.
  es: Sin datos meteorológicos.
  pt: Sem dados meteorológicos.
  it: Nessun dato meteo.
  fr: Pas de données météo.
risk.no_stage:
  en: Record a growth stage to see this risk.
  es: Registra un estado fenológico para ver este riesgo.
  pt: Registe um estado fenológico para ver este risco.
  it: Registra una fase fenologica per vedere questo rischio.
  fr: Notez un stade phénologique pour voir ce risque.
risk.not_susceptible:
  en: The vines are not vulnerable at this stage.
  es: La viña no es vulnerable en este estado.
  pt: A vinha não é sensível neste estado.
  it: In questa fase la vite non è suscettibile.
  fr: La vigne n’est pas sensible à ce stade.
risk.no_frost:
  en: No frost expected; the lowest forecast is %{t_min} °C on %{date}.
  es: No se esperan heladas; la mínima prevista es de %{t_min} °C el %{date}.
  pt: Não se espera geada; a mínima prevista é de %{t_min} °C em %{date}.
  it: Non sono attese gelate; la minima prevista è di %{t_min} °C il %{date}.
  fr: Pas de gel attendu ; la minimale prévue est de %{t_min} °C le %{date}.
risk.frost_forecast:
  en: A low of %{t_min} °C is forecast for %{date}; damage is likely at %{damage_temperature} °C, and cold spots can be several degrees below the forecast.
  es: Se prevé una mínima de %{t_min} °C el %{date}; hay daños a %{damage_temperature} °C, y las zonas frías pueden quedar varios grados por debajo de la previsión.
  pt: Prevê-se uma mínima de %{t_min} °C em %{date}; são prováveis danos a %{damage_temperature} °C, e as zonas frias podem ficar vários graus abaixo da previsão.
  it: È prevista una minima di %{t_min} °C il %{date}; i danni sono probabili a %{damage_temperature} °C e le zone fredde possono scendere di vari gradi sotto la previsione.
  fr: Une minimale de %{t_min} °C est prévue le %{date} ; des dégâts sont probables à %{damage_temperature} °C, et les zones gélives peuvent descendre plusieurs degrés sous la prévision.
risk.no_infection:
  en: No recent or forecast spell of 10 mm of rain at 10 °C or more.
  es: No hay lluvias recientes ni previstas de 10 mm con 10 °C o más.
  pt: Sem episódios recentes ou previstos de 10 mm de chuva a 10 °C ou mais.
  it: Nessuna pioggia recente o prevista di 10 mm con almeno 10 °C.
  fr: Aucun épisode récent ou prévu de 10 mm de pluie à 10 °C ou plus.
risk.infection_forecast:
  en: "%{rain_mm} mm of rain due by %{date} could start an infection."
  es: Los %{rain_mm} mm de lluvia previstos para el %{date} podrían iniciar una infección.
  pt: Os %{rain_mm} mm de chuva previstos até %{date} podem iniciar uma infeção.
  it: '%{rain_mm} mm di pioggia previsti entro il %{date} potrebbero avviare un’infezione.'
  fr: Les %{rain_mm} mm de pluie attendus d’ici le %{date} pourraient provoquer une contamination.
risk.incubating:
  en: "%{rain_mm} mm of rain by %{date} may have started an infection."
  es: Los %{rain_mm} mm de lluvia caídos hasta el %{date} pueden haber iniciado una infección.
  pt: Os %{rain_mm} mm de chuva caídos até %{date} podem ter iniciado uma infeção.
  it: '%{rain_mm} mm di pioggia caduti entro il %{date} possono aver avviato un’infezione.'
  fr: Les %{rain_mm} mm de pluie tombés jusqu’au %{date} ont pu provoquer une contamination.
risk.symptoms_due:
  en: "%{rain_mm} mm of rain by %{date} may have started an infection; look for oil spots from %{symptom_date}."
  es: Los %{rain_mm} mm de lluvia caídos hasta el %{date} pueden haber iniciado una infección; busca manchas de aceite desde el %{symptom_date}.
  pt: Os %{rain_mm} mm de chuva caídos até %{date} podem ter iniciado uma infeção; procure manchas de óleo a partir de %{symptom_date}.
  it: '%{rain_mm} mm di pioggia caduti entro il %{date} possono aver avviato un’infezione; cerca le macchie d’olio dal %{symptom_date}.'
  fr: Les %{rain_mm} mm de pluie tombés jusqu’au %{date} ont pu provoquer une contamination ; cherchez des taches d’huile à partir du %{symptom_date}.
risk.pressure_index:
  en: Recent temperatures put disease pressure at %{index} out of 100.
  es: Las temperaturas recientes sitúan la presión de la enfermedad en %{index} sobre 100.
  pt: As temperaturas recentes colocam a pressão da doença em %{index} numa escala de 100.
  it: Le temperature recenti portano la pressione della malattia a %{index} su 100.
  fr: Les températures récentes portent la pression de la maladie à %{index} sur 100.
