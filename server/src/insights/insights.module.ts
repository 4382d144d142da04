import { Module } from '@nestjs/common';
import { ExportsRepository } from './exports.repository.js';
import { InsightsController } from './insights.controller.js';
import { InsightsRepository } from './insights.repository.js';
import { InsightsService } from './insights.service.js';

@Module({
  controllers: [InsightsController],
  providers: [InsightsService, InsightsRepository, ExportsRepository],
})
export class InsightsModule {}
