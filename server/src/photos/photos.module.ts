import { Module } from '@nestjs/common';
import { MediaStorage } from './media-storage.js';
import { PhotoQueriesRepository } from './photo-queries.repository.js';
import { PhotoQueriesService } from './photo-queries.service.js';
import { PhotosController } from './photos.controller.js';
import { PhotosRepository } from './photos.repository.js';
import { PhotosService } from './photos.service.js';

@Module({
  controllers: [PhotosController],
  providers: [
    MediaStorage,
    PhotoQueriesRepository,
    PhotoQueriesService,
    PhotosRepository,
    PhotosService,
  ],
  exports: [MediaStorage, PhotoQueriesService, PhotosService],
})
export class PhotosModule {}
