import { Injectable } from '@nestjs/common';
import sql, { empty, type Sql } from 'sql-template-tag';
import { matchAssignee, matchVisibleBookings } from '../common/access/booking-visibility.js';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import {
  buildOrderClause,
  buildPageClauses,
  type PageOrder,
} from '../common/database/pagination.js';
import type { DateRangeQueryDto } from '../common/dto/date-range-query.dto.js';
import { convertDatesToSqlRange } from '../common/time/date-range.js';
import { matchBookingsInRange } from '../conflicts/select-occupied-times.js';
import { selectMatchingGuestIds } from '../guests/guest-search.js';
import type { Rates } from '../trips/calculate-price.js';
import { listAllowedActions } from './booking-actions.js';
import { BOOKING_COLUMNS, RATE_COLUMNS } from './booking-columns.js';
import type { BookingDto } from './dto/booking.dto.js';
import type { ListBookingsQueryDto } from './dto/list-bookings-query.dto.js';

type BookingRow = Omit<BookingDto, 'allowedActions'>;
type StatusFilter = ListBookingsQueryDto['status'];

interface BookingContext extends Rates {
  capacity: number;
  accessToken: string;
  assignedUserName: string;
  mateUserName: string | null;
  guestTripNumber: number;
}

const ASCENDING_FILTERS: StatusFilter[] = ['upcoming', 'pending', 'confirmed'];

function matchStatusFilter(status: NonNullable<StatusFilter>): Sql {
  if (status !== 'upcoming') return sql`booking.status = ${status}`;
  // With IN, the planner would read both statuses from the status index and sort every row.
  return sql`booking.status NOT IN ('completed', 'cancelled', 'no_show')
    AND ${matchBookingsInRange({ start: sql`now()`, end: sql`'infinity'` })}`;
}

function matchBookingSearch(businessId: string, search: string): Sql {
  const searchText = sql`(SELECT normalize_search_text(${search}))`;
  return sql`(
    booking.guest_id IN (${selectMatchingGuestIds(businessId, search)})
    OR strpos(booking.contact_search_name, ${searchText}) > 0
    OR booking.trip_id = ANY (ARRAY(
      SELECT id FROM trips
      WHERE business_id = ${businessId} AND strpos(normalize_search_text(title), ${searchText}) > 0
    ))
  )`;
}

/** Reads bookings as a member may see them. */
@Injectable()
export class BookingQueriesRepository {
  constructor(private readonly database: Database) {}

  async findBooking(member: Member, bookingId: string): Promise<BookingDto | undefined> {
    const [booking] = await this.selectBookings(member, sql`AND booking.id = ${bookingId}`);
    return booking;
  }

  /** Returns the rows for `buildPage`. */
  listBookings(member: Member, query: ListBookingsQueryDto): Promise<BookingDto[]> {
    const { status, guestId, assigneeUserId, search } = query;
    const order: PageOrder = {
      sortColumn: sql`booking.start_at`,
      idColumn: sql`booking.id`,
      direction: ASCENDING_FILTERS.includes(status) ? 'ASC' : 'DESC',
    };
    // Selecting the ids first lets a covering index answer the filters.
    const selectPageIds = sql`
      SELECT booking.id FROM bookings booking
      WHERE ${matchVisibleBookings(member)}
        ${status ? sql`AND ${matchStatusFilter(status)}` : empty}
        ${guestId ? sql`AND booking.guest_id = ${guestId}` : empty}
        ${assigneeUserId ? sql`AND ${matchAssignee(assigneeUserId)}` : empty}
        ${search ? sql`AND ${matchBookingSearch(member.businessId, search)}` : empty}
      ${buildPageClauses(query, order)}`;
    return this.selectBookings(
      member,
      sql`AND booking.id = ANY (ARRAY(${selectPageIds})) ${buildOrderClause(order)}`,
    );
  }

  listBookingsInRange(member: Member, dates: DateRangeQueryDto): Promise<BookingDto[]> {
    const clauses = sql`
      AND booking.status <> 'cancelled'
      AND ${matchBookingsInRange(convertDatesToSqlRange(dates, member.timeZone))}
      ORDER BY booking.start_at, booking.id`;
    return this.selectBookings(member, clauses);
  }

  listBookingsById(member: Member, bookingIds: string[]): Promise<BookingDto[]> {
    const clauses = sql`AND booking.id = ANY (${bookingIds}::uuid[]) ORDER BY booking.start_at`;
    return this.selectBookings(member, clauses);
  }

  getBookingContext(member: Member, bookingId: string): Promise<BookingContext> {
    return this.database.queryRow(sql`
      SELECT ${RATE_COLUMNS}, trip.capacity, booking.access_token AS "accessToken",
        assignee.display_name AS "assignedUserName", mate.display_name AS "mateUserName",
        1 + (
          SELECT count(*) FROM (
            SELECT * FROM bookings booking WHERE ${matchVisibleBookings(member)}
          ) earlier
          WHERE earlier.guest_id = booking.guest_id AND earlier.start_at < booking.start_at
            AND earlier.status NOT IN ('cancelled', 'no_show')
        ) AS "guestTripNumber"
      FROM bookings booking
      JOIN trips trip ON trip.id = booking.trip_id
      JOIN users assignee ON assignee.id = booking.assigned_user_id
      LEFT JOIN users mate ON mate.id = booking.mate_user_id
      WHERE booking.id = ${bookingId} AND ${matchVisibleBookings(member)}`);
  }

  /** `clauses` continues the WHERE clause, and can use the aliases `booking`, `guest` and `trip`. */
  private async selectBookings(member: Member, clauses: Sql): Promise<BookingDto[]> {
    const rows = await this.database.queryRows<BookingRow>(sql`
      SELECT ${BOOKING_COLUMNS}, booking.created_at AS "createdAt", trip.title AS "tripTitle",
        booking.start_at AT TIME ZONE ${member.timeZone} AS "localStart",
        booking.end_at AT TIME ZONE ${member.timeZone} AS "localEnd",
        coalesce(booking.contact_name, guest.name) AS "guestName",
        coalesce(booking.contact_phone, guest.phone) AS "guestPhone",
        guest.email AS "guestEmail"
      FROM bookings booking
      JOIN guests guest ON guest.id = booking.guest_id
      JOIN trips trip ON trip.id = booking.trip_id
      WHERE ${matchVisibleBookings(member)} ${clauses}`);
    return rows.map((row) =>
      Object.assign(row, { allowedActions: listAllowedActions(member, row) }),
    );
  }
}
