import { IsLocalDate } from '../validation/time-validators.js';

export class DateRangeQueryDto {
  /** First local date, inclusive. */
  @IsLocalDate()
  startDate: string;

  /** Last local date, inclusive. The range covers at most 100 days. */
  @IsLocalDate()
  endDate: string;
}
