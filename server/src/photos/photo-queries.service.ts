import { Injectable } from '@nestjs/common';
import type { Member } from '../common/access/member.js';
import { PublicUrls } from '../common/config/public-urls.js';
import { NotFoundError } from '../common/errors/api-error.js';
import type { ListPhotosQueryDto, PhotoFilterDto } from './dto/photo-query.dto.js';
import type {
  PhotoDto,
  PhotoImageDto,
  PhotoMapDto,
  PhotoMonthDto,
  PhotoPageDto,
  PhotoUsageDto,
} from './dto/photo.dto.js';
import { PhotoQueriesRepository, type PhotoRow } from './photo-queries.repository.js';
import { getPhotoPath } from './photo-sizes.js';
import { toPhotoImageDto } from './stored-image.js';

@Injectable()
export class PhotoQueriesService {
  constructor(
    private readonly photoQueriesRepository: PhotoQueriesRepository,
    private readonly publicUrls: PublicUrls,
  ) {}

  async listPhotos(member: Member, query: ListPhotosQueryDto): Promise<PhotoPageDto> {
    const { items, nextCursor } = await this.photoQueriesRepository.listPhotos(member, query);
    return { items: items.map((row) => this.toPhotoDto(row)), nextCursor };
  }

  async findPhoto(member: Member, photoId: string): Promise<PhotoDto | undefined> {
    const row = await this.photoQueriesRepository.findPhoto(member, photoId);
    return row && this.toPhotoDto(row);
  }

  async getPhoto(member: Member, photoId: string): Promise<PhotoDto> {
    const photo = await this.findPhoto(member, photoId);
    if (!photo) throw new NotFoundError('Photo', photoId);
    return photo;
  }

  async getImage(businessId: string, photoId: string): Promise<PhotoImageDto> {
    const [image] = await this.photoQueriesRepository.listImages(businessId, [photoId]);
    if (!image) throw new NotFoundError('Photo', photoId);
    return toPhotoImageDto(image, this.publicUrls);
  }

  async assertPhotosExist(businessId: string, photoIds: string[]): Promise<void> {
    if (photoIds.length === 0) return;
    const images = await this.photoQueriesRepository.listImages(businessId, photoIds);
    const missingId = photoIds.find((id) => !images.some((image) => image.id === id));
    if (missingId) throw new NotFoundError('Photo', missingId);
  }

  async getMap(member: Member, filter: PhotoFilterDto): Promise<PhotoMapDto> {
    const { pins, photoCount } = await this.photoQueriesRepository.getMap(member, filter);
    return {
      photoCount,
      pins: pins.map(({ storagePath, ...pin }) => ({
        ...pin,
        thumbnailUrl: this.publicUrls.buildUrl(getPhotoPath(storagePath, 'thumbnail')),
      })),
    };
  }

  listMonths(member: Member): Promise<PhotoMonthDto[]> {
    return this.photoQueriesRepository.listMonths(member);
  }

  async getUsage(member: Member, photoId: string): Promise<PhotoUsageDto> {
    const usage = await this.photoQueriesRepository.findUsage(member, photoId);
    if (!usage) throw new NotFoundError('Photo', photoId);
    return usage;
  }

  private toPhotoDto({ datedAt, ...row }: PhotoRow): PhotoDto {
    return { ...row, ...toPhotoImageDto(row, this.publicUrls) };
  }
}
