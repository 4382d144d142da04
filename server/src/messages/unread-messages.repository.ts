import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import type { UnreadCountDto } from './dto/conversation.dto.js';
import { matchVisibleMessages } from './match-messages.js';
import type { MessageKey } from './messages.repository.js';

/** A condition on `unread_messages message`. Visibility is checked again, as assignments change. */
export function matchUnreadMessages(member: Member): Sql {
  return sql`message.user_id = ${member.userId} AND ${matchVisibleMessages(member)}`;
}

/** A guest's message is unread for each member until they open it, or a teammate answers it. */
@Injectable()
export class UnreadMessagesRepository {
  constructor(private readonly database: Database) {}

  countUnreadMessages(member: Member): Promise<UnreadCountDto> {
    return this.database.queryRow(sql`
      SELECT count(*) AS "unreadCount" FROM unread_messages message
      WHERE ${matchUnreadMessages(member)}`);
  }

  async markMessageUnread({ id, businessId, guestId, bookingId }: MessageKey): Promise<void> {
    await this.database.executeStatement(sql`
      INSERT INTO unread_messages (message_id, user_id, business_id, guest_id, booking_id)
      SELECT ${id}, user_id, business_id, ${guestId}, ${bookingId}
      FROM memberships
      WHERE business_id = ${businessId} AND status = 'active'
        AND (role <> 'mate' OR user_id = (SELECT mate_user_id FROM bookings WHERE id = ${bookingId}))`);
  }

  async markMessagesRead(member: Member, guestId: string, lastMessageId: string): Promise<void> {
    await this.database.executeStatement(sql`
      DELETE FROM unread_messages unread
      WHERE business_id = ${member.businessId} AND user_id = ${member.userId}
        AND guest_id = ${guestId}
        AND (SELECT sent_at FROM messages WHERE id = unread.message_id)
          <= (SELECT sent_at FROM messages WHERE id = ${lastMessageId} AND guest_id = ${guestId})`);
  }

  /** Marks the guest's messages that `member` has read as read by the whole team. */
  async markMessagesAnswered(member: Member, guestId: string): Promise<void> {
    await this.database.executeStatement(sql`
      DELETE FROM unread_messages message
      WHERE message.guest_id = ${guestId} AND ${matchVisibleMessages(member)}
        AND NOT EXISTS (
          SELECT FROM unread_messages
          WHERE message_id = message.message_id AND user_id = ${member.userId}
        )`);
  }
}
