import type { IconComponent } from '@/src/components/Icon';
import { i18n } from '@/src/core/i18n/i18n';
import type { Language } from '@/src/core/language';
import { compareText, joinDetails } from '@/src/core/text';
import { findCrop, formatCropName, getCropKey } from '@/src/domain/crops';
import { ENTRY_TYPES, listCropOptions, listProductOptions } from '@/src/domain/filters';
import { buildPlotTree, listPlotRows } from '@/src/domain/plots';
import type { Entry, EntryType, MyProduct, Plot } from '@/src/domain/records';
import { ENTRY_TYPE_ICONS } from '@/src/features/entries/entryAppearance';
import { getCropIcon } from '@/src/features/plots/plotAppearance';

export const FACETS = ['types', 'productKeys', 'cropKeys', 'plotIds'] as const;

export type Facet = (typeof FACETS)[number];

export interface FacetOption {
  key: string;
  label: string;
  icon?: IconComponent;
  isNested?: boolean;
  entryCount?: number;
}

export interface FacetSources {
  plots: readonly Plot[];
  products: readonly MyProduct[];
  language: Language;
}

function compareLabels(first: FacetOption, second: FacetOption): number {
  return compareText(first.label, second.label);
}

export function listFacetOptions(
  facet: Facet,
  entries: readonly Entry[],
  { plots, products, language }: FacetSources,
): FacetOption[] {
  const t = i18n.getFixedT(language);
  switch (facet) {
    case 'types':
      return ENTRY_TYPES.map((type) => ({
        key: type,
        label: t(`entries.types.${type}`),
        icon: ENTRY_TYPE_ICONS[type],
      }));
    case 'productKeys':
      return listProductOptions(entries, products).map(({ key, name, entryCount }) => ({
        key,
        label: name,
        entryCount,
      }));
    case 'cropKeys':
      return listCropOptions(entries, plots)
        .map(({ key, name, entryCount }) => ({
          key,
          label: formatCropName(name, language),
          icon: getCropIcon(name),
          entryCount,
        }))
        .sort(compareLabels);
    case 'plotIds':
      return buildPlotTree(plots)
        .flatMap(listPlotRows)
        .map(({ plot, isNested }) => ({
          key: plot.id,
          label: joinDetails([plot.name, plot.archived && t('plots.archive.badge')]),
          isNested,
        }));
  }
}

/** Names a selected value without scanning the entries. Undefined for a deleted record. */
export function findFacetLabel(
  facet: Facet,
  key: string,
  { plots, products, language }: FacetSources,
): string | undefined {
  switch (facet) {
    case 'types':
      return i18n.getFixedT(language)(`entries.types.${key as EntryType}`);
    case 'productKeys':
      return products.find(({ id, registerId }) => (registerId ?? id) === key)?.name;
    case 'cropKeys': {
      const name = findCrop(key)?.name ?? plots.find(({ crop }) => getCropKey(crop) === key)?.crop;
      return name && formatCropName(name, language);
    }
    case 'plotIds':
      return plots.find(({ id }) => id === key)?.name;
  }
}
