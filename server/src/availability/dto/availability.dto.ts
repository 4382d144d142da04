import { applyDecorators } from '@nestjs/common';
import { Type } from 'class-transformer';
import {
  ArrayMaxSize,
  IsArray,
  IsBoolean,
  IsObject,
  ValidateIf,
  ValidateNested,
} from 'class-validator';
import { IsLocalDate, IsTimeOfDay } from '../../common/validation/time-validators.js';
import { IsId, IsIntInRange, IsOmittable } from '../../common/validation/value-validators.js';

const MAX_WINDOWS_PER_DAY = 12;

function IsWindowList(itemClass: typeof TimeWindowDto, maxSize: number): PropertyDecorator {
  return applyDecorators(
    IsArray(),
    ArrayMaxSize(maxSize),
    IsObject({ each: true }),
    ValidateNested({ each: true }),
    Type(() => itemClass),
  );
}

export class TimeWindowDto {
  @IsTimeOfDay()
  start: string;

  /** `24:00` is the end of the day. */
  @ValidateIf((_window, end) => end !== '24:00')
  @IsTimeOfDay()
  end: string;
}

export class AvailabilityRuleDto extends TimeWindowDto {
  /** 0 is Sunday. */
  @IsIntInRange(0, 6)
  weekday: number;
}

export class HoursTargetDto {
  /** Whose hours; the caller's by default. The owner's hours are the business's. */
  @IsOmittable()
  @IsId()
  userId?: string;
}

/** An omitted property keeps its value. Only the owner may send the four booking settings. */
export class SaveAvailabilityDto extends HoursTargetDto {
  /** Replaces the whole week. */
  @IsOmittable()
  @IsWindowList(AvailabilityRuleDto, 7 * MAX_WINDOWS_PER_DAY)
  rules?: AvailabilityRuleDto[];

  @IsOmittable()
  @IsBoolean()
  instantBook?: boolean;

  @IsOmittable()
  @IsIntInRange(0, 1440)
  bufferMinutes?: number;

  @IsOmittable()
  @IsIntInRange(0, 2160)
  minNoticeHours?: number;

  @IsOmittable()
  @IsIntInRange(1, 540)
  maxAdvanceDays?: number;
}

export class HoursDateDto extends HoursTargetDto {
  @IsLocalDate()
  date: string;
}

export class OverrideRangeDto extends HoursTargetDto {
  @IsLocalDate()
  startDate: string;

  /** Inclusive. */
  @IsLocalDate()
  endDate: string;
}

export class SaveDateOverrideDto extends OverrideRangeDto {
  /** The hours of each date in the range. An empty list closes the dates. */
  @IsWindowList(TimeWindowDto, MAX_WINDOWS_PER_DAY)
  windows: TimeWindowDto[];
}

export class BookingCountDto {
  /** Pending and confirmed bookings on the dates. An override cancels none of them. */
  bookingCount: number;
}

export class DateOverrideDto extends BookingCountDto {
  id: string;
  startDate: string;
  endDate: string;
  windows: TimeWindowDto[];
}

export class BookingSettingsDto {
  instantBook: boolean;
  bufferMinutes: number;
  minNoticeHours: number;
  maxAdvanceDays: number;
}

export class AvailabilityDto extends BookingSettingsDto {
  rules: AvailabilityRuleDto[];
  /** The overrides that have not ended, by start date. */
  overrides: DateOverrideDto[];
}
