import { MemberHoursDto } from '../../availability/dto/slot.dto.js';
import { BlockDto } from '../../blocks/dto/block.dto.js';
import { BookingDto } from '../../bookings/dto/booking.dto.js';

/** A member's time that is taken outside this business: by a calendar event or another business. */
export class BusyTimeDto {
  id: string;
  userId: string;
  /** Like `externalId` and `sourceName`, it is shown only to the calendar's owner. */
  sourceId: string | null;
  externalId: string | null;
  sourceName: string | null;
  start: string;
  end: string;
  localStart: string;
  localEnd: string;
  allDay: boolean;
}

export class CalendarDto {
  /** Every booking that overlaps the dates, except cancelled ones. */
  bookings: BookingDto[];
  blocks: BlockDto[];
  busyTimes: BusyTimeDto[];
  /** One entry per member who takes public bookings. Empty until the business has hours. */
  hours: MemberHoursDto[];
}
