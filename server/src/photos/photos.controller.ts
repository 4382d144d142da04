import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  ParseUUIDPipe,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { CurrentMember } from '../common/access/access.decorators.js';
import type { Member } from '../common/access/member.js';
import { ListPhotosQueryDto, PhotoFilterDto } from './dto/photo-query.dto.js';
import {
  PhotoDto,
  PhotoImageDto,
  PhotoMapDto,
  PhotoMonthDto,
  PhotoPageDto,
  PhotoUsageDto,
} from './dto/photo.dto.js';
import { CreatePhotoDto, UpdatePhotoDto } from './dto/save-photo.dto.js';
import { PhotoQueriesService } from './photo-queries.service.js';
import { AcceptPhotoUpload, UploadedPhoto } from './photo-upload.decorators.js';
import { PhotosService } from './photos.service.js';

/** The owner reaches every photo of the business; other members reach the ones they uploaded. */
@Controller('api/v1/photos')
export class PhotosController {
  constructor(
    private readonly photoQueriesService: PhotoQueriesService,
    private readonly photosService: PhotosService,
  ) {}

  /** Newest first. */
  @Get()
  listPhotos(
    @CurrentMember() member: Member,
    @Query() query: ListPhotosQueryDto,
  ): Promise<PhotoPageDto> {
    return this.photoQueriesService.listPhotos(member, query);
  }

  @Get('map')
  getPhotoMap(
    @CurrentMember() member: Member,
    @Query() filter: PhotoFilterDto,
  ): Promise<PhotoMapDto> {
    return this.photoQueriesService.getMap(member, filter);
  }

  /** Lists the months that have photos, newest first. */
  @Get('months')
  listPhotoMonths(@CurrentMember() member: Member): Promise<PhotoMonthDto[]> {
    return this.photoQueriesService.listMonths(member);
  }

  @Get(':id')
  getPhoto(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<PhotoDto> {
    return this.photoQueriesService.getPhoto(member, id);
  }

  /** Open to every member, whose report may hold a teammate's photo. It has no coordinates. */
  @Get(':id/image')
  getPhotoImage(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<PhotoImageDto> {
    return this.photoQueriesService.getImage(member.businessId, id);
  }

  @Get(':id/usage')
  getPhotoUsage(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<PhotoUsageDto> {
    return this.photoQueriesService.getUsage(member, id);
  }

  @Post()
  @AcceptPhotoUpload()
  createPhoto(
    @CurrentMember() member: Member,
    @UploadedPhoto() file: { buffer: Buffer },
    @Body() body: CreatePhotoDto,
  ): Promise<PhotoDto> {
    return this.photosService.createPhoto(member, file.buffer, body);
  }

  @Patch(':id')
  updatePhoto(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
    @Body() body: UpdatePhotoDto,
  ): Promise<PhotoDto> {
    return this.photosService.updatePhoto(member, id, body);
  }

  /** Also removes the photo from trips, reports and the website. */
  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  deletePhoto(
    @CurrentMember() member: Member,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<void> {
    return this.photosService.deletePhoto(member, id);
  }
}
