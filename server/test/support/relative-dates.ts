function findMiddayZone() {
  const utcHour = new Date().getUTCHours();
  if (utcHour < 8) return { id: 'Asia/Tokyo', offset: '+09:00' };
  if (utcHour < 16) return { id: 'Africa/Lagos', offset: '+01:00' };
  return { id: 'America/Phoenix', offset: '-07:00' };
}

/**
 * A zone without daylight saving in which it is now between 09:00 and 17:00. Tests that depend on
 * the current date use it, so that they never run across midnight.
 */
export const MIDDAY_ZONE = findMiddayZone();

/** Returns the date `dayOffset` days from today in MIDDAY_ZONE. */
export function getRelativeDate(dayOffset: number) {
  const instant = new Date(Date.now() + dayOffset * 86_400_000);
  return instant.toLocaleDateString('sv-SE', { timeZone: MIDDAY_ZONE.id });
}
