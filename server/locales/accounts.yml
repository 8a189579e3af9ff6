_version: 2

sign_in_mail.subject:
  en: '%{code} is your Headland sign-in code'
  es: '%{code} es tu código de acceso a Headland'
  pt: '%{code} é o seu código de acesso ao Headland'
  it: '%{code} è il tuo codice di accesso a Headland'
  fr: '%{code} est votre code de connexion à Headland'
sign_in_mail.heading:
  en: Sign in to Headland
  es: Inicia sesión en Headland
  pt: Inicie sessão no Headland
  it: Accedi a Headland
  fr: Connectez-vous à Headland
sign_in_mail.body:
  en: Enter this code in the app, or tap the button on your phone. It works once, for 10 minutes.
  es: Introduce este código en la aplicación o toca el botón desde tu teléfono. Sirve una sola vez durante 10 minutos.
  pt: Introduza este código na aplicação ou toque no botão a partir do telemóvel. É válido uma única vez, durante 10 minutos.
  it: Inserisci questo codice nell’app o tocca il pulsante dal telefono. Vale una sola volta, per 10 minuti.
  fr: Saisissez ce code dans l’application, ou touchez le bouton sur votre téléphone. Il est valable une fois, pendant 10 minutes.
sign_in_mail.button:
  en: Sign in
  es: Iniciar sesión
  pt: Iniciar sessão
  it: Accedi
  fr: Se connecter
sign_in_mail.footer:
  en: If you didn't ask to sign in, you can ignore this e-mail. Never share the code.
  es: Si no has pedido iniciar sesión, puedes ignorar este correo. No compartas nunca el código.
  pt: Se não pediu para iniciar sessão, pode ignorar este e-mail. Nunca partilhe o código.
  it: Se non hai chiesto di accedere, puoi ignorare questa e-mail. Non condividere mai il codice.
  fr: Si vous n’avez pas demandé à vous connecter, ignorez cet e-mail. Ne communiquez jamais le code.

invitation_mail.subject:
  en: Join %{company} on Headland
  es: Únete a %{company} en Headland
  pt: Junte-se a %{company} no Headland
  it: Unisciti a %{company} su Headland
  fr: Rejoignez %{company} sur Headland
invitation_mail.body:
  en: '%{inviter} invited you to work with %{company}. Your role: %{role}.'
  es: '%{inviter} te ha invitado a trabajar con %{company}. Tu rol: %{role}.'
  pt: '%{inviter} enviou-lhe um convite para trabalhar com %{company}. A sua função: %{role}.'
  it: '%{inviter} ti invita a lavorare con %{company}. Il tuo ruolo: %{role}.'
  fr: '%{inviter} vous invite à travailler avec %{company}. Votre rôle : %{role}.'
invitation_mail.instructions:
  en: Open the invitation on your phone and sign in with %{email}. You don't need a password.
  es: Abre la invitación en tu teléfono e inicia sesión con %{email}. No necesitas contraseña.
  pt: Abra o convite no telemóvel e inicie sessão com %{email}. Não precisa de palavra-passe.
  it: Apri l’invito sul telefono e accedi con %{email}. Non serve una password.
  fr: Ouvrez l’invitation sur votre téléphone et connectez-vous avec %{email}. Aucun mot de passe n’est nécessaire.
invitation_mail.button:
  en: Open invitation
  es: Abrir invitación
  pt: Abrir convite
  it: Apri l’invito
  fr: Ouvrir l’invitation
invitation_mail.footer:
  en: If you don't know this company, you can ignore this e-mail.
  es: Si no conoces esta empresa, puedes ignorar este correo.
  pt: Se não conhece esta empresa, pode ignorar este e-mail.
  it: Se non conosci questa azienda, puoi ignorare questa e-mail.
  fr: Si vous ne connaissez pas cette entreprise, ignorez cet e-mail.

app_link.button:
  en: Open Headland
  es: Abrir Headland
  pt: Abrir o Headland
  it: Apri Headland
  fr: Ouvrir Headland
app_link.fallback_heading:
  en: Is the app not on this device?
  es: ¿La aplicación no está en este dispositivo?
  pt: A aplicação não está neste dispositivo?
  it: L’app non è su questo dispositivo?
  fr: L’application n’est pas sur cet appareil ?
app_link.sign_in.heading:
  en: Sign in to Headland
  es: Inicia sesión en Headland
  pt: Inicie sessão no Headland
  it: Accedi a Headland
  fr: Connectez-vous à Headland
app_link.sign_in.fallback:
  en: Open Headland on your phone and enter the 6-digit code from the same e-mail.
  es: Abre Headland en tu teléfono e introduce el código de 6 dígitos del mismo correo.
  pt: Abra o Headland no telemóvel e introduza o código de 6 dígitos do mesmo e-mail.
  it: Apri Headland sul telefono e inserisci il codice a 6 cifre della stessa e-mail.
  fr: Ouvrez Headland sur votre téléphone et saisissez le code à 6 chiffres du même e-mail.
app_link.invitation.heading:
  en: Your team is waiting for you
  es: Tu equipo te está esperando
  pt: A sua equipa está à sua espera
  it: La tua squadra ti aspetta
  fr: Votre équipe vous attend
app_link.invitation.fallback:
  en: Install Headland on your phone and sign in with the address that received the invitation. You join the company as soon as you sign in.
  es: Instala Headland en tu teléfono e inicia sesión con la dirección que recibió la invitación. Te unirás a la empresa al iniciar sesión.
  pt: Instale o Headland no telemóvel e inicie sessão com o endereço que recebeu o convite. Adere à empresa assim que iniciar sessão.
  it: Installa Headland sul telefono e accedi con l’indirizzo che ha ricevuto l’invito. Entrerai nell’azienda appena effettui l’accesso.
  fr: Installez Headland sur votre téléphone et connectez-vous avec l’adresse qui a reçu l’invitation. Vous rejoignez l’entreprise dès votre connexion.

role.admin:
  en: Administrator
  es: Administrador
  pt: Administrador
  it: Amministratore
  fr: Administrateur
role.manager:
  en: Operations manager
  es: Responsable de operaciones
  pt: Gestor de operações
  it: Responsabile operativo
  fr: Responsable d’exploitation
role.field:
  en: Field worker
  es: Personal de campo
  pt: Operador de campo
  it: Operatore di campo
  fr: Agent de terrain
role.driver:
  en: Driver
  es: Conductor
  pt: Motorista
  it: Autista
  fr: Chauffeur
role.web:
  en: Web editor
  es: Editor web
  pt: Editor web
  it: Redattore web
  fr: Rédacteur web
