import type { Page, PageVersion, Site, SiteImage } from '@/core/api';

import { COMPANY_ID } from './accounts';
import { buildIdentity } from './identity';

const SITE_URL = 'https://api.headland.example/sites/quinta-do-vale';

/** The fields that publishing sets on the sample page. */
export const PUBLISHED_FIELDS = {
  status: 'published',
  publishedAt: 0,
  publishedVersion: 1,
  publicUrl: `${SITE_URL}/about`,
  hasUnpublishedChanges: false,
} satisfies Partial<Page>;

export function buildPage(fields: Partial<Page> = {}): Page {
  return {
    ...buildIdentity(),
    title: 'About us',
    slug: 'about',
    description: null,
    coverImageId: null,
    bodyMd: 'A family estate.',
    status: 'draft',
    publishedAt: null,
    publishedVersion: null,
    publicUrl: null,
    hasUnpublishedChanges: false,
    updatedAt: Date.now(),
    deleted: false,
    ...fields,
  };
}

export function buildPageVersion(fields: Partial<PageVersion> = {}): PageVersion {
  const { id, companyId } = buildIdentity();
  return {
    id,
    companyId,
    pageId: '1',
    number: 1,
    title: 'About us',
    slug: 'about',
    description: null,
    coverImageId: null,
    bodyMd: 'A family estate.',
    publishedAt: Date.now(),
    publisherName: 'Luís Pereira',
    ...fields,
  };
}

export function buildSite(fields: Partial<Site> = {}): Site {
  return {
    companyId: COMPANY_ID,
    name: 'Quinta do Vale',
    slug: 'quinta-do-vale',
    description: null,
    language: 'en',
    theme: 'classic',
    accentColor: '#1B6B47',
    logoImageId: null,
    email: null,
    phone: null,
    address: null,
    homePageId: null,
    menuPageIds: [],
    footerPageIds: [],
    isSlugReserved: false,
    url: SITE_URL,
    ...fields,
  };
}

export function buildSiteImage(fields: Partial<SiteImage> = {}): SiteImage {
  const identity = buildIdentity();
  return {
    ...identity,
    name: 'terraces.jpg',
    width: 1500,
    height: 1000,
    byteCount: 240_000,
    deletedAt: null,
    path: `/site-images/${fields.id ?? identity.id}/file`,
    ...fields,
  };
}
