import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import type { CreatePhotoDto, UpdatePhotoDto } from './dto/save-photo.dto.js';
import type { StoredImage } from './stored-image.js';

@Injectable()
export class PhotosRepository {
  constructor(private readonly database: Database) {}

  async hasTrip(businessId: string, tripId: string): Promise<boolean> {
    const rowCount = await this.database.executeStatement(sql`
      SELECT FROM trips WHERE business_id = ${businessId} AND id = ${tripId}`);
    return rowCount > 0;
  }

  /** Returns false if a photo with `image.id` exists. */
  async insertPhoto(member: Member, image: StoredImage, fields: CreatePhotoDto): Promise<boolean> {
    const rowCount = await this.database.executeStatement(sql`
      INSERT INTO photos (
        id, business_id, uploaded_by, storage_path, width, height, trip_id, lat, lng, taken_at
      )
      VALUES (
        ${image.id}, ${member.businessId}, ${member.userId}, ${image.storagePath}, ${image.width},
        ${image.height}, ${fields.tripId}, ${fields.lat}, ${fields.lng},
        coalesce(${fields.takenAt}, ${fields.localTakenAt}::timestamp AT TIME ZONE ${member.timeZone})
      )
      ON CONFLICT (id) DO NOTHING`);
    return rowCount > 0;
  }

  async updatePhoto(businessId: string, photoId: string, changes: UpdatePhotoDto): Promise<void> {
    const { tripId, lat, lng } = changes;
    await this.database.executeStatement(sql`
      UPDATE photos SET
        trip_id = CASE WHEN ${tripId !== undefined} THEN ${tripId} ELSE trip_id END,
        lat = CASE WHEN ${lat !== undefined} THEN ${lat} ELSE lat END,
        lng = CASE WHEN ${lng !== undefined} THEN ${lng} ELSE lng END
      WHERE business_id = ${businessId} AND id = ${photoId}`);
  }

  async linkUnlinkedPhotos(businessId: string, photoIds: string[], tripId: string): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE photos SET trip_id = ${tripId}
      WHERE business_id = ${businessId} AND id = ANY (${photoIds}) AND trip_id IS NULL`);
  }

  async replaceGallery(businessId: string, photoIds: string[]): Promise<void> {
    await this.database.executeStatement(sql`
      UPDATE photos SET gallery_order = array_position(${photoIds}::uuid[], id) - 1
      WHERE business_id = ${businessId} AND (in_gallery OR id = ANY (${photoIds}))`);
  }

  async deletePhoto(businessId: string, photoId: string): Promise<void> {
    await this.database.executeStatement(sql`
      DELETE FROM photos WHERE business_id = ${businessId} AND id = ${photoId}`);
  }
}
