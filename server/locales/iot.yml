_version: 2

metric.soil_moisture:
  en: Soil moisture
  es: Humedad del suelo
metric.soil_temperature:
  en: Soil temperature
  es: Temperatura del suelo
metric.soil_conductivity:
  en: Soil conductivity
  es: Conductividad del suelo
metric.air_temperature:
  en: Air temperature
  es: Temperatura del aire
metric.air_humidity:
  en: Air humidity
  es: Humedad del aire
metric.daily_rainfall:
  en: Rainfall
  es: Lluvia
metric.rain_rate:
  en: Rain rate
  es: Intensidad de lluvia
metric.wind_speed:
  en: Wind speed
  es: Velocidad del viento
metric.wind_gust:
  en: Wind gust
  es: Racha de viento
metric.wind_direction:
  en: Wind direction
  es: Dirección del viento
metric.air_pressure:
  en: Air pressure
  es: Presión atmosférica
metric.solar_radiation:
  en: Solar radiation
  es: Radiación solar
metric.leaf_wetness:
  en: Leaf wetness
  es: Humectación foliar
metric.temperature:
  en: Temperature
  es: Temperatura
metric.level:
  en: Level
  es: Nivel
metric.pressure:
  en: Pressure
  es: Presión
metric.flow_total:
  en: Volume
  es: Volumen
metric.running:
  en: Running
  es: En marcha
metric.piece_count:
  en: Pieces
  es: Piezas
metric.power:
  en: Power
  es: Potencia
metric.energy:
  en: Energy
  es: Energía
metric.vibration:
  en: Vibration
  es: Vibración
metric.speed:
  en: Speed
  es: Velocidad
metric.battery_level:
  en: Battery
  es: Batería
metric.battery_voltage:
  en: Battery voltage
  es: Tensión de la batería
