_version: 2

site.home:
  en: Home
  es: Inicio
site.menu:
  en: Menu
  es: Menú
site.pages:
  en: Explore
  es: Secciones
site.contact:
  en: Contact
  es: Contacto
site.skip_to_content:
  en: Skip to content
  es: Saltar al contenido
site.not_found.title:
  en: Page not found
  es: Página no encontrada
site.not_found.description:
  en: This page may have moved, or the address may be mistyped.
  es: Puede que la página se haya movido o que la dirección esté mal escrita.
site.not_found.action:
  en: Go to the home page
  es: Ir a la página de inicio
