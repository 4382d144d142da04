import { Body, Controller, Get, HttpCode, HttpStatus, Put } from '@nestjs/common';
import { CurrentSession, SessionOnly } from '../common/access/access.decorators.js';
import type { Session } from '../common/access/member.js';
import { PushTokenDto } from './dto/push-token.dto.js';
import { AccountDto } from './dto/user.dto.js';
import { UsersService } from './users.service.js';

@Controller('api/v1/account')
@SessionOnly()
export class UsersController {
  constructor(private readonly usersService: UsersService) {}

  @Get()
  getAccount(@CurrentSession() session: Session): Promise<AccountDto> {
    return this.usersService.getAccount(session.userId);
  }

  @Put('push-token')
  @HttpCode(HttpStatus.NO_CONTENT)
  setPushToken(@CurrentSession() session: Session, @Body() body: PushTokenDto): Promise<void> {
    return this.usersService.setPushToken(session.userId, body.pushToken ?? null);
  }
}
