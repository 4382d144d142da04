/**
 * Arithmetic on the API's local values: dates (`2027-03-12`), date-times (`2027-03-12T07:00`) and
 * months (`2027-03`). They sort as strings. They are parsed as UTC, so that the device's own zone
 * and daylight saving never shift them.
 */
import { utc } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { addMonths } from 'date-fns/addMonths';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';

export interface LocalRange {
  localStart: string;
  /** Exclusive. */
  localEnd: string;
}

export function parseLocal(value: string): Date {
  return parseISO(value, { in: utc });
}

export function getDatePart(localTime: string): string {
  return localTime.slice(0, 10);
}

export function getTimePart(localTime: string): string {
  return localTime.slice(11, 16);
}

export function getMonthPart(date: string): string {
  return date.slice(0, 7);
}

export function shiftDate(date: string, dayCount: number): string {
  return getDatePart(addDays(parseLocal(date), dayCount).toISOString());
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonthPart(addMonths(parseLocal(month), monthCount).toISOString());
}

export function shiftTime(localTime: string, minuteCount: number): string {
  return addMinutes(parseLocal(localTime), minuteCount).toISOString().slice(0, 16);
}

export function countMinutes({ localStart, localEnd }: LocalRange): number {
  return differenceInMinutes(parseLocal(localEnd), parseLocal(localStart));
}

export function listDates(startDate: string, dayCount: number): string[] {
  return Array.from({ length: dayCount }, (_, index) => shiftDate(startDate, index));
}

export function listMonths(startDate: string, endDate: string): string[] {
  const months = eachMonthOfInterval({ start: parseLocal(startDate), end: parseLocal(endDate) });
  return months.map((month) => getMonthPart(month.toISOString()));
}

/** Weeks start on Sunday. */
export function getWeekStart(date: string): string {
  return shiftDate(date, -parseLocal(date).getUTCDay());
}

export function getMonthDates(month: string): { startDate: string; endDate: string } {
  return {
    startDate: `${month}-01`,
    endDate: getDatePart(endOfMonth(parseLocal(month)).toISOString()),
  };
}

/** Returns the range that covers whole days, from `startDate` to `endDate` inclusive. */
export function getDayRange(startDate: string, endDate: string = startDate): LocalRange {
  return { localStart: `${startDate}T00:00`, localEnd: `${shiftDate(endDate, 1)}T00:00` };
}

/** For a range whose start moves: a single date stays one, and the end never precedes the start. */
export function getAdjustedEndDate(
  startDate: string,
  endDate: string,
  nextStartDate: string,
): string {
  return endDate === startDate || endDate < nextStartDate ? nextStartDate : endDate;
}

export function coversWholeDays({ localStart, localEnd }: LocalRange): boolean {
  return getTimePart(localStart) === '00:00' && getTimePart(localEnd) === '00:00';
}

export function coversDate(range: LocalRange, date: string): boolean {
  const day = getDayRange(date);
  return range.localStart <= day.localStart && range.localEnd >= day.localEnd;
}

export function areOverlapping(first: LocalRange, second: LocalRange): boolean {
  return first.localStart < second.localEnd && second.localStart < first.localEnd;
}

/** Returns `07:00` for 7. */
export function convertHourToTime(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Converts an instant that is not part of the schedule, such as `paidAt`, to a local date-time. */
export function convertToLocalTime(instant: string | number, timeZone: string): string {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formattersByTimeZone.set(timeZone, formatter);
  // 03/12/2027, 07:00
  const [month, day, year, hour, minute] = formatter.format(new Date(instant)).split(/\D+/);
  return `${year}-${month}-${day}T${hour}:${minute}`;
}
