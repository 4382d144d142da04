import { IntersectionType } from '@nestjs/swagger';
import { ValidateIf } from 'class-validator';
import { PageQueryDto } from '../../common/dto/page-query.dto.js';
import { IsLocalDate } from '../../common/validation/time-validators.js';
import { IsId, IsOmittable } from '../../common/validation/value-validators.js';

function hasDateBound({ startDate, endDate }: PhotoFilterDto): boolean {
  return startDate !== undefined || endDate !== undefined;
}

export class PhotoFilterDto {
  @IsOmittable()
  @IsId()
  tripId?: string;

  /** First local date, inclusive. Requires `endDate`. */
  @ValidateIf(hasDateBound)
  @IsLocalDate()
  startDate?: string;

  /** Last local date, inclusive. The range covers at most 100 days. */
  @ValidateIf(hasDateBound)
  @IsLocalDate()
  endDate?: string;
}

export class ListPhotosQueryDto extends IntersectionType(PhotoFilterDto, PageQueryDto) {}
