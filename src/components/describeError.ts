import { getApiErrorCode } from '@/src/api/errors';
import { i18n } from '@/src/core/i18n/i18n';
import { StorageError } from '@/src/sync/errors';

/** Returns the cause of a failed save or request in the user's words. */
export function describeError(error: unknown): string {
  if (error instanceof StorageError) return i18n.t('common.errors.storage');
  switch (getApiErrorCode(error)) {
    case 'network':
      return i18n.t('common.errors.network');
    case 'timeout':
      return i18n.t('common.errors.timeout');
    case 'rate_limited':
      return i18n.t('common.errors.rateLimited');
    default:
      return i18n.t('common.errors.unexpected');
  }
}
