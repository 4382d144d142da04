import { Injectable } from '@nestjs/common';
import { BookingQueriesService } from '../bookings/booking-queries.service.js';
import type { BookingDto } from '../bookings/dto/booking.dto.js';
import type { Member } from '../common/access/member.js';
import type { PageQueryDto, SearchPageQueryDto } from '../common/dto/page-query.dto.js';
import { GuestsService } from '../guests/guests.service.js';
import { ConversationsRepository } from './conversations.repository.js';
import type { ConversationPageDto, ThreadPageDto, UnreadCountDto } from './dto/conversation.dto.js';
import { MessagesRepository } from './messages.repository.js';
import { UnreadMessagesRepository } from './unread-messages.repository.js';

@Injectable()
export class ConversationsService {
  constructor(
    private readonly bookingQueries: BookingQueriesService,
    private readonly conversationsRepository: ConversationsRepository,
    private readonly guestsService: GuestsService,
    private readonly messagesRepository: MessagesRepository,
    private readonly unreadRepository: UnreadMessagesRepository,
  ) {}

  listConversations(member: Member, query: SearchPageQueryDto): Promise<ConversationPageDto> {
    return this.conversationsRepository.listConversations(member, query);
  }

  async getThread(member: Member, guestId: string, query: PageQueryDto): Promise<ThreadPageDto> {
    const [guest, nextBooking, page] = await Promise.all([
      this.guestsService.getGuest(member, guestId),
      this.findNextBooking(member, guestId),
      this.messagesRepository.listMessages(member, guestId, query),
    ]);
    return { guest, nextBooking, ...page };
  }

  async findNextBooking(member: Member, guestId: string): Promise<BookingDto | null> {
    const query = { guestId, status: 'upcoming', limit: 1 } as const;
    return (await this.bookingQueries.listBookings(member, query)).items[0] ?? null;
  }

  countUnreadMessages(member: Member): Promise<UnreadCountDto> {
    return this.unreadRepository.countUnreadMessages(member);
  }

  async markThreadRead(member: Member, guestId: string, lastMessageId: string): Promise<void> {
    const guest = await this.guestsService.getGuest(member, guestId);
    await this.unreadRepository.markMessagesRead(member, guest.id, lastMessageId);
  }
}
