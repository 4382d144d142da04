import { Module } from '@nestjs/common';
import { StylesheetController } from './assets/stylesheet.controller.js';
import { GuidesModule } from './guides/guides.module.js';

@Module({
  imports: [GuidesModule],
  controllers: [StylesheetController],
})
export class SiteModule {}
