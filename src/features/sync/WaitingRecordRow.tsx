import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/src/components/Badge';
import { ListRow } from '@/src/components/ListRow';
import { joinDetails } from '@/src/core/text';
import { isDeleted, type SyncedRecord } from '@/src/sync/syncedRecords';
import type { UnsentRecord } from '@/src/sync/unsentRecords';

import { useRecordSummary } from './useRecordSummary';

function BlockedBadge({ blockedBy }: { blockedBy: SyncedRecord }): ReactNode {
  const { t } = useTranslation();
  const { title } = useRecordSummary(blockedBy);
  return <Badge tone="warning" label={t('sync.notSent.blockedBy', { title })} />;
}

export function WaitingRecordRow({ unsent }: { unsent: UnsentRecord }): ReactNode {
  const { t } = useTranslation();
  const { title, subtitle, icon } = useRecordSummary(unsent.latest);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails([isDeleted(unsent.latest) && t('sync.notSent.deletion'), subtitle])}
      icon={icon}
      tone="neutral"
    >
      {unsent.blockedBy && <BlockedBadge blockedBy={unsent.blockedBy} />}
    </ListRow>
  );
}
