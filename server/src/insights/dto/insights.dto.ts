import { ApiPropertyOptional } from '@nestjs/swagger';
import { Type } from 'class-transformer';
import { IsIn } from 'class-validator';
import { IsIntInRange } from '../../common/validation/value-validators.js';

const PERIOD_LENGTHS = [30, 90, 365];

export class InsightsQueryDto {
  /** The period ends with today, in the business time zone. */
  @ApiPropertyOptional({ enum: PERIOD_LENGTHS })
  @Type(() => Number)
  @IsIn(PERIOD_LENGTHS)
  periodDays: number = 30;
}

export class TotalsDto {
  /** Confirmed and completed bookings, by the day on which they were made. */
  bookingCount: number;
  /** Paid payments in minor units, by the day on which they were paid. */
  revenue: number;
}

export class TripTotalsDto extends TotalsDto {
  tripId: string;
  title: string;
}

export class SourceCountsDto {
  publicSite: number;
  appQuick: number;
  external: number;
}

export class InsightsDto extends TotalsDto {
  periodDays: number;
  startDate: string;
  endDate: string;
  /** The totals of the equally long period before `startDate`. */
  previous: TotalsDto;
  /** The trips with a booking or revenue in the period, highest revenue first. */
  trips: TripTotalsDto[];
  /** `bookingCount`, split by source. */
  sourceCounts: SourceCountsDto;
  reportViews: number;
  reportShares: number;
  /** The years from the first booking or payment to the last, latest first. */
  exportYears: number[];
}

export class ExportQueryDto {
  @IsIn(['payments', 'bookings'])
  kind: 'payments' | 'bookings';

  /** In the business time zone. It selects payments by `paidAt`, and bookings by `start`. */
  @Type(() => Number)
  @IsIntInRange(2000, 2199)
  year: number;
}

export class ExportDto {
  fileName: string;
  /** Without the header row. */
  rowCount: number;
  /** CSV text that starts with a byte order mark. */
  content: string;
}
