export class CalendarExportDto {
  /** The member's private iCal URL, or null if they have none. */
  url: string | null;
}
