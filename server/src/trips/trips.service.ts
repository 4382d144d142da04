import { Injectable } from '@nestjs/common';
import { Database } from '../common/database/database.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { listPricesByPartySize } from './calculate-price.js';
import type { CreateTripDto, UpdateTripDto } from './dto/save-trip.dto.js';
import type { TripDto, TripRemovalDto } from './dto/trip.dto.js';
import { type TripRow, TripsRepository } from './trips.repository.js';

function toTripDto(row: TripRow): TripDto {
  return { ...row, pricesByPartySize: listPricesByPartySize(row, row.capacity) };
}

@Injectable()
export class TripsService {
  constructor(
    private readonly database: Database,
    private readonly tripsRepository: TripsRepository,
  ) {}

  async listTrips(businessId: string): Promise<TripDto[]> {
    return (await this.tripsRepository.listTrips(businessId)).map(toTripDto);
  }

  async getTrip(businessId: string, tripId: string): Promise<TripDto> {
    const row = await this.tripsRepository.findTrip(businessId, tripId);
    if (!row) throw new NotFoundError('Trip', tripId);
    return toTripDto(row);
  }

  async createTrip(businessId: string, fields: CreateTripDto): Promise<TripDto> {
    const row = await this.tripsRepository.insertTrip(businessId, {
      departureTimes: [],
      meetingPoint: null,
      guestInstructions: null,
      coverScene: 'sunrise',
      ...fields,
    });
    return toTripDto(row);
  }

  updateTrip(businessId: string, tripId: string, changes: UpdateTripDto): Promise<TripDto> {
    return this.database.runInTransaction(async () => {
      const row = await this.tripsRepository.lockTrip(businessId, tripId);
      if (!row) throw new NotFoundError('Trip', tripId);
      return toTripDto(await this.tripsRepository.updateTrip({ ...row, ...changes }));
    });
  }

  async removeTrip(businessId: string, tripId: string): Promise<TripRemovalDto> {
    const isDeleted = await this.tripsRepository.deleteUnbookedTrip(businessId, tripId);
    if (isDeleted) return { outcome: 'deleted' };
    await this.updateTrip(businessId, tripId, { active: false });
    return { outcome: 'deactivated' };
  }
}
