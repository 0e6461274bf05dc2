import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/src/components/Notice';
import { useToday } from '@/src/components/useToday';
import type { WallClock } from '@/src/core/dates';
import { useFormatter } from '@/src/core/formatter';
import { checkHarvest, type HarvestDate } from '@/src/domain/checks/harvestDates';

import { usePlotHarvestDate } from '../usePlotHarvestDate';

/** Checks a harvest against the plot's earlier treatments. Renders nothing for an unsprayed plot. */
export function PlotHarvestNotice({
  plotId,
  day,
  time,
}: WallClock & { plotId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const harvestDate = usePlotHarvestDate(plotId, day, time);
  if (!harvestDate) return null;
  const check = checkHarvest(harvestDate, day);
  if (check.status === 'ok')
    return <Notice tone="primary" message={t('checks.harvest.passedMessage')} />;
  if (check.status === 'unknown') return <Notice message={t('checks.harvest.unknownMessage')} />;
  return (
    <Notice
      tone="warning"
      title={t('checks.harvest.warningTitle')}
      message={t(check.isLowerBound ? 'checks.harvest.notBefore' : 'checks.harvest.earliest', {
        day: formatDay(check.earliestDay, 'full'),
      })}
    />
  );
}

/** The earliest harvest after one treatment. Renders nothing when none of its intervals is known. */
export function TreatmentHarvestNotice({
  harvestDate,
}: {
  harvestDate: HarvestDate | null;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const today = useToday();
  if (!harvestDate?.earliestDay) return null;
  return (
    <Notice
      tone={harvestDate.earliestDay > today ? 'planned' : 'neutral'}
      icon={Hourglass}
      message={t(
        harvestDate.hasUnknownInterval ? 'checks.harvest.notBefore' : 'checks.harvest.earliest',
        { day: formatDay(harvestDate.earliestDay, 'full') },
      )}
    />
  );
}
