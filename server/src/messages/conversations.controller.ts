import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  ParseUUIDPipe,
  Post,
  Query,
} from '@nestjs/common';
import { CurrentMember } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { PageQueryDto, SearchPageQueryDto } from '../common/dto/page-query.dto.js';
import { ConversationsService } from './conversations.service.js';
import {
  ConversationPageDto,
  MarkReadDto,
  ThreadPageDto,
  UnreadCountDto,
} from './dto/conversation.dto.js';

@Controller('api/v1/conversations')
export class ConversationsController {
  constructor(private readonly conversationsService: ConversationsService) {}

  /** Lists the inbox, latest first. `search` matches a guest's details or a message's words. */
  @Get()
  listConversations(
    @CurrentMember() member: Member,
    @Query() query: SearchPageQueryDto,
  ): Promise<ConversationPageDto> {
    return this.conversationsService.listConversations(member, query);
  }

  @Get('unread-count')
  countUnreadMessages(@CurrentMember() member: Member): Promise<UnreadCountDto> {
    return this.conversationsService.countUnreadMessages(member);
  }

  @Get(':guestId/messages')
  getThread(
    @CurrentMember() member: Member,
    @Param('guestId', ParseUUIDPipe) guestId: string,
    @Query() query: PageQueryDto,
  ): Promise<ThreadPageDto> {
    return this.conversationsService.getThread(member, guestId, query);
  }

  @Post(':guestId/read')
  @HttpCode(HttpStatus.NO_CONTENT)
  markThreadRead(
    @CurrentMember() member: Member,
    @Param('guestId', ParseUUIDPipe) guestId: string,
    @Body() body: MarkReadDto,
  ): Promise<void> {
    return this.conversationsService.markThreadRead(member, guestId, body.lastMessageId);
  }
}
