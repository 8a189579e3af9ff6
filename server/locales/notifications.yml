_version: 2

notification_mail.date_format:
  en: '%-d %b %Y'
  es: '%d/%m/%Y'
notification_mail.decimal_separator:
  en: '.'
  es: ','
notification_mail.open_record:
  en: Open in Headland
  es: Abrir en Headland
notification_mail.open_inbox:
  en: Open notifications
  es: Abrir notificaciones
notification_mail.footer:
  en: You get this e-mail as a member of %{company}. Choose what you receive in the app, under Settings, Notifications.
  es: Recibes este correo como miembro de %{company}. Elige qué recibes en la aplicación, en Ajustes, Notificaciones.
notification_mail.digest.title:
  en: '%{title}, and %{count} more'
  es: '%{title}, y %{count} más'
notification_mail.digest.detail:
  en: You have %{count} new notifications.
  es: Tienes %{count} notificaciones nuevas.
notification_mail.digest.truncated:
  en: You have %{count} new notifications. These are the first %{listed_count}.
  es: Tienes %{count} notificaciones nuevas. Estas son las %{listed_count} primeras.
notification_mail.alert.title:
  en: '%{device} is at %{value}'
  es: '%{device} marca %{value}'
notification_mail.alert.above:
  en: '%{metric} is above the limit of %{limit}.'
  es: '%{metric}: por encima del límite de %{limit}.'
notification_mail.alert.below:
  en: '%{metric} is below the limit of %{limit}.'
  es: '%{metric}: por debajo del límite de %{limit}.'
notification_mail.offline.title:
  en: '%{device} is offline'
  es: '%{device} está sin conexión'
notification_mail.offline.detail:
  en: It last reported on %{date} at %{time}.
  es: Envió datos por última vez el %{date} a las %{time}.
notification_mail.frost.one:
  en: Frost risk on %{plot}
  es: Riesgo de helada en %{plot}
notification_mail.frost.other:
  en: Frost risk on %{count} plots
  es: Riesgo de helada en %{count} parcelas
notification_mail.frost.detail:
  en: The forecast for %{plot} drops to %{t_min} by the morning of %{date}.
  es: La previsión para %{plot} baja a %{t_min} en la madrugada del %{date}.
notification_mail.task.one:
  en: 'New task: %{title}'
  es: 'Nueva tarea: %{title}'
notification_mail.task.other:
  en: You have %{count} new tasks
  es: Tienes %{count} tareas nuevas
notification_mail.task.detail_one:
  en: It is due on %{date}.
  es: Vence el %{date}.
notification_mail.task.detail_other:
  en: The first is “%{title}”, due on %{date}.
  es: La primera es «%{title}» y vence el %{date}.
notification_mail.trip.assigned:
  en: You have a new trip
  es: Tienes un viaje nuevo
notification_mail.trip.changed:
  en: Your trip has changed
  es: Tu viaje ha cambiado
notification_mail.trip.cancelled:
  en: Your trip was cancelled
  es: Tu viaje se ha cancelado
notification_mail.trip.aborted:
  en: Your trip was ended early
  es: Tu viaje se ha terminado antes de tiempo
notification_mail.trip.reassigned:
  en: Your trip was given to another driver
  es: Tu viaje se ha asignado a otro conductor
notification_mail.stop_failed:
  en: 'Stop failed: %{address}'
  es: 'Parada fallida: %{address}'
notification_mail.stop_report:
  en: '%{driver} sent stop results to review'
  es: '%{driver} ha enviado resultados de paradas para revisar'
notification_mail.mention:
  en: '%{author} mentioned you in %{target}'
  es: '%{author} te ha mencionado en %{target}'
app_link.notification.heading:
  en: Continue in the app
  es: Continúa en la aplicación
app_link.notification.fallback:
  en: Open this e-mail on the phone where you use Headland, or open the app and look at your notifications.
  es: Abre este correo en el teléfono donde usas Headland, o abre la aplicación y mira tus notificaciones.
