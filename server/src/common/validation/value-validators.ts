import { applyDecorators } from '@nestjs/common';
import { Transform } from 'class-transformer';
import {
  ArrayMaxSize,
  IsArray,
  IsEmail,
  IsInt,
  IsNotEmpty,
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

/** The largest amount, in minor units, whose price arithmetic stays within safe integers. */
const MAX_AMOUNT = 100_000_000_000;

interface TextOptions {
  maxLength: number;
  allowEmpty?: boolean;
  multiline?: boolean;
}

function transformString(transform: (text: string) => string | null): PropertyDecorator {
  return Transform(({ value }: { value: unknown }) =>
    typeof value === 'string' ? transform(value) : value,
  );
}

function normalizeLine(text: string): string {
  return text.toWellFormed().replace(/\s+/g, ' ').trim();
}

function normalizeParagraphs(text: string): string {
  return text.toWellFormed().replace(/\r\n?/g, '\n').trim();
}

function normalizeTags(tags: string[]): string[] {
  const lines = tags.map(normalizeLine).filter((tag) => tag !== '');
  const firstSpellings = new Map<string, string>();
  for (const tag of lines) {
    if (!firstSpellings.has(tag.toLowerCase())) firstSpellings.set(tag.toLowerCase(), tag);
  }
  return [...firstSpellings.values()];
}

/** The property may be absent, but not null. */
export function IsOmittable(): PropertyDecorator {
  return ValidateIf((_object, value) => value !== undefined);
}

/** The property may be absent or null. A blank string becomes null. */
export function IsNullable(): PropertyDecorator {
  return applyDecorators(
    transformString((text) => (text.trim() === '' ? null : text)),
    IsOptional(),
  );
}

/** User-entered text, with its white space and line ends normalized. */
export function IsText({ maxLength, allowEmpty, multiline }: TextOptions): PropertyDecorator {
  return applyDecorators(
    transformString(multiline ? normalizeParagraphs : normalizeLine),
    IsString(),
    ...(allowEmpty ? [] : [IsNotEmpty()]),
    MaxLength(maxLength),
    NotContains('\0', { message: '$property must not contain a NUL character' }),
  );
}

/** A list of short labels. Blank entries and case-insensitive repeats are removed. */
export function IsTagList(): PropertyDecorator {
  return applyDecorators(
    Transform(({ value }: { value: unknown }) =>
      Array.isArray(value) && value.every((tag) => typeof tag === 'string')
        ? normalizeTags(value)
        : value,
    ),
    IsArray(),
    ArrayMaxSize(20),
    IsString({ each: true }),
    MaxLength(40, { each: true }),
  );
}

export function IsEmailAddress(): PropertyDecorator {
  return applyDecorators(
    transformString((text) => text.toWellFormed().trim().toLowerCase()),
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
    transformString((text) => text.toLowerCase()),
    IsUUID('loose'),
  );
}

export function IsIntInRange(minimum: number, maximum: number): PropertyDecorator {
  return applyDecorators(IsInt(), Min(minimum), Max(maximum));
}

/** An amount of money in minor units. */
export function IsAmount(minimum: number = 0): PropertyDecorator {
  return IsIntInRange(minimum, MAX_AMOUNT);
}
