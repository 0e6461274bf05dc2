import { act } from 'expo-router/testing-library';

import { saveRecord } from '@/src/stores/records';
import { signOut } from '@/src/stores/session';
import { buildPlot, buildTreatment } from '@/test/factories';
import { renderApp } from '@/test/renderApp';

const PLOT = buildPlot();
const ENTRY = buildTreatment([PLOT], {}, { status: 'planned', date: '2090-05-14T06:00:00.000Z' });
const records = { plots: [PLOT], entries: [ENTRY] };

test('writes the next planned treatment at launch', async () => {
  const { deviceState } = await renderApp({ records });

  expect(deviceState.widgetSnapshot.frames[0].title).toBe('Score 250 EC');
});

test('updates the snapshot when the treatment is done', async () => {
  const { deviceState } = await renderApp({ records });

  await act(() => saveRecord('entries', { ...ENTRY, status: 'done' }));

  expect(deviceState.widgetSnapshot.frames[0].title).toBe('Brak zabiegów w planie');
});

test('clears the snapshot at sign-out', async () => {
  const { deviceState } = await renderApp({ records });

  await act(signOut);

  expect(deviceState.widgetSnapshot).toBeNull();
});
