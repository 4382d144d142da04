import { PartialType } from '@nestjs/swagger';
import {
  IsEmailAddress,
  IsId,
  IsNullable,
  IsOmittable,
  IsText,
} from '../../common/validation/value-validators.js';

export class GuestContactDto {
  @IsText({ maxLength: 100 })
  name: string;

  /** Stored as typed. */
  @IsNullable()
  @IsText({ maxLength: 40 })
  phone?: string | null;

  @IsNullable()
  @IsEmailAddress()
  email?: string | null;
}

export class BookingGuestDto extends GuestContactDto {
  /** Selects an existing guest. Without it, a guest is matched by email, or created. */
  @IsOmittable()
  @IsId()
  id?: string;
}

export class UpdateGuestDto extends PartialType(GuestContactDto, { skipNullProperties: false }) {
  @IsNullable()
  @IsText({ maxLength: 5000, multiline: true })
  notes?: string | null;
}

export class GuestDto {
  id: string;
  businessId: string;
  name: string;
  phone: string | null;
  email: string | null;
  notes: string | null;
  /** Pending, confirmed and completed bookings that the member may see. */
  bookingCount: number;
}

export class GuestPageDto {
  items: GuestDto[];
  nextCursor: string | null;
}
