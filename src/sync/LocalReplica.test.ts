import { createFakeKeyValueStorage } from '@/dev/createFakeStorageServices';
import { buildEntry, buildPlot } from '@/test/factories';
import deviceFormat1 from '@/test/sync/deviceFormat1.json';
import { ModelServer } from '@/test/sync/ModelServer';
import { TestDevice } from '@/test/sync/TestDevice';

import { eraseAccountData } from './storageKeys';

let server;
let device;

beforeEach(async () => {
  server = new ModelServer();
  server.pageSize = 500;
  device = await TestDevice.start(server);
});

async function pullEntries(entryCount, buildOverrides) {
  for (let index = 0; index < entryCount; index += 1) {
    server.pushRecord({ kind: 'entries', record: buildEntry(buildOverrides(index)) });
  }
  await device.synchronize();
}

function pullSixtyEntriesPerYear(yearCount) {
  return pullEntries(yearCount * 60, (index) => ({
    date: `${2027 - (index % yearCount)}-05-13T04:15:00.000Z`,
  }));
}

describe('storage', () => {
  test('opens a stored fixture of device format 1', async () => {
    const values = new Map(
      Object.entries(deviceFormat1).map(([key, value]) => [key, JSON.stringify(value)]),
    );

    const { snapshot, unsentRecords } = await TestDevice.start(server, {
      storage: createFakeKeyValueStorage(values),
    });

    expect(snapshot).toMatchObject({
      profile: { farmName: 'Sady Nowak' },
      entitlement: { status: 'trial', entriesUsed: 3 },
      plots: [{ name: 'Sad za domem', areaHa: '2.5' }],
      entries: [
        { notes: 'Notatka bez zasięgu' },
        { treatment: { productLines: [{ productName: 'Score 250 EC', dose: '0.2' }] } },
      ],
    });
    expect(unsentRecords).toMatchObject([{ refusal: { isPaymentRequired: true } }]);
  });

  test('a failed save rejects with StorageError and changes nothing', async () => {
    device.storage.failAfterWrites(0);

    await expect(device.save('entries', buildEntry())).rejects.toMatchObject({
      name: 'StorageError',
    });
    expect(device.snapshot).toMatchObject({ entries: [], entitlement: { entriesUsed: 0 } });
  });

  test('a save writes one key', async () => {
    await pullSixtyEntriesPerYear(5);
    const write = jest.spyOn(device.storage, 'write');

    await device.save('entries', buildEntry({ id: 'new' }));

    expect(write.mock.calls).toEqual([[[['v1/user-1/outbox/entries/new', expect.any(String)]]]]);
  });

  test('a start reads the newest months, and a refresh reads the rest', async () => {
    await pullSixtyEntriesPerYear(5);

    await device.restart();
    expect(device.snapshot.areEntriesLoaded).toBe(false);
    expect(device.snapshot.entries).toHaveLength(120);
    expect(device.snapshot.entries.at(-1).date).toBe('2026-05-13T04:15:00.000Z');

    await device.replica.refresh();
    expect(device.snapshot.areEntriesLoaded).toBe(true);
    expect(device.snapshot.entries).toHaveLength(300);
  });

  test('a refresh of several batches gives the entries in the same order as the pull', async () => {
    await pullSixtyEntriesPerYear(20);
    const expectedIds = device.snapshot.entries.map(({ id }) => id);

    await device.restart();
    await device.replica.refresh();

    expect(device.snapshot.entries.map(({ id }) => id)).toEqual(expectedIds);
  });

  test('splits a month of long notes into values below 200,000 characters', async () => {
    await pullEntries(300, () => ({ notes: 'x'.repeat(10_000) }));

    const lengths = [...device.storage.values.values()].map((value) => value.length);

    expect(Math.max(...lengths)).toBeLessThan(200_000);
  });

  test('downloads the records of a corrupt bucket again', async () => {
    await pullSixtyEntriesPerYear(1);
    device.storage.values.set('v1/user-1/confirmed/bucket/entries/2027-05/0', '[{"kind');

    await device.restart();
    await device.synchronize();

    expect(device.snapshot.entries).toHaveLength(60);
  });

  test('another account on the device sees none of the records', async () => {
    await device.save('entries', buildEntry());

    const other = await TestDevice.start(server, { storage: device.storage, userId: 'user-2' });

    expect(other.snapshot.entries).toEqual([]);
  });

  test.each([1, 2, 3])(
    'recovers from an erasure interrupted after %i writes',
    async (writeCount) => {
      await pullSixtyEntriesPerYear(2);
      device.storage.failAfterWrites(writeCount);
      await expect(
        eraseAccountData(device.storage, 'user-1', { isOutboxKept: true }),
      ).rejects.toThrow('Injected');

      await device.restart();
      await device.synchronize();

      expect(device.snapshot.entries).toHaveLength(120);
    },
  );
});

describe('view', () => {
  test('keeps the identity of the entry list when a plot is saved', async () => {
    await device.save('entries', buildEntry());
    const { entries } = device.snapshot;

    await device.save('plots', buildPlot());

    expect(device.snapshot.entries).toBe(entries);
  });

  test('moves an entry whose date changed', async () => {
    const entry = buildEntry({ notes: 'moved', date: '2027-01-01T06:00:00.000Z' });
    await device.save('entries', entry);
    await device.save('entries', buildEntry({ notes: 'fixed' }));

    await device.save('entries', { ...entry, date: '2027-12-01T06:00:00.000Z' });

    expect(device.snapshot.entries.map(({ notes }) => notes)).toEqual(['moved', 'fixed']);
  });

  test('sorts plots in Polish order', async () => {
    for (const name of ['Młody sad', 'Łąka', 'Las'])
      await device.save('plots', buildPlot({ name }));

    expect(device.snapshot.plots.map(({ name }) => name)).toEqual(['Las', 'Łąka', 'Młody sad']);
  });
});

describe('two tabs on one storage', () => {
  let otherTab;

  beforeEach(async () => {
    otherTab = await TestDevice.start(server, { storage: device.storage });
  });

  test('concurrent saves of one record keep both versions', async () => {
    const entry = buildEntry();
    await Promise.all([
      device.save('entries', { ...entry, notes: 'first tab' }),
      otherTab.save('entries', { ...entry, notes: 'second tab' }),
    ]);

    await device.synchronize();

    expect(server.history).toMatchObject([{ notes: 'first tab' }]);
    expect(server.listRecords('entries')).toMatchObject([{ notes: 'second tab' }]);
  });

  test('a tab does not overwrite a bucket that the other tab has written', async () => {
    await device.save('entries', buildEntry());
    await device.synchronize();
    await otherTab.save('entries', buildEntry());
    await otherTab.synchronize();

    await device.restart();

    expect(device.snapshot.entries).toHaveLength(2);
  });

  test('concurrent cycles send a record once', async () => {
    await device.save('entries', buildEntry({ id: 'once' }));

    await Promise.all([device.synchronize(), otherTab.synchronize()]);

    expect(server.receivedKeys).toEqual(['entries/once']);
  });
});
