import { buildEntry } from '../factories';

/** Saves `record` on `sender`, syncs both devices, and returns the version that `sender` holds. */
export async function saveAndShare(sender, receiver, kind, record) {
  await sender.save(kind, record);
  await sender.synchronize();
  await receiver.synchronize();
  return sender.replica.view.get(kind, record.id);
}

export async function saveNotes(device, notesList) {
  for (const notes of notesList) await device.save('entries', buildEntry({ notes }));
}

export function listNotes(entries) {
  return entries.map((entry) => entry.notes).sort();
}
