import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldRow } from '@/src/components/form/FieldRow';
import { DecimalField } from '@/src/components/form/TextField';
import type { EditorForm } from '@/src/components/form/useEditorForm';
import { Text } from '@/src/components/Text';
import { Touchable } from '@/src/components/Touchable';
import { Decimal, sumDecimals } from '@/src/core/decimal';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import { SPACING } from '@/src/core/theme/tokens';
import { convertFromHectares } from '@/src/domain/ground';
import type { AreaUnit, TreatedPlot } from '@/src/domain/records';
import { mergeTreatedPlots } from '@/src/domain/treatments/snapshots';
import { findRecord, useRecord } from '@/src/stores/records';

import { formatArea } from '../describeEntry';
import { PlotChips } from '../editor/PlotChips';
import type { TreatmentValues } from './treatmentValues';

interface TreatedAreaFieldProps {
  treatedPlot: TreatedPlot;
  areaUnit: AreaUnit;
  form: EditorForm<TreatmentValues>;
}

function TreatedAreaField({ treatedPlot, areaUnit, form }: TreatedAreaFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatInput, language } = useFormatter();
  const { plotId, name, areaHa } = treatedPlot;
  const wholeAreaHa = useRecord('plots', plotId)?.areaHa ?? areaHa;
  const hintKey = new Decimal(areaHa).gt(wholeAreaHa) ? 'aboveWholeArea' : 'wholeArea';
  return (
    <DecimalField
      label={name}
      accessibleName={t('entries.plots.treatedArea', { name })}
      placeholder={formatInput(convertFromHectares(wholeAreaHa, areaUnit))}
      hint={t(`entries.plots.${hintKey}`, { area: formatArea(wholeAreaHa, areaUnit, language) })}
      unit={areaUnit}
      {...form.bindText(`treatedAreas.${plotId}`)}
      value={form.values.treatedAreas[plotId] ?? ''}
    />
  );
}

interface TreatedPlotsSectionProps {
  form: EditorForm<TreatmentValues>;
  treatedPlots: TreatedPlot[];
  areaUnit: AreaUnit;
}

export function TreatedPlotsSection({
  form,
  treatedPlots,
  areaUnit,
}: TreatedPlotsSectionProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { plotIds, treatedAreas } = form.values;
  const [areAreasShown, setAreAreasShown] = useState(Object.keys(treatedAreas).length > 0);
  const mergedPlots = mergeTreatedPlots(treatedPlots);
  const hasPlots = mergedPlots.length > 0;
  const totalArea = formatArea(
    sumDecimals(mergedPlots.map(({ areaHa }) => areaHa)),
    areaUnit,
    language,
  );

  function changePlots(newPlotIds: string[]): void {
    // The area of a plot whose field disappears is dropped, so that no hidden error can block a save.
    const shownAreas = Object.entries(treatedAreas).filter(
      ([plotId]) =>
        newPlotIds.includes(plotId) &&
        !newPlotIds.includes(findRecord('plots', plotId)?.parentId ?? ''),
    );
    form.setValues({ plotIds: newPlotIds, treatedAreas: Object.fromEntries(shownAreas) });
  }

  return (
    <PlotChips
      title={joinDetails([t('entries.fields.plots'), hasPlots && totalArea])}
      isMultiple
      selectedIds={plotIds}
      error={form.getError('plotIds')}
      onChange={changePlots}
      action={
        hasPlots &&
        !areAreasShown && (
          <Touchable onPress={() => setAreAreasShown(true)} style={styles.action}>
            <Text variant="label" color="primary">
              {t('entries.plots.editAreas')}
            </Text>
          </Touchable>
        )
      }
    >
      {mergedPlots.length < plotIds.length && (
        <Text variant="secondary">{t('entries.plots.countedOnce')}</Text>
      )}
      {hasPlots && areAreasShown && (
        <FieldRow minWidth={140}>
          {mergedPlots.map((treatedPlot) => (
            <TreatedAreaField
              key={treatedPlot.plotId}
              treatedPlot={treatedPlot}
              areaUnit={areaUnit}
              form={form}
            />
          ))}
        </FieldRow>
      )}
    </PlotChips>
  );
}

const styles = StyleSheet.create({
  // The margins cancel the padding, so that the touch target adds no height at any text size.
  action: {
    paddingTop: SPACING.lg + SPACING.xs,
    marginTop: -SPACING.lg - SPACING.xs,
    paddingBottom: SPACING.sm,
    marginBottom: -SPACING.sm,
  },
});
