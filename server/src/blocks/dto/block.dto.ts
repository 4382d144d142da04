import { PartialType } from '@nestjs/swagger';
import { IsLocalDateTime } from '../../common/validation/time-validators.js';
import { IsId, IsNullable, IsText } from '../../common/validation/value-validators.js';

export class CreateBlockDto {
  @IsLocalDateTime()
  localStart: string;

  /** Exclusive: a whole day ends at 00:00 on the next date. */
  @IsLocalDateTime()
  localEnd: string;

  /** Without it, the block covers every member. */
  @IsNullable()
  @IsId()
  userId?: string | null;

  @IsNullable()
  @IsText({ maxLength: 200 })
  reason?: string | null;
}

export class UpdateBlockDto extends PartialType(CreateBlockDto, { skipNullProperties: false }) {}

export class BlockDto {
  id: string;
  businessId: string;
  userId: string | null;
  start: string;
  end: string;
  localStart: string;
  localEnd: string;
  reason: string | null;
  /** Whether the member may change or remove the block. */
  editable: boolean;
}
