import ICAL from 'ical.js';
import { SyncError } from '../sync-error.js';

export interface Property {
  /** Lower case, like the keys of `parameters`. */
  name: string;
  parameters: Partial<Record<string, string>>;
  value: string;
}

export interface Component {
  name: string;
  properties: Property[];
  children: Component[];
}

const BOUNDARY_PATTERN = /^(BEGIN|END):(V[A-Z]+|STANDARD|DAYLIGHT|X-[A-Z-]+)$/i;
// Only the properties that affect busy time are parsed, so a defect in any other one is harmless.
const PROPERTY_PATTERN =
  /^(UID|SEQUENCE|STATUS|TRANSP|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|FREEBUSY|TZID|TZOFFSETFROM|TZOFFSETTO|X-WR-TIMEZONE|X-WR-CALNAME)[;:]|^ATTENDEE;.*PARTSTAT=DECLINED/i;
// A line of an unescaped description, such as "Duration: 4 hours".
const PROSE_PATTERN = /^[A-Za-z][a-z]+:(\s|$)/;
// Without value types, ical.js leaves each value as written, instead of misreading a malformed one.
const UNTYPED_DESIGN = { value: {}, param: {}, property: {}, propertyGroups: false };

function parseProperty(line: string): Property {
  try {
    const [name, parameters, , value] = ICAL.parse.property(line, UNTYPED_DESIGN) as [
      string,
      Property['parameters'],
      string,
      string,
    ];
    return { name, parameters, value: value.trim() };
  } catch {
    throw new SyncError('INVALID_TIME', line);
  }
}

function unfoldLines(text: string): string[] {
  return text
    .replaceAll('\0', '')
    .replace(/\r*\n|\r+/g, '\n')
    .replace(/\n[ \t]/g, '')
    .split('\n')
    .map((line) => line.trim());
}

/** Returns the VCALENDAR components of a feed, or throws unless every component is complete. */
export function parseComponents(text: string): Component[] {
  const lines = unfoldLines(text.trim());
  if (lines[0]?.toUpperCase() !== 'BEGIN:VCALENDAR') throw new SyncError('NOT_A_CALENDAR');

  const calendars: Component[] = [];
  const openComponents: Component[] = [];
  for (const line of lines) {
    const [, keyword, name = ''] = BOUNDARY_PATTERN.exec(line.toLowerCase()) ?? [];
    const parent = openComponents.at(-1);
    if (keyword === 'begin') {
      if ((name === 'vcalendar') !== (parent === undefined)) throw new SyncError('INCOMPLETE');
      const component = { name, properties: [], children: [] };
      (parent?.children ?? calendars).push(component);
      openComponents.push(component);
    } else if (keyword === 'end') {
      if (openComponents.pop()?.name !== name) throw new SyncError('INCOMPLETE');
    } else if (PROPERTY_PATTERN.test(line) && !PROSE_PATTERN.test(line)) {
      parent?.properties.push(parseProperty(line));
    }
  }
  if (openComponents.length > 0) throw new SyncError('INCOMPLETE');
  return calendars;
}

export function findProperty(component: Component, name: string): Property | undefined {
  return component.properties.find((property) => property.name === name);
}

/** Omits a property without a value, which some generators write for "none". */
export function listProperties(component: Component, name: string): Property[] {
  return component.properties.filter((property) => property.name === name && property.value);
}

/** Returns one property per entry of comma-separated values, such as those of EXDATE. */
export function listValues(component: Component, name: string): Property[] {
  return listProperties(component, name)
    .flatMap((property) =>
      property.value.split(',').map((value) => ({ ...property, value: value.trim() })),
    )
    .filter(({ value }) => value !== '');
}

export function listChildren(component: Component, name: string): Component[] {
  return component.children.filter((child) => child.name === name);
}
