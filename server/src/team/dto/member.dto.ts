import type { Role } from '../../common/access/permissions.js';

/** A membership, with the name of its user. */
export class MemberDto {
  /** The id of the membership. */
  id: string;
  businessId: string;
  userId: string;
  displayName: string;
  /** Null unless the owner asks. */
  email: string | null;
  role: Role;
  canEditWebsite: boolean;
  status: 'active' | 'revoked';
}
