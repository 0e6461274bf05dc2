/** The notes and controls around every list of register results. */
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/Button';
import { describeError } from '@/src/components/describeError';
import { Notice } from '@/src/components/Notice';
import { SkeletonRows } from '@/src/components/states/SkeletonRows';
import { Text } from '@/src/components/Text';
import { useFormatter } from '@/src/core/formatter';
import { useIsOnline } from '@/src/stores/syncStatus';

import type { RegisterEdition } from './types';
import type { RegisterSearch } from './useRegisterSearch';

interface EditionNoteProps {
  edition: Pick<RegisterEdition, 'date' | 'source'> | null | undefined;
  suffix?: string;
}

export function EditionNote({ edition, suffix }: EditionNoteProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  if (!edition) return null;
  const date = formatDay(edition.date, 'numeric');
  const note = t(`products.register.edition.${edition.source}`, { date });
  return <Text variant="secondary">{suffix ? `${note} ${suffix}` : note}</Text>;
}

export function OfflineNotice({ search }: { search: RegisterSearch }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!search.result?.isOffline) return null;
  return (
    <Notice
      icon={CloudOff}
      title={t('products.register.offline')}
      message={t('products.register.offlineMessage')}
      // Without a connection the search repeats by itself when one returns.
      actions={isOnline ? [{ label: t('common.actions.retry'), onPress: search.retry }] : []}
    />
  );
}

/** Follows the rows: placeholders for the first page, the failure, or the way to the next page. */
export function SearchProgress({ search }: { search: RegisterSearch }): ReactNode {
  const { t } = useTranslation();
  if (search.error) {
    const retry = search.hasMore ? search.loadMore : search.retry;
    return (
      <Notice
        tone="danger"
        message={describeError(search.error)}
        actions={[{ label: t('common.actions.retry'), onPress: retry }]}
      />
    );
  }
  if (!search.result) return <SkeletonRows rowCount={3} />;
  if (!search.hasMore) return null;
  return (
    <Button
      variant="outline"
      label={t('products.register.showMore')}
      isLoading={search.isLoadingMore}
      onPress={search.loadMore}
    />
  );
}
