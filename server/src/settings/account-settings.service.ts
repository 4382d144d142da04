import { Injectable } from '@nestjs/common';
import { AuthService } from '../auth/auth.service.js';
import { SessionsService } from '../auth/sessions.service.js';
import { CalendarSourcesService } from '../calendar-sources/calendar-sources.service.js';
import type { Session } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { MembersService } from '../team/members.service.js';
import type { UserDto } from '../users/dto/user.dto.js';
import { UsersService } from '../users/users.service.js';
import type { ChangeEmailDto, ChangePasswordDto } from './dto/account-settings.dto.js';

@Injectable()
export class AccountSettingsService {
  constructor(
    private readonly authService: AuthService,
    private readonly calendarSourcesService: CalendarSourcesService,
    private readonly database: Database,
    private readonly membersService: MembersService,
    private readonly sessionsService: SessionsService,
    private readonly usersService: UsersService,
  ) {}

  async changeEmail(userId: string, { email, password }: ChangeEmailDto): Promise<UserDto> {
    await this.usersService.assertPassword(userId, password);
    return this.database.runInTransaction(async () => {
      const user = await this.usersService.setEmail(userId, email);
      await this.authService.resendVerificationCode(userId);
      return user;
    });
  }

  async changePassword(
    session: Session,
    { password, newPassword }: ChangePasswordDto,
  ): Promise<void> {
    await this.usersService.assertPassword(session.userId, password);
    await this.database.runInTransaction(async () => {
      await this.usersService.setPassword(session.userId, newPassword);
      await this.usersService.setPushToken(session.userId, null);
      await this.sessionsService.revokeOtherSessions(session);
    });
  }

  async deleteAccount(userId: string, password: string): Promise<void> {
    await this.usersService.assertPassword(userId, password);
    await this.database.runInTransaction(async () => {
      await this.membersService.deleteUserMemberships(userId);
      await this.calendarSourcesService.removeUserConnections(userId);
      await this.usersService.anonymizeUser(userId);
      await this.sessionsService.revokeUserSessions(userId);
    });
  }
}
