import { MembershipDto } from '../../businesses/dto/membership.dto.js';

export class UserDto {
  id: string;
  email: string;
  displayName: string;
  emailVerified: boolean;
  pushToken: string | null;
  createdAt: string;
}

export class AccountDto {
  user: UserDto;
  /** Active memberships, oldest first. */
  memberships: MembershipDto[];
  /** True for an unverified email too, so that the app can ask for the code. */
  hasPendingInvite: boolean;
}
