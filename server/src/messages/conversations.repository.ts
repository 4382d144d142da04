import { Injectable } from '@nestjs/common';
import sql, { empty, type Sql } from 'sql-template-tag';
import { selectAssignedBookings } from '../common/access/booking-visibility.js';
import { hasPermission, type Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { buildPage, buildPageClauses, type Page } from '../common/database/pagination.js';
import type { SearchPageQueryDto } from '../common/dto/page-query.dto.js';
import { selectMatchingGuestIds } from '../guests/guest-search.js';
import type { ConversationDto } from './dto/conversation.dto.js';
import { matchMessageSearch, matchVisibleMessages } from './match-messages.js';
import { matchUnreadMessages } from './unread-messages.repository.js';

/** The `conversations` table reflects every message, so a mate's rows are derived from theirs. */
function selectVisibleConversations(member: Member): Sql {
  return hasPermission(member, 'viewAllBookings')
    ? sql`SELECT guest_id, last_message_at FROM conversations
        WHERE business_id = ${member.businessId}`
    : sql`SELECT guest_id, max(sent_at) AS last_message_at FROM messages message
        WHERE booking_id IN (SELECT id FROM (${selectAssignedBookings(member)}) booking)
        GROUP BY guest_id`;
}

function matchConversationSearch(member: Member, search: string): Sql {
  return sql`(
    conversation.guest_id IN (${selectMatchingGuestIds(member.businessId, search)})
    OR conversation.guest_id IN (
      SELECT message.guest_id FROM messages message
      WHERE ${matchVisibleMessages(member)} AND ${matchMessageSearch(member.businessId, search)}
    )
  )`;
}

@Injectable()
export class ConversationsRepository {
  constructor(private readonly database: Database) {}

  async listConversations(
    member: Member,
    query: SearchPageQueryDto,
  ): Promise<Page<ConversationDto>> {
    const { search } = query;
    const rows = await this.database.queryRows<ConversationDto>(sql`
      SELECT page.guest_id AS id, page.last_message_at AS "lastMessageAt", latest.*,
        (
          SELECT count(*) FROM unread_messages message
          WHERE message.guest_id = page.guest_id AND ${matchUnreadMessages(member)}
        ) AS "unreadCount"
      FROM (
        SELECT * FROM (${selectVisibleConversations(member)}) conversation
        WHERE ${search ? matchConversationSearch(member, search) : sql`true`}
        ${buildPageClauses(query, {
          sortColumn: sql`conversation.last_message_at`,
          idColumn: sql`conversation.guest_id`,
          direction: 'DESC',
        })}
      ) page
      CROSS JOIN LATERAL (
        SELECT guest.name AS "guestName", guest.phone AS "guestPhone", guest.email AS "guestEmail",
          left(
            coalesce(nullif(message.body, ''), array_to_string(message.attachment_names, ', ')), 200
          ) AS preview,
          message.direction, message.delivery_status AS "deliveryStatus"
        FROM messages message
        JOIN guests guest ON guest.id = message.guest_id
        WHERE message.guest_id = page.guest_id AND ${matchVisibleMessages(member)}
        ORDER BY ${search ? sql`${matchMessageSearch(member.businessId, search)} DESC,` : empty}
          message.sent_at DESC, message.id DESC
        LIMIT 1
      ) latest
      ORDER BY page.last_message_at DESC, page.guest_id DESC`);
    return buildPage(rows, query, (conversation) => conversation.lastMessageAt);
  }
}
