_version: 2

export.list.customers:
  en: Customers
  es: Clientes
export.list.members:
  en: Users
  es: Usuarios
export.list.audit:
  en: Audit log
  es: Registro de auditoría
export.list.plots:
  en: Plots
  es: Parcelas
export.list.phenology:
  en: Phenology
  es: Fenología
export.list.tasks:
  en: Tasks
  es: Tareas
export.list.devices:
  en: Devices
  es: Dispositivos
export.list.alerts:
  en: Alerts
  es: Alertas
export.list.readings:
  en: Readings
  es: Lecturas
export.list.vehicles:
  en: Vehicles
  es: Vehículos
export.list.drivers:
  en: Drivers
  es: Conductores
export.list.trips:
  en: Trips
  es: Viajes
export.list.stops:
  en: Stops
  es: Paradas
export.list.track:
  en: Track
  es: Recorrido
export.list.products:
  en: Products
  es: Productos
export.list.sprays:
  en: Spray register
  es: Registro de tratamientos
export.list.samples:
  en: Ripeness samples
  es: Muestras de maduración
export.list.lots:
  en: Harvest lots
  es: Lotes de vendimia

export.column.acidity:
  en: Acidity (g/L)
  es: Acidez (g/L)
export.column.acknowledged_at:
  en: Acknowledged
  es: Reconocida
export.column.action:
  en: Action
  es: Acción
export.column.active:
  en: Active
  es: Activo
export.column.active_substance:
  en: Active substance
  es: Sustancia activa
export.column.address:
  en: Address
  es: Dirección
export.column.area_ha:
  en: Area (ha)
  es: Superficie (ha)
export.column.arrived_at:
  en: Arrived
  es: Llegada
export.column.assignee:
  en: Assigned to
  es: Asignada a
export.column.authorisation_number:
  en: Authorisation number
  es: Número de autorización
export.column.bbch:
  en: BBCH stage
  es: Estado BBCH
export.column.capacity_kg:
  en: Capacity (kg)
  es: Capacidad (kg)
export.column.changes:
  en: Changes
  es: Cambios
export.column.closed_at:
  en: Closed
  es: Cierre
export.column.completed_at:
  en: Completed
  es: Finalización
export.column.copper_percent:
  en: Copper (%)
  es: Cobre (%)
export.column.crop:
  en: Crop
  es: Cultivo
export.column.customer:
  en: Customer
  es: Cliente
export.column.date:
  en: Date
  es: Fecha
export.column.delivered_count:
  en: Delivered
  es: Entregadas
export.column.dev_eui:
  en: DevEUI
  es: DevEUI
export.column.device:
  en: Device
  es: Dispositivo
export.column.distance_km:
  en: Distance (km)
  es: Distancia (km)
export.column.done_at:
  en: Done
  es: Realizada
export.column.dose:
  en: Dose
  es: Dosis
export.column.dose_unit:
  en: Dose unit
  es: Unidad de dosis
export.column.driver:
  en: Driver
  es: Conductor
export.column.due_date:
  en: Due date
  es: Fecha prevista
export.column.early_harvest_reason:
  en: Reason for early harvest
  es: Motivo de la vendimia anticipada
export.column.email:
  en: E-mail
  es: Correo electrónico
export.column.ended_at:
  en: End
  es: Fin
export.column.entity:
  en: Record type
  es: Tipo de registro
export.column.eppo_code:
  en: EPPO code
  es: Código EPPO
export.column.fail_reason:
  en: Failure reason
  es: Motivo del fallo
export.column.failed_count:
  en: Failed
  es: Fallidas
export.column.flagged:
  en: Harvested early without a reason
  es: Vendimia anticipada sin motivo
export.column.geometry:
  en: WKT
  es: WKT
export.column.group:
  en: Group
  es: Grupo
export.column.inspection_expiry_date:
  en: Inspection due
  es: Vencimiento de la inspección
export.column.last_seen:
  en: Last seen
  es: Última conexión
export.column.lat:
  en: Latitude
  es: Latitud
export.column.licence_expiry_date:
  en: Licence expires
  es: Vencimiento del permiso
export.column.licence_no:
  en: Licence number
  es: Número de permiso
export.column.limit_value:
  en: Limit
  es: Límite
export.column.load_kg:
  en: Load (kg)
  es: Carga (kg)
export.column.lon:
  en: Longitude
  es: Longitud
export.column.lot:
  en: Lot
  es: Lote
export.column.made_offline:
  en: Made offline
  es: Hecho sin conexión
export.column.metric:
  en: Metric
  es: Magnitud
export.column.name:
  en: Name
  es: Nombre
export.column.note:
  en: Note
  es: Nota
export.column.occurred_at:
  en: Time of action
  es: Hora de la acción
export.column.opened_at:
  en: Opened
  es: Apertura
export.column.operator_name:
  en: Operator
  es: Aplicador
export.column.parcel_reference:
  en: Parcel reference
  es: Referencia de la parcela
export.column.peak_value:
  en: Peak
  es: Valor extremo
export.column.percent:
  en: Plants (%)
  es: Plantas (%)
export.column.ph:
  en: pH
  es: pH
export.column.phone:
  en: Phone
  es: Teléfono
export.column.plate:
  en: Plate
  es: Matrícula
export.column.plot:
  en: Plot
  es: Parcela
export.column.plot_id:
  en: Plot ID
  es: ID de parcela
export.column.pre_harvest_days:
  en: Pre-harvest interval (days)
  es: Plazo de seguridad (días)
export.column.product:
  en: Product
  es: Producto
export.column.re_entry_hours:
  en: Re-entry interval (hours)
  es: Plazo de reentrada (horas)
export.column.recipient_name:
  en: Received by
  es: Recibido por
export.column.record:
  en: Record
  es: Registro
export.column.record_id:
  en: Record ID
  es: ID de registro
export.column.role:
  en: Role
  es: Rol
export.column.season_start:
  en: Season start
  es: Inicio de campaña
export.column.seq:
  en: Stop
  es: Parada
export.column.speed:
  en: Speed (m/s)
  es: Velocidad (m/s)
export.column.started_at:
  en: Start
  es: Inicio
export.column.status:
  en: Status
  es: Estado
export.column.stop_count:
  en: Stops
  es: Paradas
export.column.sugar:
  en: Sugar
  es: Azúcar
export.column.sugar_unit:
  en: Sugar unit
  es: Unidad de azúcar
export.column.target:
  en: Pest or disease
  es: Plaga o enfermedad
export.column.tax_id:
  en: Tax ID
  es: NIF
export.column.time:
  en: Time
  es: Fecha y hora
export.column.title:
  en: Title
  es: Título
export.column.treated_area_ha:
  en: Treated area (ha)
  es: Superficie tratada (ha)
export.column.trip_id:
  en: Trip ID
  es: ID de viaje
export.column.type:
  en: Type
  es: Tipo
export.column.unit:
  en: Unit
  es: Unidad
export.column.use_type:
  en: Type of use
  es: Tipo de uso
export.column.user:
  en: User
  es: Usuario
export.column.usual_dose:
  en: Usual dose
  es: Dosis habitual
export.column.value:
  en: Value
  es: Valor
export.column.variety:
  en: Variety
  es: Variedad
export.column.vehicle:
  en: Vehicle
  es: Vehículo
export.column.weight_kg:
  en: Weight (kg)
  es: Peso (kg)

export.boolean.true:
  en: "Yes"
  es: Sí
export.boolean.false:
  en: "No"
  es: "No"

export.role.admin:
  en: Administrator
  es: Administrador
export.role.manager:
  en: Manager
  es: Responsable de operaciones
export.role.field:
  en: Field worker
  es: Personal de campo
export.role.driver:
  en: Driver
  es: Conductor
export.role.web:
  en: Web editor
  es: Editor web

export.member_status.invited:
  en: Invited
  es: Invitado
export.member_status.active:
  en: Active
  es: Activo
export.member_status.disabled:
  en: Deactivated
  es: Desactivado

export.audit_action.create:
  en: Created
  es: Creado
export.audit_action.update:
  en: Changed
  es: Modificado
export.audit_action.delete:
  en: Deleted
  es: Eliminado

export.task_type.pruning:
  en: Pruning
  es: Poda
export.task_type.spraying:
  en: Spraying
  es: Tratamiento
export.task_type.harvest:
  en: Harvest
  es: Vendimia
export.task_type.other:
  en: Other
  es: Otra

export.task_status.planned:
  en: Planned
  es: Planificada
export.task_status.in_progress:
  en: In progress
  es: En curso
export.task_status.done:
  en: Done
  es: Hecha
export.task_status.cancelled:
  en: Cancelled
  es: Cancelada

export.device_type.soil:
  en: Soil
  es: Suelo
export.device_type.weather:
  en: Weather
  es: Meteorología
export.device_type.tank:
  en: Tank
  es: Depósito
export.device_type.machine:
  en: Machine
  es: Máquina
export.device_type.tracker:
  en: Tracker
  es: Localizador

export.alert_state.open:
  en: Open
  es: Abierta
export.alert_state.acknowledged:
  en: Acknowledged
  es: Reconocida
export.alert_state.closed:
  en: Closed
  es: Cerrada

export.trip_status.planned:
  en: Planned
  es: Planificado
export.trip_status.in_progress:
  en: In progress
  es: En curso
export.trip_status.completed:
  en: Completed
  es: Completado
export.trip_status.cancelled:
  en: Cancelled
  es: Cancelado

export.stop_kind.delivery:
  en: Delivery
  es: Entrega
export.stop_kind.pickup:
  en: Pickup
  es: Recogida

export.stop_status.pending:
  en: Pending
  es: Pendiente
export.stop_status.arrived:
  en: Arrived
  es: En destino
export.stop_status.delivered:
  en: Delivered
  es: Entregada
export.stop_status.failed:
  en: Failed
  es: Fallida

export.dose_unit.kg_per_ha:
  en: kg/ha
  es: kg/ha
export.dose_unit.l_per_ha:
  en: L/ha
  es: L/ha

export.sugar_unit.brix:
  en: °Brix
  es: °Brix
export.sugar_unit.baume:
  en: °Baumé
  es: °Baumé
export.sugar_unit.oechsle:
  en: °Oechsle
  es: °Oechsle
export.sugar_unit.kmw:
  en: °KMW
  es: °KMW
export.sugar_unit.grams_per_litre:
  en: g/L
  es: g/L
export.sugar_unit.potential_alcohol:
  en: Potential alcohol (% vol)
  es: Alcohol probable (% vol)

export.use_type.surface:
  en: Field surface
  es: Superficie al aire libre

export.crop.grapevine:
  en: Grapevine
  es: Vid

export.archive_readme:
  en: |
    This archive holds all of your company's data in Headland, including deleted and archived records.

    data/   One file for each kind of record, with one JSON object per line. Records refer to each other by "id".
    files/  Photos, signatures and website images. A record names its file in "storage_key".
  es: |
    Este archivo contiene todos los datos de tu empresa en Headland, incluidos los registros eliminados y archivados.

    data/   Un archivo por cada tipo de registro, con un objeto JSON por línea. Los registros se relacionan mediante "id".
    files/  Fotos, firmas e imágenes del sitio web. Cada registro indica su archivo en "storage_key".
