import { applyDecorators } from '@nestjs/common';
import { Transform } from 'class-transformer';
import {
  ArrayMaxSize,
  IsArray,
  IsEmail,
  IsInt,
  IsNotEmpty,
  IsNumber,
  IsOptional,
  IsString,
  IsUUID,
  Length,
  Max,
  MaxLength,
  Min,
  NotContains,
  ValidateIf,
} from 'class-validator';
import {
  normalizeEmail,
  normalizeLine,
  normalizeParagraphs,
  normalizeTags,
} from './normalize-text.js';

/** The largest amount, in minor units, whose price arithmetic stays within safe integers. */
const MAX_AMOUNT = 100_000_000_000;

interface TextOptions {
  maxLength: number;
  allowEmpty?: boolean;
  multiline?: boolean;
}

/** A value of another type is left for the validators to reject. */
export function TransformString(transform: (text: string) => unknown): PropertyDecorator {
  return Transform(({ value }: { value: unknown }) =>
    typeof value === 'string' ? transform(value) : value,
  );
}

function TransformStringList(transform: (texts: string[]) => string[]): PropertyDecorator {
  return Transform(({ value }: { value: unknown }) =>
    Array.isArray(value) && value.every((item) => typeof item === 'string')
      ? transform(value)
      : value,
  );
}

/** The property may be absent, but not null. */
export function IsOmittable(): PropertyDecorator {
  return ValidateIf((_object, value) => value !== undefined);
}

/** The property may be absent or null. A blank string becomes null. */
export function IsNullable(): PropertyDecorator {
  return applyDecorators(
    TransformString((text) => (text.trim() === '' ? null : text)),
    IsOptional(),
  );
}

/** User-entered text, with its white space and line ends normalized. */
export function IsText({ maxLength, allowEmpty, multiline }: TextOptions): PropertyDecorator {
  return applyDecorators(
    TransformString(multiline ? normalizeParagraphs : normalizeLine),
    IsString(),
    ...(allowEmpty ? [] : [IsNotEmpty()]),
    MaxLength(maxLength),
    NotContains('\0', { message: '$property must not contain a NUL character' }),
  );
}

/** A list of short labels. */
export function IsTagList(): PropertyDecorator {
  return applyDecorators(
    TransformStringList(normalizeTags),
    IsArray(),
    ArrayMaxSize(20),
    IsString({ each: true }),
    MaxLength(40, { each: true }),
  );
}

export function IsEmailAddress(): PropertyDecorator {
  return applyDecorators(
    TransformString(normalizeEmail),
    // A quoted local part could carry line breaks into a mail header.
    IsEmail({ blacklisted_chars: '"' }),
  );
}

export function IsPassword(): PropertyDecorator {
  return applyDecorators(IsString(), Length(8, 128));
}

/** A UUID, lower-cased so that it compares equal to the ids that PostgreSQL returns. */
export function IsId(): PropertyDecorator {
  return applyDecorators(
    TransformString((text) => text.toLowerCase()),
    IsUUID('loose'),
  );
}

/** Ordered UUIDs, lower-cased and without repeats. */
export function IsIdList(maxCount: number): PropertyDecorator {
  return applyDecorators(
    TransformStringList((ids) => [...new Set(ids.map((id) => id.toLowerCase()))]),
    IsArray(),
    ArrayMaxSize(maxCount),
    IsUUID('loose', { each: true }),
  );
}

/** Degrees from `-limit` to `limit`. A multipart field carries the number as text. */
export function IsDegrees(limit: number): PropertyDecorator {
  return applyDecorators(
    TransformString((text) => (text.trim() === '' ? text : Number(text))),
    IsNumber(),
    Min(-limit),
    Max(limit),
  );
}

export function IsIntInRange(minimum: number, maximum: number): PropertyDecorator {
  return applyDecorators(IsInt(), Min(minimum), Max(maximum));
}

/** An amount of money in minor units. */
export function IsAmount(minimum: number = 0): PropertyDecorator {
  return IsIntInRange(minimum, MAX_AMOUNT);
}
