import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { buildPage, buildPageClauses, type Page } from '../common/database/pagination.js';
import type { PageQueryDto } from '../common/dto/page-query.dto.js';
import type { DeliveryStatus, MessageDto } from './dto/message.dto.js';
import { matchVisibleMessages } from './match-messages.js';

export type MessageScope = Pick<MessageDto, 'businessId' | 'guestId' | 'bookingId'>;

export interface MessageKey extends MessageScope {
  id: string;
}

export interface NewMessage extends MessageKey {
  direction: MessageDto['direction'];
  body: string;
  emailMessageId?: string;
  senderUserId?: string;
  senderEmail?: string;
  subject?: string;
  fullText?: string;
  attachmentNames?: string[];
}

@Injectable()
export class MessagesRepository {
  constructor(private readonly database: Database) {}

  async findMessage(member: Member, messageId: string): Promise<MessageDto | undefined> {
    const [message] = await this.selectMessages(member, sql`message.id = ${messageId}`);
    return message;
  }

  async listMessages(
    member: Member,
    guestId: string,
    query: PageQueryDto,
  ): Promise<Page<MessageDto>> {
    const clauses = sql`message.guest_id = ${guestId}
      ${buildPageClauses(query, {
        sortColumn: sql`message.sent_at`,
        idColumn: sql`message.id`,
        direction: 'DESC',
      })}`;
    const rows = await this.selectMessages(member, clauses);
    return buildPage(rows, query, (message) => message.sentAt);
  }

  findReplyScope(replyToken: string): Promise<MessageScope | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT business_id AS "businessId", guest_id AS "guestId", id AS "bookingId"
      FROM bookings WHERE reply_token = ${replyToken}
      UNION ALL
      SELECT business_id, id, NULL FROM guests WHERE reply_token = ${replyToken}`);
  }

  async listAssigneeIds({ businessId, bookingId }: MessageScope): Promise<string[]> {
    const booking = await this.database.queryOptionalRow<{ userIds: string[] }>(sql`
      SELECT array_remove(ARRAY[assigned_user_id, mate_user_id], NULL) AS "userIds"
      FROM bookings WHERE id = ${bookingId} AND business_id = ${businessId}`);
    return booking?.userIds ?? [];
  }

  /** Returns false, and stores nothing, when `id` or the guest's `emailMessageId` exists. */
  async insertMessage(message: NewMessage): Promise<boolean> {
    const rowCount = await this.database.executeStatement(sql`
      WITH message AS (
        INSERT INTO messages (id, business_id, guest_id, booking_id, direction, body,
          delivery_status, email_message_id, sender_user_id, sender_email, subject, full_text,
          attachment_names)
        VALUES (${message.id}, ${message.businessId}, ${message.guestId}, ${message.bookingId},
          ${message.direction}, ${message.body}, ${message.direction === 'in' ? 'sent' : 'queued'},
          ${message.emailMessageId}, ${message.senderUserId}, ${message.senderEmail},
          ${message.subject}, ${message.fullText}, ${message.attachmentNames ?? []})
        ON CONFLICT DO NOTHING
        RETURNING guest_id, business_id, sent_at
      )
      INSERT INTO conversations (guest_id, business_id, last_message_at) SELECT * FROM message
      ON CONFLICT (guest_id) DO UPDATE
        SET last_message_at = greatest(conversations.last_message_at, excluded.last_message_at)`);
    return rowCount > 0;
  }

  /** Returns false unless the message had `previousStatus`. */
  async updateDeliveryStatus(
    { id, businessId }: MessageKey,
    previousStatus: DeliveryStatus,
    status: DeliveryStatus,
  ): Promise<boolean> {
    const rowCount = await this.database.executeStatement(sql`
      UPDATE messages SET delivery_status = ${status}
      WHERE id = ${id} AND business_id = ${businessId} AND delivery_status = ${previousStatus}`);
    return rowCount > 0;
  }

  private selectMessages(member: Member, clauses: Sql): Promise<MessageDto[]> {
    return this.database.queryRows(sql`
      SELECT message.id, message.business_id AS "businessId", message.guest_id AS "guestId",
        message.booking_id AS "bookingId", message.direction, message.body,
        message.sent_at AS "sentAt", message.delivery_status AS "deliveryStatus",
        message.sender_user_id AS "senderUserId", message.sender_email AS "senderEmail",
        (SELECT display_name FROM users WHERE id = message.sender_user_id) AS "senderName",
        message.full_text AS "fullText", message.attachment_names AS "attachmentNames"
      FROM messages message
      WHERE ${matchVisibleMessages(member)} AND ${clauses}`);
  }
}
