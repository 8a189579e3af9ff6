/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
/**
 * An instant in Unix milliseconds.
 */
export type Timestamp = number;

export interface TrackPoint {
  lat: number;
  lon: number;
  /**
     * In m/s.
     * @nullable
     */
  speed: number | null;
  ts: Timestamp;
}

/**
 * A trip in progress, reduced to what its marker and its row on the live map show.
 */
export interface ActiveTrip {
  /** Delivered and failed stops. */
  completedStopCount: number;
  /** @nullable */
  customerName: string | null;
  distanceM: number;
  driverName: string;
  failedStopCount: number;
  id: string;
  /** True while a stop has the status `arrived`. */
  isAtStop: boolean;
  lastPosition: TrackPoint | null;
  locationAvailable: boolean;
  /**
     * The stop at which the driver has arrived, or else the first pending one.
     * @nullable
     */
  nextStopAddress: string | null;
  startedAt: Timestamp;
  stopCount: number;
  vehiclePlate: string;
}

export type AlertCloseReason = typeof AlertCloseReason[keyof typeof AlertCloseReason];


export const AlertCloseReason = {
  manual: 'manual',
  recovered: 'recovered',
  threshold_removed: 'threshold_removed',
  device_archived: 'device_archived',
  series_deleted: 'series_deleted',
} as const;

export type AlertDirection = typeof AlertDirection[keyof typeof AlertDirection];


export const AlertDirection = {
  above: 'above',
  below: 'below',
} as const;

export type AlertState = typeof AlertState[keyof typeof AlertState];


export const AlertState = {
  open: 'open',
  acknowledged: 'acknowledged',
  closed: 'closed',
} as const;

export interface AlertFields {
  acknowledgedAt: Timestamp | null;
  closeReason: AlertCloseReason | null;
  closedAt: Timestamp | null;
  companyId: string;
  deviceId: string;
  direction: AlertDirection;
  id: string;
  inRangeSince: Timestamp | null;
  limitValue: number;
  metric: string;
  /** The timestamp of the opening reading, capped at its time of receipt. */
  openedAt: Timestamp;
  /** The value furthest beyond `limitValue`. */
  peakValue: number;
  state: AlertState;
  unit: string;
  /** The value that opened the alert. */
  value: number;
}

export type Alert = AlertFields & {
  deviceName: string;
};

export type DeviceType = typeof DeviceType[keyof typeof DeviceType];


export const DeviceType = {
  soil: 'soil',
  weather: 'weather',
  tank: 'tank',
  machine: 'machine',
  tracker: 'tracker',
} as const;

export interface AlertAttention {
  alertId: string;
  deviceId: string;
  deviceName: string;
  deviceType: DeviceType;
  direction: AlertDirection;
  latestValue: number;
  limitValue: number;
  metric: string;
  /** The metric's name in the caller's language. */
  metricLabel: string;
  openedAt: Timestamp;
  state: AlertState;
  unit: string;
}

export interface AlertChanges {
  state: AlertState;
}

/**
 * Failed stops, removed stops and cancelled trips release their share and do not count.
 */
export interface AllocatedWeight {
  deliveryKg: number;
  pickupKg: number;
}

export type WeatherSource = typeof WeatherSource[keyof typeof WeatherSource];


export const WeatherSource = {
  forecast: 'forecast',
  grid: 'grid',
  device: 'device',
} as const;

/**
 * One calendar day of a chart. Its weather values are null when the day has no data.
 */
export interface AnalysisDay {
  /**
     * The season's total, on observed days.
     * @nullable
     */
  cumulativeGdd: number | null;
  date: string;
  /**
     * The season's total continued by the weather forecast, from today on.
     * @nullable
     */
  forecastCumulativeGdd: number | null;
  /** @nullable */
  gdd: number | null;
  /** @nullable */
  precipMm: number | null;
  /**
     * The previous season's total after the same number of days.
     * @nullable
     */
  previousCumulativeGdd: number | null;
  source: WeatherSource | null;
  /** @nullable */
  tMax: number | null;
  /** @nullable */
  tMin: number | null;
}

export type AttachmentKind = typeof AttachmentKind[keyof typeof AttachmentKind];


export const AttachmentKind = {
  photo: 'photo',
  signature: 'signature',
} as const;

export type AttachmentTargetType = typeof AttachmentTargetType[keyof typeof AttachmentTargetType];


export const AttachmentTargetType = {
  comment: 'comment',
  phenology: 'phenology',
  task: 'task',
  stop: 'stop',
} as const;

export interface Attachment {
  /** When the uploader added the image. */
  at: Timestamp;
  byteCount: number;
  companyId: string;
  createdAt: Timestamp;
  deleted: boolean;
  height: number;
  id: string;
  kind: AttachmentKind;
  /** The uploader's membership. */
  membershipId: string;
  /**
     * True for an upload by a former driver of the trip. The stop lists it once that driver's
     * stop report is applied.
     */
  requiresReport: boolean;
  targetId: string;
  targetType: AttachmentTargetType;
  /**
     * Set when the target is a stop.
     * @nullable
     */
  tripId: string | null;
  width: number;
}

export interface AttachmentChanges {
  /** `false` restores an attachment that was deleted within the last 30 days. */
  deleted: boolean;
}

export interface AttachmentForm {
  /** A JPEG, PNG or WebP image of at most 20 MiB. */
  file: Blob | File;
  /** @nullable */
  id?: string | null;
  kind?: AttachmentKind | null;
  targetId: string;
  targetType: AttachmentTargetType;
}

export type AttentionSeverity = typeof AttentionSeverity[keyof typeof AttentionSeverity];


export const AttentionSeverity = {
  critical: 'critical',
  warning: 'warning',
  info: 'info',
} as const;

export interface OfflineDeviceAttention {
  deviceName: string;
  lastSeen: Timestamp;
}

export interface FailedStopAttention {
  address: string;
  completedAt: Timestamp;
  /** @nullable */
  customerName: string | null;
  failReason: string;
  stopId: string;
}

export interface StopReportAttention {
  createdAt: Timestamp;
  driverName: string;
  resultCount: number;
  stopReportId: string;
  tripId: string;
}

/**
 * The inspection of the target vehicle, or the licence of the target driver.
 */
export interface DocumentAttention {
  expiryDate: string;
  isExpired: boolean;
  /** The plate or the driver's name. */
  label: string;
}

/**
 * A lot or a harvest task inside a pre-harvest interval, without a reason.
 */
export interface EarlyHarvestAttention {
  harvestAllowedFrom: string;
  plotName: string;
  /** The lot's code or the task's title. */
  title: string;
}

export interface UnrecordedSprayAttention {
  /** True when the task has no planned products. */
  isIntervalUnknown: boolean;
  /** @nullable */
  plotName: string | null;
  sprayedAt: Timestamp | null;
  taskId: string;
  title: string;
}

export type TaskType = typeof TaskType[keyof typeof TaskType];


export const TaskType = {
  pruning: 'pruning',
  spraying: 'spraying',
  harvest: 'harvest',
  other: 'other',
} as const;

export interface OverdueTaskAttention {
  dueDate: string;
  /** @nullable */
  plotName: string | null;
  taskId: string;
  taskType: TaskType;
  title: string;
}

export type RiskKind = typeof RiskKind[keyof typeof RiskKind];


export const RiskKind = {
  frost: 'frost',
  downy_mildew: 'downy_mildew',
  powdery_mildew: 'powdery_mildew',
} as const;

export type RiskLevel = typeof RiskLevel[keyof typeof RiskLevel];


export const RiskLevel = {
  unknown: 'unknown',
  low: 'low',
  moderate: 'moderate',
  high: 'high',
} as const;

export type RiskReason = {
  code: 'no_weather';
} | {
  code: 'no_stage';
} | {
  code: 'not_susceptible';
} | {
  code: 'no_frost';
  date: string;
  tMin: number;
} | {
  code: 'frost_forecast';
  damageTemperature: number;
  date: string;
  tMin: number;
} | {
  code: 'no_infection';
} | {
  code: 'infection_forecast';
  date: string;
  rainMm: number;
} | {
  code: 'incubating';
  date: string;
  rainMm: number;
  /**
     * Null when incubation ends after the weather forecast.
     * @nullable
     */
  symptomDate: string | null;
} | {
  code: 'pressure_index';
  index: number;
};

/**
 * Advice from a model, not an observation.
 */
export interface Risk {
  kind: RiskKind;
  level: RiskLevel;
  reason: RiskReason;
}

/**
 * The plots that share a kind and a level of risk, represented by one of them.
 */
export interface RiskGroup {
  /** `risk.reason` as a sentence in the caller's language. */
  message: string;
  plotCount: number;
  plotId: string;
  plotName: string;
  risk: Risk;
}

export type AttentionSubject = {
  kind: 'alert';
  values: AlertAttention;
} | {
  kind: 'offline_device';
  values: OfflineDeviceAttention;
} | {
  kind: 'failed_stop';
  values: FailedStopAttention;
} | {
  kind: 'stop_report';
  values: StopReportAttention;
} | {
  kind: 'expiring_document';
  values: DocumentAttention;
} | {
  kind: 'early_harvest';
  values: EarlyHarvestAttention;
} | {
  kind: 'unrecorded_spray';
  values: UnrecordedSprayAttention;
} | {
  kind: 'overdue_task';
  values: OverdueTaskAttention;
} | {
  kind: 'risk';
  values: RiskGroup;
};

/**
 * The type of an audited record.
 */
export type EntityKind = typeof EntityKind[keyof typeof EntityKind];


export const EntityKind = {
  alert: 'alert',
  attachment: 'attachment',
  comment: 'comment',
  company: 'company',
  customer: 'customer',
  device: 'device',
  driver: 'driver',
  integration: 'integration',
  lot: 'lot',
  lot_allocation: 'lot_allocation',
  membership: 'membership',
  page: 'page',
  phenology: 'phenology',
  plot: 'plot',
  product: 'product',
  sample: 'sample',
  series: 'series',
  site: 'site',
  site_image: 'site_image',
  spray: 'spray',
  stop: 'stop',
  stop_report: 'stop_report',
  task: 'task',
  trip: 'trip',
  user: 'user',
  vehicle: 'vehicle',
} as const;

export interface AttentionItem {
  /** True on the last listed item of a kind that has further items. */
  hasMoreOfKind: boolean;
  severity: AttentionSeverity;
  subject: AttentionSubject;
  targetId: string;
  /** With `targetId`, the record on whose screen the problem is fixed. */
  targetType: EntityKind;
}

export type AuditAction = typeof AuditAction[keyof typeof AuditAction];


export const AuditAction = {
  create: 'create',
  update: 'update',
  delete: 'delete',
} as const;

/**
 * The current names of `userId`, `parentId` and the records that `diff` refers to, by id.
 */
export type AuditEntryNames = {[key: string]: string};

export interface FieldChange {
  new: unknown;
  old: unknown;
}

/**
 * Changed fields by camelCase name.
 */
export interface Diff {[key: string]: FieldChange}

/**
 * The record's unit fields by camelCase name, changed or not.
 */
export interface AuditUnits {[key: string]: string}

export interface AuditEntryFields {
  action: AuditAction;
  /** When the write was stored. */
  at: Timestamp;
  companyId: string;
  diff: Diff;
  entity: EntityKind;
  entityId: string;
  id: string;
  /** The record's name after the change. */
  label: string;
  madeOffline: boolean;
  /** When the user acted; never later than `at`. */
  occurredAt: Timestamp;
  parentEntity: EntityKind | null;
  /** @nullable */
  parentId: string | null;
  units: AuditUnits;
  /**
     * Null for a change made by the server.
     * @nullable
     */
  userId: string | null;
}

export type AuditEntry = AuditEntryFields & {
  /** The current names of `userId`, `parentId` and the records that `diff` refers to, by id. */
  names: AuditEntryNames;
};

/**
 * The bytes of a file.
 */
export type BinaryFile = Blob;

export type CancellationCause = typeof CancellationCause[keyof typeof CancellationCause];


export const CancellationCause = {
  cancelled: 'cancelled',
  aborted: 'aborted',
  reassigned: 'reassigned',
} as const;

export type ChartRange = typeof ChartRange[keyof typeof ChartRange];


export const ChartRange = {
  '24h': '24h',
  '7d': '7d',
  '30d': '30d',
  '1y': '1y',
} as const;

/**
 * The regions belong to the Winkler index, the other classes to the Huglin index.
 */
export type ClimateClass = typeof ClimateClass[keyof typeof ClimateClass];


export const ClimateClass = {
  region_ia: 'region_ia',
  region_ib: 'region_ib',
  region_ii: 'region_ii',
  region_iii: 'region_iii',
  region_iv: 'region_iv',
  region_v: 'region_v',
  very_cool: 'very_cool',
  cool: 'cool',
  temperate: 'temperate',
  warm_temperate: 'warm_temperate',
  warm: 'warm',
  very_warm: 'very_warm',
} as const;

export interface ClimateIndex {
  class: ClimateClass | null;
  endDate: string;
  isComplete: boolean;
  /** @minimum 0 */
  missingDayCount: number;
  startDate: string;
  /**
     * The sum so far; null while the period has no observed day.
     * @nullable
     */
  value: number | null;
}

export type CommentTargetType = typeof CommentTargetType[keyof typeof CommentTargetType];


export const CommentTargetType = {
  task: 'task',
  trip: 'trip',
  device: 'device',
} as const;

export interface CommentFields {
  /** When the author wrote the comment. */
  at: Timestamp;
  companyId: string;
  createdAt: Timestamp;
  deleted: boolean;
  editedAt: Timestamp | null;
  id: string;
  /** The author's membership. */
  membershipId: string;
  /** Membership ids. */
  mentionIds: string[];
  /** The number of photos that the author announced. They can arrive later than the comment. */
  photoCount: number;
  /** The comment's number in its thread, in order of arrival. */
  seq: number;
  targetId: string;
  targetType: CommentTargetType;
  text: string;
  userId: string;
}

export interface Mention {
  /** A membership id. */
  id: string;
  name: string;
}

/**
 * A comment with names, which a driver cannot read otherwise.
 */
export type Comment = CommentFields & {
  attachments: Attachment[];
  authorName: string;
  mentions: Mention[];
};

/**
 * Text whose leading and trailing whitespace is removed.
 */
export type TrimmedText = string;

export interface CommentChanges {
  /** `false` restores a deleted comment. */
  deleted?: boolean;
  mentionIds?: string[];
  text?: TrimmedText;
}

export type Module = typeof Module[keyof typeof Module];


export const Module = {
  customers: 'customers',
  vineyard: 'vineyard',
  iot: 'iot',
  transport: 'transport',
  website: 'website',
} as const;

export type Modules = Module[];

export type Sector = typeof Sector[keyof typeof Sector];


export const Sector = {
  agriculture: 'agriculture',
  logistics: 'logistics',
  industry: 'industry',
} as const;

export interface CompanyProfile {
  /** ISO 3166-1 alpha-2 code. */
  country: string;
  createdAt: Timestamp;
  id: string;
  modules: Modules;
  name: string;
  sector: Sector;
  /** IANA name of the time zone that defines the company's calendar days. */
  timeZone: string;
}

export type Permission = typeof Permission[keyof typeof Permission];


export const Permission = {
  read_company: 'read_company',
  write_company: 'write_company',
  manage_modules: 'manage_modules',
  manage_members: 'manage_members',
  read_audit: 'read_audit',
  read_dashboard: 'read_dashboard',
  read_directory: 'read_directory',
  manage_customers: 'manage_customers',
  use_vineyard: 'use_vineyard',
  manage_vineyard: 'manage_vineyard',
  use_tasks: 'use_tasks',
  read_devices: 'read_devices',
  manage_devices: 'manage_devices',
  use_trips: 'use_trips',
  manage_transport: 'manage_transport',
  manage_website: 'manage_website',
  use_messages: 'use_messages',
} as const;

export type Role = typeof Role[keyof typeof Role];


export const Role = {
  admin: 'admin',
  manager: 'manager',
  field: 'field',
  driver: 'driver',
  web: 'web',
} as const;

/**
 * A company with the caller's membership in it.
 */
export type Company = CompanyProfile & {
  membershipId: string;
  /** What the caller's role may do with the enabled modules. */
  permissions: Permission[];
  role: Role;
};

export interface CompanyChanges {
  country?: TrimmedText;
  /** Requires the admin role. Disabling a module keeps its data. */
  modules?: Modules;
  name?: TrimmedText;
  sector?: Sector;
  timeZone?: TrimmedText;
}

export interface SeasonCopper {
  kgPerHa: number;
  seasonStart: string;
}

export interface CopperTotal {
  limitKgPerHa: number;
  plotId: string;
  plotName: string;
  /** The current season and the six before it, the earliest first. */
  seasons: SeasonCopper[];
  /** The sum of `seasons`. A spray of part of the plot counts in proportion to its area. */
  totalKgPerHa: number;
}

export interface Customer {
  /** @nullable */
  address: string | null;
  companyId: string;
  createdAt: Timestamp;
  deleted: boolean;
  /** @nullable */
  email: string | null;
  id: string;
  name: string;
  /** @nullable */
  phone: string | null;
  /** @nullable */
  taxId: string | null;
}

export interface CustomerChanges {
  address?: TrimmedText | null;
  /** `false` restores a deleted customer. */
  deleted?: boolean;
  email?: TrimmedText | null;
  name?: TrimmedText;
  phone?: TrimmedText | null;
  taxId?: TrimmedText | null;
}

export interface CustomerContact {
  /** @nullable */
  email: string | null;
  id: string;
  name: string;
  /** @nullable */
  phone: string | null;
}

export interface CustomerSummary {
  customerCount: number;
  /** True when the company has more customers than `customerCount`. */
  isCountCapped: boolean;
}

/**
 * Counts exclude archived devices. A device that has never reported is neither online nor offline.
 */
export interface IotSummary {
  /** Devices with an unresolved alert. */
  alertingDeviceCount: number;
  deviceCount: number;
  offlineCount: number;
  onlineCount: number;
  /** Alerts that nobody has acknowledged. */
  openAlertCount: number;
  /** Open and acknowledged alerts. */
  unresolvedAlertCount: number;
}

export interface TaskSummary {
  dueTodayCount: number;
  openCount: number;
  overdueCount: number;
}

export interface TransportCounts {
  /** Stops of the trips in progress. */
  activeStopCount: number;
  activeTripCount: number;
  /** Those of `activeStopCount` that are delivered or failed. */
  completedStopCount: number;
  /** Trips planned for today that are completed. */
  completedTodayCount: number;
  driverCount: number;
  /** Trips in progress whose driver's phone shares no location. */
  locationUnavailableCount: number;
  pendingStopReportCount: number;
  /** Trips planned for today that have not started. */
  plannedTodayCount: number;
  vehicleCount: number;
}

/**
 * An active vehicle's inspection or an active driver's licence that has expired or expires
 * within 30 days.
 */
export interface ExpiringDocument {
  /** `vehicle` or `driver`. */
  entity: EntityKind;
  entityId: string;
  expiryDate: string;
  /** The plate or the driver's name. */
  label: string;
}

/**
 * A stop that failed in the last 7 days and is neither dismissed nor planned again.
 */
export interface FailedStop {
  address: string;
  completedAt: Timestamp;
  /**
     * The stop's customer, or else the trip's.
     * @nullable
     */
  customerName: string | null;
  failReason: string;
  id: string;
  tripId: string;
}

export type TransportSummary = TransportCounts & {
  expiringDocuments: ExpiringDocument[];
  failedStops: FailedStop[];
};

/**
 * Each weather figure is the area-weighted mean over the plots that have it, or null.
 */
export interface VineyardSummary {
  areaHa: number;
  /**
     * Negative when this season is behind the previous one.
     * @nullable
     */
  daysAhead: number | null;
  /** Cumulative GDD at 9 equal steps from the season's start to today. Empty without weather. */
  gddCurve: number[];
  /**
     * This season minus the previous one after the same number of days.
     * @nullable
     */
  gddDifference: number | null;
  /** The largest number of days that are missing from one plot's sum. */
  missingDayCount: number;
  plotCount: number;
  /** The previous season at the same steps, or empty. */
  previousGddCurve: number[];
  /** The moderate and high risks, the most urgent first. */
  risks: RiskGroup[];
  /** @nullable */
  seasonGdd: number | null;
}

export interface WebsiteSummary {
  /** Published pages that have unpublished changes. */
  changedCount: number;
  draftCount: number;
  publishedCount: number;
}

/**
 * A summary is null when its module is disabled or the caller's role may not see it.
 */
export interface ModuleSummaries {
  customers: CustomerSummary | null;
  iot: IotSummary | null;
  tasks: TaskSummary | null;
  transport: TransportSummary | null;
  vineyard: VineyardSummary | null;
  website: WebsiteSummary | null;
}

export type FirstStepKind = typeof FirstStepKind[keyof typeof FirstStepKind];


export const FirstStepKind = {
  add_plot: 'add_plot',
  plan_task: 'plan_task',
  add_device: 'add_device',
  add_customer: 'add_customer',
  add_vehicle: 'add_vehicle',
  add_driver: 'add_driver',
  plan_trip: 'plan_trip',
  write_page: 'write_page',
  invite_member: 'invite_member',
} as const;

export interface FirstStep {
  done: boolean;
  kind: FirstStepKind;
}

/**
 * Each count stops at 100.
 */
export interface UnreadCounts {
  /** Unread comments in the 200 newest threads that the caller may see. */
  commentCount: number;
  notificationCount: number;
}

export type Dashboard = ModuleSummaries & {
  /** The most urgent first, with at most 5 items of a kind. */
  attention: AttentionItem[];
  firstSteps: FirstStep[];
  /** The current date in the company's time zone. */
  today: string;
  unread: UnreadCounts;
};

export type DeviceLinkType = typeof DeviceLinkType[keyof typeof DeviceLinkType];


export const DeviceLinkType = {
  plot: 'plot',
  vehicle: 'vehicle',
} as const;

/**
 * The unit of `speed` in a tracker's query or form, which the OsmAnd protocol does not transmit.
 */
export type SpeedUnit = typeof SpeedUnit[keyof typeof SpeedUnit];


export const SpeedUnit = {
  knots: 'knots',
  metres_per_second: 'metres_per_second',
  kilometres_per_hour: 'kilometres_per_hour',
} as const;

/**
 * The permitted range of a metric. A value equal to a limit is in range.
 */
export interface Threshold {
  /** @nullable */
  max?: number | null;
  metric: string;
  /** @nullable */
  min?: number | null;
  /**
     * The unit of `min` and `max`; the unit of the series when absent.
     * @nullable
     */
  unit?: string | null;
}

export type Thresholds = Threshold[];

export interface DeviceFields {
  archived: boolean;
  companyId: string;
  createdAt: Timestamp;
  /** When the current token was created. Its change is the audit record of a rotation. */
  credentialIssuedAt: Timestamp;
  /**
     * LoRaWAN DevEUI as 16 uppercase hexadecimal digits.
     * @nullable
     */
  devEui: string | null;
  /** @nullable */
  groupName: string | null;
  id: string;
  lastSeen: Timestamp | null;
  /**
     * The id of a plot or of a vehicle.
     * @nullable
     */
  linkId: string | null;
  linkType: DeviceLinkType | null;
  name: string;
  offlineTimeoutMinutes: number;
  speedUnit: SpeedUnit;
  thresholds: Thresholds;
  type: DeviceType;
}

/**
 * A `gauge` is a measured level, a `counter` a cumulative total that may reset, and a `state` is
 * zero while stopped and any other value while running.
 */
export type SeriesKind = typeof SeriesKind[keyof typeof SeriesKind];


export const SeriesKind = {
  gauge: 'gauge',
  counter: 'counter',
  state: 'state',
} as const;

/**
 * One metric of one device.
 */
export interface Series {
  deviceId: string;
  id: string;
  kind: SeriesKind;
  /** The timestamp of `latestValue`, capped at its time of receipt. */
  latestTs: Timestamp;
  latestValue: number;
  metric: string;
  /** Empty when the metric has no unit. */
  unit: string;
}

/**
 * A device is `waiting` until its first report.
 */
export type DeviceStatus = typeof DeviceStatus[keyof typeof DeviceStatus];


export const DeviceStatus = {
  waiting: 'waiting',
  online: 'online',
  offline: 'offline',
} as const;

export type Device = DeviceFields & ({
  /**
     * The linked plot's name or the linked vehicle's plate.
     * @nullable
     */
  linkName: string | null;
  online: boolean;
  /** The first is the device's main series: one with an alert, else one with a threshold. */
  series: Series[];
  /** Up to 24 hourly values of the main series, oldest first: means, or a counter's increases. */
  sparkline: number[];
  status: DeviceStatus;
  /** Open and acknowledged alerts, newest first. */
  unresolvedAlerts: AlertFields[];
});

export interface DeviceAttention {
  alerts: Alert[];
  offlineDevices: DeviceFields[];
}

/**
 * Needs `min`, `max` or both.
 */
export interface NewThreshold {
  /** @nullable */
  max?: number | null;
  metric: TrimmedText;
  /** @nullable */
  min?: number | null;
  unit?: TrimmedText | null;
}

export interface DeviceChanges {
  /** `false` restores an archived device. */
  archived?: boolean;
  devEui?: TrimmedText | null;
  groupName?: TrimmedText | null;
  /** @nullable */
  linkId?: string | null;
  name?: TrimmedText;
  offlineTimeoutMinutes?: number;
  speedUnit?: SpeedUnit;
  /** Replaces all thresholds. */
  thresholds?: NewThreshold[];
  type?: DeviceType;
}

export interface DeviceGroups {
  items: string[];
}

/**
 * The aggregate of the readings from `ts` up to, but not including, `endTs`.
 */
export interface SeriesChartPoint {
  /** States only. */
  downtimeMs?: number;
  endTs: Timestamp;
  /** Counters only: the amount counted, across resets. */
  increase?: number;
  /** @nullable */
  max: number | null;
  /** @nullable */
  mean: number | null;
  /**
     * `min`, `mean` and `max` are null without readings.
     * @nullable
     */
  min: number | null;
  readingCount: number;
  /** States only. Time without reports is neither running time nor downtime. */
  runningMs?: number;
  ts: Timestamp;
}

export interface SeriesChart {
  deviceName: string;
  /** One point per bucket, empty buckets included, oldest first. The last one is in progress. */
  points: SeriesChartPoint[];
  series: Series;
  /** The aggregate of the whole range. */
  summary: SeriesChartPoint;
  /**
     * The upper limit, in the unit of the series.
     * @nullable
     */
  thresholdMax: number | null;
  /**
     * The lower limit, in the unit of the series.
     * @nullable
     */
  thresholdMin: number | null;
}

export interface MetricReport {
  /** Its `summary` has the minimum, mean and maximum of the period. */
  chart: SeriesChart;
  /**
     * By the current limits. Null without limits or without readings.
     * @nullable
     */
  outOfRangeMs: number | null;
}

export interface DeviceReport {
  /** Alerts that opened in the period. */
  alertCount: number;
  deviceId: string;
  /** @nullable */
  groupName: string | null;
  metrics: MetricReport[];
  name: string;
  onlineMs: number;
  type: DeviceType;
  /**
     * `onlineMs` over the elapsed part of the period in which the device existed, from 0 to 1.
     * Null when there is no such part, or the device has never sent a reading.
     * @nullable
     */
  uptime: number | null;
}

export type DeviceWithToken = Device & {
  /** Returned once. Absent when the request repeats an `Idempotency-Key`. */
  token?: string;
};

export type MembershipStatus = typeof MembershipStatus[keyof typeof MembershipStatus];


export const MembershipStatus = {
  invited: 'invited',
  active: 'active',
  disabled: 'disabled',
} as const;

export interface DirectoryEntry {
  /** The membership id. */
  id: string;
  name: string;
  role: Role;
  status: MembershipStatus;
}

export type DoseUnit = typeof DoseUnit[keyof typeof DoseUnit];


export const DoseUnit = {
  kg_per_ha: 'kg_per_ha',
  l_per_ha: 'l_per_ha',
} as const;

export interface DriverFields {
  /** An inactive driver can neither be assigned to a trip nor start one. */
  active: boolean;
  archived: boolean;
  companyId: string;
  createdAt: Timestamp;
  id: string;
  /** @nullable */
  licenceExpiryDate: string | null;
  licenceNo: string;
  membershipId: string;
  name: string;
  /** @nullable */
  phone: string | null;
}

export type Driver = DriverFields & ({
  /**
     * The trip that the driver has in progress.
     * @nullable
     */
  currentTripId: string | null;
});

export interface DriverChanges {
  active?: boolean;
  /** `false` restores an archived driver. */
  archived?: boolean;
  /** @nullable */
  licenceExpiryDate?: string | null;
  licenceNo?: TrimmedText;
  /** The driver's trips move to the new membership. */
  membershipId?: string;
  name?: TrimmedText;
  phone?: TrimmedText | null;
}

/**
 * An e-mail address; trimmed and compared without case.
 */
export type EmailAddress = string;

export type ExplainedRisk = Risk & {
  /** `reason` as a sentence in the caller's language. */
  message: string;
};

export interface FailureReason {
  count: number;
  /** The most frequent spelling; reasons are compared without case and accents. */
  reason: string;
}

/**
 * The ten most frequent reasons.
 */
export type FailureReasons = FailureReason[];

export interface FieldError {
  code: string;
  /** Path of the field in the request, such as `stops[0].address`. */
  field: string;
}

export type ForecastBasis = typeof ForecastBasis[keyof typeof ForecastBasis];


export const ForecastBasis = {
  observed: 'observed',
  passed: 'passed',
  plot_history: 'plot_history',
  mean_date: 'mean_date',
  variety: 'variety',
  no_model: 'no_model',
  no_weather: 'no_weather',
} as const;

export interface HarvestFigures {
  firstDate: string;
  lastDate: string;
  /** @minimum 0 */
  lotCount: number;
  /**
     * Weighted by lot, in the report's `sugarUnit`.
     * @nullable
     */
  meanSugar: number | null;
  /** Over the area of the plots that have a lot. */
  tonnesPerHa: number;
  weightKg: number;
}

export interface Health {
  status: string;
}

export interface ImportChoice {
  answer: string;
  /** What the file reads as with this answer: text, a `YYYY-MM-DD` date or a plain number. */
  example: string;
}

/**
 * Named as in the resource's create request. `plot` is a plot's name.
 */
export type ImportField = typeof ImportField[keyof typeof ImportField];


export const ImportField = {
  name: 'name',
  taxId: 'taxId',
  email: 'email',
  phone: 'phone',
  address: 'address',
  plate: 'plate',
  kind: 'kind',
  capacityKg: 'capacityKg',
  inspectionExpiryDate: 'inspectionExpiryDate',
  active: 'active',
  variety: 'variety',
  areaHa: 'areaHa',
  lat: 'lat',
  lon: 'lon',
  seasonStart: 'seasonStart',
  geometry: 'geometry',
  plot: 'plot',
  plotId: 'plotId',
  bbch: 'bbch',
  date: 'date',
  percent: 'percent',
  note: 'note',
} as const;

export interface ImportColumn {
  field: ImportField | null;
  header: string;
  /** The first three values. */
  samples: string[];
}

export interface ImportError {
  code: string;
  field: ImportField | null;
  /**
     * The row number that a spreadsheet shows, or a feature's position. Null for `column_missing`.
     * @minimum 0
     * @nullable
     */
  row: number | null;
  /** The start of the cell's text. */
  value: string;
}

export interface ImportForm {
  /** CSV or xlsx; for plots also GeoJSON, KML, KMZ or a zipped shapefile. */
  file: BinaryFile;
}

/**
 * The query parameter that takes a question's answer.
 */
export type ImportParameter = typeof ImportParameter[keyof typeof ImportParameter];


export const ImportParameter = {
  sheet: 'sheet',
  encoding: 'encoding',
  dateOrder: 'dateOrder',
  decimalSeparator: 'decimalSeparator',
  epsgCode: 'epsgCode',
} as const;

export interface ImportQuestion {
  /** Empty for `epsgCode`, which takes any code. */
  choices: ImportChoice[];
  parameter: ImportParameter;
  /** The first ambiguous value, or the name of the unknown coordinate system. Can be empty. */
  value: string;
}

/**
 * `[lon, lat]` in WGS 84 degrees.
 */
export type LonLat = [number, number];

export type PlotGeometryType = typeof PlotGeometryType[keyof typeof PlotGeometryType];


export const PlotGeometryType = {
  MultiPolygon: 'MultiPolygon',
} as const;

/**
 * A GeoJSON MultiPolygon: a list of parts, each an outer ring followed by its holes.
 */
export interface PlotGeometry {
  coordinates: LonLat[][][];
  type: PlotGeometryType;
}

export type ImportRowStatus = typeof ImportRowStatus[keyof typeof ImportRowStatus];


export const ImportRowStatus = {
  new: 'new',
  existing: 'existing',
  repeated: 'repeated',
  invalid: 'invalid',
} as const;

/**
 * By field: the value as it will be stored, or the cell's text in an invalid row.
 */
export type ImportRowValues = {[key: string]: unknown};

export interface ImportRow {
  geometry: PlotGeometry | null;
  /** @minimum 0 */
  row: number;
  status: ImportRowStatus;
  /** By field: the value as it will be stored, or the cell's text in an invalid row. */
  values: ImportRowValues;
}

export interface ImportResult {
  columns: ImportColumn[];
  /**
     * The records that were created, or that a dry run would create.
     * @minimum 0
     */
  createdCount: number;
  /** The first 1,000 errors. */
  errors: ImportError[];
  /** The fields that a column can be assigned to. */
  fields: ImportField[];
  /**
     * @minimum 0
     * @nullable
     */
  headerRow: number | null;
  /**
     * Rows with at least one error.
     * @minimum 0
     */
  invalidCount: number;
  /** Dry run only: the first 100 rows, or every plot. */
  preview: ImportRow[];
  /** Each needs an answer before the import. One about the whole file leaves `columns` empty. */
  questions: ImportQuestion[];
  /** @nullable */
  sheet: string | null;
  /** The file's worksheets or layers. */
  sheets: string[];
  /**
     * Duplicates of stored records and of earlier rows.
     * @minimum 0
     */
  skippedCount: number;
  /**
     * The numbers of the first 1,000 skipped rows.
     * @items.minimum 0
     */
  skippedRows: number[];
}

export interface NotifiedTrip {
  plannedDate: string;
  /**
     * `HH:MM` in the company's time zone.
     * @nullable
     */
  plannedStartTime: string | null;
  vehiclePlate: string;
}

/**
 * The values that describe an event, as they were when it happened.
 */
export type NotificationContent = {
  alertId: string;
  deviceName: string;
  direction: AlertDirection;
  kind: 'alert_opened';
  limitValue: number;
  metric: string;
  unit: string;
  value: number;
} | {
  deviceName: string;
  kind: 'device_offline';
  lastSeen: Timestamp;
} | {
  date: string;
  kind: 'frost';
  plotName: string;
  tMin: number;
} | {
  dueDate: string;
  kind: 'task_assigned';
  /** @nullable */
  seriesId?: string | null;
  title: string;
} | {
  kind: 'trip_assigned';
  trip: NotifiedTrip;
} | {
  kind: 'trip_changed';
  trip: NotifiedTrip;
} | {
  cause: CancellationCause;
  kind: 'trip_cancelled';
  trip: NotifiedTrip;
} | {
  address: string;
  failReason: string;
  kind: 'stop_failed';
  stopId: string;
  trip: NotifiedTrip;
} | {
  driverName: string;
  kind: 'stop_report_received';
  stopReportId: string;
  trip: NotifiedTrip;
} | {
  authorName: string;
  commentId: string;
  excerpt: string;
  kind: 'mention';
  targetLabel: string;
};

export type NotificationKind = typeof NotificationKind[keyof typeof NotificationKind];


export const NotificationKind = {
  alert_opened: 'alert_opened',
  device_offline: 'device_offline',
  frost: 'frost',
  task_assigned: 'task_assigned',
  trip_assigned: 'trip_assigned',
  trip_changed: 'trip_changed',
  trip_cancelled: 'trip_cancelled',
  stop_failed: 'stop_failed',
  stop_report_received: 'stop_report_received',
  mention: 'mention',
} as const;

export type NotificationTargetType = typeof NotificationTargetType[keyof typeof NotificationTargetType];


export const NotificationTargetType = {
  task: 'task',
  trip: 'trip',
  device: 'device',
  plot: 'plot',
} as const;

export interface NotificationFields {
  /** When the latest event was stored. */
  at: Timestamp;
  companyId: string;
  content: NotificationContent;
  id: string;
  kind: NotificationKind;
  /** The recipient. */
  membershipId: string;
  readAt: Timestamp | null;
  /** @nullable */
  targetId: string | null;
  targetType: NotificationTargetType | null;
}

export type InboxItem = NotificationFields & ({
  /**
     * The name of an alert's metric in the caller's language.
     * @nullable
     */
  metricLabel: string | null;
  /**
     * Above 1 for the tasks of a series and for the plots that share a frost night.
     * @minimum 0
     */
  recordCount: number;
});

/**
 * Fields are loosely typed, so that a wrong type is reported with the code of its field.
 */
export interface NewReading {
  kind?: SeriesKind | null;
  metric: string;
  /**
     * Unix milliseconds; the time of receipt when absent.
     * @nullable
     */
  ts?: number | null;
  /**
     * The unit of the series when absent.
     * @nullable
     */
  unit?: string | null;
  /** A finite number. A numeric string is parsed; a boolean is a state of 1 or 0. */
  value: number;
}

export type IngestBody = {
  readings: NewReading[];
} | NewReading;

export type ReadingRejectionCode = typeof ReadingRejectionCode[keyof typeof ReadingRejectionCode];


export const ReadingRejectionCode = {
  invalid_reading: 'invalid_reading',
  invalid_metric: 'invalid_metric',
  invalid_value: 'invalid_value',
  invalid_unit: 'invalid_unit',
  invalid_timestamp: 'invalid_timestamp',
  timestamp_in_seconds: 'timestamp_in_seconds',
  timestamp_too_old: 'timestamp_too_old',
  timestamp_in_future: 'timestamp_in_future',
  unit_mismatch: 'unit_mismatch',
  too_many_metrics: 'too_many_metrics',
} as const;

export interface RejectedReading {
  code: ReadingRejectionCode;
  /**
     * Index of the reading in the request.
     * @minimum 0
     */
  index: number;
}

export type IngestSkipReason = typeof IngestSkipReason[keyof typeof IngestSkipReason];


export const IngestSkipReason = {
  malformed_payload: 'malformed_payload',
  unsupported_event: 'unsupported_event',
  unknown_dev_eui: 'unknown_dev_eui',
  no_measurements: 'no_measurements',
} as const;

export interface IngestResult {
  /** @minimum 0 */
  acceptedCount: number;
  /**
     * Readings whose metric and timestamp were already stored.
     * @minimum 0
     */
  duplicateCount: number;
  rejected: RejectedReading[];
  /** Why a webhook event or a tracker message was ignored. */
  skipped?: IngestSkipReason;
}

export interface IntegrationToken {
  issuedAt: Timestamp | null;
  /** Present only in the response that created the token. */
  token?: string;
}

export interface Invitation {
  companyName: string;
  /** The membership id. */
  id: string;
  role: Role;
}

/**
 * The client's first message on `/live`.
 */
export interface LiveCredentials {
  companyId: string;
  token: string;
}

/**
 * The latest point and the length of a trip's track, sent when either changes.
 */
export type PositionEvent = TrackPoint & {
  distanceM: number;
  tripId: string;
};

/**
 * The new latest value of a series. Intermediate values may be skipped.
 */
export interface ReadingEvent {
  deviceId: string;
  metric: string;
  /** The device's new `lastSeen`. */
  receivedAt: Timestamp;
  seriesId: string;
  ts: Timestamp;
  unit: string;
  value: number;
}

export type RefreshTopic = typeof RefreshTopic[keyof typeof RefreshTopic];


export const RefreshTopic = {
  device_status: 'device_status',
  inbox: 'inbox',
  weather: 'weather',
} as const;

/**
 * A message from the server on `/live`.
 */
export type LiveEvent = {
  type: 'ready';
} | {
  action: AuditAction;
  entity: EntityKind;
  entityId: string;
  type: 'change';
} | PositionEvent & {
  type: 'position';
} | ReadingEvent & {
  type: 'reading';
} | {
  topic: RefreshTopic;
  type: 'refresh';
} | {
  type: 'resync';
} | {
  type: 'heartbeat';
};

export type OriginFact = typeof OriginFact[keyof typeof OriginFact];


export const OriginFact = {
  plot: 'plot',
  variety: 'variety',
  harvest_date: 'harvest_date',
  weight: 'weight',
  sugar: 'sugar',
  stages: 'stages',
  samples: 'samples',
  sprays: 'sprays',
} as const;

export type OriginFacts = OriginFact[];

export type SugarUnit = typeof SugarUnit[keyof typeof SugarUnit];


export const SugarUnit = {
  brix: 'brix',
  baume: 'baume',
  oechsle: 'oechsle',
  kmw: 'kmw',
  grams_per_litre: 'grams_per_litre',
  potential_alcohol: 'potential_alcohol',
} as const;

export interface LotFields {
  /** Unique in the company. It never changes. */
  code: string;
  companyId: string;
  createdAt: Timestamp;
  /** The day of the harvest. */
  date: string;
  deleted: boolean;
  /** @nullable */
  earlyHarvestReason: string | null;
  /** True while the harvest is inside an interval for which no reason was given. */
  flagged: boolean;
  /**
     * Set only when `date` is inside a pre-harvest interval: the first day outside it.
     * @nullable
     */
  harvestAllowedFrom: string | null;
  id: string;
  /** @nullable */
  note: string | null;
  plotId: string;
  publishedFacts: OriginFacts | null;
  /**
     * Stored as entered; responses convert it to the company's unit.
     * @nullable
     */
  sugar: number | null;
  sugarUnit: SugarUnit;
  userId: string;
  weightKg: number;
}

export type Lot = LotFields & ({
  /** Absent without the permission `manage_transport`. */
  allocated?: AllocatedWeight;
  plotName: string;
  /**
     * The address of the origin page, while it is published and the Website module is enabled.
     * @nullable
     */
  publicUrl: string | null;
  variety: string;
});

/**
 * The part of a lot that is collected or delivered at one stop.
 */
export interface LotAllocation {
  companyId: string;
  createdAt: Timestamp;
  deleted: boolean;
  id: string;
  lotId: string;
  stopId: string;
  tripId: string;
  weightKg: number;
}

export interface LotAllocationChanges {
  /** `false` restores a deleted allocation. */
  deleted?: boolean;
  weightKg?: number;
}

export interface LotChanges {
  date?: string;
  /** `false` restores a deleted lot. */
  deleted?: boolean;
  earlyHarvestReason?: TrimmedText | null;
  note?: TrimmedText | null;
  plotId?: string;
  /** @nullable */
  sugar?: number | null;
  /** The unit of `sugar`, and ignored without it. Defaults to the company's unit. */
  sugarUnit?: SugarUnit;
  weightKg?: number;
}

export interface Sample {
  /**
     * Titratable acidity in g/L of tartaric acid.
     * @nullable
     */
  acidity: number | null;
  companyId: string;
  createdAt: Timestamp;
  date: string;
  deleted: boolean;
  id: string;
  /** @nullable */
  note: string | null;
  /** @nullable */
  ph: number | null;
  plotId: string;
  /**
     * Stored as entered; responses convert it to the company's unit.
     * @nullable
     */
  sugar: number | null;
  sugarUnit: SugarUnit;
  userId: string;
}

export interface SprayedPlot {
  /** The treated area. */
  areaHa: number;
  /** @nullable */
  bbch: number | null;
  /**
     * The parcel's identifier in the official land register.
     * @nullable
     */
  parcelReference: string | null;
  /** The plot's whole area when the spray was recorded. */
  plotAreaHa: number;
  plotId: string;
  /** The plot's name when the spray was recorded. */
  plotName: string;
  /**
     * The spraying task that this entry records.
     * @nullable
     */
  taskId: string | null;
}

export type SprayedPlots = SprayedPlot[];

/**
 * A dose, with the values that the product had when the spray was recorded.
 */
export interface SprayedProduct {
  /** @nullable */
  activeSubstance: string | null;
  /** @nullable */
  authorisationNumber: string | null;
  copperPercent: number;
  dose: number;
  doseUnit: DoseUnit;
  name: string;
  preHarvestDays: number;
  productId: string;
  reEntryHours: number;
}

export type SprayedProducts = SprayedProduct[];

/**
 * One application of all of `products` to all of `plots`.
 */
export interface Spray {
  companyId: string;
  /** Elemental copper per treated hectare. */
  copperKgPerHa: number;
  createdAt: Timestamp;
  /** The day of `sprayedAt` in the company's time zone. */
  date: string;
  deleted: boolean;
  /** The first day outside the longest pre-harvest interval. */
  harvestFrom: string;
  id: string;
  /** The end of the longest re-entry interval. */
  noEntryUntil: Timestamp;
  /** @nullable */
  note: string | null;
  operatorName: string;
  plots: SprayedPlots;
  products: SprayedProducts;
  /** When spraying ended. Both intervals count from here. */
  sprayedAt: Timestamp;
  startedAt: Timestamp | null;
  /**
     * The pest or disease.
     * @nullable
     */
  target: string | null;
  /** The user who made the record. */
  userId: string;
}

export interface PhenologyRecord {
  bbch: number;
  companyId: string;
  createdAt: Timestamp;
  /** The day of the observation. */
  date: string;
  deleted: boolean;
  id: string;
  /** @nullable */
  note: string | null;
  /** Percentage of plants at the stage. */
  percent: number;
  plotId: string;
  /** When the user saved the record. Orders the records of one `date`. */
  recordedAt: Timestamp;
  userId: string;
}

/**
 * The plot's records from the start of the season to the day of the harvest, the earliest first.
 */
export interface LotGrowth {
  samples: Sample[];
  seasonStart: string;
  /**
     * Includes earlier sprays whose pre-harvest interval contains the harvest. The `plots` of
     * each hold only the lot's plot.
     */
  sprays: Spray[];
  stages: PhenologyRecord[];
}

export interface LotPublication {
  /** At least one. The lot's code is always shown. */
  facts: OriginFact[];
}

export interface LotQrCode {
  /** An SVG document. It is also public at `<url>/qr-code.svg`. */
  svg: string;
  /** The address that the code holds. */
  url: string;
}

export type StopKind = typeof StopKind[keyof typeof StopKind];


export const StopKind = {
  delivery: 'delivery',
  pickup: 'pickup',
} as const;

/**
 * A pickup with the status `delivered` was collected.
 */
export type StopStatus = typeof StopStatus[keyof typeof StopStatus];


export const StopStatus = {
  pending: 'pending',
  arrived: 'arrived',
  delivered: 'delivered',
  failed: 'failed',
} as const;

/**
 * The part of a lot at one stop, with the stop's result.
 */
export interface Shipment {
  address: string;
  allocationId: string;
  completedAt: Timestamp | null;
  /** The stop's customer, or else the trip's. Absent without the permission `manage_customers`. */
  customer?: CustomerContact;
  /** @nullable */
  failReason: string | null;
  kind: StopKind;
  lotId: string;
  plannedDate: string;
  /** @nullable */
  recipientName: string | null;
  status: StopStatus;
  stopId: string;
  tripId: string;
  weightKg: number;
}

export type TripStatus = typeof TripStatus[keyof typeof TripStatus];


export const TripStatus = {
  planned: 'planned',
  in_progress: 'in_progress',
  completed: 'completed',
  cancelled: 'cancelled',
} as const;

export interface TemperaturePoint {
  max: number;
  mean: number;
  min: number;
  readingCount: number;
  ts: Timestamp;
}

/**
 * One sensor's readings. All values are in °C.
 */
export interface TripTemperature {
  deviceId: string;
  deviceName: string;
  max: number;
  mean: number;
  metric: string;
  min: number;
  /** 1 to 240 points, the earliest first. Readings that are close in time share a point. */
  points: TemperaturePoint[];
}

export interface TripTrack {
  /** The length of the full track in metres. */
  distanceM: number;
  /** The earliest first. A longer track is simplified to at most 2,000 points. */
  points: TrackPoint[];
}

export interface TracedTrip {
  driverName: string;
  endedAt: Timestamp | null;
  id: string;
  plannedDate: string;
  /** The photos and signatures of those stops, the earliest first. `targetId` is the stop. */
  proofs: Attachment[];
  /** The lot's stops on this trip. */
  shipments: Shipment[];
  startedAt: Timestamp | null;
  status: TripStatus;
  /** Absent without the permission `read_devices`. */
  temperatures?: TripTemperature[];
  track: TripTrack;
  vehicleKind: string;
  vehiclePlate: string;
}

/**
 * One spraying of one plot: a spray record, or a spraying task that has no record.
 */
export interface Treatment {
  date: string;
  /**
     * Null when the products are unknown.
     * @nullable
     */
  harvestFrom: string | null;
  /** While true, the times are those that would apply if spraying ended now. */
  inProgress: boolean;
  noEntryUntil: Timestamp | null;
  productIds: string[];
  productNames: string[];
  /**
     * Null for a task without a record.
     * @nullable
     */
  sprayId: string | null;
  sprayedAt: Timestamp;
  /** @nullable */
  taskId: string | null;
}

export type LotTrace = LotGrowth & {
  lot: Lot;
  /** The earliest first. Absent without the permission `manage_transport`. */
  trips?: TracedTrip[];
  /** Spraying tasks before the harvest that have no record. */
  unrecordedSprays: Treatment[];
};

export interface MembershipFields {
  companyId: string;
  createdAt: Timestamp;
  /** True for a revoked invitation. */
  deleted: boolean;
  email: string;
  id: string;
  invitedAt: Timestamp | null;
  role: Role;
  status: MembershipStatus;
  /**
     * Null until the invitation is accepted.
     * @nullable
     */
  userId: string | null;
}

export type Membership = MembershipFields & {
  name: string;
};

export interface MembershipChanges {
  role?: Role;
  /** `active` or `disabled`. Only the invited user can activate an invitation. */
  status?: MembershipStatus;
}

export interface MentionableMember {
  /** A membership id. */
  id: string;
  name: string;
  role: Role;
}

export interface MetricSuggestion {
  deviceTypes: DeviceType[];
  kind: SeriesKind;
  /** The metric's name in the caller's language. */
  label: string;
  metric: string;
  unit: string;
}

export interface MetricSuggestions {
  items: MetricSuggestion[];
}

export interface NewComment {
  /** @nullable */
  id?: string | null;
  /** Membership ids. Those that may not see the target are dropped. */
  mentionIds?: string[];
  /** The number of photos that the author will upload to this comment. */
  photoCount?: number;
  targetId: string;
  targetType: CommentTargetType;
  /** May be empty when `photoCount` is above 0. */
  text: TrimmedText;
}

export interface NewCompany {
  country: TrimmedText;
  /** @nullable */
  id?: string | null;
  name: TrimmedText;
  sector: Sector;
  timeZone?: TrimmedText | null;
}

export interface NewCustomer {
  address?: TrimmedText | null;
  email?: TrimmedText | null;
  /** @nullable */
  id?: string | null;
  name: TrimmedText;
  phone?: TrimmedText | null;
  taxId?: TrimmedText | null;
}

export interface NewDevice {
  devEui?: TrimmedText | null;
  groupName?: TrimmedText | null;
  /** @nullable */
  id?: string | null;
  /**
     * The id of a plot or of a vehicle.
     * @nullable
     */
  linkId?: string | null;
  name: TrimmedText;
  /**
     * 15 by default, at most 10,080.
     * @nullable
     */
  offlineTimeoutMinutes?: number | null;
  speedUnit?: SpeedUnit | null;
  /** @nullable */
  thresholds?: NewThreshold[] | null;
  type: DeviceType;
}

export interface NewDriver {
  /**
     * Defaults to `true`.
     * @nullable
     */
  active?: boolean | null;
  /** @nullable */
  id?: string | null;
  /** @nullable */
  licenceExpiryDate?: string | null;
  licenceNo?: TrimmedText;
  /** An invited or active admin, manager or driver. */
  membershipId: string;
  name: TrimmedText;
  phone?: TrimmedText | null;
}

export interface NewLot {
  code?: TrimmedText | null;
  date: string;
  earlyHarvestReason?: TrimmedText | null;
  /** @nullable */
  id?: string | null;
  note?: TrimmedText | null;
  plotId: string;
  /** @nullable */
  sugar?: number | null;
  sugarUnit?: SugarUnit | null;
  weightKg: number;
}

export interface NewLotAllocation {
  /** @nullable */
  id?: string | null;
  lotId: string;
  stopId: string;
  /**
     * Defaults to the weight of the lot that is on no other stop of this kind.
     * @nullable
     */
  weightKg?: number | null;
}

export interface NewMembership {
  email: EmailAddress;
  /** @nullable */
  id?: string | null;
  role: Role;
}

export interface NewPage {
  /** CommonMark with tables and strikethrough. An image's source is the `path` of a site image. */
  bodyMd?: string;
  /** @nullable */
  coverImageId?: string | null;
  description?: TrimmedText | null;
  /** @nullable */
  id?: string | null;
  /** Matches `[a-z0-9-]{1,80}` and is unique in the company. */
  slug: TrimmedText;
  title: TrimmedText;
}

export interface NewPhenologyRecord {
  /** May be lower than the plot's current stage. */
  bbch: number;
  date: string;
  /** @nullable */
  id?: string | null;
  note?: TrimmedText | null;
  percent: number;
  plotId: string;
}

export interface NewPlot {
  /**
     * Required without an outline; defaults to the outline's geodesic area.
     * @nullable
     */
  areaHa?: number | null;
  geometry?: PlotGeometry | null;
  /** @nullable */
  id?: string | null;
  /**
     * `lat` and `lon` are required without an outline and default to a point inside it.
     * @nullable
     */
  lat?: number | null;
  /** @nullable */
  lon?: number | null;
  name: TrimmedText;
  /**
     * An outline of one ring, open or closed. Excludes `geometry`.
     * @nullable
     */
  polygon?: LonLat[] | null;
  /**
     * Defaults to the latest 1 January in the northern hemisphere and 1 July in the southern.
     * @nullable
     */
  seasonStart?: string | null;
  variety?: TrimmedText;
}

export interface NewPosition {
  /**
     * The radius of uncertainty in metres; above 100 the position is rejected.
     * @nullable
     */
  accuracy?: number | null;
  lat: number;
  lon: number;
  /**
     * In m/s. An impossible value, such as the -1 of iOS, is stored as unknown.
     * @nullable
     */
  speed?: number | null;
  /** When the position was captured. A trip stores one position per instant. */
  ts: Timestamp;
}

export interface NewProduct {
  activeSubstance?: TrimmedText | null;
  authorisationNumber?: TrimmedText | null;
  /**
     * Defaults to 0.
     * @nullable
     */
  copperPercent?: number | null;
  doseUnit: DoseUnit;
  /** @nullable */
  id?: string | null;
  name: TrimmedText;
  /** 0 to 365. */
  preHarvestDays: number;
  /** 0 to 1,440. */
  reEntryHours: number;
  /** @nullable */
  usualDose?: number | null;
}

/**
 * At least one of `sugar`, `ph` and `acidity` is required.
 */
export interface NewSample {
  /** @nullable */
  acidity?: number | null;
  date: string;
  /** @nullable */
  id?: string | null;
  note?: TrimmedText | null;
  /** @nullable */
  ph?: number | null;
  plotId: string;
  /** @nullable */
  sugar?: number | null;
  sugarUnit?: SugarUnit | null;
}

export interface NewSprayedPlot {
  /**
     * Defaults to the plot's area.
     * @nullable
     */
  areaHa?: number | null;
  /**
     * Defaults to the plot's stage on the day of spraying.
     * @nullable
     */
  bbch?: number | null;
  parcelReference?: TrimmedText | null;
  plotId: string;
  /**
     * The plot's spraying task. It becomes done and gets this record's id as `sprayId`.
     * @nullable
     */
  taskId?: string | null;
}

export interface NewSprayedProduct {
  /** In the product's `doseUnit`. */
  dose: number;
  productId: string;
}

export interface NewSpray {
  /** @nullable */
  id?: string | null;
  note?: TrimmedText | null;
  operatorName?: TrimmedText | null;
  /** 1 to 500 plots. */
  plots: NewSprayedPlot[];
  /** 1 to 20 products. */
  products: NewSprayedProduct[];
  sprayedAt?: Timestamp | null;
  startedAt?: Timestamp | null;
  target?: TrimmedText | null;
}

/**
 * A wall-clock time, `HH:MM`. Seconds are accepted and dropped.
 */
export type TimeOfDay = string;

export interface NewTripStop {
  address: TrimmedText;
  /** @nullable */
  customerId?: string | null;
  /** @nullable */
  id?: string | null;
  kind?: StopKind | null;
  lat: number;
  /** @nullable */
  loadKg?: number | null;
  lon: number;
  note?: TrimmedText | null;
  /** @nullable */
  plotId?: string | null;
  /**
     * The failed stop of which this one is another attempt. That stop then leaves the dashboard.
     * @nullable
     */
  retryOfStopId?: string | null;
  /**
     * The stop's number, from 1. By default it follows the other stops.
     * @nullable
     */
  seq?: number | null;
  windowEndTime?: TimeOfDay | null;
  windowStartTime?: TimeOfDay | null;
}

export type NewStop = NewTripStop & {
  tripId: string;
};

export interface NewStopResult {
  arrivedAt?: Timestamp | null;
  completedAt: Timestamp;
  failReason?: TrimmedText | null;
  recipientName?: TrimmedText | null;
  /** `delivered` or `failed`. */
  status: StopStatus;
  stopId: string;
}

/**
 * Instants are capped at the arrival time.
 */
export interface NewStopReport {
  endedAt?: Timestamp | null;
  /** @nullable */
  id?: string | null;
  note?: TrimmedText | null;
  /**
     * Up to 5,000. They become the trip's track if applying the report completes the trip, and
     * are otherwise discarded when the report is applied or dismissed.
     */
  positions?: NewPosition[];
  refusalCode?: TrimmedText | null;
  results: NewStopResult[];
  startedAt?: Timestamp | null;
  tripId: string;
}

export interface PlannedProduct {
  /**
     * In the product's `doseUnit`. Defaults to its `usualDose`.
     * @nullable
     */
  dose?: number | null;
  productId: string;
}

export type TaskStatus = typeof TaskStatus[keyof typeof TaskStatus];


export const TaskStatus = {
  planned: 'planned',
  in_progress: 'in_progress',
  done: 'done',
  cancelled: 'cancelled',
} as const;

export interface NewTask {
  /**
     * A membership id.
     * @nullable
     */
  assigneeId?: string | null;
  /** @nullable */
  deviceId?: string | null;
  dueDate: string;
  earlyHarvestReason?: TrimmedText | null;
  /** @nullable */
  id?: string | null;
  note?: TrimmedText | null;
  /** Up to 20 products. Ignored unless the type is `spraying`. */
  plannedProducts?: PlannedProduct[];
  /** @nullable */
  plotId?: string | null;
  /**
     * Any UUID. Tasks with the same value form a series.
     * @nullable
     */
  seriesId?: string | null;
  status?: TaskStatus | null;
  title?: TrimmedText | null;
  type: TaskType;
}

export interface NewTaskSeries {
  /**
     * Becomes the `seriesId` of every task.
     * @nullable
     */
  id?: string | null;
  /** 1 to 1,000 tasks. */
  tasks: NewTask[];
}

export interface NewTrip {
  /** @nullable */
  customerId?: string | null;
  driverId: string;
  /** @nullable */
  id?: string | null;
  note?: TrimmedText | null;
  plannedDate: string;
  plannedEndTime?: TimeOfDay | null;
  plannedStartTime?: TimeOfDay | null;
  /** 1 to 200 stops, in driving order unless they have a `seq`. */
  stops: NewTripStop[];
  vehicleId: string;
}

export interface NewVehicle {
  /**
     * Defaults to `true`.
     * @nullable
     */
  active?: boolean | null;
  capacityKg?: number;
  /** @nullable */
  id?: string | null;
  /** @nullable */
  inspectionExpiryDate?: string | null;
  kind?: TrimmedText;
  plate: TrimmedText;
}

export interface NotificationPreference {
  email: boolean;
  inbox: boolean;
  kind: NotificationKind;
}

export interface NotificationPreferenceChanges {
  email?: boolean;
  inbox?: boolean;
}

/**
 * Selects notifications by every field that is present; an empty object selects all of them.
 */
export interface NotificationSelection {
  /** @nullable */
  ids?: string[] | null;
  /** @nullable */
  targetId?: string | null;
  until?: Timestamp | null;
}

export type PageStatus = typeof PageStatus[keyof typeof PageStatus];


export const PageStatus = {
  draft: 'draft',
  published: 'published',
} as const;

/**
 * The working copy of a page. The public sees the version `publishedVersion` instead.
 */
export interface PageFields {
  bodyMd: string;
  companyId: string;
  /** @nullable */
  coverImageId: string | null;
  createdAt: Timestamp;
  deleted: boolean;
  /**
     * Shown under the title, in search results and in link previews.
     * @nullable
     */
  description: string | null;
  id: string;
  publishedAt: Timestamp | null;
  /**
     * The `number` of the public version.
     * @nullable
     */
  publishedVersion: number | null;
  slug: string;
  status: PageStatus;
  title: string;
}

/**
 * A page with its derived fields, which are not audited.
 */
export type Page = PageFields & ({
  /** True when the page is published and differs from its public version. */
  hasUnpublishedChanges: boolean;
  /**
     * Null unless the page is published.
     * @nullable
     */
  publicUrl: string | null;
  /** When the working copy was last edited. */
  updatedAt: Timestamp;
});

export interface PageChanges {
  bodyMd?: string;
  /** @nullable */
  coverImageId?: string | null;
  /** `false` restores a deleted page, as a draft. */
  deleted?: boolean;
  description?: TrimmedText | null;
  slug?: TrimmedText;
  /** Anything but the current status gives 409 `status_not_editable`. */
  status?: PageStatus;
  title?: TrimmedText;
}

export interface PagePreview {
  /** A self-contained document: its styles and images are embedded, so it makes no request. */
  html: string;
}

/**
 * `classic` has centred serif headings on a warm background; `modern` has bold sans-serif ones.
 */
export type SiteTheme = typeof SiteTheme[keyof typeof SiteTheme];


export const SiteTheme = {
  classic: 'classic',
  modern: 'modern',
} as const;

export interface SiteChanges {
  /** `#RRGGBB` or `#RGB`, in either case; the `#` is optional. */
  accentColor?: string;
  address?: TrimmedText | null;
  description?: TrimmedText | null;
  email?: TrimmedText | null;
  footerPageIds?: string[];
  /** @nullable */
  homePageId?: string | null;
  language?: TrimmedText;
  /** @nullable */
  logoImageId?: string | null;
  menuPageIds?: string[];
  name?: TrimmedText;
  phone?: TrimmedText | null;
  slug?: TrimmedText;
  theme?: SiteTheme;
}

export interface PagePreviewRequest {
  bodyMd?: string;
  /** @nullable */
  coverImageId?: string | null;
  description?: TrimmedText | null;
  /**
     * Determines the page's position in the menu. An id that is not stored yet is a new page.
     * @nullable
     */
  pageId?: string | null;
  /** Unsaved changes to the site settings. */
  site?: SiteChanges;
  title: TrimmedText;
}

/**
 * An immutable snapshot of a page, stored when it is published.
 */
export interface PageVersion {
  bodyMd: string;
  companyId: string;
  /** @nullable */
  coverImageId: string | null;
  /** @nullable */
  description: string | null;
  id: string;
  /** Counts from 1 for each page. */
  number: number;
  pageId: string;
  publishedAt: Timestamp;
  publisherName: string;
  slug: string;
  title: string;
}

export interface PaginatedActiveTrip {
  items: ActiveTrip[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedAlert {
  items: Alert[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedAttachment {
  items: Attachment[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedAuditEntry {
  items: AuditEntry[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedComment {
  items: Comment[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedCompany {
  items: Company[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedCopperTotal {
  items: CopperTotal[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedCustomer {
  items: Customer[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedDevice {
  items: Device[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedDirectoryEntry {
  items: DirectoryEntry[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedDriver {
  items: Driver[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedInboxItem {
  items: InboxItem[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedInvitation {
  items: Invitation[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedLot {
  items: Lot[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedLotAllocation {
  items: LotAllocation[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedMembership {
  items: Membership[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedMentionableMember {
  items: MentionableMember[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedNotificationPreference {
  items: NotificationPreference[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedPage {
  items: Page[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedPageVersion {
  items: PageVersion[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedPhenologyRecord {
  items: PhenologyRecord[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PlotFields {
  archived: boolean;
  areaHa: number;
  companyId: string;
  createdAt: Timestamp;
  geometry: PlotGeometry | null;
  id: string;
  lat: number;
  lon: number;
  name: string;
  /**
     * The geodesic area of `geometry`. It differs from `areaHa` when that was typed.
     * @nullable
     */
  outlineAreaHa: number | null;
  /** A season lasts one year and starts on each anniversary of this date. */
  seasonStart: string;
  variety: string;
}

/**
 * The figures of the current season by which plots are compared; see `PlotAnalysis`.
 */
export interface PlotSeason {
  /** @nullable */
  daysAhead: number | null;
  gdd: number;
  /** @nullable */
  gddDifference: number | null;
  /** @nullable */
  huglinIndex: number | null;
  missingDayCount: number;
  /** @nullable */
  rainMm: number | null;
  /** @nullable */
  winklerIndex: number | null;
}

export type Plot = PlotFields & ({
  currentStage: PhenologyRecord | null;
  /**
     * The largest outer ring of `geometry`. Its last point repeats the first.
     * @nullable
     */
  polygon: LonLat[] | null;
  /** The moderate and high risks, the most urgent first. */
  risks: Risk[];
  season: PlotSeason | null;
});

export interface PaginatedPlot {
  items: Plot[];
  /** @nullable */
  nextCursor: string | null;
}

/**
 * The combined effect of a plot's treatments. A client compares its times with the clock.
 */
export interface Restriction {
  /** @nullable */
  harvestFrom: string | null;
  /** The plot was sprayed with unknown products, so the times may be missing or too early. */
  isIntervalUnknown: boolean;
  /** Spraying is in progress: entry and harvest are not allowed, and their times are not final. */
  isSpraying: boolean;
  noEntryUntil: Timestamp | null;
}

export type PlotRestriction = Restriction & {
  plotId: string;
  /** The treatments that restrict the plot, the earliest first. Never empty. */
  treatments: Treatment[];
};

export interface PaginatedPlotRestriction {
  items: PlotRestriction[];
  /** @nullable */
  nextCursor: string | null;
}

export interface SeasonYield {
  /** @minimum 0 */
  lotCount: number;
  /**
     * Weighted by lot, over the lots that have a value.
     * @nullable
     */
  meanSugar: number | null;
  seasonEnd: string;
  seasonStart: string;
  /** By the plot's current area. */
  tonnesPerHa: number;
  weightKg: number;
}

export interface PlotYield {
  areaHa: number;
  plotId: string;
  plotName: string;
  /** The seasons that have a lot, the latest first. */
  seasons: SeasonYield[];
  sugarUnit: SugarUnit;
  variety: string;
}

export interface PaginatedPlotYield {
  items: PlotYield[];
  /** @nullable */
  nextCursor: string | null;
}

export interface Product {
  /** @nullable */
  activeSubstance: string | null;
  archived: boolean;
  /** @nullable */
  authorisationNumber: string | null;
  companyId: string;
  /** Kilograms of elemental copper in 100 kg or 100 L of the product. */
  copperPercent: number;
  createdAt: Timestamp;
  doseUnit: DoseUnit;
  id: string;
  name: string;
  preHarvestDays: number;
  reEntryHours: number;
  /**
     * In `doseUnit`.
     * @nullable
     */
  usualDose: number | null;
}

export interface PaginatedProduct {
  items: Product[];
  /** @nullable */
  nextCursor: string | null;
}

export interface Reading {
  deviceId: string;
  id: string;
  metric: string;
  ts: Timestamp;
  unit: string;
  value: number;
}

export interface PaginatedReading {
  items: Reading[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedSample {
  items: Sample[];
  /** @nullable */
  nextCursor: string | null;
}

export interface Session {
  createdAt: Timestamp;
  /** True for the session that made this request. */
  current: boolean;
  /** @nullable */
  deviceName: string | null;
  id: string;
  /** Accurate to one hour. */
  lastUsedAt: Timestamp;
}

export interface PaginatedSession {
  items: Session[];
  /** @nullable */
  nextCursor: string | null;
}

export interface SiteImageFields {
  byteCount: number;
  companyId: string;
  createdAt: Timestamp;
  deletedAt: Timestamp | null;
  height: number;
  id: string;
  /** The name of the uploaded file. */
  name: string;
  width: number;
}

export type SiteImage = SiteImageFields & {
  /** The API path of the file, and the image's source in Markdown. */
  path: string;
};

export interface PaginatedSiteImage {
  items: SiteImage[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedSpray {
  items: Spray[];
  /** @nullable */
  nextCursor: string | null;
}

export interface StopFields {
  address: string;
  arrivedAt: Timestamp | null;
  companyId: string;
  completedAt: Timestamp | null;
  createdAt: Timestamp;
  /**
     * Null when the trip's customer applies.
     * @nullable
     */
  customerId: string | null;
  deleted: boolean;
  /** @nullable */
  failReason: string | null;
  /** True when a manager decided that the failure needs no further attempt. */
  failureDismissed: boolean;
  id: string;
  kind: StopKind;
  lat: number;
  /** @nullable */
  loadKg: number | null;
  lon: number;
  /** @nullable */
  note: string | null;
  /** @nullable */
  plotId: string | null;
  /** @nullable */
  recipientName: string | null;
  /**
     * The failed stop of which this one is another attempt.
     * @nullable
     */
  retryOfStopId: string | null;
  /** The stop's number in its trip, from 1 and without gaps. */
  seq: number;
  status: StopStatus;
  tripId: string;
  /**
     * `HH:MM`; a time before `windowStartTime` is on the next day.
     * @nullable
     */
  windowEndTime: string | null;
  /**
     * `HH:MM` in the company's time zone.
     * @nullable
     */
  windowStartTime: string | null;
}

export interface StopLot {
  allocationId: string;
  code: string;
  lotId: string;
  weightKg: number;
}

export interface StopVineyardDetails {
  /** Absent when the stop has no lot. */
  lots?: StopLot[];
  /**
     * Present on a stop that is not delivered, when its plot is or was restricted after the stop
     * was planned.
     */
  plotRestriction?: Restriction;
}

/**
 * A stop with values of related records, which a driver cannot read otherwise.
 */
export type Stop = StopFields & StopVineyardDetails & ({
  /** @nullable */
  customerName: string | null;
  /** @nullable */
  customerPhone: string | null;
  /** @nullable */
  plotName: string | null;
});

export interface PaginatedStop {
  items: Stop[];
  /** @nullable */
  nextCursor: string | null;
}

export interface StopResult {
  address: string;
  arrivedAt: Timestamp | null;
  completedAt: Timestamp;
  /** @nullable */
  failReason: string | null;
  kind: StopKind;
  /** @nullable */
  recipientName: string | null;
  /** `delivered` or `failed`. */
  status: StopStatus;
  stopId: string;
}

export type StopResults = StopResult[];

export type StopReportStatus = typeof StopReportStatus[keyof typeof StopReportStatus];


export const StopReportStatus = {
  pending: 'pending',
  applied: 'applied',
  dismissed: 'dismissed',
} as const;

/**
 * The stop results of a trip that was driven offline and then refused.
 */
export interface StopReport {
  companyId: string;
  createdAt: Timestamp;
  driverId: string;
  driverName: string;
  endedAt: Timestamp;
  id: string;
  /** The member who sent the report. */
  membershipId: string;
  /** @nullable */
  note: string | null;
  /**
     * The `code` of the problem with which the trip was refused.
     * @nullable
     */
  refusalCode: string | null;
  resolvedAt: Timestamp | null;
  results: StopResults;
  startedAt: Timestamp;
  status: StopReportStatus;
  tripId: string;
}

export interface PaginatedStopReport {
  items: StopReport[];
  /** @nullable */
  nextCursor: string | null;
}

export type PlannedProducts = PlannedProduct[];

export interface Task {
  /**
     * A membership id.
     * @nullable
     */
  assigneeId: string | null;
  companyId: string;
  createdAt: Timestamp;
  deleted: boolean;
  /**
     * A task with a device belongs to the IoT module, any other task to Vineyard.
     * @nullable
     */
  deviceId: string | null;
  doneAt: Timestamp | null;
  dueDate: string;
  /** @nullable */
  earlyHarvestReason?: string | null;
  /** True while a harvest is inside an interval for which no reason was given. */
  flagged?: boolean;
  /**
     * Set only for a harvest inside a pre-harvest interval: the first day outside it.
     * @nullable
     */
  harvestAllowedFrom?: string | null;
  id: string;
  interruptedAt?: Timestamp | null;
  /** @nullable */
  note: string | null;
  /** Empty unless the type is `spraying`. */
  plannedProducts?: PlannedProducts;
  /** @nullable */
  plotId: string | null;
  /**
     * Shared by the tasks that were planned together.
     * @nullable
     */
  seriesId: string | null;
  /**
     * The record of a spraying task.
     * @nullable
     */
  sprayId?: string | null;
  status: TaskStatus;
  title: string;
  type: TaskType;
}

export interface PaginatedTask {
  items: Task[];
  /** @nullable */
  nextCursor: string | null;
}

export interface ThreadSummary {
  /**
     * A task's due date or a trip's planned date.
     * @nullable
     */
  date: string | null;
  id: string;
  /** When the newest comment reached the server. */
  lastCommentAt: Timestamp;
  /**
     * A task's plot, a device's group or a trip's customer.
     * @nullable
     */
  subtitle: string | null;
  targetId: string;
  targetType: CommentTargetType;
  /** A task's title, a device's name or the plate of a trip's vehicle. */
  title: string;
  /** At most 100. */
  unreadCount: number;
}

export type Thread = ThreadSummary & {
  lastComment: Comment;
};

export interface PaginatedThread {
  items: Thread[];
  /** @nullable */
  nextCursor: string | null;
}

export interface TripFields {
  /**
     * Set when a manager ended the trip early.
     * @nullable
     */
  abortReason: string | null;
  companyId: string;
  createdAt: Timestamp;
  /** @nullable */
  customerId: string | null;
  driverId: string;
  endedAt: Timestamp | null;
  id: string;
  /**
     * Whether the driver's phone shares its location; null until the trip starts.
     * @nullable
     */
  locationAvailable: boolean | null;
  /** @nullable */
  note: string | null;
  plannedDate: string;
  /**
     * `HH:MM`; a time before `plannedStartTime` is on the next day.
     * @nullable
     */
  plannedEndTime: string | null;
  /**
     * `HH:MM` in the company's time zone.
     * @nullable
     */
  plannedStartTime: string | null;
  startedAt: Timestamp | null;
  status: TripStatus;
  vehicleId: string;
}

/**
 * Values of related records, which a driver cannot read otherwise.
 */
export interface TripReferences {
  /** @nullable */
  customerName: string | null;
  /** @nullable */
  customerPhone: string | null;
  driverName: string;
  /** @nullable */
  driverPhone: string | null;
  vehicleCapacityKg: number;
  vehiclePlate: string;
}

export type Trip = TripFields & TripReferences & ({
  /** The length of the track in metres. */
  distanceM: number;
  /** Only this member can start the trip and send its positions. */
  driverMembershipId: string;
  lastPosition: TrackPoint | null;
  /** In the order of `seq`, without deleted stops. */
  stops: Stop[];
});

export interface PaginatedTrip {
  items: Trip[];
  /** @nullable */
  nextCursor: string | null;
}

export type TripPosition = TrackPoint & {
  tripId: string;
};

export interface PaginatedTripPosition {
  items: TripPosition[];
  /** @nullable */
  nextCursor: string | null;
}

export interface VehicleFields {
  /** An inactive vehicle can neither be assigned to a trip nor start one. */
  active: boolean;
  archived: boolean;
  /** 0 when the capacity is unknown. */
  capacityKg: number;
  companyId: string;
  createdAt: Timestamp;
  id: string;
  /** @nullable */
  inspectionExpiryDate: string | null;
  kind: string;
  /** As typed. Plates are compared without case, spaces or hyphens. */
  plate: string;
}

export type Vehicle = VehicleFields & ({
  /**
     * The trip that the vehicle has in progress.
     * @nullable
     */
  currentTripId: string | null;
});

export interface PaginatedVehicle {
  items: Vehicle[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PhenologyRecordChanges {
  bbch?: number;
  date?: string;
  /** `false` restores a deleted record. */
  deleted?: boolean;
  note?: TrimmedText | null;
  percent?: number;
}

export interface SoilMoisture {
  deviceId: string;
  deviceName: string;
  metric: string;
  ts: Timestamp;
  unit: string;
  value: number;
}

export type SprayWindowQuality = typeof SprayWindowQuality[keyof typeof SprayWindowQuality];


export const SprayWindowQuality = {
  good: 'good',
  marginal: 'marginal',
} as const;

export interface SprayWindow {
  endsAt: Timestamp;
  maxDeltaT: number;
  maxWindKmh: number;
  nextRainAt: Timestamp | null;
  quality: SprayWindowQuality;
  startsAt: Timestamp;
}

export interface WaterDay {
  date: string;
  /** @nullable */
  deficitMm: number | null;
  rainMm: number;
  source: WeatherSource;
  /** Kc × ET0. */
  useMm: number;
}

export interface WaterTotals {
  rainMm: number;
  useMm: number;
}

export interface WaterBalance {
  /** Today's Kc. */
  cropCoefficient: number;
  /** The growing season so far, and at least the last and the next 7 days. */
  days: WaterDay[];
  /**
     * The use that rain has not replaced since the growing season began; null outside of it.
     * @nullable
     */
  deficitMm: number | null;
  last7Days: WaterTotals | null;
  /**
     * Past days that are absent from `days` for lack of weather.
     * @minimum 0
     */
  missingDayCount: number;
  next7Days: WaterTotals | null;
}

export type WeatherStatus = typeof WeatherStatus[keyof typeof WeatherStatus];


export const WeatherStatus = {
  current: 'current',
  loading: 'loading',
  unavailable: 'unavailable',
  not_configured: 'not_configured',
} as const;

export interface PlotAdvice {
  fetchedAt: Timestamp | null;
  /** Frost, downy mildew and powdery mildew. */
  risks: ExplainedRisk[];
  /** The latest values of the plot's probes. Empty for a caller who may not read devices. */
  soilMoisture: SoilMoisture[];
  /**
     * The next three days in time order. Null without an hourly forecast.
     * @nullable
     */
  sprayWindows: SprayWindow[] | null;
  /** The current date at the plot. */
  today: string;
  waterBalance: WaterBalance | null;
  weatherStatus: WeatherStatus;
}

/**
 * Totals over the observed days of a period. A value is null when no day has it.
 */
export interface WeatherTotals {
  /** @nullable */
  gdd: number | null;
  /**
     * Elapsed days without observed temperatures.
     * @minimum 0
     */
  missingDayCount: number;
  /**
     * Elapsed days without observed rainfall.
     * @minimum 0
     */
  missingRainDayCount: number;
  /** @nullable */
  rainMm: number | null;
  /** @nullable */
  tMax: number | null;
  /** @nullable */
  tMin: number | null;
}

export interface PlotAnalysis {
  /** Every day of the season, preceded by those of the last 30 days that lie before it. */
  days: AnalysisDay[];
  /**
     * How many days later the previous season reached this sum; negative when this one is behind.
     * @nullable
     */
  daysAhead: number | null;
  fetchedAt: Timestamp | null;
  /**
     * This season minus the previous one, over the days that both have.
     * @nullable
     */
  gddDifference: number | null;
  huglin: ClimateIndex | null;
  last30Days: WeatherTotals;
  last7Days: WeatherTotals;
  /**
     * Elapsed days of the season that have no observation and are not in `seasonGdd`.
     * @minimum 0
     */
  missingDayCount: number;
  previousHuglin: ClimateIndex | null;
  /**
     * The previous season's sum after the same number of days. Null, like `gddDifference` and
     * `daysAhead`, when more than 5 of those days are missing from either season.
     * @nullable
     */
  previousSeasonGdd: number | null;
  previousStages: PhenologyRecord[];
  previousWinkler: ClimateIndex;
  season: WeatherTotals;
  seasonEnd: string;
  /**
     * The sum over the season's observed days; null when it has none.
     * @nullable
     */
  seasonGdd: number | null;
  seasonStart: string;
  /** The season's records, oldest first. */
  stages: PhenologyRecord[];
  /** The current date at the plot. */
  today: string;
  weatherStatus: WeatherStatus;
  winkler: ClimateIndex;
}

export interface PlotChanges {
  /** `false` restores an archived plot. */
  archived?: boolean;
  areaHa?: number;
  geometry?: PlotGeometry | null;
  lat?: number;
  lon?: number;
  name?: TrimmedText;
  /**
     * An outline of one ring, open or closed. Excludes `geometry`.
     * @nullable
     */
  polygon?: LonLat[] | null;
  seasonStart?: string;
  variety?: TrimmedText;
}

export interface StageForecast {
  basis: ForecastBasis;
  bbch: number;
  /** @nullable */
  date: string | null;
  /**
     * With `latestDate`, the nominal 80% range.
     * @nullable
     */
  earliestDate: string | null;
  /** @nullable */
  latestDate: string | null;
  /**
     * The number of the plot's earlier seasons that the date rests on.
     * @minimum 0
     */
  seasonCount: number;
}

export interface PlotForecast {
  asOf: string;
  fetchedAt: Timestamp | null;
  /** With the basis `variety`, the date on which the grapes reach 200 g/L of sugar. */
  harvest: StageForecast;
  /** Budburst (BBCH 9), flowering (65) and veraison (81). */
  stages: StageForecast[];
  weatherStatus: WeatherStatus;
}

export interface ReportStage {
  bbch: number;
  date: string;
}

/**
 * The tasks of one type that are due in the period, without cancelled ones.
 */
export interface TaskFigures {
  doneCount: number;
  taskCount: number;
  type: TaskType;
}

export interface PlotReport {
  areaHa: number;
  copperKgPerHa: number;
  /**
     * Against the same days a year earlier. Null when either year lacks too many days.
     * @nullable
     */
  gddDifference: number | null;
  harvest: HarvestFigures | null;
  name: string;
  plotId: string;
  /** @minimum 0 */
  sprayCount: number;
  /** The first observation of each stage, by date. */
  stages: ReportStage[];
  tasks: TaskFigures[];
  variety: string;
  weather: WeatherTotals;
}

/**
 * The least-squares line through the mean sugar of each of the last four sampled days.
 */
export interface SugarTrend {
  /** The last sampled day. */
  date: string;
  /** The mean sugar on `date`, from which the projection starts. */
  sugar: number;
  sugarPerDay: number;
  /**
     * When the target is reached: `date` if it already is. Null without a target, and when sugar
     * does not rise to it within 60 days.
     * @nullable
     */
  targetDate: string | null;
}

export interface PlotRipeness {
  /** The season's samples, the earliest first. */
  samples: Sample[];
  seasonEnd: string;
  seasonStart: string;
  /** The company's unit, in which every sugar value here is given. */
  sugarUnit: SugarUnit;
  /** @nullable */
  targetSugar: number | null;
  trend: SugarTrend | null;
}

export interface WeatherDay {
  /** A calendar day in the plot's time zone. */
  date: string;
  /**
     * FAO-56 reference evapotranspiration.
     * @nullable
     */
  et0Mm: number | null;
  fetchedAt: Timestamp;
  /**
     * Mean relative humidity in percent.
     * @nullable
     */
  humidity: number | null;
  plotId: string;
  /** @nullable */
  precipMm: number | null;
  source: WeatherSource;
  tMax: number;
  tMin: number;
  /**
     * WMO weather interpretation code.
     * @nullable
     */
  weatherCode: number | null;
}

/**
 * The data is by Open-Meteo.com under CC BY 4.0; a client shows that credit beside it.
 */
export interface PlotWeather {
  /** In date order. A day without data is absent. */
  days: WeatherDay[];
  fetchedAt: Timestamp | null;
  /** The current date at the plot. */
  today: string;
  weatherStatus: WeatherStatus;
}

export interface PositionBatch {
  /** 1 to 1,000 positions, in any order. */
  positions: NewPosition[];
  tripId: string;
}

export type PositionRejectionCode = typeof PositionRejectionCode[keyof typeof PositionRejectionCode];


export const PositionRejectionCode = {
  invalid_coordinates: 'invalid_coordinates',
  poor_accuracy: 'poor_accuracy',
  outside_trip: 'outside_trip',
  future_timestamp: 'future_timestamp',
  too_many_positions: 'too_many_positions',
} as const;

export interface RejectedPosition {
  code: PositionRejectionCode;
  /**
     * The index in the request's `positions`.
     * @minimum 0
     */
  index: number;
}

export interface PositionReceipt {
  /**
     * Stored positions. Those that turn out to be jumps stay out of the track.
     * @minimum 0
     */
  acceptedCount: number;
  /** @minimum 0 */
  duplicateCount: number;
  rejected: RejectedPosition[];
}

/**
 * RFC 9457 problem document.
 */
export interface Problem {
  /** Stable identifier of the cause, for programs and translations. */
  code: string;
  detail: string;
  errors?: FieldError[];
  /** @minimum 0 */
  status: number;
  title: string;
  type: string;
}

export interface ProductChanges {
  activeSubstance?: TrimmedText | null;
  /** `false` restores an archived product. */
  archived?: boolean;
  authorisationNumber?: TrimmedText | null;
  copperPercent?: number;
  doseUnit?: DoseUnit;
  name?: TrimmedText;
  preHarvestDays?: number;
  reEntryHours?: number;
  /** @nullable */
  usualDose?: number | null;
}

export interface ProductUse {
  doseUnit: DoseUnit;
  /** As in its latest spray. */
  name: string;
  productId: string;
  /** Kilograms or litres, by `doseUnit`. */
  quantity: number;
  /** @minimum 0 */
  sprayCount: number;
  treatedAreaHa: number;
}

export interface ProfileChanges {
  displayName?: TrimmedText;
  /** A BCP 47 tag; an unsupported language is stored as `en`. */
  locale?: string;
}

export interface ReadMarker {
  /**
     * The `seq` of the newest comment that the caller has seen; the thread's newest when absent.
     * @nullable
     */
  seq?: number | null;
  targetId: string;
  targetType: CommentTargetType;
}

export interface RecallTotals {
  /** The weight of completed deliveries. */
  deliveredKg: number;
  lotCodes: string[];
  /** The weight of deliveries that can still be stopped. */
  pendingKg: number;
}

export type RecalledCustomer = CustomerContact & RecallTotals;

export interface RecalledLot {
  lot: Lot;
  /** Absent without the permission `manage_transport`. */
  shipments?: Shipment[];
  /** The uses of the product before the harvest. Empty without `productId`. */
  treatments: Treatment[];
}

export interface Recall {
  /**
     * The customers of the lots' shipments, by name. Absent without the permissions
     * `manage_transport` and `manage_customers`.
     */
  customers?: RecalledCustomer[];
  /** The latest harvest first. */
  lots: RecalledLot[];
  /** The total of `lots`. */
  weightKg: number;
}

/**
 * A value is null on a day that is not observed, or not over yet.
 */
export interface ReportDay {
  /**
     * From the start of the period.
     * @nullable
     */
  cumulativeGdd: number | null;
  date: string;
  /**
     * The same sum a year earlier.
     * @nullable
     */
  previousCumulativeGdd: number | null;
  /** @nullable */
  rainMm: number | null;
}

/**
 * What the head of a printed report shows.
 */
export interface ReportHeader {
  companyName: string;
  from: string;
  generatedAt: Timestamp;
  timeZone: string;
  to: string;
}

export interface RipenessTargetChange {
  sugarUnit?: SugarUnit | null;
  /**
     * `null` removes the target.
     * @nullable
     */
  targetSugar: number | null;
}

export interface SampleChanges {
  /** @nullable */
  acidity?: number | null;
  date?: string;
  /** `false` restores a deleted sample. */
  deleted?: boolean;
  note?: TrimmedText | null;
  /** @nullable */
  ph?: number | null;
  plotId?: string;
  /** @nullable */
  sugar?: number | null;
  /** The unit of `sugar`, and ignored without it. Defaults to the company's unit. */
  sugarUnit?: SugarUnit;
}

export interface SensorReport {
  header: ReportHeader;
  /** Ten devices a page, by name. */
  items: DeviceReport[];
  /** @nullable */
  nextCursor: string | null;
}

export interface SeriesChanges {
  kind?: SeriesKind;
  /** Corrects the unit that the stored values are in. The values are not converted. */
  unit?: TrimmedText;
}

export interface SeriesCharts {
  items: SeriesChart[];
  /**
     * The number of matching series beyond the 64 that `items` holds.
     * @minimum 0
     */
  omittedCount: number;
  range: ChartRange;
}

export interface SignInRequest {
  email: EmailAddress;
  /**
     * Language of the e-mail and of a new account, as a BCP 47 tag. Defaults to English.
     * @nullable
     */
  locale?: string | null;
}

export interface User {
  /** The identity that signed in, as `email:<address>`. */
  authSubject: string;
  createdAt: Timestamp;
  /** Empty until the user has entered a name. */
  displayName: string;
  email: string;
  id: string;
  locale: string;
}

export interface SignInResult {
  /** The session token, for the `Authorization: Bearer` header. */
  token: string;
  user: User;
}

/**
 * Either `email` with `code`, or the link's `token`.
 */
export interface SignInVerification {
  /**
     * Spaces and hyphens are ignored.
     * @nullable
     */
  code?: string | null;
  deviceName?: TrimmedText | null;
  email?: EmailAddress | null;
  /** @nullable */
  token?: string | null;
}

export interface SiteSettings {
  /** `#RRGGBB`. */
  accentColor: string;
  /** @nullable */
  address: string | null;
  companyId: string;
  /** @nullable */
  description: string | null;
  /** @nullable */
  email: string | null;
  /** Pages that are linked from the footer only, such as a legal notice. */
  footerPageIds: string[];
  /**
     * While this is null or unpublished, the first page of the menu is the home page.
     * @nullable
     */
  homePageId: string | null;
  /** BCP 47 tag of the language in which the pages are written. */
  language: string;
  /** @nullable */
  logoImageId: string | null;
  /** The menu order. Published pages that are not listed follow, oldest first. */
  menuPageIds: string[];
  name: string;
  /** @nullable */
  phone: string | null;
  slug: string;
  theme: SiteTheme;
}

export type Site = SiteSettings & {
  /** True once anything has been published: a former slug then stays reserved and redirects. */
  isSlugReserved: boolean;
  /** The address of the home page. It answers 404 while no page is published. */
  url: string;
};

export interface SiteImageForm {
  /** A JPEG, PNG or WebP image of at most 20 MiB. */
  file: Blob | File;
  /** @nullable */
  id?: string | null;
}

export interface SprayChanges {
  /** `false` restores a deleted record. */
  deleted?: boolean;
  note?: TrimmedText | null;
  operatorName?: TrimmedText;
  /** Replaces the list. A plot that stays keeps the values that its entry omits. */
  plots?: NewSprayedPlot[];
  /** Replaces the list. A product that stays keeps the values that were copied from it. */
  products?: NewSprayedProduct[];
  sprayedAt?: Timestamp;
  startedAt?: Timestamp | null;
  target?: TrimmedText | null;
}

export interface SprayReport {
  copperKg: number;
  header: ReportHeader;
  /** The most often used first. */
  products: ProductUse[];
  /** The earliest first. The register has a row for each plot and product of a spray. */
  sprays: Spray[];
  /** Counts an area once for each spray. */
  treatedAreaHa: number;
}

/**
 * A driver sets `status`, `failReason` and `recipientName`; managers set any field.
 */
export interface StopChanges {
  address?: TrimmedText;
  /** @nullable */
  customerId?: string | null;
  /** `false` restores a deleted stop. */
  deleted?: boolean;
  failReason?: TrimmedText | null;
  /** Can also be set after the trip has ended. */
  failureDismissed?: boolean;
  kind?: StopKind;
  lat?: number;
  /** @nullable */
  loadKg?: number | null;
  lon?: number;
  note?: TrimmedText | null;
  /** @nullable */
  plotId?: string | null;
  recipientName?: TrimmedText | null;
  /** Moves the stop to this number and renumbers the others. */
  seq?: number;
  status?: StopStatus;
  windowEndTime?: TimeOfDay | null;
  windowStartTime?: TimeOfDay | null;
}

export interface StopOrder {
  /** Pending stops in their new order. They exchange their numbers; other stops keep theirs. */
  stopIds: string[];
}

export interface SugarSettings {
  /** Defaults to `brix`. */
  sugarUnit: SugarUnit;
}

export interface TaskChanges {
  /** @nullable */
  assigneeId?: string | null;
  /** `false` restores a deleted task. */
  deleted?: boolean;
  dueDate?: string;
  earlyHarvestReason?: TrimmedText | null;
  note?: TrimmedText | null;
  /** Replaces the list. */
  plannedProducts?: PlannedProduct[];
  /** @nullable */
  plotId?: string | null;
  status?: TaskStatus;
  /** An empty title restores the default. */
  title?: TrimmedText;
  type?: TaskType;
}

export interface TaskSeries {
  id: string;
  /** By due date. */
  tasks: Task[];
}

export interface TransportFigures {
  cancelledTripCount: number;
  completedTripCount: number;
  deliveredCount: number;
  /**
     * Delivered stops among those with a result, from 0 to 1.
     * @nullable
     */
  deliveryRate: number | null;
  /** A customer has the share of each trip that its stops have. */
  distanceKm: number;
  failedCount: number;
  failureReasons: FailureReasons;
  /**
     * A record's id, or a day's date. Null for the stops without a customer.
     * @nullable
     */
  id: string | null;
  /**
     * The name of the driver or customer, or the vehicle's plate.
     * @nullable
     */
  name: string | null;
  stopCount: number;
  /** Without cancelled trips. */
  tripCount: number;
  /** Completed trips without a track. `distanceKm` lacks their distance. */
  untrackedTripCount: number;
}

export interface TransportBreakdown {
  /** The 500 groups with the most stops, in that order. */
  items: TransportFigures[];
  omittedCount: number;
}

export interface TransportReport {
  /** A stop belongs to its own customer, or else to its trip's. */
  customers: TransportBreakdown;
  /** The days that have a trip, the earliest first. */
  days: TransportFigures[];
  drivers: TransportBreakdown;
  header: ReportHeader;
  totals: TransportFigures;
  vehicles: TransportBreakdown;
}

export interface TripAbort {
  failReason: TrimmedText;
}

/**
 * Stops are changed through `/stops`, and the status through the trip's actions.
 */
export interface TripChanges {
  /** @nullable */
  customerId?: string | null;
  /** Only while the trip is planned. */
  driverId?: string;
  /** Set by the assigned driver after the start. Every other field is set by managers. */
  locationAvailable?: boolean;
  note?: TrimmedText | null;
  plannedDate?: string;
  plannedEndTime?: TimeOfDay | null;
  plannedStartTime?: TimeOfDay | null;
  /** Anything but the current status gives 409 `status_not_editable`. */
  status?: TripStatus;
  /** Only while the trip is planned. */
  vehicleId?: string;
}

export interface TripStart {
  /**
     * `false` when the phone may not read its location. Defaults to `true`.
     * @nullable
     */
  locationAvailable?: boolean | null;
}

export interface VehicleChanges {
  active?: boolean;
  /** `false` restores an archived vehicle. */
  archived?: boolean;
  capacityKg?: number;
  /** @nullable */
  inspectionExpiryDate?: string | null;
  kind?: TrimmedText;
  plate?: TrimmedText;
}

/**
 * Weather figures are area-weighted means over the plots that have them.
 */
export interface VineyardReport {
  areaHa: number;
  /** Every day of the period. */
  days: ReportDay[];
  /** @nullable */
  gdd: number | null;
  /** @nullable */
  gddDifference: number | null;
  harvest: HarvestFigures | null;
  header: ReportHeader;
  /**
     * The most days without weather that any plot has.
     * @minimum 0
     */
  missingDayCount: number;
  /** By name. An archived plot is listed when it has records in the period. */
  plots: PlotReport[];
  /** @nullable */
  rainMm: number | null;
  /** @minimum 0 */
  sprayCount: number;
  sugarUnit: SugarUnit;
  /** By type. Includes the tasks without a plot, unless `plotId` is set. */
  tasks: TaskFigures[];
}

/**
 * RFC 9457 problem document
 */
export type ProblemResponse = Problem;

export type ListAlertsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  deviceId?: string;
  metric?: string;
  state?: AlertState;
  /** `true` selects open and acknowledged alerts. */
  unresolved?: boolean;
};

export type ListAttachmentsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  targetType?: AttachmentTargetType;
  targetId?: string;
  /** The proofs on all stops of the trip. */
  tripId?: string;
  /** The proofs that the report's driver uploaded to the stops of its trip. */
  stopReportId?: string;
  /** The photos on all phenology records of the plot. */
  plotId?: string;
};

export type DownloadAttachmentParams = {
  /** `true` returns the reduced variant. */
  thumbnail?: boolean;
};

export type ListAuditEntriesParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  entity?: EntityKind;
  entityId?: string;
  /** `true` also selects the entries whose `parentId` is `entityId`. */
  includeChildren?: boolean;
  userId?: string;
  action?: AuditAction;
  /** Inclusive lower bound of `at`: Unix milliseconds, or a date in the company's time zone. */
  from?: string;
  /** Inclusive upper bound of `at`, in the same forms. */
  to?: string;
};

export type ListCommentsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  targetType: CommentTargetType;
  targetId: string;
  userId?: string;
};

export type ListCompaniesParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  name?: string;
  sector?: Sector;
  country?: string;
};

export type ListCopperTotalsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** When absent, every plot that is not archived. */
  plotId?: string;
};

export type ListCustomersParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  name?: string;
  taxId?: string;
  email?: string;
  phone?: string;
  /** `true` lists the deleted customers instead of the current ones. */
  deleted?: boolean;
};

export type ListDevicesParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  name?: string;
  type?: DeviceType;
  status?: DeviceStatus;
  /** The id of a plot or of a vehicle. */
  linkId?: string;
  groupName?: string;
  /** Selects the devices with, or without, an unresolved alert. */
  hasAlert?: boolean;
  /** `true` lists the archived devices instead of the current ones. */
  archived?: boolean;
};

export type ListDeviceChartsParams = {
  range: ChartRange;
  /** Selects one metric instead of all. */
  metric?: string;
};

export type ListDirectoryParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  role?: Role;
  status?: MembershipStatus;
};

export type ListDriversParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  membershipId?: string;
  name?: string;
  licenceNo?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  active?: boolean;
  /** `true` keeps the records with a trip in progress, `false` the others. */
  onTrip?: boolean;
  /** `true` lists the archived records instead of the current ones. */
  archived?: boolean;
};

export type ExportAlertsParams = {
  /** Defaults to `csv`. `geojson` is for plots only, and `gpx` for positions. */
  format?: ExportAlertsFormat;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  deviceId?: string;
  metric?: string;
  state?: AlertState;
  /** `true` selects open and acknowledged alerts. */
  unresolved?: boolean;
};

export type ExportAlertsFormat = typeof ExportAlertsFormat[keyof typeof ExportAlertsFormat];


export const ExportAlertsFormat = {
  csv: 'csv',
  xlsx: 'xlsx',
  geojson: 'geojson',
  gpx: 'gpx',
} as const;

export type ExportAuditEntriesParams = {
  /** Defaults to `csv`. `geojson` is for plots only, and `gpx` for positions. */
  format?: ExportAuditEntriesFormat;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  entity?: EntityKind;
  entityId?: string;
  /** `true` also selects the entries whose `parentId` is `entityId`. */
  includeChildren?: boolean;
  userId?: string;
  action?: AuditAction;
  /** Inclusive lower bound of `at`: Unix milliseconds, or a date in the company's time zone. */
  from?: string;
  /** Inclusive upper bound of `at`, in the same forms. */
  to?: string;
};

export type ExportAuditEntriesFormat = typeof ExportAuditEntriesFormat[keyof typeof ExportAuditEntriesFormat];


export const ExportAuditEntriesFormat = {
  csv: 'csv',
  xlsx: 'xlsx',
  geojson: 'geojson',
  gpx: 'gpx',
} as const;

export type ExportCustomersParams = {
  /** Defaults to `csv`. `geojson` is for plots only, and `gpx` for positions. */
  format?: ExportCustomersFormat;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  name?: string;
  taxId?: string;
  email?: string;
  phone?: string;
  /** `true` lists the deleted customers instead of the current ones. */
  deleted?: boolean;
};

export type ExportCustomersFormat = typeof ExportCustomersFormat[keyof typeof ExportCustomersFormat];


export const ExportCustomersFormat = {
  csv: 'csv',
  xlsx: 'xlsx',
  geojson: 'geojson',
  gpx: 'gpx',
} as const;

export type ExportDevicesParams = {
  /** Defaults to `csv`. `geojson` is for plots only, and `gpx` for positions. */
  format?: ExportDevicesFormat;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  name?: string;
  type?: DeviceType;
  status?: DeviceStatus;
  /** The id of a plot or of a vehicle. */
  linkId?: string;
  groupName?: string;
  /** Selects the devices with, or without, an unresolved alert. */
  hasAlert?: boolean;
  /** `true` lists the archived devices instead of the current ones. */
  archived?: boolean;
};

export type ExportDevicesFormat = typeof ExportDevicesFormat[keyof typeof ExportDevicesFormat];


export const ExportDevicesFormat = {
  csv: 'csv',
  xlsx: 'xlsx',
  geojson: 'geojson',
  gpx: 'gpx',
} as const;

export type ExportDriversParams = {
  /** Defaults to `csv`. `geojson` is for plots only, and `gpx` for positions. */
  format?: ExportDriversFormat;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  active?: boolean;
  /** `true` keeps the records with a trip in progress, `false` the others. */
  onTrip?: boolean;
  /** `true` lists the archived records instead of the current ones. */
  archived?: boolean;
};

export type ExportDriversFormat = typeof ExportDriversFormat[keyof typeof ExportDriversFormat];


export const ExportDriversFormat = {
  csv: 'csv',
  xlsx: 'xlsx',
  geojson: 'geojson',
  gpx: 'gpx',
} as const;

export type ExportLotsParams = {
  /** Defaults to `csv`. `geojson` is for plots only, and `gpx` for positions. */
  format?: ExportLotsFormat;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  plotId?: string;
  /** Inclusive lower bound of `date`. */
  from?: string;
  /** Inclusive upper bound of `date`. */
  to?: string;
  flagged?: boolean;
};

export type ExportLotsFormat = typeof ExportLotsFormat[keyof typeof ExportLotsFormat];


export const ExportLotsFormat = {
  csv: 'csv',
  xlsx: 'xlsx',
  geojson: 'geojson',
  gpx: 'gpx',
} as const;

export type ExportMembershipsParams = {
  /** Defaults to `csv`. `geojson` is for plots only, and `gpx` for positions. */
  format?: ExportMembershipsFormat;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  email?: string;
  userId?: string;
  role?: Role;
  status?: MembershipStatus;
};

export type ExportMembershipsFormat = typeof ExportMembershipsFormat[keyof typeof ExportMembershipsFormat];


export const ExportMembershipsFormat = {
  csv: 'csv',
  xlsx: 'xlsx',
  geojson: 'geojson',
  gpx: 'gpx',
} as const;

export type ExportPhenologyRecordsParams = {
  /** Defaults to `csv`. `geojson` is for plots only, and `gpx` for positions. */
  format?: ExportPhenologyRecordsFormat;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  userId?: string;
  date?: string;
  plotId?: string;
  bbch?: number;
  /** Inclusive lower bound of `date`. */
  from?: string;
  /** Inclusive upper bound of `date`. */
  to?: string;
};

export type ExportPhenologyRecordsFormat = typeof ExportPhenologyRecordsFormat[keyof typeof ExportPhenologyRecordsFormat];


export const ExportPhenologyRecordsFormat = {
  csv: 'csv',
  xlsx: 'xlsx',
  geojson: 'geojson',
  gpx: 'gpx',
} as const;

export type ExportPlotsParams = {
  /** Defaults to `csv`. `geojson` is for plots only, and `gpx` for positions. */
  format?: ExportPlotsFormat;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  /** Plot ids, separated by commas. */
  ids?: string;
  name?: string;
  variety?: string;
  /** `true` lists the archived plots instead of the current ones. */
  archived?: boolean;
};

export type ExportPlotsFormat = typeof ExportPlotsFormat[keyof typeof ExportPlotsFormat];


export const ExportPlotsFormat = {
  csv: 'csv',
  xlsx: 'xlsx',
  geojson: 'geojson',
  gpx: 'gpx',
} as const;

export type ExportPositionsParams = {
  /** Defaults to `csv`. `geojson` is for plots only, and `gpx` for positions. */
  format?: ExportPositionsFormat;
  tripId: string;
};

export type ExportPositionsFormat = typeof ExportPositionsFormat[keyof typeof ExportPositionsFormat];


export const ExportPositionsFormat = {
  csv: 'csv',
  xlsx: 'xlsx',
  geojson: 'geojson',
  gpx: 'gpx',
} as const;

export type ExportProductsParams = {
  /** Defaults to `csv`. `geojson` is for plots only, and `gpx` for positions. */
  format?: ExportProductsFormat;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  /** `true` lists the archived products instead of the others. */
  archived?: boolean;
};

export type ExportProductsFormat = typeof ExportProductsFormat[keyof typeof ExportProductsFormat];


export const ExportProductsFormat = {
  csv: 'csv',
  xlsx: 'xlsx',
  geojson: 'geojson',
  gpx: 'gpx',
} as const;

export type ExportReadingsParams = {
  /** Defaults to `csv`. `geojson` is for plots only, and `gpx` for positions. */
  format?: ExportReadingsFormat;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  deviceId?: string;
  metric?: string;
  unit?: string;
  /** Inclusive; Unix milliseconds, or a date in the company's time zone. */
  from?: string;
  /** Inclusive; Unix milliseconds, or a date in the company's time zone. */
  to?: string;
};

export type ExportReadingsFormat = typeof ExportReadingsFormat[keyof typeof ExportReadingsFormat];


export const ExportReadingsFormat = {
  csv: 'csv',
  xlsx: 'xlsx',
  geojson: 'geojson',
  gpx: 'gpx',
} as const;

export type ExportSamplesParams = {
  /** Defaults to `csv`. `geojson` is for plots only, and `gpx` for positions. */
  format?: ExportSamplesFormat;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  plotId?: string;
  /** Inclusive lower bound of `date`. */
  from?: string;
  /** Inclusive upper bound of `date`. */
  to?: string;
};

export type ExportSamplesFormat = typeof ExportSamplesFormat[keyof typeof ExportSamplesFormat];


export const ExportSamplesFormat = {
  csv: 'csv',
  xlsx: 'xlsx',
  geojson: 'geojson',
  gpx: 'gpx',
} as const;

export type ExportSpraysParams = {
  /** Defaults to `csv`. `geojson` is for plots only, and `gpx` for positions. */
  format?: ExportSpraysFormat;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  plotId?: string;
  productId?: string;
  /** Inclusive lower bound of `date`. */
  from?: string;
  /** Inclusive upper bound of `date`. */
  to?: string;
};

export type ExportSpraysFormat = typeof ExportSpraysFormat[keyof typeof ExportSpraysFormat];


export const ExportSpraysFormat = {
  csv: 'csv',
  xlsx: 'xlsx',
  geojson: 'geojson',
  gpx: 'gpx',
} as const;

export type ExportStopsParams = {
  /** Defaults to `csv`. `geojson` is for plots only, and `gpx` for positions. */
  format?: ExportStopsFormat;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  tripId?: string;
  /** The stop's own customer. */
  customerId?: string;
  plotId?: string;
  status?: StopStatus;
};

export type ExportStopsFormat = typeof ExportStopsFormat[keyof typeof ExportStopsFormat];


export const ExportStopsFormat = {
  csv: 'csv',
  xlsx: 'xlsx',
  geojson: 'geojson',
  gpx: 'gpx',
} as const;

export type ExportTasksParams = {
  /** Defaults to `csv`. `geojson` is for plots only, and `gpx` for positions. */
  format?: ExportTasksFormat;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  title?: string;
  plotId?: string;
  deviceId?: string;
  seriesId?: string;
  assigneeId?: string;
  type?: TaskType;
  status?: TaskStatus;
  /** `true` keeps planned and in-progress tasks, `false` done and cancelled ones. */
  open?: boolean;
  dueDate?: string;
  /** Inclusive lower bound of `dueDate`. */
  from?: string;
  /** Inclusive upper bound of `dueDate`. */
  to?: string;
  /** Keeps open tasks and tasks whose `doneAt` is at or after this instant. */
  openOrDoneSince?: Timestamp;
};

export type ExportTasksFormat = typeof ExportTasksFormat[keyof typeof ExportTasksFormat];


export const ExportTasksFormat = {
  csv: 'csv',
  xlsx: 'xlsx',
  geojson: 'geojson',
  gpx: 'gpx',
} as const;

export type ExportTripsParams = {
  /** Defaults to `csv`. `geojson` is for plots only, and `gpx` for positions. */
  format?: ExportTripsFormat;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  status?: TripStatus;
  /** `true` keeps planned and in-progress trips, `false` completed and cancelled ones. */
  open?: boolean;
  /** Matches the customer of the trip or of any of its stops. */
  customerId?: string;
  vehicleId?: string;
  driverId?: string;
  driverMembershipId?: string;
  plannedDate?: string;
  /** Inclusive lower bound of `plannedDate`. */
  from?: string;
  /** Inclusive upper bound of `plannedDate`. */
  to?: string;
  /** Keeps open trips and trips whose `plannedDate` is on or after this date. */
  openOrPlannedSince?: string;
  /** `true` lists the latest trips first. */
  descending?: boolean;
};

export type ExportTripsFormat = typeof ExportTripsFormat[keyof typeof ExportTripsFormat];


export const ExportTripsFormat = {
  csv: 'csv',
  xlsx: 'xlsx',
  geojson: 'geojson',
  gpx: 'gpx',
} as const;

export type ExportVehiclesParams = {
  /** Defaults to `csv`. `geojson` is for plots only, and `gpx` for positions. */
  format?: ExportVehiclesFormat;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  active?: boolean;
  /** `true` keeps the records with a trip in progress, `false` the others. */
  onTrip?: boolean;
  /** `true` lists the archived records instead of the current ones. */
  archived?: boolean;
};

export type ExportVehiclesFormat = typeof ExportVehiclesFormat[keyof typeof ExportVehiclesFormat];


export const ExportVehiclesFormat = {
  csv: 'csv',
  xlsx: 'xlsx',
  geojson: 'geojson',
  gpx: 'gpx',
} as const;

export type ImportFileParams = {
  /** `true` returns the result and stores nothing. */
  dryRun?: boolean;
  /** `true` imports the valid rows of a file that also has invalid ones. */
  skipInvalidRows?: boolean;
  /**
   * The field of each column, separated by commas; an empty item ignores its column. Example:
   * `name,,taxId`. Replaces the matching by header.
   */
  columns?: string;
  /**
   * The number of the header row, or 0 for a table without one.
   * @minimum 0
   */
  headerRow?: number;
  /** The name of a worksheet, or of a layer in a zip file. */
  sheet?: string;
  /** A WHATWG encoding label, such as `windows-1252`. Defaults to UTF-8. */
  encoding?: string;
  dateOrder?: ImportFileDateOrder;
  /** Applies to numbers that have two readings, such as `1.234`. */
  decimalSeparator?: ImportFileDecimalSeparator;
  /**
   * The coordinate system of the outlines. Replaces the one that the file declares.
   * @minimum 0
   */
  epsgCode?: number;
};

export type ImportFileDateOrder = typeof ImportFileDateOrder[keyof typeof ImportFileDateOrder];


export const ImportFileDateOrder = {
  day_first: 'day_first',
  month_first: 'month_first',
} as const;

export type ImportFileDecimalSeparator = typeof ImportFileDecimalSeparator[keyof typeof ImportFileDecimalSeparator];


export const ImportFileDecimalSeparator = {
  point: 'point',
  comma: 'comma',
} as const;

export type IngestChirpstackParams = {
  /** The event type, which ChirpStack appends. `up` and `status` carry readings. */
  event?: string;
};

export type IngestChirpstackBody = { [key: string]: unknown };

export type IngestSenmlBodyItem = { [key: string]: unknown };

export type IngestThingsStackBody = { [key: string]: unknown };

export type ListInvitationsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
};

export type ShowInvitationLinkParams = {
  /** The id of the invited membership. */
  id: string;
};

export type ShowInboxLinkParams = {
  /** The company that the app switches to. */
  companyId: string;
};

export type ShowSignInLinkParams = {
  token: string;
};

export type ShowRecordLinkParams = {
  /** The company that the app switches to. */
  companyId: string;
};

export type ListLotAllocationsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  lotId?: string;
  stopId?: string;
  tripId?: string;
};

export type ListLotsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  plotId?: string;
  /** Inclusive lower bound of `date`. */
  from?: string;
  /** Inclusive upper bound of `date`. */
  to?: string;
  flagged?: boolean;
};

export type ListMembershipsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  email?: string;
  userId?: string;
  role?: Role;
  status?: MembershipStatus;
};

export type ListMentionableMembersParams = {
  targetType: CommentTargetType;
  targetId: string;
};

export type ListNotificationsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  kind?: NotificationKind;
  /** `true` keeps only unread notifications. */
  unread?: boolean;
};

export type ListPagesParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  status?: PageStatus;
  title?: string;
  slug?: string;
  hasUnpublishedChanges?: boolean;
  /** `true` lists the deleted pages instead of the current ones. */
  deleted?: boolean;
};

export type ListPageVersionsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
};

export type ListPhenologyRecordsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  userId?: string;
  date?: string;
  plotId?: string;
  bbch?: number;
  /** Inclusive lower bound of `date`. */
  from?: string;
  /** Inclusive upper bound of `date`. */
  to?: string;
};

export type ListPlotsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  /** Plot ids, separated by commas. */
  ids?: string;
  name?: string;
  variety?: string;
  /** `true` lists the archived plots instead of the current ones. */
  archived?: boolean;
};

export type GetPlotAnalysisParams = {
  /** Any day of the season to analyse. Defaults to today. */
  date?: string;
};

export type GetPlotForecastParams = {
  /**
   * Uses no record and no weather dated after this day. Without it, the forecast is today's and
   * also uses the weather forecast.
   */
  asOf?: string;
};

export type GetPlotRipenessParams = {
  /** Any day of the season. Defaults to today. */
  date?: string;
};

export type ListPlotSensorChartsParams = {
  range: ChartRange;
  /** Selects one metric instead of all. */
  metric?: string;
};

export type GetPlotWeatherParams = {
  /** The first day. Defaults to the start of the season, and to at least 7 days ago. */
  from?: string;
  /** The last day. Defaults to the end of the forecast. */
  to?: string;
};

export type ListPositionsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  tripId: string;
};

export type ListProductsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  /** `true` lists the archived products instead of the others. */
  archived?: boolean;
};

export type ListReadingsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  deviceId?: string;
  metric?: string;
  unit?: string;
  /** Inclusive; Unix milliseconds, or a date in the company's time zone. */
  from?: string;
  /** Inclusive; Unix milliseconds, or a date in the company's time zone. */
  to?: string;
};

export type GetRecallParams = {
  productId?: string;
  plotId?: string;
  /** Inclusive lower bound of `date`. */
  from?: string;
  /** Inclusive upper bound of `date`. */
  to?: string;
};

export type GetSensorReportParams = {
  /** The first day, in the company's time zone. */
  from: string;
  /** The last day. */
  to: string;
  deviceId?: string;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  name?: string;
  type?: DeviceType;
  status?: DeviceStatus;
  /** The id of a plot or of a vehicle. */
  linkId?: string;
  groupName?: string;
  /** Selects the devices with, or without, an unresolved alert. */
  hasAlert?: boolean;
  /** `true` lists the archived devices instead of the current ones. */
  archived?: boolean;
};

export type GetSprayReportParams = {
  /** The first day, in the company's time zone. */
  from: string;
  /** The last day. */
  to: string;
  /** Keeps only this plot, also within a spray of several plots. */
  plotId?: string;
};

export type GetTransportReportParams = {
  /** The first day, in the company's time zone. */
  from: string;
  /** The last day. */
  to: string;
};

export type GetVineyardReportParams = {
  /** The first day, in the company's time zone. */
  from: string;
  /** The last day. */
  to: string;
  plotId?: string;
};

export type ListSamplesParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  plotId?: string;
  /** Inclusive lower bound of `date`. */
  from?: string;
  /** Inclusive upper bound of `date`. */
  to?: string;
};

export type ListSessionsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
};

export type ListSiteImagesParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
};

export type DownloadSiteImageParams = {
  /** `true` returns the reduced variant. */
  thumbnail?: boolean;
};

export type ShowSiteImageParams = {
  /** `true` returns the reduced variant. */
  thumbnail?: boolean;
};

export type ListSpraysParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  plotId?: string;
  productId?: string;
  /** Inclusive lower bound of `date`. */
  from?: string;
  /** Inclusive upper bound of `date`. */
  to?: string;
};

export type ListStopReportsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  tripId?: string;
  status?: StopReportStatus;
};

export type ListStopSuggestionsParams = {
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  /** Matches the stop's customer, or the trip's when the stop has none. */
  customerId?: string;
};

export type ListStopsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  tripId?: string;
  /** The stop's own customer. */
  customerId?: string;
  plotId?: string;
  status?: StopStatus;
};

export type DeleteTaskSeriesParams = {
  /** Keeps the tasks that are due before this date. */
  from?: string;
};

export type ListTasksParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  title?: string;
  plotId?: string;
  deviceId?: string;
  seriesId?: string;
  assigneeId?: string;
  type?: TaskType;
  status?: TaskStatus;
  /** `true` keeps planned and in-progress tasks, `false` done and cancelled ones. */
  open?: boolean;
  dueDate?: string;
  /** Inclusive lower bound of `dueDate`. */
  from?: string;
  /** Inclusive upper bound of `dueDate`. */
  to?: string;
  /** Keeps open tasks and tasks whose `doneAt` is at or after this instant. */
  openOrDoneSince?: Timestamp;
};

export type ListThreadsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  targetType?: CommentTargetType;
  targetId?: string;
  /** `true` keeps those of the 200 newest threads that have unread comments. */
  unread?: boolean;
};

export type ListTripsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  status?: TripStatus;
  /** `true` keeps planned and in-progress trips, `false` completed and cancelled ones. */
  open?: boolean;
  /** Matches the customer of the trip or of any of its stops. */
  customerId?: string;
  vehicleId?: string;
  driverId?: string;
  driverMembershipId?: string;
  plannedDate?: string;
  /** Inclusive lower bound of `plannedDate`. */
  from?: string;
  /** Inclusive upper bound of `plannedDate`. */
  to?: string;
  /** Keeps open trips and trips whose `plannedDate` is on or after this date. */
  openOrPlannedSince?: string;
  /** `true` lists the latest trips first. */
  descending?: boolean;
};

export type ListVehiclesParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** Compared without case, spaces or hyphens. */
  plate?: string;
  kind?: string;
  /** Words that must all occur, without regard to case and accents. */
  search?: string;
  active?: boolean;
  /** `true` keeps the records with a trip in progress, `false` the others. */
  onTrip?: boolean;
  /** `true` lists the archived records instead of the current ones. */
  archived?: boolean;
};

export type ListYieldsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  /** When absent, every plot that is not archived. */
  plotId?: string;
};

