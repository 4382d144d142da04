import { IsId } from '../../common/validation/value-validators.js';
import { PasswordConfirmationDto } from './account-settings.dto.js';

export class TransferOwnershipDto extends PasswordConfirmationDto {
  /** The active membership of the new owner. */
  @IsId()
  membershipId: string;
}
