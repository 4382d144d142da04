import { Type } from 'class-transformer';
import { IsIntInRange, IsOmittable, IsText } from '../validation/value-validators.js';

export const DEFAULT_PAGE_SIZE = 30;

export class PageQueryDto {
  /** The `nextCursor` of the previous page. */
  @IsOmittable()
  @IsText({ maxLength: 4000 })
  cursor?: string;

  /** Page size, from 1 to 100. The default is 30. */
  @IsOmittable()
  @Type(() => Number)
  @IsIntInRange(1, 100)
  limit?: number;
}

export class SearchPageQueryDto extends PageQueryDto {
  @IsOmittable()
  @IsText({ maxLength: 200, allowEmpty: true })
  search?: string;
}
