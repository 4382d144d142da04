import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import {
  type MessageScope,
  MessagesRepository,
  type NewMessage,
} from '../../src/messages/messages.repository.js';
import { UnreadMessagesRepository } from '../../src/messages/unread-messages.repository.js';
import { MESSAGE_PLANS_BY_GUEST, type MessagePlan } from './plan-messages.js';
import { getSeedInstant, type SeedContext } from './seed-context.js';

type SeedScope = MessageScope & { assignedUserId: string };

export async function seedMessages(context: SeedContext): Promise<void> {
  const { database, owner } = context;
  for (const [guestName, plans] of Object.entries(MESSAGE_PLANS_BY_GUEST)) {
    const scope = await database.queryRow<SeedScope>(sql`
      SELECT booking.business_id AS "businessId", guest.id AS "guestId", booking.id AS "bookingId",
        booking.assigned_user_id AS "assignedUserId"
      FROM guests guest
      JOIN bookings booking ON booking.guest_id = guest.id
      WHERE guest.business_id = ${owner.businessId} AND guest.name = ${guestName}
      ORDER BY booking.start_at DESC LIMIT 1`);
    for (const plan of plans) await insertMessage(context, scope, plan);
  }
}

async function insertMessage(
  { app, database }: SeedContext,
  scope: SeedScope,
  [dayOffset, time, direction, body, { isUnread, ...details } = {}]: MessagePlan,
): Promise<void> {
  const senderUserId = direction === 'out' ? scope.assignedUserId : undefined;
  const id = randomUUID();
  const message: NewMessage = { ...scope, ...details, id, direction, body, senderUserId };
  await app.get(MessagesRepository).insertMessage(message);
  if (isUnread) await app.get(UnreadMessagesRepository).markMessageUnread(message);

  await database.executeStatement(sql`
    WITH message AS (
      UPDATE messages
      SET delivery_status = 'sent', sent_at = least(${getSeedInstant(dayOffset, time)}, now())
      WHERE id = ${id}
      RETURNING guest_id, sent_at
    )
    UPDATE conversations SET last_message_at = message.sent_at
    FROM message WHERE conversations.guest_id = message.guest_id`);
}
