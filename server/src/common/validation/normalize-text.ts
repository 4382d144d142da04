// Text copied from a contact card or a web page carries these. Joiners stay, because emoji need them.
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\u2060\p{Bidi_Control}]/gu;

export function normalizeLine(text: string): string {
  return text.toWellFormed().replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/\s+/g, ' ').trim();
}

export function normalizeParagraphs(text: string): string {
  return text.toWellFormed().replace(/\r\n?/g, '\n').trim();
}

export function normalizeEmail(text: string): string {
  return normalizeLine(text).toLowerCase();
}

/** Removes blank entries and case-insensitive repeats. */
export function normalizeTags(tags: string[]): string[] {
  const lines = tags.map(normalizeLine).filter((tag) => tag !== '');
  const firstSpellings = new Map<string, string>();
  for (const tag of lines) {
    if (!firstSpellings.has(tag.toLowerCase())) firstSpellings.set(tag.toLowerCase(), tag);
  }
  return [...firstSpellings.values()];
}
