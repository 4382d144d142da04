import { Type } from 'class-transformer';
import { IsLocalDateTime } from '../../common/validation/time-validators.js';
import { IsId, IsIntInRange, IsOmittable } from '../../common/validation/value-validators.js';
import { ConflictDto } from '../../conflicts/dto/conflict.dto.js';

export class MemberConflictsQueryDto {
  @IsLocalDateTime()
  localStart: string;

  @Type(() => Number)
  @IsIntInRange(1, 24 * 60)
  durationMinutes: number;

  /** The booking being assigned, which does not conflict with itself. */
  @IsOmittable()
  @IsId()
  bookingId?: string;
}

export class MemberConflictsDto {
  userId: string;
  /** Empty when the member is free. */
  conflicts: ConflictDto[];
}
