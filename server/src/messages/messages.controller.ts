import { Body, Controller, HttpCode, HttpStatus, Param, ParseUUIDPipe, Post } from '@nestjs/common';
import { CurrentMember } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { RateLimit } from '../common/access/rate-limit.js';
import { MessageDto, SendMessageDto } from './dto/message.dto.js';
import { MessagesService } from './messages.service.js';

const SEND_LIMIT = { limit: 60, windowMinutes: 10 };

@Controller('api/v1/messages')
export class MessagesController {
  constructor(private readonly messagesService: MessagesService) {}

  /** Stores a message and queues its email to the guest. */
  @Post()
  @RateLimit(SEND_LIMIT)
  sendMessage(@CurrentMember() member: Member, @Body() body: SendMessageDto): Promise<MessageDto> {
    return this.messagesService.sendMessage(member, body);
  }

  /** Queues a failed message again. Any other message is returned unchanged. */
  @Post(':id/retry')
  @HttpCode(HttpStatus.OK)
  @RateLimit(SEND_LIMIT)
  retryMessage(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<MessageDto> {
    return this.messagesService.retryMessage(member, id);
  }
}
