import { compareText, foldText, normalizeName, splitSearchTerms } from '@/src/core/text';

import diseases from './threatsData/diseases.json';
import pests from './threatsData/pests.json';
import weeds from './threatsData/weeds.json';

export const THREAT_KINDS = ['disease', 'pest', 'weed'] as const;

export type ThreatKind = (typeof THREAT_KINDS)[number];

export interface Threat {
  /** Stored in entries as `threatId`, so it must never change. */
  id: string;
  kind: ThreatKind;
  /** Polish, in lower case as in the register. */
  name: string;
  nameEn: string;
  latinName: string;
  /** Synonyms, misspellings and narrower names that resolve to this threat. */
  otherNames: string[];
  description: string;
  descriptionEn: string;
  /** The id of the collective threat that includes this one, such as `aphids`. */
  groupId?: string;
  /** General names by which the register means this threat, but only in uses for `crop`. */
  host?: { crop: string; registerNames: string[] };
}

export const THREATS: readonly Threat[] = [
  ...diseases.map((threat): Threat => ({ ...threat, kind: 'disease' })),
  ...pests.map((threat): Threat => ({ ...threat, kind: 'pest' })),
  ...weeds.map((threat): Threat => ({ ...threat, kind: 'weed' })),
];

export function listRegisterNames(threat: Threat): string[] {
  return [threat.name, ...threat.otherNames];
}

const threatsById = new Map(THREATS.map((threat) => [threat.id, threat]));
const threatsByName = new Map(
  THREATS.flatMap((threat) =>
    listRegisterNames(threat).map((name) => [normalizeName(name), threat] as const),
  ),
);

export function findThreatById(id: string | null | undefined): Threat | undefined {
  return id ? threatsById.get(id) : undefined;
}

/** Matches a whole name, ignoring case, diacritics and repeated whitespace. */
export function findThreatByName(registerName: string): Threat | undefined {
  return threatsByName.get(normalizeName(registerName));
}

/** Splits a threat cell of the register at the commas and semicolons outside parentheses. */
export function splitThreatNames(cell: string): string[] {
  return cell
    .split(/[,;](?![^()]*\))/)
    .map((name) => name.replace(/\s+/g, ' ').trim().replace(/\.$/, ''))
    .filter(Boolean);
}

export function listGroupMembers(groupId: string): Threat[] {
  return THREATS.filter((threat) => threat.groupId === groupId);
}

export function getThreatName(threat: Threat, language: string): string {
  return language === 'pl' ? threat.name : threat.nameEn;
}

/** Searches every name of a threat. Names in `language` that start with `query` sort first. */
export function searchThreats(query: string, language: string): Threat[] {
  const terms = splitSearchTerms(query);
  const prefix = normalizeName(query);
  const getRank = (threat: Threat): number =>
    foldText(getThreatName(threat, language)).startsWith(prefix) ? 0 : 1;

  return THREATS.filter((threat) => {
    const names = [...listRegisterNames(threat), threat.nameEn, threat.latinName].map(foldText);
    return names.some((name) => terms.every((term) => name.includes(term)));
  }).sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      compareText(getThreatName(first, language), getThreatName(second, language)),
  );
}
