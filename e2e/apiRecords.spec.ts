import { randomUUID } from 'node:crypto';

import { createAccount, expect, openApp, test } from './support/fixtures';
import { getRow } from './support/sync';

test('the Journal shows a treatment that was sent with only the required fields', async ({
  page,
}) => {
  const plot = { id: randomUUID(), name: 'Sad za domem', areaHa: 2.5, crop: 'jabłoń' };
  const productLine = {
    id: randomUUID(),
    productRef: 'score',
    productName: 'Score 250 EC',
    dose: 0.2,
    doseUnit: 'l/ha',
  };
  const spray = {
    id: randomUUID(),
    type: 'treatment',
    status: 'done',
    date: '2026-05-13T04:15:00Z',
    plotIds: [plot.id],
    treatment: { kind: 'protection', productLines: [productLine] },
  };

  await openApp(page, await createAccount({ records: { plots: [plot], entries: [spray] } }));

  await expect(getRow(page, 'Score 250 EC')).toContainText(/06:15.*Sad za domem · 2,5\sha/);
});
