import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { assertPermission, type Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { BadRequestError, ReplayMismatchError } from '../common/errors/api-error.js';
import { LocalTimeService } from '../common/time/local-time.service.js';
import { GuestsService } from '../guests/guests.service.js';
import type { TripDto } from '../trips/dto/trip.dto.js';
import { TripsService } from '../trips/trips.service.js';
import { BookingPaymentsService } from './booking-payments.service.js';
import { BookingQueriesService } from './booking-queries.service.js';
import { type Assignees, type BookingRecord, listAssigneeIds } from './booking-record.js';
import { BookingScheduler } from './booking-scheduler.js';
import { BookingWriter } from './booking-writer.js';
import { BookingsRepository } from './bookings.repository.js';
import { calculateTerms } from './calculate-terms.js';
import type { BookingDto } from './dto/booking.dto.js';
import type { CreateBookingDto } from './dto/save-booking.dto.js';
import { PaymentLinksService } from './payment-links.service.js';

function getAssignees(member: Member, request: CreateBookingDto): Assignees {
  return {
    assignedUserId: request.assignedUserId ?? member.userId,
    mateUserId: request.mateUserId ?? null,
  };
}

/** Creates the bookings that members enter in the app. */
@Injectable()
export class QuickBookService {
  constructor(
    private readonly database: Database,
    private readonly bookingsRepository: BookingsRepository,
    private readonly bookingWriter: BookingWriter,
    private readonly bookingPaymentsService: BookingPaymentsService,
    private readonly guestsService: GuestsService,
    private readonly localTimeService: LocalTimeService,
    private readonly paymentLinksService: PaymentLinksService,
    private readonly queriesService: BookingQueriesService,
    private readonly scheduler: BookingScheduler,
    private readonly tripsService: TripsService,
  ) {}

  async createBooking(member: Member, request: CreateBookingDto): Promise<BookingDto> {
    const userIds = listAssigneeIds(getAssignees(member, request));
    if (userIds.some((userId) => userId !== member.userId)) {
      assertPermission(member, 'manageAllBookings');
    }
    if (request.cashAmount && request.paymentChoice !== 'cash') {
      throw new BadRequestError('VALIDATION_FAILED', 'cashAmount requires paymentChoice cash');
    }
    return this.database.runInTransaction(async () => {
      const [start, trip] = await Promise.all([
        this.localTimeService.resolveLocalTime(request.localStart, member.timeZone),
        this.tripsService.getTrip(member.businessId, request.tripId),
      ]);
      const bookingId = await this.scheduler.scheduleBooking(member, {
        userIds,
        findReplayedId: () => this.findReplayedId(member, request, start),
        buildBooking: () => this.buildBooking(member, request, trip, start),
        saveBooking: (booking) => this.saveBooking(booking, request),
      });
      return this.queriesService.getBooking(member, bookingId);
    });
  }

  private async findReplayedId(
    member: Member,
    request: CreateBookingDto,
    start: string,
  ): Promise<string | undefined> {
    const booking = await this.bookingsRepository.findBooking(member.businessId, request.id);
    if (booking && (booking.tripId !== request.tripId || booking.start !== start)) {
      throw new ReplayMismatchError(
        `Booking ${request.id} exists with another tripId or localStart`,
      );
    }
    return booking?.id;
  }

  private async buildBooking(
    member: Member,
    request: CreateBookingDto,
    trip: TripDto,
    start: string,
  ): Promise<BookingRecord> {
    const terms = calculateTerms(trip, start, request.partySize);
    const guest = await this.guestsService.saveBookingGuest(member, request.guest);
    return {
      ...terms,
      ...getAssignees(member, request),
      id: request.id,
      businessId: member.businessId,
      guestId: guest.id,
      amountPaid: 0,
      source: request.source ?? 'app_quick',
      status: request.paymentChoice === 'card_link' ? 'pending' : 'confirmed',
      // Two people can share an email; the booking keeps the name that was entered.
      contactName: request.guest.name === guest.name ? null : request.guest.name,
      contactPhone: null,
      notes: request.notes ?? null,
      createdBy: member.userId,
    };
  }

  private async saveBooking(
    booking: BookingRecord,
    { cashAmount, guest, paymentChoice }: CreateBookingDto,
  ): Promise<void> {
    await this.bookingWriter.writeBooking({
      booking,
      actorUserId: booking.createdBy,
      lacksGuestEmail: !guest.id && !guest.email,
    });
    if (paymentChoice === 'card_link' && booking.totalPrice > 0) {
      await this.paymentLinksService.sendLink(booking);
    }
    if (cashAmount) {
      const payment = { id: randomUUID(), method: 'cash', amount: cashAmount } as const;
      await this.bookingPaymentsService.addPayment(booking, payment, booking.createdBy);
    }
  }
}
