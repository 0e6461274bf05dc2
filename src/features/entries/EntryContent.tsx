import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgeRow } from '@/src/components/Badge';
import { Card } from '@/src/components/Card';
import { Column, Section } from '@/src/components/layout/Section';
import { Text } from '@/src/components/Text';
import { useFormatter } from '@/src/core/formatter';
import { capitalizeText, joinDetails } from '@/src/core/text';
import { getEntryWallClock } from '@/src/domain/entries';
import type { Entry } from '@/src/domain/records';
import { completeTreatment } from '@/src/domain/treatments/treatedPlots';
import { usePlots } from '@/src/stores/records';

import { EntryFacts } from './detail/EntryFacts';
import { EntryPlots } from './detail/EntryPlots';
import { TreatmentProducts } from './detail/TreatmentProducts';
import { EntryPreHarvestBadge } from './EntryPreHarvestBadge';
import { EntryStatusBadge } from './EntryStatusBadge';
import { useEntryDescription } from './useEntryDescription';

interface EntryContentProps {
  entry: Entry;
  /** Adds the label checks and the links to plots, which an earlier version of an entry goes without. */
  isCurrent?: boolean;
  /** Shown under the heading. */
  children?: ReactNode;
}

/** A longer title, as of a tank mix, is set smaller so that it does not fill the screen. */
const MAX_LARGE_TITLE_LENGTH = 40;

/** Everything in an entry, read-only. */
export function EntryContent({
  entry: storedEntry,
  isCurrent = false,
  children,
}: EntryContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const plots = usePlots();
  const treatment =
    storedEntry.treatment && completeTreatment(storedEntry.treatment, storedEntry, plots);
  const entry = { ...storedEntry, treatment };
  const { title } = useEntryDescription(entry);
  const { day, time } = getEntryWallClock(entry);
  const { type, notes } = entry;
  const heading = type === 'note' ? t('entries.types.note') : title;
  const notesCard = notes ? (
    <Card>
      <Text selectable>{notes}</Text>
    </Card>
  ) : null;

  return (
    <Column gap="lg">
      <Column gap="sm">
        <Text
          variant={heading.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          role="heading"
          aria-level={isCurrent ? 1 : 2}
        >
          {heading}
        </Text>
        <Text color="textSecondary">
          {joinDetails([capitalizeText(formatDay(day, 'weekdayFull')), time])}
        </Text>
        <BadgeRow>
          <EntryStatusBadge entry={entry} />
          <EntryPreHarvestBadge entry={entry} />
        </BadgeRow>
      </Column>
      {children}
      {type === 'note' && notesCard}
      {treatment && (
        <TreatmentProducts
          entry={entry}
          treatment={treatment}
          hasChecks={isCurrent && entry.status !== 'cancelled'}
        />
      )}
      <EntryPlots entry={entry} hasLinks={isCurrent} />
      <EntryFacts entry={entry} />
      {type !== 'note' && notesCard && (
        <Section title={t('entries.fields.notes')}>{notesCard}</Section>
      )}
    </Column>
  );
}
