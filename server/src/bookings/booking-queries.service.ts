import { Injectable } from '@nestjs/common';
import type { Member } from '../common/access/member.js';
import { PublicUrls } from '../common/config/public-urls.js';
import { buildPage } from '../common/database/pagination.js';
import type { DateRangeQueryDto } from '../common/dto/date-range-query.dto.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { ConflictsService } from '../conflicts/conflicts.service.js';
import type { ConflictDto } from '../conflicts/dto/conflict.dto.js';
import { calculateAmountDue } from '../payments/calculate-amount-due.js';
import { PaymentsService } from '../payments/payments.service.js';
import { listPricesByPartySize } from '../trips/calculate-price.js';
import { BookingQueriesRepository } from './booking-queries.repository.js';
import { isActiveBooking, listAssigneeIds } from './booking-record.js';
import type { BookingDetailDto, BookingDto, BookingPageDto } from './dto/booking.dto.js';
import type { ListBookingsQueryDto } from './dto/list-bookings-query.dto.js';

@Injectable()
export class BookingQueriesService {
  constructor(
    private readonly queriesRepository: BookingQueriesRepository,
    private readonly conflictsService: ConflictsService,
    private readonly paymentsService: PaymentsService,
    private readonly publicUrls: PublicUrls,
  ) {}

  async getBooking(member: Member, bookingId: string): Promise<BookingDto> {
    const booking = await this.queriesRepository.findBooking(member, bookingId);
    if (!booking) throw new NotFoundError('Booking', bookingId);
    return booking;
  }

  async getBookingDetail(member: Member, bookingId: string): Promise<BookingDetailDto> {
    const booking = await this.getBooking(member, bookingId);
    const [context, payments, conflicts] = await Promise.all([
      this.queriesRepository.getBookingContext(member, bookingId),
      this.paymentsService.listPayments(booking),
      this.listConflicts(member, booking),
    ]);
    const maxPartySize = Math.max(context.capacity, booking.partySize);
    return {
      ...booking,
      assignedUserName: context.assignedUserName,
      mateUserName: context.mateUserName,
      guestTripNumber: context.guestTripNumber,
      pricesByPartySize: listPricesByPartySize(context, maxPartySize),
      guestPageUrl: this.publicUrls.buildBookingUrl(context.accessToken),
      amountDue: calculateAmountDue(booking),
      payments,
      conflicts,
    };
  }

  async listBookings(member: Member, query: ListBookingsQueryDto): Promise<BookingPageDto> {
    const rows = await this.queriesRepository.listBookings(member, query);
    return buildPage(rows, query, (booking) => booking.start);
  }

  /** Lists the bookings that overlap the dates, except cancelled ones. */
  listBookingsInRange(member: Member, dates: DateRangeQueryDto): Promise<BookingDto[]> {
    return this.queriesRepository.listBookingsInRange(member, dates);
  }

  /** Lists the bookings earliest first. */
  listBookingsById(member: Member, bookingIds: string[]): Promise<BookingDto[]> {
    return this.queriesRepository.listBookingsById(member, bookingIds);
  }

  private async listConflicts(member: Member, booking: BookingDto): Promise<ConflictDto[]> {
    if (!isActiveBooking(booking)) return [];
    const { id: bookingId, start, end } = booking;
    const userIds = listAssigneeIds(booking);
    return this.conflictsService.findConflicts(member, { bookingId, userIds, start, end });
  }
}
