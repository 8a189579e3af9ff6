import { isAxiosError } from 'axios';

import type { FieldError, Problem } from './generated/api.schemas';

export interface Refusal {
  /** The HTTP status, or 0 when no response arrived. */
  status: number;
  code: string;
  fieldErrors: FieldError[];
}

/** An extension member of the problem document of an import. */
interface RowReference {
  row?: number;
}

/** The code of a request that got no answer from the Headland server. */
export const UNREACHABLE_CODE = 'unreachable';

export class ApiError extends Error implements Refusal {
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: FieldError[];
  readonly retryAfterMs: number;
  /** The row of an imported file that caused the refusal. */
  readonly row: number | undefined;

  constructor(
    { status, code, fieldErrors, row }: Refusal & RowReference,
    detail = '',
    retryAfterMs = 0,
  ) {
    super(`${status} ${code}: ${detail}`);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.retryAfterMs = retryAfterMs;
    this.row = row;
  }
}

/** Codes for responses that a proxy in front of the server sends without a problem document. */
const PROXY_CODES: Record<number, string> = {
  413: 'too_large',
  429: 'rate_limited',
  500: 'internal_error',
};

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (!isAxiosError<Partial<Problem & RowReference> | null>(error)) {
    return new ApiError({ status: 0, code: 'internal_error', fieldErrors: [] }, String(error));
  }
  const status = error.response?.status ?? 0;
  const problem = error.response?.data;
  return new ApiError(
    {
      status,
      code: problem?.code ?? PROXY_CODES[status] ?? UNREACHABLE_CODE,
      fieldErrors: problem?.errors ?? [],
      row: problem?.row,
    },
    `${error.config?.method} ${error.config?.url}: ${problem?.detail ?? error.message}`,
    (Number(error.response?.headers['retry-after']) || 0) * 1000,
  );
}
