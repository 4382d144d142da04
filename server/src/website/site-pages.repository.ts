import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import type { Member } from '../common/access/member.js';
import { Database } from '../common/database/database.js';
import { selectGalleryImages, type StoredImage } from '../photos/stored-image.js';
import { MAX_GALLERY_SIZE, type SitePageDto, type UpdateSitePageDto } from './dto/site-page.dto.js';

interface SitePageRow extends Omit<
  SitePageDto,
  'defaultHeadline' | 'defaultAbout' | 'galleryPhotos'
> {
  name: string;
  homeWaters: string;
  galleryImages: StoredImage[];
}

@Injectable()
export class SitePagesRepository {
  constructor(private readonly database: Database) {}

  getSitePage(businessId: string): Promise<SitePageRow> {
    return this.database.queryRow(sql`
      SELECT business.id AS "businessId", business.name, business.home_waters AS "homeWaters",
        page.hero_photo_id AS "heroPhotoId", coalesce(page.headline, '') AS headline,
        coalesce(page.about, '') AS about, page.updated_by AS "updatedBy",
        page.updated_at AS "updatedAt",
        ${selectGalleryImages(sql`business.id`, MAX_GALLERY_SIZE)} AS "galleryImages"
      FROM businesses business
      LEFT JOIN site_pages page ON page.business_id = business.id
      WHERE business.id = ${businessId}`);
  }

  async upsertSitePage(member: Member, changes: UpdateSitePageDto): Promise<void> {
    const { heroPhotoId, headline, about } = changes;
    await this.database.executeStatement(sql`
      INSERT INTO site_pages AS page (business_id, hero_photo_id, headline, about, updated_by)
      VALUES (${member.businessId}, ${heroPhotoId}, ${headline ?? ''}, ${about ?? ''}, ${member.userId})
      ON CONFLICT (business_id) DO UPDATE SET
        hero_photo_id = CASE
          WHEN ${heroPhotoId !== undefined} THEN excluded.hero_photo_id ELSE page.hero_photo_id
        END,
        headline = coalesce(${headline}, page.headline),
        about = coalesce(${about}, page.about),
        updated_by = excluded.updated_by,
        updated_at = now()`);
  }
}
