import { IsString, MaxLength } from 'class-validator';
import { IsEmailAddress, IsPassword, IsText } from '../../common/validation/value-validators.js';

export class PasswordConfirmationDto {
  /** The signed-in user's current password. */
  @IsString()
  @MaxLength(128)
  password: string;
}

export class UpdateProfileDto {
  @IsText({ maxLength: 100 })
  displayName: string;
}

export class ChangeEmailDto extends PasswordConfirmationDto {
  @IsEmailAddress()
  email: string;
}

export class ChangePasswordDto extends PasswordConfirmationDto {
  @IsPassword()
  newPassword: string;
}
