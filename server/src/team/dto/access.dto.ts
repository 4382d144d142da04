import { PartialType } from '@nestjs/swagger';
import { IsBoolean, IsIn } from 'class-validator';

/** What a member or an invitee may do. The role `owner` changes only by a transfer. */
export class AccessDto {
  @IsIn(['guide', 'mate'])
  role: 'guide' | 'mate';

  @IsBoolean()
  canEditWebsite: boolean;
}

export class UpdateAccessDto extends PartialType(AccessDto, { skipNullProperties: false }) {}
