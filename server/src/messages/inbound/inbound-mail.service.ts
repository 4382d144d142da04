import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { AppConfig } from '../../common/config/app-config.js';
import { Database } from '../../common/database/database.js';
import { MessageEvents } from '../message-events.js';
import { type MessageScope, MessagesRepository, type NewMessage } from '../messages.repository.js';
import { parseReplyAddress } from '../reply-address.js';
import { UnreadMessagesRepository } from '../unread-messages.repository.js';
import type { Reply } from './parse-reply.js';
import { SmtpError } from './smtp-error.js';

@Injectable()
export class InboundMailService {
  constructor(
    private readonly config: AppConfig,
    private readonly database: Database,
    private readonly messageEvents: MessageEvents,
    private readonly messagesRepository: MessagesRepository,
    private readonly unreadRepository: UnreadMessagesRepository,
  ) {}

  /** Rejects unless `recipient` is the reply address of a booking or a guest. */
  async resolveRecipient(recipient: string): Promise<MessageScope> {
    const replyToken = parseReplyAddress(recipient, this.config.inboundMailDomain);
    const scope = replyToken && (await this.messagesRepository.findReplyScope(replyToken));
    if (!scope) throw new SmtpError(550, 'Unknown recipient');
    return scope;
  }

  /** Stores `reply`, unless the guest's thread already has its Message-ID. */
  async storeReply(recipient: string, reply: Reply): Promise<void> {
    const scope = await this.resolveRecipient(recipient);
    const message: NewMessage = { ...scope, ...reply, id: randomUUID(), direction: 'in' };
    await this.database.runInTransaction(async () => {
      if (!(await this.messagesRepository.insertMessage(message))) return;
      await this.unreadRepository.markMessageUnread(message);
      this.messageEvents.emitEvent('message:new', message);
    });
  }
}
