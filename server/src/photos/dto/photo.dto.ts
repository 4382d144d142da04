export class PhotoImageDto {
  id: string;
  width: number;
  height: number;
  /** A JPEG with a long edge of at most 2048 pixels. */
  url: string;
  mediumUrl: string;
  thumbnailUrl: string;
}

export class PhotoDto extends PhotoImageDto {
  businessId: string;
  storagePath: string;
  tripId: string | null;
  lat: number | null;
  lng: number | null;
  takenAt: string | null;
  /** The date of `takenAt`, else of the upload, in the business time zone. */
  localDate: string;
  inGallery: boolean;
  galleryOrder: number | null;
}

export class PhotoPageDto {
  items: PhotoDto[];
  nextCursor: string | null;
}

export class PhotoPinDto {
  id: string;
  lat: number;
  lng: number;
  thumbnailUrl: string;
}

export class PhotoMapDto {
  /** The newest 2000 photos that have a location. */
  pins: PhotoPinDto[];
  /** Matching photos, with or without a location. */
  photoCount: number;
}

export class PhotoMonthDto {
  /** Such as `2027-03`. */
  month: string;
  photoCount: number;
}

export class PhotoUsageDto {
  isHero: boolean;
  inGallery: boolean;
  /** The trips whose page shows the photo. */
  tripTitles: string[];
  /** The published reports that show the photo. */
  reportTitles: string[];
  draftCount: number;
}
