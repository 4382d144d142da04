import sharp from 'sharp';
import type { MemberFixture } from './account-fixtures.js';

/** 26°37'30"N 82°11'15"W, which is 26.625, -82.1875. */
const GPS_TAGS = {
  GPSLatitudeRef: 'N',
  GPSLatitude: '26/1 37/1 30/1',
  GPSLongitudeRef: 'W',
  GPSLongitude: '82/1 11/1 15/1',
};

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** A JPEG with a camera make and a GPS position in its EXIF data. */
export function createGpsJpeg() {
  return createImage()
    .withExif({ IFD0: { Make: 'Acme' }, IFD3: GPS_TAGS })
    .jpeg()
    .toBuffer();
}

export function postPhoto(
  member: MemberFixture,
  file: Buffer,
  fields: Record<string, string | number> = {},
) {
  return member.api.post('/photos').field(fields).attach('file', file, 'photo.jpg');
}

export async function createPhotoFixture(
  member: MemberFixture,
  fields: Record<string, string | number> = {},
) {
  return (await postPhoto(member, await createGpsJpeg(), fields).expect(201)).body;
}
