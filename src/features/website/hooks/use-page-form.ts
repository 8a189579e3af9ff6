import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Page, Refusal } from '@/core/api';
import { type AppForm, useAppForm } from '@/core/forms';
import { useRecord } from '@/core/queries';

import { useSavePage } from './use-save-page';
import { listChangedFields, pickFields, toPageValues } from '../page-values';
import { suggestSlug } from '../slug';
import {
  discardUnsavedEdits,
  getUnsavedEdits,
  storeUnsavedEdits,
  useEditsKeyBuilder,
  useHasUnsavedEdits,
} from '../unsaved-edits.store';
import { pageQuery } from '../website.api';
import { type PageContent, pageSchema, type PageValues } from '../website.schema';

export type PageForm = AppForm<PageValues, PageContent>;

export interface PageFormState {
  form: PageForm;
  /** `undefined` until a new page is first saved. */
  page: Page | undefined;
  /** Why the server refused a queued write to this page. */
  refusal: Refusal | null | undefined;
  hasUnsavedEdits: boolean;
  discardEdits(): void;
  /** Resolves to the page's id, or to `undefined` when the form shows an error instead. */
  saveEdits(): Promise<string | undefined>;
}

function storeDifference(key: string, values: PageValues, baseline: PageValues): void {
  storeUnsavedEdits(key, pickFields(values, listChangedFields(values, baseline)));
}

function useValuesListener({ subscribe }: PageForm, onChange: () => void): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => handleChange() }),
    [subscribe],
  );
}

/** Derives the slug from the title until the user types a slug of their own. */
function useSlugSuggestion(form: PageForm, isEnabled: boolean): void {
  const titleRef = useRef(form.getValues('title'));
  useValuesListener(form, () => {
    const { title, slug } = form.getValues();
    const previousTitle = titleRef.current;
    titleRef.current = title;
    if (isEnabled && title !== previousTitle && ['', suggestSlug(previousTitle)].includes(slug)) {
      const shouldValidate = form.getFieldState('slug').invalid;
      form.setValue('slug', suggestSlug(title), { shouldValidate });
    }
  });
}

/**
 * The editor's form. It shows the saved page (the baseline) with the unsaved edits on top, so a
 * field that the user has not edited follows changes from other users and restored versions.
 */
export function usePageForm(loadedPage: Page | undefined): PageFormState {
  const [createdPageId, setCreatedPageId] = useState<string>();
  const createdPage = useRecord(pageQuery, createdPageId).data;
  const page = loadedPage ?? createdPage;
  const pageId = loadedPage?.id ?? createdPageId;
  const savedPageIdRef = useRef(pageId);
  const { savePage, refusal } = useSavePage(pageId);

  const buildEditsKey = useEditsKeyBuilder();
  const editsKey = buildEditsKey(pageId);
  const hasUnsavedEdits = useHasUnsavedEdits(pageId);
  const [baseline, setBaseline] = useState(() => toPageValues(page));
  const getEditedValues = () => ({ ...baseline, ...getUnsavedEdits(editsKey) });

  const form = useAppForm({
    schema: pageSchema,
    defaultValues: getEditedValues(),
    async onSubmit(content) {
      const savedValues = toPageValues(content);
      const savedPageId = await savePage(content, listChangedFields(savedValues, baseline));
      // Text that was typed during the request remains unsaved.
      storeDifference(buildEditsKey(savedPageId), getEditedValues(), savedValues);
      if (pageId === undefined) {
        discardUnsavedEdits(editsKey);
        setCreatedPageId(savedPageId);
      }
      setBaseline(savedValues);
      savedPageIdRef.current = savedPageId;
    },
  });
  const { isSubmitting } = form;

  // During a save, `page` includes the pending write, which the server may still refuse.
  if (page && !isSubmitting && listChangedFields(toPageValues(page), baseline).length > 0) {
    setBaseline(toPageValues(page));
  }

  useSlugSuggestion(form, pageId === undefined);
  useValuesListener(form, () => storeDifference(editsKey, form.getValues(), baseline));

  const showEditedValues = useEffectEvent(() => {
    const values = getEditedValues();
    for (const field of listChangedFields(values, form.getValues())) {
      form.setValue(field, values[field]);
      form.clearErrors(field);
    }
    storeDifference(editsKey, values, baseline);
  });
  useEffect(() => {
    if (!isSubmitting) {
      showEditedValues();
    }
  }, [baseline, hasUnsavedEdits, isSubmitting]);

  return {
    form,
    page,
    refusal,
    hasUnsavedEdits,
    discardEdits: () => discardUnsavedEdits(editsKey),
    saveEdits: async () => ((await form.submit()) ? savedPageIdRef.current : undefined),
  };
}
