import { Module } from '@nestjs/common';
import { WebsiteModule } from '../../website/website.module.js';
import { GuidesModule } from '../guides/guides.module.js';
import { GalleryController } from './gallery.controller.js';

@Module({
  imports: [GuidesModule, WebsiteModule],
  controllers: [GalleryController],
})
export class GalleryModule {}
