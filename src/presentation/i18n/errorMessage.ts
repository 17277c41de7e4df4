import type { TFunction } from 'i18next';

import { ApiError, NetworkError } from '../../data/api/errors';
import { FileStorageError } from '../../domain/adapters/files';

export function getErrorMessage(t: TFunction, error: unknown): string {
  if (error instanceof ApiError) {
    return error.message;
  }
  if (error instanceof FileStorageError) {
    return t('common.storageError');
  }
  return t(error instanceof NetworkError ? 'common.networkError' : 'common.unexpectedError');
}
