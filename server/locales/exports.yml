_version: 2

export.list.customers:
  en: Customers
  es: Clientes
  pt: Clientes
  it: Clienti
  fr: Clients
export.list.members:
  en: Users
  es: Usuarios
  pt: Utilizadores
  it: Utenti
  fr: Utilisateurs
export.list.audit:
  en: Audit log
  es: Registro de auditoría
  pt: Registo de auditoria
  it: Registro modifiche
  fr: Journal d’audit
export.list.plots:
  en: Plots
  es: Parcelas
  pt: Parcelas
  it: Appezzamenti
  fr: Parcelles
export.list.phenology:
  en: Phenology
  es: Fenología
  pt: Fenologia
  it: Fenologia
  fr: Phénologie
export.list.tasks:
  en: Tasks
  es: Tareas
  pt: Tarefas
  it: Attività
  fr: Tâches
export.list.devices:
  en: Devices
  es: Dispositivos
  pt: Dispositivos
  it: Dispositivi
  fr: Appareils
export.list.alerts:
  en: Alerts
  es: Alertas
  pt: Alertas
  it: Allarmi
  fr: Alertes
export.list.readings:
  en: Readings
  es: Lecturas
  pt: Leituras
  it: Letture
  fr: Relevés
export.list.vehicles:
  en: Vehicles
  es: Vehículos
  pt: Veículos
  it: Veicoli
  fr: Véhicules
export.list.drivers:
  en: Drivers
  es: Conductores
  pt: Motoristas
  it: Autisti
  fr: Chauffeurs
export.list.trips:
  en: Trips
  es: Viajes
  pt: Viagens
  it: Viaggi
  fr: Tournées
export.list.stops:
  en: Stops
  es: Paradas
  pt: Paragens
  it: Tappe
  fr: Arrêts
export.list.track:
  en: Track
  es: Recorrido
  pt: Percurso
  it: Tracciato
  fr: Trajet
export.list.products:
  en: Products
  es: Productos
  pt: Produtos
  it: Prodotti
  fr: Produits
export.list.sprays:
  en: Spray register
  es: Registro de tratamientos
  pt: Registo de tratamentos
  it: Registro dei trattamenti
  fr: Registre phytosanitaire
export.list.samples:
  en: Ripeness samples
  es: Muestras de maduración
  pt: Amostras de maturação
  it: Campioni di maturazione
  fr: Contrôles de maturité
export.list.lots:
  en: Harvest lots
  es: Lotes de vendimia
  pt: Lotes de vindima
  it: Lotti di vendemmia
  fr: Lots de vendange

export.column.acidity:
  en: Acidity (g/L)
  es: Acidez (g/L)
  pt: Acidez (g/L)
  it: Acidità (g/L)
  fr: Acidité (g/L)
export.column.acknowledged_at:
  en: Acknowledged
  es: Reconocida
  pt: Reconhecimento
  it: Presa in carico
  fr: Acquittement
export.column.action:
  en: Action
  es: Acción
  pt: Ação
  it: Azione
  fr: Action
export.column.active:
  en: Active
  es: Activo
  pt: Ativo
  it: Attivo
  fr: Actif
export.column.active_substance:
  en: Active substance
  es: Sustancia activa
  pt: Substância ativa
  it: Sostanza attiva
  fr: Substance active
export.column.address:
  en: Address
  es: Dirección
  pt: Morada
  it: Indirizzo
  fr: Adresse
export.column.area_ha:
  en: Area (ha)
  es: Superficie (ha)
  pt: Área (ha)
  it: Superficie (ha)
  fr: Surface (ha)
export.column.arrived_at:
  en: Arrived
  es: Llegada
  pt: Chegada
  it: Arrivo
  fr: Arrivée
export.column.assignee:
  en: Assigned to
  es: Asignada a
  pt: Atribuída a
  it: Assegnata a
  fr: Attribuée à
export.column.authorisation_number:
  en: Authorisation number
  es: Número de registro
  pt: Número de autorização
  it: Numero di registrazione
  fr: Numéro d’AMM
export.column.bbch:
  en: BBCH stage
  es: Estado BBCH
  pt: Estado BBCH
  it: Fase BBCH
  fr: Stade BBCH
export.column.capacity_kg:
  en: Capacity (kg)
  es: Capacidad (kg)
  pt: Capacidade (kg)
  it: Portata (kg)
  fr: Charge utile (kg)
export.column.changes:
  en: Changes
  es: Cambios
  pt: Alterações
  it: Modifiche
  fr: Modifications
export.column.closed_at:
  en: Closed
  es: Cierre
  pt: Fecho
  it: Chiusura
  fr: Clôture
export.column.completed_at:
  en: Completed
  es: Finalización
  pt: Conclusão
  it: Completamento
  fr: Clôture
export.column.copper_percent:
  en: Copper (%)
  es: Cobre (%)
  pt: Cobre (%)
  it: Rame (%)
  fr: Cuivre (%)
export.column.crop:
  en: Crop
  es: Cultivo
  pt: Cultura
  it: Coltura
  fr: Culture
export.column.customer:
  en: Customer
  es: Cliente
  pt: Cliente
  it: Cliente
  fr: Client
export.column.date:
  en: Date
  es: Fecha
  pt: Data
  it: Data
  fr: Date
export.column.delivered_count:
  en: Delivered
  es: Entregadas
  pt: Entregues
  it: Consegnate
  fr: Livrés
export.column.dev_eui:
  en: DevEUI
  es: DevEUI
  pt: DevEUI
  it: DevEUI
  fr: DevEUI
export.column.device:
  en: Device
  es: Dispositivo
  pt: Dispositivo
  it: Dispositivo
  fr: Appareil
export.column.distance_km:
  en: Distance (km)
  es: Distancia (km)
  pt: Distância (km)
  it: Distanza (km)
  fr: Distance (km)
export.column.done_at:
  en: Done
  es: Realizada
  pt: Concluída em
  it: Completata il
  fr: Terminée le
export.column.dose:
  en: Dose
  es: Dosis
  pt: Dose
  it: Dose
  fr: Dose
export.column.dose_unit:
  en: Dose unit
  es: Unidad de dosis
  pt: Unidade da dose
  it: Unità della dose
  fr: Unité de dose
export.column.driver:
  en: Driver
  es: Conductor
  pt: Motorista
  it: Autista
  fr: Chauffeur
export.column.due_date:
  en: Due date
  es: Fecha prevista
  pt: Data prevista
  it: Scadenza
  fr: Échéance
export.column.early_harvest_reason:
  en: Reason for early harvest
  es: Motivo de la vendimia anticipada
  pt: Motivo da vindima antecipada
  it: Motivo della vendemmia anticipata
  fr: Motif de la vendange anticipée
export.column.email:
  en: E-mail
  es: Correo electrónico
  pt: E-mail
  it: E-mail
  fr: E-mail
export.column.ended_at:
  en: End
  es: Fin
  pt: Fim
  it: Fine
  fr: Fin
export.column.entity:
  en: Record type
  es: Tipo de registro
  pt: Tipo de registo
  it: Tipo di elemento
  fr: Type d’élément
export.column.eppo_code:
  en: EPPO code
  es: Código EPPO
  pt: Código OEPP
  it: Codice EPPO
  fr: Code OEPP
export.column.fail_reason:
  en: Failure reason
  es: Motivo del fallo
  pt: Motivo da falha
  it: Motivo dell’esito negativo
  fr: Motif de l’échec
export.column.failed_count:
  en: Failed
  es: Fallidas
  pt: Falhadas
  it: Fallite
  fr: Échecs
export.column.flagged:
  en: Harvested early without a reason
  es: Vendimia anticipada sin motivo
  pt: Vindima antecipada sem motivo
  it: Vendemmia anticipata senza motivo
  fr: Vendange anticipée sans motif
export.column.geometry:
  en: WKT
  es: WKT
  pt: WKT
  it: WKT
  fr: WKT
export.column.group:
  en: Group
  es: Grupo
  pt: Grupo
  it: Gruppo
  fr: Groupe
export.column.inspection_expiry_date:
  en: Inspection due
  es: Vencimiento de la inspección
  pt: Validade da inspeção
  it: Scadenza revisione
  fr: Échéance du contrôle technique
export.column.last_seen:
  en: Last seen
  es: Última conexión
  pt: Último contacto
  it: Ultimo contatto
  fr: Dernier contact
export.column.lat:
  en: Latitude
  es: Latitud
  pt: Latitude
  it: Latitudine
  fr: Latitude
export.column.licence_expiry_date:
  en: Licence expires
  es: Vencimiento del permiso
  pt: Validade da carta
  it: Scadenza patente
  fr: Échéance du permis
export.column.licence_no:
  en: Licence number
  es: Número de permiso
  pt: Número da carta
  it: Numero di patente
  fr: Numéro de permis
export.column.limit_value:
  en: Limit
  es: Límite
  pt: Limite
  it: Soglia
  fr: Seuil
export.column.load_kg:
  en: Load (kg)
  es: Carga (kg)
  pt: Carga (kg)
  it: Carico (kg)
  fr: Charge (kg)
export.column.lon:
  en: Longitude
  es: Longitud
  pt: Longitude
  it: Longitudine
  fr: Longitude
export.column.lot:
  en: Lot
  es: Lote
  pt: Lote
  it: Lotto
  fr: Lot
export.column.made_offline:
  en: Made offline
  es: Hecho sin conexión
  pt: Feito sem ligação
  it: Fatto offline
  fr: Fait hors ligne
export.column.metric:
  en: Metric
  es: Medida
  pt: Medição
  it: Misura
  fr: Mesure
export.column.name:
  en: Name
  es: Nombre
  pt: Nome
  it: Nome
  fr: Nom
export.column.note:
  en: Note
  es: Nota
  pt: Nota
  it: Nota
  fr: Note
export.column.occurred_at:
  en: Time of action
  es: Hora de la acción
  pt: Hora da ação
  it: Ora dell’azione
  fr: Heure de l’action
export.column.opened_at:
  en: Opened
  es: Apertura
  pt: Abertura
  it: Apertura
  fr: Déclenchement
export.column.operator_name:
  en: Operator
  es: Aplicador
  pt: Aplicador
  it: Operatore
  fr: Applicateur
export.column.parcel_reference:
  en: Parcel reference
  es: Referencia de la parcela
  pt: Referência da parcela
  it: Riferimento catastale
  fr: Référence parcellaire
export.column.peak_value:
  en: Peak
  es: Valor extremo
  pt: Valor extremo
  it: Valore estremo
  fr: Valeur extrême
export.column.percent:
  en: Plants (%)
  es: Plantas (%)
  pt: Cepas (%)
  it: Piante (%)
  fr: Ceps (%)
export.column.ph:
  en: pH
  es: pH
  pt: pH
  it: pH
  fr: pH
export.column.phone:
  en: Phone
  es: Teléfono
  pt: Telefone
  it: Telefono
  fr: Téléphone
export.column.plate:
  en: Plate
  es: Matrícula
  pt: Matrícula
  it: Targa
  fr: Immatriculation
export.column.plot:
  en: Plot
  es: Parcela
  pt: Parcela
  it: Appezzamento
  fr: Parcelle
export.column.plot_id:
  en: Plot ID
  es: ID de parcela
  pt: ID da parcela
  it: ID appezzamento
  fr: ID de la parcelle
export.column.pre_harvest_days:
  en: Pre-harvest interval (days)
  es: Plazo de seguridad (días)
  pt: Intervalo de segurança (dias)
  it: Tempo di carenza (giorni)
  fr: Délai avant récolte (jours)
export.column.product:
  en: Product
  es: Producto
  pt: Produto
  it: Prodotto
  fr: Produit
export.column.re_entry_hours:
  en: Re-entry interval (hours)
  es: Plazo de reentrada (horas)
  pt: Intervalo de reentrada (horas)
  it: Tempo di rientro (ore)
  fr: Délai de rentrée (heures)
export.column.recipient_name:
  en: Received by
  es: Recibido por
  pt: Recebido por
  it: Ricevuto da
  fr: Réceptionné par
export.column.record:
  en: Record
  es: Registro
  pt: Registo
  it: Elemento
  fr: Élément
export.column.record_id:
  en: Record ID
  es: ID de registro
  pt: ID do registo
  it: ID elemento
  fr: ID de l’élément
export.column.role:
  en: Role
  es: Rol
  pt: Função
  it: Ruolo
  fr: Rôle
export.column.season_start:
  en: Season start
  es: Inicio de campaña
  pt: Início da campanha
  it: Inizio dell’annata
  fr: Début de campagne
export.column.seq:
  en: Stop
  es: Parada
  pt: Paragem
  it: Tappa
  fr: Arrêt
export.column.speed:
  en: Speed (m/s)
  es: Velocidad (m/s)
  pt: Velocidade (m/s)
  it: Velocità (m/s)
  fr: Vitesse (m/s)
export.column.started_at:
  en: Start
  es: Inicio
  pt: Início
  it: Inizio
  fr: Début
export.column.status:
  en: Status
  es: Estado
  pt: Estado
  it: Stato
  fr: Statut
export.column.stop_count:
  en: Stops
  es: Paradas
  pt: Paragens
  it: Tappe
  fr: Arrêts
export.column.sugar:
  en: Sugar
  es: Azúcar
  pt: Açúcar
  it: Zuccheri
  fr: Sucre
export.column.sugar_unit:
  en: Sugar unit
  es: Unidad de azúcar
  pt: Unidade de açúcar
  it: Unità degli zuccheri
  fr: Unité de sucre
export.column.target:
  en: Pest or disease
  es: Plaga o enfermedad
  pt: Praga ou doença
  it: Avversità
  fr: Ravageur ou maladie
export.column.tax_id:
  en: Tax ID
  es: NIF
  pt: NIF
  it: Partita IVA
  fr: N° de TVA
export.column.time:
  en: Time
  es: Fecha y hora
  pt: Data e hora
  it: Data e ora
  fr: Date et heure
export.column.title:
  en: Title
  es: Título
  pt: Título
  it: Titolo
  fr: Titre
export.column.treated_area_ha:
  en: Treated area (ha)
  es: Superficie tratada (ha)
  pt: Área tratada (ha)
  it: Superficie trattata (ha)
  fr: Surface traitée (ha)
export.column.trip_id:
  en: Trip ID
  es: ID de viaje
  pt: ID da viagem
  it: ID viaggio
  fr: ID de la tournée
export.column.type:
  en: Type
  es: Tipo
  pt: Tipo
  it: Tipo
  fr: Type
export.column.unit:
  en: Unit
  es: Unidad
  pt: Unidade
  it: Unità
  fr: Unité
export.column.use_type:
  en: Type of use
  es: Tipo de uso
  pt: Tipo de utilização
  it: Tipo di uso
  fr: Type d’utilisation
export.column.user:
  en: User
  es: Usuario
  pt: Utilizador
  it: Utente
  fr: Utilisateur
export.column.usual_dose:
  en: Usual dose
  es: Dosis habitual
  pt: Dose habitual
  it: Dose abituale
  fr: Dose habituelle
export.column.value:
  en: Value
  es: Valor
  pt: Valor
  it: Valore
  fr: Valeur
export.column.variety:
  en: Variety
  es: Variedad
  pt: Casta
  it: Vitigno
  fr: Cépage
export.column.vehicle:
  en: Vehicle
  es: Vehículo
  pt: Veículo
  it: Veicolo
  fr: Véhicule
export.column.weight_kg:
  en: Weight (kg)
  es: Peso (kg)
  pt: Peso (kg)
  it: Peso (kg)
  fr: Poids (kg)

export.boolean.true:
  en: "Yes"
  es: Sí
  pt: Sim
  it: Sì
  fr: Oui
export.boolean.false:
  en: "No"
  es: "No"
  pt: Não
  it: 'No'
  fr: Non

export.role.admin:
  en: Administrator
  es: Administrador
  pt: Administrador
  it: Amministratore
  fr: Administrateur
export.role.manager:
  en: Operations manager
  es: Responsable de operaciones
  pt: Gestor de operações
  it: Responsabile operativo
  fr: Responsable d’exploitation
export.role.field:
  en: Field worker
  es: Personal de campo
  pt: Operador de campo
  it: Operatore di campo
  fr: Agent de terrain
export.role.driver:
  en: Driver
  es: Conductor
  pt: Motorista
  it: Autista
  fr: Chauffeur
export.role.web:
  en: Web editor
  es: Editor web
  pt: Editor web
  it: Redattore web
  fr: Rédacteur web

export.member_status.invited:
  en: Invited
  es: Invitado
  pt: Convidado
  it: Invitato
  fr: Invité
export.member_status.active:
  en: Active
  es: Activo
  pt: Ativo
  it: Attivo
  fr: Actif
export.member_status.disabled:
  en: Deactivated
  es: Desactivado
  pt: Desativado
  it: Disattivato
  fr: Désactivé

export.audit_action.create:
  en: Created
  es: Creado
  pt: Criado
  it: Creato
  fr: Créé
export.audit_action.update:
  en: Changed
  es: Modificado
  pt: Alterado
  it: Modificato
  fr: Modifié
export.audit_action.delete:
  en: Deleted
  es: Eliminado
  pt: Eliminado
  it: Eliminato
  fr: Supprimé

export.task_type.pruning:
  en: Pruning
  es: Poda
  pt: Poda
  it: Potatura
  fr: Taille
export.task_type.spraying:
  en: Spraying
  es: Tratamiento
  pt: Tratamento
  it: Trattamento
  fr: Traitement
export.task_type.harvest:
  en: Harvest
  es: Vendimia
  pt: Vindima
  it: Vendemmia
  fr: Vendange
export.task_type.other:
  en: Other
  es: Otra
  pt: Outra
  it: Altro
  fr: Autre

export.task_status.planned:
  en: Planned
  es: Planificada
  pt: Planeada
  it: Pianificata
  fr: Planifiée
export.task_status.in_progress:
  en: In progress
  es: En curso
  pt: Em curso
  it: In corso
  fr: En cours
export.task_status.done:
  en: Done
  es: Hecha
  pt: Concluída
  it: Completata
  fr: Terminée
export.task_status.cancelled:
  en: Cancelled
  es: Cancelada
  pt: Cancelada
  it: Annullata
  fr: Annulée

export.device_type.soil:
  en: Soil
  es: Suelo
  pt: Solo
  it: Suolo
  fr: Sol
export.device_type.weather:
  en: Weather
  es: Meteorología
  pt: Meteorologia
  it: Meteo
  fr: Météo
export.device_type.tank:
  en: Tank
  es: Depósito
  pt: Cuba
  it: Serbatoio
  fr: Cuve
export.device_type.machine:
  en: Machine
  es: Máquina
  pt: Máquina
  it: Macchina
  fr: Machine
export.device_type.tracker:
  en: Tracker
  es: Localizador
  pt: Localizador
  it: Localizzatore
  fr: Traceur

export.alert_state.open:
  en: Open
  es: Abierta
  pt: Aberto
  it: Aperto
  fr: Ouverte
export.alert_state.acknowledged:
  en: Acknowledged
  es: Reconocida
  pt: Reconhecido
  it: In carico
  fr: Acquittée
export.alert_state.closed:
  en: Closed
  es: Cerrada
  pt: Fechado
  it: Chiuso
  fr: Clôturée

export.trip_status.planned:
  en: Planned
  es: Planificado
  pt: Planeada
  it: Pianificato
  fr: Planifiée
export.trip_status.in_progress:
  en: In progress
  es: En curso
  pt: Em curso
  it: In corso
  fr: En cours
export.trip_status.completed:
  en: Completed
  es: Completado
  pt: Concluída
  it: Completato
  fr: Terminée
export.trip_status.cancelled:
  en: Cancelled
  es: Cancelado
  pt: Cancelada
  it: Annullato
  fr: Annulée

export.stop_kind.delivery:
  en: Delivery
  es: Entrega
  pt: Entrega
  it: Consegna
  fr: Livraison
export.stop_kind.pickup:
  en: Pickup
  es: Recogida
  pt: Recolha
  it: Ritiro
  fr: Enlèvement

export.stop_status.pending:
  en: Pending
  es: Pendiente
  pt: Pendente
  it: In attesa
  fr: À faire
export.stop_status.arrived:
  en: Arrived
  es: En destino
  pt: No local
  it: Sul posto
  fr: Sur place
export.stop_status.delivered:
  en: Delivered
  es: Entregada
  pt: Entregue
  it: Consegnato
  fr: Livré
export.stop_status.failed:
  en: Failed
  es: Fallida
  pt: Falhada
  it: Fallita
  fr: Échec

export.dose_unit.kg_per_ha:
  en: kg/ha
  es: kg/ha
  pt: kg/ha
  it: kg/ha
  fr: kg/ha
export.dose_unit.l_per_ha:
  en: L/ha
  es: L/ha
  pt: L/ha
  it: L/ha
  fr: L/ha

export.sugar_unit.brix:
  en: °Brix
  es: °Brix
  pt: °Brix
  it: °Brix
  fr: °Brix
export.sugar_unit.baume:
  en: °Baumé
  es: °Baumé
  pt: °Baumé
  it: °Baumé
  fr: °Baumé
export.sugar_unit.oechsle:
  en: °Oechsle
  es: °Oechsle
  pt: °Oechsle
  it: °Oechsle
  fr: °Oechsle
export.sugar_unit.kmw:
  en: °KMW
  es: °KMW
  pt: °KMW
  it: °KMW
  fr: °KMW
export.sugar_unit.grams_per_litre:
  en: g/L
  es: g/L
  pt: g/L
  it: g/L
  fr: g/L
export.sugar_unit.potential_alcohol:
  en: Potential alcohol (% vol)
  es: Alcohol probable (% vol)
  pt: Álcool provável (% vol.)
  it: Alcol potenziale (% vol)
  fr: Degré potentiel (% vol.)

export.use_type.surface:
  en: Field surface
  es: Superficie al aire libre
  pt: Superfície ao ar livre
  it: Superficie in pieno campo
  fr: Surface de plein champ

export.crop.grapevine:
  en: Grapevine
  es: Vid
  pt: Videira
  it: Vite
  fr: Vigne

export.archive_readme:
  en: |
    This archive holds all of your company's data in Headland, including deleted and archived records.

    data/   One file for each kind of record, with one JSON object per line. Records refer to each other by "id".
    files/  Photos, signatures and website images. A record names its file in "storage_key".
  es: |
    Este archivo contiene todos los datos de tu empresa en Headland, incluidos los registros eliminados y archivados.

    data/   Un archivo por cada tipo de registro, con un objeto JSON por línea. Los registros se relacionan mediante "id".
    files/  Fotos, firmas e imágenes del sitio web. Cada registro indica su archivo en "storage_key".
  pt: |
    Este arquivo contém todos os dados da sua empresa no Headland, incluindo os registos eliminados e arquivados.

    data/   Um ficheiro por tipo de registo, com um objeto JSON por linha. Os registos relacionam-se por "id".
    files/  Fotos, assinaturas e imagens do site. Cada registo indica o seu ficheiro em "storage_key".
  it: |
    Questo archivio contiene tutti i dati della tua azienda in Headland, compresi gli elementi eliminati e archiviati.

    data/   Un file per ogni tipo di elemento, con un oggetto JSON per riga. Gli elementi sono collegati tramite "id".
    files/  Foto, firme e immagini del sito. Ogni elemento indica il suo file in "storage_key".
  fr: |
    Cette archive contient toutes les données de votre entreprise dans Headland, y compris les éléments supprimés et archivés.

    data/   Un fichier par type d’élément, avec un objet JSON par ligne. Les éléments sont reliés par "id".
    files/  Photos, signatures et images du site. Chaque élément désigne son fichier dans "storage_key".
