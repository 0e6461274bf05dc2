import fc from 'fast-check';

import { buildEntry, buildPlot } from '@/test/factories';
import { ModelServer } from '@/test/sync/ModelServer';
import { TestDevice } from '@/test/sync/TestDevice';

import { RECORD_KINDS } from './syncedRecords';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 40);
const MAX_SHRINK_TIME_MS = 20_000;
const DAY_MS = 86_400_000;

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom('createEntry', 'editEntry', 'editEntry', 'sync') },
    {
      weight: 2,
      arbitrary: fc.constantFrom('createPlot', 'editPlot', 'deleteEntry', 'deletePlot'),
    },
    { weight: 2, arbitrary: fc.constantFrom('loseResponse', 'crashInSync', 'editInFlight') },
    { weight: 1, arbitrary: fc.constantFrom('toggleNetwork', 'setClock', 'crashInSave') },
    { weight: 1, arbitrary: fc.constantFrom('editProfile', 'toggleSubscription') },
    { weight: 1, arbitrary: fc.constantFrom('createQuarter', 'purge') },
  ),
  deviceIndex: fc.nat(2),
  choice: fc.nat(999),
});

function ignoreInjectedFailure(error) {
  if (!/^Injected/.test((error.cause ?? error).message)) throw error;
}

function pickItem(items, choice) {
  return items[choice % items.length];
}

/** Runs `steps` on three devices. Each saved entry version has notes that no other one has. */
async function runScenario(steps, { isServerRestored }) {
  const server = new ModelServer();
  const devices = [
    await TestDevice.start(server),
    await TestDevice.start(server),
    await TestDevice.start(server),
  ];
  const savedEdits = [];
  const purgedIds = new Set();
  let editCount = 0;

  async function saveEntry(device, entry, choice) {
    if (!entry) return;
    const notes = `edit ${(editCount += 1)}`;
    const plot = pickItem(device.snapshot.plots, choice);
    const date = `2027-0${1 + (choice % 4)}-10T06:00:00.000Z`;
    try {
      await device.save('entries', { ...entry, notes, date, plotIds: plot ? [plot.id] : [] });
      savedEdits.push({ id: entry.id, notes });
    } catch (error) {
      if (error.name !== 'TrialLimitError') throw error;
    }
  }

  const editEntry = (device, choice) =>
    saveEntry(device, pickItem(device.snapshot.entries, choice), choice);
  const synchronize = (device) => device.synchronize().catch(ignoreInjectedFailure);
  const deleteRecord = async (device, kind, choice) => {
    const record = pickItem(device.snapshot[kind], choice);
    if (record) await device.delete(kind, record);
  };

  const actions = {
    createEntry: (device, choice) => saveEntry(device, buildEntry(), choice),
    editEntry,
    deleteEntry: (device, choice) => deleteRecord(device, 'entries', choice),
    createPlot: (device, choice) => device.save('plots', buildPlot({ name: `Plot ${choice}` })),
    async createQuarter(device, choice) {
      const plots = device.snapshot.plots.filter(({ parentId }) => !parentId);
      const parentId = pickItem(plots, choice)?.id;
      if (parentId) await device.save('plots', buildPlot({ name: `Quarter ${choice}`, parentId }));
    },
    async editPlot(device, choice) {
      const plot = pickItem(device.snapshot.plots, choice);
      if (plot) await device.save('plots', { ...plot, name: `Plot ${choice}` });
    },
    deletePlot: (device, choice) => deleteRecord(device, 'plots', choice),
    editProfile: (device, choice) => device.save('profile', { id: 'p', reminderLeadMin: choice }),
    sync: synchronize,
    purge() {
      server.purgeDeletedRecords();
      for (const { id } of server.history) {
        if (!server.findRecord(`entries/${id}`)) purgedIds.add(id);
      }
    },
    toggleNetwork: (device) => (device.isOnline = !device.isOnline),
    toggleSubscription: () => (server.status = server.status === 'active' ? 'expired' : 'active'),
    setClock: (device, choice) => (device.clockOffsetMs = (choice - 500) * DAY_MS),
    async loseResponse(device, choice) {
      device.lostResponseIndex = choice % 5;
      await synchronize(device);
      device.lostResponseIndex = -1;
    },
    async crashInSync(device, choice) {
      device.storage.failAfterWrites(choice % 10);
      await synchronize(device);
      await device.restart();
    },
    async crashInSave(device, choice) {
      device.storage.failAfterWrites(choice % 2);
      await editEntry(device, choice).catch(ignoreInjectedFailure);
      await device.restart();
    },
    async editInFlight(device, choice) {
      device.onPushInFlight = () => editEntry(device, choice);
      await synchronize(device);
      device.onPushInFlight = async () => {};
    },
  };

  let backup;
  for (const [index, { action, deviceIndex, choice }] of steps.entries()) {
    if (index === 15) backup = server.createBackup();
    if (index === 35 && isServerRestored) server.restoreBackup(backup);
    await actions[action](devices[deviceIndex], choice);
  }
  return { server, devices, savedEdits, purgedIds };
}

async function synchronizeAll(devices) {
  for (const device of [...devices, ...devices]) {
    device.isOnline = true;
    await device.synchronize();
  }
}

function expectConvergence(server, devices) {
  const sortById = (records) => [...records].sort((left, right) => left.id.localeCompare(right.id));
  for (const device of devices) {
    expect(device.unsentRecords).toEqual([]);
    expect(device.snapshot.profile).toEqual(server.findRecord('profile') ?? null);
    for (const kind of RECORD_KINDS) {
      expect(sortById(device.snapshot[kind])).toEqual(sortById(server.listRecords(kind)));
    }
  }
}

async function checkEverySeed(options, checkOutcome) {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 40, maxLength: 100, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) =>
    checkOutcome(await runScenario(steps, options)),
  );
  for (let seed = 1; seed <= SEED_COUNT; seed += 1)
    await fc.assert(property, {
      seed,
      numRuns: 1,
      interruptAfterTimeLimit: MAX_SHRINK_TIME_MS,
      markInterruptAsFailure: true,
    });
}

jest.setTimeout(SEED_COUNT * 1000);

test('three devices converge once they are online and subscribed', () =>
  checkEverySeed({ isServerRestored: false }, async ({ server, devices }) => {
    server.status = 'active';
    await synchronizeAll(devices);
    for (const device of devices) await device.restart();

    expectConvergence(server, devices);
  }));

test('every saved edit is in the record, its history or the unsent records', () =>
  checkEverySeed({ isServerRestored: false }, async ({ server, devices, savedEdits }) => {
    await synchronizeAll(devices);

    const refusedVersions = devices
      .flatMap((device) => [...device.replica.outbox.items.values()])
      .filter((item) => item.refusal)
      .flatMap((item) => item.versions.map((version) => version.record));
    const missingEdits = savedEdits.filter(
      ({ id, notes }) =>
        ![server.findRecord(`entries/${id}`), ...server.history, ...refusedVersions].some(
          (version) => version?.id === id && version.notes === notes,
        ),
    );
    expect(missingEdits).toEqual([]);
  }));

test('after a restore from a backup the devices converge and every saved entry exists', () =>
  checkEverySeed({ isServerRestored: true }, async ({ server, devices, savedEdits, purgedIds }) => {
    server.status = 'active';
    await synchronizeAll(devices);

    expectConvergence(server, devices);
    const isStored = (id) => server.findRecord(`entries/${id}`) || purgedIds.has(id);
    expect(savedEdits.filter(({ id }) => !isStored(id))).toEqual([]);
  }));
