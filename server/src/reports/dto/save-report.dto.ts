import { ArrayNotEmpty, IsArray, IsBoolean, IsIn } from 'class-validator';
import { IsLocalDate } from '../../common/validation/time-validators.js';
import {
  IsDegrees,
  IsIdList,
  IsNullable,
  IsOmittable,
  IsTagList,
  IsText,
} from '../../common/validation/value-validators.js';
import { REPORT_TARGETS, type ReportTarget } from './report.dto.js';

export class SaveReportDto {
  @IsText({ maxLength: 150, allowEmpty: true })
  title: string;

  @IsLocalDate()
  date: string;

  /** At most 200 KB and 50 levels of nesting. Markup outside the allow-list is removed. */
  @IsText({ maxLength: 2 ** 20, allowEmpty: true, multiline: true })
  bodyHtml: string;

  @IsTagList()
  species: string[];

  @IsIdList(20)
  photoIds: string[];

  @IsNullable()
  @IsDegrees(90)
  lat?: number | null;

  @IsNullable()
  @IsDegrees(180)
  lng?: number | null;

  @IsNullable()
  @IsText({ maxLength: 300 })
  conditions?: string | null;

  /** Without it, the targets are unchanged. */
  @IsOmittable()
  @IsIn(REPORT_TARGETS, { each: true })
  @IsArray()
  targets?: ReportTarget[];

  /** Autosave sets it: a published report is then a 409, so unfinished edits never go live. */
  @IsOmittable()
  @IsBoolean()
  draftOnly?: boolean;
}

export class PublishReportDto {
  @IsIn(REPORT_TARGETS, { each: true })
  @ArrayNotEmpty()
  targets: ReportTarget[];
}
