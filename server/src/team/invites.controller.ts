import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  ParseUUIDPipe,
  Patch,
  Post,
} from '@nestjs/common';
import { CurrentMember, RequirePermission } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { RateLimit } from '../common/access/rate-limit.js';
import { UpdateAccessDto } from './dto/access.dto.js';
import { CreateInviteDto, InviteDto } from './dto/invite.dto.js';
import { InvitesService } from './invites.service.js';

const SEND_RATE_LIMIT = { limit: 30, windowMinutes: 60 };

@Controller('api/v1/invites')
@RequirePermission('manageTeam')
export class InvitesController {
  constructor(private readonly invitesService: InvitesService) {}

  /** Lists the business's pending, expired and declined invites, last sent first. */
  @Get()
  listInvites(@CurrentMember() member: Member): Promise<InviteDto[]> {
    return this.invitesService.listInvites(member.businessId);
  }

  /** Emails an invite that expires after 14 days. It replaces an earlier one to the same address. */
  @Post()
  @RateLimit(SEND_RATE_LIMIT)
  createInvite(@CurrentMember() member: Member, @Body() body: CreateInviteDto): Promise<InviteDto> {
    return this.invitesService.sendInvite(member, body);
  }

  @Patch(':id')
  updateInvite(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
    @Body() body: UpdateAccessDto,
  ): Promise<InviteDto> {
    return this.invitesService.updateInvite(member.businessId, id, body);
  }

  /** Emails the invite again, and restarts its 14 days. */
  @Post(':id/resend')
  @HttpCode(HttpStatus.OK)
  @RateLimit(SEND_RATE_LIMIT)
  resendInvite(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<InviteDto> {
    return this.invitesService.resendInvite(member, id);
  }

  @Post(':id/revoke')
  @HttpCode(HttpStatus.OK)
  revokeInvite(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<InviteDto> {
    return this.invitesService.revokeInvite(member.businessId, id);
  }
}
