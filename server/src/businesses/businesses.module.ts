import { Module } from '@nestjs/common';
import { BusinessesController } from './businesses.controller.js';
import { BusinessesRepository } from './businesses.repository.js';
import { BusinessesService } from './businesses.service.js';
import { TimeZonesService } from './time-zones.service.js';

@Module({
  controllers: [BusinessesController],
  providers: [BusinessesService, BusinessesRepository, TimeZonesService],
  exports: [BusinessesService],
})
export class BusinessesModule {}
