import { PickType } from '@nestjs/swagger';
import { Type } from 'class-transformer';
import { IsObject, MinLength, ValidateNested } from 'class-validator';
import type { BookingStatus } from '../../bookings/dto/booking.dto.js';
import { BookingFieldsDto } from '../../bookings/dto/save-booking.dto.js';
import { IsText } from '../../common/validation/value-validators.js';
import { GuestContactDto } from '../../guests/dto/guest.dto.js';

export class CreatePublicBookingDto extends PickType(BookingFieldsDto, [
  'tripId',
  'localStart',
  'partySize',
  'notes',
]) {
  /** A random secret, such as a UUID. Repeating it returns the same booking. */
  @MinLength(16)
  @IsText({ maxLength: 200 })
  idempotencyKey: string;

  @ValidateNested()
  @IsObject()
  @Type(() => GuestContactDto)
  guest: GuestContactDto;
}

export class PublicBookingDto {
  status: BookingStatus;
  /** The guest's private booking page. */
  url: string;
}
