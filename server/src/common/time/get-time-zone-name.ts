const namesByTimeZone = new Map<string, string>();

/** Returns a name such as "Eastern Time". Names are cached: a formatter is slow to construct. */
export function getTimeZoneName(timeZone: string): string {
  const name = namesByTimeZone.get(timeZone) ?? formatTimeZoneName(timeZone);
  namesByTimeZone.set(timeZone, name);
  return name;
}

function formatTimeZoneName(timeZone: string): string {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longGeneric' });
  return format.formatToParts().find((part) => part.type === 'timeZoneName')?.value ?? timeZone;
}
