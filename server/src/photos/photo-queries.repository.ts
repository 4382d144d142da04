import { Injectable } from '@nestjs/common';
import sql, { empty, type Sql } from 'sql-template-tag';
import { hasPermission, type Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { buildPage, buildPageClauses, type Page } from '../common/database/pagination.js';
import { assertDateRange, convertDatesToSqlRange } from '../common/time/date-range.js';
import type { ListPhotosQueryDto, PhotoFilterDto } from './dto/photo-query.dto.js';
import type { PhotoDto, PhotoMonthDto, PhotoUsageDto } from './dto/photo.dto.js';
import { selectImages, type StoredImage } from './stored-image.js';

const MAX_PIN_COUNT = 2000;

export interface PhotoRow extends Omit<PhotoDto, 'url' | 'mediumUrl' | 'thumbnailUrl'> {
  datedAt: string;
}

interface PhotoMapRow {
  pins: { id: string; lat: number; lng: number; storagePath: string }[];
  photoCount: number;
}

function listPhotoColumns({ timeZone }: Member): Sql {
  return sql`
    photo.id, photo.business_id AS "businessId", photo.storage_path AS "storagePath", photo.width,
    photo.height, photo.trip_id AS "tripId", photo.lat, photo.lng, photo.taken_at AS "takenAt",
    photo.dated_at AS "datedAt", (photo.dated_at AT TIME ZONE ${timeZone})::date AS "localDate",
    photo.in_gallery AS "inGallery", photo.gallery_order AS "galleryOrder"`;
}

/** A condition on the table alias `photo`: the photos that `member` may see and change. */
export function matchVisiblePhotos(member: Member): Sql {
  const isInBusiness = sql`photo.business_id = ${member.businessId}`;
  if (hasPermission(member, 'manageAllContent')) return isInBusiness;
  return sql`${isInBusiness} AND photo.uploaded_by = ${member.userId}`;
}

function matchFilter(member: Member, { tripId, startDate, endDate }: PhotoFilterDto): Sql {
  const condition = sql`${matchVisiblePhotos(member)}
    ${tripId ? sql`AND photo.trip_id = ${tripId}` : empty}`;
  if (!startDate || !endDate) return condition;

  assertDateRange({ startDate, endDate });
  const { start, end } = convertDatesToSqlRange({ startDate, endDate }, member.timeZone);
  return sql`${condition} AND photo.dated_at >= ${start} AND photo.dated_at < ${end}`;
}

@Injectable()
export class PhotoQueriesRepository {
  constructor(private readonly database: Database) {}

  async listPhotos(member: Member, query: ListPhotosQueryDto): Promise<Page<PhotoRow>> {
    const rows = await this.database.queryRows<PhotoRow>(sql`
      SELECT ${listPhotoColumns(member)} FROM photos photo
      WHERE ${matchFilter(member, query)}
      ${buildPageClauses(query, {
        sortColumn: sql`photo.dated_at`,
        idColumn: sql`photo.id`,
        direction: 'DESC',
      })}`);
    return buildPage(rows, query, (row) => row.datedAt);
  }

  findPhoto(member: Member, photoId: string): Promise<PhotoRow | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT ${listPhotoColumns(member)} FROM photos photo
      WHERE photo.id = ${photoId} AND ${matchVisiblePhotos(member)}`);
  }

  async listImages(businessId: string, photoIds: string[]): Promise<StoredImage[]> {
    const { images } = await this.database.queryRow<{ images: StoredImage[] }>(sql`
      SELECT ${selectImages(sql`${businessId}`, sql`${photoIds}::uuid[]`)} AS images`);
    return images;
  }

  getMap(member: Member, filter: PhotoFilterDto): Promise<PhotoMapRow> {
    const isMatch = matchFilter(member, filter);
    return this.database.queryRow(sql`
      SELECT coalesce(json_agg(pin), '[]') AS pins,
        (SELECT count(*) FROM photos photo WHERE ${isMatch}) AS "photoCount"
      FROM (
        SELECT id, lat, lng, storage_path AS "storagePath" FROM photos photo
        WHERE ${isMatch} AND lat IS NOT NULL
        ORDER BY dated_at DESC, id DESC
        LIMIT ${MAX_PIN_COUNT}
      ) pin`);
  }

  listMonths(member: Member): Promise<PhotoMonthDto[]> {
    return this.database.queryRows(sql`
      SELECT to_char(photo.dated_at AT TIME ZONE ${member.timeZone}, 'YYYY-MM') AS month,
        count(*) AS "photoCount"
      FROM photos photo
      WHERE ${matchVisiblePhotos(member)}
      GROUP BY month
      ORDER BY month DESC`);
  }

  findUsage(member: Member, photoId: string): Promise<PhotoUsageDto | undefined> {
    const isInReport = sql`business_id = photo.business_id AND photo.id = ANY (photo_ids)`;
    return this.database.queryOptionalRow(sql`
      SELECT photo.in_gallery AS "inGallery",
        EXISTS (SELECT FROM site_pages WHERE hero_photo_id = photo.id) AS "isHero",
        ARRAY(
          SELECT title FROM trips
          WHERE business_id = photo.business_id AND photo.id = ANY (cover_photo_id || photo_ids)
          ORDER BY created_at
        ) AS "tripTitles",
        ARRAY(
          SELECT title FROM reports WHERE ${isInReport} AND status = 'published' ORDER BY date
        ) AS "reportTitles",
        (SELECT count(*) FROM reports WHERE ${isInReport} AND status = 'draft') AS "draftCount"
      FROM photos photo
      WHERE photo.id = ${photoId} AND ${matchVisiblePhotos(member)}`);
  }
}
