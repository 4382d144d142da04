import { Injectable } from '@nestjs/common';
import { PublicUrls } from '../common/config/public-urls.js';
import { Database } from '../common/database/database.js';
import { NotFoundError } from '../common/errors/api-error.js';
import { PhotoQueriesService } from '../photos/photo-queries.service.js';
import { PhotosService } from '../photos/photos.service.js';
import { toPhotoImageDto } from '../photos/stored-image.js';
import { listPricesByPartySize } from './calculate-price.js';
import type { CreateTripDto, UpdateTripDto } from './dto/save-trip.dto.js';
import type { TripDto, TripRemovalDto } from './dto/trip.dto.js';
import { type TripRow, TripsRepository } from './trips.repository.js';

function listRequestedPhotoIds({ coverPhotoId, photoIds = [] }: UpdateTripDto): string[] {
  return coverPhotoId ? [coverPhotoId, ...photoIds] : photoIds;
}

@Injectable()
export class TripsService {
  constructor(
    private readonly database: Database,
    private readonly photoQueriesService: PhotoQueriesService,
    private readonly photosService: PhotosService,
    private readonly publicUrls: PublicUrls,
    private readonly tripsRepository: TripsRepository,
  ) {}

  async listTrips(businessId: string): Promise<TripDto[]> {
    return (await this.tripsRepository.listTrips(businessId)).map((row) => this.toTripDto(row));
  }

  async getTrip(businessId: string, tripId: string): Promise<TripDto> {
    const row = await this.tripsRepository.findTrip(businessId, tripId);
    if (!row) throw new NotFoundError('Trip', tripId);
    return this.toTripDto(row);
  }

  createTrip(businessId: string, fields: CreateTripDto): Promise<TripDto> {
    return this.saveWithPhotos(businessId, listRequestedPhotoIds(fields), () =>
      this.tripsRepository.insertTrip(businessId, {
        departureTimes: [],
        meetingPoint: null,
        guestInstructions: null,
        coverScene: 'sunrise',
        coverPhotoId: null,
        photoIds: [],
        ...fields,
      }),
    );
  }

  updateTrip(businessId: string, tripId: string, changes: UpdateTripDto): Promise<TripDto> {
    return this.saveWithPhotos(businessId, listRequestedPhotoIds(changes), async () => {
      const row = await this.tripsRepository.lockTrip(businessId, tripId);
      if (!row) throw new NotFoundError('Trip', tripId);
      return this.tripsRepository.updateTrip({ ...row, ...changes });
    });
  }

  async removeTrip(businessId: string, tripId: string): Promise<TripRemovalDto> {
    const isDeleted = await this.tripsRepository.deleteUnbookedTrip(businessId, tripId);
    if (isDeleted) return { outcome: 'deleted' };
    await this.updateTrip(businessId, tripId, { active: false });
    return { outcome: 'deactivated' };
  }

  /** Runs `writeTrip` once `photoIds` are known to be the business's, then links them to the trip. */
  private saveWithPhotos(
    businessId: string,
    photoIds: string[],
    writeTrip: () => Promise<TripRow>,
  ): Promise<TripDto> {
    return this.database.runInTransaction(async () => {
      await this.photoQueriesService.assertPhotosExist(businessId, photoIds);
      const row = await writeTrip();
      await this.photosService.linkPhotosToTrip(businessId, photoIds, row.id);
      return this.toTripDto(row);
    });
  }

  private toTripDto({ images, photoIds, ...row }: TripRow): TripDto {
    return {
      ...row,
      photos: images.map((image) => toPhotoImageDto(image, this.publicUrls)),
      pricesByPartySize: listPricesByPartySize(row, row.capacity),
    };
  }
}
