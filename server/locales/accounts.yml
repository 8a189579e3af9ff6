_version: 2

sign_in_mail.subject:
  en: '%{code} is your Headland sign-in code'
  es: '%{code} es tu código de acceso a Headland'
sign_in_mail.heading:
  en: Sign in to Headland
  es: Inicia sesión en Headland
sign_in_mail.body:
  en: Enter this code in the app, or tap the button on your phone. It works once, for 10 minutes.
  es: Introduce este código en la aplicación o toca el botón desde tu teléfono. Sirve una sola vez durante 10 minutos.
sign_in_mail.button:
  en: Sign in
  es: Iniciar sesión
sign_in_mail.footer:
  en: If you didn't ask to sign in, you can ignore this e-mail. Never share the code.
  es: Si no has pedido iniciar sesión, puedes ignorar este correo. No compartas nunca el código.

invitation_mail.subject:
  en: Join %{company} on Headland
  es: Únete a %{company} en Headland
invitation_mail.body:
  en: '%{inviter} invited you to work with %{company}. Your role: %{role}.'
  es: '%{inviter} te ha invitado a trabajar con %{company}. Tu rol: %{role}.'
invitation_mail.instructions:
  en: Open the invitation on your phone and sign in with %{email}. You don't need a password.
  es: Abre la invitación en tu teléfono e inicia sesión con %{email}. No necesitas contraseña.
invitation_mail.button:
  en: Open invitation
  es: Abrir invitación
invitation_mail.footer:
  en: If you don't know this company, you can ignore this e-mail.
  es: Si no conoces esta empresa, puedes ignorar este correo.

app_link.button:
  en: Open Headland
  es: Abrir Headland
app_link.fallback_heading:
  en: Is the app not on this device?
  es: ¿La aplicación no está en este dispositivo?
app_link.sign_in.heading:
  en: Sign in to Headland
  es: Inicia sesión en Headland
app_link.sign_in.fallback:
  en: Open Headland on your phone and enter the 6-digit code from the same e-mail.
  es: Abre Headland en tu teléfono e introduce el código de 6 dígitos del mismo correo.
app_link.invitation.heading:
  en: Your team is waiting for you
  es: Tu equipo te está esperando
app_link.invitation.fallback:
  en: Install Headland on your phone and sign in with the address that received the invitation. You join the company as soon as you sign in.
  es: Instala Headland en tu teléfono e inicia sesión con la dirección que recibió la invitación. Te unirás a la empresa al iniciar sesión.

role.admin:
  en: Administrator
  es: Administrador
role.manager:
  en: Operations manager
  es: Responsable de operaciones
role.field:
  en: Field worker
  es: Personal de campo
role.driver:
  en: Driver
  es: Conductor
role.web:
  en: Web editor
  es: Editor web
