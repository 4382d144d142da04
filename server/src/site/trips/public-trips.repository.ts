import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../../common/database/database.js';
import { GUIDE_COLUMNS, type GuideRow, matchSlug } from '../guides/guides.repository.js';
import { PUBLIC_TRIP_COLUMNS, type PublicTrip } from './public-trip.js';

@Injectable()
export class PublicTripsRepository {
  constructor(private readonly database: Database) {}

  findGuideTrip(
    slug: string,
    tripId: string,
  ): Promise<{ guide: GuideRow; trip: PublicTrip } | undefined> {
    return this.database.queryOptionalRow(sql`
      SELECT to_json(guide) AS guide, to_json(public_trip) AS trip
      FROM trips trip
      JOIN businesses business ON business.id = trip.business_id
      CROSS JOIN LATERAL (SELECT ${GUIDE_COLUMNS}) guide
      CROSS JOIN LATERAL (SELECT ${PUBLIC_TRIP_COLUMNS}) public_trip
      WHERE trip.id = ${tripId} AND trip.active AND ${matchSlug(slug)}`);
  }
}
