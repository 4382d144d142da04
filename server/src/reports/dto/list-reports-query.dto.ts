import { IsIn } from 'class-validator';
import { SearchPageQueryDto } from '../../common/dto/page-query.dto.js';
import { IsOmittable } from '../../common/validation/value-validators.js';
import { REPORT_STATUSES, type ReportStatus } from './report.dto.js';

export class ListReportsQueryDto extends SearchPageQueryDto {
  /** `published` is sorted by first publication, any other list by last change; latest first. */
  @IsOmittable()
  @IsIn(REPORT_STATUSES)
  status?: ReportStatus;
}
