import type { Entitlement } from '@/src/domain/records';

import type { SyncedRecord } from './syncedRecords';

export interface SyncPage {
  records: SyncedRecord[];
  entitlement: Entitlement;
  nextSince: string;
  hasMore: boolean;
  remainingCount: number;
  /** This page starts a listing of every record that the server has. */
  isFullResync: boolean;
  /** The server was restored from a backup, so the listing may lack acknowledged writes. */
  isServerRestored: boolean;
}

/** The server's reason for a 4xx response that a repeated request would also get. */
export interface Refusal {
  code: string;
  isPaymentRequired: boolean;
}

export type PushResult = { winner: SyncedRecord } | { refusal: Refusal };

/** Both methods reject on a failure that is worth retrying: no connection, timeout, 429, 5xx. */
export interface SyncTransport {
  pullPage(since: string | null): Promise<SyncPage>;
  pushRecord(synced: SyncedRecord): Promise<PushResult>;
}
