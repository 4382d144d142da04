import type { Business } from '@/types/models';
import { formatTime } from '@/utils/formatTime';
import { convertToLocalTime, countMinutes, shiftTime } from '@/utils/localTime';

type BusinessSettings = Pick<Business, 'slug' | 'timeZone' | 'currency'>;

export interface ChangeEffect {
  /** Completes "Change the …". */
  subject: string;
  message: string;
}

const EXAMPLE_START = '2000-01-01T07:00';

function describeTimeZoneChange(currentZone: string, newZone: string): string {
  const now = Date.now();
  const offsetMinutes = countMinutes({
    localStart: convertToLocalTime(now, currentZone),
    localEnd: convertToLocalTime(now, newZone),
  });
  const shiftedStart = shiftTime(EXAMPLE_START, offsetMinutes);
  return (
    'Bookings and blocks aren’t moved, but you and your guests see them in the new time zone: ' +
    `a trip at ${formatTime(EXAMPLE_START)} today shows as ${formatTime(shiftedStart)}. ` +
    'Weekly hours and departure times keep their clock times.'
  );
}

/** Explains, in the user's words, the changes that affect existing links, bookings or prices. */
export function listChangeEffects(
  current: BusinessSettings,
  revised: BusinessSettings,
): ChangeEffect[] {
  const effects: ChangeEffect[] = [];
  if (revised.slug !== current.slug) {
    effects.push({
      subject: 'website address',
      message: `Your website’s link will end in “${revised.slug}”. Links that you’ve already shared stop working. Guests’ booking links still work.`,
    });
  }
  if (revised.timeZone !== current.timeZone) {
    effects.push({
      subject: 'time zone',
      message: describeTimeZoneChange(current.timeZone, revised.timeZone),
    });
  }
  if (revised.currency !== current.currency) {
    effects.push({
      subject: 'currency',
      message: `Trip prices aren’t converted: 400 ${current.currency} becomes 400 ${revised.currency}.`,
    });
  }
  return effects;
}
