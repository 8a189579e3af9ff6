_version: 2

metric.soil_moisture:
  en: Soil moisture
  es: Humedad del suelo
  pt: Humidade do solo
  it: Umidità del suolo
  fr: Humidité du sol
metric.soil_temperature:
  en: Soil temperature
  es: Temperatura del suelo
  pt: Temperatura do solo
  it: Temperatura del suolo
  fr: Température du sol
metric.soil_conductivity:
  en: Soil conductivity
  es: Conductividad del suelo
  pt: Condutividade do solo
  it: Conducibilità del suolo
  fr: Conductivité du sol
metric.air_temperature:
  en: Air temperature
  es: Temperatura del aire
  pt: Temperatura do ar
  it: Temperatura dell’aria
  fr: Température de l’air
metric.air_humidity:
  en: Air humidity
  es: Humedad del aire
  pt: Humidade do ar
  it: Umidità dell’aria
  fr: Humidité de l’air
metric.daily_rainfall:
  en: Rainfall
  es: Lluvia
  pt: Precipitação
  it: Pioggia
  fr: Pluie
metric.rain_rate:
  en: Rain rate
  es: Intensidad de lluvia
  pt: Intensidade da chuva
  it: Intensità di pioggia
  fr: Intensité de pluie
metric.wind_speed:
  en: Wind speed
  es: Velocidad del viento
  pt: Velocidade do vento
  it: Velocità del vento
  fr: Vitesse du vent
metric.wind_gust:
  en: Wind gust
  es: Racha de viento
  pt: Rajada de vento
  it: Raffica di vento
  fr: Rafale de vent
metric.wind_direction:
  en: Wind direction
  es: Dirección del viento
  pt: Direção do vento
  it: Direzione del vento
  fr: Direction du vent
metric.air_pressure:
  en: Air pressure
  es: Presión atmosférica
  pt: Pressão atmosférica
  it: Pressione atmosferica
  fr: Pression atmosphérique
metric.solar_radiation:
  en: Solar radiation
  es: Radiación solar
  pt: Radiação solar
  it: Radiazione solare
  fr: Rayonnement solaire
metric.leaf_wetness:
  en: Leaf wetness
  es: Humectación foliar
  pt: Humectação foliar
  it: Bagnatura fogliare
  fr: Humectation foliaire
metric.temperature:
  en: Temperature
  es: Temperatura
  pt: Temperatura
  it: Temperatura
  fr: Température
metric.level:
  en: Level
  es: Nivel
  pt: Nível
  it: Livello
  fr: Niveau
metric.pressure:
  en: Pressure
  es: Presión
  pt: Pressão
  it: Pressione
  fr: Pression
metric.flow_total:
  en: Volume
  es: Volumen
  pt: Volume
  it: Volume
  fr: Volume
metric.running:
  en: Running
  es: En marcha
  pt: Em marcha
  it: In funzione
  fr: En marche
metric.piece_count:
  en: Pieces
  es: Piezas
  pt: Peças
  it: Pezzi
  fr: Pièces
metric.power:
  en: Power
  es: Potencia
  pt: Potência
  it: Potenza
  fr: Puissance
metric.energy:
  en: Energy
  es: Energía
  pt: Energia
  it: Energia
  fr: Énergie
metric.vibration:
  en: Vibration
  es: Vibración
  pt: Vibração
  it: Vibrazione
  fr: Vibration
metric.speed:
  en: Speed
  es: Velocidad
  pt: Velocidade
  it: Velocità
  fr: Vitesse
metric.battery_level:
  en: Battery
  es: Batería
  pt: Bateria
  it: Batteria
  fr: Batterie
metric.battery_voltage:
  en: Battery voltage
  es: Tensión de la batería
  pt: Tensão da bateria
  it: Tensione della batteria
  fr: Tension de la batterie
