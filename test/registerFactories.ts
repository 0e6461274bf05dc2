import type { RegisterUse } from '@/src/domain/checks/registerUses';
import type { RegisterProduct } from '@/src/domain/records';

export function buildRegisterUse(overrides: Partial<RegisterUse> = {}): RegisterUse {
  return {
    crop: 'jabłoń',
    threat: 'parch jabłoni',
    dose: 'Maksymalna dawka: 0,2 l/ha',
    maxDoses: [{ value: '0.2', unit: 'l/ha' }],
    timing: null,
    bbchRange: null,
    maxApplications: null,
    phiDays: null,
    ...overrides,
  };
}

export function buildRegisterProduct(overrides: Partial<RegisterProduct> = {}): RegisterProduct {
  return {
    registerId: 'score-250-ec',
    name: 'Score 250 EC',
    permitNo: 'R-100/2014',
    permitExpiry: '2030-03-15',
    saleByDate: '2030-03-15',
    useByDate: '2030-03-15',
    productType: 'Fungicyd',
    activeSubstances: [{ name: 'difenokonazol', content: '250 g' }],
    isWithdrawn: false,
    labelPdfUrl: null,
    labelsPageUrl: 'https://labels.example/',
    editionDate: '2026-10-16',
    source: 'full',
    uses: [buildRegisterUse()],
    ...overrides,
  };
}
