import { BookingDto } from '../../bookings/dto/booking.dto.js';
import { IsId } from '../../common/validation/value-validators.js';
import { GuestDto } from '../../guests/dto/guest.dto.js';
import { type DeliveryStatus, MessageDto } from './message.dto.js';

/** A guest and their latest message. In a search, that is the latest matching message, if any. */
export class ConversationDto {
  /** The guest's id. */
  id: string;
  guestName: string;
  guestPhone: string | null;
  guestEmail: string | null;
  /** The start of the message's body, else its attachment names. */
  preview: string;
  direction: 'out' | 'in';
  deliveryStatus: DeliveryStatus;
  lastMessageAt: string;
  unreadCount: number;
}

export class ConversationPageDto {
  items: ConversationDto[];
  nextCursor: string | null;
}

export class ThreadPageDto {
  guest: GuestDto;
  /** The earliest pending or confirmed booking that has not ended. */
  nextBooking: BookingDto | null;
  /** Latest first. */
  items: MessageDto[];
  nextCursor: string | null;
}

export class UnreadCountDto {
  unreadCount: number;
}

export class MarkReadDto {
  /** The latest message that the member has seen. Later ones stay unread. */
  @IsId()
  lastMessageId: string;
}
