/** Keeps the model server of the sync unit tests equal to the real server. No browser is used. */
import fc from 'fast-check';

import { buildEntry, buildPlot } from '../test/factories';
import { ModelServer } from '../test/sync/ModelServer';
import { callApi, createAccount, pullRecords } from './support/accounts';
import { expect, test } from './support/fixtures';

// Few distinct values make ties, repeats and losing writes frequent. The last one is in the future.
const UPDATE_TIMES = ['2020', '2021', '2022', '2199'].map((year) => `${year}-01-01T00:00:00.000Z`);
const CLOCK_SKEW_BOUND_MS = 600_000;

function buildWriteArbitrary() {
  const plot = buildPlot();
  const plots = [plot, buildPlot({ parentId: plot.id }), buildPlot()];
  const entries = [buildEntry(), buildEntry(), buildEntry(), buildEntry()];
  const versionArbitrary = fc.record({
    notes: fc.constantFrom('a', 'b'),
    updatedAt: fc.constantFrom(...UPDATE_TIMES),
    deletedAt: fc.constantFrom(null, UPDATE_TIMES[0]),
  });
  return fc.oneof(
    fc
      .tuple(fc.constantFrom(...plots), versionArbitrary)
      .map(([record, version]) => ({ kind: 'plots', record: { ...record, ...version } })),
    fc
      .tuple(fc.constantFrom(...entries), versionArbitrary, fc.constantFrom(...plots))
      .map(([record, version, { id }]) => ({
        kind: 'entries',
        record: { ...record, ...version, plotIds: [id] },
      })),
  );
}

/** The two clocks differ, so a stamp that a server assigned is compared by its origin only. */
function maskServerTime(record) {
  const isServerTime = Math.abs(Date.parse(record.updatedAt) - Date.now()) < CLOCK_SKEW_BOUND_MS;
  return isServerTime ? { ...record, updatedAt: 'server time' } : record;
}

function pushToApi({ token }, { kind, record }) {
  return callApi('PUT', `/${kind}/${record.id}`, record, token).then(
    maskServerTime,
    (error) => /"code":"(\w+)"/.exec(error.message)[1],
  );
}

function pushToModel(model, write) {
  const { winner, refusal } = model.pushRecord(write);
  return refusal?.code ?? maskServerTime(winner.record);
}

for (const seed of [1, 2, 3, 4, 5]) {
  test(`the model answers random writes as the server does, seed ${seed}`, async () => {
    const account = await createAccount({ status: 'trial' });
    const model = Object.assign(new ModelServer(), { status: 'trial', time: Date.now() });

    for (const write of fc.sample(buildWriteArbitrary(), { seed, numRuns: 50 })) {
      expect(await pushToApi(account, write)).toEqual(pushToModel(model, write));
    }

    const { plots, entries } = await pullRecords(account);
    const modelRecords = [
      ...plots.map(({ id }) => model.findRecord(`plots/${id}`)),
      ...entries.map(({ id }) => model.findRecord(`entries/${id}`)),
    ];
    expect([...plots, ...entries].map(maskServerTime)).toEqual(modelRecords.map(maskServerTime));
  });
}
