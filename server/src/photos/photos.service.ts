import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { BadRequestError, NotFoundError, ReplayMismatchError } from '../common/errors/api-error.js';
import type { PhotoDto } from './dto/photo.dto.js';
import type { CreatePhotoDto, UpdatePhotoDto } from './dto/save-photo.dto.js';
import { encodePhoto } from './encode-photo.js';
import { MediaStorage } from './media-storage.js';
import { PhotoQueriesService } from './photo-queries.service.js';
import { PhotosRepository } from './photos.repository.js';

@Injectable()
export class PhotosService {
  constructor(
    private readonly database: Database,
    private readonly mediaStorage: MediaStorage,
    private readonly photoQueriesService: PhotoQueriesService,
    private readonly photosRepository: PhotosRepository,
  ) {}

  async createPhoto(member: Member, upload: Buffer, fields: CreatePhotoDto): Promise<PhotoDto> {
    const id = fields.id ?? randomUUID();
    const replayedPhoto = await this.photoQueriesService.findPhoto(member, id);
    if (replayedPhoto) return replayedPhoto;

    await this.assertValidFields(member, fields);
    await this.storePhoto(member, upload, { ...fields, id });
    const photo = await this.photoQueriesService.findPhoto(member, id);
    if (!photo) throw new ReplayMismatchError(`id ${id} belongs to another upload`);
    return photo;
  }

  async updatePhoto(member: Member, photoId: string, changes: UpdatePhotoDto): Promise<PhotoDto> {
    const { id } = await this.photoQueriesService.getPhoto(member, photoId);
    await this.assertValidFields(member, changes);
    await this.photosRepository.updatePhoto(member.businessId, id, changes);
    return this.photoQueriesService.getPhoto(member, id);
  }

  /** Sets `tripId` on those of the photos that have none. */
  async linkPhotosToTrip(businessId: string, photoIds: string[], tripId: string): Promise<void> {
    if (photoIds.length === 0) return;
    await this.photosRepository.linkUnlinkedPhotos(businessId, photoIds, tripId);
  }

  replaceGallery(businessId: string, photoIds: string[]): Promise<void> {
    return this.photosRepository.replaceGallery(businessId, photoIds);
  }

  async deletePhoto(member: Member, photoId: string): Promise<void> {
    const { id, storagePath } = await this.photoQueriesService.getPhoto(member, photoId);
    await this.database.runInTransaction(async () => {
      await this.photosRepository.deletePhoto(member.businessId, id);
      await this.mediaStorage.removePhotoFiles(storagePath);
    });
  }

  /** Writes the files before the row, so that no row ever names a missing file. */
  private async storePhoto(
    member: Member,
    upload: Buffer,
    fields: CreatePhotoDto & { id: string },
  ): Promise<void> {
    const encodedPhoto = await encodePhoto(upload);
    const { width, height } = encodedPhoto.large.info;
    const storagePath = await this.mediaStorage.writePhotoFiles(member.businessId, encodedPhoto);
    const image = { id: fields.id, storagePath, width, height };
    let isInserted = false;
    try {
      isInserted = await this.photosRepository.insertPhoto(member, image, fields);
    } finally {
      if (!isInserted) await this.mediaStorage.removePhotoFiles(storagePath);
    }
  }

  private async assertValidFields(member: Member, fields: UpdatePhotoDto): Promise<void> {
    const { tripId, lat, lng } = fields;
    if ((lat === undefined) !== (lng === undefined) || (lat === null) !== (lng === null)) {
      throw new BadRequestError('VALIDATION_FAILED', 'lat and lng must be set or cleared together');
    }
    if (tripId && !(await this.photosRepository.hasTrip(member.businessId, tripId))) {
      throw new NotFoundError('Trip', tripId);
    }
  }
}
