import { Injectable } from '@nestjs/common';
import sql, { empty, type Sql } from 'sql-template-tag';
import {
  matchVisibleBookings,
  selectAssignedBookings,
} from '../common/access/booking-visibility.js';
import { hasPermission, type Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import {
  buildOrderClause,
  buildPage,
  buildPageClauses,
  type Page,
  type PageOrder,
} from '../common/database/pagination.js';
import type { SearchPageQueryDto } from '../common/dto/page-query.dto.js';
import type { GuestContactDto, GuestDto, UpdateGuestDto } from './dto/guest.dto.js';
import { matchGuestSearch } from './guest-search.js';

export interface StoredGuest {
  id: string;
  name: string;
  phone: string | null;
}

const GUEST_ORDER: PageOrder = {
  sortColumn: sql`guest.search_name`,
  idColumn: sql`guest.id`,
  direction: 'ASC',
};

function listGuestColumns(member: Member): Sql {
  return sql`
    guest.id, guest.business_id AS "businessId", guest.name, guest.phone, guest.email, guest.notes,
    (
      SELECT count(*) FROM bookings booking
      WHERE booking.guest_id = guest.id AND ${matchVisibleBookings(member)}
        AND booking.status NOT IN ('cancelled', 'no_show')
    ) AS "bookingCount"`;
}

function matchVisibleGuests(member: Member): Sql {
  const isInBusiness = sql`guest.business_id = ${member.businessId}`;
  if (hasPermission(member, 'viewAllBookings')) return isInBusiness;
  return sql`${isInBusiness} AND guest.id IN (
    SELECT guest_id FROM (${selectAssignedBookings(member)}) booking
  )`;
}

@Injectable()
export class GuestsRepository {
  constructor(private readonly database: Database) {}

  async listGuests(member: Member, query: SearchPageQueryDto): Promise<Page<GuestDto>> {
    // Selecting the ids first lets a covering index answer the search.
    const rows = await this.database.queryRows<GuestDto & { searchName: string }>(sql`
      SELECT ${listGuestColumns(member)}, guest.search_name AS "searchName"
      FROM guests guest
      WHERE guest.id = ANY (ARRAY(
        SELECT guest.id FROM guests guest
        WHERE ${matchVisibleGuests(member)}
          ${query.search ? sql`AND ${matchGuestSearch(query.search)}` : empty}
        ${buildPageClauses(query, GUEST_ORDER)}
      ))
      ${buildOrderClause(GUEST_ORDER)}`);
    const { items, nextCursor } = buildPage(rows, query, (row) => row.searchName);
    return { items: items.map(({ searchName, ...guest }) => guest), nextCursor };
  }

  findGuest(member: Member, guestId: string): Promise<GuestDto | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT ${listGuestColumns(member)} FROM guests guest
      WHERE guest.id = ${guestId} AND ${matchVisibleGuests(member)}`);
  }

  findGuestByEmail(businessId: string, email: string): Promise<StoredGuest | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT id, name, phone FROM guests WHERE business_id = ${businessId} AND email = ${email}`);
  }

  findOrInsertGuest(businessId: string, contact: GuestContactDto): Promise<StoredGuest> {
    // The update changes nothing; it makes RETURNING yield the existing row.
    return this.database.queryRow(sql`
      INSERT INTO guests (business_id, name, phone, email)
      VALUES (${businessId}, ${contact.name}, ${contact.phone ?? null}, ${contact.email ?? null})
      ON CONFLICT (business_id, email) DO UPDATE SET name = guests.name
      RETURNING id, name, phone`);
  }

  async updateGuest(businessId: string, guestId: string, changes: UpdateGuestDto): Promise<void> {
    const { name, phone, email, notes } = changes;
    await this.database.executeStatement(sql`
      UPDATE guests SET
        name = coalesce(${name}, name),
        phone = CASE WHEN ${phone !== undefined} THEN ${phone} ELSE phone END,
        email = CASE WHEN ${email !== undefined} THEN ${email} ELSE email END,
        notes = CASE WHEN ${notes !== undefined} THEN ${notes} ELSE notes END
      WHERE business_id = ${businessId} AND id = ${guestId}`);
  }
}
