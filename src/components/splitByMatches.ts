import { foldText, splitSearchTerms } from '@/src/core/text';

export interface TextPart {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into runs inside and outside the terms of `query`, ignoring case and diacritics. */
export function splitByMatches(text: string, query: string): TextPart[] {
  const composedText = text.normalize('NFC');
  const foldedText = foldText(composedText);
  const matchedIndexes = new Set<number>();
  for (const term of splitSearchTerms(query)) {
    const start = foldedText.indexOf(term);
    if (start < 0) continue;
    for (let index = start; index < start + term.length; index += 1) matchedIndexes.add(index);
  }

  const parts: TextPart[] = [];
  for (let index = 0; index < composedText.length; index += 1) {
    const isMatch = matchedIndexes.has(index);
    const lastPart = parts.at(-1);
    if (lastPart?.isMatch === isMatch) lastPart.text += composedText.charAt(index);
    else parts.push({ text: composedText.charAt(index), isMatch });
  }
  return parts;
}
