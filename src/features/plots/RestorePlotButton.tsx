import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { showErrorToast } from '@/src/components/overlays/Toast';
import { useAsyncAction } from '@/src/components/useAsyncAction';
import type { Plot } from '@/src/domain/records';

import { saveRestoredPlot } from './plotActions';

export function RestorePlotButton({
  plot,
  variant,
}: {
  plot: Plot;
  variant: 'primary' | 'soft';
}): ReactNode {
  const { t } = useTranslation();
  const { run, isPending } = useAsyncAction(() => saveRestoredPlot(plot).catch(showErrorToast));
  return (
    <Button
      variant={variant}
      icon={ArchiveRestore}
      label={t('plots.archive.restore')}
      accessibleName={t('plots.archive.restoreNamed', { name: plot.name })}
      isLoading={isPending}
      onPress={run}
    />
  );
}
