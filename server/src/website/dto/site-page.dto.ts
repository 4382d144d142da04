import {
  IsId,
  IsIdList,
  IsNullable,
  IsOmittable,
  IsText,
} from '../../common/validation/value-validators.js';
import { PhotoImageDto } from '../../photos/dto/photo.dto.js';

export const MAX_GALLERY_SIZE = 60;

export class SitePageDto {
  businessId: string;
  heroPhotoId: string | null;
  /** While it is empty, the website shows `defaultHeadline`. */
  headline: string;
  /** While it is empty, the website shows `defaultAbout`. */
  about: string;
  defaultHeadline: string;
  defaultAbout: string;
  galleryPhotos: PhotoImageDto[];
  /** Null until the first edit. */
  updatedBy: string | null;
  updatedAt: string | null;
}

export class UpdateSitePageDto {
  @IsNullable()
  @IsId()
  heroPhotoId?: string | null;

  @IsOmittable()
  @IsText({ maxLength: 100, allowEmpty: true })
  headline?: string;

  @IsOmittable()
  @IsText({ maxLength: 5000, allowEmpty: true, multiline: true })
  about?: string;

  /** Replaces the gallery, in this order. */
  @IsOmittable()
  @IsIdList(MAX_GALLERY_SIZE)
  galleryPhotoIds?: string[];
}
