import { buildPlot, buildProductLine, buildTreatment } from '@/test/factories';

import { getEntryWallClock } from '../entries';
import { createBlankDraft, duplicateAsPlanned, repeatEntry } from './drafts';

const NOW = { day: '2027-06-01', time: '17:40' };
const source = buildTreatment(
  [buildPlot()],
  {
    windMs: '2',
    bbchStage: '57',
    sprayer: 'Wulkan 1000',
    productLines: [buildProductLine({ dose: '0.375' })],
  },
  {
    temperatureC: '18.5',
    tempSource: 'auto',
    reminderAt: '2027-05-13T03:15:00.000Z',
    notes: 'Po deszczu',
  },
);

describe('a duplicate', () => {
  const duplicate = duplicateAsPlanned(source, NOW);

  test('keeps the exact dose', () => {
    expect(duplicate.treatment.productLines[0].dose).toBe('0.375');
  });

  test('has new entry and line ids', () => {
    expect(duplicate.id).not.toBe(source.id);
    expect(duplicate.treatment.productLines[0].id).not.toBe(source.treatment.productLines[0].id);
  });

  test("is planned for the next day at the source's time", () => {
    expect(duplicate.status).toBe('planned');
    expect(getEntryWallClock(duplicate)).toEqual({ day: '2027-06-02', time: '06:15' });
  });

  test('copies no temperature, wind, growth stage or reminder', () => {
    expect(duplicate).toMatchObject({
      temperatureC: null,
      tempSource: null,
      reminderAt: null,
      treatment: { windMs: null, bbchStage: null },
    });
  });
});

test('a repeat is done now, with the same work and without the notes', () => {
  const repeat = repeatEntry(source, createBlankDraft('treatment', NOW.day, NOW, 60));

  expect(getEntryWallClock(repeat)).toEqual(NOW);
  expect(repeat).toMatchObject({
    status: 'done',
    notes: null,
    treatment: { waterLHa: '500', sprayer: 'Wulkan 1000' },
  });
});

test('a blank draft on a later day is a plan with a reminder one lead time earlier', () => {
  const draft = createBlankDraft('treatment', '2027-06-02', NOW, 60);

  expect(draft.status).toBe('planned');
  expect(Date.parse(draft.date) - Date.parse(draft.reminderAt)).toBe(3_600_000);
});

test('a blank draft on an earlier day is done', () => {
  expect(createBlankDraft('harvest', '2027-05-02', NOW, 60)).toMatchObject({
    status: 'done',
    reminderAt: null,
  });
});
