import { Body, Controller, HttpCode, HttpStatus, Put } from '@nestjs/common';
import { CurrentSession, SessionOnly } from '../common/access/access.decorators.js';
import type { Session } from '../common/access/member.js';
import { PushTokenDto } from './dto/push-token.dto.js';
import { RealtimeRepository } from './realtime.repository.js';

@Controller('api/v1/account/push-token')
@SessionOnly()
export class PushTokenController {
  constructor(private readonly realtimeRepository: RealtimeRepository) {}

  @Put()
  @HttpCode(HttpStatus.NO_CONTENT)
  setPushToken(@CurrentSession() session: Session, @Body() body: PushTokenDto): Promise<void> {
    return this.realtimeRepository.updatePushToken(session.userId, body.pushToken ?? null);
  }
}
