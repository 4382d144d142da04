import { applyDecorators } from '@nestjs/common';
import { IsISO8601, Matches, type ValidationOptions } from 'class-validator';

const DATE_PATTERN = String.raw`2[01]\d\d-\d\d-\d\d`;
const TIME_PATTERN = String.raw`([01]\d|2[0-3]):[0-5]\d`;
const SECONDS_AND_OFFSET_PATTERN = String.raw`(:[0-5]\d(\.\d{1,9})?)?(Z|[+-]${TIME_PATTERN})`;

function matchCalendarValue(pattern: string, description: string): PropertyDecorator {
  const message = `$property must be ${description}, in the years 2000 to 2199`;
  return applyDecorators(
    Matches(new RegExp(`^${pattern}$`), { message }),
    IsISO8601({ strict: true }, { message }),
  );
}

export function IsLocalDate(): PropertyDecorator {
  return matchCalendarValue(DATE_PATTERN, 'a date such as 2027-03-12');
}

export function IsLocalDateTime(): PropertyDecorator {
  return matchCalendarValue(
    `${DATE_PATTERN}T${TIME_PATTERN}`,
    'a local time such as 2027-03-12T07:00',
  );
}

export function IsInstant(): PropertyDecorator {
  return matchCalendarValue(
    `${DATE_PATTERN}T${TIME_PATTERN}${SECONDS_AND_OFFSET_PATTERN}`,
    'a timestamp such as 2027-03-12T12:00:00Z',
  );
}

export function IsTimeOfDay(options?: ValidationOptions): PropertyDecorator {
  return Matches(new RegExp(`^${TIME_PATTERN}$`), {
    message: '$property must be a time of day such as 06:00',
    ...options,
  });
}
