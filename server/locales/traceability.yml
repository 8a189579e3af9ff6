_version: 2

origin.title:
  en: Lot %{code}
  es: Lote %{code}
  pt: Lote %{code}
  it: Lotto %{code}
  fr: Lot %{code}
origin.description:
  en: Where these grapes come from, as recorded in our vineyard.
  es: De dónde vienen estas uvas, según los registros de nuestro viñedo.
  pt: De onde vêm estas uvas, segundo os registos da nossa vinha.
  it: Da dove viene quest’uva, secondo i registri del nostro vigneto.
  fr: D’où vient ce raisin, d’après les registres de notre vignoble.
origin.plot:
  en: Vineyard plot
  es: Parcela
  pt: Parcela
  it: Appezzamento
  fr: Parcelle
origin.variety:
  en: Variety
  es: Variedad
  pt: Casta
  it: Vitigno
  fr: Cépage
origin.harvest_date:
  en: Harvested
  es: Vendimia
  pt: Vindima
  it: Vendemmia
  fr: Vendange
origin.weight:
  en: Weight
  es: Peso
  pt: Peso
  it: Peso
  fr: Poids
origin.sugar:
  en: Sugar
  es: Azúcar
  pt: Açúcar
  it: Zuccheri
  fr: Sucre
origin.stages:
  en: The season
  es: La campaña
  pt: A campanha
  it: L’annata
  fr: La campagne
origin.samples:
  en: Ripening
  es: Maduración
  pt: Maturação
  it: Maturazione
  fr: Maturation
origin.sprays:
  en: Recorded treatments
  es: Tratamientos registrados
  pt: Tratamentos registados
  it: Trattamenti registrati
  fr: Traitements enregistrés
origin.date:
  en: Date
  es: Fecha
  pt: Data
  it: Data
  fr: Date
origin.stage:
  en: Stage
  es: Estado
  pt: Estado
  it: Fase
  fr: Stade
origin.ph:
  en: pH
  es: pH
  pt: pH
  it: pH
  fr: pH
origin.acidity:
  en: Acidity
  es: Acidez
  pt: Acidez
  it: Acidità
  fr: Acidité
origin.product:
  en: Product
  es: Producto
  pt: Produto
  it: Prodotto
  fr: Produit
origin.active_substance:
  en: Active substance
  es: Sustancia activa
  pt: Substância ativa
  it: Sostanza attiva
  fr: Substance active
origin.budburst:
  en: Budburst
  es: Brotación
  pt: Abrolhamento
  it: Germogliamento
  fr: Débourrement
origin.flowering:
  en: Flowering
  es: Floración
  pt: Floração
  it: Fioritura
  fr: Floraison
origin.fruit_set:
  en: Fruit set
  es: Cuajado
  pt: Alimpa
  it: Allegagione
  fr: Nouaison
origin.veraison:
  en: Veraison
  es: Envero
  pt: Pintor
  it: Invaiatura
  fr: Véraison
origin.ripe:
  en: Ripe for harvest
  es: Madurez
  pt: Uva madura
  it: Maturità di raccolta
  fr: Maturité
origin.share:
  en: Share this lot
  es: Comparte este lote
  pt: Partilhe este lote
  it: Condividi questo lotto
  fr: Partager ce lot
origin.qr_code:
  en: QR code of this page
  es: Código QR de esta página
  pt: Código QR desta página
  it: Codice QR di questa pagina
  fr: QR code de cette page
