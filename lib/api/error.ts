import { isAxiosError } from 'axios';

import type { FieldError, Problem } from '@/lib/api/generated/madang.schemas';
import { findTranslation, i18n } from '@/lib/i18n';

/** A refused or failed request. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    readonly status = 0,
    readonly fields: FieldError[] = [],
  ) {
    super(`API request failed with code ${code} and status ${status}`);
  }
}

export function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<Problem> | null>(error) || error.code === 'ERR_CANCELED') return error;
  if (!error.response) {
    return new ApiError(error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
  }
  const { status, data } = error.response;
  return new ApiError(data?.code ?? (status === 404 ? 'not_found' : 'unavailable'), status, data?.errors);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** The message for any thrown value, in the user's language. */
export function getErrorMessage(error: unknown): string {
  const message = error instanceof ApiError ? findTranslation('errors', error.code) : undefined;
  return message ?? i18n.t('common.errors.internal');
}
