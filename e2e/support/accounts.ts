/** Accounts and records created through the real API. */
import { randomUUID } from 'node:crypto';

import type { Entitlement, Profile, RecordKind, RecordsByKind } from '../../src/domain/records';
import { buildProfile } from '../../test/factories';
import { API_URL } from './environment';

export interface Account {
  email: string;
  token?: string;
}

export type Records = { [Kind in RecordKind]?: RecordsByKind[Kind][] };

export interface AccountOptions {
  profile?: Partial<Profile>;
  /** `active` by default. */
  status?: Entitlement['status'];
  records?: Records;
}

// A record follows the records that it references.
const UPLOAD_ORDER: RecordKind[] = ['plots', 'products', 'contractors', 'purchases', 'entries'];

export async function callApi(method: string, path: string, body?: unknown, token?: string) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

export function createEmail(): string {
  return `sad-${randomUUID().slice(0, 8)}@example.com`;
}

export async function readSignInCode(email: string): Promise<string> {
  return (await callApi('GET', `/dev/mailbox?email=${encodeURIComponent(email)}`)).code;
}

export async function putRecords({ token }: Account, records: Records): Promise<void> {
  for (const kind of UPLOAD_ORDER) {
    for (const record of records[kind] ?? []) {
      await callApi('PUT', `/${kind}/${record.id}`, record, token);
    }
  }
}

export async function setEntitlementStatus({ token }: Account, status: Entitlement['status']) {
  await callApi('PUT', '/dev/entitlement', { status }, token);
}

/** Returns the first page of the account's records, as the server holds them. */
export function pullRecords({ token }: Account) {
  return callApi('GET', '/sync', undefined, token);
}

/** Creates a new account that has finished onboarding: a subscribed professional by default. */
export async function createAccount({
  profile,
  status = 'active',
  records = {},
}: AccountOptions = {}): Promise<Account> {
  const email = createEmail();
  await callApi('POST', '/auth/code', { email });
  const { token } = await callApi('POST', '/auth/verify', {
    email,
    code: await readSignInCode(email),
  });
  const account = { email, token };
  await callApi('PUT', '/profile', buildProfile(profile), token);
  if (status !== 'trial') await setEntitlementStatus(account, 'active');
  await putRecords(account, records);
  if (status === 'expired') await setEntitlementStatus(account, status);
  return account;
}

/** The seeded demo farm. Tests share it, so they must not change it. */
export function getDemoAccount(): Account {
  return { email: 'pro@example.com' };
}
