/** Something that occupies an assignee's time. */
export class ConflictDto {
  /** A booking or block that the member may not see is reported as `busy`. */
  kind: 'booking' | 'block' | 'busy';
  /** The id of the booking or block. */
  id: string | null;
  /** The guest's name, the block's reason or the calendar's name. */
  title: string | null;
  tripId: string | null;
  userId: string;
  localStart: string;
  localEnd: string;
}

/** A block or busy time that landed on an existing booking. */
export class ConflictAlertDto {
  id: string;
  bookingId: string;
  guestName: string;
  /** The booking's start. */
  localStart: string;
  conflict: ConflictDto;
}
