import { IsUrl, MaxLength } from 'class-validator';
import { normalizeLine } from '../../common/validation/normalize-text.js';
import { IsNullable, IsText, TransformString } from '../../common/validation/value-validators.js';

/** People type `venmo.com/u/sam` as often as the full address. */
function addDefaultScheme(text: string): string {
  const address = normalizeLine(text);
  return address === '' || /^[a-z]+:/i.test(address) ? address : `https://${address}`;
}

/** An omitted or blank field is cleared. */
export class SavePaymentSetupDto {
  @IsNullable()
  @IsText({ maxLength: 2000, multiline: true })
  paymentInstructions?: string | null;

  @IsNullable()
  @TransformString(addDefaultScheme)
  @IsUrl(
    { protocols: ['https'], require_protocol: true, disallow_auth: true },
    { message: 'paymentUrl must be an https address' },
  )
  @MaxLength(500)
  paymentUrl?: string | null;

  @IsNullable()
  @IsText({ maxLength: 2000, multiline: true })
  cancellationPolicy?: string | null;
}

export class PaymentSetupDto {
  /** Whether the server has a payment provider. */
  isCardPaymentAvailable: boolean;
  paymentInstructions: string | null;
  paymentUrl: string | null;
  cancellationPolicy: string | null;
}
