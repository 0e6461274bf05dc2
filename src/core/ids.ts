import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export function createId(): string {
  return randomUUID();
}

/** Returns a version 8 UUID that every device computes identically from `name`. */
export async function deriveId(name: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, name);
  return digest.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*$/, '$1-$2-8$3-8$4-$5');
}
