import { Injectable } from '@nestjs/common';
import type { Member } from '../common/access/member.js';
import { PublicUrls } from '../common/config/public-urls.js';
import { Database } from '../common/database/database.js';
import { PhotoQueriesService } from '../photos/photo-queries.service.js';
import { PhotosService } from '../photos/photos.service.js';
import { type StoredImage, toPhotoImageDto } from '../photos/stored-image.js';
import { buildDefaultAbout, buildDefaultHeadline } from '../site/home/default-texts.js';
import type { SitePageDto, UpdateSitePageDto } from './dto/site-page.dto.js';
import { SitePagesRepository } from './site-pages.repository.js';

@Injectable()
export class WebsiteService {
  constructor(
    private readonly database: Database,
    private readonly photoQueriesService: PhotoQueriesService,
    private readonly photosService: PhotosService,
    private readonly publicUrls: PublicUrls,
    private readonly sitePagesRepository: SitePagesRepository,
  ) {}

  async getSitePage(businessId: string): Promise<SitePageDto> {
    const { name, homeWaters, galleryImages, ...page } =
      await this.sitePagesRepository.getSitePage(businessId);
    return {
      ...page,
      defaultHeadline: buildDefaultHeadline({ name, homeWaters }),
      defaultAbout: buildDefaultAbout({ name, homeWaters }),
      galleryPhotos: galleryImages.map((image) => toPhotoImageDto(image, this.publicUrls)),
    };
  }

  async listGalleryImages(businessId: string): Promise<StoredImage[]> {
    return (await this.sitePagesRepository.getSitePage(businessId)).galleryImages;
  }

  updateSitePage(member: Member, changes: UpdateSitePageDto): Promise<SitePageDto> {
    const { businessId } = member;
    const { heroPhotoId, galleryPhotoIds } = changes;
    const photoIds = [heroPhotoId ?? [], galleryPhotoIds ?? []].flat();
    return this.database.runInTransaction(async () => {
      await this.photoQueriesService.assertPhotosExist(businessId, photoIds);
      // The page's row lock comes first: it keeps two concurrent galleries from being merged.
      await this.sitePagesRepository.upsertSitePage(member, changes);
      if (galleryPhotoIds) await this.photosService.replaceGallery(businessId, galleryPhotoIds);
      return this.getSitePage(businessId);
    });
  }
}
