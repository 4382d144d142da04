import { IntersectionType } from '@nestjs/swagger';
import { IsString, Matches, MaxLength } from 'class-validator';
import { normalizeLine } from '../../common/validation/normalize-text.js';
import {
  IsEmailAddress,
  IsNullable,
  IsPassword,
  IsText,
  TransformString,
} from '../../common/validation/value-validators.js';
import { UserDto } from '../../users/dto/user.dto.js';

export class EmailAddressDto {
  @IsEmailAddress()
  email: string;
}

export class SignUpDto extends EmailAddressDto {
  @IsPassword()
  password: string;

  /** The default is the part of the email before the @. */
  @IsNullable()
  @IsText({ maxLength: 100 })
  displayName?: string | null;
}

export class SignInDto extends EmailAddressDto {
  @IsString()
  @MaxLength(128)
  password: string;
}

export class EmailCodeDto {
  @TransformString((text) => normalizeLine(text).replace(/[ -]/g, ''))
  @Matches(/^\d{6}$/, { message: 'code must have six digits' })
  code: string;
}

export class ResetPasswordDto extends IntersectionType(EmailAddressDto, EmailCodeDto) {
  @IsPassword()
  password: string;
}

export class SessionDto {
  /** Sent as `Authorization: Bearer <token>`. */
  token: string;
  user: UserDto;
}
