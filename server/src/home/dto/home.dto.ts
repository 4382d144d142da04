import { BookingDto } from '../../bookings/dto/booking.dto.js';
import { ConflictAlertDto } from '../../conflicts/dto/conflict.dto.js';

/** For a guide or mate, each list with a limit holds only the bookings assigned to them. */
export class HomeDto {
  /** The current date in the business time zone. */
  today: string;
  hasTrips: boolean;
  hasHours: boolean;
  /** Paid today and in the six days before. Null without the permission `viewInsights`. */
  revenueLast7Days: number | null;
  pendingCount: number;
  todayBookings: BookingDto[];
  /** The next three confirmed bookings after today. */
  nextBookings: BookingDto[];
  /** The earliest ten. */
  pendingBookings: BookingDto[];
  /** The latest five confirmed bookings that have ended. */
  finishedBookings: BookingDto[];
  /** The next ten bookings whose guide or mate has left the business. Only the owner gets them. */
  unstaffedBookings: BookingDto[];
  /** The next ten bookings whose deposit was requested over 72 hours ago and is still unpaid. */
  overdueDepositBookings: BookingDto[];
  /**
   * Cancelled or overpaid bookings whose guest paid a closed link in the last seven days, until that
   * payment is marked refunded. Only the owner gets them.
   */
  refundDueBookings: BookingDto[];
  conflictAlerts: ConflictAlertDto[];
}
