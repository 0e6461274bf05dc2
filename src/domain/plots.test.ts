import { Decimal } from '@/src/core/decimal';
import { buildEntry, buildPlot, buildTreatment } from '@/test/factories';

import {
  archivePlot,
  buildPlotTree,
  findAreaOverflow,
  findBlockingEntries,
  indexNextTreatments,
  isStandardParcelId,
  parseParcelIds,
  reassignEntry,
  restorePlot,
} from './plots';

const orchard = buildPlot({ id: 'orchard', name: 'Sad', areaHa: '4.3' });
const gala = buildPlot({
  id: 'gala',
  parentId: 'orchard',
  name: 'Gala',
  areaHa: '2.4',
  parcelIds: ['141201_1.0001.12'],
});
const ligol = buildPlot({ id: 'ligol', parentId: 'orchard', name: 'Ligol', areaHa: '1.9' });
const pears = buildPlot({
  id: 'pears',
  name: 'Grusze',
  areaHa: '3',
  crop: 'grusza',
  eppoCode: 'PYUCO',
});
const plots = [gala, pears, ligol, orchard];

describe('parcel ids', () => {
  test('splits a list and drops blanks and duplicates', () => {
    expect(parseParcelIds(' 12/1, 13;\n\n12/1\ndz. 14 ')).toEqual(['12/1', '13', 'dz. 14']);
  });

  test.each([
    ['141201_1.0001.1867/2', true],
    ['040701_1.0007.AR_791.5/22', true],
    ['141201_1.0001.1867', true],
    ['1867/2', false],
    ['141201.0001.1867/2', false],
  ])('isStandardParcelId("%s") is %s', (parcelId, expected) => {
    expect(isStandardParcelId(parcelId)).toBe(expected);
  });
});

describe('buildPlotTree', () => {
  test('nests quarters under their plot', () => {
    expect(buildPlotTree(plots)).toEqual([
      { plot: pears, quarters: [] },
      { plot: orchard, quarters: [gala, ligol] },
    ]);
  });

  test('lists a quarter as a root when its parent is absent', () => {
    expect(buildPlotTree([gala])).toEqual([{ plot: gala, quarters: [] }]);
  });
});

describe('archiving', () => {
  const archivedPlots = plots.map((plot) => ({ ...plot, archived: true }));

  test('archives a plot with its quarters', () => {
    expect(archivePlot(orchard, plots)).toMatchObject([
      { id: 'orchard', archived: true },
      { id: 'gala', archived: true },
      { id: 'ligol', archived: true },
    ]);
  });

  test('restores a plot with its quarters', () => {
    const restoredPlots = restorePlot({ ...orchard, archived: true }, archivedPlots);

    expect(restoredPlots).toEqual([orchard, gala, ligol]);
  });

  test('restores a quarter with its parent and without its siblings', () => {
    expect(restorePlot({ ...gala, archived: true }, archivedPlots)).toEqual([orchard, gala]);
  });
});

describe('findBlockingEntries', () => {
  test("includes the entries of a plot's quarters", () => {
    const entry = buildEntry({ plotIds: ['gala'] });

    expect(findBlockingEntries(orchard, plots, [entry])).toEqual([entry]);
  });

  test("excludes the entries of a quarter's parent and siblings", () => {
    expect(
      findBlockingEntries(gala, plots, [buildEntry({ plotIds: ['orchard', 'ligol'] })]),
    ).toEqual([]);
  });
});

describe('reassignEntry', () => {
  const sourceIds = new Set(['orchard', 'gala', 'ligol']);

  test('names the target once when the entry already has it', () => {
    const entry = buildEntry({ plotIds: ['gala', 'pears', 'ligol'] });

    expect(reassignEntry(entry, sourceIds, pears, plots).plotIds).toEqual(['pears']);
  });

  test('keeps every snapshot row of a done treatment', () => {
    const { treatment } = reassignEntry(
      buildTreatment([gala, ligol, pears]),
      sourceIds,
      pears,
      plots,
    );

    expect(treatment.treatedPlots).toMatchObject([
      {
        plotId: 'pears',
        name: 'Gala',
        crop: 'jabłoń',
        areaHa: '2.4',
        parcelIds: ['141201_1.0001.12'],
      },
      { plotId: 'pears', name: 'Ligol', crop: 'jabłoń', areaHa: '1.9' },
      { plotId: 'pears', name: 'Grusze', crop: 'grusza', areaHa: '3' },
    ]);
  });

  test('records the source plots of a treatment that had no snapshots', () => {
    const spray = buildTreatment([gala], { treatedPlots: [] });

    expect(reassignEntry(spray, sourceIds, pears, plots).treatment.treatedPlots).toMatchObject([
      { plotId: 'pears', name: 'Gala', crop: 'jabłoń', areaHa: '2.4' },
    ]);
  });

  test("gives a planned treatment the target's details and the summed area", () => {
    const plan = buildTreatment([gala, ligol], {}, { status: 'planned' });

    expect(reassignEntry(plan, sourceIds, pears, plots).treatment.treatedPlots).toMatchObject([
      { plotId: 'pears', name: 'Grusze', crop: 'grusza', eppoCode: 'PYUCO', areaHa: '4.3' },
    ]);
  });

  test('leaves the other plots of a treatment unchanged', () => {
    const { plotIds } = reassignEntry(
      buildTreatment([gala, ligol]),
      new Set(['gala']),
      pears,
      plots,
    );

    expect(plotIds).toEqual(['pears', 'ligol']);
  });
});

describe('findAreaOverflow', () => {
  test('returns null when the quarters fill their plot exactly', () => {
    expect(
      findAreaOverflow({ id: 'gala', parent: orchard, areaHa: new Decimal('2.4') }, plots),
    ).toBeNull();
  });

  test('adds a new quarter to its siblings', () => {
    const overflow = findAreaOverflow({ parent: orchard, areaHa: new Decimal('0.1') }, plots);

    expect(overflow.quartersAreaHa.toString()).toBe('4.4');
  });

  test('reports a plot made smaller than its quarters', () => {
    const overflow = findAreaOverflow({ id: 'orchard', areaHa: new Decimal('4') }, plots);

    expect(overflow.plotAreaHa.toString()).toBe('4');
  });
});

test('indexNextTreatments picks the earliest plan that is not overdue', () => {
  const entries = ['2027-05-20', '2027-05-14', '2027-05-01'].map((day) =>
    buildTreatment([gala], {}, { id: day, status: 'planned', date: `${day}T06:00:00.000Z` }),
  );

  expect(indexNextTreatments(entries, '2027-05-13').get('gala').id).toBe('2027-05-14');
});
