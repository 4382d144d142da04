import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { REPORT_TARGETS } from '../../src/reports/dto/report.dto.js';
import { ReportsService } from '../../src/reports/reports.service.js';
import type { CoverScene } from '../../src/trips/dto/trip.dto.js';
import { REPORT_SAMPLES, type ReportSample } from './report-samples.js';
import { getSeedInstant, SEED_TIME_ZONE, type SeedContext } from './seed-context.js';

const VIEWS_PER_SHARE = 16;

/** Returns a function that hands out each photo of a scene's trip once, latest first. */
async function createPhotoAllocator({
  database,
  owner,
}: SeedContext): Promise<(scene: CoverScene) => string[]> {
  const rows = await database.queryRows<{ scene: CoverScene; ids: string[] }>(sql`
    SELECT trip.cover_scene AS scene, array_agg(photo.id ORDER BY photo.taken_at DESC) AS ids
    FROM photos photo JOIN trips trip ON trip.id = photo.trip_id
    WHERE photo.business_id = ${owner.businessId}
    GROUP BY trip.cover_scene`);
  return (scene) => rows.find((row) => row.scene === scene)?.ids.splice(0, 1) ?? [];
}

/** Moves the publication to the report's date, and adds views that decline from that day on. */
async function backdateReport(
  { database, owner, guideUserId }: SeedContext,
  reportId: string,
  { ageDays, firstDayViews, isByGuide }: ReportSample,
): Promise<void> {
  await database.executeStatement(sql`
    WITH counts AS (
      INSERT INTO report_daily_counts (report_id, business_id, date, views, shares)
      SELECT id, business_id, date + day_index, day_views, day_views / ${VIEWS_PER_SHARE}
      FROM reports, generate_series(0, ${ageDays}::integer) day_index,
        LATERAL (SELECT greatest(1, ${firstDayViews} / (day_index + 1)) AS day_views) daily
      WHERE id = ${reportId}
      RETURNING views, shares
    )
    UPDATE reports SET
      author_id = ${isByGuide ? guideUserId : owner.userId},
      published_at = ${getSeedInstant(-ageDays, '21:30')},
      updated_at = ${getSeedInstant(-ageDays, '21:30')},
      (views, shares) = (SELECT sum(views), sum(shares) FROM counts)
    WHERE id = ${reportId}`);
}

export async function seedReports(context: SeedContext): Promise<void> {
  const { app, database, owner } = context;
  const reportsService = app.get(ReportsService);
  const allocatePhoto = await createPhotoAllocator(context);

  for (const sample of REPORT_SAMPLES) {
    const { title, conditions, species, bodyHtml, targets } = sample;
    const { date } = await database.queryRow<{ date: string }>(sql`
      SELECT (now() AT TIME ZONE ${SEED_TIME_ZONE})::date - ${sample.ageDays}::integer AS date`);
    const { id } = await reportsService.saveReport(owner, randomUUID(), {
      title,
      date,
      conditions,
      species,
      bodyHtml,
      photoIds: sample.photoScenes.flatMap(allocatePhoto),
      targets: [...REPORT_TARGETS],
      lat: 26.6184,
      lng: -82.1732,
    });
    if (targets.length === 0) continue;
    await reportsService.publishReport(owner, id, targets);
    await backdateReport(context, id, sample);
  }
}
