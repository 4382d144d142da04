import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module.js';
import { SitePagesRepository } from './site-pages.repository.js';
import { WebsiteController } from './website.controller.js';
import { WebsiteService } from './website.service.js';

@Module({
  imports: [PhotosModule],
  controllers: [WebsiteController],
  providers: [SitePagesRepository, WebsiteService],
  exports: [WebsiteService],
})
export class WebsiteModule {}
