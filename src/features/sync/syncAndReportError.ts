import { REQUEST_TIMEOUT_MS } from '@/src/api/configureApiClient';
import { showErrorToast, showToast } from '@/src/components/overlays/Toast';
import { i18n } from '@/src/core/i18n/i18n';
import { syncNow } from '@/src/stores/records';
import { useSyncStatus } from '@/src/stores/syncStatus';

/**
 * Syncs at the user's request, and returns true when the cycle completes. Otherwise shows the
 * cause. A cycle that exceeds the request timeout continues in the background.
 */
export async function syncAndReportError(): Promise<boolean> {
  const hasEnded = await new Promise<boolean>((resolve) => {
    const timer = setTimeout(() => resolve(false), REQUEST_TIMEOUT_MS);
    void syncNow().then(() => {
      clearTimeout(timer);
      resolve(true);
    });
  });
  const { lastError, pullProgress } = useSyncStatus.getState();
  if (hasEnded && lastError !== null) showErrorToast(lastError);
  if (!hasEnded && !pullProgress) showToast(i18n.t('common.errors.timeout'), 'error');
  return hasEnded && lastError === null;
}
