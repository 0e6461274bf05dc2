import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/Card';
import { Section } from '@/src/components/layout/Section';
import { Notice } from '@/src/components/Notice';
import { Text } from '@/src/components/Text';
import { useFormatter } from '@/src/core/formatter';
import { joinDetails } from '@/src/core/text';
import type { HarvestTotal } from '@/src/domain/analytics/harvests';
import type { SeasonAnalytics } from '@/src/domain/analytics/season';
import { formatCropName } from '@/src/domain/crops';
import { convertFromHectares } from '@/src/domain/ground';
import { useProfile } from '@/src/stores/records';

import { BarList, type BarItem } from './BarList';

interface SectionProps {
  analytics: SeasonAnalytics;
}

const KILOGRAMS_PER_TONNE = 1000;

export function ProductSpendingSection({ analytics }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const items = analytics.spending.products.map(({ productRef, name, totalPln }) => ({
    key: productRef,
    label: name ?? t('purchases.unknownProduct'),
    valueText: formatMoney(totalPln),
    magnitude: totalPln.toNumber(),
  }));
  if (items.length === 0) return null;
  return (
    <Section title={t('analytics.spending.byProduct')}>
      <Card>
        <BarList items={items} />
      </Card>
    </Section>
  );
}

export function TreatmentCountSection({ analytics }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { previous, treatmentCounts } = analytics;
  const items = treatmentCounts.map(({ plot, count, quarters }): BarItem => {
    const value = previous.treatmentCounts.find((other) => other.plot.id === plot.id)?.count;
    return {
      key: plot.id,
      label: plot.name,
      valueText: String(count),
      magnitude: count,
      detail: joinDetails([
        quarters.map((quarter) => `${quarter.plot.name}: ${quarter.count}`).join(', '),
        value !== undefined && t('analytics.previousValue', { year: previous.year, value }),
      ]),
    };
  });
  return (
    <Section title={t('analytics.treatments.title')}>
      <Card>
        {items.length > 0 ? (
          <BarList items={items} />
        ) : (
          <Text variant="secondary">{t('analytics.treatments.none')}</Text>
        )}
      </Card>
    </Section>
  );
}

export function PlotCostSection({ analytics }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const unit = useProfile()?.areaUnit ?? 'ha';
  const { plots, unpricedProductNames, unmeasuredProductNames } = analytics.plotCosts;
  if (analytics.treatmentCounts.length === 0) return null;
  const items = plots.map(({ plot, totalPln, perHectarePln }) => ({
    key: plot.id,
    label: plot.name,
    valueText: formatMoney(totalPln),
    magnitude: totalPln.toNumber(),
    detail: t('analytics.spending.perArea', {
      amount: formatMoney(perHectarePln.dividedBy(convertFromHectares(1, unit))),
      unit,
    }),
  }));
  return (
    <Section title={t('analytics.costs.title')}>
      <Card>
        <Text variant="secondary">{t('analytics.costs.method')}</Text>
        {items.length > 0 && <BarList items={items} />}
        {unpricedProductNames.length > 0 && (
          <Notice
            tone="neutral"
            message={t('analytics.costs.unpriced', { names: unpricedProductNames.join(', ') })}
          />
        )}
        {unmeasuredProductNames.length > 0 && (
          <Notice
            tone="neutral"
            message={t('analytics.costs.unmeasured', { names: unmeasuredProductNames.join(', ') })}
          />
        )}
      </Card>
    </Section>
  );
}

export function HarvestSection({ analytics: { harvests, previous } }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, language } = useFormatter();

  function formatHarvest({ quantity, unit }: HarvestTotal): string {
    return unit === 'kg' && quantity.gte(KILOGRAMS_PER_TONNE)
      ? formatQuantity(quantity.dividedBy(KILOGRAMS_PER_TONNE), 't')
      : formatQuantity(quantity, unit);
  }

  function createItem(harvest: HarvestTotal): BarItem {
    const previousHarvest = previous.harvests.find(({ key }) => key === harvest.key);
    return {
      key: harvest.key,
      label: formatCropName(harvest.crop, language),
      valueText: formatHarvest(harvest),
      magnitude: harvest.quantity.toNumber(),
      detail:
        previousHarvest &&
        t('analytics.previousValue', {
          year: previous.year,
          value: formatHarvest(previousHarvest),
        }),
    };
  }

  // Weights and boxes have no common scale, so each unit has a chart of its own.
  const units = [...new Set(harvests.map(({ unit }) => unit))];
  return (
    <Section title={t('analytics.harvests.title')}>
      {units.map((unit) => (
        <Card key={unit}>
          <BarList items={harvests.filter((harvest) => harvest.unit === unit).map(createItem)} />
        </Card>
      ))}
      {units.length === 0 && (
        <Card>
          <Text variant="secondary">{t('analytics.harvests.none')}</Text>
        </Card>
      )}
    </Section>
  );
}
