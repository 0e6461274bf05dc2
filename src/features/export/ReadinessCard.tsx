import { router, type Href } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { RowCard } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { Section } from '@/src/components/layout/Section';
import { showErrorToast, showToast } from '@/src/components/overlays/Toast';
import { ProgressBar } from '@/src/components/ProgressBar';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { SPACING } from '@/src/core/theme/tokens';
import { getEntryDay } from '@/src/domain/entries';
import { assessReadiness, fillEppoCode, type ReadinessGap } from '@/src/domain/export/readiness';
import type { ExportScope } from '@/src/domain/export/scope';
import { CropSheet, type CropChoice } from '@/src/features/plots/CropField';
import { findRecord, saveRecords } from '@/src/stores/records';

const INITIAL_GAP_COUNT = 4;
const GAP_PAGE_SIZE = 20;

function getEditorHref({ field, target: { kind, id } }: ReadinessGap): Href {
  if (kind === 'register') return `/register/${id}`;
  if (kind === 'products' || kind === 'entries') return `/${kind}/${id}/edit`;
  return `/plots/${id}/edit?focus=${field === 'parcelId' ? 'parcelIds' : 'eppoCode'}`;
}

function GapRow({ gap, onPress }: { gap: ReadinessGap; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const [entry] = gap.entries;
  const extent =
    gap.target.kind === 'entries' && entry
      ? formatDay(getEntryDay(entry), 'numeric')
      : t('exporting.readiness.treatmentCount', { count: gap.entries.length });
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Icon icon={TriangleAlert} size={20} color="warning" />
      <View style={[styles.line, styles.fill]}>
        <View style={styles.label}>
          <Text>{t(`exporting.readiness.missing.${gap.field}`)}</Text>
          <Text variant="secondary">{joinDetails([gap.target.name, extent])}</Text>
        </View>
        <Text variant="label" color="primary">
          {t('exporting.readiness.fix')}
        </Text>
      </View>
    </Touchable>
  );
}

export function ReadinessCard({ scope }: { scope: ExportScope }): ReactNode {
  const { t } = useTranslation();
  const [visibleGapCount, setVisibleGapCount] = useState(INITIAL_GAP_COUNT);
  const [cropGap, setCropGap] = useState<ReadinessGap | null>(null);
  const { treatmentCount, completeCount, gaps } = assessReadiness(scope);
  if (treatmentCount === 0) return null;

  function openFix(gap: ReadinessGap): void {
    if (gap.target.kind === 'crops') setCropGap(gap);
    else router.push(getEditorHref(gap));
  }

  function saveEppoCode({ entries, target }: ReadinessGap, { eppoCode }: CropChoice): void {
    if (!eppoCode) {
      showToast(t('exporting.readiness.cropWithoutCode'), 'error');
      return;
    }
    // A sync may have changed the entries while the sheet was open.
    const drafts = entries
      .flatMap(({ id }) => findRecord('entries', id) ?? [])
      .map((entry) => fillEppoCode(entry, target.id, eppoCode));
    saveRecords(drafts.map((draft) => ({ kind: 'entries', draft }))).catch(showErrorToast);
  }

  const remaining = gaps.length - visibleGapCount;
  return (
    <Section title={t('exporting.readiness.title')}>
      <RowCard>
        <View accessible style={styles.summary}>
          <View style={styles.line}>
            <Text style={styles.label}>{t('exporting.readiness.complete')}</Text>
            <Text variant="bodyStrong" isTabular>
              {t('exporting.readiness.ratio', { complete: completeCount, total: treatmentCount })}
            </Text>
          </View>
          <ProgressBar fraction={completeCount / treatmentCount} />
        </View>
        {gaps.slice(0, visibleGapCount).map((gap) => (
          <GapRow key={`${gap.field} ${gap.target.id}`} gap={gap} onPress={() => openFix(gap)} />
        ))}
        {remaining > 0 && (
          <Button
            variant="text"
            label={t('exporting.readiness.showMore', { remaining })}
            onPress={() => setVisibleGapCount(visibleGapCount + GAP_PAGE_SIZE)}
          />
        )}
        {gaps.length === 0 && (
          <View style={styles.row}>
            <Icon icon={CircleCheck} size={20} color="primary" />
            <Text style={styles.fill}>{t('exporting.readiness.allComplete')}</Text>
          </View>
        )}
      </RowCard>
      {gaps.length > 0 && <Text variant="secondary">{t('exporting.readiness.neverBlocks')}</Text>}
      {cropGap && (
        <CropSheet
          title={t('exporting.readiness.cropCodeTitle', { crop: cropGap.target.name })}
          value=""
          onPick={(choice) => saveEppoCode(cropGap, choice)}
          onClose={() => setCropGap(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: SPACING.lg, gap: 6 },
  row: { paddingVertical: SPACING.md, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  fill: { flex: 1 },
});
