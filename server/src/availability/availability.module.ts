import { Module } from '@nestjs/common';
import { AvailabilityController } from './availability.controller.js';
import { AvailabilityRepository } from './availability.repository.js';
import { AvailabilityService } from './availability.service.js';
import { DateOverridesController } from './date-overrides.controller.js';
import { DateOverridesRepository } from './date-overrides.repository.js';
import { DateOverridesService } from './date-overrides.service.js';
import { SlotsController } from './slots.controller.js';
import { SlotsRepository } from './slots.repository.js';
import { SlotsService } from './slots.service.js';

@Module({
  controllers: [AvailabilityController, DateOverridesController, SlotsController],
  providers: [
    AvailabilityRepository,
    AvailabilityService,
    DateOverridesRepository,
    DateOverridesService,
    SlotsRepository,
    SlotsService,
  ],
  exports: [SlotsService],
})
export class AvailabilityModule {}
