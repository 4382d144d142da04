import { PartialType } from '@nestjs/swagger';
import { IsISO4217CurrencyCode, Length, Matches } from 'class-validator';
import { normalizeLine } from '../../common/validation/normalize-text.js';
import {
  IsEmailAddress,
  IsNullable,
  IsText,
  TransformString,
} from '../../common/validation/value-validators.js';

export class CreateBusinessDto {
  @IsText({ maxLength: 100 })
  name: string;

  /** The last segment of the website's address. */
  @TransformString((text) => normalizeLine(text).toLowerCase())
  @Matches(/^[a-z0-9]+(-[a-z0-9]+)*$/, {
    message: 'slug must consist of letters and digits, separated by single hyphens',
  })
  @Length(2, 60)
  slug: string;

  /** An id from `GET /business-options`, such as `America/New_York`. */
  @IsText({ maxLength: 100 })
  timeZone: string;

  /** An ISO 4217 code. */
  @TransformString((text) => normalizeLine(text).toUpperCase())
  @IsISO4217CurrencyCode({ message: 'currency must be an ISO 4217 code such as USD' })
  currency: string;

  @IsText({ maxLength: 200, allowEmpty: true })
  homeWaters: string;
}

export class UpdateBusinessDto extends PartialType(CreateBusinessDto, {
  skipNullProperties: false,
}) {
  @IsNullable()
  @IsText({ maxLength: 40 })
  contactPhone?: string | null;

  @IsNullable()
  @IsEmailAddress()
  contactEmail?: string | null;
}

export class BusinessDto {
  id: string;
  name: string;
  slug: string;
  timeZone: string;
  currency: string;
  /** Count of decimal digits in a major unit: 2 for USD, 0 for JPY. */
  currencyExponent: number;
  /** True once a booking exists. */
  isCurrencyFixed: boolean;
  homeWaters: string;
  /** Shown to guests, like `contactEmail`. */
  contactPhone: string | null;
  contactEmail: string | null;
  instantBook: boolean;
  websiteUrl: string;
  paymentAccountId: string | null;
  createdAt: string;
}
