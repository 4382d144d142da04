import { Injectable } from '@nestjs/common';
import sql, { type Sql } from 'sql-template-tag';
import { matchAssignee, matchVisibleBookings } from '../common/access/booking-visibility.js';
import { hasPermission, type Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { matchBookingsInRange } from '../conflicts/select-occupied-times.js';

interface HomeSummary {
  today: string;
  hasTrips: boolean;
  hasHours: boolean;
  revenueLast7Days: number | null;
  pendingCount: number;
  todayIds: string[];
  nextIds: string[];
  pendingIds: string[];
  finishedIds: string[];
  unstaffedIds: string[];
  overdueDepositIds: string[];
  refundDueIds: string[];
}

const IS_UPCOMING = sql`status IN ('pending', 'confirmed') AND start_at > now()`;
const OVERDUE_BEFORE = sql`now() - interval '72 hours'`;

@Injectable()
export class HomeRepository {
  constructor(private readonly database: Database) {}

  getSummary(member: Member): Promise<HomeSummary> {
    const today = sql`(now() AT TIME ZONE ${member.timeZone})::date`;
    const getMidnight = (dayOffset: number): Sql =>
      sql`(SELECT (${today} + ${dayOffset}::integer)::timestamp AT TIME ZONE ${member.timeZone})`;
    const fromBookings = sql`FROM bookings booking WHERE ${matchVisibleBookings(member)}`;
    // In a list with a limit, colleagues' bookings must not displace the member's own.
    const fromOwnBookings = hasPermission(member, 'manageAllBookings')
      ? fromBookings
      : sql`${fromBookings} AND ${matchAssignee(member.userId)}`;
    const fromRecentPayments = sql`FROM payments
      WHERE business_id = ${member.businessId} AND status = 'paid' AND paid_at >= ${getMidnight(-6)}`;
    const selectMemberIds = sql`
      SELECT user_id FROM memberships WHERE business_id = ${member.businessId} AND status = 'active'`;

    return this.database.queryRow(sql`
      SELECT ${today} AS today,
        EXISTS (SELECT FROM trips WHERE business_id = ${member.businessId}) AS "hasTrips",
        EXISTS (SELECT FROM availability_rules WHERE business_id = ${member.businessId}) AS "hasHours",
        CASE WHEN ${hasPermission(member, 'viewInsights')} THEN (
          SELECT coalesce(sum(amount), 0) ${fromRecentPayments}
        ) END AS "revenueLast7Days",
        (SELECT count(*) ${fromBookings} AND status = 'pending') AS "pendingCount",
        ARRAY(
          SELECT id ${fromBookings} AND status <> 'cancelled'
            AND ${matchBookingsInRange({ start: getMidnight(0), end: getMidnight(1) })}
        ) AS "todayIds",
        ARRAY(
          SELECT id ${fromOwnBookings} AND status = 'confirmed' AND start_at >= ${getMidnight(1)}
          ORDER BY start_at LIMIT 3
        ) AS "nextIds",
        ARRAY(
          SELECT id ${fromOwnBookings} AND status = 'pending' ORDER BY start_at LIMIT 10
        ) AS "pendingIds",
        ARRAY(
          SELECT id ${fromOwnBookings} AND status = 'confirmed' AND start_at < now() AND end_at <= now()
          ORDER BY start_at DESC LIMIT 5
        ) AS "finishedIds",
        ARRAY(
          SELECT id ${fromBookings} AND ${hasPermission(member, 'manageAllBookings')}
            AND ${IS_UPCOMING}
            AND (
              assigned_user_id NOT IN (${selectMemberIds} AND role <> 'mate')
              OR mate_user_id NOT IN (${selectMemberIds})
            )
          ORDER BY start_at LIMIT 10
        ) AS "unstaffedIds",
        ARRAY(
          SELECT id ${fromOwnBookings} AND ${IS_UPCOMING} AND amount_paid < deposit_due
            AND created_at < ${OVERDUE_BEFORE} AND (
              SELECT min(created_at) FROM payments
              WHERE booking_id = booking.id AND method = 'card_link'
            ) < ${OVERDUE_BEFORE}
          ORDER BY start_at LIMIT 10
        ) AS "overdueDepositIds",
        ARRAY(
          SELECT id ${fromBookings} AND ${hasPermission(member, 'managePayments')}
            AND (status = 'cancelled' OR amount_paid > total_price) AND id = ANY (ARRAY(
              SELECT booking_id ${fromRecentPayments} AND is_late
            ))
        ) AS "refundDueIds"`);
  }
}
