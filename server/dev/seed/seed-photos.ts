import sharp from 'sharp';
import sql from 'sql-template-tag';
import { resolvePackagePath } from '../../src/common/config/resolve-package-path.js';
import { PhotosService } from '../../src/photos/photos.service.js';
import type { CoverScene, TripDto } from '../../src/trips/dto/trip.dto.js';
import { TripsService } from '../../src/trips/trips.service.js';
import { WebsiteService } from '../../src/website/website.service.js';
import { getSeedInstant, type SeedContext } from './seed-context.js';

const SCENE_WIDTH = 1800;

/** Each trip gets one photo per framing of its scene. The first is the cover. */
const FRAMINGS = [
  { crop: { left: 0, top: 0, width: 1800, height: 1200 }, isMirrored: false, hue: 0 },
  { crop: { left: 330, top: 250, width: 1140, height: 760 }, isMirrored: true, hue: 0 },
  { crop: { left: 760, top: 330, width: 780, height: 585 }, isMirrored: false, hue: 12 },
  { crop: { left: 100, top: 0, width: 1500, height: 1000 }, isMirrored: true, hue: -14 },
  { crop: { left: 320, top: 300, width: 1200, height: 900 }, isMirrored: false, hue: -24 },
];

/** Spots around Pine Island Sound, as `[lat, lng]`, in the order of the framings. */
const SPOTS_BY_SCENE: Partial<Record<CoverScene, number[][]>> = {
  sunrise: [
    [26.648, -82.172],
    [26.641, -82.166],
    [26.575, -82.15],
    [26.648, -82.172],
    [26.66, -82.09],
  ],
  redfish: [
    [26.503, -82.135],
    [26.566, -82.141],
    [26.655, -82.2],
    [26.497, -82.12],
  ],
  offshore: [
    [26.56, -82.3],
    [26.548, -82.31],
    [26.64, -82.32],
    [26.572, -82.295],
  ],
  dusk: [
    [26.714, -82.257],
    [26.553, -82.197],
    [26.713, -82.246],
    [26.48, -82.04],
    [26.609, -82.224],
  ],
};

const TIME_BY_SCENE: Partial<Record<CoverScene, string>> = { sunrise: '07:20', dusk: '18:10' };

async function seedTripPhotos(
  { app, database, owner }: SeedContext,
  trip: TripDto,
  tripIndex: number,
): Promise<string[]> {
  const scenePath = resolvePackagePath(`assets/art/${trip.coverScene}.svg`);
  const scene = await sharp(scenePath).resize(SCENE_WIDTH).jpeg({ quality: 100 }).toBuffer();
  const photoIds = [];
  for (const [index, { crop, isMirrored, hue }] of FRAMINGS.entries()) {
    const image = sharp(scene).extract(crop).flop(isMirrored).modulate({ hue });
    const [lat, lng] = SPOTS_BY_SCENE[trip.coverScene]?.[index] ?? [];
    const dayOffset = -1 - tripIndex - 4 * index ** 2;
    const { takenAt } = await database.queryRow<{ takenAt: string }>(sql`
      SELECT ${getSeedInstant(dayOffset, TIME_BY_SCENE[trip.coverScene] ?? '10:30')} AS "takenAt"`);
    const upload = await image.jpeg({ quality: 100 }).toBuffer();
    const fields = { tripId: trip.id, lat, lng, takenAt };
    photoIds.push((await app.get(PhotosService).createPhoto(owner, upload, fields)).id);
  }
  await app
    .get(TripsService)
    .updateTrip(owner.businessId, trip.id, { photoIds, coverPhotoId: photoIds[0] });
  return photoIds;
}

export async function seedPhotos(context: SeedContext): Promise<void> {
  const { app, owner } = context;
  const trips = await app.get(TripsService).listTrips(owner.businessId);
  const photoIdsByTrip: string[][] = [];
  for (const [index, trip] of trips.entries()) {
    photoIdsByTrip.push(await seedTripPhotos(context, trip, index));
  }

  const interleavedIds = FRAMINGS.flatMap((_, index) =>
    photoIdsByTrip.flatMap((photoIds) => photoIds[index] ?? []),
  );
  await app.get(WebsiteService).updateSitePage(owner, {
    heroPhotoId: interleavedIds[0],
    headline: 'Sight-fish the flats of Pine Island Sound',
    about:
      'Captain Sam Rivera has poled these flats for eighteen years, and still gets up early on days off.\n\n' +
      'We fish light tackle and fly for redfish, snook and trout, and run offshore when the Gulf lies down. Beginners and kids are always welcome.',
    galleryPhotoIds: interleavedIds.slice(1, 10),
  });
}
