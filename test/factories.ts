/** Record builders for Jest and Playwright. Each takes the fields that the test is about. */
import { randomUUID } from 'node:crypto';

import type {
  Contractor,
  Entry,
  MyProduct,
  Plot,
  ProductLine,
  Profile,
  Purchase,
  TreatedPlot,
  TreatmentDetail,
} from '@/src/domain/records';

const TIMESTAMP = '2026-01-01T00:00:00.000Z';

function buildBase() {
  return { id: randomUUID(), createdAt: TIMESTAMP, updatedAt: TIMESTAMP, deletedAt: null };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: randomUUID(),
    userType: 'pro',
    farmName: null,
    areaUnit: 'ha',
    reminderLeadMin: 60,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildPlot(overrides: Partial<Plot> = {}): Plot {
  return {
    ...buildBase(),
    parentId: null,
    name: 'Sad za domem',
    areaHa: '2.5',
    crop: 'jabłoń',
    eppoCode: 'MABSD',
    variety: null,
    archived: false,
    notes: null,
    parcelIds: [],
    aidFieldLabel: null,
    ...overrides,
  };
}

export function buildMyProduct(overrides: Partial<MyProduct> = {}): MyProduct {
  return {
    ...buildBase(),
    registerId: null,
    name: 'Score 250 EC',
    kind: 'ppp',
    permitNo: 'R-100/2014',
    notes: null,
    labelValues: [],
    ...overrides,
  };
}

export function buildPurchase(overrides: Partial<Purchase> = {}): Purchase {
  return {
    ...buildBase(),
    productRef: 'score-250-ec',
    productName: 'Score 250 EC',
    date: '2027-03-10',
    quantity: '1',
    unit: 'l',
    pricePln: '100',
    seller: null,
    invoiceNo: null,
    ...overrides,
  };
}

export function buildContractor(overrides: Partial<Contractor> = {}): Contractor {
  return { ...buildBase(), name: 'Usługi Sadownicze', phone: null, notes: null, ...overrides };
}

/** A note, unless `overrides` gives another type and its detail. */
export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  return {
    ...buildBase(),
    type: 'note',
    status: 'done',
    date: '2027-05-13T04:15:00.000Z',
    utcOffsetMinutes: 120,
    plotIds: [],
    contractorId: null,
    notes: 'Pierwsze kolonie mszyc',
    temperatureC: null,
    tempSource: null,
    reminderAt: null,
    treatment: null,
    fieldWork: null,
    harvest: null,
    ...overrides,
  };
}

export function buildProductLine(overrides: Partial<ProductLine> = {}): ProductLine {
  return {
    id: randomUUID(),
    productRef: 'score-250-ec',
    productName: 'Score 250 EC',
    dose: '0.2',
    doseUnit: 'l/ha',
    permitNo: 'R-100/2014',
    phiDays: null,
    reason: 'parch jabłoni',
    ...overrides,
  };
}

export function buildTreatedPlot(plot: Plot, overrides: Partial<TreatedPlot> = {}): TreatedPlot {
  const { id: plotId, name, areaHa, crop, eppoCode, parcelIds, aidFieldLabel } = plot;
  return { plotId, name, areaHa, crop, eppoCode, parcelIds, aidFieldLabel, ...overrides };
}

/** A done protection treatment of all of `plots` with one product line. */
export function buildTreatment(
  plots: Plot[],
  detail: Partial<TreatmentDetail> = {},
  overrides: Partial<Entry> = {},
): Entry {
  return buildEntry({
    type: 'treatment',
    notes: null,
    plotIds: plots.map(({ id }) => id),
    treatment: {
      kind: 'protection',
      useType: 'surface',
      waterLHa: '500',
      threatId: null,
      sprayer: null,
      bbchStage: null,
      windMs: null,
      treatedQuantity: null,
      treatedQuantityUnit: null,
      contractorName: null,
      treatedPlots: plots.map((plot) => buildTreatedPlot(plot)),
      productLines: [buildProductLine()],
      ...detail,
    },
    ...overrides,
  });
}
