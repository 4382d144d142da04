import { listPermissions, type Role } from '../common/access/permissions.js';

export interface SocketAccess {
  userId: string;
  memberships: { businessId: string; role: Role }[];
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

/** The members who see every booking of the business. */
export function getBusinessRoom(businessId: string): string {
  return `business:${businessId}`;
}

/** A member who sees only the bookings assigned to them. */
export function getAssigneeRoom(businessId: string, userId: string): string {
  return `assignee:${businessId}:${userId}`;
}

export function listRooms({ userId, memberships }: SocketAccess): string[] {
  const membershipRooms = memberships.map(({ businessId, role }) =>
    listPermissions(role, false).includes('viewAllBookings')
      ? getBusinessRoom(businessId)
      : getAssigneeRoom(businessId, userId),
  );
  return [getUserRoom(userId), ...membershipRooms];
}
