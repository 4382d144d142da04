import { Injectable } from '@nestjs/common';
import { Database } from '../common/database/database.js';
import { SocketServer } from '../realtime/socket-server.js';
import { type MessageKey, MessagesRepository } from './messages.repository.js';

@Injectable()
export class MessageEvents {
  constructor(
    private readonly database: Database,
    private readonly messagesRepository: MessagesRepository,
    private readonly socketServer: SocketServer,
  ) {}

  /** Notifies the members who may see `message`, once the current transaction commits. */
  emitEvent(name: 'message:new' | 'message:changed', message: MessageKey): void {
    const { id: messageId, businessId, guestId, bookingId } = message;
    this.database.runAfterCommit(async () => {
      const assigneeIds = await this.messagesRepository.listAssigneeIds(message);
      this.socketServer.emitEvent(name, { businessId, bookingId, guestId, messageId }, assigneeIds);
    });
  }
}
