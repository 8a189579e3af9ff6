/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  Alert,
  AlertChanges,
  Attachment,
  AttachmentChanges,
  AttachmentForm,
  Comment,
  CommentChanges,
  Company,
  CompanyChanges,
  Customer,
  CustomerChanges,
  Dashboard,
  DeleteTaskSeriesParams,
  Device,
  DeviceAttention,
  DeviceChanges,
  DeviceGroups,
  DeviceWithToken,
  DownloadAttachmentParams,
  DownloadSiteImageParams,
  Driver,
  DriverChanges,
  ExportAlertsParams,
  ExportAuditEntriesParams,
  ExportCustomersParams,
  ExportDevicesParams,
  ExportDriversParams,
  ExportLotsParams,
  ExportMembershipsParams,
  ExportPhenologyRecordsParams,
  ExportPlotsParams,
  ExportPositionsParams,
  ExportProductsParams,
  ExportReadingsParams,
  ExportSamplesParams,
  ExportSpraysParams,
  ExportStopsParams,
  ExportTasksParams,
  ExportTripsParams,
  ExportVehiclesParams,
  GetPlotAnalysisParams,
  GetPlotForecastParams,
  GetPlotRipenessParams,
  GetPlotWeatherParams,
  GetRecallParams,
  GetSensorReportParams,
  GetSprayReportParams,
  GetTransportReportParams,
  GetVineyardReportParams,
  Health,
  ImportFileParams,
  ImportForm,
  ImportResult,
  IngestBody,
  IngestChirpstackBody,
  IngestChirpstackParams,
  IngestResult,
  IngestSenmlBodyItem,
  IngestThingsStackBody,
  IntegrationToken,
  IotSummary,
  ListAlertsParams,
  ListAttachmentsParams,
  ListAuditEntriesParams,
  ListCommentsParams,
  ListCompaniesParams,
  ListCopperTotalsParams,
  ListCustomersParams,
  ListDeviceChartsParams,
  ListDevicesParams,
  ListDirectoryParams,
  ListDriversParams,
  ListInvitationsParams,
  ListLotAllocationsParams,
  ListLotsParams,
  ListMembershipsParams,
  ListMentionableMembersParams,
  ListNotificationsParams,
  ListPageVersionsParams,
  ListPagesParams,
  ListPhenologyRecordsParams,
  ListPlotSensorChartsParams,
  ListPlotsParams,
  ListPositionsParams,
  ListProductsParams,
  ListReadingsParams,
  ListSamplesParams,
  ListSessionsParams,
  ListSiteImagesParams,
  ListSpraysParams,
  ListStopReportsParams,
  ListStopSuggestionsParams,
  ListStopsParams,
  ListTasksParams,
  ListThreadsParams,
  ListTripsParams,
  ListVehiclesParams,
  ListYieldsParams,
  Lot,
  LotAllocation,
  LotAllocationChanges,
  LotChanges,
  LotPublication,
  LotQrCode,
  LotTrace,
  Membership,
  MembershipChanges,
  MetricSuggestions,
  NewComment,
  NewCompany,
  NewCustomer,
  NewDevice,
  NewDriver,
  NewLot,
  NewLotAllocation,
  NewMembership,
  NewPage,
  NewPhenologyRecord,
  NewPlot,
  NewProduct,
  NewSample,
  NewSpray,
  NewStop,
  NewStopReport,
  NewTask,
  NewTaskSeries,
  NewTrip,
  NewVehicle,
  NotificationKind,
  NotificationPreference,
  NotificationPreferenceChanges,
  NotificationSelection,
  Page,
  PageChanges,
  PagePreview,
  PagePreviewRequest,
  PaginatedActiveTrip,
  PaginatedAlert,
  PaginatedAttachment,
  PaginatedAuditEntry,
  PaginatedComment,
  PaginatedCompany,
  PaginatedCopperTotal,
  PaginatedCustomer,
  PaginatedDevice,
  PaginatedDirectoryEntry,
  PaginatedDriver,
  PaginatedInboxItem,
  PaginatedInvitation,
  PaginatedLot,
  PaginatedLotAllocation,
  PaginatedMembership,
  PaginatedMentionableMember,
  PaginatedNotificationPreference,
  PaginatedPage,
  PaginatedPageVersion,
  PaginatedPhenologyRecord,
  PaginatedPlot,
  PaginatedPlotRestriction,
  PaginatedPlotYield,
  PaginatedProduct,
  PaginatedReading,
  PaginatedSample,
  PaginatedSession,
  PaginatedSiteImage,
  PaginatedSpray,
  PaginatedStop,
  PaginatedStopReport,
  PaginatedTask,
  PaginatedThread,
  PaginatedTrip,
  PaginatedTripPosition,
  PaginatedVehicle,
  PhenologyRecord,
  PhenologyRecordChanges,
  Plot,
  PlotAdvice,
  PlotAnalysis,
  PlotChanges,
  PlotForecast,
  PlotRipeness,
  PlotWeather,
  PositionBatch,
  PositionReceipt,
  ProblemResponse,
  Product,
  ProductChanges,
  ProfileChanges,
  ReadMarker,
  Recall,
  RipenessTargetChange,
  Sample,
  SampleChanges,
  SensorReport,
  Series,
  SeriesChanges,
  SeriesCharts,
  ShowInboxLinkParams,
  ShowInvitationLinkParams,
  ShowRecordLinkParams,
  ShowSignInLinkParams,
  ShowSiteImageParams,
  SignInRequest,
  SignInResult,
  SignInVerification,
  Site,
  SiteChanges,
  SiteImage,
  SiteImageForm,
  Spray,
  SprayChanges,
  SprayReport,
  Stop,
  StopChanges,
  StopOrder,
  StopReport,
  SugarSettings,
  Task,
  TaskChanges,
  TaskSeries,
  TransportReport,
  Trip,
  TripAbort,
  TripChanges,
  TripStart,
  TripTrack,
  UnreadCounts,
  User,
  Vehicle,
  VehicleChanges,
  VineyardReport
} from './api.schemas';

import { sendRequest } from '../client';


type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Lists every trip in progress for the live map, on one page, in the order of their start.
 */
export const listActiveTrips = (

 options?: SecondParameter<typeof sendRequest<PaginatedActiveTrip>>,) => {
      return sendRequest<PaginatedActiveTrip>(
      {url: `/active-trips`, method: 'GET'
    },
      options);
    }

/**
 * @summary Lists alerts, newest first. `search` covers the metric and the device's name.
 */
export const listAlerts = (
    params?: ListAlertsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedAlert>>,) => {
      return sendRequest<PaginatedAlert>(
      {url: `/alerts`, method: 'GET',
        params
    },
      options);
    }

export const getAlert = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Alert>>,) => {
      return sendRequest<Alert>(
      {url: `/alerts/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Acknowledges or closes an alert; `open` undoes an acknowledgement. Closing is final.
 */
export const updateAlert = (
    id: string,
    alertChanges: AlertChanges,
 options?: SecondParameter<typeof sendRequest<Alert>>,) => {
      return sendRequest<Alert>(
      {url: `/alerts/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: alertChanges
    },
      options);
    }

/**
 * @summary Lists the attachments of a target, a trip, a stop report or a plot, oldest first.
 */
export const listAttachments = (
    params?: ListAttachmentsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedAttachment>>,) => {
      return sendRequest<PaginatedAttachment>(
      {url: `/attachments`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Adds an image to a record, without its metadata. A comment takes photos only from its author.
A stop takes proofs in every status of its trip, also from a former driver.
 */
export const uploadAttachment = (
    attachmentForm: AttachmentForm,
 options?: SecondParameter<typeof sendRequest<Attachment>>,) => {const formData = new FormData();
formData.append(`file`, attachmentForm.file);
if(attachmentForm.id !== undefined && attachmentForm.id !== null) {
 formData.append(`id`, attachmentForm.id);
 }
if(attachmentForm.kind !== undefined && attachmentForm.kind !== null) {
 formData.append(`kind`, attachmentForm.kind);
 }
formData.append(`targetId`, attachmentForm.targetId);
formData.append(`targetType`, attachmentForm.targetType);

      return sendRequest<Attachment>(
      {url: `/attachments`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      options);
    }

/**
 * @summary Deletes the caller's own attachment. Admins and managers may delete any attachment.
 */
export const deleteAttachment = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/attachments/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

export const getAttachment = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Attachment>>,) => {
      return sendRequest<Attachment>(
      {url: `/attachments/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

export const updateAttachment = (
    id: string,
    attachmentChanges: AttachmentChanges,
 options?: SecondParameter<typeof sendRequest<Attachment>>,) => {
      return sendRequest<Attachment>(
      {url: `/attachments/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: attachmentChanges
    },
      options);
    }

export const downloadAttachment = (
    id: string,
    params?: DownloadAttachmentParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/attachments/${encodeURIComponent(String(id))}/file`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

/**
 * @summary Lists audit entries, newest first. `search` covers the label.
 */
export const listAuditEntries = (
    params?: ListAuditEntriesParams,
 options?: SecondParameter<typeof sendRequest<PaginatedAuditEntry>>,) => {
      return sendRequest<PaginatedAuditEntry>(
      {url: `/audit`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Revokes the session that makes the request.
 */
export const signOut = (

 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/logout`, method: 'POST'
    },
      options);
    }

/**
 * @summary Sends a one-time code and link. The response is the same whether or not the address has an account.
 */
export const requestSignIn = (
    signInRequest: SignInRequest,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/auth/request`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: signInRequest
    },
      options);
    }

/**
 * @summary Exchanges a code or a link token for a session, and accepts the address's invitations.
 */
export const verifySignIn = (
    signInVerification: SignInVerification,
 options?: SecondParameter<typeof sendRequest<SignInResult>>,) => {
      return sendRequest<SignInResult>(
      {url: `/auth/verify`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: signInVerification
    },
      options);
    }

/**
 * @summary Lists the comments of one target, the last to arrive first.
 */
export const listComments = (
    params: ListCommentsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedComment>>,) => {
      return sendRequest<PaginatedComment>(
      {url: `/comments`, method: 'GET',
        params
    },
      options);
    }

export const createComment = (
    newComment: NewComment,
 options?: SecondParameter<typeof sendRequest<Comment>>,) => {
      return sendRequest<Comment>(
      {url: `/comments`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newComment
    },
      options);
    }

/**
 * @summary Deletes the caller's own comment. Admins and managers may delete any comment.
 */
export const deleteComment = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/comments/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

export const getComment = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Comment>>,) => {
      return sendRequest<Comment>(
      {url: `/comments/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Changes a comment. Only its author may change `text` and `mentionIds`.
 */
export const updateComment = (
    id: string,
    commentChanges: CommentChanges,
 options?: SecondParameter<typeof sendRequest<Comment>>,) => {
      return sendRequest<Comment>(
      {url: `/comments/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: commentChanges
    },
      options);
    }

/**
 * @summary Lists the companies in which the caller is an active member.
 */
export const listCompanies = (
    params?: ListCompaniesParams,
 options?: SecondParameter<typeof sendRequest<PaginatedCompany>>,) => {
      return sendRequest<PaginatedCompany>(
      {url: `/companies`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Creates a company with all modules enabled and the caller as its admin.
 */
export const createCompany = (
    newCompany: NewCompany,
 options?: SecondParameter<typeof sendRequest<Company>>,) => {
      return sendRequest<Company>(
      {url: `/companies`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newCompany
    },
      options);
    }

export const getCompany = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Company>>,) => {
      return sendRequest<Company>(
      {url: `/companies/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

export const updateCompany = (
    id: string,
    companyChanges: CompanyChanges,
 options?: SecondParameter<typeof sendRequest<Company>>,) => {
      return sendRequest<Company>(
      {url: `/companies/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: companyChanges
    },
      options);
    }

/**
 * @summary Lists the recorded copper of each plot over seven seasons, by plot name.
 */
export const listCopperTotals = (
    params?: ListCopperTotalsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedCopperTotal>>,) => {
      return sendRequest<PaginatedCopperTotal>(
      {url: `/copper-totals`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Lists customers by name. `search` covers name, tax id, e-mail, phone and address; names that
start with its first, second or third word come first, in that order.
 */
export const listCustomers = (
    params?: ListCustomersParams,
 options?: SecondParameter<typeof sendRequest<PaginatedCustomer>>,) => {
      return sendRequest<PaginatedCustomer>(
      {url: `/customers`, method: 'GET',
        params
    },
      options);
    }

export const createCustomer = (
    newCustomer: NewCustomer,
 options?: SecondParameter<typeof sendRequest<Customer>>,) => {
      return sendRequest<Customer>(
      {url: `/customers`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newCustomer
    },
      options);
    }

export const deleteCustomer = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/customers/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

export const getCustomer = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Customer>>,) => {
      return sendRequest<Customer>(
      {url: `/customers/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Changes a customer. An edit of a deleted customer is stored, and does not restore it.
 */
export const updateCustomer = (
    id: string,
    customerChanges: CustomerChanges,
 options?: SecondParameter<typeof sendRequest<Customer>>,) => {
      return sendRequest<Customer>(
      {url: `/customers/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: customerChanges
    },
      options);
    }

export const getDashboard = (

 options?: SecondParameter<typeof sendRequest<Dashboard>>,) => {
      return sendRequest<Dashboard>(
      {url: `/dashboard`, method: 'GET'
    },
      options);
    }

/**
 * @summary Lists devices by name. `search` covers name, group and DevEUI.
 */
export const listDevices = (
    params?: ListDevicesParams,
 options?: SecondParameter<typeof sendRequest<PaginatedDevice>>,) => {
      return sendRequest<PaginatedDevice>(
      {url: `/devices`, method: 'GET',
        params
    },
      options);
    }

export const createDevice = (
    newDevice: NewDevice,
 options?: SecondParameter<typeof sendRequest<DeviceWithToken>>,) => {
      return sendRequest<DeviceWithToken>(
      {url: `/devices`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newDevice
    },
      options);
    }

/**
 * @summary Returns the 50 newest unresolved alerts and the 50 devices that went offline most recently.
 */
export const getDeviceAttention = (

 options?: SecondParameter<typeof sendRequest<DeviceAttention>>,) => {
      return sendRequest<DeviceAttention>(
      {url: `/devices/attention`, method: 'GET'
    },
      options);
    }

/**
 * @summary Lists the group names in use.
 */
export const listDeviceGroups = (

 options?: SecondParameter<typeof sendRequest<DeviceGroups>>,) => {
      return sendRequest<DeviceGroups>(
      {url: `/devices/groups`, method: 'GET'
    },
      options);
    }

/**
 * @summary Lists common metrics with their usual unit. The hardware decoders use the same names.
 */
export const listMetricSuggestions = (

 options?: SecondParameter<typeof sendRequest<MetricSuggestions>>,) => {
      return sendRequest<MetricSuggestions>(
      {url: `/devices/metrics`, method: 'GET'
    },
      options);
    }

export const getDeviceSummary = (

 options?: SecondParameter<typeof sendRequest<IotSummary>>,) => {
      return sendRequest<IotSummary>(
      {url: `/devices/summary`, method: 'GET'
    },
      options);
    }

/**
 * @summary Archives a device: its token stops working, its alerts close and its history remains.
 */
export const archiveDevice = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/devices/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

/**
 * @summary Returns a device, also an archived one.
 */
export const getDevice = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Device>>,) => {
      return sendRequest<Device>(
      {url: `/devices/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Changes a device. Removing a threshold closes its unresolved alert.
 */
export const updateDevice = (
    id: string,
    deviceChanges: DeviceChanges,
 options?: SecondParameter<typeof sendRequest<Device>>,) => {
      return sendRequest<Device>(
      {url: `/devices/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: deviceChanges
    },
      options);
    }

/**
 * @summary Returns a chart for each metric of the device.
 */
export const listDeviceCharts = (
    id: string,
    params: ListDeviceChartsParams,
 options?: SecondParameter<typeof sendRequest<SeriesCharts>>,) => {
      return sendRequest<SeriesCharts>(
      {url: `/devices/${encodeURIComponent(String(id))}/charts`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Replaces the device's token. The old token stops working at once.
 */
export const rotateDeviceToken = (
    id: string,
 options?: SecondParameter<typeof sendRequest<DeviceWithToken>>,) => {
      return sendRequest<DeviceWithToken>(
      {url: `/devices/${encodeURIComponent(String(id))}/rotate-token`, method: 'POST'
    },
      options);
    }

/**
 * @summary Lists members without their addresses. Deactivated members stay listed, because old records name them.
 */
export const listDirectory = (
    params?: ListDirectoryParams,
 options?: SecondParameter<typeof sendRequest<PaginatedDirectoryEntry>>,) => {
      return sendRequest<PaginatedDirectoryEntry>(
      {url: `/directory`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Lists drivers by name. `search` covers name and licence number.
 */
export const listDrivers = (
    params?: ListDriversParams,
 options?: SecondParameter<typeof sendRequest<PaginatedDriver>>,) => {
      return sendRequest<PaginatedDriver>(
      {url: `/drivers`, method: 'GET',
        params
    },
      options);
    }

export const createDriver = (
    newDriver: NewDriver,
 options?: SecondParameter<typeof sendRequest<Driver>>,) => {
      return sendRequest<Driver>(
      {url: `/drivers`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newDriver
    },
      options);
    }

/**
 * @summary Archives a driver who has no trip in progress. Their trips and membership are kept.
 */
export const archiveDriver = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/drivers/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

/**
 * @summary Returns a driver, also an archived one.
 */
export const getDriver = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Driver>>,) => {
      return sendRequest<Driver>(
      {url: `/drivers/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

export const updateDriver = (
    id: string,
    driverChanges: DriverChanges,
 options?: SecondParameter<typeof sendRequest<Driver>>,) => {
      return sendRequest<Driver>(
      {url: `/drivers/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: driverChanges
    },
      options);
    }

export const exportAlerts = (
    params?: ExportAlertsParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/alerts`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

export const exportAuditEntries = (
    params?: ExportAuditEntriesParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/audit`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

/**
 * @summary Exports all data of the company as a zip file, also that of disabled modules.
 */
export const exportCompany = (

 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/company`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }

export const exportCustomers = (
    params?: ExportCustomersParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/customers`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

export const exportDevices = (
    params?: ExportDevicesParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/devices`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

export const exportDrivers = (
    params?: ExportDriversParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/drivers`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

export const exportLots = (
    params?: ExportLotsParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/lots`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

export const exportMemberships = (
    params?: ExportMembershipsParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/memberships`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

export const exportPhenologyRecords = (
    params?: ExportPhenologyRecordsParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/phenology`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

/**
 * @summary Exports plots, also as GeoJSON.
 */
export const exportPlots = (
    params?: ExportPlotsParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/plots`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

/**
 * @summary Exports a trip's full track, also as GPX.
 */
export const exportPositions = (
    params: ExportPositionsParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/positions`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

export const exportProducts = (
    params?: ExportProductsParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/products`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

/**
 * @summary Exports readings series by series, each oldest first.
 */
export const exportReadings = (
    params?: ExportReadingsParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/readings`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

export const exportSamples = (
    params?: ExportSamplesParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/samples`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

/**
 * @summary Exports the spray register: one row per spray, plot and product, with the record fields of
Regulation (EU) 2023/564.
 */
export const exportSprays = (
    params?: ExportSpraysParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/sprays`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

export const exportStops = (
    params?: ExportStopsParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/stops`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

export const exportTasks = (
    params?: ExportTasksParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/tasks`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

/**
 * @summary Exports trips, the earliest first; a driver gets only their own.
 */
export const exportTrips = (
    params?: ExportTripsParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/trips`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

export const exportVehicles = (
    params?: ExportVehiclesParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/exports/vehicles`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

/**
 * @summary Succeeds while the process serves requests.
 */
export const getLiveness = (

 options?: SecondParameter<typeof sendRequest<Health>>,) => {
      return sendRequest<Health>(
      {url: `/health/live`, method: 'GET'
    },
      options);
    }

/**
 * @summary Succeeds while the database answers.
 */
export const getReadiness = (

 options?: SecondParameter<typeof sendRequest<Health>>,) => {
      return sendRequest<Health>(
      {url: `/health/ready`, method: 'GET'
    },
      options);
    }

/**
 * @summary Imports a file in one transaction and skips duplicates. An open question or an invalid row
refuses the whole file with 422; that problem document also has the fields of the result.
 */
export const importFile = (
    resource: 'customers' | 'vehicles' | 'plots' | 'phenology',
    importForm: ImportForm,
    params?: ImportFileParams,
 options?: SecondParameter<typeof sendRequest<ImportResult>>,) => {const formData = new FormData();
formData.append(`file`, importForm.file);

      return sendRequest<ImportResult>(
      {url: `/imports/${encodeURIComponent(String(resource))}`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData,
        params
    },
      options);
    }

/**
 * @summary Stores one reading or a batch of up to 5,000. The bearer token is the device token.
 */
export const ingestReadings = (
    ingestBody: IngestBody,
 options?: SecondParameter<typeof sendRequest<IngestResult>>,) => {
      return sendRequest<IngestResult>(
      {url: `/ingest`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: ingestBody
    },
      options);
    }

/**
 * @summary Receives a ChirpStack v4 HTTP integration event. The bearer token is the integration token.
 */
export const ingestChirpstack = (
    ingestChirpstackBody: IngestChirpstackBody,
    params?: IngestChirpstackParams,
 options?: SecondParameter<typeof sendRequest<IngestResult>>,) => {
      return sendRequest<IngestResult>(
      {url: `/ingest/chirpstack`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: ingestChirpstackBody,
        params
    },
      options);
    }

/**
 * @summary Receives the form that an Ecowitt station uploads. The path holds the device token.
 */
export const ingestEcowitt = (
    token: string,
 options?: SecondParameter<typeof sendRequest<IngestResult>>,) => {
      return sendRequest<IngestResult>(
      {url: `/ingest/ecowitt/${encodeURIComponent(String(token))}`, method: 'POST'
    },
      options);
    }

/**
 * @summary Receives an OsmAnd position as query parameters. `id` is the device token.
 */
export const ingestOsmandQuery = (

 options?: SecondParameter<typeof sendRequest<IngestResult>>,) => {
      return sendRequest<IngestResult>(
      {url: `/ingest/osmand`, method: 'GET'
    },
      options);
    }

/**
 * @summary Receives a Traccar Client position as a form or as JSON. Its identifier is the device token.
 */
export const ingestOsmand = (

 options?: SecondParameter<typeof sendRequest<IngestResult>>,) => {
      return sendRequest<IngestResult>(
      {url: `/ingest/osmand`, method: 'POST'
    },
      options);
    }

/**
 * @summary Stores a SenML pack (RFC 8428, JSON). The bearer token is the device token.
 */
export const ingestSenml = (
    ingestSenmlBodyItem: IngestSenmlBodyItem[],
 options?: SecondParameter<typeof sendRequest<IngestResult>>,) => {
      return sendRequest<IngestResult>(
      {url: `/ingest/senml`, method: 'POST',
      headers: {'Content-Type': 'application/senml+json', },
      data: ingestSenmlBodyItem
    },
      options);
    }

/**
 * @summary Receives a webhook of The Things Stack v3. The bearer token is the integration token.
 */
export const ingestThingsStack = (
    ingestThingsStackBody: IngestThingsStackBody,
 options?: SecondParameter<typeof sendRequest<IngestResult>>,) => {
      return sendRequest<IngestResult>(
      {url: `/ingest/things-stack`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: ingestThingsStackBody
    },
      options);
    }

export const revokeIntegrationToken = (

 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/integration-token`, method: 'DELETE'
    },
      options);
    }

/**
 * @summary Tells whether the company has an integration token, and since when.
 */
export const getIntegrationToken = (

 options?: SecondParameter<typeof sendRequest<IntegrationToken>>,) => {
      return sendRequest<IntegrationToken>(
      {url: `/integration-token`, method: 'GET'
    },
      options);
    }

/**
 * @summary Creates the integration token. An earlier token stops working at once.
 */
export const rotateIntegrationToken = (

 options?: SecondParameter<typeof sendRequest<IntegrationToken>>,) => {
      return sendRequest<IntegrationToken>(
      {url: `/integration-token`, method: 'POST'
    },
      options);
    }

/**
 * @summary Lists the pending invitations of the caller's address.
 */
export const listInvitations = (
    params?: ListInvitationsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedInvitation>>,) => {
      return sendRequest<PaginatedInvitation>(
      {url: `/invitations`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Accepts an invitation to the caller's address. Accepting it again has no further effect.
 */
export const acceptInvitation = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Company>>,) => {
      return sendRequest<Company>(
      {url: `/invitations/${encodeURIComponent(String(id))}/accept`, method: 'POST'
    },
      options);
    }

export const showInvitationLink = (
    params: ShowInvitationLinkParams,
 options?: SecondParameter<typeof sendRequest<string>>,) => {
      return sendRequest<string>(
      {url: `/links/invitation`, method: 'GET',
        params
    },
      options);
    }

export const showInboxLink = (
    params: ShowInboxLinkParams,
 options?: SecondParameter<typeof sendRequest<string>>,) => {
      return sendRequest<string>(
      {url: `/links/notifications`, method: 'GET',
        params
    },
      options);
    }

export const showSignInLink = (
    params: ShowSignInLinkParams,
 options?: SecondParameter<typeof sendRequest<string>>,) => {
      return sendRequest<string>(
      {url: `/links/sign-in`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Opens a record in the app. `collection` is `tasks`, `trips`, `devices` or `plots`.
 */
export const showRecordLink = (
    collection: string,
    id: string,
    params: ShowRecordLinkParams,
 options?: SecondParameter<typeof sendRequest<string>>,) => {
      return sendRequest<string>(
      {url: `/links/${encodeURIComponent(String(collection))}/${encodeURIComponent(String(id))}`, method: 'GET',
        params
    },
      options);
    }

/**
 * The client sends `LiveCredentials` and then receives `LiveEvent` messages. A refusal closes the
 * socket with code 4000 plus the HTTP status, such as 4401.
 * @summary Opens the WebSocket of a company.
 */
export const openLiveSocket = (

 options?: SecondParameter<typeof sendRequest<ProblemResponse>>,) => {
      return sendRequest<ProblemResponse>(
      {url: `/live`, method: 'GET'
    },
      options);
    }

/**
 * @summary Lists allocations, the earliest first.
 */
export const listLotAllocations = (
    params?: ListLotAllocationsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedLotAllocation>>,) => {
      return sendRequest<PaginatedLotAllocation>(
      {url: `/lot-allocations`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Puts a lot, or part of it, on a stop. The stop's `loadKg` becomes the sum of its allocations.
 */
export const createLotAllocation = (
    newLotAllocation: NewLotAllocation,
 options?: SecondParameter<typeof sendRequest<LotAllocation>>,) => {
      return sendRequest<LotAllocation>(
      {url: `/lot-allocations`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newLotAllocation
    },
      options);
    }

export const deleteLotAllocation = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/lot-allocations/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

export const updateLotAllocation = (
    id: string,
    lotAllocationChanges: LotAllocationChanges,
 options?: SecondParameter<typeof sendRequest<LotAllocation>>,) => {
      return sendRequest<LotAllocation>(
      {url: `/lot-allocations/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: lotAllocationChanges
    },
      options);
    }

/**
 * @summary Lists harvest lots, the latest first. `search` covers the code and the note.
 */
export const listLots = (
    params?: ListLotsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedLot>>,) => {
      return sendRequest<PaginatedLot>(
      {url: `/lots`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Records a lot. Inside a pre-harvest interval and without a reason, an online write fails with
409 `harvest_restricted` and an offline write is flagged.
 */
export const createLot = (
    newLot: NewLot,
 options?: SecondParameter<typeof sendRequest<Lot>>,) => {
      return sendRequest<Lot>(
      {url: `/lots`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newLot
    },
      options);
    }

/**
 * @summary Deletes a lot that is not allocated to any stop.
 */
export const deleteLot = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/lots/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

export const getLot = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Lot>>,) => {
      return sendRequest<Lot>(
      {url: `/lots/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

export const updateLot = (
    id: string,
    lotChanges: LotChanges,
 options?: SecondParameter<typeof sendRequest<Lot>>,) => {
      return sendRequest<Lot>(
      {url: `/lots/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: lotChanges
    },
      options);
    }

/**
 * @summary Publishes the lot's origin page, or changes its facts. The page shows their current values.
 */
export const publishLot = (
    id: string,
    lotPublication: LotPublication,
 options?: SecondParameter<typeof sendRequest<Lot>>,) => {
      return sendRequest<Lot>(
      {url: `/lots/${encodeURIComponent(String(id))}/publish`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: lotPublication
    },
      options);
    }

/**
 * @summary Returns the QR code of a published origin page.
 */
export const getLotQrCode = (
    id: string,
 options?: SecondParameter<typeof sendRequest<LotQrCode>>,) => {
      return sendRequest<LotQrCode>(
      {url: `/lots/${encodeURIComponent(String(id))}/qr-code`, method: 'GET'
    },
      options);
    }

/**
 * @summary Returns what happened to a lot, from the start of its season to its delivery.
 */
export const getLotTrace = (
    id: string,
 options?: SecondParameter<typeof sendRequest<LotTrace>>,) => {
      return sendRequest<LotTrace>(
      {url: `/lots/${encodeURIComponent(String(id))}/trace`, method: 'GET'
    },
      options);
    }

export const unpublishLot = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Lot>>,) => {
      return sendRequest<Lot>(
      {url: `/lots/${encodeURIComponent(String(id))}/unpublish`, method: 'POST'
    },
      options);
    }

export const getProfile = (

 options?: SecondParameter<typeof sendRequest<User>>,) => {
      return sendRequest<User>(
      {url: `/me`, method: 'GET'
    },
      options);
    }

/**
 * @summary Changes the caller's name or language. The change is audited in each of the caller's companies.
 */
export const updateProfile = (
    profileChanges: ProfileChanges,
 options?: SecondParameter<typeof sendRequest<User>>,) => {
      return sendRequest<User>(
      {url: `/me`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: profileChanges
    },
      options);
    }

export const listMemberships = (
    params?: ListMembershipsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedMembership>>,) => {
      return sendRequest<PaginatedMembership>(
      {url: `/memberships`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Invites an address by e-mail. An address that is invited or a member gives 409 `already_member`.
 */
export const inviteMember = (
    newMembership: NewMembership,
 options?: SecondParameter<typeof sendRequest<Membership>>,) => {
      return sendRequest<Membership>(
      {url: `/memberships`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newMembership
    },
      options);
    }

/**
 * @summary Revokes an invitation. A member who has joined can only be deactivated.
 */
export const revokeInvitation = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/memberships/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

export const getMembership = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Membership>>,) => {
      return sendRequest<Membership>(
      {url: `/memberships/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Changes a role, or deactivates or reactivates a member. Removing the last admin gives 409 `last_admin`.
 */
export const updateMembership = (
    id: string,
    membershipChanges: MembershipChanges,
 options?: SecondParameter<typeof sendRequest<Membership>>,) => {
      return sendRequest<Membership>(
      {url: `/memberships/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: membershipChanges
    },
      options);
    }

/**
 * @summary Sends a pending invitation again, at most once a minute.
 */
export const resendInvitation = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Membership>>,) => {
      return sendRequest<Membership>(
      {url: `/memberships/${encodeURIComponent(String(id))}/resend`, method: 'POST'
    },
      options);
    }

/**
 * @summary Lists the other members who may see the target, by name, on one page.
 */
export const listMentionableMembers = (
    params: ListMentionableMembersParams,
 options?: SecondParameter<typeof sendRequest<PaginatedMentionableMember>>,) => {
      return sendRequest<PaginatedMentionableMember>(
      {url: `/mentionable-members`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Lists the kinds that the caller's role and the enabled modules allow, on one page.
 */
export const listNotificationPreferences = (

 options?: SecondParameter<typeof sendRequest<PaginatedNotificationPreference>>,) => {
      return sendRequest<PaginatedNotificationPreference>(
      {url: `/notification-preferences`, method: 'GET'
    },
      options);
    }

export const updateNotificationPreference = (
    kind: NotificationKind,
    notificationPreferenceChanges: NotificationPreferenceChanges,
 options?: SecondParameter<typeof sendRequest<NotificationPreference>>,) => {
      return sendRequest<NotificationPreference>(
      {url: `/notification-preferences/${encodeURIComponent(String(kind))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: notificationPreferenceChanges
    },
      options);
    }

/**
 * @summary Lists the caller's notifications of the last 90 days, newest first.
 */
export const listNotifications = (
    params?: ListNotificationsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedInboxItem>>,) => {
      return sendRequest<PaginatedInboxItem>(
      {url: `/notifications`, method: 'GET',
        params
    },
      options);
    }

export const markNotificationsRead = (
    notificationSelection: NotificationSelection,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/notifications/read`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: notificationSelection
    },
      options);
    }

/**
 * @summary Lists pages by title. `search` covers title, slug, description and body.
 */
export const listPages = (
    params?: ListPagesParams,
 options?: SecondParameter<typeof sendRequest<PaginatedPage>>,) => {
      return sendRequest<PaginatedPage>(
      {url: `/pages`, method: 'GET',
        params
    },
      options);
    }

export const createPage = (
    newPage: NewPage,
 options?: SecondParameter<typeof sendRequest<Page>>,) => {
      return sendRequest<Page>(
      {url: `/pages`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newPage
    },
      options);
    }

/**
 * @summary Renders a page as it would look when published. Nothing is stored.
 */
export const previewPage = (
    pagePreviewRequest: PagePreviewRequest,
 options?: SecondParameter<typeof sendRequest<PagePreview>>,) => {
      return sendRequest<PagePreview>(
      {url: `/pages/preview`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: pagePreviewRequest
    },
      options);
    }

/**
 * @summary Soft-deletes a page, unpublishes it and frees its slug.
 */
export const deletePage = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/pages/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

export const getPage = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Page>>,) => {
      return sendRequest<Page>(
      {url: `/pages/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Changes the working copy. An edit of a deleted page is stored, and does not restore it.
 */
export const updatePage = (
    id: string,
    pageChanges: PageChanges,
 options?: SecondParameter<typeof sendRequest<Page>>,) => {
      return sendRequest<Page>(
      {url: `/pages/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: pageChanges
    },
      options);
    }

/**
 * @summary Makes a snapshot of the working copy public. Without changes to publish, it has no effect.
 */
export const publishPage = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Page>>,) => {
      return sendRequest<Page>(
      {url: `/pages/${encodeURIComponent(String(id))}/publish`, method: 'POST'
    },
      options);
    }

/**
 * @summary Takes the page off the public site. Its versions remain.
 */
export const unpublishPage = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Page>>,) => {
      return sendRequest<Page>(
      {url: `/pages/${encodeURIComponent(String(id))}/unpublish`, method: 'POST'
    },
      options);
    }

/**
 * @summary Lists the versions of a page, newest first.
 */
export const listPageVersions = (
    id: string,
    params?: ListPageVersionsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedPageVersion>>,) => {
      return sendRequest<PaginatedPageVersion>(
      {url: `/pages/${encodeURIComponent(String(id))}/versions`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Copies a version into the working copy, without publishing it. The page keeps its slug.
 */
export const restorePageVersion = (
    id: string,
    number: number,
 options?: SecondParameter<typeof sendRequest<Page>>,) => {
      return sendRequest<Page>(
      {url: `/pages/${encodeURIComponent(String(id))}/versions/${encodeURIComponent(String(number))}/restore`, method: 'POST'
    },
      options);
    }

/**
 * @summary Lists records by observation date, latest first. `search` covers the note.
 */
export const listPhenologyRecords = (
    params?: ListPhenologyRecordsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedPhenologyRecord>>,) => {
      return sendRequest<PaginatedPhenologyRecord>(
      {url: `/phenology`, method: 'GET',
        params
    },
      options);
    }

export const createPhenologyRecord = (
    newPhenologyRecord: NewPhenologyRecord,
 options?: SecondParameter<typeof sendRequest<PhenologyRecord>>,) => {
      return sendRequest<PhenologyRecord>(
      {url: `/phenology`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newPhenologyRecord
    },
      options);
    }

export const deletePhenologyRecord = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/phenology/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

export const getPhenologyRecord = (
    id: string,
 options?: SecondParameter<typeof sendRequest<PhenologyRecord>>,) => {
      return sendRequest<PhenologyRecord>(
      {url: `/phenology/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

export const updatePhenologyRecord = (
    id: string,
    phenologyRecordChanges: PhenologyRecordChanges,
 options?: SecondParameter<typeof sendRequest<PhenologyRecord>>,) => {
      return sendRequest<PhenologyRecord>(
      {url: `/phenology/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: phenologyRecordChanges
    },
      options);
    }

/**
 * @summary Lists plots by name. `search` covers name and variety.
 */
export const listPlots = (
    params?: ListPlotsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedPlot>>,) => {
      return sendRequest<PaginatedPlot>(
      {url: `/plots`, method: 'GET',
        params
    },
      options);
    }

export const createPlot = (
    newPlot: NewPlot,
 options?: SecondParameter<typeof sendRequest<Plot>>,) => {
      return sendRequest<Plot>(
      {url: `/plots`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newPlot
    },
      options);
    }

/**
 * @summary Archives a plot. Its tasks and records are kept.
 */
export const archivePlot = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/plots/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

/**
 * @summary Returns a plot, also an archived one, because its history stays readable.
 */
export const getPlot = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Plot>>,) => {
      return sendRequest<Plot>(
      {url: `/plots/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Changes a plot. Moving it discards its weather, which is then fetched for the new location.
 */
export const updatePlot = (
    id: string,
    plotChanges: PlotChanges,
 options?: SecondParameter<typeof sendRequest<Plot>>,) => {
      return sendRequest<Plot>(
      {url: `/plots/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: plotChanges
    },
      options);
    }

/**
 * @summary Returns the plot's risks, spray windows and water balance. All of it is model output.
 */
export const getPlotAdvice = (
    id: string,
 options?: SecondParameter<typeof sendRequest<PlotAdvice>>,) => {
      return sendRequest<PlotAdvice>(
      {url: `/plots/${encodeURIComponent(String(id))}/advice`, method: 'GET'
    },
      options);
    }

/**
 * @summary Returns GDD, rainfall, stages and climate indices of one season beside the previous season.
 */
export const getPlotAnalysis = (
    id: string,
    params?: GetPlotAnalysisParams,
 options?: SecondParameter<typeof sendRequest<PlotAnalysis>>,) => {
      return sendRequest<PlotAnalysis>(
      {url: `/plots/${encodeURIComponent(String(id))}/analysis`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Forecasts the dates of the plot's main growth stages and of its harvest.
 */
export const getPlotForecast = (
    id: string,
    params?: GetPlotForecastParams,
 options?: SecondParameter<typeof sendRequest<PlotForecast>>,) => {
      return sendRequest<PlotForecast>(
      {url: `/plots/${encodeURIComponent(String(id))}/forecast`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Returns a season's samples of a plot, with the trend of sugar towards the plot's target.
 */
export const getPlotRipeness = (
    id: string,
    params?: GetPlotRipenessParams,
 options?: SecondParameter<typeof sendRequest<PlotRipeness>>,) => {
      return sendRequest<PlotRipeness>(
      {url: `/plots/${encodeURIComponent(String(id))}/ripeness`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Sets the plot's sugar target, which applies to every season.
 */
export const updatePlotRipeness = (
    id: string,
    ripenessTargetChange: RipenessTargetChange,
 options?: SecondParameter<typeof sendRequest<PlotRipeness>>,) => {
      return sendRequest<PlotRipeness>(
      {url: `/plots/${encodeURIComponent(String(id))}/ripeness`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: ripenessTargetChange
    },
      options);
    }

/**
 * @summary Returns a chart for each metric of the devices linked to the plot, without battery metrics.
 */
export const listPlotSensorCharts = (
    id: string,
    params: ListPlotSensorChartsParams,
 options?: SecondParameter<typeof sendRequest<SeriesCharts>>,) => {
      return sendRequest<SeriesCharts>(
      {url: `/plots/${encodeURIComponent(String(id))}/sensor-charts`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Returns observed and forecast days. They are cached for 3 hours; when the provider fails, the
reply is the last cache.
 */
export const getPlotWeather = (
    id: string,
    params?: GetPlotWeatherParams,
 options?: SecondParameter<typeof sendRequest<PlotWeather>>,) => {
      return sendRequest<PlotWeather>(
      {url: `/plots/${encodeURIComponent(String(id))}/weather`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Lists every position of a trip's track, the earliest first.
 */
export const listPositions = (
    params: ListPositionsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedTripPosition>>,) => {
      return sendRequest<PaginatedTripPosition>(
      {url: `/positions`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Stores positions that the assigned driver captured during the trip, also after it has ended.
Unusable positions are rejected one by one, and sending a batch again is harmless.
 */
export const createPositions = (
    positionBatch: PositionBatch,
 options?: SecondParameter<typeof sendRequest<PositionReceipt>>,) => {
      return sendRequest<PositionReceipt>(
      {url: `/positions`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: positionBatch
    },
      options);
    }

/**
 * @summary Lists products by name. `search` covers the name, authorisation number and active substance.
 */
export const listProducts = (
    params?: ListProductsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedProduct>>,) => {
      return sendRequest<PaginatedProduct>(
      {url: `/products`, method: 'GET',
        params
    },
      options);
    }

export const createProduct = (
    newProduct: NewProduct,
 options?: SecondParameter<typeof sendRequest<Product>>,) => {
      return sendRequest<Product>(
      {url: `/products`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newProduct
    },
      options);
    }

export const archiveProduct = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/products/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

/**
 * @summary Returns a product, also an archived one.
 */
export const getProduct = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Product>>,) => {
      return sendRequest<Product>(
      {url: `/products/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Changes a product. Existing spray records keep the values that they copied.
 */
export const updateProduct = (
    id: string,
    productChanges: ProductChanges,
 options?: SecondParameter<typeof sendRequest<Product>>,) => {
      return sendRequest<Product>(
      {url: `/products/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: productChanges
    },
      options);
    }

/**
 * @summary Lists readings, newest first. `search` covers the metric and the device's name.
 */
export const listReadings = (
    params?: ListReadingsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedReading>>,) => {
      return sendRequest<PaginatedReading>(
      {url: `/readings`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Lists every lot of a plot, or treated with a product in its season before its harvest, and
where it went. `productId` or `plotId` is required. The list is never truncated: when more
than 20,000 lots were harvested between `from` and `to`, the request fails with 422.
 */
export const getRecall = (
    params?: GetRecallParams,
 options?: SecondParameter<typeof sendRequest<Recall>>,) => {
      return sendRequest<Recall>(
      {url: `/recall`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Sums up the readings of each device in a period of at most 366 days.
 */
export const getSensorReport = (
    params: GetSensorReportParams,
 options?: SecondParameter<typeof sendRequest<SensorReport>>,) => {
      return sendRequest<SensorReport>(
      {url: `/reports/sensors`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Returns the spray register of a period of at most ten years and 5,000 sprays. `/exports/sprays`
has it as a table.
 */
export const getSprayReport = (
    params: GetSprayReportParams,
 options?: SecondParameter<typeof sendRequest<SprayReport>>,) => {
      return sendRequest<SprayReport>(
      {url: `/reports/sprays`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Sums up the trips whose `plannedDate` is in a period of at most 366 days.
 */
export const getTransportReport = (
    params: GetTransportReportParams,
 options?: SecondParameter<typeof sendRequest<TransportReport>>,) => {
      return sendRequest<TransportReport>(
      {url: `/reports/transport`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Sums up a period of at most 366 days. It uses the stored weather and fetches none.
 */
export const getVineyardReport = (
    params: GetVineyardReportParams,
 options?: SecondParameter<typeof sendRequest<VineyardReport>>,) => {
      return sendRequest<VineyardReport>(
      {url: `/reports/vineyard`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Lists every plot whose entry or harvest is restricted now, on one page.
 */
export const listRestrictions = (

 options?: SecondParameter<typeof sendRequest<PaginatedPlotRestriction>>,) => {
      return sendRequest<PaginatedPlotRestriction>(
      {url: `/restrictions`, method: 'GET'
    },
      options);
    }

/**
 * @summary Lists ripeness samples, the latest first. `search` covers the note.
 */
export const listSamples = (
    params?: ListSamplesParams,
 options?: SecondParameter<typeof sendRequest<PaginatedSample>>,) => {
      return sendRequest<PaginatedSample>(
      {url: `/samples`, method: 'GET',
        params
    },
      options);
    }

export const createSample = (
    newSample: NewSample,
 options?: SecondParameter<typeof sendRequest<Sample>>,) => {
      return sendRequest<Sample>(
      {url: `/samples`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newSample
    },
      options);
    }

export const deleteSample = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/samples/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

export const getSample = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Sample>>,) => {
      return sendRequest<Sample>(
      {url: `/samples/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

export const updateSample = (
    id: string,
    sampleChanges: SampleChanges,
 options?: SecondParameter<typeof sendRequest<Sample>>,) => {
      return sendRequest<Sample>(
      {url: `/samples/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: sampleChanges
    },
      options);
    }

/**
 * @summary Erases a series with its readings, and closes its unresolved alert. This cannot be undone. The
metric's next reading starts a new series.
 */
export const deleteSeries = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/series/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

/**
 * @summary Changes how a series is interpreted. A new `kind` applies to its whole history.
 */
export const updateSeries = (
    id: string,
    seriesChanges: SeriesChanges,
 options?: SecondParameter<typeof sendRequest<Series>>,) => {
      return sendRequest<Series>(
      {url: `/series/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: seriesChanges
    },
      options);
    }

/**
 * @summary Lists the caller's signed-in devices, newest first.
 */
export const listSessions = (
    params?: ListSessionsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedSession>>,) => {
      return sendRequest<PaginatedSession>(
      {url: `/sessions`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Signs one of the caller's devices out.
 */
export const deleteSession = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/sessions/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

export const getSite = (

 options?: SecondParameter<typeof sendRequest<Site>>,) => {
      return sendRequest<Site>(
      {url: `/site`, method: 'GET'
    },
      options);
    }

/**
 * @summary Changes the site settings. They apply to the public site at once.
 */
export const updateSite = (
    siteChanges: SiteChanges,
 options?: SecondParameter<typeof sendRequest<Site>>,) => {
      return sendRequest<Site>(
      {url: `/site`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: siteChanges
    },
      options);
    }

/**
 * @summary Lists the image library, newest first.
 */
export const listSiteImages = (
    params?: ListSiteImagesParams,
 options?: SecondParameter<typeof sendRequest<PaginatedSiteImage>>,) => {
      return sendRequest<PaginatedSiteImage>(
      {url: `/site-images`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Adds an image to the library. It stays private until a published page shows it.
 */
export const uploadSiteImage = (
    siteImageForm: SiteImageForm,
 options?: SecondParameter<typeof sendRequest<SiteImage>>,) => {const formData = new FormData();
formData.append(`file`, siteImageForm.file);
if(siteImageForm.id !== undefined && siteImageForm.id !== null) {
 formData.append(`id`, siteImageForm.id);
 }

      return sendRequest<SiteImage>(
      {url: `/site-images`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData
    },
      options);
    }

/**
 * @summary Removes an image from the library. Fails with 409 while it is the logo or a page shows it.
 */
export const deleteSiteImage = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/site-images/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

/**
 * @summary Returns the file, also of a deleted image that an earlier page version shows.
 */
export const downloadSiteImage = (
    id: string,
    params?: DownloadSiteImageParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/site-images/${encodeURIComponent(String(id))}/file`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

export const showSiteHome = (
    siteSlug: string,
 options?: SecondParameter<typeof sendRequest<string>>,) => {
      return sendRequest<string>(
      {url: `/sites/${encodeURIComponent(String(siteSlug))}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Returns the site's logo, or an image that a published page shows.
 */
export const showSiteImage = (
    siteSlug: string,
    id: string,
    params?: ShowSiteImageParams,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/sites/${encodeURIComponent(String(siteSlug))}/images/${encodeURIComponent(String(id))}`, method: 'GET',
        params,
        responseType: 'blob'
    },
      options);
    }

/**
 * @summary Shows the published facts of a lot.
 */
export const showLotOrigin = (
    siteSlug: string,
    code: string,
 options?: SecondParameter<typeof sendRequest<string>>,) => {
      return sendRequest<string>(
      {url: `/sites/${encodeURIComponent(String(siteSlug))}/lots/${encodeURIComponent(String(code))}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Returns the QR code of a lot's origin page, for labels.
 */
export const showLotQrCode = (
    siteSlug: string,
    code: string,
 options?: SecondParameter<typeof sendRequest<Blob>>,) => {
      return sendRequest<Blob>(
      {url: `/sites/${encodeURIComponent(String(siteSlug))}/lots/${encodeURIComponent(String(code))}/qr-code.svg`, method: 'GET',
        responseType: 'blob'
    },
      options);
    }

export const showSitemap = (
    siteSlug: string,
 options?: SecondParameter<typeof sendRequest<string>>,) => {
      return sendRequest<string>(
      {url: `/sites/${encodeURIComponent(String(siteSlug))}/sitemap.xml`, method: 'GET'
    },
      options);
    }

/**
 * @summary Shows a published page. A former slug of the site or of the page redirects with 301.
 */
export const showSitePage = (
    siteSlug: string,
    slug: string,
 options?: SecondParameter<typeof sendRequest<string>>,) => {
      return sendRequest<string>(
      {url: `/sites/${encodeURIComponent(String(siteSlug))}/${encodeURIComponent(String(slug))}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Lists spray records, the latest first. `search` covers products, plots, operator and target.
 */
export const listSprays = (
    params?: ListSpraysParams,
 options?: SecondParameter<typeof sendRequest<PaginatedSpray>>,) => {
      return sendRequest<PaginatedSpray>(
      {url: `/sprays`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Records a spray, completes its tasks, and flags the harvests that are inside its interval.
 */
export const createSpray = (
    newSpray: NewSpray,
 options?: SecondParameter<typeof sendRequest<Spray>>,) => {
      return sendRequest<Spray>(
      {url: `/sprays`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newSpray
    },
      options);
    }

/**
 * @summary Deletes a spray record. Its tasks stay done and restrict their plots by their planned products.
 */
export const deleteSpray = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/sprays/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

export const getSpray = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Spray>>,) => {
      return sendRequest<Spray>(
      {url: `/sprays/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

export const updateSpray = (
    id: string,
    sprayChanges: SprayChanges,
 options?: SecondParameter<typeof sendRequest<Spray>>,) => {
      return sendRequest<Spray>(
      {url: `/sprays/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: sprayChanges
    },
      options);
    }

/**
 * @summary Lists stop reports, the newest first; a driver gets only their own.
 */
export const listStopReports = (
    params?: ListStopReportsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedStopReport>>,) => {
      return sendRequest<PaginatedStopReport>(
      {url: `/stop-reports`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Sends stop results to the managers. The caller must be the trip's current or former driver.
 */
export const createStopReport = (
    newStopReport: NewStopReport,
 options?: SecondParameter<typeof sendRequest<StopReport>>,) => {
      return sendRequest<StopReport>(
      {url: `/stop-reports`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newStopReport
    },
      options);
    }

export const getStopReport = (
    id: string,
 options?: SecondParameter<typeof sendRequest<StopReport>>,) => {
      return sendRequest<StopReport>(
      {url: `/stop-reports/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Copies the results of a pending or dismissed report to the stops that are not delivered. A
trip that never started is completed, in the reporting driver's name, once every stop has a result.
 */
export const applyStopReport = (
    id: string,
 options?: SecondParameter<typeof sendRequest<StopReport>>,) => {
      return sendRequest<StopReport>(
      {url: `/stop-reports/${encodeURIComponent(String(id))}/apply`, method: 'POST'
    },
      options);
    }

/**
 * @summary Closes a pending report without changing its trip. It stays readable and can still be applied.
 */
export const dismissStopReport = (
    id: string,
 options?: SecondParameter<typeof sendRequest<StopReport>>,) => {
      return sendRequest<StopReport>(
      {url: `/stop-reports/${encodeURIComponent(String(id))}/dismiss`, method: 'POST'
    },
      options);
    }

/**
 * @summary Lists up to 50 earlier stops for reuse: the latest one for each address and pin, the newest
first. `search` covers the address.
 */
export const listStopSuggestions = (
    params?: ListStopSuggestionsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedStop>>,) => {
      return sendRequest<PaginatedStop>(
      {url: `/stop-suggestions`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Lists stops: by `seq` with `tripId`, otherwise the newest first. `search` covers the address.
 */
export const listStops = (
    params?: ListStopsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedStop>>,) => {
      return sendRequest<PaginatedStop>(
      {url: `/stops`, method: 'GET',
        params
    },
      options);
    }

/**
 * @summary Adds a stop to a trip that is planned or in progress.
 */
export const createStop = (
    newStop: NewStop,
 options?: SecondParameter<typeof sendRequest<Stop>>,) => {
      return sendRequest<Stop>(
      {url: `/stops`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newStop
    },
      options);
    }

/**
 * @summary Removes a pending stop, unless it is the trip's only one.
 */
export const deleteStop = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/stops/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

export const getStop = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Stop>>,) => {
      return sendRequest<Stop>(
      {url: `/stops/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Records a stop's result during its trip, or changes a pending stop. `arrivedAt` and
`completedAt` are the `X-Occurred-At` of the write that set the status.
 */
export const updateStop = (
    id: string,
    stopChanges: StopChanges,
 options?: SecondParameter<typeof sendRequest<Stop>>,) => {
      return sendRequest<Stop>(
      {url: `/stops/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: stopChanges
    },
      options);
    }

export const getSugarSettings = (

 options?: SecondParameter<typeof sendRequest<SugarSettings>>,) => {
      return sendRequest<SugarSettings>(
      {url: `/sugar-settings`, method: 'GET'
    },
      options);
    }

/**
 * @summary Sets the unit in which all sugar values are returned. Stored values do not change.
 */
export const updateSugarSettings = (
    sugarSettings: SugarSettings,
 options?: SecondParameter<typeof sendRequest<SugarSettings>>,) => {
      return sendRequest<SugarSettings>(
      {url: `/sugar-settings`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: sugarSettings
    },
      options);
    }

/**
 * @summary Creates all of the tasks, or none when one is refused.
 */
export const createTaskSeries = (
    newTaskSeries: NewTaskSeries,
 options?: SecondParameter<typeof sendRequest<TaskSeries>>,) => {
      return sendRequest<TaskSeries>(
      {url: `/task-series`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newTaskSeries
    },
      options);
    }

/**
 * @summary Deletes the tasks of a series that are still planned.
 */
export const deleteTaskSeries = (
    id: string,
    params?: DeleteTaskSeriesParams,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/task-series/${encodeURIComponent(String(id))}`, method: 'DELETE',
        params
    },
      options);
    }

/**
 * @summary Lists tasks by due date, earliest first. `search` covers the title.
 */
export const listTasks = (
    params?: ListTasksParams,
 options?: SecondParameter<typeof sendRequest<PaginatedTask>>,) => {
      return sendRequest<PaginatedTask>(
      {url: `/tasks`, method: 'GET',
        params
    },
      options);
    }

export const createTask = (
    newTask: NewTask,
 options?: SecondParameter<typeof sendRequest<Task>>,) => {
      return sendRequest<Task>(
      {url: `/tasks`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newTask
    },
      options);
    }

export const deleteTask = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/tasks/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

export const getTask = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Task>>,) => {
      return sendRequest<Task>(
      {url: `/tasks/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Changes a task. `doneAt` is the `X-Occurred-At` of the write that made it done.
 */
export const updateTask = (
    id: string,
    taskChanges: TaskChanges,
 options?: SecondParameter<typeof sendRequest<Task>>,) => {
      return sendRequest<Task>(
      {url: `/tasks/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: taskChanges
    },
      options);
    }

/**
 * @summary Lists the threads that the caller may see, newest comment first. `search` covers the comments,
task titles and device names.
 */
export const listThreads = (
    params?: ListThreadsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedThread>>,) => {
      return sendRequest<PaginatedThread>(
      {url: `/threads`, method: 'GET',
        params
    },
      options);
    }

export const markThreadRead = (
    readMarker: ReadMarker,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/threads/read`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: readMarker
    },
      options);
    }

export const markAllThreadsRead = (

 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/threads/read-all`, method: 'POST'
    },
      options);
    }

/**
 * @summary Lists trips by planned date and start time; a driver gets only their own. `search` covers the
vehicle, the driver, the customers and the stops' addresses.
 */
export const listTrips = (
    params?: ListTripsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedTrip>>,) => {
      return sendRequest<PaginatedTrip>(
      {url: `/trips`, method: 'GET',
        params
    },
      options);
    }

export const createTrip = (
    newTrip: NewTrip,
 options?: SecondParameter<typeof sendRequest<Trip>>,) => {
      return sendRequest<Trip>(
      {url: `/trips`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newTrip
    },
      options);
    }

export const getTrip = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Trip>>,) => {
      return sendRequest<Trip>(
      {url: `/trips/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

/**
 * @summary Changes or reassigns a trip that has not ended. It never replaces the stops.
 */
export const updateTrip = (
    id: string,
    tripChanges: TripChanges,
 options?: SecondParameter<typeof sendRequest<Trip>>,) => {
      return sendRequest<Trip>(
      {url: `/trips/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: tripChanges
    },
      options);
    }

/**
 * @summary Ends a trip in progress, as after a breakdown: fails its remaining stops and completes it.
 */
export const abortTrip = (
    id: string,
    tripAbort: TripAbort,
 options?: SecondParameter<typeof sendRequest<Trip>>,) => {
      return sendRequest<Trip>(
      {url: `/trips/${encodeURIComponent(String(id))}/abort`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: tripAbort
    },
      options);
    }

/**
 * @summary Cancels a planned trip.
 */
export const cancelTrip = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Trip>>,) => {
      return sendRequest<Trip>(
      {url: `/trips/${encodeURIComponent(String(id))}/cancel`, method: 'POST'
    },
      options);
    }

/**
 * @summary Completes a trip in progress whose stops are all delivered or failed.
 */
export const finishTrip = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Trip>>,) => {
      return sendRequest<Trip>(
      {url: `/trips/${encodeURIComponent(String(id))}/finish`, method: 'POST'
    },
      options);
    }

/**
 * @summary Reorders pending stops of a trip that is planned or in progress.
 */
export const reorderStops = (
    id: string,
    stopOrder: StopOrder,
 options?: SecondParameter<typeof sendRequest<Trip>>,) => {
      return sendRequest<Trip>(
      {url: `/trips/${encodeURIComponent(String(id))}/reorder`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: stopOrder
    },
      options);
    }

/**
 * @summary Starts a planned trip. Only its driver can, and only while neither they nor the vehicle have
another trip in progress. The body may be omitted.
 */
export const startTrip = (
    id: string,
    tripStart: TripStart,
 options?: SecondParameter<typeof sendRequest<Trip>>,) => {
      return sendRequest<Trip>(
      {url: `/trips/${encodeURIComponent(String(id))}/start`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: tripStart
    },
      options);
    }

/**
 * @summary Returns a trip's whole track in one response, for drawing.
 */
export const getTripTrack = (
    id: string,
 options?: SecondParameter<typeof sendRequest<TripTrack>>,) => {
      return sendRequest<TripTrack>(
      {url: `/trips/${encodeURIComponent(String(id))}/track`, method: 'GET'
    },
      options);
    }

/**
 * @summary Returns the dashboard's `unread` alone, for every role.
 */
export const getUnreadCounts = (

 options?: SecondParameter<typeof sendRequest<UnreadCounts>>,) => {
      return sendRequest<UnreadCounts>(
      {url: `/unread-counts`, method: 'GET'
    },
      options);
    }

/**
 * @summary Lists vehicles by plate. `search` covers plate and kind.
 */
export const listVehicles = (
    params?: ListVehiclesParams,
 options?: SecondParameter<typeof sendRequest<PaginatedVehicle>>,) => {
      return sendRequest<PaginatedVehicle>(
      {url: `/vehicles`, method: 'GET',
        params
    },
      options);
    }

export const createVehicle = (
    newVehicle: NewVehicle,
 options?: SecondParameter<typeof sendRequest<Vehicle>>,) => {
      return sendRequest<Vehicle>(
      {url: `/vehicles`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: newVehicle
    },
      options);
    }

/**
 * @summary Archives a vehicle that has no trip in progress. Its trips are kept, and its plate becomes free.
 */
export const archiveVehicle = (
    id: string,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/vehicles/${encodeURIComponent(String(id))}`, method: 'DELETE'
    },
      options);
    }

/**
 * @summary Returns a vehicle, also an archived one.
 */
export const getVehicle = (
    id: string,
 options?: SecondParameter<typeof sendRequest<Vehicle>>,) => {
      return sendRequest<Vehicle>(
      {url: `/vehicles/${encodeURIComponent(String(id))}`, method: 'GET'
    },
      options);
    }

export const updateVehicle = (
    id: string,
    vehicleChanges: VehicleChanges,
 options?: SecondParameter<typeof sendRequest<Vehicle>>,) => {
      return sendRequest<Vehicle>(
      {url: `/vehicles/${encodeURIComponent(String(id))}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: vehicleChanges
    },
      options);
    }

/**
 * @summary Lists the yield of each plot in each season, by plot name.
 */
export const listYields = (
    params?: ListYieldsParams,
 options?: SecondParameter<typeof sendRequest<PaginatedPlotYield>>,) => {
      return sendRequest<PaginatedPlotYield>(
      {url: `/yields`, method: 'GET',
        params
    },
      options);
    }

export type ListActiveTripsResult = NonNullable<Awaited<ReturnType<typeof listActiveTrips>>>
export type ListAlertsResult = NonNullable<Awaited<ReturnType<typeof listAlerts>>>
export type GetAlertResult = NonNullable<Awaited<ReturnType<typeof getAlert>>>
export type UpdateAlertResult = NonNullable<Awaited<ReturnType<typeof updateAlert>>>
export type ListAttachmentsResult = NonNullable<Awaited<ReturnType<typeof listAttachments>>>
export type UploadAttachmentResult = NonNullable<Awaited<ReturnType<typeof uploadAttachment>>>
export type DeleteAttachmentResult = NonNullable<Awaited<ReturnType<typeof deleteAttachment>>>
export type GetAttachmentResult = NonNullable<Awaited<ReturnType<typeof getAttachment>>>
export type UpdateAttachmentResult = NonNullable<Awaited<ReturnType<typeof updateAttachment>>>
export type DownloadAttachmentResult = NonNullable<Awaited<ReturnType<typeof downloadAttachment>>>
export type ListAuditEntriesResult = NonNullable<Awaited<ReturnType<typeof listAuditEntries>>>
export type SignOutResult = NonNullable<Awaited<ReturnType<typeof signOut>>>
export type RequestSignInResult = NonNullable<Awaited<ReturnType<typeof requestSignIn>>>
export type VerifySignInResult = NonNullable<Awaited<ReturnType<typeof verifySignIn>>>
export type ListCommentsResult = NonNullable<Awaited<ReturnType<typeof listComments>>>
export type CreateCommentResult = NonNullable<Awaited<ReturnType<typeof createComment>>>
export type DeleteCommentResult = NonNullable<Awaited<ReturnType<typeof deleteComment>>>
export type GetCommentResult = NonNullable<Awaited<ReturnType<typeof getComment>>>
export type UpdateCommentResult = NonNullable<Awaited<ReturnType<typeof updateComment>>>
export type ListCompaniesResult = NonNullable<Awaited<ReturnType<typeof listCompanies>>>
export type CreateCompanyResult = NonNullable<Awaited<ReturnType<typeof createCompany>>>
export type GetCompanyResult = NonNullable<Awaited<ReturnType<typeof getCompany>>>
export type UpdateCompanyResult = NonNullable<Awaited<ReturnType<typeof updateCompany>>>
export type ListCopperTotalsResult = NonNullable<Awaited<ReturnType<typeof listCopperTotals>>>
export type ListCustomersResult = NonNullable<Awaited<ReturnType<typeof listCustomers>>>
export type CreateCustomerResult = NonNullable<Awaited<ReturnType<typeof createCustomer>>>
export type DeleteCustomerResult = NonNullable<Awaited<ReturnType<typeof deleteCustomer>>>
export type GetCustomerResult = NonNullable<Awaited<ReturnType<typeof getCustomer>>>
export type UpdateCustomerResult = NonNullable<Awaited<ReturnType<typeof updateCustomer>>>
export type GetDashboardResult = NonNullable<Awaited<ReturnType<typeof getDashboard>>>
export type ListDevicesResult = NonNullable<Awaited<ReturnType<typeof listDevices>>>
export type CreateDeviceResult = NonNullable<Awaited<ReturnType<typeof createDevice>>>
export type GetDeviceAttentionResult = NonNullable<Awaited<ReturnType<typeof getDeviceAttention>>>
export type ListDeviceGroupsResult = NonNullable<Awaited<ReturnType<typeof listDeviceGroups>>>
export type ListMetricSuggestionsResult = NonNullable<Awaited<ReturnType<typeof listMetricSuggestions>>>
export type GetDeviceSummaryResult = NonNullable<Awaited<ReturnType<typeof getDeviceSummary>>>
export type ArchiveDeviceResult = NonNullable<Awaited<ReturnType<typeof archiveDevice>>>
export type GetDeviceResult = NonNullable<Awaited<ReturnType<typeof getDevice>>>
export type UpdateDeviceResult = NonNullable<Awaited<ReturnType<typeof updateDevice>>>
export type ListDeviceChartsResult = NonNullable<Awaited<ReturnType<typeof listDeviceCharts>>>
export type RotateDeviceTokenResult = NonNullable<Awaited<ReturnType<typeof rotateDeviceToken>>>
export type ListDirectoryResult = NonNullable<Awaited<ReturnType<typeof listDirectory>>>
export type ListDriversResult = NonNullable<Awaited<ReturnType<typeof listDrivers>>>
export type CreateDriverResult = NonNullable<Awaited<ReturnType<typeof createDriver>>>
export type ArchiveDriverResult = NonNullable<Awaited<ReturnType<typeof archiveDriver>>>
export type GetDriverResult = NonNullable<Awaited<ReturnType<typeof getDriver>>>
export type UpdateDriverResult = NonNullable<Awaited<ReturnType<typeof updateDriver>>>
export type ExportAlertsResult = NonNullable<Awaited<ReturnType<typeof exportAlerts>>>
export type ExportAuditEntriesResult = NonNullable<Awaited<ReturnType<typeof exportAuditEntries>>>
export type ExportCompanyResult = NonNullable<Awaited<ReturnType<typeof exportCompany>>>
export type ExportCustomersResult = NonNullable<Awaited<ReturnType<typeof exportCustomers>>>
export type ExportDevicesResult = NonNullable<Awaited<ReturnType<typeof exportDevices>>>
export type ExportDriversResult = NonNullable<Awaited<ReturnType<typeof exportDrivers>>>
export type ExportLotsResult = NonNullable<Awaited<ReturnType<typeof exportLots>>>
export type ExportMembershipsResult = NonNullable<Awaited<ReturnType<typeof exportMemberships>>>
export type ExportPhenologyRecordsResult = NonNullable<Awaited<ReturnType<typeof exportPhenologyRecords>>>
export type ExportPlotsResult = NonNullable<Awaited<ReturnType<typeof exportPlots>>>
export type ExportPositionsResult = NonNullable<Awaited<ReturnType<typeof exportPositions>>>
export type ExportProductsResult = NonNullable<Awaited<ReturnType<typeof exportProducts>>>
export type ExportReadingsResult = NonNullable<Awaited<ReturnType<typeof exportReadings>>>
export type ExportSamplesResult = NonNullable<Awaited<ReturnType<typeof exportSamples>>>
export type ExportSpraysResult = NonNullable<Awaited<ReturnType<typeof exportSprays>>>
export type ExportStopsResult = NonNullable<Awaited<ReturnType<typeof exportStops>>>
export type ExportTasksResult = NonNullable<Awaited<ReturnType<typeof exportTasks>>>
export type ExportTripsResult = NonNullable<Awaited<ReturnType<typeof exportTrips>>>
export type ExportVehiclesResult = NonNullable<Awaited<ReturnType<typeof exportVehicles>>>
export type GetLivenessResult = NonNullable<Awaited<ReturnType<typeof getLiveness>>>
export type GetReadinessResult = NonNullable<Awaited<ReturnType<typeof getReadiness>>>
export type ImportFileResult = NonNullable<Awaited<ReturnType<typeof importFile>>>
export type IngestReadingsResult = NonNullable<Awaited<ReturnType<typeof ingestReadings>>>
export type IngestChirpstackResult = NonNullable<Awaited<ReturnType<typeof ingestChirpstack>>>
export type IngestEcowittResult = NonNullable<Awaited<ReturnType<typeof ingestEcowitt>>>
export type IngestOsmandQueryResult = NonNullable<Awaited<ReturnType<typeof ingestOsmandQuery>>>
export type IngestOsmandResult = NonNullable<Awaited<ReturnType<typeof ingestOsmand>>>
export type IngestSenmlResult = NonNullable<Awaited<ReturnType<typeof ingestSenml>>>
export type IngestThingsStackResult = NonNullable<Awaited<ReturnType<typeof ingestThingsStack>>>
export type RevokeIntegrationTokenResult = NonNullable<Awaited<ReturnType<typeof revokeIntegrationToken>>>
export type GetIntegrationTokenResult = NonNullable<Awaited<ReturnType<typeof getIntegrationToken>>>
export type RotateIntegrationTokenResult = NonNullable<Awaited<ReturnType<typeof rotateIntegrationToken>>>
export type ListInvitationsResult = NonNullable<Awaited<ReturnType<typeof listInvitations>>>
export type AcceptInvitationResult = NonNullable<Awaited<ReturnType<typeof acceptInvitation>>>
export type ShowInvitationLinkResult = NonNullable<Awaited<ReturnType<typeof showInvitationLink>>>
export type ShowInboxLinkResult = NonNullable<Awaited<ReturnType<typeof showInboxLink>>>
export type ShowSignInLinkResult = NonNullable<Awaited<ReturnType<typeof showSignInLink>>>
export type ShowRecordLinkResult = NonNullable<Awaited<ReturnType<typeof showRecordLink>>>
export type OpenLiveSocketResult = NonNullable<Awaited<ReturnType<typeof openLiveSocket>>>
export type ListLotAllocationsResult = NonNullable<Awaited<ReturnType<typeof listLotAllocations>>>
export type CreateLotAllocationResult = NonNullable<Awaited<ReturnType<typeof createLotAllocation>>>
export type DeleteLotAllocationResult = NonNullable<Awaited<ReturnType<typeof deleteLotAllocation>>>
export type UpdateLotAllocationResult = NonNullable<Awaited<ReturnType<typeof updateLotAllocation>>>
export type ListLotsResult = NonNullable<Awaited<ReturnType<typeof listLots>>>
export type CreateLotResult = NonNullable<Awaited<ReturnType<typeof createLot>>>
export type DeleteLotResult = NonNullable<Awaited<ReturnType<typeof deleteLot>>>
export type GetLotResult = NonNullable<Awaited<ReturnType<typeof getLot>>>
export type UpdateLotResult = NonNullable<Awaited<ReturnType<typeof updateLot>>>
export type PublishLotResult = NonNullable<Awaited<ReturnType<typeof publishLot>>>
export type GetLotQrCodeResult = NonNullable<Awaited<ReturnType<typeof getLotQrCode>>>
export type GetLotTraceResult = NonNullable<Awaited<ReturnType<typeof getLotTrace>>>
export type UnpublishLotResult = NonNullable<Awaited<ReturnType<typeof unpublishLot>>>
export type GetProfileResult = NonNullable<Awaited<ReturnType<typeof getProfile>>>
export type UpdateProfileResult = NonNullable<Awaited<ReturnType<typeof updateProfile>>>
export type ListMembershipsResult = NonNullable<Awaited<ReturnType<typeof listMemberships>>>
export type InviteMemberResult = NonNullable<Awaited<ReturnType<typeof inviteMember>>>
export type RevokeInvitationResult = NonNullable<Awaited<ReturnType<typeof revokeInvitation>>>
export type GetMembershipResult = NonNullable<Awaited<ReturnType<typeof getMembership>>>
export type UpdateMembershipResult = NonNullable<Awaited<ReturnType<typeof updateMembership>>>
export type ResendInvitationResult = NonNullable<Awaited<ReturnType<typeof resendInvitation>>>
export type ListMentionableMembersResult = NonNullable<Awaited<ReturnType<typeof listMentionableMembers>>>
export type ListNotificationPreferencesResult = NonNullable<Awaited<ReturnType<typeof listNotificationPreferences>>>
export type UpdateNotificationPreferenceResult = NonNullable<Awaited<ReturnType<typeof updateNotificationPreference>>>
export type ListNotificationsResult = NonNullable<Awaited<ReturnType<typeof listNotifications>>>
export type MarkNotificationsReadResult = NonNullable<Awaited<ReturnType<typeof markNotificationsRead>>>
export type ListPagesResult = NonNullable<Awaited<ReturnType<typeof listPages>>>
export type CreatePageResult = NonNullable<Awaited<ReturnType<typeof createPage>>>
export type PreviewPageResult = NonNullable<Awaited<ReturnType<typeof previewPage>>>
export type DeletePageResult = NonNullable<Awaited<ReturnType<typeof deletePage>>>
export type GetPageResult = NonNullable<Awaited<ReturnType<typeof getPage>>>
export type UpdatePageResult = NonNullable<Awaited<ReturnType<typeof updatePage>>>
export type PublishPageResult = NonNullable<Awaited<ReturnType<typeof publishPage>>>
export type UnpublishPageResult = NonNullable<Awaited<ReturnType<typeof unpublishPage>>>
export type ListPageVersionsResult = NonNullable<Awaited<ReturnType<typeof listPageVersions>>>
export type RestorePageVersionResult = NonNullable<Awaited<ReturnType<typeof restorePageVersion>>>
export type ListPhenologyRecordsResult = NonNullable<Awaited<ReturnType<typeof listPhenologyRecords>>>
export type CreatePhenologyRecordResult = NonNullable<Awaited<ReturnType<typeof createPhenologyRecord>>>
export type DeletePhenologyRecordResult = NonNullable<Awaited<ReturnType<typeof deletePhenologyRecord>>>
export type GetPhenologyRecordResult = NonNullable<Awaited<ReturnType<typeof getPhenologyRecord>>>
export type UpdatePhenologyRecordResult = NonNullable<Awaited<ReturnType<typeof updatePhenologyRecord>>>
export type ListPlotsResult = NonNullable<Awaited<ReturnType<typeof listPlots>>>
export type CreatePlotResult = NonNullable<Awaited<ReturnType<typeof createPlot>>>
export type ArchivePlotResult = NonNullable<Awaited<ReturnType<typeof archivePlot>>>
export type GetPlotResult = NonNullable<Awaited<ReturnType<typeof getPlot>>>
export type UpdatePlotResult = NonNullable<Awaited<ReturnType<typeof updatePlot>>>
export type GetPlotAdviceResult = NonNullable<Awaited<ReturnType<typeof getPlotAdvice>>>
export type GetPlotAnalysisResult = NonNullable<Awaited<ReturnType<typeof getPlotAnalysis>>>
export type GetPlotForecastResult = NonNullable<Awaited<ReturnType<typeof getPlotForecast>>>
export type GetPlotRipenessResult = NonNullable<Awaited<ReturnType<typeof getPlotRipeness>>>
export type UpdatePlotRipenessResult = NonNullable<Awaited<ReturnType<typeof updatePlotRipeness>>>
export type ListPlotSensorChartsResult = NonNullable<Awaited<ReturnType<typeof listPlotSensorCharts>>>
export type GetPlotWeatherResult = NonNullable<Awaited<ReturnType<typeof getPlotWeather>>>
export type ListPositionsResult = NonNullable<Awaited<ReturnType<typeof listPositions>>>
export type CreatePositionsResult = NonNullable<Awaited<ReturnType<typeof createPositions>>>
export type ListProductsResult = NonNullable<Awaited<ReturnType<typeof listProducts>>>
export type CreateProductResult = NonNullable<Awaited<ReturnType<typeof createProduct>>>
export type ArchiveProductResult = NonNullable<Awaited<ReturnType<typeof archiveProduct>>>
export type GetProductResult = NonNullable<Awaited<ReturnType<typeof getProduct>>>
export type UpdateProductResult = NonNullable<Awaited<ReturnType<typeof updateProduct>>>
export type ListReadingsResult = NonNullable<Awaited<ReturnType<typeof listReadings>>>
export type GetRecallResult = NonNullable<Awaited<ReturnType<typeof getRecall>>>
export type GetSensorReportResult = NonNullable<Awaited<ReturnType<typeof getSensorReport>>>
export type GetSprayReportResult = NonNullable<Awaited<ReturnType<typeof getSprayReport>>>
export type GetTransportReportResult = NonNullable<Awaited<ReturnType<typeof getTransportReport>>>
export type GetVineyardReportResult = NonNullable<Awaited<ReturnType<typeof getVineyardReport>>>
export type ListRestrictionsResult = NonNullable<Awaited<ReturnType<typeof listRestrictions>>>
export type ListSamplesResult = NonNullable<Awaited<ReturnType<typeof listSamples>>>
export type CreateSampleResult = NonNullable<Awaited<ReturnType<typeof createSample>>>
export type DeleteSampleResult = NonNullable<Awaited<ReturnType<typeof deleteSample>>>
export type GetSampleResult = NonNullable<Awaited<ReturnType<typeof getSample>>>
export type UpdateSampleResult = NonNullable<Awaited<ReturnType<typeof updateSample>>>
export type DeleteSeriesResult = NonNullable<Awaited<ReturnType<typeof deleteSeries>>>
export type UpdateSeriesResult = NonNullable<Awaited<ReturnType<typeof updateSeries>>>
export type ListSessionsResult = NonNullable<Awaited<ReturnType<typeof listSessions>>>
export type DeleteSessionResult = NonNullable<Awaited<ReturnType<typeof deleteSession>>>
export type GetSiteResult = NonNullable<Awaited<ReturnType<typeof getSite>>>
export type UpdateSiteResult = NonNullable<Awaited<ReturnType<typeof updateSite>>>
export type ListSiteImagesResult = NonNullable<Awaited<ReturnType<typeof listSiteImages>>>
export type UploadSiteImageResult = NonNullable<Awaited<ReturnType<typeof uploadSiteImage>>>
export type DeleteSiteImageResult = NonNullable<Awaited<ReturnType<typeof deleteSiteImage>>>
export type DownloadSiteImageResult = NonNullable<Awaited<ReturnType<typeof downloadSiteImage>>>
export type ShowSiteHomeResult = NonNullable<Awaited<ReturnType<typeof showSiteHome>>>
export type ShowSiteImageResult = NonNullable<Awaited<ReturnType<typeof showSiteImage>>>
export type ShowLotOriginResult = NonNullable<Awaited<ReturnType<typeof showLotOrigin>>>
export type ShowLotQrCodeResult = NonNullable<Awaited<ReturnType<typeof showLotQrCode>>>
export type ShowSitemapResult = NonNullable<Awaited<ReturnType<typeof showSitemap>>>
export type ShowSitePageResult = NonNullable<Awaited<ReturnType<typeof showSitePage>>>
export type ListSpraysResult = NonNullable<Awaited<ReturnType<typeof listSprays>>>
export type CreateSprayResult = NonNullable<Awaited<ReturnType<typeof createSpray>>>
export type DeleteSprayResult = NonNullable<Awaited<ReturnType<typeof deleteSpray>>>
export type GetSprayResult = NonNullable<Awaited<ReturnType<typeof getSpray>>>
export type UpdateSprayResult = NonNullable<Awaited<ReturnType<typeof updateSpray>>>
export type ListStopReportsResult = NonNullable<Awaited<ReturnType<typeof listStopReports>>>
export type CreateStopReportResult = NonNullable<Awaited<ReturnType<typeof createStopReport>>>
export type GetStopReportResult = NonNullable<Awaited<ReturnType<typeof getStopReport>>>
export type ApplyStopReportResult = NonNullable<Awaited<ReturnType<typeof applyStopReport>>>
export type DismissStopReportResult = NonNullable<Awaited<ReturnType<typeof dismissStopReport>>>
export type ListStopSuggestionsResult = NonNullable<Awaited<ReturnType<typeof listStopSuggestions>>>
export type ListStopsResult = NonNullable<Awaited<ReturnType<typeof listStops>>>
export type CreateStopResult = NonNullable<Awaited<ReturnType<typeof createStop>>>
export type DeleteStopResult = NonNullable<Awaited<ReturnType<typeof deleteStop>>>
export type GetStopResult = NonNullable<Awaited<ReturnType<typeof getStop>>>
export type UpdateStopResult = NonNullable<Awaited<ReturnType<typeof updateStop>>>
export type GetSugarSettingsResult = NonNullable<Awaited<ReturnType<typeof getSugarSettings>>>
export type UpdateSugarSettingsResult = NonNullable<Awaited<ReturnType<typeof updateSugarSettings>>>
export type CreateTaskSeriesResult = NonNullable<Awaited<ReturnType<typeof createTaskSeries>>>
export type DeleteTaskSeriesResult = NonNullable<Awaited<ReturnType<typeof deleteTaskSeries>>>
export type ListTasksResult = NonNullable<Awaited<ReturnType<typeof listTasks>>>
export type CreateTaskResult = NonNullable<Awaited<ReturnType<typeof createTask>>>
export type DeleteTaskResult = NonNullable<Awaited<ReturnType<typeof deleteTask>>>
export type GetTaskResult = NonNullable<Awaited<ReturnType<typeof getTask>>>
export type UpdateTaskResult = NonNullable<Awaited<ReturnType<typeof updateTask>>>
export type ListThreadsResult = NonNullable<Awaited<ReturnType<typeof listThreads>>>
export type MarkThreadReadResult = NonNullable<Awaited<ReturnType<typeof markThreadRead>>>
export type MarkAllThreadsReadResult = NonNullable<Awaited<ReturnType<typeof markAllThreadsRead>>>
export type ListTripsResult = NonNullable<Awaited<ReturnType<typeof listTrips>>>
export type CreateTripResult = NonNullable<Awaited<ReturnType<typeof createTrip>>>
export type GetTripResult = NonNullable<Awaited<ReturnType<typeof getTrip>>>
export type UpdateTripResult = NonNullable<Awaited<ReturnType<typeof updateTrip>>>
export type AbortTripResult = NonNullable<Awaited<ReturnType<typeof abortTrip>>>
export type CancelTripResult = NonNullable<Awaited<ReturnType<typeof cancelTrip>>>
export type FinishTripResult = NonNullable<Awaited<ReturnType<typeof finishTrip>>>
export type ReorderStopsResult = NonNullable<Awaited<ReturnType<typeof reorderStops>>>
export type StartTripResult = NonNullable<Awaited<ReturnType<typeof startTrip>>>
export type GetTripTrackResult = NonNullable<Awaited<ReturnType<typeof getTripTrack>>>
export type GetUnreadCountsResult = NonNullable<Awaited<ReturnType<typeof getUnreadCounts>>>
export type ListVehiclesResult = NonNullable<Awaited<ReturnType<typeof listVehicles>>>
export type CreateVehicleResult = NonNullable<Awaited<ReturnType<typeof createVehicle>>>
export type ArchiveVehicleResult = NonNullable<Awaited<ReturnType<typeof archiveVehicle>>>
export type GetVehicleResult = NonNullable<Awaited<ReturnType<typeof getVehicle>>>
export type UpdateVehicleResult = NonNullable<Awaited<ReturnType<typeof updateVehicle>>>
export type ListYieldsResult = NonNullable<Awaited<ReturnType<typeof listYields>>>
