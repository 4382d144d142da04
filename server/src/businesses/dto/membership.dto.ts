import type { Permission, Role } from '../../common/access/permissions.js';
import { BusinessDto } from './business.dto.js';

export class MembershipDto {
  id: string;
  businessId: string;
  userId: string;
  role: Role;
  canEditWebsite: boolean;
  status: 'active' | 'revoked';
  permissions: Permission[];
  business: BusinessDto;
}
