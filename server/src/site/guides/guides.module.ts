import { Module } from '@nestjs/common';
import { GuidesRepository } from './guides.repository.js';
import { GuidesService } from './guides.service.js';

@Module({
  providers: [GuidesService, GuidesRepository],
  exports: [GuidesService],
})
export class GuidesModule {}
