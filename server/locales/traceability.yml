_version: 2

origin.title:
  en: Lot %{code}
  es: Lote %{code}
origin.description:
  en: Where these grapes come from, as recorded in our vineyard.
  es: De dónde vienen estas uvas, según los registros de nuestro viñedo.
origin.plot:
  en: Vineyard plot
  es: Parcela
origin.variety:
  en: Variety
  es: Variedad
origin.harvest_date:
  en: Harvested
  es: Vendimia
origin.weight:
  en: Weight
  es: Peso
origin.sugar:
  en: Sugar
  es: Azúcar
origin.stages:
  en: The season
  es: La campaña
origin.samples:
  en: Ripening
  es: Maduración
origin.sprays:
  en: Recorded treatments
  es: Tratamientos registrados
origin.date:
  en: Date
  es: Fecha
origin.stage:
  en: Stage
  es: Estado
origin.ph:
  en: pH
  es: pH
origin.acidity:
  en: Acidity
  es: Acidez
origin.product:
  en: Product
  es: Producto
origin.active_substance:
  en: Active substance
  es: Materia activa
origin.budburst:
  en: Budburst
  es: Brotación
origin.flowering:
  en: Flowering
  es: Floración
origin.fruit_set:
  en: Fruit set
  es: Cuajado
origin.veraison:
  en: Veraison
  es: Envero
origin.ripe:
  en: Ripe for harvest
  es: Madurez
origin.share:
  en: Share this lot
  es: Comparte este lote
origin.qr_code:
  en: QR code of this page
  es: Código QR de esta página
origin.month_names:
  en: Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec
  es: ene feb mar abr may jun jul ago sept oct nov dic
origin.decimal_separator:
  en: '.'
  es: ','
