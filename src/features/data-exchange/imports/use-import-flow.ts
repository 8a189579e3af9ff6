import type { AxiosProgressEvent } from 'axios';
import { useRef, useState } from 'react';

import type { ImportResource } from '@/components';
import { ApiError, importFile, type ImportFileParams, type ImportResult } from '@/core/api';
import { refetchTopics } from '@/core/queries';
import { type PickedFile, usePlatform } from '@/platform';
import { announceSuccess } from '@/store';

import { type ColumnFields, listMissingFields } from './columns';
import { IMPORTS } from './import-resources';
import { describeFileError } from './import-texts';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const REQUEST_TIMEOUT_MS = 300_000;

/** The server keeps nothing between requests, so each one sends `file` and `options` again. */
export interface ImportDraft {
  step: 'question' | 'columns' | 'review' | 'summary';
  file: PickedFile;
  options: ImportFileParams;
  result: ImportResult;
}

export interface ImportFlow {
  resource: ImportResource;
  /** `undefined` until a file has been read. */
  draft: ImportDraft | undefined;
  /** Set while a request runs. */
  progress: { isStoring: boolean; uploadedFraction: number } | undefined;
  errorMessage: string | undefined;
  chooseFile(): void;
  /** Previews the file again with `changes` to its options. */
  changeOptions(changes: ImportFileParams): void;
  confirmColumns(fields: ColumnFields): void;
  confirmImport(): void;
  returnToPreviousStep(): void;
  restart(): void;
}

/** Questions about values wait until the columns are confirmed, since other columns raise others. */
function getStep(result: ImportResult, options: ImportFileParams): ImportDraft['step'] {
  const needsColumns = options.columns === undefined || listMissingFields(result).length > 0;
  if (result.columns.length > 0 && needsColumns) {
    return 'columns';
  }
  return result.questions.length > 0 ? 'question' : 'review';
}

export function useImportFlow(resource: ImportResource): ImportFlow {
  const { documents } = usePlatform();
  /** One draft for each step that Back returns to, and the current one. */
  const [history, setHistory] = useState<ImportDraft[]>([]);
  const [progress, setProgress] = useState<ImportFlow['progress']>();
  const [errorMessage, setErrorMessage] = useState<string>();
  // State updates too late to stop the second tap of a double tap.
  const isRunningRef = useRef(false);
  const draft = history.at(-1);
  const earlierDrafts = history.slice(0, -1);

  /** A failure keeps the current step. */
  async function updateHistory(loadHistory: () => Promise<ImportDraft[]>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setErrorMessage(undefined);
    await loadHistory().then(setHistory, (error) => setErrorMessage(describeFileError(error)));
    setProgress(undefined);
    isRunningRef.current = false;
  }

  function uploadFile(file: PickedFile, params: ImportFileParams): Promise<ImportResult> {
    const isStoring = !params.dryRun;
    setProgress({ isStoring, uploadedFraction: 0 });
    // Axios throttles these events, so the last one can follow the response.
    const onUploadProgress = (event: AxiosProgressEvent) =>
      setProgress((current) => current && { isStoring, uploadedFraction: event.progress ?? 0 });
    return importFile(resource, { file: file.formPart }, params, {
      timeout: REQUEST_TIMEOUT_MS,
      onUploadProgress,
    });
  }

  async function previewFile(file: PickedFile, options: ImportFileParams): Promise<ImportDraft> {
    if ((file.byteCount ?? 0) > MAX_FILE_BYTES) {
      throw new ApiError({ status: 413, code: 'too_large', fieldErrors: [] });
    }
    const result = await uploadFile(file, { ...options, dryRun: true });
    return { step: getStep(result, options), file, options, result };
  }

  return {
    resource,
    draft,
    progress,
    errorMessage,
    chooseFile: () =>
      updateHistory(async () => {
        const file = await documents.pickFile();
        return file ? [await previewFile(file, {})] : history;
      }),
    changeOptions: (changes) =>
      draft &&
      updateHistory(async () => [
        ...(draft.step === 'question' ? history : earlierDrafts),
        await previewFile(draft.file, { ...draft.options, ...changes }),
      ]),
    confirmColumns: (fields) =>
      draft &&
      updateHistory(async () => {
        const next = await previewFile(draft.file, { ...draft.options, columns: fields.join(',') });
        const columnsDraft: ImportDraft = { ...next, step: 'columns' };
        return [...earlierDrafts, columnsDraft, ...(next.step === 'columns' ? [] : [next])];
      }),
    confirmImport: () =>
      draft &&
      updateHistory(async () => {
        const result = await uploadFile(draft.file, {
          ...draft.options,
          skipInvalidRows: draft.result.invalidCount > 0,
        });
        void refetchTopics(IMPORTS[resource].topics);
        announceSuccess();
        return [{ ...draft, step: 'summary', result }];
      }),
    returnToPreviousStep: () => updateHistory(async () => earlierDrafts),
    restart: () => updateHistory(async () => []),
  };
}
