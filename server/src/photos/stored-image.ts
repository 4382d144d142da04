import sql, { type Sql } from 'sql-template-tag';
import type { PublicUrls } from '../common/config/public-urls.js';
import type { PhotoImageDto } from './dto/photo.dto.js';
import { getPhotoPath } from './photo-sizes.js';

/** The part of a photo that may be published. It has no coordinates. */
export interface StoredImage {
  id: string;
  storagePath: string;
  width: number;
  height: number;
}

/** The row with the table alias `photo`, as a StoredImage. */
const STORED_IMAGE_JSON = sql`json_build_object(
  'id', photo.id, 'storagePath', photo.storage_path, 'width', photo.width, 'height', photo.height)`;

/** A subquery that yields the StoredImage with `photoId`, or NULL. */
export function selectImage(photoId: Sql): Sql {
  return sql`(SELECT ${STORED_IMAGE_JSON} FROM photos photo WHERE photo.id = ${photoId})`;
}

/** A subquery that yields StoredImage[] in the order of `photoIds`, skipping unknown ids. */
export function selectImages(businessId: Sql, photoIds: Sql): Sql {
  // OFFSET 0 keeps this one lookup per id, instead of a scan of the business's photos.
  return sql`to_json(ARRAY(
    SELECT ${STORED_IMAGE_JSON}
    FROM (SELECT * FROM photos WHERE id = ANY (${photoIds}) OFFSET 0) photo
    WHERE photo.business_id = ${businessId}
    ORDER BY array_position(${photoIds}, photo.id)))`;
}

/** A subquery that yields the first `limit` images of the gallery, as StoredImage[]. */
export function selectGalleryImages(businessId: Sql, limit: number): Sql {
  return sql`to_json(ARRAY(
    SELECT ${STORED_IMAGE_JSON} FROM photos photo
    WHERE photo.business_id = ${businessId} AND photo.in_gallery
    ORDER BY photo.gallery_order
    LIMIT ${limit}))`;
}

/** The StoredImage[] of the row with the table alias `trip`, cover first. */
export const TRIP_IMAGES = selectImages(
  sql`trip.business_id`,
  sql`(trip.cover_photo_id || trip.photo_ids)`,
);

export function toPhotoImageDto(
  { id, storagePath, width, height }: StoredImage,
  publicUrls: PublicUrls,
): PhotoImageDto {
  return {
    id,
    width,
    height,
    url: publicUrls.buildUrl(getPhotoPath(storagePath, 'large')),
    mediumUrl: publicUrls.buildUrl(getPhotoPath(storagePath, 'medium')),
    thumbnailUrl: publicUrls.buildUrl(getPhotoPath(storagePath, 'thumbnail')),
  };
}
