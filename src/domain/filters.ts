/** The Journal's filters. Values of one facet are alternatives; all facets must match. */
import { addDays, type Day } from '@/src/core/dates';
import { foldText, splitSearchTerms } from '@/src/core/text';

import { getCropKey } from './crops';
import { getEntriesInRange, getEntryDay } from './entries';
import { getOverlappingPlotIds } from './ground';
import type {
  Entry,
  EntryType,
  MyProduct,
  Plot,
  ProductLine,
  TreatedPlot,
  TreatmentDetail,
} from './records';

export interface EntryFilter {
  types: readonly EntryType[];
  /** Values of `FilterOption.key`. */
  productKeys: readonly string[];
  cropKeys: readonly string[];
  plotIds: readonly string[];
  fromDay: Day | null;
  toDay: Day | null;
  query: string;
  isOverdueOnly: boolean;
}

export interface FilterContext {
  plots: readonly Plot[];
  products: readonly MyProduct[];
  /** Searchable text of what an entry refers to, by plot, contractor or threat id, or by type. */
  labelsByReference: ReadonlyMap<string, string>;
  today: Day;
}

export interface FilterOption {
  key: string;
  name: string;
  entryCount: number;
}

type EntryPredicate = (entry: Entry) => boolean;

export const ENTRY_TYPES: readonly EntryType[] = ['treatment', 'fieldwork', 'harvest', 'note'];

export const EMPTY_FILTER: EntryFilter = {
  types: [],
  productKeys: [],
  cropKeys: [],
  plotIds: [],
  fromDay: null,
  toDay: null,
  query: '',
  isOverdueOnly: false,
};

/** Bounds the scan that runs after every save. */
const OVERDUE_LOOKBACK_DAYS = 365;

export function isFilterActive(filter: EntryFilter): boolean {
  const { types, productKeys, cropKeys, plotIds, fromDay, toDay, query, isOverdueOnly } = filter;
  const hasFacetValue = [types, productKeys, cropKeys, plotIds].some((values) => values.length > 0);
  return hasFacetValue || Boolean(fromDay || toDay || query.trim()) || isOverdueOnly;
}

export function isOverdue(entry: Entry, today: Day): boolean {
  return entry.status === 'planned' && getEntryDay(entry) < today;
}

export function findOverdueEntries(entries: readonly Entry[], today: Day): Entry[] {
  return getEntriesInRange(entries, addDays(today, -OVERDUE_LOOKBACK_DAYS), today).filter((entry) =>
    isOverdue(entry, today),
  );
}

/** Maps both kinds of `productRef` to one key: the register id when the product has one. */
function createProductKeyResolver(products: readonly MyProduct[]): (productRef: string) => string {
  const registerIds = new Map(products.map(({ id, registerId }) => [id, registerId]));
  return (productRef) => registerIds.get(productRef) ?? productRef;
}

function createCropKeyResolver(): (cropName: string) => string {
  const cropKeys = new Map<string, string>();
  return (cropName) => {
    const cropKey = cropKeys.get(cropName) ?? getCropKey(cropName);
    cropKeys.set(cropName, cropKey);
    return cropKey;
  };
}

/** Prefers the crop that the entry recorded, so that replanting does not move old entries. */
function createCropNameResolver(plots: readonly Plot[]): (entry: Entry) => string[] {
  const cropsByPlotId = new Map(plots.map(({ id, crop }) => [id, crop]));
  return ({ harvest, treatment, plotIds }) => {
    if (harvest) return [harvest.crop];
    if (treatment?.treatedPlots.length) return treatment.treatedPlots.map(({ crop }) => crop);
    return plotIds.flatMap((plotId) => cropsByPlotId.get(plotId) ?? []);
  };
}

/** Product names, reasons and plot names repeat across entries, so each text is folded once. */
function createTextMatcher(term: string): (text: string | null | undefined) => boolean {
  const results = new Map<string, boolean>();
  return (text) => {
    if (!text) return false;
    let isMatch = results.get(text);
    if (isMatch === undefined) {
      isMatch = foldText(text).includes(term);
      results.set(text, isMatch);
    }
    return isMatch;
  };
}

function createTermPredicate(term: string, { labelsByReference }: FilterContext): EntryPredicate {
  const matchesText = createTextMatcher(term);
  const references = new Set<string | null | undefined>();
  for (const [reference, label] of labelsByReference) {
    if (matchesText(label)) references.add(reference);
  }
  const matchesLine = (line: ProductLine): boolean =>
    matchesText(line.productName) || matchesText(line.reason);
  const matchesPlot = (plot: TreatedPlot): boolean =>
    matchesText(plot.name) || matchesText(plot.crop);
  const matchesTreatment = (treatment: TreatmentDetail): boolean =>
    references.has(treatment.threatId) ||
    treatment.productLines.some(matchesLine) ||
    treatment.treatedPlots.some(matchesPlot) ||
    matchesText(treatment.sprayer) ||
    matchesText(treatment.contractorName);

  return ({ type, contractorId, plotIds, notes, treatment, fieldWork, harvest }) =>
    references.has(type) ||
    references.has(contractorId) ||
    references.has(fieldWork?.workType) ||
    plotIds.some((plotId) => references.has(plotId)) ||
    matchesText(notes) ||
    matchesText(fieldWork?.otherLabel ?? harvest?.crop) ||
    (treatment ? matchesTreatment(treatment) : false);
}

function createPlotPredicate(plotIds: readonly string[], plots: readonly Plot[]): EntryPredicate {
  const overlappingIds = new Set(
    plots
      .filter(({ id }) => plotIds.includes(id))
      .flatMap((plot) => [...getOverlappingPlotIds(plot, plots)]),
  );
  return (entry) => entry.plotIds.some((plotId) => overlappingIds.has(plotId));
}

/** Returns one predicate for each active facet, cheapest first. */
function createPredicates(filter: EntryFilter, context: FilterContext): EntryPredicate[] {
  const { types, plotIds, productKeys, cropKeys, query } = filter;
  const predicates: EntryPredicate[] = [];
  if (types.length > 0) predicates.push((entry) => types.includes(entry.type));
  if (plotIds.length > 0) predicates.push(createPlotPredicate(plotIds, context.plots));
  if (productKeys.length > 0) {
    const resolveKey = createProductKeyResolver(context.products);
    predicates.push(
      ({ treatment }) =>
        treatment?.productLines.some((line) => productKeys.includes(resolveKey(line.productRef))) ??
        false,
    );
  }
  if (cropKeys.length > 0) {
    const resolveNames = createCropNameResolver(context.plots);
    const resolveKey = createCropKeyResolver();
    predicates.push((entry) =>
      resolveNames(entry).some((name) => cropKeys.includes(resolveKey(name))),
    );
  }
  return [
    ...predicates,
    ...splitSearchTerms(query).map((term) => createTermPredicate(term, context)),
  ];
}

/** Keeps the order of `entries`, which must be sorted by `compareEntries`. */
export function filterEntries(
  entries: readonly Entry[],
  filter: EntryFilter,
  context: FilterContext,
): readonly Entry[] {
  if (!isFilterActive(filter)) return entries;
  const candidates = filter.isOverdueOnly ? findOverdueEntries(entries, context.today) : entries;
  return createPredicates(filter, context).reduce(
    (matches, predicate) => matches.filter(predicate),
    getEntriesInRange(candidates, filter.fromDay, filter.toDay),
  );
}

/** Counts each entry once for each distinct key. The newest entry gives an option its name. */
function collectOptions<Item>(
  entries: readonly Entry[],
  listItems: (entry: Entry) => readonly Item[],
  getKey: (item: Item) => string,
  getName: (item: Item) => string,
): FilterOption[] {
  const options = new Map<string, FilterOption>();
  const lastCountedEntries = new Map<string, Entry>();
  for (const entry of entries) {
    for (const item of listItems(entry)) {
      const key = getKey(item);
      const option = options.get(key);
      if (!option) options.set(key, { key, name: getName(item), entryCount: 1 });
      else if (lastCountedEntries.get(key) !== entry) option.entryCount += 1;
      lastCountedEntries.set(key, entry);
    }
  }
  return [...options.values()];
}

/** Lists the products that `entries` use, most recently used first, deleted products included. */
export function listProductOptions(
  entries: readonly Entry[],
  products: readonly MyProduct[],
): FilterOption[] {
  const resolveKey = createProductKeyResolver(products);
  return collectOptions(
    entries,
    (entry) => entry.treatment?.productLines ?? [],
    (line) => resolveKey(line.productRef),
    (line) => line.productName,
  );
}

export function listCropOptions(entries: readonly Entry[], plots: readonly Plot[]): FilterOption[] {
  return collectOptions(
    entries,
    createCropNameResolver(plots),
    createCropKeyResolver(),
    (name) => name,
  );
}
