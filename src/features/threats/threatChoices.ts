import { foldText } from '@/src/core/text';
import type { Entry } from '@/src/domain/records';
import { findThreatById, findThreatByName } from '@/src/domain/threats';

export interface ThreatChoice {
  /** Null for free text and for register names outside the bundled list. */
  threatId: string | null;
  /** Polish unless typed by the user, because the statutory record prints it. */
  name: string;
}

const RECENT_ENTRY_COUNT = 200;
const RECENT_CHOICE_COUNT = 5;

export function getChoiceKey({ threatId, name }: ThreatChoice): string {
  return threatId ?? `text:${foldText(name)}`;
}

/** Resolves names to choices without repeats. A known threat takes its standard name. */
export function buildChoices(names: readonly string[]): ThreatChoice[] {
  const choices = names.map((name) => {
    const threat = findThreatByName(name);
    return { threatId: threat?.id ?? null, name: threat?.name ?? name };
  });
  return [...new Map(choices.map((choice) => [getChoiceKey(choice), choice])).values()];
}

/** Returns the reasons of the newest treatments, most recent first. `entries` is newest first. */
export function listRecentChoices(entries: readonly Entry[]): ThreatChoice[] {
  const names = entries
    .slice(0, RECENT_ENTRY_COUNT)
    .flatMap(({ treatment }) => [
      findThreatById(treatment?.threatId)?.name,
      ...(treatment?.productLines.map(({ reason }) => reason) ?? []),
    ]);
  return buildChoices(names.flatMap((name) => name || [])).slice(0, RECENT_CHOICE_COUNT);
}
