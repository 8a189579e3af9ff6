import {
  createPage,
  deletePage,
  getPage,
  getSite,
  listPages,
  listPageVersions,
  listSiteImages,
  type NewPage,
  type Page,
  type PageChanges,
  type PagePreview,
  type PagePreviewRequest,
  type PageVersion,
  previewPage,
  type Site,
  type SiteImage,
  updatePage,
} from '@/core/api';
import { compareNames } from '@/core/format';
import { translate } from '@/core/i18n';
import { defineRecordMutations, getRecordIdentity } from '@/core/offline';
import {
  defineCollectionQuery,
  definePagedQuery,
  defineRecordQuery,
  defineValueQuery,
} from '@/core/queries';

const permission = 'manage_website';

export const pageListQuery = defineCollectionQuery<Page>({
  name: 'pages',
  entity: 'page',
  permission,
  // A page's `publicUrl` contains the site's slug.
  topics: ['site'],
  prefetch: [undefined],
  fetchPage: (_, pagination, options) => listPages(pagination, options),
  includesRecord: (page) => !page.deleted,
  compareRecords: (left, right) => compareNames(left.title, right.title),
});

export const deletedPagesQuery = definePagedQuery<Page>({
  name: 'deletedPages',
  entity: 'page',
  permission,
  fetchPage: (_, pagination, options) => listPages({ ...pagination, deleted: true }, options),
  includesRecord: (page) => page.deleted,
});

export const pageQuery = defineRecordQuery<Page>({
  name: 'page',
  entity: 'page',
  permission,
  topics: ['site'],
  fetch: getPage,
});

export const pageVersionsQuery = definePagedQuery<PageVersion, string>({
  name: 'pageVersions',
  permission,
  topics: ['page'],
  fetchPage: listPageVersions,
});

export const pagePreviewQuery = defineValueQuery<PagePreview, PagePreviewRequest>({
  name: 'pagePreview',
  permission,
  topics: ['site'],
  shouldPersist: () => false,
  fetch: previewPage,
});

export const siteQuery = defineValueQuery<Site>({
  name: 'site',
  permission,
  // The first publish reserves the site's slug.
  topics: ['site', 'page'],
  prefetch: [undefined],
  fetch: (_, options) => getSite(options),
});

export const siteImagesQuery = definePagedQuery<SiteImage>({
  name: 'siteImages',
  entity: 'site_image',
  permission,
  prefetch: [undefined],
  fetchPage: (_, pagination, options) => listSiteImages(pagination, options),
});

const UNPUBLISHED_FIELDS = {
  status: 'draft',
  publishedAt: null,
  publishedVersion: null,
  publicUrl: null,
  hasUnpublishedChanges: false,
} satisfies Partial<Page>;

export const pageMutations = defineRecordMutations<Page, NewPage, PageChanges>({
  entity: 'page',
  create: createPage,
  update: updatePage,
  remove: deletePage,
  removedFields: { ...UNPUBLISHED_FIELDS, deleted: true },
  buildRecord: (body, write) => ({
    description: null,
    coverImageId: null,
    bodyMd: '',
    ...body,
    ...getRecordIdentity(write),
    ...UNPUBLISHED_FIELDS,
    updatedAt: write.occurredAt,
    deleted: false,
  }),
  applyChanges: (page, changes, write) => ({
    ...page,
    ...changes,
    updatedAt: write.occurredAt,
    hasUnpublishedChanges: page.status === 'published',
  }),
  describeChanges: ({ deleted }) => (deleted === false ? translate('pages.restored') : undefined),
  getEditRoute: (pageId) => ['PageEditor', { pageId }],
});
