import { enUS } from 'date-fns/locale/en-US';

const NO_BREAK_SPACE = '\u00A0';

/** `1 guest`, `4 guests` */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Replaces spaces with no-break spaces, so that a line never breaks inside `text`. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

export function allowWrapping(text: string): string {
  return text.replaceAll(NO_BREAK_SPACE, ' ');
}

/** `4 guests`, on one line. */
export function formatGuestCount(count: number): string {
  return preventWrapping(formatCount(count, 'guest'));
}

/** `3rd trip` */
export function formatTripNumber(tripNumber: number): string {
  return `${enUS.localize.ordinalNumber(tripNumber)}${NO_BREAK_SPACE}trip`;
}

/** Joins the parts that are present: `Half-Day Inshore · 4 guests`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? name;
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  return outerWords.map((word) => [...word][0]?.toUpperCase()).join('');
}

/** Removes case, accents and apostrophes, and reduces separators to single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/[\s_/.,-]+/g, ' ')
    .trim();
}
