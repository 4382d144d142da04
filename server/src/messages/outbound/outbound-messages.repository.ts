import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../../common/database/database.js';
import type { MessageKey } from '../messages.repository.js';

const MAX_REFERENCE_COUNT = 10;

export interface OutboundMessage extends MessageKey {
  body: string;
  sentAt: string;
  emailMessageId: string;
  guestEmail: string | null;
  replyToken: string;
  businessName: string;
  senderName: string | null;
  tripTitle: string | null;
  localStart: string | null;
}

export interface EarlierEmail {
  emailMessageId: string;
  /** Set for an inbound email. */
  subject: string | null;
}

@Injectable()
export class OutboundMessagesRepository {
  constructor(private readonly database: Database) {}

  findQueuedMessage(messageId: string): Promise<OutboundMessage | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT message.id, message.business_id AS "businessId", message.guest_id AS "guestId",
        message.booking_id AS "bookingId", message.body, message.sent_at AS "sentAt",
        message.email_message_id AS "emailMessageId", guest.email AS "guestEmail",
        coalesce(booking.reply_token, guest.reply_token) AS "replyToken",
        business.name AS "businessName", sender.display_name AS "senderName",
        trip.title AS "tripTitle", booking.start_at AT TIME ZONE business.time_zone AS "localStart"
      FROM messages message
      JOIN guests guest ON guest.id = message.guest_id
      JOIN businesses business ON business.id = message.business_id
      LEFT JOIN users sender ON sender.id = message.sender_user_id
      LEFT JOIN bookings booking ON booking.id = message.booking_id
      LEFT JOIN trips trip ON trip.id = booking.trip_id
      WHERE message.id = ${messageId} AND message.delivery_status = 'queued'`);
  }

  /** Lists the emails that precede `message`, latest first. Each booking is its own mail thread. */
  listEarlierEmails(message: OutboundMessage): Promise<EarlierEmail[]> {
    return this.database.queryRows(sql`
      SELECT email_message_id AS "emailMessageId", subject FROM messages
      WHERE business_id = ${message.businessId} AND guest_id = ${message.guestId}
        AND (${message.bookingId}::uuid IS NULL OR booking_id = ${message.bookingId})
        AND sent_at < ${message.sentAt} AND delivery_status <> 'failed'
        AND email_message_id IS NOT NULL
      ORDER BY sent_at DESC, id DESC
      LIMIT ${MAX_REFERENCE_COUNT}`);
  }
}
