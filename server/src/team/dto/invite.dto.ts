import { IsEmailAddress } from '../../common/validation/value-validators.js';
import { AccessDto } from './access.dto.js';

export class CreateInviteDto extends AccessDto {
  @IsEmailAddress()
  email: string;
}

export class InviteDto {
  id: string;
  businessId: string;
  businessName: string;
  ownerName: string;
  email: string;
  role: 'guide' | 'mate';
  canEditWebsite: boolean;
  status: 'pending' | 'accepted' | 'declined' | 'revoked' | 'expired';
  expiresAt: string;
}
