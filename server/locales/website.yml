_version: 2

site.home:
  en: Home
  es: Inicio
  pt: Início
  it: Home
  fr: Accueil
site.menu:
  en: Menu
  es: Menú
  pt: Menu
  it: Menu
  fr: Menu
site.pages:
  en: Explore
  es: Secciones
  pt: Secções
  it: Esplora
  fr: Rubriques
site.contact:
  en: Contact
  es: Contacto
  pt: Contacto
  it: Contatti
  fr: Contact
site.skip_to_content:
  en: Skip to content
  es: Saltar al contenido
  pt: Saltar para o conteúdo
  it: Vai al contenuto
  fr: Aller au contenu
site.not_found.title:
  en: Page not found
  es: Página no encontrada
  pt: Página não encontrada
  it: Pagina non trovata
  fr: Page introuvable
site.not_found.description:
  en: This page may have moved, or the address may be mistyped.
  es: Puede que la página se haya movido o que la dirección esté mal escrita.
  pt: A página pode ter mudado de lugar ou o endereço pode estar mal escrito.
  it: La pagina potrebbe essere stata spostata o l’indirizzo potrebbe essere errato.
  fr: Cette page a peut-être été déplacée, ou l’adresse est mal saisie.
site.not_found.action:
  en: Go to the home page
  es: Ir a la página de inicio
  pt: Ir para a página inicial
  it: Vai alla pagina iniziale
  fr: Aller à la page d’accueil
