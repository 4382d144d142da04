export class SlotDto {
  /** In the business time zone, such as `2027-03-12T07:00`. */
  localStart: string;
}

export class SlotListDto {
  slots: SlotDto[];
}

export class NextOpenDateDto {
  tripId: string;
  title: string;
  nextOpenDate: string | null;
}

export class AvailabilityPreviewDto {
  /** The length of the period that `openTimeCount` covers, from today. */
  dayCount: number;
  /** Distinct start times at which at least one trip can be booked. */
  openTimeCount: number;
  /** One entry per active trip. */
  trips: NextOpenDateDto[];
}

export class OpenWindowDto {
  date: string;
  start: string;
  /** `24:00` is the end of the date. */
  end: string;
}

/** A member's open hours, after date overrides. */
export class MemberHoursDto {
  userId: string;
  windows: OpenWindowDto[];
}
