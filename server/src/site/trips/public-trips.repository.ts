import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../../common/database/database.js';
import { PUBLIC_TRIP_COLUMNS, type PublicTrip } from './public-trip.js';

@Injectable()
export class PublicTripsRepository {
  constructor(private readonly database: Database) {}

  findTrip(businessId: string, tripId: string): Promise<PublicTrip | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT ${PUBLIC_TRIP_COLUMNS} FROM trips trip
      WHERE trip.id = ${tripId} AND trip.business_id = ${businessId} AND trip.active`);
  }
}
