import { buildEntry, buildPlot, buildProductLine, buildTreatment } from '@/test/factories';

import { describeEntry } from './describeEntry';

const plot = buildPlot();

function describeWithSpaces(entry, context = {}) {
  const { title, subtitle } = describeEntry(entry, {
    plots: [plot],
    areaUnit: 'ha',
    language: 'pl',
    ...context,
  });
  return { title, subtitle: subtitle.replaceAll('\u00a0', ' ') };
}

test('a tank mix is named by its products', () => {
  const productLines = [buildProductLine(), buildProductLine({ productName: 'Mospilan 20 SP' })];

  expect(describeWithSpaces(buildTreatment([plot], { productLines }))).toEqual({
    title: 'Score 250 EC + Mospilan 20 SP',
    subtitle: 'Sad za domem · 2,5 ha · parch jabłoni',
  });
});

test("the area and the threat follow the user's unit and language", () => {
  expect(
    describeWithSpaces(buildTreatment([plot]), { areaUnit: 'a', language: 'en' }).subtitle,
  ).toBe('Sad za domem · 250 a · Apple scab');
});

test('a long list of plots is cut short', () => {
  const plots = ['A', 'B', 'C', 'D', 'E'].map((name) => buildPlot({ name, areaHa: '1' }));

  expect(describeWithSpaces(buildTreatment(plots)).subtitle).toBe(
    'A, B, C i jeszcze 2 · 5 ha · parch jabłoni',
  );
});

test('a harvest shows its crop and quantity', () => {
  const entry = buildEntry({
    type: 'harvest',
    plotIds: [plot.id],
    harvest: { crop: 'jabłoń', quantity: '40', unit: 'box' },
  });

  expect(describeWithSpaces(entry)).toEqual({
    title: 'Zbiór: Jabłoń',
    subtitle: 'Sad za domem · 40 skrz.',
  });
});

test('a note is named by its first line', () => {
  expect(describeWithSpaces(buildEntry({ notes: 'Grad\nOkoło 10 minut' })).title).toBe('Grad');
});
