import { applyDecorators } from '@nestjs/common';
import { Transform } from 'class-transformer';
import { ArrayMaxSize, IsArray, IsUUID } from 'class-validator';

/** Ordered photo ids, lower-cased and without repeats. */
export function IsPhotoIdList(maxCount: number): PropertyDecorator {
  return applyDecorators(
    Transform(({ value }: { value: unknown }) =>
      Array.isArray(value) && value.every((id) => typeof id === 'string')
        ? [...new Set(value.map((id) => id.toLowerCase()))]
        : value,
    ),
    IsArray(),
    ArrayMaxSize(maxCount),
    IsUUID('loose', { each: true }),
  );
}
