import { IsIn } from 'class-validator';
import { SearchPageQueryDto } from '../../common/dto/page-query.dto.js';
import { IsId, IsOmittable } from '../../common/validation/value-validators.js';
import { BOOKING_STATUSES, type BookingStatus } from './booking.dto.js';

export class ListBookingsQueryDto extends SearchPageQueryDto {
  /**
   * `upcoming` lists pending and confirmed bookings that have not ended. It, `pending` and
   * `confirmed` are sorted earliest first; every other list latest first.
   */
  @IsOmittable()
  @IsIn(['upcoming', ...BOOKING_STATUSES])
  status?: BookingStatus | 'upcoming';

  @IsOmittable()
  @IsId()
  guestId?: string;

  /** Only the bookings that this member works, as guide or mate. */
  @IsOmittable()
  @IsId()
  assigneeUserId?: string;
}
