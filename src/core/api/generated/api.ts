/**
 * Generated from server/openapi.json by `npm run generate:api`. Do not edit.
 */
import type {
  Company,
  CompanyChanges,
  Customer,
  CustomerChanges,
  Dashboard,
  DeleteTaskSeriesParams,
  DownloadSiteImageParams,
  GetPlotAnalysisParams,
  GetPlotWeatherParams,
  Health,
  ListAuditEntriesParams,
  ListCompaniesParams,
  ListCustomersParams,
  ListDirectoryParams,
  ListInvitationsParams,
  ListMembershipsParams,
  ListPageVersionsParams,
  ListPagesParams,
  ListPhenologyRecordsParams,
  ListPlotsParams,
  ListSessionsParams,
  ListSiteImagesParams,
  ListTasksParams,
  Membership,
  MembershipChanges,
  NewCompany,
  NewCustomer,
  NewMembership,
  NewPage,
  NewPhenologyRecord,
  NewPlot,
  NewTask,
  NewTaskSeries,
  Page,
  PageChanges,
  PagePreview,
  PagePreviewRequest,
  PaginatedAuditEntry,
  PaginatedCompany,
  PaginatedCustomer,
  PaginatedDirectoryEntry,
  PaginatedInvitation,
  PaginatedMembership,
  PaginatedPage,
  PaginatedPageVersion,
  PaginatedPhenologyRecord,
  PaginatedPlot,
  PaginatedSession,
  PaginatedSiteImage,
  PaginatedTask,
  PhenologyRecord,
  PhenologyRecordChanges,
  Plot,
  PlotAnalysis,
  PlotChanges,
  PlotWeather,
  ProblemResponse,
  ProfileChanges,
  ShowInvitationLinkParams,
  ShowSignInLinkParams,
  ShowSiteImageParams,
  SignInRequest,
  SignInResult,
  SignInVerification,
  Site,
  SiteChanges,
  SiteImage,
  SiteImageForm,
  Task,
  TaskChanges,
  TaskSeries,
  User
} from './api.schemas';

import { sendRequest } from '../client';


type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary Lists audit entries, newest first.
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
 * @summary Lists customers by name. `search` covers name, tax id, e-mail, phone and address.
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

export type ListAuditEntriesResult = NonNullable<Awaited<ReturnType<typeof listAuditEntries>>>
export type SignOutResult = NonNullable<Awaited<ReturnType<typeof signOut>>>
export type RequestSignInResult = NonNullable<Awaited<ReturnType<typeof requestSignIn>>>
export type VerifySignInResult = NonNullable<Awaited<ReturnType<typeof verifySignIn>>>
export type ListCompaniesResult = NonNullable<Awaited<ReturnType<typeof listCompanies>>>
export type CreateCompanyResult = NonNullable<Awaited<ReturnType<typeof createCompany>>>
export type GetCompanyResult = NonNullable<Awaited<ReturnType<typeof getCompany>>>
export type UpdateCompanyResult = NonNullable<Awaited<ReturnType<typeof updateCompany>>>
export type ListCustomersResult = NonNullable<Awaited<ReturnType<typeof listCustomers>>>
export type CreateCustomerResult = NonNullable<Awaited<ReturnType<typeof createCustomer>>>
export type DeleteCustomerResult = NonNullable<Awaited<ReturnType<typeof deleteCustomer>>>
export type GetCustomerResult = NonNullable<Awaited<ReturnType<typeof getCustomer>>>
export type UpdateCustomerResult = NonNullable<Awaited<ReturnType<typeof updateCustomer>>>
export type GetDashboardResult = NonNullable<Awaited<ReturnType<typeof getDashboard>>>
export type ListDirectoryResult = NonNullable<Awaited<ReturnType<typeof listDirectory>>>
export type GetLivenessResult = NonNullable<Awaited<ReturnType<typeof getLiveness>>>
export type GetReadinessResult = NonNullable<Awaited<ReturnType<typeof getReadiness>>>
export type ListInvitationsResult = NonNullable<Awaited<ReturnType<typeof listInvitations>>>
export type AcceptInvitationResult = NonNullable<Awaited<ReturnType<typeof acceptInvitation>>>
export type ShowInvitationLinkResult = NonNullable<Awaited<ReturnType<typeof showInvitationLink>>>
export type ShowSignInLinkResult = NonNullable<Awaited<ReturnType<typeof showSignInLink>>>
export type OpenLiveSocketResult = NonNullable<Awaited<ReturnType<typeof openLiveSocket>>>
export type GetProfileResult = NonNullable<Awaited<ReturnType<typeof getProfile>>>
export type UpdateProfileResult = NonNullable<Awaited<ReturnType<typeof updateProfile>>>
export type ListMembershipsResult = NonNullable<Awaited<ReturnType<typeof listMemberships>>>
export type InviteMemberResult = NonNullable<Awaited<ReturnType<typeof inviteMember>>>
export type RevokeInvitationResult = NonNullable<Awaited<ReturnType<typeof revokeInvitation>>>
export type GetMembershipResult = NonNullable<Awaited<ReturnType<typeof getMembership>>>
export type UpdateMembershipResult = NonNullable<Awaited<ReturnType<typeof updateMembership>>>
export type ResendInvitationResult = NonNullable<Awaited<ReturnType<typeof resendInvitation>>>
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
export type GetPlotAnalysisResult = NonNullable<Awaited<ReturnType<typeof getPlotAnalysis>>>
export type GetPlotWeatherResult = NonNullable<Awaited<ReturnType<typeof getPlotWeather>>>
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
export type ShowSitemapResult = NonNullable<Awaited<ReturnType<typeof showSitemap>>>
export type ShowSitePageResult = NonNullable<Awaited<ReturnType<typeof showSitePage>>>
export type CreateTaskSeriesResult = NonNullable<Awaited<ReturnType<typeof createTaskSeries>>>
export type DeleteTaskSeriesResult = NonNullable<Awaited<ReturnType<typeof deleteTaskSeries>>>
export type ListTasksResult = NonNullable<Awaited<ReturnType<typeof listTasks>>>
export type CreateTaskResult = NonNullable<Awaited<ReturnType<typeof createTask>>>
export type DeleteTaskResult = NonNullable<Awaited<ReturnType<typeof deleteTask>>>
export type GetTaskResult = NonNullable<Awaited<ReturnType<typeof getTask>>>
export type UpdateTaskResult = NonNullable<Awaited<ReturnType<typeof updateTask>>>
