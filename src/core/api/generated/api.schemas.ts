/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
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

export type AuditAction = typeof AuditAction[keyof typeof AuditAction];


export const AuditAction = {
  create: 'create',
  update: 'update',
  delete: 'delete',
} as const;

/**
 * The current names of `userId` and of the records that `diff` refers to, by id.
 */
export type AuditEntryNames = {[key: string]: string};

/**
 * An instant in Unix milliseconds.
 */
export type Timestamp = number;

export interface FieldChange {
  new: unknown;
  old: unknown;
}

/**
 * Changed fields by camelCase name.
 */
export interface Diff {[key: string]: FieldChange}

/**
 * The type of an audited record.
 */
export type EntityKind = typeof EntityKind[keyof typeof EntityKind];


export const EntityKind = {
  alert: 'alert',
  company: 'company',
  customer: 'customer',
  device: 'device',
  driver: 'driver',
  integration: 'integration',
  membership: 'membership',
  page: 'page',
  phenology: 'phenology',
  plot: 'plot',
  series: 'series',
  site: 'site',
  site_image: 'site_image',
  stop: 'stop',
  stop_report: 'stop_report',
  task: 'task',
  trip: 'trip',
  user: 'user',
  vehicle: 'vehicle',
} as const;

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
  /**
     * Null for a change made by the server.
     * @nullable
     */
  userId: string | null;
}

export type AuditEntry = AuditEntryFields & {
  /** The current names of `userId` and of the records that `diff` refers to, by id. */
  names: AuditEntryNames;
};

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

/**
 * Text whose leading and trailing whitespace is removed.
 */
export type TrimmedText = string;

export interface CompanyChanges {
  country?: TrimmedText;
  /** Requires the admin role. Disabling a module keeps its data. */
  modules?: Modules;
  name?: TrimmedText;
  sector?: Sector;
  timeZone?: TrimmedText;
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

export interface CustomerSummary {
  customerCount: number;
  /** True when the company has more customers than `customerCount`. */
  isCountCapped: boolean;
}

export interface IotSummary { [key: string]: unknown }

export interface TaskSummary {
  dueTodayCount: number;
  openCount: number;
  overdueCount: number;
}

export interface TransportSummary { [key: string]: unknown }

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
export interface Dashboard {
  customers: CustomerSummary | null;
  iot: IotSummary | null;
  tasks: TaskSummary | null;
  /** The current date in the company's time zone. */
  today: string;
  transport: TransportSummary | null;
  vineyard: VineyardSummary | null;
  website: WebsiteSummary | null;
}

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

/**
 * An e-mail address; trimmed and compared without case.
 */
export type EmailAddress = string;

export interface FieldError {
  code: string;
  /** Path of the field in the request, such as `stops[0].address`. */
  field: string;
}

export interface Health {
  status: string;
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

export interface PositionEvent { [key: string]: unknown }

export interface ReadingEvent { [key: string]: unknown }

export type RefreshTopic = typeof RefreshTopic[keyof typeof RefreshTopic];


export const RefreshTopic = {
  device_status: 'device_status',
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

/**
 * `[lon, lat]` in WGS 84 degrees.
 */
export type LonLat = [number, number];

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

export type TaskStatus = typeof TaskStatus[keyof typeof TaskStatus];


export const TaskStatus = {
  planned: 'planned',
  in_progress: 'in_progress',
  done: 'done',
  cancelled: 'cancelled',
} as const;

export type TaskType = typeof TaskType[keyof typeof TaskType];


export const TaskType = {
  pruning: 'pruning',
  spraying: 'spraying',
  harvest: 'harvest',
  other: 'other',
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
  /** @nullable */
  id?: string | null;
  note?: TrimmedText | null;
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

export interface PaginatedAuditEntry {
  items: AuditEntry[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedCompany {
  items: Company[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedCustomer {
  items: Customer[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedDirectoryEntry {
  items: DirectoryEntry[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedInvitation {
  items: Invitation[];
  /** @nullable */
  nextCursor: string | null;
}

export interface PaginatedMembership {
  items: Membership[];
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
  season: PlotSeason | null;
});

export interface PaginatedPlot {
  items: Plot[];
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
  id: string;
  /** @nullable */
  note: string | null;
  /** @nullable */
  plotId: string | null;
  /**
     * Shared by the tasks that were planned together.
     * @nullable
     */
  seriesId: string | null;
  status: TaskStatus;
  title: string;
  type: TaskType;
}

export interface PaginatedTask {
  items: Task[];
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

export type WeatherStatus = typeof WeatherStatus[keyof typeof WeatherStatus];


export const WeatherStatus = {
  current: 'current',
  loading: 'loading',
  unavailable: 'unavailable',
  not_configured: 'not_configured',
} as const;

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

export interface ProfileChanges {
  displayName?: TrimmedText;
  /** A BCP 47 tag; an unsupported language is stored as `en`. */
  locale?: string;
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

export interface TaskChanges {
  /** @nullable */
  assigneeId?: string | null;
  /** `false` restores a deleted task. */
  deleted?: boolean;
  dueDate?: string;
  note?: TrimmedText | null;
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

/**
 * RFC 9457 problem document
 */
export type ProblemResponse = Problem;

export type ListAuditEntriesParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  entity?: EntityKind;
  entityId?: string;
  userId?: string;
  action?: AuditAction;
  /** Inclusive lower bound of `at`: Unix milliseconds, or a date in the company's time zone. */
  from?: string;
  /** Inclusive upper bound of `at`, in the same forms. */
  to?: string;
};

export type ListCompaniesParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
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
  /** `true` lists the deleted customers instead of the current ones. */
  deleted?: boolean;
};

export type ListDirectoryParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
};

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

export type ShowSignInLinkParams = {
  token: string;
};

export type ListMembershipsParams = {
  /**
   * Items per page: 50 by default; values above 200 are reduced to 200.
   * @minimum 0
   */
  limit?: number;
  /** `nextCursor` of the previous page. */
  cursor?: string;
  role?: Role;
  status?: MembershipStatus;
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
  variety?: string;
  /** `true` lists the archived plots instead of the current ones. */
  archived?: boolean;
};

export type GetPlotAnalysisParams = {
  /** Any day of the season to analyse. Defaults to today. */
  date?: string;
};

export type GetPlotWeatherParams = {
  /** The first day. Defaults to the start of the season, and to at least 7 days ago. */
  from?: string;
  /** The last day. Defaults to the end of the forecast. */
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

