import { ForbiddenError } from '../errors/api-error.js';
import type { Permission, Role } from './permissions.js';

/** The signed-in user of a request. */
export interface Session {
  userId: string;
  tokenHash: Buffer;
}

/** Whoever acts in a business. A guest or a job has no `userId` and no permissions. */
export interface Actor {
  userId: string | null;
  businessId: string;
  timeZone: string;
  permissions: Permission[];
}

/** The signed-in user, acting in the business that the `X-Business-Id` header selects. */
export interface Member extends Actor {
  userId: string;
  role: Role;
}

export function hasPermission(actor: Actor, permission: Permission): boolean {
  return actor.permissions.includes(permission);
}

export function assertPermission(member: Member, permission: Permission): void {
  if (!hasPermission(member, permission)) {
    throw new ForbiddenError(`Role ${member.role} lacks permission ${permission}`);
  }
}
