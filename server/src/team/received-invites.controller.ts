import { Controller, Get, HttpCode, HttpStatus, Param, ParseUUIDPipe, Post } from '@nestjs/common';
import { CurrentSession, SessionOnly } from '../common/access/access.decorators.js';
import type { Session } from '../common/access/member.js';
import { InviteDto } from './dto/invite.dto.js';
import { ReceivedInvitesService } from './received-invites.service.js';

@Controller('api/v1/invites')
@SessionOnly()
export class ReceivedInvitesController {
  constructor(private readonly receivedInvitesService: ReceivedInvitesService) {}

  /** Lists the pending invites to the user's email, which must be verified. */
  @Get('received')
  listReceivedInvites(@CurrentSession() session: Session): Promise<InviteDto[]> {
    return this.receivedInvitesService.listInvites(session.userId);
  }

  @Post(':id/accept')
  @HttpCode(HttpStatus.OK)
  acceptInvite(
    @CurrentSession() session: Session,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<InviteDto> {
    return this.receivedInvitesService.answerInvite(session.userId, id, 'accepted');
  }

  @Post(':id/decline')
  @HttpCode(HttpStatus.OK)
  declineInvite(
    @CurrentSession() session: Session,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<InviteDto> {
    return this.receivedInvitesService.answerInvite(session.userId, id, 'declined');
  }
}
