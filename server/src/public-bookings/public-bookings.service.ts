import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { SlotsService } from '../availability/slots.service.js';
import type { BookingRecord } from '../bookings/booking-record.js';
import { BookingScheduler } from '../bookings/booking-scheduler.js';
import { BookingWriter } from '../bookings/booking-writer.js';
import { calculateTerms } from '../bookings/calculate-terms.js';
import { createGuestActor } from '../common/access/create-guest-actor.js';
import { PublicUrls } from '../common/config/public-urls.js';
import { Database } from '../common/database/database.js';
import { ConflictError, NotFoundError, ReplayMismatchError } from '../common/errors/api-error.js';
import { LocalTimeService } from '../common/time/local-time.service.js';
import { GuestsService } from '../guests/guests.service.js';
import { TripsService } from '../trips/trips.service.js';
import type { CreatePublicBookingDto, PublicBookingDto } from './dto/public-booking.dto.js';
import { PublicBookingsRepository, type TripBusiness } from './public-bookings.repository.js';

/** Creates the bookings that guests make, through the website's form or the API. */
@Injectable()
export class PublicBookingsService {
  constructor(
    private readonly database: Database,
    private readonly publicBookingsRepository: PublicBookingsRepository,
    private readonly bookingWriter: BookingWriter,
    private readonly guestsService: GuestsService,
    private readonly localTimeService: LocalTimeService,
    private readonly publicUrls: PublicUrls,
    private readonly scheduler: BookingScheduler,
    private readonly slotsService: SlotsService,
    private readonly tripsService: TripsService,
  ) {}

  async createBooking(request: CreatePublicBookingDto): Promise<PublicBookingDto> {
    const business = await this.publicBookingsRepository.findTripBusiness(request.tripId);
    if (!business) throw new NotFoundError('Trip', request.tripId);
    const { businessId, timeZone } = business;
    const actor = createGuestActor(businessId, timeZone);
    return this.database.runInTransaction(async () => {
      const bookingId = await this.scheduler.scheduleBooking(actor, {
        userIds: business.candidateUserIds,
        findReplayedId: () => this.findReplayedId(businessId, request),
        buildBooking: () => this.buildBooking(business, request),
        saveBooking: (booking) => this.saveBooking(booking, request),
      });
      const { status, accessToken } = await this.publicBookingsRepository.getOutcome(
        businessId,
        bookingId,
      );
      return { status, url: this.publicUrls.buildBookingUrl(accessToken) };
    });
  }

  private async findReplayedId(
    businessId: string,
    { idempotencyKey, tripId, localStart }: CreatePublicBookingDto,
  ): Promise<string | undefined> {
    const original = await this.publicBookingsRepository.findRequest(businessId, idempotencyKey);
    if (!original) return undefined;
    if (original.tripId !== tripId || original.localStart !== localStart) {
      throw new ReplayMismatchError('idempotencyKey was used with another tripId or localStart');
    }
    return original.bookingId;
  }

  private async buildBooking(
    { businessId, timeZone, instantBook, candidateUserIds }: TripBusiness,
    { tripId, localStart, partySize, guest: contact, notes }: CreatePublicBookingDto,
  ): Promise<BookingRecord> {
    const [trip, slot] = await Promise.all([
      this.tripsService.getTrip(businessId, tripId),
      this.slotsService.findOpenSlot(tripId, localStart),
    ]);
    if (!trip.active) throw new NotFoundError('Trip', tripId);
    // A member who got their first hours after `candidateUserIds` was read is not locked.
    if (!slot || !candidateUserIds.includes(slot.userId)) {
      // A time that does not exist is a 400 rather than a conflict.
      await this.localTimeService.resolveLocalTime(localStart, timeZone);
      throw new ConflictError(
        'SLOT_UNAVAILABLE',
        `localStart ${localStart} is not an open slot of trip ${tripId}`,
      );
    }
    const terms = calculateTerms(trip, slot.start, partySize);
    const guest = await this.guestsService.findOrCreateGuest(businessId, contact);
    return {
      ...terms,
      id: randomUUID(),
      businessId,
      guestId: guest.id,
      assignedUserId: slot.userId,
      mateUserId: null,
      amountPaid: 0,
      source: 'public_site',
      status: instantBook ? 'confirmed' : 'pending',
      // Always set, so that the booking page never falls back to a stored guest's details.
      contactName: contact.name,
      contactPhone: contact.phone ?? null,
      notes: notes ?? null,
      createdBy: null,
    };
  }

  private async saveBooking(
    booking: BookingRecord,
    request: CreatePublicBookingDto,
  ): Promise<void> {
    await this.bookingWriter.writeBooking({ booking, actorUserId: null });
    await this.publicBookingsRepository.insertRequest(booking.businessId, booking.id, request);
  }
}
