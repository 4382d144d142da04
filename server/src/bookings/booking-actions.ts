import { hasPermission, type Member } from '../common/access/member.js';
import { ConflictError, ForbiddenError } from '../common/errors/api-error.js';
import {
  type BookingRecord,
  hasEnded,
  isActiveBooking,
  listAssigneeIds,
} from './booking-record.js';
import { BOOKING_ACTIONS, type BookingAction } from './dto/booking.dto.js';

type BookingState = Pick<
  BookingRecord,
  'id' | 'status' | 'end' | 'assignedUserId' | 'mateUserId' | 'totalPrice' | 'amountPaid'
>;

interface ActionRule {
  isPermitted: (member: Member, booking: BookingState) => boolean;
  isApplicable: (booking: BookingState) => boolean;
}

function canManageAnyBooking(member: Member): boolean {
  return hasPermission(member, 'manageAllBookings');
}

function canManageBooking(member: Member, booking: BookingState): boolean {
  const isOwn = booking.assignedUserId === member.userId;
  return canManageAnyBooking(member) || (isOwn && hasPermission(member, 'manageOwnBookings'));
}

function canWorkBooking(member: Member, booking: BookingState): boolean {
  return canManageAnyBooking(member) || listAssigneeIds(booking).includes(member.userId);
}

function isPendingBooking(booking: BookingState): boolean {
  return booking.status === 'pending';
}

function isFinishedBooking(booking: BookingState): boolean {
  return booking.status === 'confirmed' && hasEnded(booking);
}

function hasBalanceDue(booking: BookingState): boolean {
  return booking.status !== 'cancelled' && booking.amountPaid < booking.totalPrice;
}

const ACTION_RULES: Record<BookingAction, ActionRule> = {
  confirm: { isPermitted: canManageBooking, isApplicable: isPendingBooking },
  cancel: { isPermitted: canManageBooking, isApplicable: isActiveBooking },
  complete: { isPermitted: canWorkBooking, isApplicable: isFinishedBooking },
  markNoShow: { isPermitted: canWorkBooking, isApplicable: isFinishedBooking },
  edit: { isPermitted: canManageBooking, isApplicable: isActiveBooking },
  assign: { isPermitted: canManageAnyBooking, isApplicable: isActiveBooking },
  recordPayment: { isPermitted: canWorkBooking, isApplicable: hasBalanceDue },
  sendPaymentLink: { isPermitted: canManageBooking, isApplicable: hasBalanceDue },
};

export function listAllowedActions(member: Member, booking: BookingState): BookingAction[] {
  return BOOKING_ACTIONS.filter((action) => {
    const rule = ACTION_RULES[action];
    return rule.isApplicable(booking) && rule.isPermitted(member, booking);
  });
}

export function assertActionAllowed(
  member: Member,
  booking: BookingState,
  action: BookingAction,
): void {
  const rule = ACTION_RULES[action];
  if (!rule.isPermitted(member, booking)) {
    throw new ForbiddenError(`Role ${member.role} may not ${action} booking ${booking.id}`);
  }
  if (!rule.isApplicable(booking)) {
    throw new ConflictError(
      'ACTION_NOT_ALLOWED',
      `Action ${action} does not apply to a booking with status ${booking.status}, ` +
        `end ${booking.end} and balance ${booking.totalPrice - booking.amountPaid}`,
    );
  }
}
