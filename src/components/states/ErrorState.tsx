import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { describeError } from '../describeError';
import { EmptyState } from './EmptyState';

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="cloud"
      title={t('common.errors.title')}
      message={describeError(error)}
    >
      <Button variant="soft" icon={RotateCw} label={t('common.actions.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
