import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/src/components/Chip';
import { Column } from '@/src/components/layout/Section';
import { Notice } from '@/src/components/Notice';
import { Text } from '@/src/components/Text';
import { useFormatter } from '@/src/core/formatter';
import type { DoseLimit } from '@/src/domain/checks/registerUses';

import { formatReason } from '../describeEntry';
import { useEntrySettings } from '../useEntrySettings';

const MAX_OFFER_COUNT = 4;

interface ReasonOffersProps {
  names: readonly string[];
  onPick: (name: string) => void;
  onOpenPicker: () => void;
}

/** The threats registered for the crop. Without any, a professional is reminded that a reason is due. */
export function ReasonOffers({ names, onPick, onOpenPicker }: ReasonOffersProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { isProfessional } = useEntrySettings();
  if (names.length === 0) {
    return (
      isProfessional && (
        <Notice
          message={t('entries.lines.reasonRequired')}
          actions={[{ label: t('entries.lines.chooseReason'), onPress: onOpenPicker }]}
        />
      )
    );
  }
  return (
    <Column gap="xs">
      <Text variant="secondary">{t('entries.lines.offeredThreats')}</Text>
      <ChipRow>
        {names.slice(0, MAX_OFFER_COUNT).map((name) => (
          <Chip key={name} label={formatReason(name, language)} onPress={() => onPick(name)} />
        ))}
        <Chip isAction label={t('entries.lines.otherReason')} onPress={onOpenPicker} />
      </ChipRow>
    </Column>
  );
}

export function DoseOffers({
  limits,
  onPick,
}: {
  limits: readonly DoseLimit[];
  onPick: (limit: DoseLimit) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  if (limits.length === 0) return null;
  return (
    <Column gap="xs">
      <Text variant="secondary">{t('entries.lines.offeredDoses')}</Text>
      <ChipRow>
        {limits.slice(0, MAX_OFFER_COUNT).map((limit) => (
          <Chip
            key={limit.value + limit.unit}
            label={formatQuantity(limit.value, limit.unit, 6)}
            onPress={() => onPick(limit)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
