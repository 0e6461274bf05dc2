import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowCard } from '@/src/components/Card';
import { OptionRow } from '@/src/components/ListRow';
import { createStyles } from '@/src/core/theme/theme';
import { SPACING } from '@/src/core/theme/tokens';
import type { ExportKind } from '@/src/domain/export/scope';

interface KindCardsProps {
  kinds: readonly ExportKind[];
  value: ExportKind;
  onChange: (kind: ExportKind) => void;
}

const KIND_ICONS = { statutory: ClipboardCheck, journal: NotebookText };

export function KindCards({ kinds, value, onChange }: KindCardsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('exporting.kindLabel')} style={styles.cards}>
      {kinds.map((kind) => (
        <RowCard key={kind} style={kind === value && styles.selected}>
          <OptionRow
            icon={KIND_ICONS[kind]}
            title={t(`exporting.kinds.${kind}.title`)}
            subtitle={t(`exporting.kinds.${kind}.description`)}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
          />
        </RowCard>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  cards: { gap: SPACING.md },
  selected: { borderColor: colors.primary },
}));
