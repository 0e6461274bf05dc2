import { read } from 'xlsx';

import { compareEntries } from '@/src/domain/entries';
import { buildEntry, buildPlot, buildProductLine, buildTreatment } from '@/test/factories';

import { createExportDocument } from './createExportDocument';

const NOTES = '=SUMA(A1); "żółć"\n<b>ważne</b>';
const plot = buildPlot({ parcelIds: ['141201_1.0001.1867/2'] });
const spray = buildTreatment([plot], { bbchStage: '07' }, { temperatureC: '-1.5' });

function createDocument({ entries = [spray], onProgress = undefined, ...request }) {
  return createExportDocument(
    { entries: entries.sort(compareEntries), plots: [plot], products: [], contractors: [] },
    {
      kind: 'statutory',
      format: 'csv',
      fromDay: '2027-01-01',
      toDay: '2027-12-31',
      plotIds: [],
      farmName: 'Sady Żółkiewskich',
      language: 'pl',
      today: '2027-06-01',
      ...request,
    },
    onProgress,
  );
}

async function createSheet(request = {}) {
  const { content } = await createDocument({ format: 'xlsx', ...request });
  return read(content, { cellStyles: true }).Sheets.Ewidencja;
}

function buildSprays(count) {
  return Array.from({ length: count }, () => buildTreatment([plot]));
}

describe('CSV', () => {
  test('has a BOM, the fixed Polish header in any language, semicolons and decimal commas', async () => {
    const { content } = await createDocument({ language: 'en' });

    expect(content).toBe(
      '\uFEFFLp.;Rodzaj zastosowania;Data;Godzina rozpoczęcia;Pole / kwatera;Identyfikator działki;Wielkość obszaru;Jednostka obszaru;Uprawa;Kod EPPO;Faza BBCH;Nazwa środka;Nr zezwolenia;Dawka;Jednostka dawki;Przyczyna zabiegu;Wykonawca;Temperatura (°C);Wiatr (m/s);Karencja (dni);Uwagi\r\n' +
        '1;powierzchniowe;2027-05-13;06:15;Sad za domem;141201_1.0001.1867/2;2,5;ha;jabłoń;MABSD;07;Score 250 EC;R-100/2014;0,2;l/ha;parch jabłoni;;-1,5;;;\r\n',
    );
  });

  test.each([
    [NOTES, `"'=SUMA(A1); ""żółć""\n<b>ważne</b>"`],
    ['+48 600', "'+48 600"],
    ['-2+3', "'-2+3"],
    ['@SUMA(A1)', "'@SUMA(A1)"],
    ['\t=1+1', "'\t=1+1"],
  ])('writes the note %j as text', async (notes, expected) => {
    const { content } = await createDocument({ entries: [{ ...spray, notes }] });

    expect(content).toContain(`;${expected}\r\n`);
  });
});

describe('XLSX', () => {
  test('stores numbers, dates and times as numbers', async () => {
    expect(await createSheet()).toMatchObject({
      C2: { t: 'n', v: 46520, w: '2027-05-13' },
      D2: { t: 'n', w: '06:15' },
      N2: { t: 'n', v: 0.2 },
    });
  });

  test('stores BBCH 07 as text', async () => {
    expect((await createSheet()).K2).toMatchObject({ t: 's', v: '07' });
  });

  test('stores a note that starts with = as text', async () => {
    const { t, v, f } = (await createSheet({ entries: [{ ...spray, notes: NOTES }] })).U2;

    expect([t, v, f]).toEqual(['s', NOTES, undefined]);
  });

  test('keeps text that looks like a character escape', async () => {
    const sheet = await createSheet({ entries: [{ ...spray, notes: 'partia_x0041_' }] });

    expect(sheet.U2.v).toBe('partia_x0041_');
  });

  test('has a filter row', async () => {
    expect((await createSheet())['!autofilter']).toEqual({ ref: 'A1:U2' });
  });
});

describe('PDF', () => {
  test('escapes markup in notes and in the farm name', async () => {
    const entries = [{ ...spray, notes: NOTES }];

    const { html } = await createDocument({ format: 'pdf', entries, farmName: 'A & <b>B</b>' });

    expect(html).toContain('<td>=SUMA(A1); "żółć"\n&lt;b&gt;ważne&lt;/b&gt;</td>');
    expect(html).not.toContain('<b>');
  });

  test('repeats the table header, the farm name and the period on every page', async () => {
    const { html } = await createDocument({ format: 'pdf', entries: buildSprays(50) });

    expect(html.match(/<thead>/g)).toHaveLength(3);
    expect(html.match(/Sady Żółkiewskich · 01.01.2027 – 31.12.2027/g)).toHaveLength(3);
    expect(html).toContain('strona 3 z 3');
  });

  test('prints every row once', async () => {
    const { html } = await createDocument({ format: 'pdf', entries: buildSprays(50) });

    expect(html.match(/Score 250 EC/g)).toHaveLength(50);
  });
});

test('the journal holds every entry type and status in the chosen language', async () => {
  const productLines = [buildProductLine({ dose: '5', doseUnit: 'g/ha' })];
  const entries = [
    buildEntry({ notes: 'Aphids' }),
    buildTreatment([{ ...plot, areaHa: '17.26' }], { productLines }, { status: 'planned' }),
    buildEntry({ type: 'fieldwork', notes: null, fieldWork: { workType: 'mowing', hours: '2.5' } }),
    buildEntry({
      type: 'harvest',
      notes: null,
      harvest: { crop: 'jabłoń', quantity: '3', unit: 't' },
    }),
  ].map((entry, index) => ({ ...entry, date: `2027-05-1${index}T04:15:00.000Z` }));

  const { content } = await createDocument({ kind: 'journal', language: 'en', entries });

  expect(content.split('\r\n').slice(1, -1)).toEqual([
    '1;2027-05-10;06:15;Note;done;;;;;;;;;;;;;;;Aphids',
    '2;2027-05-11;06:15;Protection;planned;Sad za domem;jabłoń;17,26;Score 250 EC;parch jabłoni;5;g/ha;0,0863;kg;500;;;;;',
    '3;2027-05-12;06:15;Field work;done;;;;Mowing;;;;2,5;h;;;;;;',
    '4;2027-05-13;06:15;Harvest;done;;jabłoń;;;;;;3;t;;;;;;',
  ]);
});

test('the journal of one plot holds its share of a seed treatment', async () => {
  const entries = [
    buildTreatment([plot, buildPlot({ areaHa: '7.5' })], {
      treatedQuantity: '2',
      treatedQuantityUnit: 't',
      productLines: [buildProductLine({ dose: '200', doseUnit: 'ml/100kg' })],
    }),
  ];

  const { content } = await createDocument({ kind: 'journal', entries, plotIds: [plot.id] });

  expect(content).toContain(';200;ml/100\u00a0kg;1;l;');
});

test.each([
  [{}, 'ewidencja-2027.csv'],
  [{ kind: 'journal', format: 'pdf', toDay: '2027-05-31' }, 'dziennik-2027-01-01_2027-05-31.pdf'],
])('a request with %j is named %s', async (request, expected) => {
  expect((await createDocument(request)).name).toBe(expected);
});

test('reports progress after every 500 rows and before writing the file', async () => {
  const onProgress = jest.fn();

  await createDocument({ entries: buildSprays(1250), onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { stage: 'rows', fraction: 0.2 },
    { stage: 'rows', fraction: 0.4 },
    { stage: 'file', fraction: 0.5 },
  ]);
});
