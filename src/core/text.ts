const polishCollator = new Intl.Collator('pl', { numeric: true });

/** Compares in Polish alphabetical order, with digit runs as numbers ("K2" before "K10"). */
export function compareText(first: string, second: string): number {
  return polishCollator.compare(first, second);
}

/** Lower-cases and strips diacritics. For precomposed input, indexes stay valid in the result. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ł/g, 'l');
}

export function splitSearchTerms(query: string): string[] {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Returns a key that ignores case, diacritics and repeated whitespace. */
export function normalizeName(name: string): string {
  return splitSearchTerms(name).join(' ');
}

/** True when `text` contains every term of `query`, ignoring case and diacritics. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return splitSearchTerms(query).every((term) => foldedText.includes(term));
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty parts of a secondary line: "Jabłoń · Idared · 2,5 ha". */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function trimToNull(text: string): string | null {
  return text.trim() || null;
}
