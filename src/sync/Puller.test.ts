import { buildContractor, buildEntry, buildPlot, buildTreatment } from '@/test/factories';
import { listNotes, saveAndShare, saveNotes } from '@/test/sync/deviceActions';
import { ModelServer } from '@/test/sync/ModelServer';
import { TestDevice } from '@/test/sync/TestDevice';

let server;
let phone;
let laptop;

beforeEach(async () => {
  server = new ModelServer();
  phone = await TestDevice.start(server);
  laptop = await TestDevice.start(server);
});

describe('pull', () => {
  beforeEach(async () => {
    await phone.synchronize();
    await saveNotes(phone, ['a', 'b', 'c', 'd', 'e', 'f', 'g']);
    await phone.synchronize();
  });

  test('reports progress between pages', async () => {
    await laptop.synchronize();

    expect(laptop.progressReports).toEqual([
      { receivedCount: 3, totalCount: 7 },
      { receivedCount: 6, totalCount: 7 },
      null,
    ]);
  });

  test('an interrupted first sync resumes after a restart', async () => {
    laptop.lostResponseIndex = 1;
    await expect(laptop.synchronize()).rejects.toThrow('lost response');
    await laptop.restart();
    laptop.progressReports = [];

    await laptop.synchronize();

    expect(laptop.progressReports[0]).toEqual({ receivedCount: 3, totalCount: 4 });
  });

  test('an interrupted first sync is partial after a restart', async () => {
    laptop.lostResponseIndex = 1;
    await expect(laptop.synchronize()).rejects.toThrow('lost response');

    await laptop.restart();

    expect(laptop.snapshot.isPartial).toBe(true);
  });

  test('a pull without changes writes nothing to storage', async () => {
    phone.storage.failAfterWrites(0);

    await expect(phone.synchronize()).resolves.toBeUndefined();
  });

  test('a full resync removes purged records and keeps the outbox', async () => {
    await laptop.synchronize();
    await laptop.save('entries', buildEntry({ notes: 'offline' }));
    await phone.delete('entries', phone.snapshot.entries[0]);
    await phone.synchronize();
    server.purgeDeletedRecords();

    await laptop.synchronize();

    expect(listNotes(laptop.snapshot.entries)).toEqual(['a', 'b', 'c', 'd', 'e', 'f', 'offline']);
  });
});

describe('a server restored from a backup', () => {
  async function loseWritesOnServer() {
    const entry = await saveAndShare(phone, laptop, 'entries', buildEntry({ notes: 'old' }));
    const backup = server.createBackup();
    const plot = await saveAndShare(phone, laptop, 'plots', buildPlot());
    await saveAndShare(phone, laptop, 'entries', { ...entry, notes: 'edited' });
    await saveAndShare(phone, laptop, 'entries', buildTreatment([plot], {}, { notes: 'created' }));
    server.restoreBackup(backup);
  }

  test('receives the records and edits that it lost', async () => {
    await loseWritesOnServer();

    await phone.synchronize();

    expect(listNotes(server.listRecords('entries'))).toEqual(['created', 'edited']);
  });

  test('receives a write that it acknowledged after the cursor of the device', async () => {
    await phone.synchronize();
    const backup = server.createBackup();
    await phone.save('entries', buildEntry({ notes: 'acknowledged' }));
    phone.lostResponseIndex = 2;
    await expect(phone.synchronize()).rejects.toThrow('lost response');
    server.restoreBackup(backup);

    await phone.synchronize();

    expect(listNotes(server.listRecords('entries'))).toEqual(['acknowledged']);
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
    'receives them when the device crashes after %i storage writes',
    async (writeCount) => {
      await loseWritesOnServer();
      phone.storage.failAfterWrites(writeCount);
      await expect(phone.synchronize()).rejects.toMatchObject({ name: 'StorageError' });

      await phone.restart();
      await phone.synchronize();

      expect(listNotes(server.listRecords('entries'))).toEqual(['created', 'edited']);
    },
  );
});

describe('an offline spray whose quarter, plot and contractor were deleted and purged', () => {
  beforeEach(async () => {
    const plot = await saveAndShare(phone, laptop, 'plots', buildPlot({ name: 'Sad' }));
    const quarter = await saveAndShare(
      phone,
      laptop,
      'plots',
      buildPlot({ name: 'Gala', parentId: plot.id }),
    );
    const contractor = await saveAndShare(phone, laptop, 'contractors', buildContractor());
    const overrides = { notes: 'offline', contractorId: contractor.id };
    await phone.save('entries', buildTreatment([quarter], {}, overrides));
    await laptop.delete('plots', plot);
    await laptop.delete('contractors', contractor);
    await laptop.synchronize();
    server.purgeDeletedRecords();

    await phone.synchronize();
  });

  test('reaches the server', () => {
    expect(listNotes(server.listRecords('entries'))).toEqual(['offline']);
  });

  test('brings the quarter and the plot back as archived', () => {
    expect(phone.snapshot.plots).toMatchObject([
      { name: 'Gala', archived: true },
      { name: 'Sad', archived: true },
    ]);
  });

  test('leaves the contractor deleted', () => {
    expect(phone.snapshot.contractors).toEqual([]);
  });
});

test('an entry that waits for a subscription is sent after its plot was purged', async () => {
  const plot = await saveAndShare(phone, laptop, 'plots', buildPlot());
  await saveNotes(laptop, ['a', 'b', 'c']);
  await laptop.delete('plots', plot);
  await laptop.synchronize();
  await phone.save('entries', buildTreatment([plot], {}, { notes: 'waiting' }));
  server.status = 'expired';
  await phone.synchronize();
  server.purgeDeletedRecords();

  server.status = 'active';
  await phone.synchronize();

  expect(listNotes(server.listRecords('entries'))).toEqual(['a', 'b', 'c', 'waiting']);
});
