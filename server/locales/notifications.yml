_version: 2

notification_mail.date_format:
  en: '%-d %b %Y'
  es: '%d/%m/%Y'
  pt: '%d/%m/%Y'
  it: '%d/%m/%Y'
  fr: '%d/%m/%Y'
notification_mail.open_record:
  en: Open in Headland
  es: Abrir en Headland
  pt: Abrir no Headland
  it: Apri in Headland
  fr: Ouvrir dans Headland
notification_mail.open_inbox:
  en: Open notifications
  es: Abrir notificaciones
  pt: Abrir notificações
  it: Apri le notifiche
  fr: Ouvrir les notifications
notification_mail.footer:
  en: You get this e-mail as a member of %{company}. Choose what you receive in the app, under Settings, Notifications.
  es: Recibes este correo como miembro de %{company}. Elige qué recibes en la aplicación, en Ajustes, Notificaciones.
  pt: Recebe este e-mail como membro de %{company}. Escolha o que recebe na aplicação, em Definições, Notificações.
  it: Ricevi questa e-mail come membro di %{company}. Scegli cosa ricevere nell’app, in Impostazioni, Notifiche.
  fr: Vous recevez cet e-mail en tant que membre de %{company}. Choisissez ce que vous recevez dans l’application, sous Réglages, Notifications.
notification_mail.digest.title:
  en: '%{title}, and %{count} more'
  es: '%{title}, y %{count} más'
  pt: '%{title}, e mais %{count}'
  it: '%{title}, e %{count} in più'
  fr: '%{title}, et %{count} de plus'
notification_mail.digest.detail:
  en: You have %{count} new notifications.
  es: Tienes %{count} notificaciones nuevas.
  pt: Tem %{count} novas notificações.
  it: Hai %{count} nuove notifiche.
  fr: Vous avez %{count} nouvelles notifications.
notification_mail.digest.truncated:
  en: You have %{count} new notifications. These are the first %{listed_count}.
  es: Tienes %{count} notificaciones nuevas. Estas son las %{listed_count} primeras.
  pt: Tem %{count} novas notificações. Estas são as primeiras %{listed_count}.
  it: Hai %{count} nuove notifiche. Queste sono le prime %{listed_count}.
  fr: Vous avez %{count} nouvelles notifications. Voici les %{listed_count} premières.
notification_mail.alert.title:
  en: '%{device} is at %{value}'
  es: '%{device} marca %{value}'
  pt: '%{device} marca %{value}'
  it: '%{device} segna %{value}'
  fr: '%{device} indique %{value}'
notification_mail.alert.above:
  en: '%{metric} is above the limit of %{limit}.'
  es: '%{metric}: por encima del límite de %{limit}.'
  pt: '%{metric}: acima do limite de %{limit}.'
  it: '%{metric}: sopra la soglia di %{limit}.'
  fr: '%{metric} : au-dessus du seuil de %{limit}.'
notification_mail.alert.below:
  en: '%{metric} is below the limit of %{limit}.'
  es: '%{metric}: por debajo del límite de %{limit}.'
  pt: '%{metric}: abaixo do limite de %{limit}.'
  it: '%{metric}: sotto la soglia di %{limit}.'
  fr: '%{metric} : sous le seuil de %{limit}.'
notification_mail.offline.title:
  en: '%{device} is offline'
  es: '%{device} está sin conexión'
  pt: '%{device} está sem ligação'
  it: '%{device} è offline'
  fr: '%{device} est hors ligne'
notification_mail.offline.detail:
  en: It last reported on %{date} at %{time}.
  es: Envió datos por última vez el %{date} a las %{time}.
  pt: Enviou dados pela última vez em %{date}, às %{time}.
  it: Ha trasmesso l’ultima volta il %{date} alle %{time}.
  fr: Sa dernière transmission date du %{date} à %{time}.
notification_mail.frost.one:
  en: Frost risk on %{plot}
  es: Riesgo de helada en %{plot}
  pt: Risco de geada em %{plot}
  it: Rischio di gelata su %{plot}
  fr: Risque de gel sur %{plot}
notification_mail.frost.other:
  en: Frost risk on %{count} plots
  es: Riesgo de helada en %{count} parcelas
  pt: Risco de geada em %{count} parcelas
  it: Rischio di gelata su %{count} appezzamenti
  fr: Risque de gel sur %{count} parcelles
notification_mail.frost.detail:
  en: The forecast for %{plot} drops to %{t_min} by the morning of %{date}.
  es: La previsión para %{plot} baja a %{t_min} en la madrugada del %{date}.
  pt: A previsão para %{plot} desce a %{t_min} na madrugada de %{date}.
  it: La previsione per %{plot} scende a %{t_min} entro il mattino del %{date}.
  fr: La prévision pour %{plot} descend à %{t_min} au matin du %{date}.
notification_mail.task.one:
  en: 'New task: %{title}'
  es: 'Nueva tarea: %{title}'
  pt: 'Nova tarefa: %{title}'
  it: 'Nuova attività: %{title}'
  fr: 'Nouvelle tâche : %{title}'
notification_mail.task.other:
  en: You have %{count} new tasks
  es: Tienes %{count} tareas nuevas
  pt: Tem %{count} novas tarefas
  it: Hai %{count} nuove attività
  fr: Vous avez %{count} nouvelles tâches
notification_mail.task.detail_one:
  en: It is due on %{date}.
  es: Vence el %{date}.
  pt: Está prevista para %{date}.
  it: Scade il %{date}.
  fr: Elle est à faire pour le %{date}.
notification_mail.task.detail_other:
  en: The first is “%{title}”, due on %{date}.
  es: La primera es «%{title}» y vence el %{date}.
  pt: A primeira é «%{title}», prevista para %{date}.
  it: La prima è «%{title}» e scade il %{date}.
  fr: La première est « %{title} », à faire pour le %{date}.
notification_mail.trip.assigned:
  en: You have a new trip
  es: Tienes un viaje nuevo
  pt: Tem uma nova viagem
  it: Hai un nuovo viaggio
  fr: Vous avez une nouvelle tournée
notification_mail.trip.changed:
  en: Your trip has changed
  es: Tu viaje ha cambiado
  pt: A sua viagem foi alterada
  it: Il tuo viaggio è cambiato
  fr: Votre tournée a changé
notification_mail.trip.cancelled:
  en: Your trip was cancelled
  es: Tu viaje se ha cancelado
  pt: A sua viagem foi cancelada
  it: Il tuo viaggio è stato annullato
  fr: Votre tournée a été annulée
notification_mail.trip.aborted:
  en: Your trip was ended early
  es: Tu viaje se ha terminado antes de tiempo
  pt: A sua viagem foi interrompida
  it: Il tuo viaggio è stato interrotto
  fr: Votre tournée a été interrompue
notification_mail.trip.reassigned:
  en: Your trip was given to another driver
  es: Tu viaje se ha asignado a otro conductor
  pt: A sua viagem foi atribuída a outro motorista
  it: Il tuo viaggio è stato assegnato a un altro autista
  fr: Votre tournée a été confiée à un autre chauffeur
notification_mail.stop_failed:
  en: 'Stop failed: %{address}'
  es: 'Parada fallida: %{address}'
  pt: 'Paragem falhada: %{address}'
  it: 'Tappa fallita: %{address}'
  fr: 'Arrêt en échec : %{address}'
notification_mail.stop_report:
  en: '%{driver} sent stop results to review'
  es: '%{driver} ha enviado resultados de paradas para revisar'
  pt: '%{driver} enviou resultados de paragens para rever'
  it: '%{driver} ha inviato esiti di tappe da esaminare'
  fr: '%{driver} a transmis des résultats d’arrêts à examiner'
notification_mail.mention:
  en: '%{author} mentioned you in %{target}'
  es: '%{author} te ha mencionado en %{target}'
  pt: '%{author} mencionou o seu nome em %{target}'
  it: '%{author} ti ha menzionato in %{target}'
  fr: '%{author} a mentionné votre nom dans %{target}'
app_link.notification.heading:
  en: Continue in the app
  es: Continúa en la aplicación
  pt: Continue na aplicação
  it: Continua nell’app
  fr: Continuez dans l’application
app_link.notification.fallback:
  en: Open this e-mail on the phone where you use Headland, or open the app and look at your notifications.
  es: Abre este correo en el teléfono donde usas Headland, o abre la aplicación y mira tus notificaciones.
  pt: Abra este e-mail no telemóvel onde usa o Headland, ou abra a aplicação e veja as notificações.
  it: Apri questa e-mail sul telefono su cui usi Headland, oppure apri l’app e guarda le notifiche.
  fr: Ouvrez cet e-mail sur le téléphone où vous utilisez Headland, ou ouvrez l’application et consultez vos notifications.
