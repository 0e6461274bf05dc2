import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/src/components/Badge';
import { useFormatter } from '@/src/core/formatter';
import type { HarvestCheck } from '@/src/domain/checks/harvestDates';

export function HarvestCheckBadge({ check }: { check: HarvestCheck }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  if (check.status === 'ok')
    return <Badge tone="primary" icon={Check} label={t('checks.harvest.passed')} />;
  if (check.status === 'unknown')
    return <Badge icon={CircleQuestionMark} label={t('checks.harvest.unknown')} />;
  const day = formatDay(check.earliestDay, 'short');
  return (
    <Badge
      tone="warning"
      icon={Hourglass}
      label={t(check.isLowerBound ? 'checks.harvest.untilAtLeast' : 'checks.harvest.until', {
        day,
      })}
    />
  );
}
