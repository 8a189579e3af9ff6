import type { Page } from '@/core/api';

import { normalizeSlug } from './slug';
import type { PageContent, PageValues } from './website.schema';

const PAGE_FIELDS = ['title', 'slug', 'description', 'coverImageId', 'bodyMd'] as const;

export type PageField = (typeof PAGE_FIELDS)[number];

export type PublicationState = 'draft' | 'published' | 'changed';

export function getPublicationState(page: Page): PublicationState {
  return page.hasUnpublishedChanges ? 'changed' : page.status;
}

/** Returns the editor's values for `content`, or those of an empty page. */
export function toPageValues(content?: PageContent): PageValues {
  return {
    title: content?.title ?? '',
    slug: content?.slug ?? '',
    description: content?.description ?? '',
    coverImageId: content?.coverImageId ?? null,
    bodyMd: content?.bodyMd ?? '',
  };
}

function normalizeValues(values: PageValues): PageValues {
  return {
    ...values,
    title: values.title.trim(),
    slug: normalizeSlug(values.slug),
    description: values.description.trim(),
  };
}

/** Lists the fields that saving `values` over `baseline` would change. */
export function listChangedFields(values: PageValues, baseline: PageValues): PageField[] {
  const [left, right] = [normalizeValues(values), normalizeValues(baseline)];
  return PAGE_FIELDS.filter((field) => left[field] !== right[field]);
}

export function pickFields<Values extends PageContent>(
  values: Values,
  fields: PageField[],
): Partial<Values> {
  return Object.fromEntries(fields.map((field) => [field, values[field]])) as Partial<Values>;
}
