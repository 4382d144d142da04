import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.js';
import { GuestsModule } from '../guests/guests.module.js';
import { MailModule } from '../mail/mail.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { ConversationsController } from './conversations.controller.js';
import { ConversationsRepository } from './conversations.repository.js';
import { ConversationsService } from './conversations.service.js';
import { InboundMailService } from './inbound/inbound-mail.service.js';
import { InboundSmtpServer } from './inbound/inbound-smtp-server.js';
import { MessageEvents } from './message-events.js';
import { MessagesController } from './messages.controller.js';
import { MessagesRepository } from './messages.repository.js';
import { MessagesService } from './messages.service.js';
import { MessageDeliveryJobs } from './outbound/message-delivery.jobs.js';
import { OutboundMessagesRepository } from './outbound/outbound-messages.repository.js';
import { UnreadMessagesRepository } from './unread-messages.repository.js';

@Module({
  imports: [BookingsModule, GuestsModule, MailModule, RealtimeModule],
  controllers: [ConversationsController, MessagesController],
  providers: [
    ConversationsRepository,
    ConversationsService,
    InboundMailService,
    InboundSmtpServer,
    MessageDeliveryJobs,
    MessageEvents,
    MessagesRepository,
    MessagesService,
    OutboundMessagesRepository,
    UnreadMessagesRepository,
  ],
})
export class MessagesModule {}
