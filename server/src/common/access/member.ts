import { ForbiddenError } from '../errors/api-error.js';
import type { Permission, Role } from './permissions.js';

/** The signed-in user of a request. */
export interface Session {
  userId: string;
  tokenHash: Buffer;
}

/** The signed-in user, acting in the business that the `X-Business-Id` header selects. */
export interface Member {
  userId: string;
  businessId: string;
  timeZone: string;
  role: Role;
  permissions: Permission[];
}

export function hasPermission(member: Member, permission: Permission): boolean {
  return member.permissions.includes(permission);
}

export function assertPermission(member: Member, permission: Permission): void {
  if (!hasPermission(member, permission)) {
    throw new ForbiddenError(`Role ${member.role} lacks permission ${permission}`);
  }
}
