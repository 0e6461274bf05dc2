import { buildStatutoryRows } from '@/test/buildStatutoryRows';
import { buildMyProduct, buildPlot, buildProductLine, buildTreatment } from '@/test/factories';

const PARCEL_ID = '141201_1.0001.1867/2';
const plot = buildPlot();

function buildRows(request) {
  return buildStatutoryRows({ plots: [plot], ...request });
}

function buildSpray(line) {
  return buildTreatment([plot], { productLines: [buildProductLine(line)] });
}

describe('later changes', () => {
  test('renaming the product and replanting the plot do not change the record', async () => {
    const replantedPlot = {
      ...plot,
      name: 'Grusze',
      crop: 'grusza',
      eppoCode: 'PYUCO',
      areaHa: '3',
    };
    const products = [
      buildMyProduct({ id: 'score-250-ec', name: 'Nowa nazwa', permitNo: 'R-1/2027' }),
    ];

    const [row] = await buildRows({ entries: [buildSpray()], plots: [replantedPlot], products });

    expect(row).toMatchObject({
      'Pole / kwatera': 'Sad za domem',
      'Wielkość obszaru': '2.5',
      Uprawa: 'jabłoń',
      'Kod EPPO': 'MABSD',
      'Nazwa środka': 'Score 250 EC',
      'Nr zezwolenia': 'R-100/2014',
    });
  });

  test('a parcel id added to a plot fills the treatments of its quarters', async () => {
    const quarter = buildPlot({ parentId: plot.id });
    const plots = [{ ...plot, parcelIds: [PARCEL_ID] }, quarter];

    const [row] = await buildRows({ entries: [buildTreatment([quarter])], plots });

    expect(row['Identyfikator działki']).toBe(PARCEL_ID);
  });

  test('a changed parcel id does not replace the recorded one', async () => {
    const entries = [buildTreatment([{ ...plot, parcelIds: [PARCEL_ID] }])];

    const [row] = await buildRows({
      entries,
      plots: [{ ...plot, parcelIds: ['141201_1.0001.5'] }],
    });

    expect(row['Identyfikator działki']).toBe(PARCEL_ID);
  });

  test('the EPPO code of a replanted plot does not fill an older treatment', async () => {
    const entries = [buildTreatment([{ ...plot, crop: 'Mieszanka własna', eppoCode: null }])];

    const [row] = await buildRows({ entries });

    expect(row['Kod EPPO']).toBeNull();
  });

  test('an interval typed from the label fills the treatments that had none', async () => {
    const labelValues = [{ crop: 'jabłoń', phiDays: 14 }];
    const products = [buildMyProduct({ id: 'score-250-ec', labelValues })];

    const [row] = await buildRows({ entries: [buildSpray()], products });

    expect(row['Karencja (dni)']).toBe('14');
  });

  test('a permit number added to a product fills the treatments that had none', async () => {
    const products = [buildMyProduct({ id: 'score-250-ec', permitNo: 'R-1/2027' })];

    const [row] = await buildRows({ entries: [buildSpray({ permitNo: null })], products });

    expect(row['Nr zezwolenia']).toBe('R-1/2027');
  });
});
