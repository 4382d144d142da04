import { Injectable } from '@nestjs/common';
import { BookingQueriesService } from '../bookings/booking-queries.service.js';
import { hasPermission, type Member } from '../common/access/member.js';
import { AppConfig } from '../common/config/app-config.js';
import { Database } from '../common/database/database.js';
import { ConflictError, NotFoundError, ReplayMismatchError } from '../common/errors/api-error.js';
import { JobQueue } from '../common/jobs/job-queue.js';
import { GuestsService } from '../guests/guests.service.js';
import { ConversationsService } from './conversations.service.js';
import type { MessageDto, SendMessageDto } from './dto/message.dto.js';
import { MessageEvents } from './message-events.js';
import { MessagesRepository, type NewMessage } from './messages.repository.js';
import { DELIVER_MESSAGE_JOB } from './outbound/deliver-message-job.js';
import { UnreadMessagesRepository } from './unread-messages.repository.js';

@Injectable()
export class MessagesService {
  constructor(
    private readonly bookingQueries: BookingQueriesService,
    private readonly config: AppConfig,
    private readonly conversationsService: ConversationsService,
    private readonly database: Database,
    private readonly guestsService: GuestsService,
    private readonly jobQueue: JobQueue,
    private readonly messageEvents: MessageEvents,
    private readonly messagesRepository: MessagesRepository,
    private readonly unreadRepository: UnreadMessagesRepository,
  ) {}

  async sendMessage(member: Member, request: SendMessageDto): Promise<MessageDto> {
    const message =
      (await this.messagesRepository.findMessage(member, request.id)) ??
      (await this.createMessage(member, request));
    if (message?.guestId !== request.guestId || message.body !== request.body) {
      throw new ReplayMismatchError(`Message ${request.id} exists with another guestId or body`);
    }
    return message;
  }

  async retryMessage(member: Member, messageId: string): Promise<MessageDto> {
    const message = await this.messagesRepository.findMessage(member, messageId);
    if (!message) throw new NotFoundError('Message', messageId);

    return this.database.runInTransaction(async () => {
      if (!(await this.messagesRepository.updateDeliveryStatus(message, 'failed', 'queued'))) {
        return message;
      }
      await this.jobQueue.enqueueJob(DELIVER_MESSAGE_JOB, { messageId });
      this.messageEvents.emitEvent('message:changed', message);
      return { ...message, deliveryStatus: 'queued' };
    });
  }

  /** Returns the stored message with `request.id`, unless the member may not see it. */
  private async createMessage(
    member: Member,
    request: SendMessageDto,
  ): Promise<MessageDto | undefined> {
    const guest = await this.guestsService.getGuest(member, request.guestId);
    if (!guest.email) {
      throw new ConflictError('GUEST_WITHOUT_EMAIL', `Guest ${guest.id} has no email address`);
    }
    const message: NewMessage = {
      ...request,
      businessId: member.businessId,
      bookingId: await this.resolveBookingId(member, request),
      direction: 'out',
      senderUserId: member.userId,
      emailMessageId: `<${request.id}@${this.config.inboundMailDomain}>`,
    };
    await this.database.runInTransaction(async () => {
      if (!(await this.messagesRepository.insertMessage(message))) return;
      await this.unreadRepository.markMessagesAnswered(member, guest.id);
      await this.jobQueue.enqueueJob(DELIVER_MESSAGE_JOB, { messageId: message.id });
      this.messageEvents.emitEvent('message:new', message);
    });
    return this.messagesRepository.findMessage(member, message.id);
  }

  private async resolveBookingId(
    member: Member,
    { guestId, bookingId }: SendMessageDto,
  ): Promise<string | null> {
    if (bookingId) {
      const booking = await this.bookingQueries.getBooking(member, bookingId);
      if (booking.guestId !== guestId) throw new NotFoundError('Booking', bookingId);
      return bookingId;
    }
    const nextBooking = await this.conversationsService.findNextBooking(member, guestId);
    if (nextBooking || hasPermission(member, 'viewAllBookings')) return nextBooking?.id ?? null;

    // A mate could not see a message without a booking, so it concerns their latest one.
    const { items } = await this.bookingQueries.listBookings(member, { guestId, limit: 1 });
    if (!items[0]) throw new NotFoundError('Guest', guestId);
    return items[0].id;
  }
}
