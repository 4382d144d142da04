import { Body, Controller, Delete, HttpCode, HttpStatus, Patch, Put } from '@nestjs/common';
import { CurrentSession, SessionOnly } from '../common/access/access.decorators.js';
import type { Session } from '../common/access/member.js';
import { RateLimit } from '../common/access/rate-limit.js';
import { UserDto } from '../users/dto/user.dto.js';
import { UsersService } from '../users/users.service.js';
import { AccountSettingsService } from './account-settings.service.js';
import {
  ChangeEmailDto,
  ChangePasswordDto,
  PasswordConfirmationDto,
  UpdateProfileDto,
} from './dto/account-settings.dto.js';
import { PASSWORD_RATE_LIMIT } from './password-rate-limit.js';

@Controller('api/v1/account')
@SessionOnly()
export class AccountSettingsController {
  constructor(
    private readonly accountSettingsService: AccountSettingsService,
    private readonly usersService: UsersService,
  ) {}

  @Patch()
  updateProfile(
    @CurrentSession() session: Session,
    @Body() body: UpdateProfileDto,
  ): Promise<UserDto> {
    return this.usersService.setDisplayName(session.userId, body.displayName);
  }

  /** Sets an unverified email, and sends a verification code to it. */
  @Put('email')
  @RateLimit({ limit: 6, windowMinutes: 60 })
  changeEmail(@CurrentSession() session: Session, @Body() body: ChangeEmailDto): Promise<UserDto> {
    return this.accountSettingsService.changeEmail(session.userId, body);
  }

  /** Sets the password, and revokes the user's other sessions. */
  @Put('password')
  @HttpCode(HttpStatus.NO_CONTENT)
  @RateLimit(PASSWORD_RATE_LIMIT)
  changePassword(
    @CurrentSession() session: Session,
    @Body() body: ChangePasswordDto,
  ): Promise<void> {
    return this.accountSettingsService.changePassword(session, body);
  }

  /** Refused for the owner of a business. The user's bookings and reports stay, without a name. */
  @Delete()
  @HttpCode(HttpStatus.NO_CONTENT)
  @RateLimit(PASSWORD_RATE_LIMIT)
  deleteAccount(
    @CurrentSession() session: Session,
    @Body() body: PasswordConfirmationDto,
  ): Promise<void> {
    return this.accountSettingsService.deleteAccount(session.userId, body.password);
  }
}
