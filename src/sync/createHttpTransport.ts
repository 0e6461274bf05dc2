import { buildAuthorizationHeaders } from '@/src/api/configureApiClient';
import { getApiErrorCode, getApiErrorStatus } from '@/src/api/errors';
import {
  pullChanges,
  putContractor,
  putEntry,
  putPlot,
  putProduct,
  putProfile,
  putPurchase,
} from '@/src/api/generated/sdk.gen';

import { RECORD_KINDS, type SyncedRecord } from './syncedRecords';
import type { SyncTransport } from './transport';

/** A page holds hundreds of records, which a weak signal cannot carry in the usual 10 s. */
const PULL_TIMEOUT_MS = 60_000;

/** These say nothing about the record: 401 ends the session, and the others pass with time. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

interface RequestOptions {
  headers: { Authorization: string };
  signal: AbortSignal;
}

function sendRecord(
  { kind, record }: SyncedRecord,
  options: RequestOptions,
): Promise<{ data: SyncedRecord['record'] }> {
  const path = { id: record.id };
  switch (kind) {
    case 'entries':
      return putEntry({ ...options, path, body: record });
    case 'plots':
      return putPlot({ ...options, path, body: record });
    case 'products':
      return putProduct({ ...options, path, body: record });
    case 'purchases':
      return putPurchase({ ...options, path, body: record });
    case 'contractors':
      return putContractor({ ...options, path, body: record });
    case 'profile':
      return putProfile({ ...options, body: record });
  }
}

/** The transport keeps its own `token`, so an outbox can never reach another account. */
export function createHttpTransport(token: string, signal: AbortSignal): SyncTransport {
  const options = { headers: buildAuthorizationHeaders(token), signal };

  return {
    async pullPage(since) {
      const { data } = await pullChanges({
        ...options,
        query: since === null ? {} : { since },
        timeout: PULL_TIMEOUT_MS,
      });
      const records = RECORD_KINDS.flatMap((kind) =>
        data[kind].map((record) => ({ kind, record }) as SyncedRecord),
      );
      if (data.profile) records.push({ kind: 'profile', record: data.profile });
      const { entitlement, nextSince, hasMore, remainingCount, isFullResync, isServerRestored } =
        data;
      return {
        records,
        entitlement,
        nextSince,
        hasMore,
        remainingCount,
        isFullResync,
        isServerRestored,
      };
    },

    async pushRecord(synced) {
      try {
        const { data } = await sendRecord(synced, options);
        // The sign-in page of a public Wi-Fi network answers any request with status 200.
        if (typeof data.updatedAt !== 'string') throw new Error('PUT response is not a record');
        return { winner: { kind: synced.kind, record: data } as SyncedRecord };
      } catch (error) {
        const status = getApiErrorStatus(error) ?? 0;
        if (status < 400 || status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status))
          throw error;
        return { refusal: { code: getApiErrorCode(error), isPaymentRequired: status === 402 } };
      }
    },
  };
}
