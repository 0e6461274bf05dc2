import { getApiErrorCode } from '@/src/api/errors';
import { describeError } from '@/src/components/describeError';
import { i18n } from '@/src/core/i18n/i18n';

export function describeAuthError(error: unknown): string {
  switch (getApiErrorCode(error)) {
    case 'invalid_code':
      return i18n.t('auth.code.invalid');
    case 'validation_failed':
      return i18n.t('auth.signIn.invalidEmail');
    case 'mail_unavailable':
      return i18n.t('auth.signIn.mailUnavailable');
    default:
      return describeError(error);
  }
}
