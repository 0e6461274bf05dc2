import {
  buildContractor,
  buildEntry,
  buildMyProduct,
  buildPlot,
  buildProductLine,
  buildTreatment,
} from '@/test/factories';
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

describe('push', () => {
  test('keeps a record queued when its response is lost', async () => {
    await phone.save('entries', buildEntry());
    phone.lostResponseIndex = 1;

    await expect(phone.synchronize()).rejects.toThrow('lost response');

    expect(phone.unsentRecords).toHaveLength(1);
  });

  test('keeps an edit that was saved while the previous version was in flight', async () => {
    const entry = buildEntry({ notes: 'first' });
    await phone.save('entries', entry);
    phone.onPushInFlight = () => phone.save('entries', { ...entry, notes: 'second' });

    await phone.synchronize();

    expect(listNotes(phone.snapshot.entries)).toEqual(['second']);
    expect(phone.unsentRecords).toHaveLength(1);
  });

  test('sends every version saved offline, so that the history has each of them', async () => {
    const entry = buildEntry();
    for (const notes of ['a', 'b', 'c']) await phone.save('entries', { ...entry, notes });

    await phone.synchronize();

    expect(listNotes(server.history)).toEqual(['a', 'b']);
  });

  test('sends an outbox larger than one batch in one cycle', async () => {
    await phone.synchronize();
    await saveNotes(
      phone,
      Array.from({ length: 250 }, (_, index) => `note ${index}`),
    );

    await phone.synchronize();

    expect(server.listRecords('entries')).toHaveLength(250);
  });

  test('reports a lost conflict on the losing device only', async () => {
    const entry = await saveAndShare(phone, laptop, 'entries', buildEntry());
    await phone.save('entries', { ...entry, notes: 'earlier' });
    await laptop.save('entries', { ...entry, notes: 'later' });

    await laptop.synchronize();
    await phone.synchronize();

    expect(phone.conflictWinners).toMatchObject([{ record: { notes: 'later' } }]);
    expect(laptop.conflictWinners).toEqual([]);
  });

  test('an edit from a device whose clock is a year slow wins over the version it changed', async () => {
    const entry = await saveAndShare(phone, laptop, 'entries', buildEntry({ notes: 'first' }));
    laptop.clockOffsetMs = -365 * 86_400_000;

    await laptop.save('entries', { ...entry, notes: 'second' });
    await laptop.synchronize();

    expect(listNotes(server.listRecords('entries'))).toEqual(['second']);
  });

  test('sends referenced records first, whatever the order of the saves', async () => {
    const plot = buildPlot({ id: 'plot' });
    const quarter = buildPlot({ id: 'quarter', parentId: 'plot' });
    const productLines = [buildProductLine({ productRef: 'product' })];
    const overrides = { id: 'spray', contractorId: 'contractor' };
    await phone.save('entries', buildTreatment([quarter], { productLines }, overrides));
    await phone.save('plots', quarter);
    await phone.save('plots', plot);
    await phone.save('products', buildMyProduct({ id: 'product' }));
    await phone.save('contractors', buildContractor({ id: 'contractor' }));

    await phone.synchronize();

    expect(server.receivedKeys).toEqual([
      'plots/plot',
      'plots/quarter',
      'products/product',
      'contractors/contractor',
      'entries/spray',
    ]);
  });

  test('a plot deleted offline after its only entry stays deleted', async () => {
    const plot = buildPlot();
    const spray = buildTreatment([plot]);
    await phone.save('plots', plot);
    await phone.save('entries', spray);
    await phone.delete('entries', spray);
    await phone.delete('plots', plot);

    await phone.synchronize();

    expect(phone.snapshot.plots).toEqual([]);
  });
});

describe('refusals', () => {
  const plot = buildPlot({ name: 'invalid' });

  beforeEach(async () => {
    server.validateRecord = ({ record }) =>
      record.name === 'invalid' ? 'validation_failed' : null;
    await phone.save('plots', plot);
    await phone.save('entries', buildTreatment([plot]));
    await phone.save('entries', buildEntry({ notes: 'independent' }));
    await phone.synchronize();
  });

  test('a refused record and the entry that references it stay on the device', async () => {
    await phone.restart();

    expect(phone.unsentRecords).toMatchObject([
      { latest: { kind: 'plots' }, refusal: { code: 'validation_failed' } },
      { latest: { kind: 'entries' }, refusal: null, blockedBy: { record: { id: plot.id } } },
    ]);
  });

  test('a refusal does not hold back unrelated records', () => {
    expect(listNotes(server.listRecords('entries'))).toEqual(['independent']);
  });

  test('a refused record is not sent again without a retry', async () => {
    server.receivedKeys = [];

    await phone.synchronize();

    expect(server.receivedKeys).toEqual([]);
  });

  test('fixing a refused record sends it and the entry that waited for it', async () => {
    await phone.save('plots', { ...plot, name: 'Sad' });

    await phone.synchronize();

    expect(phone.unsentRecords).toEqual([]);
    expect(server.listRecords('entries')).toHaveLength(2);
  });

  test('discarding a refused edit shows the confirmed version again', async () => {
    const contractor = await saveAndShare(
      phone,
      laptop,
      'contractors',
      buildContractor({ name: 'Nowak' }),
    );
    await phone.save('contractors', { ...contractor, name: 'invalid' });
    await phone.synchronize();

    await phone.replica.discard(`contractors/${contractor.id}`);

    expect(phone.snapshot.contractors).toMatchObject([{ name: 'Nowak' }]);
  });
});

describe('trial limit', () => {
  beforeEach(() => {
    server.status = 'trial';
  });

  test('rejects the fourth entry offline, also after a deletion and a restart', async () => {
    await saveNotes(phone, ['a', 'b', 'c']);
    await phone.delete('entries', phone.snapshot.entries[0]);
    await phone.restart();

    await expect(phone.save('entries', buildEntry())).rejects.toMatchObject({
      name: 'TrialLimitError',
    });
  });

  test('allows an edit at the limit', async () => {
    await saveNotes(phone, ['a', 'b', 'c']);

    await phone.save('entries', { ...phone.snapshot.entries[0], notes: 'edited' });

    expect(listNotes(phone.snapshot.entries)).toEqual(['a', 'b', 'edited']);
  });

  test('counts an entry once when a pull returns it while it is still queued', async () => {
    await phone.save('entries', buildEntry());
    for (let attempt = 0; attempt < 2; attempt += 1) {
      phone.lostResponseIndex = 1;
      await expect(phone.synchronize()).rejects.toThrow('lost response');
    }

    expect(phone.snapshot.entitlement.entriesUsed).toBe(1);
  });

  test('keeps counting a sent entry when the pull after it fails', async () => {
    await phone.save('entries', buildEntry());
    phone.lostResponseIndex = 2;

    await expect(phone.synchronize()).rejects.toThrow('lost response');

    expect(phone.snapshot.entitlement.entriesUsed).toBe(1);
  });

  test('does not send an entry that got a 402 again after an edit', async () => {
    await saveNotes(phone, ['a', 'b', 'c']);
    await saveNotes(laptop, ['d']);
    await phone.synchronize();
    await laptop.synchronize();
    server.receivedKeys = [];

    await laptop.save('entries', { ...laptop.unsentRecords[0].latest.record, notes: 'edited' });
    await laptop.synchronize();

    expect(server.receivedKeys).toEqual([]);
  });

  test('retries a 402 once the account is subscribed', async () => {
    await saveNotes(phone, ['a', 'b', 'c']);
    await saveNotes(laptop, ['d']);
    await phone.synchronize();
    await laptop.synchronize();
    expect(laptop.unsentRecords).toMatchObject([{ refusal: { isPaymentRequired: true } }]);

    server.status = 'active';
    await laptop.synchronize();

    expect(listNotes(server.listRecords('entries'))).toEqual(['a', 'b', 'c', 'd']);
  });
});
