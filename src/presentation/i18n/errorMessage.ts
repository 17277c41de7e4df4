import type { TFunction } from 'i18next';

import { ApiError, NetworkError } from '../../data/api/errors';

export function getErrorMessage(t: TFunction, error: unknown): string {
  if (error instanceof ApiError) {
    return error.message;
  }
  return t(error instanceof NetworkError ? 'common.networkError' : 'common.unexpectedError');
}
