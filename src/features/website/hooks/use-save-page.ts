import { ApiError } from '@/core/api';
import { generateId, useEntityWrites, useWrite } from '@/core/offline';
import { useCollection } from '@/core/queries';
import { useIsOffline } from '@/store';

import { type PageField, pickFields } from '../page-values';
import { pageListQuery, pageMutations } from '../website.api';
import type { PageContent } from '../website.schema';

function buildDuplicateSlugError(slug: string): ApiError {
  const code = 'duplicate_slug';
  const message = `slug ${slug} belongs to a cached page`;
  return new ApiError({ status: 409, code, fieldErrors: [{ field: 'slug', code }] }, message);
}

/** Creates a page when `pageId` is undefined, and otherwise updates its changed fields. */
export function useSavePage(pageId: string | undefined) {
  const createPage = useWrite(pageMutations.create);
  const updatePage = useWrite(pageMutations.update);
  const cachedPages = useCollection(pageListQuery, undefined).data ?? [];
  const isOffline = useIsOffline();
  const refusal = useEntityWrites('page').find(
    (write) => write.recordId === pageId && write.refusal,
  )?.refusal;

  /** Resolves to the page's id, and rejects with an `ApiError`. */
  async function savePage(content: PageContent, changedFields: PageField[]): Promise<string> {
    // Offline, the server's refusal would arrive long after the user has left the editor.
    if (isOffline && cachedPages.some(({ id, slug }) => id !== pageId && slug === content.slug)) {
      throw buildDuplicateSlugError(content.slug);
    }
    const request = { recordId: pageId ?? generateId(), label: content.title };
    if (pageId === undefined) {
      await createPage.submit({ ...request, input: content });
    } else if (changedFields.length > 0 || refusal) {
      await updatePage.submit({ ...request, input: pickFields(content, changedFields) });
    }
    return request.recordId;
  }

  return { savePage, refusal };
}
