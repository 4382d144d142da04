import { Controller, Get } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Public } from '../common/access/access.decorators.js';
import { Database } from '../common/database/database.js';
import { HealthDto } from './dto/health.dto.js';

@Controller('api/v1/health')
export class HealthController {
  constructor(private readonly database: Database) {}

  /** Succeeds when the database answers. */
  @Get()
  @Public()
  async getHealth(): Promise<HealthDto> {
    await this.database.executeStatement(sql`SELECT 1`);
    return { status: 'ok' };
  }
}
