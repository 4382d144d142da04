import { IsNullable, IsText } from '../../common/validation/value-validators.js';

export class PushTokenDto {
  /** Null when the user refused notifications or the device has no token. */
  @IsNullable()
  @IsText({ maxLength: 4096 })
  pushToken?: string | null;
}
