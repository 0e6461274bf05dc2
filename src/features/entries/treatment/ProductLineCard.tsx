import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { UnitSelect } from '@/src/components/form/SelectField';
import { DecimalField } from '@/src/components/form/TextField';
import type { TextBinding } from '@/src/components/form/useEditorForm';
import { Text } from '@/src/components/Text';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { SPACING } from '@/src/core/theme/tokens';
import { listOfferedDoses } from '@/src/domain/checks/checkDose';
import { listOfferedThreats } from '@/src/domain/checks/registerUses';
import { DOSE_UNITS, type TreatmentExtent } from '@/src/domain/doses';
import type { ProductLine } from '@/src/domain/records';
import { listTreatedCrops } from '@/src/domain/treatments/treatedPlots';
import { LabelValuesSheet } from '@/src/features/products/LabelValuesSheet';
import { ThreatPickerSheet } from '@/src/features/threats/ThreatPickerSheet';

import { LineCheckNotices } from '../checks/LineCheckNotices';
import { LineCheckSummary } from '../checks/LineCheckSummary';
import { MissingIntervalNotice } from '../checks/MissingIntervalNotice';
import { useLineChecks, type CheckContext } from '../checks/useLineChecks';
import { formatReason, formatTotalAmount } from '../describeEntry';
import { LineMenuSheet } from './LineMenuSheet';
import { DoseOffers, ReasonOffers } from './LineOffers';
import { parsePositiveInput, type LineValues } from './treatmentValues';

interface ProductLineCardProps {
  /** `dose` holds the typed text. */
  line: ProductLine;
  doseBinding: TextBinding;
  extent: TreatmentExtent;
  checkContext: CheckContext;
  onChange: (changes: Partial<LineValues>) => void;
  onRemove: () => void;
}

type OpenSheet = { name: 'menu' } | { name: 'reason' } | { name: 'labelValues'; crop: string };

const DOSE_FIELD_WIDTH = 168;

export function ProductLineCard({
  line,
  doseBinding,
  extent,
  checkContext,
  onChange,
  onRemove,
}: ProductLineCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatUnit, formatInput, language } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const dose = parsePositiveInput(line.dose);
  const checks = useLineChecks({ ...line, dose }, checkContext);
  const { product, registerProduct, registerId } = checks;
  const crops = listTreatedCrops(checkContext);
  const offeredThreats = registerProduct
    ? listOfferedThreats(registerProduct, checkContext.crops)
    : [];
  const totalText = dose && formatTotalAmount({ ...line, dose }, extent, language);
  const details = joinDetails([line.permitNo, line.reason && formatReason(line.reason, language)]);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.names}>
          <Text variant="bodyStrong">{line.productName}</Text>
          {details ? <Text variant="secondary">{details}</Text> : null}
        </View>
        <View style={styles.menuButton}>
          <IconButton
            icon={EllipsisVertical}
            label={t('entries.lines.openMenu', { name: line.productName })}
            onPress={() => setOpenSheet({ name: 'menu' })}
          />
        </View>
      </View>
      {!line.reason && checks.isProtectionProduct && !checks.isRegisterLoading && (
        <ReasonOffers
          names={offeredThreats}
          onPick={(reason) => onChange({ reason })}
          onOpenPicker={() => setOpenSheet({ name: 'reason' })}
        />
      )}
      <View style={styles.doseRow}>
        <View style={[styles.doseField, { flexBasis: DOSE_FIELD_WIDTH * fontScale }]}>
          <DecimalField
            label={t('entries.fields.dose')}
            accessibleName={`${t('entries.fields.dose')}: ${line.productName}`}
            placeholder={t('entries.placeholders.dose')}
            trailing={
              <UnitSelect
                label={t('entries.fields.doseUnit')}
                options={DOSE_UNITS.map((value) => ({ value, label: formatUnit(value) }))}
                value={line.doseUnit}
                onChange={(doseUnit) => onChange({ doseUnit })}
              />
            }
            {...doseBinding}
          />
        </View>
        <View style={styles.total}>
          <Text variant="secondary" align="right">
            {t('entries.fields.total')}
          </Text>
          <Text variant="heading" align="right" color={totalText ? 'text' : 'textSecondary'}>
            {totalText ?? '–'}
          </Text>
        </View>
      </View>
      {line.dose === '' && registerProduct && (
        <DoseOffers
          limits={listOfferedDoses(registerProduct, {
            ...checkContext,
            reason: line.reason ?? null,
          })}
          onPick={({ value, unit }) => onChange({ dose: formatInput(value), doseUnit: unit })}
        />
      )}
      <LineCheckNotices checks={checks} />
      {line.phiDays === null && <MissingIntervalNotice checks={checks} crops={crops} />}
      <LineCheckSummary checks={checks} />

      <LineMenuSheet
        isOpen={openSheet?.name === 'menu'}
        title={line.productName}
        product={product}
        registerId={registerId}
        crops={crops}
        onChangeReason={() => setOpenSheet({ name: 'reason' })}
        onEditLabelValues={(crop) => setOpenSheet({ name: 'labelValues', crop })}
        onRemove={onRemove}
        onClose={closeSheet}
      />
      <ThreatPickerSheet
        isOpen={openSheet?.name === 'reason'}
        suggestedNames={offeredThreats}
        onPick={({ name }) => onChange({ reason: name })}
        onClose={closeSheet}
      />
      {openSheet?.name === 'labelValues' && product && (
        <LabelValuesSheet
          isOpen
          product={product}
          crop={openSheet.crop}
          onSaved={() => onChange({ phiDays: null })}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  names: { flex: 1 },
  menuButton: { marginTop: -SPACING.md, marginRight: -SPACING.md, marginBottom: -SPACING.md },
  doseRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: SPACING.md,
  },
  doseField: { flexGrow: 1, flexShrink: 1, maxWidth: 320 },
  total: { flexGrow: 1, minWidth: 72, paddingTop: SPACING.xl + 2 },
});
